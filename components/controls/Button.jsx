import { StyleSheet } from 'react-native';
import { Button as PaperButton, Icon as PaperIcon } from 'react-native-paper';
import { useColors } from '../../hooks/useColors';
import { RADIUS, TOUCH_TARGET_SIZE, TYPE } from '../../theme/tokens';

const ICON_SIZE = 20;

const KINDS = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { fill: 'surfaceRaised', text: 'text' },
  danger: { fill: 'critical', text: 'background' },
};

/** A pill button. kind is primary, secondary or danger. A busy button ignores presses. */
export function Button({
  kind = 'primary',
  label,
  icon,
  onPress,
  isBusy = false,
  isDisabled = false,
  isSmall = false,
  style,
}) {
  const colors = useColors();
  const renderIcon = ({ color }) => <PaperIcon source={icon} color={color} size={ICON_SIZE} />;
  return (
    <PaperButton
      mode="contained"
      icon={icon ? renderIcon : undefined}
      compact={isSmall}
      loading={isBusy}
      disabled={isDisabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      accessibilityLabel={label}
      buttonColor={colors[KINDS[kind].fill]}
      textColor={colors[KINDS[kind].text]}
      maxFontSizeMultiplier={1.3}
      style={[styles.button, style]}
      contentStyle={isSmall ? styles.smallContent : styles.content}
      labelStyle={TYPE.button}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill },
  content: { minHeight: 54 },
  smallContent: { minHeight: TOUCH_TARGET_SIZE + 4, paddingHorizontal: 4 },
});
