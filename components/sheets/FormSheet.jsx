import { useState } from 'react';
import { Button } from '../controls/Button';
import { Sheet } from './Sheet';

export function DiscardSheet({ onDiscard, onKeepEditing }) {
  return (
    <Sheet
      title="Discard your changes?"
      subtitle="They haven’t been saved."
      onClose={onKeepEditing}
    >
      <Button kind="danger" label="Discard changes" onPress={onDiscard} />
      <Button kind="secondary" label="Keep editing" onPress={onKeepEditing} />
    </Sheet>
  );
}

/** A Sheet for a form from useAppForm. It stays open while saving, and asks before changes are lost. */
export function FormSheet({ form, onClose, ...sheetProps }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose() {
    if (form.isSaving) return;
    if (form.hasUnsavedChanges) setIsConfirming(true);
    else onClose();
  }

  if (isConfirming) {
    return <DiscardSheet onDiscard={onClose} onKeepEditing={() => setIsConfirming(false)} />;
  }
  return <Sheet {...sheetProps} onClose={requestClose} />;
}
