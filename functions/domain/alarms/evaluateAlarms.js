import { round } from 'es-toolkit';
import { isStale } from '../siteStatus.js';
import { MINUTE_MS } from '../time.js';
import { clearAlarm, getOpenAlarm, raiseAlarm } from './alarmState.js';
import { ALARM_TYPES, findAlarmRule } from './alarmTypes.js';

/** Rounding removes the binary error of a derived limit, such as 33.3 − 3. */
const MARGIN_DECIMAL_COUNT = 9;

function isPastLimit(value, limit, direction) {
  const margin = round(value - limit, MARGIN_DECIMAL_COUNT);
  return direction === 'below' ? margin < 0 : margin > 0;
}

/** A value that is neither active nor normal is inside the hysteresis band. */
function classifyValue(rule, value, { organisation, asset }) {
  if (!rule.getLimits) {
    const isActive = value === rule.activeState;
    return { isActive, isNormal: !isActive, severity: rule.severity };
  }
  const { threshold, clearLevel, criticalLevel } = rule.getLimits(organisation, asset);
  const isPast = (limit) => isPastLimit(value, limit, rule.direction);
  return {
    isActive: isPast(threshold),
    isNormal: !isPast(clearLevel),
    severity: criticalLevel !== undefined && isPast(criticalLevel) ? 'critical' : rule.severity,
  };
}

/** Returns alarmState after one sample of point on asset. */
export function evaluateSample(alarmState, { asset, point, value, timeMs }, organisation) {
  const rule = findAlarmRule(asset.type, point);
  if (!rule) return alarmState;

  const event = { type: rule.type, assetId: asset.id, timeMs };
  const { isActive, isNormal, severity } = classifyValue(rule, value, { organisation, asset });
  if (isActive) return raiseAlarm(alarmState, { ...event, severity, value });

  const openAlarm = getOpenAlarm(alarmState, event);
  if (!openAlarm || !isNormal) return alarmState;
  const isDelayed = rule.clearDelayMs && timeMs < openAlarm.lastActiveAt + rule.clearDelayMs;
  return isDelayed ? alarmState : clearAlarm(alarmState, event);
}

/** Returns alarmState with offline open exactly when lastSeenAt is older than offlineAfterMin. */
export function evaluateSilence(alarmState, { lastSeenAt, powerSource, offlineAfterMin, nowMs }) {
  const event = { type: 'offline', assetId: null };
  if (!isStale(lastSeenAt, { nowMs, offlineAfterMin })) {
    return clearAlarm(alarmState, { ...event, timeMs: nowMs });
  }
  return raiseAlarm(alarmState, {
    ...event,
    severity: powerSource === 'battery' ? 'critical' : ALARM_TYPES.offline.severity,
    timeMs: lastSeenAt + Math.round(offlineAfterMin * MINUTE_MS),
  });
}
