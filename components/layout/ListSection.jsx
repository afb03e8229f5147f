import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useColors } from '../../hooks/useColors';
import { RADIUS } from '../../theme/tokens';

/** One row's slice of a card. A virtualised list wraps each row in it to look like a ListSection. */
export function ListSegment({ isFirst, isLast, children }) {
  const backgroundColor = useColors().surface;
  return (
    <View
      style={[styles.segment, { backgroundColor }, isFirst && styles.first, isLast && styles.last]}
    >
      {isFirst ? null : <Divider bold horizontalInset />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListSection({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <ListSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
