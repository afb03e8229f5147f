import { siteNoteSchema } from '@mastwatch/functions/domain/schemas/siteNote';
import { useState } from 'react';
import { createNoteWriter, deleteSiteNote, updateSiteNote } from '../../api/siteNotes';
import { useAppForm } from '../useAppForm';
import { usePagedQuery } from '../useLiveData';
import { useMember } from '../useSession';

const FIRST_PAGE_SIZE = 5;

export function useSiteNotes(siteId) {
  return usePagedQuery(
    {
      collectionName: 'siteNotes',
      filters: [['siteId', '==', siteId]],
      order: ['createdAt', 'desc'],
    },
    FIRST_PAGE_SIZE,
  );
}

/** Returns the form that edits note, or adds a note to siteId when there is none. */
export function useNoteForm({ siteId, note, onSaved }) {
  const member = useMember();
  const [writeNewNote] = useState(() => createNoteWriter(member, siteId));
  return useAppForm({
    schema: siteNoteSchema,
    defaultValues: { text: note?.text ?? '' },
    onSubmit: ({ text }) => (note ? updateSiteNote(member, note.id, text) : writeNewNote(text)),
    successMessage: 'Note saved',
    onSuccess: onSaved,
  });
}

export function useDeleteNote() {
  const member = useMember();
  return (note) => deleteSiteNote(member, note.id);
}
