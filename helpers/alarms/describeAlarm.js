import { ALARM_TYPES } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { POINTS } from '@mastwatch/functions/domain/points';
import { formatNumber, formatQuantity } from '../formatNumbers';
import { formatDuration, formatRecentTime } from '../formatTimes';
import { getRecordSiteName } from '../siteNames';
import { joinDetails } from '../text';

/** The types that do not clear at a level. */
const CLEAR_CONDITIONS = {
  offline: 'clears with the next message',
  mains_fail: 'clears once mains is steady',
  fuel_loss: 'clears when acknowledged',
  generator_fault: 'clears when the fault is reset',
  generator_not_in_auto: 'clears when back in auto',
  door_open: 'clears when the door closes',
};

/** Whether the alarm is about a level, such as fuel, whose current reading is worth showing. */
export function isLevelAlarm({ type }) {
  return !(type in CLEAR_CONDITIONS);
}

function formatAlarmLevel({ type }, level) {
  const { assetTypes, point } = ALARM_TYPES[type];
  const value = formatNumber(level, Number.isInteger(level) ? 0 : 1);
  return formatQuantity({ value, unit: POINTS[assetTypes[0]][point].unit });
}

/** Formats the level or the litres lost; null for an alarm with neither. */
export function formatAlarmValue(alarm, currentLevel) {
  if (isLevelAlarm(alarm)) return formatAlarmLevel(alarm, currentLevel ?? alarm.value);
  if (alarm.type !== 'fuel_loss' || alarm.value === null) return null;
  return formatQuantity({ value: formatNumber(alarm.value), unit: 'L' });
}

/** Formats "Low fuel at Menengai Ridge". */
export function formatAlarmHeadline(alarm, site) {
  const siteName = getRecordSiteName(alarm, site);
  if (alarm.type === 'offline') return `${siteName} went offline`;
  return `${ALARM_TYPES[alarm.type].label} at ${siteName}`;
}

/** Names the equipment behind an alarm, or says why an offline alarm is critical. */
export function getAlarmSource({ type, severity, assetName }) {
  if (type !== 'offline') return assetName;
  return severity === 'critical' ? 'Was on battery' : 'Gateway';
}

function describeClearCondition(alarm, { organisation, asset }) {
  if (!isLevelAlarm(alarm)) return CLEAR_CONDITIONS[alarm.type];
  if (!asset) return null;
  const { clearLevel } = ALARM_TYPES[alarm.type].getLimits(organisation, asset);
  return `clears at ${formatAlarmLevel(alarm, clearLevel)}`;
}

/** Formats "Raised 15:54 at 19.8% · clears at 25%". The clear level is left out without asset. */
export function describeAlarmCause(alarm, { organisation, asset, clock }) {
  const levelText = isLevelAlarm(alarm) ? ` at ${formatAlarmLevel(alarm, alarm.value)}` : '';
  return joinDetails(
    `Raised ${formatRecentTime(alarm.raisedAt, clock)}${levelText}`,
    alarm.isOpen && describeClearCondition(alarm, { organisation, asset }),
  );
}

/** Formats "Cleared 16:42 after 48 min". */
export function describeClearance({ raisedAt, clearedAt }, clock) {
  return `Cleared ${formatRecentTime(clearedAt, clock)} after ${formatDuration(clearedAt - raisedAt)}`;
}
