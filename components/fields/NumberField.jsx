import { parseNumberText } from '@mastwatch/functions/domain/text';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { TextField } from './TextField';

/** The decimal pad has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

function formatValue(value) {
  return Number.isFinite(value) ? String(value) : '';
}

/**
 * A TextField whose form value is a number: null while blank and NaN while not a number.
 * interceptText(text) returns true to take over a change, such as a pasted pair of numbers.
 */
export function NumberField({ form, name, interceptText, ...fieldProps }) {
  const { value = null, onChange } = useController({ control: form.control, name }).field;
  const [typedText, setTypedText] = useState('');
  const isTypedTextCurrent = Object.is(parseNumberText(typedText), value);

  function handleChangeText(text) {
    if (interceptText?.(text)) return;
    setTypedText(text);
    onChange(parseNumberText(text));
  }

  return (
    <TextField
      keyboardType={SIGNED_KEYBOARD_TYPE}
      autoCorrect={false}
      {...fieldProps}
      form={form}
      name={name}
      value={isTypedTextCurrent ? typedText : formatValue(value)}
      onChangeText={handleChangeText}
    />
  );
}
