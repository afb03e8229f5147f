/** Writes to every document that matches a query, with one commit for each page of pageSize. */
import { database } from './database.js';
import { readPages } from './documents.js';

/** addWrite(batch, documentRef) adds the writes for one document. */
export async function writeMatchingDocuments(query, addWrite, pageSize) {
  for await (const snapshots of readPages(query.select(), pageSize)) {
    const batch = database.batch();
    for (const { ref } of snapshots) addWrite(batch, ref);
    await batch.commit();
  }
}

export function updateMatchingDocuments(query, fields, pageSize) {
  return writeMatchingDocuments(query, (batch, ref) => batch.update(ref, fields), pageSize);
}

export function deleteMatchingDocuments(query, pageSize) {
  return writeMatchingDocuments(query, (batch, ref) => batch.delete(ref), pageSize);
}
