import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { applyOpacity, RADIUS, SPACE, TINT_OPACITY } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A status pill. Its props match the entries of theme/symbols. */
export function Badge({ label, icon, color = 'textMuted', ...viewProps }) {
  const backgroundColor = applyOpacity(useColors()[color], TINT_OPACITY.text);
  return (
    <View {...viewProps} style={[styles.badge, { backgroundColor }]}>
      {icon ? <Icon name={icon} color={color} size={15} /> : null}
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
