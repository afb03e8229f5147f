import { uniq } from 'es-toolkit';
import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { database } from '../common/database.js';
import { isWritePlan } from '../domain/imports/plans.js';
import { normalizeText } from '../domain/normalizeText.js';
import { importSchema } from '../domain/schemas/imports.js';
import { describeRecords } from './auditTargets.js';

/**
 * Defines a callable that imports its rows in one transaction. planImport returns {plans, result},
 * and writePlans receives the plans that change a record. A dry run takes no locks.
 */
export function defineImportCallable({ planImport, writePlans }) {
  return defineMemberCallable(
    { roles: ['admin'], schema: importSchema, memory: '512MiB' },
    ({ member, data: { rows, dryRun }, nowMs }) =>
      database.runTransaction(
        async (transaction) => {
          const { orgId } = member;
          const { plans, result } = await planImport(transaction, { orgId, rows, nowMs });
          if (!dryRun) {
            await writePlans(transaction, { member, plans: plans.filter(isWritePlan), nowMs });
          }
          return result;
        },
        { readOnly: dryRun },
      ),
  );
}

/** Lists the text in fields of unvalidated rows, normalised as the schemas will store it. */
export function listRowTexts(rows, fields) {
  const values = rows.flatMap((row) => fields.map((field) => row?.[field]));
  return values.filter((value) => typeof value === 'string').map(normalizeText);
}

/**
 * Audits changes, each {siteId, oldValues, newValues}. Creations share one entry. Each update has
 * its own, because that entry is the only remaining copy of the overwritten values.
 */
export function writeImportAuditEntries(transaction, { changes, pluralNoun, ...entry }) {
  const creations = changes.filter(({ oldValues }) => oldValues === null);
  const updates = changes.filter(({ oldValues }) => oldValues !== null);
  if (creations.length > 0) {
    const createdRecords = creations.map(({ newValues }) => newValues);
    writeAuditEntry(transaction, {
      ...entry,
      targetName: describeRecords(createdRecords, pluralNoun),
      siteIds: uniq(creations.map(({ siteId }) => siteId)),
      newValues: { createdCount: creations.length },
    });
  }
  for (const { siteId, oldValues, newValues } of updates) {
    const target = { targetName: newValues.name, siteIds: [siteId] };
    writeAuditEntry(transaction, { ...entry, ...target, oldValues, newValues });
  }
}
