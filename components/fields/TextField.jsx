import { useController } from 'react-hook-form';
import { InputBox } from './InputBox';

/** A text input bound to form's field name. The keyboard's Next key moves to nextField. */
export function TextField({ form, name, nextField, ...inputProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const nextKeyProps = nextField && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  };
  return (
    <InputBox
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...nextKeyProps}
      {...inputProps}
    />
  );
}
