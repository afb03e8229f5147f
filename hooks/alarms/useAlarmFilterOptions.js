import { ALARM_TYPES, SEVERITY_LABELS } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { UNGROUPED_NAME } from '@mastwatch/functions/domain/schemas/group';
import { ANY_VALUE } from '../../helpers/alarms/selectAlarms';
import { useGroups } from '../useFleet';
import { useAlarmView } from './useAlarmView';

const SEVERITY_OPTIONS = [
  { value: ANY_VALUE, label: 'All severities' },
  ...Object.entries(SEVERITY_LABELS).map(([value, label]) => ({ value, label })),
];

const TYPE_OPTIONS = [
  { value: ANY_VALUE, label: 'All types' },
  ...Object.entries(ALARM_TYPES).map(([value, { label }]) => ({ value, label })),
];

/** Returns the [{value, label}] options of each filter. */
export function useAlarmFilterOptions() {
  const groupOptions = [
    { value: ANY_VALUE, label: 'All groups' },
    ...useGroups().map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: UNGROUPED_NAME },
  ];
  return { severity: SEVERITY_OPTIONS, type: TYPE_OPTIONS, groupId: groupOptions };
}

/** Lists {name, label} for each filter that is set. */
export function useActiveAlarmFilters() {
  const options = useAlarmFilterOptions();
  return Object.entries(useAlarmView().filters)
    .filter(([, value]) => value !== ANY_VALUE)
    .map(([name, value]) => ({
      name,
      label: options[name].find((option) => option.value === value)?.label ?? 'Deleted group',
    }));
}
