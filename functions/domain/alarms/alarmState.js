/**
 * A site's alarm state. open holds one alarm per type and asset. cleared lists the alarms that
 * cleared since the state was loaded. Each alarm has a sequence number that is unique in its site.
 */
import { countBy, omit } from 'es-toolkit';
import { INITIAL_SITE_SUMMARY } from '../siteStatus.js';
import { compareSeverities } from './alarmTypes.js';

export const INITIAL_ALARM_STATE = { open: {}, cleared: [], lastSequence: 0 };

function getAlarmKey({ type, assetId }) {
  return `${type}:${assetId}`;
}

export function getOpenAlarm(alarmState, { type, assetId }) {
  return alarmState.open[getAlarmKey({ type, assetId })] ?? null;
}

function setOpenAlarm(alarmState, alarm) {
  return { ...alarmState, open: { ...alarmState.open, [getAlarmKey(alarm)]: alarm } };
}

/** Opens an alarm, or updates the open one. The severity of an open alarm never falls. */
export function raiseAlarm(alarmState, { type, assetId, severity, value = null, timeMs }) {
  const openAlarm = getOpenAlarm(alarmState, { type, assetId });
  if (openAlarm) {
    const isEscalation = compareSeverities(severity, openAlarm.severity) < 0;
    const escalation = isEscalation ? { severity, escalatedAt: timeMs } : {};
    return setOpenAlarm(alarmState, { ...openAlarm, ...escalation, lastActiveAt: timeMs });
  }
  const sequence = alarmState.lastSequence + 1;
  const times = { raisedAt: timeMs, lastActiveAt: timeMs, escalatedAt: null, clearedAt: null };
  return setOpenAlarm(
    { ...alarmState, lastSequence: sequence },
    { sequence, type, assetId, severity, value, ...times },
  );
}

/** Clears the open alarm of type and assetId, if there is one. */
export function clearAlarm(alarmState, { type, assetId, timeMs }) {
  const alarm = getOpenAlarm(alarmState, { type, assetId });
  if (!alarm) return alarmState;
  return {
    ...alarmState,
    open: omit(alarmState.open, [getAlarmKey(alarm)]),
    cleared: [...alarmState.cleared, { ...alarm, clearedAt: Math.max(timeMs, alarm.raisedAt) }],
  };
}

/** Clears each open alarm for which isMatch returns true. */
export function clearAlarms(alarmState, isMatch, timeMs) {
  return Object.values(alarmState.open)
    .filter(isMatch)
    .reduce((state, { type, assetId }) => clearAlarm(state, { type, assetId, timeMs }), alarmState);
}

/** Returns the alarmCounts and alarmCountsByType fields of the site document. */
export function countOpenAlarms(alarmState) {
  const alarms = Object.values(alarmState.open);
  return {
    alarmCounts: {
      ...INITIAL_SITE_SUMMARY.alarmCounts,
      ...countBy(alarms, (alarm) => alarm.severity),
    },
    alarmCountsByType: countBy(alarms, (alarm) => alarm.type),
  };
}

/** Lists {alarm, isNew, isEscalated, isCleared} for each alarm whose document must be written. */
export function listAlarmChanges(loadedState, alarmState) {
  return [...alarmState.cleared, ...Object.values(alarmState.open)]
    .map((alarm) => {
      const isNew = alarm.sequence > loadedState.lastSequence;
      const isEscalated = !isNew && getOpenAlarm(loadedState, alarm).severity !== alarm.severity;
      return { alarm, isNew, isEscalated, isCleared: alarm.clearedAt !== null };
    })
    .filter(({ isNew, isEscalated, isCleared }) => isNew || isEscalated || isCleared);
}
