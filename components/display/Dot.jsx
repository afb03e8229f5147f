import { View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { SITE_STATUS_SYMBOLS } from '../../theme/symbols';

export function Dot({ color, size = 10, isHollow = false }) {
  const dotColor = useColors()[color];
  const fill = isHollow ? { borderWidth: 2, borderColor: dotColor } : { backgroundColor: dotColor };
  return <View style={[{ width: size, height: size, borderRadius: size / 2 }, fill]} />;
}

export function SiteStatusDot({ status }) {
  return <Dot color={SITE_STATUS_SYMBOLS[status].color} isHollow={status === 'offline'} />;
}
