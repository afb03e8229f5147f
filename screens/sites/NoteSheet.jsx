import { TextField } from '../../components/fields/TextField';
import { SubmitButton } from '../../components/layout/FormScreen';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useNoteForm } from '../../hooks/sites/useSiteNotes';

/** Edits note, or adds a note to site when there is none. */
export function NoteSheet({ site, note, onClose }) {
  const form = useNoteForm({ siteId: site.id, note, onSaved: onClose });
  return (
    <FormSheet
      form={form}
      title={note ? 'Edit note' : 'New note'}
      subtitle={site.name}
      onClose={onClose}
    >
      <TextField
        autoFocus
        multiline
        form={form}
        name="text"
        label="Note"
        hint="Everyone in your organisation can read it."
      />
      <SubmitButton form={form} label="Save note" />
    </FormSheet>
  );
}
