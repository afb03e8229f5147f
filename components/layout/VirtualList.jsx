import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsOffline } from '../../hooks/useConnection';
import { SPACE } from '../../theme/tokens';
import { ListSegment } from './ListSection';
import { useBottomPadding } from './Screen';

/** A row that sorts to the top must come into view, not keep the previous first row in place. */
const NO_POSITION_ANCHOR = { disabled: true };

function getItemId(item) {
  return item.id;
}

/**
 * A FlashList of items that have an id. isCard draws the rows as one card, and pagedQuery, from
 * usePagedQuery, loads more at the end.
 */
export function VirtualList({ data, renderItem, isCard, pagedQuery, ...listProps }) {
  const isOffline = useIsOffline();
  const renderSegment = (info) => (
    <ListSegment isFirst={info.index === 0} isLast={info.index === data.length - 1}>
      {renderItem(info)}
    </ListSegment>
  );
  return (
    <FlashList
      data={data}
      renderItem={isCard ? renderSegment : renderItem}
      keyExtractor={getItemId}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: useBottomPadding() }}
      onEndReached={pagedQuery?.loadMore}
      ListFooterComponent={
        pagedQuery?.isLoadingMore && !isOffline ? (
          <ActivityIndicator aria-label="Loading more" style={styles.spinner} />
        ) : null
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACE.lg },
});
