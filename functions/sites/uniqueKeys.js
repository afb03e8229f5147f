/**
 * Firestore has no unique constraint. Each unique value owns one document, named by the hash of its
 * comparison key, so two transactions that claim the same value conflict on that document.
 */
import { createHash } from 'node:crypto';
import { uniq } from 'es-toolkit';
import { getDocumentRef } from '../common/database.js';
import { readDocumentsById } from '../common/documents.js';
import { createDuplicateError } from '../common/errors.js';
import { getComparisonKey } from '../domain/text.js';

export const GROUP_NAME_KEY = { collectionName: 'groupNameKeys', field: 'name' };
export const SITE_CODE_KEY = { collectionName: 'siteCodeKeys', field: 'code' };
export const GATEWAY_ID_KEY = { collectionName: 'gatewayIdKeys', field: 'gatewayId' };

function getKeyId(value) {
  return createHash('sha256').update(getComparisonKey(value)).digest('hex');
}

/** Returns the ids of the documents that hold any of values. */
export async function readOwnerIds(transaction, key, { orgId, values }) {
  const keyDocuments = await readDocumentsById(transaction, {
    orgId,
    collectionName: key.collectionName,
    ids: values.map(getKeyId),
  });
  return uniq(keyDocuments.map(({ ownerId }) => ownerId));
}

/** Throws already-exists when a document other than ownerId holds the key's field of values. */
export async function requireUniqueValue(transaction, key, { orgId, ownerId, values }) {
  const value = values[key.field];
  const [storedOwnerId = ownerId] = await readOwnerIds(transaction, key, {
    orgId,
    values: [value],
  });
  if (storedOwnerId !== ownerId) throw createDuplicateError(key.field, value);
}

/** Moves ownerId's claim. oldValues is null for a creation and newValues for a deletion. */
export function writeUniqueKey(transaction, key, { orgId, ownerId, oldValues, newValues }) {
  const oldKeyId = oldValues && getKeyId(oldValues[key.field]);
  const newKeyId = newValues && getKeyId(newValues[key.field]);
  if (oldKeyId === newKeyId) return;
  if (oldKeyId) transaction.delete(getDocumentRef(orgId, key.collectionName, oldKeyId));
  if (newKeyId) transaction.set(getDocumentRef(orgId, key.collectionName, newKeyId), { ownerId });
}
