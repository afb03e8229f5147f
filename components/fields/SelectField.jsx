import { useState } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { PickerSheet } from '../sheets/PickerSheet';
import { FieldFrame } from './FieldFrame';

/** A field-shaped button that shows a chosen value. */
export function SelectBox({
  label,
  valueLabel,
  placeholder = 'Choose',
  icon = 'chevron-down',
  ...frameProps
}) {
  const text = valueLabel ?? placeholder;
  return (
    <FieldFrame
      {...frameProps}
      label={label}
      aria-label={`${label}: ${text}`}
      trailing={<Icon name={icon} color="textMuted" />}
    >
      <AppText variant="input" color={valueLabel ? 'text' : 'textMuted'} numberOfLines={1}>
        {text}
      </AppText>
    </FieldFrame>
  );
}

/** Chooses form's field name from options, [{value, label}], in a PickerSheet. */
export function SelectField({
  form,
  name,
  label,
  options,
  searchPlaceholder,
  onSelect,
  ...boxProps
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(value) {
    field.onChange(value);
    field.onBlur();
    onSelect?.(value);
  }

  return (
    <>
      <SelectBox
        {...boxProps}
        label={label}
        valueLabel={options.find((option) => option.value === field.value)?.label}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <PickerSheet
          title={label}
          options={options}
          value={field.value}
          searchPlaceholder={searchPlaceholder}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
