import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/fields/TextField';
import { SubmitButton } from '../../components/layout/FormScreen';
import { Sheet } from '../../components/sheets/Sheet';

/**
 * A Sheet with the note and button of form, from useAcknowledgementForm, between children and
 * footer. It asks before a typed note is lost. A null form shows neither.
 */
export function AcknowledgementSheet({ form, footer, children, onClose, ...sheetProps }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const keepNote = () => setIsConfirmingDiscard(false);

  function requestClose() {
    if (form?.isSaving) return;
    if (form?.hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  if (isConfirmingDiscard) {
    return (
      <Sheet title="Discard your note?" subtitle="It hasn’t been saved." onClose={keepNote}>
        <Button kind="danger" label="Discard note" onPress={onClose} />
        <Button kind="secondary" label="Keep editing" onPress={keepNote} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} onClose={requestClose}>
      {children}
      {form ? (
        <>
          <TextField
            form={form}
            name="note"
            label="Note"
            placeholder="What is being done? (optional)"
            multiline
          />
          <SubmitButton form={form} label="Acknowledge" />
        </>
      ) : null}
      {footer}
    </Sheet>
  );
}
