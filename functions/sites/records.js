/** What groups, sites and assets share: reads by id, and versioned writes. */
import { compact, uniq } from 'es-toolkit';
import { getCollectionRef, getDocumentRef } from '../common/database.js';
import { decodeSnapshot, encodeDocument, requireDocument } from '../common/documents.js';
import { createNotFoundError, createPreconditionError } from '../common/errors.js';

/** Reads documentRefs in one request and returns the documents that exist. */
export async function readExistingDocuments(transaction, documentRefs) {
  if (documentRefs.length === 0) return [];
  const snapshots = await transaction.getAll(...documentRefs);
  return compact(snapshots.map(decodeSnapshot));
}

/** Returns the documents that exist. ids may hold repeats and null. */
export function readDocumentsById(transaction, { orgId, collectionName, ids }) {
  const documentRefs = uniq(compact(ids)).map((id) => getDocumentRef(orgId, collectionName, id));
  return readExistingDocuments(transaction, documentRefs);
}

/** Like readDocumentsById, but throws not-found for the first id that has no document. */
export async function requireDocumentsById(transaction, { orgId, collectionName, ids }) {
  const documents = await readDocumentsById(transaction, { orgId, collectionName, ids });
  const existingIds = new Set(documents.map(({ id }) => id));
  const missingId = ids.find((id) => !existingIds.has(id));
  if (missingId) throw createNotFoundError(collectionName, missingId);
  return documents;
}

/** Returns the record that a save edits, or null when id is null and the save creates one. */
export async function readEditedRecord(
  transaction,
  { orgId, collectionName, id, expectedVersion },
) {
  if (id === null) return null;
  const record = await requireDocument(getDocumentRef(orgId, collectionName, id), transaction);
  if (expectedVersion !== null && expectedVersion !== record.version) {
    throw createPreconditionError(
      'version_conflict',
      `expectedVersion must be ${record.version}, got ${expectedVersion}`,
    );
  }
  return record;
}

/** Creates a record at version 1 and returns its id. */
export function createRecord(transaction, { orgId, collectionName, values, nowMs }) {
  const documentRef = getCollectionRef(orgId, collectionName).doc();
  const record = { ...values, id: documentRef.id, orgId, version: 1, createdAt: nowMs };
  transaction.create(documentRef, encodeDocument(record));
  return record.id;
}

/** Writes values to a record that transaction has read, as its next version. */
export function updateRecord(transaction, { collectionName, record, values }) {
  transaction.update(getDocumentRef(record.orgId, collectionName, record.id), {
    ...values,
    version: record.version + 1,
  });
}
