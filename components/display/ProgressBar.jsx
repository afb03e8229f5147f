import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { RADIUS } from '../../theme/tokens';

/** A decorative bar filled to percent; the figure itself belongs in text beside it. */
export function ProgressBar({ percent, color = 'accent' }) {
  const colors = useColors();
  const width = `${clamp(percent ?? 0, 0, 100)}%`;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
