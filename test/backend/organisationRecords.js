import { sortBy } from 'es-toolkit';
import { readStoredCollection, readStoredDocument } from '../support/storedDocuments.js';

/** path is relative to the organisation of member. */
export function readRecord(member, path) {
  return readStoredDocument(`orgs/${member.orgId}/${path}`);
}

export function readRecords(member, collectionName) {
  return readStoredCollection(`orgs/${member.orgId}/${collectionName}`);
}

/** Returns the organisation's audit entries of action, oldest first. */
export async function readAuditEntries(member, action) {
  const entries = await readRecords(member, 'auditEntries');
  return sortBy(
    entries.filter((entry) => entry.action === action),
    ['createdAt'],
  );
}
