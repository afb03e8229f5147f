import { Children, createContext, use } from 'react';
import { get, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useIsCompact } from '../../hooks/useIsCompact';
import { RADIUS, SPACE } from '../../theme/tokens';
import { useControlFill } from '../controls/controlFill';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { ErrorText } from '../display/ErrorText';
import { Column, Row } from '../layout/Stack';
import { Hint } from './Hint';

const MIN_ROW_WIDTH = 340;

const IsInFieldRowContext = createContext(false);

/** The box, label, hint and error that every field shares. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  isFocused,
  trailing,
  children,
  ...touchableProps
}) {
  const colors = useColors();
  const backgroundColor = useControlFill();
  const isInFieldRow = use(IsInFieldRowContext);
  const idleBorderColor = isFocused ? colors.accentText : backgroundColor;
  const borderColor = errorMessage ? colors.critical : idleBorderColor;

  return (
    <Column gap="sm" isFlexible={isInFieldRow}>
      <Touchable {...touchableProps} style={[styles.box, { backgroundColor, borderColor }]}>
        <View style={styles.content}>
          <AppText aria-hidden variant="caption" color="textMuted">
            {label}
          </AppText>
          {children}
        </View>
        {trailing}
      </Touchable>
      {isInFieldRow ? null : <ErrorText message={errorMessage} />}
      {hint && !errorMessage ? <Hint>{hint}</Hint> : null}
    </Column>
  );
}

/** Puts fields of form side by side with their errors below, or stacks them under large text. */
export function FieldRow({ form, children }) {
  const names = Children.toArray(children).map((field) => field.props.name);
  const { errors } = useFormState({ control: form.control, name: names });
  if (useIsCompact(MIN_ROW_WIDTH)) return children;
  return (
    <Column gap="sm">
      <IsInFieldRowContext value={true}>
        <Row align="flex-start">{children}</Row>
      </IsInFieldRowContext>
      {names.map((name) => (
        <ErrorText key={name} message={get(errors, name)?.message} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 58,
    paddingHorizontal: SPACE.lg - 1.5,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
  },
  content: { flex: 1, paddingVertical: 7 },
});
