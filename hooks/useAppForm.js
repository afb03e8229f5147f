import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorCode, getErrorMessage } from '../helpers/errorMessages';
import { useAction } from './useAction';

/**
 * A React Hook Form that validates with schema and passes the parsed values to onSubmit. It adds
 * {submit, isSaving, errorMessage, hasUnsavedChanges, allowLeaving, isLeavingAllowed}. A duplicate
 * value is shown at its field, and any other failure in errorMessage; the input is always kept.
 */
export function useAppForm({ schema, defaultValues, onSubmit, successMessage, onSuccess }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
  const isLeavingAllowedRef = useRef(false);

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  function findDuplicateField(error) {
    const field = getErrorCode(error) === 'already-exists' ? error.details?.field : null;
    return Object.hasOwn(defaultValues, field) ? field : null;
  }

  const action = useAction(onSubmit, {
    successMessage,
    onSuccess: (result, values) => {
      allowLeaving();
      onSuccess?.(result, values);
    },
    onError: (error) => {
      const field = findDuplicateField(error);
      if (field) form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
    },
  });

  return {
    ...form,
    submit: () => form.handleSubmit((values) => action.run(values))(),
    isSaving: action.isRunning,
    error: action.error,
    errorMessage: action.error && !findDuplicateField(action.error) ? action.errorMessage : null,
    hasUnsavedChanges: form.formState.isDirty,
    allowLeaving,
    isLeavingAllowed: () => isLeavingAllowedRef.current,
  };
}
