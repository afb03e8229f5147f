import { MIN_PASSWORD_LENGTH } from '../../helpers/accounts/formSchemas';
import { TextField } from './TextField';

export function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="E-mail"
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

/** isNew asks password managers to suggest a password. Without nextField, Go submits the form. */
export function PasswordField({ form, isNew = false, ...fieldProps }) {
  const submitProps = { returnKeyType: 'go', onSubmitEditing: form.submit };
  return (
    <TextField
      form={form}
      name="password"
      label="Password"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : null}
      isPassword
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      {...(fieldProps.nextField ? null : submitProps)}
      {...fieldProps}
    />
  );
}

export function DisplayNameField(fieldProps) {
  return (
    <TextField
      name="displayName"
      label="Your name"
      autoCapitalize="words"
      autoComplete="name"
      {...fieldProps}
    />
  );
}
