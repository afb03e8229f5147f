/** What the server knows about one site between messages, and its changes other than ingest. */
import { omit } from 'es-toolkit';
import { clearAlarms, INITIAL_ALARM_STATE } from '../alarms/alarmState.js';
import { findAlarmRule } from '../alarms/alarmTypes.js';
import { evaluateSample, evaluateSilence } from '../alarms/evaluateAlarms.js';
import { getPowerSource } from '../powerSource.js';
import { INITIAL_SITE_SUMMARY } from '../siteStatus.js';

export const INITIAL_MONITORING_STATE = {
  lastSeenAt: null,
  points: {},
  powerSource: 'unknown',
  powerSourceChangedAt: null,
  energyState: {},
  fuelUsage: {},
  rejectedPoints: [],
  clockFault: null,
  clockLag: null,
  appliedOffsetMs: 0,
  /** The newest corrected message time. lastSeenAt is the server's receive time. */
  newestMessageAt: 0,
  alarms: INITIAL_ALARM_STATE,
  /** The monitoring fields last written to the site document. */
  summary: INITIAL_SITE_SUMMARY,
  previousRequest: null,
  requestTimesMs: [],
};

/** Derives the power source as of the newest message. */
export function updatePowerSource(state, { assets, organisation }) {
  const { points, newestMessageAt } = state;
  const { offlineAfterMin } = organisation;
  const powerSource = getPowerSource({ assets, points, nowMs: newestMessageAt, offlineAfterMin });
  if (powerSource === state.powerSource) return state;
  return { ...state, powerSource, powerSourceChangedAt: newestMessageAt };
}

/** Raises or clears the offline alarm from lastSeenAt. */
export function updateOfflineAlarm(state, { organisation, nowMs }) {
  const { lastSeenAt, powerSource } = state;
  const { offlineAfterMin } = organisation;
  const alarms = evaluateSilence(state.alarms, { lastSeenAt, powerSource, offlineAfterMin, nowMs });
  return { ...state, alarms };
}

/**
 * Applies the organisation's thresholds to the stored readings at nowMs. A rule with a clear delay
 * is left out, because only a new sample shows that the delay has passed.
 */
export function applyThresholds(state, { assets, organisation, nowMs }) {
  const samples = assets.flatMap((asset) =>
    Object.values(state.points[asset.id] ?? {})
      .filter(({ point }) => !findAlarmRule(asset.type, point)?.clearDelayMs)
      .map(({ point, value }) => ({ asset, point, value, timeMs: nowMs })),
  );
  const alarms = samples.reduce(
    (alarmState, sample) => evaluateSample(alarmState, sample, organisation),
    state.alarms,
  );
  return updateOfflineAlarm({ ...state, alarms }, { organisation, nowMs });
}

/** Drops the readings and meter state of assetId, and clears its alarms. */
export function removeAsset(state, assetId, context) {
  const remainingState = {
    ...state,
    points: omit(state.points, [assetId]),
    energyState: omit(state.energyState, [assetId]),
    fuelUsage: omit(state.fuelUsage, [assetId]),
    alarms: clearAlarms(state.alarms, (alarm) => alarm.assetId === assetId, context.nowMs),
  };
  return updatePowerSource(remainingState, context);
}
