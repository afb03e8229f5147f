import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { useColors } from '../../../hooks/useColors';
import { RADIUS, SPACE } from '../../../theme/tokens';

/** Selectable monospaced text on a card. Long lines wrap, or scroll sideways with isScrollable. */
export function CodeBlock({ text, isScrollable = false }) {
  const content = (
    <AppText selectable variant="caption" style={styles.text}>
      {text}
    </AppText>
  );
  return (
    <View style={[styles.block, { backgroundColor: useColors().background }]}>
      {isScrollable ? <ScrollView horizontal>{content}</ScrollView> : content}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.field, overflow: 'hidden' },
  text: {
    padding: SPACE.md,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    lineHeight: 20,
  },
});
