import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACE, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

const ICON_SIZE = 18;

/** A button without a fill. color names a colour token. */
export function TextButton({
  label,
  icon,
  color = 'accentText',
  onPress,
  isBusy = false,
  isDisabled = false,
  style,
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, style]}
    >
      {isBusy ? <ActivityIndicator size={ICON_SIZE} /> : null}
      {icon && !isBusy ? <Icon name={icon} color={color} size={ICON_SIZE} /> : null}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
  },
  label: { flexShrink: 1 },
});
