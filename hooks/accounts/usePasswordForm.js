import { useEffect } from 'react';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useAppForm } from '../useAppForm';

const WRONG_CREDENTIALS_MESSAGE = getErrorMessage({ code: 'auth/invalid-credential' });

/** A useAppForm that shows refused credentials at its "password" field. */
export function usePasswordForm(options) {
  const form = useAppForm(options);
  const { error, errorMessage, setError } = form;
  const isRefused = errorMessage === WRONG_CREDENTIALS_MESSAGE;
  const message = 'email' in options.defaultValues ? errorMessage : 'That password isn’t right.';

  useEffect(() => {
    if (isRefused) setError('password', { message });
  }, [error, isRefused, message, setError]);

  return { ...form, errorMessage: isRefused ? null : errorMessage };
}
