import { ChipBar } from '../../components/controls/Chip';
import { FilterChip } from '../../components/controls/FilterChip';
import { GroupFilterChip } from '../../components/controls/GroupFilterChip';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SEVERITY_OPTIONS, TYPE_OPTIONS } from '../../helpers/alarms/alarmFilters';
import { formatNumber } from '../../helpers/formatNumbers';
import { useAlarmView } from '../../hooks/alarms/useAlarmView';

export function AlarmToolbar({ openCount, onChangeTab }) {
  const { tab, filters, areFiltersShown, setFilter } = useAlarmView();
  const tabs = [
    { value: 'open', label: openCount > 0 ? `Open ${formatNumber(openCount)}` : 'Open' },
    { value: 'cleared', label: 'Cleared' },
  ];
  const bindFilter = (name) => ({
    value: filters[name],
    onChange: (value) => setFilter(name, value),
  });

  return (
    <>
      <SegmentedControl options={tabs} value={tab} onChange={onChangeTab} />
      {areFiltersShown ? (
        <ChipBar>
          <FilterChip title="Severity" options={SEVERITY_OPTIONS} {...bindFilter('severity')} />
          <FilterChip title="Type" options={TYPE_OPTIONS} {...bindFilter('type')} />
          <GroupFilterChip {...bindFilter('groupId')} />
        </ChipBar>
      ) : null}
    </>
  );
}
