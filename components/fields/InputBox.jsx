import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE, TOUCH_TARGET_SIZE, TYPE } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { FieldFrame } from './FieldFrame';

/** A labelled text input that is not bound to a form. */
export function InputBox({
  ref,
  label,
  hint,
  errorMessage,
  unit,
  isPassword = false,
  onBlur,
  ...inputProps
}) {
  const { colors, dark: isDark } = useTheme();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const focus = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus }));

  const unitText = unit ? <AppText color="textMuted">{unit}</AppText> : null;
  const revealButton = (
    <Touchable
      aria-label={isRevealed ? 'Hide password' : 'Show password'}
      onPress={() => setIsRevealed(!isRevealed)}
      style={styles.reveal}
    >
      <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} color="textMuted" />
    </Touchable>
  );

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      isFocused={isFocused}
      trailing={isPassword ? revealButton : unitText}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={focus}
    >
      <TextInput
        aria-label={label}
        {...inputProps}
        ref={inputRef}
        secureTextEntry={isPassword && !isRevealed}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.offline}
        selectionColor={colors.accentStrong}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { ...TYPE.input, minHeight: 23, padding: 0 },
  multiline: { minHeight: 66, maxHeight: 160, textAlignVertical: 'top' },
  reveal: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginRight: -SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
