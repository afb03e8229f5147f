import { useEffect } from 'react';
import { isWrongCredentialsError } from '../../helpers/errorMessages';
import { useAppForm } from '../useAppForm';

/** A useAppForm that shows refused credentials at its "password" field. */
export function usePasswordForm(options) {
  const form = useAppForm(options);
  const { error, errorMessage, setError } = form;
  const isRefused = error !== null && isWrongCredentialsError(error);
  const message = 'email' in options.defaultValues ? errorMessage : 'That password isn’t right.';

  useEffect(() => {
    if (isRefused) setError('password', { message });
  }, [error, isRefused, message, setError]);

  return { ...form, errorMessage: isRefused ? null : errorMessage };
}
