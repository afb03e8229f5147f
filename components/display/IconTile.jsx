import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { applyOpacity, RADIUS, TINT_OPACITY } from '../../theme/tokens';
import { Icon } from './Icon';

/** An icon on a tint of its own colour. */
export function IconTile({ icon, color = 'accentText', size = 40, isRound = false }) {
  const backgroundColor = applyOpacity(useColors()[color], TINT_OPACITY.icon);
  const borderRadius = isRound ? RADIUS.pill : RADIUS.tile;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
