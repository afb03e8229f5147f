import { isEqual, pickBy } from 'es-toolkit';
import { getCollectionRef } from './database.js';
import { encodeDocument } from './documents.js';

function pickChangedValues(values, otherValues) {
  if (!values || !otherValues) return values;
  return pickBy(values, (value, field) => !isEqual(value, otherValues[field]));
}

/**
 * Adds an audit entry to writer, the transaction or batch that makes the change. action is the
 * callable's name. When both oldValues and newValues are given, only differing fields are kept.
 */
export function writeAuditEntry(
  writer,
  {
    member,
    action,
    targetName,
    siteIds = [],
    oldValues = null,
    newValues = null,
    refusalReason = null,
    nowMs,
  },
) {
  const entry = {
    action,
    userId: member.id,
    userName: member.displayName,
    targetName,
    siteIds,
    oldValues: pickChangedValues(oldValues, newValues),
    newValues: pickChangedValues(newValues, oldValues),
    refusalReason,
    createdAt: nowMs,
  };
  writer.create(getCollectionRef(member.orgId, 'auditEntries').doc(), encodeDocument(entry));
}
