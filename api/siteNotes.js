import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getFirestore,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore';
import { getOrganisationPath } from './documents';
import { applyTimeout } from './timeout';

function getNotesRef({ orgId }) {
  return collection(getFirestore(), getOrganisationPath(orgId, 'siteNotes'));
}

export function updateSiteNote(member, noteId, text) {
  const noteRef = doc(getNotesRef(member), noteId);
  return applyTimeout(updateDoc(noteRef, { text, updatedAt: serverTimestamp() }));
}

export function deleteSiteNote(member, noteId) {
  return applyTimeout(deleteDoc(doc(getNotesRef(member), noteId)));
}

/**
 * Returns a function that saves the text of one new note. Firestore keeps a write queued after its
 * timeout, so a retry waits for that write and updates it, instead of adding a second note.
 */
export function createNoteWriter(member, siteId) {
  let queuedAddition = null;

  async function addNote(text) {
    try {
      return await addDoc(getNotesRef(member), {
        siteId,
        authorId: member.id,
        authorName: member.displayName,
        text,
        createdAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
      });
    } catch (error) {
      queuedAddition = null;
      throw error;
    }
  }

  return async (text) => {
    const isRetry = queuedAddition !== null;
    queuedAddition ??= addNote(text);
    const noteRef = await applyTimeout(queuedAddition);
    if (isRetry) await updateSiteNote(member, noteRef.id, text);
  };
}
