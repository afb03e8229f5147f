import {
  ALARM_TYPES,
  findAlarmRule,
  SEVERITIES,
} from '@mastwatch/functions/domain/alarms/alarmTypes';
import { uniqBy } from 'es-toolkit';
import { SEVERITY_SYMBOLS } from '../../theme/symbols';
import { joinDetails } from '../text';

export function countSiteAlarms({ alarmCounts }) {
  return alarmCounts.critical + alarmCounts.major + alarmCounts.minor;
}

/** Returns the highest severity among site's open alarms, or null when it has none. */
export function getSiteSeverity({ alarmCounts }) {
  return SEVERITIES.find((severity) => alarmCounts[severity] > 0) ?? null;
}

/** Names the types of site's open alarms, other than offline, which its status already says. */
export function formatAlarmTypes({ alarmCountsByType }) {
  const openTypes = Object.keys(ALARM_TYPES).filter(
    (type) => type !== 'offline' && alarmCountsByType[type] > 0,
  );
  return joinDetails(...openTypes.map((type) => ALARM_TYPES[type].label));
}

/** Returns the first of alarms that point raised on any of assets, which share a type; or null. */
export function findPointAlarm(alarms, assets, point) {
  const alarmType = findAlarmRule(assets[0].type, point)?.type;
  const isMatch = ({ type, assetId }) =>
    type === alarmType && assets.some(({ id }) => id === assetId);
  return alarms.find(isMatch) ?? null;
}

/** Lists one {label, icon, color} for each type among alarms. */
export function listAlarmBadges(alarms) {
  return uniqBy(alarms, (alarm) => alarm.type).map(({ type, severity }) => ({
    ...SEVERITY_SYMBOLS[severity],
    label: ALARM_TYPES[type].label,
  }));
}
