import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/tokens';

/** Lays children out vertically. gap names a space token; isFlexible fills the parent's free space. */
export function Column({ gap = 'md', align, isFlexible, style, ...viewProps }) {
  return (
    <View
      {...viewProps}
      style={[{ gap: SPACE[gap], alignItems: align }, isFlexible && styles.flexible, style]}
    />
  );
}

/** Lays children out horizontally. */
export function Row({ align = 'center', justify, isWrapping, style, ...columnProps }) {
  return (
    <Column
      {...columnProps}
      align={align}
      style={[styles.row, { justifyContent: justify }, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
