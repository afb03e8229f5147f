import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/fields/TextField';
import { SubmitButton } from '../../components/layout/FormScreen';
import { Sheet } from '../../components/sheets/Sheet';
import { useNoteForm } from '../../hooks/sites/useSiteNotes';

/** Edits note, or adds a note to site when there is none. */
export function NoteSheet({ site, note, onClose }) {
  const form = useNoteForm({ siteId: site.id, note, onSaved: onClose });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const keepEditing = () => setIsConfirmingDiscard(false);

  function requestClose() {
    if (form.isSaving) return;
    if (form.hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  if (isConfirmingDiscard) {
    return (
      <Sheet
        title="Discard your changes?"
        subtitle="They haven’t been saved."
        onClose={keepEditing}
      >
        <Button kind="danger" label="Discard changes" onPress={onClose} />
        <Button kind="secondary" label="Keep editing" onPress={keepEditing} />
      </Sheet>
    );
  }
  return (
    <Sheet title={note ? 'Edit note' : 'New note'} subtitle={site.name} onClose={requestClose}>
      <TextField
        autoFocus
        multiline
        form={form}
        name="text"
        label="Note"
        hint="Everyone in your organisation can read it."
      />
      <SubmitButton form={form} label="Save note" />
    </Sheet>
  );
}
