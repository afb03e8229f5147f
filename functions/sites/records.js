/** A record is a group, site or asset: a document whose version rises with each edit. */
import { getCollectionRef, getDocumentRef } from '../common/database.js';
import { encodeTrackedDocument, requireDocument } from '../common/documents.js';
import { createPreconditionError } from '../common/errors.js';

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
  transaction.create(documentRef, encodeTrackedDocument(record));
  return record.id;
}

/** Writes values to a record that transaction has read, as its next version. */
export function updateRecord(transaction, { collectionName, record, values }) {
  transaction.update(
    getDocumentRef(record.orgId, collectionName, record.id),
    encodeTrackedDocument({ ...values, version: record.version + 1 }),
  );
}

/** Creates a record, or updates existing. Returns its id. */
export function writeRecord(transaction, { orgId, collectionName, existing, values, nowMs }) {
  if (!existing) return createRecord(transaction, { orgId, collectionName, values, nowMs });
  updateRecord(transaction, { collectionName, record: existing, values });
  return existing.id;
}
