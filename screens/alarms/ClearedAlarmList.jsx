import { StyleSheet } from 'react-native';
import { TextButton } from '../../components/controls/TextButton';
import { VirtualList } from '../../components/layout/VirtualList';
import { QueryState } from '../../components/states/QueryState';
import { EmptyState } from '../../components/states/StateViews';
import { useClearedAlarms } from '../../hooks/alarms/useAlarmLists';
import { useIsOffline } from '../../hooks/useConnection';
import { SPACE } from '../../theme/tokens';
import { AlarmRow } from './AlarmRow';
import { NoMatchingAlarms } from './NoMatchingAlarms';

export function ClearedAlarmList({ filters, onOpenAlarm }) {
  const { query, alarms } = useClearedAlarms(filters);
  const isOffline = useIsOffline();

  const emptyState = (
    <NoMatchingAlarms title={query.hasMore ? 'No recent alarms match' : 'No cleared alarms match'}>
      <EmptyState
        icon="history"
        color="textMuted"
        title="No cleared alarms yet"
        message="An alarm moves here when its cause ends."
      />
    </NoMatchingAlarms>
  );
  // A group's alarms can be too few to scroll, so paging also has a button.
  const loadMoreButton = (
    <TextButton
      label="Load older alarms"
      onPress={query.loadMore}
      isBusy={query.isLoadingMore && !isOffline}
      isDisabled={isOffline}
      style={styles.footer}
    />
  );
  return (
    <QueryState query={query}>
      {() => (
        <VirtualList
          isCard
          data={alarms}
          pagedQuery={query}
          renderItem={({ item }) => <AlarmRow alarm={item} onPress={() => onOpenAlarm(item)} />}
          ListEmptyComponent={emptyState}
          ListFooterComponent={query.hasMore ? loadMoreButton : null}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACE.sm },
});
