import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useIsOffline } from '../../hooks/useConnection';
import { Button } from '../controls/Button';
import { ErrorText } from '../display/ErrorText';
import { DiscardSheet } from '../sheets/FormSheet';
import { Screen } from './Screen';

function UnsavedChangesGuard({ form }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  // A save in progress cannot be discarded, so the screen stays until its outcome is known.
  usePreventRemove(form.hasUnsavedChanges || form.isSaving, ({ data }) => {
    if (form.isLeavingAllowed()) navigation.dispatch(data.action);
    else if (!form.isSaving) setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onKeepEditing={() => setBlockedAction(null)}
    />
  );
}

/** The failure message and the submit button of a form from useAppForm. */
export function SubmitButton({ form, isDisabled, ...buttonProps }) {
  const isOffline = useIsOffline();
  return (
    <>
      <ErrorText message={form.errorMessage} />
      <Button
        {...buttonProps}
        isBusy={form.isSaving}
        isDisabled={isOffline || isDisabled}
        onPress={form.submit}
      />
    </>
  );
}

/** A Screen for a form from useAppForm, which asks before unsaved changes are lost. */
export function FormScreen({ form, submitLabel, children, ...screenProps }) {
  return (
    <Screen kind="close" footer={<SubmitButton form={form} label={submitLabel} />} {...screenProps}>
      {children}
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
