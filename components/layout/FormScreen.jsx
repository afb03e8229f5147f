import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useIsOffline } from '../../hooks/useConnection';
import { Button } from '../controls/Button';
import { ErrorText } from '../display/ErrorText';
import { Sheet } from '../sheets/Sheet';
import { Screen } from './Screen';

function UnsavedChangesGuard({ form }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const keepEditing = () => setBlockedAction(null);

  usePreventRemove(form.hasUnsavedChanges, ({ data }) => {
    if (form.isLeavingAllowed()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <Sheet title="Discard your changes?" subtitle="They haven’t been saved." onClose={keepEditing}>
      <Button
        kind="danger"
        label="Discard changes"
        onPress={() => navigation.dispatch(blockedAction)}
      />
      <Button kind="secondary" label="Keep editing" onPress={keepEditing} />
    </Sheet>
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
