import { Text } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { TYPE } from '../../theme/tokens';

/** Text that is already large scales less, as it does in the systems' own type scales. */
const MAX_SCALE_BY_VARIANT = {
  display: 1.2,
  title: 1.3,
  value: 1.4,
  valueSmall: 1.6,
  subtitle: 1.6,
};
const DEFAULT_MAX_SCALE = 2;

/** variant names a type token and color a colour token. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? DEFAULT_MAX_SCALE}
      {...textProps}
      style={[TYPE[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
