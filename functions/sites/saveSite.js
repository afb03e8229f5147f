import { compact } from 'es-toolkit';
import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { database, getGatewayRef } from '../common/database.js';
import { requireDocument } from '../common/documents.js';
import { getSaveOutcome } from '../domain/changes.js';
import { saveSiteSchema } from '../domain/schemas/site.js';
import { requireNoActiveCommand } from './commandGuard.js';
import { readGroupNames, readTargetGroup } from './groupRecords.js';
import { readEditedRecord } from './records.js';
import { getSiteAuditValues, SITE_KEYS, writeSite } from './siteRecords.js';
import { requireUniqueValue } from './uniqueKeys.js';

export const saveSite = defineMemberCallable(
  { roles: ['admin'], schema: saveSiteSchema },
  ({ member, data: { siteId: id, expectedVersion, ...values }, nowMs }) =>
    database.runTransaction(async (transaction) => {
      const { orgId } = member;
      const edit = { orgId, collectionName: 'sites', id, expectedVersion };
      const existing = await readEditedRecord(transaction, edit);
      if (getSaveOutcome(existing, values) === 'unchanged') return { siteId: id };

      for (const key of SITE_KEYS) {
        await requireUniqueValue(transaction, key, { orgId, ownerId: id, values });
      }
      if (existing && existing.gatewayId !== values.gatewayId) {
        const gateway = await requireDocument(getGatewayRef(id), transaction);
        await requireNoActiveCommand(transaction, { gateway, nowMs });
      }
      const group = await readTargetGroup(transaction, { orgId, groupId: values.groupId });
      const oldGroupNames = await readGroupNames(transaction, {
        orgId,
        sites: compact([existing]),
      });

      const siteId = writeSite(transaction, { orgId, existing, values, nowMs });
      writeAuditEntry(transaction, {
        member,
        action: 'saveSite',
        targetName: values.name,
        siteIds: [siteId],
        oldValues: existing && getSiteAuditValues(existing, oldGroupNames.get(existing.groupId)),
        newValues: getSiteAuditValues(values, group?.name),
        nowMs,
      });
      return { siteId };
    }),
);
