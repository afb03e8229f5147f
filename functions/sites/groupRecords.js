import { HttpsError } from 'firebase-functions/https';
import { writeAuditEntry } from '../common/audit.js';
import { getDocumentRef } from '../common/database.js';
import { readDocument, readDocumentsById } from '../common/documents.js';
import { writeRecord } from './records.js';
import { GROUP_NAME_KEY, writeUniqueKey } from './uniqueKeys.js';

/**
 * Returns the group that sites are put in, or null for groupId null. Reading it in transaction
 * keeps sites out of a group whose deletion has begun.
 */
export async function readTargetGroup(transaction, { orgId, groupId }) {
  if (groupId === null) return null;
  const group = await readDocument(getDocumentRef(orgId, 'groups', groupId), transaction);
  if (!group) {
    throw new HttpsError('invalid-argument', `groupId must be a group's id, got "${groupId}"`, {
      field: 'groupId',
      reason: 'group_deleted',
    });
  }
  return group;
}

/** Returns a Map from id to name of the groups that hold sites. */
export async function readGroupNames(transaction, { orgId, sites }) {
  const ids = sites.map(({ groupId }) => groupId);
  const groups = await readDocumentsById(transaction, { orgId, collectionName: 'groups', ids });
  return new Map(groups.map(({ id, name }) => [id, name]));
}

/** Creates a group, or updates existing, with its key and audit entry. Returns its id. */
export function writeGroup(transaction, { member, existing, values, nowMs }) {
  const { orgId } = member;
  const groupId = writeRecord(transaction, {
    orgId,
    collectionName: 'groups',
    existing,
    values,
    nowMs,
  });
  const claim = { orgId, ownerId: groupId, oldValues: existing, newValues: values };
  writeUniqueKey(transaction, GROUP_NAME_KEY, claim);
  writeAuditEntry(transaction, {
    member,
    action: 'saveGroup',
    targetName: values.name,
    oldValues: existing && { name: existing.name },
    newValues: values,
    nowMs,
  });
  return groupId;
}
