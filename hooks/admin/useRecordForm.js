import { isEqual, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useCallable } from '../useAction';
import { useAppForm } from '../useAppForm';

/**
 * A form that creates a group, site or asset through functionName, or edits record, its live
 * document. An edit is saved against the version that the form was filled from.
 *
 * It adds setFieldValues; isOutdated, which is true after a version conflict; and
 * mergeLatestVersion, which refills the form from record and keeps the user's edits.
 */
export function useRecordForm({ functionName, ids, record, getFormValues, ...formOptions }) {
  const save = useCallable(functionName);
  const [baseRecord, setBaseRecord] = useState(record);
  const [resolvedError, setResolvedError] = useState(null);
  const baseValues = getFormValues(baseRecord);
  const form = useAppForm({
    ...formOptions,
    defaultValues: baseValues,
    onSubmit: (values) => save({ ...values, ...ids, expectedVersion: baseRecord?.version }),
  });

  function setFieldValues(values) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.trigger(Object.keys(values));
  }

  function mergeLatestVersion() {
    const edits = pickBy(form.getValues(), (value, name) => !isEqual(value, baseValues[name]));
    form.reset(getFormValues(record));
    setFieldValues(edits);
    setBaseRecord(record);
    setResolvedError(form.error);
  }

  const isConflict = form.error?.details?.reason === 'version_conflict';
  return {
    ...form,
    errorMessage: isConflict ? null : form.errorMessage,
    isOutdated: isConflict && form.error !== resolvedError,
    mergeLatestVersion,
    setFieldValues,
  };
}
