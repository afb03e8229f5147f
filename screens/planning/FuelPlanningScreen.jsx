import { useMemo, useState } from 'react';
import { FilterChip } from '../../components/controls/FilterChip';
import { RoundButton } from '../../components/controls/RoundButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { NoMatchState } from '../../components/states/StateViews';
import { formatRefuellingCsv } from '../../helpers/csv/refuellingExport';
import { ALL_GROUPS } from '../../helpers/groups';
import {
  DUE_SOON_DAY_COUNT,
  isRefuellingDue,
  sortGenerators,
  summarizeFuelByGroup,
  URGENT_DAY_COUNT,
} from '../../helpers/planning/planRows';
import { usePlanningReport } from '../../hooks/planning/usePlanningReport';
import { useGroupName } from '../../hooks/useFleet';
import { useOrganisation } from '../../hooks/useSession';
import { useShareCsv } from '../../hooks/useShareCsv';
import { ASSET_TYPE_SYMBOLS } from '../../theme/symbols';
import { FuelGroupRow, GeneratorRow } from './FuelRows';
import { FuelSummaryCard } from './FuelSummaryCard';
import { PlanList } from './PlanList';
import { PlanScreen } from './PlanScreen';

function formatDueLabel(dayCount) {
  return `Within ${dayCount} days`;
}

const DUE_OPTIONS = [
  { value: Infinity, label: 'Any time' },
  ...[URGENT_DAY_COUNT, DUE_SOON_DAY_COUNT, 14, 30].map((value) => ({
    value,
    label: formatDueLabel(value),
  })),
];

const VIEW_OPTIONS = [
  { value: 'generators', label: 'By generator' },
  { value: 'groups', label: 'By group' },
];

const EMPTY_STATE = {
  ...ASSET_TYPE_SYMBOLS.generator,
  title: 'No generators yet',
  message:
    'Once a site has a generator with a tank size, this lists when it needs fuel and how much.',
};

export function FuelPlanningScreen() {
  const organisation = useOrganisation();
  const plan = usePlanningReport('fuel', sortGenerators);
  const groupName = useGroupName(plan.groupId);
  const [dueDayCount, setDueDayCount] = useState(Infinity);
  const [view, setView] = useState('generators');

  const rows = useMemo(
    () => plan.rows.filter((row) => isRefuellingDue(row, dueDayCount, organisation)),
    [plan.rows, dueDayCount, organisation],
  );
  const items = useMemo(
    () => (view === 'groups' ? summarizeFuelByGroup(rows) : rows),
    [rows, view],
  );
  const share = useShareCsv(() => ({
    name: 'refuelling',
    text: formatRefuellingCsv(rows, organisation.timeZone),
  }));

  function showGroup(groupId) {
    plan.setGroupId(groupId);
    setView('generators');
  }

  function clearFilters() {
    plan.setGroupId(ALL_GROUPS);
    setDueDayCount(Infinity);
  }

  const renderItem = ({ item }) =>
    view === 'groups' ? (
      <FuelGroupRow summary={item} onPress={() => showGroup(item.groupId)} />
    ) : (
      <GeneratorRow row={item} />
    );
  const filterLabels = [
    plan.groupId !== ALL_GROUPS && groupName,
    dueDayCount !== Infinity && formatDueLabel(dueDayCount),
  ];

  return (
    <PlanScreen
      title="Fuel planning"
      plan={plan}
      emptyState={EMPTY_STATE}
      filters={
        <FilterChip
          title="Due"
          options={DUE_OPTIONS}
          value={dueDayCount}
          onChange={setDueDayCount}
        />
      }
      actions={
        <RoundButton
          icon="tray-arrow-up"
          label="Export refuelling list"
          isDisabled={rows.length === 0}
          onPress={share.run}
        />
      }
    >
      <PlanList
        key={view}
        plan={plan}
        data={items}
        renderItem={renderItem}
        header={
          <>
            <FuelSummaryCard rows={rows} />
            <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
          </>
        }
        ListEmptyComponent={
          <NoMatchState
            title="No generators match"
            filterLabels={filterLabels}
            onClear={clearFilters}
          />
        }
      />
    </PlanScreen>
  );
}
