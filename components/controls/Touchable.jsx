import { Pressable, StyleSheet } from 'react-native';
import { DISABLED_OPACITY } from '../../theme/tokens';

/** A pressable area that dims while it is pressed and while it is disabled. */
export function Touchable({ role = 'button', isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: DISABLED_OPACITY },
});
