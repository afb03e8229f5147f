import { NoMatchState } from '../../components/states/StateViews';
import { useActiveAlarmFilters } from '../../hooks/alarms/useAlarmFilterOptions';
import { useAlarmView } from '../../hooks/alarms/useAlarmView';

/** The state of an empty alarm list: its filters when any is set, otherwise children. */
export function NoMatchingAlarms({ title, children }) {
  const { clearFilters } = useAlarmView();
  const filterLabels = useActiveAlarmFilters().map(({ label }) => label);
  if (filterLabels.length === 0) return children;
  return <NoMatchState title={title} filterLabels={filterLabels} onClear={clearFilters} />;
}
