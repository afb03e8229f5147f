import { ALARM_TYPES, SEVERITIES } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { SEVERITY_SYMBOLS } from '../../theme/symbols';
import { ALL_GROUPS, listGroupFilterOptions } from '../groups';

export const NO_ALARM_FILTERS = { severity: null, type: null, groupId: ALL_GROUPS };

export const SEVERITY_OPTIONS = [
  { value: null, label: 'All severities', icon: 'bell-outline', color: 'textMuted' },
  ...SEVERITIES.map((severity) => ({ value: severity, ...SEVERITY_SYMBOLS[severity] })),
];

export const TYPE_OPTIONS = [
  { value: null, label: 'All types' },
  ...Object.entries(ALARM_TYPES).map(([type, { label }]) => ({ value: type, label })),
];

/** The alarms of a deleted site count as ungrouped. */
export function filterAlarms(alarms, { severity, type, groupId }, sitesById) {
  return alarms.filter(
    (alarm) =>
      (severity === null || alarm.severity === severity) &&
      (type === null || alarm.type === type) &&
      (groupId === ALL_GROUPS || (sitesById.get(alarm.siteId)?.groupId ?? null) === groupId),
  );
}

/** Lists the label of each filter that is set. */
export function listAlarmFilterLabels({ severity, type, groupId }, groups) {
  const groupOption = listGroupFilterOptions(groups).find(({ value }) => value === groupId);
  return [
    severity && SEVERITY_SYMBOLS[severity].label,
    type && ALARM_TYPES[type].label,
    groupId !== ALL_GROUPS && (groupOption?.label ?? 'Deleted group'),
  ].filter(Boolean);
}
