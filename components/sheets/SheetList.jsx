import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/tokens';

const MAX_SHORT_LIST_LENGTH = 12;

export const LONG_LIST_STYLE = { height: 380, flexShrink: 1 };

export function isLongList(items) {
  return items.length > MAX_SHORT_LIST_LENGTH;
}

/** Rows across a sheet's full width. A long list is virtualised, so its sheet must not scroll. */
export function SheetList({ items, getKey, renderRow, isLong, initialScrollIndex }) {
  if (!isLong) {
    return (
      <View style={styles.rows}>
        {items.map((item) => (
          <View key={getKey(item)}>{renderRow(item)}</View>
        ))}
      </View>
    );
  }
  return (
    <View style={[styles.rows, LONG_LIST_STYLE]}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderRow(item)}
        initialScrollIndex={initialScrollIndex}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACE.lg },
});
