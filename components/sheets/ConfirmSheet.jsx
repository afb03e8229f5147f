import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useConnection';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { ErrorText } from '../display/ErrorText';
import { Sheet } from './Sheet';

/** Asks before running the asynchronous onConfirm. It closes on success and shows a failure. */
export function ConfirmSheet({
  message,
  confirmLabel,
  isDestructive = false,
  isAllowedOffline = false,
  onConfirm,
  successMessage,
  onSuccess,
  onClose,
  children,
  ...sheetProps
}) {
  const isOffline = useIsOffline();
  const action = useAction(onConfirm, {
    successMessage,
    onSuccess: (result) => {
      onClose();
      onSuccess?.(result);
    },
  });

  // The sheet stays open while the action runs, so that a failure cannot go unseen.
  function closeUnlessRunning() {
    if (!action.isRunning) onClose();
  }

  return (
    <Sheet {...sheetProps} onClose={closeUnlessRunning}>
      {message ? <AppText color="textMuted">{message}</AppText> : null}
      {children}
      <ErrorText message={action.errorMessage} />
      <Button
        kind={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={action.isRunning}
        isDisabled={isOffline && !isAllowedOffline}
        onPress={action.run}
      />
      <Button kind="secondary" label="Cancel" isDisabled={action.isRunning} onPress={onClose} />
    </Sheet>
  );
}
