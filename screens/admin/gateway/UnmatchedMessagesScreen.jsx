import { sumBy } from 'es-toolkit';
import { AppText } from '../../../components/display/AppText';
import { Metric } from '../../../components/display/Metric';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { VirtualList } from '../../../components/layout/VirtualList';
import { QueryState } from '../../../components/states/QueryState';
import { EmptyState } from '../../../components/states/StateViews';
import { formatNumber } from '../../../helpers/formatNumbers';
import { useUnmatchedCount, useUnmatchedCounters } from '../../../hooks/admin/useUnmatchedMessages';
import { UnmatchedSiteCard } from './UnmatchedSiteCard';

const SKELETON_HEIGHTS = [140, 130, 130];

function TotalCard({ counters }) {
  // The listed counters are live but may be only the first page. The total is complete but lags.
  const listedCount = sumBy(counters, ({ messageCount }) => messageCount);
  const totalCount = Math.max(useUnmatchedCount() ?? 0, listedCount);
  return (
    <Card gap="sm">
      <Metric label="Unmatched so far" value={formatNumber(totalCount)} variant="value" />
      <AppText variant="caption" color="textMuted">
        These came with a valid key, but named a gateway or a serial that the site doesn’t have.
        Those readings were dropped.
      </AppText>
    </Card>
  );
}

export function UnmatchedMessagesScreen() {
  const query = useUnmatchedCounters();
  const hasCounters = query.data?.length > 0;
  return (
    <Screen title="Unmatched messages" isScrollable={!hasCounters}>
      <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(counters) =>
          hasCounters ? (
            <VirtualList
              data={counters}
              pagedQuery={query}
              ListHeaderComponent={<TotalCard counters={counters} />}
              renderItem={({ item }) => <UnmatchedSiteCard counter={item} />}
            />
          ) : (
            <EmptyState
              icon="check-circle-outline"
              color="online"
              title="Every message has matched"
              message="If a gateway sends an ID or a serial that its site doesn’t have, it appears here."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
