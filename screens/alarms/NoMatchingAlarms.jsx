import { NoMatchState } from '../../components/states/StateViews';
import { listAlarmFilterLabels } from '../../helpers/alarms/alarmFilters';
import { useAlarmView } from '../../hooks/alarms/useAlarmView';
import { useGroups } from '../../hooks/useFleet';

/** The state of an empty alarm list: its filters when any is set, otherwise children. */
export function NoMatchingAlarms({ title, children }) {
  const { filters, clearFilters } = useAlarmView();
  const filterLabels = listAlarmFilterLabels(filters, useGroups());
  if (filterLabels.length === 0) return children;
  return <NoMatchState title={title} filterLabels={filterLabels} onClear={clearFilters} />;
}
