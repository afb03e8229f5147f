import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { useNavigation } from '@react-navigation/native';
import { ChipBar } from '../../components/controls/Chip';
import { GroupFilterChip } from '../../components/controls/GroupFilterChip';
import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/states/QueryState';
import { EmptyState } from '../../components/states/StateViews';
import { formatRecentTime } from '../../helpers/formatTimes';
import { useClock } from '../../hooks/useClock';
import { useIsAdmin } from '../../hooks/useSession';

const SKELETON_HEIGHTS = [150, 76, 76, 76, 76];

/** The frame of a plan from usePlanningReport. emptyState shows when it has no rows at all. */
export function PlanScreen({ plan, filters, emptyState, children, ...screenProps }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const clock = useClock(MINUTE_MS);
  const report = plan.query.data;
  const hasRows = report?.rows.length > 0;
  const importAction = {
    label: 'Import assets',
    onPress: () => navigation.navigate('Import', { kind: 'assets' }),
  };

  const toolbar = (
    <ChipBar>
      <GroupFilterChip value={plan.groupId} onChange={plan.setGroupId} />
      {filters}
    </ChipBar>
  );

  return (
    <Screen
      {...screenProps}
      subtitle={hasRows && `Estimates as of ${formatRecentTime(report.computedAt, clock)}`}
      toolbar={hasRows ? toolbar : null}
      isScrollable={!hasRows}
    >
      <QueryState query={plan.query} skeletonHeights={SKELETON_HEIGHTS}>
        {() =>
          hasRows ? children : <EmptyState {...emptyState} action={isAdmin ? importAction : null} />
        }
      </QueryState>
    </Screen>
  );
}
