import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColors } from '../../hooks/useColors';

/** A decorative icon, hidden from screen readers. color names a colour token. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
