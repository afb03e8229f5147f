import { useRef, useState } from 'react';
import { callFunction } from '../api/callables';
import { getErrorMessage, isUnexpectedError } from '../helpers/errorMessages';
import { showToast } from '../stores/toastStore';
import { useServices } from './useServices';

/**
 * Tracks an asynchronous user action. run(…args) calls perform, ignores a second call while the
 * first is running, and never rejects: a failure is in error and errorMessage.
 */
export function useAction(perform, { successMessage, onSuccess, onError } = {}) {
  const { reportError } = useServices();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      const result = await perform(...args);
      if (successMessage) showToast(successMessage);
      onSuccess?.(result, ...args);
    } catch (caughtError) {
      if (isUnexpectedError(caughtError)) reportError(caughtError, { source: 'action' });
      setError(caughtError);
      onError?.(caughtError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error, errorMessage: error && getErrorMessage(error) };
}

/** Returns a function that calls the named callable with its data. options is {timeoutMs?}. */
export function useCallable(functionName, options) {
  return (data) => callFunction(functionName, data, options);
}
