import { groupBy } from 'es-toolkit';
import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { database } from '../common/database.js';
import { requireDocumentsById } from '../common/documents.js';
import { moveSitesSchema } from '../domain/schemas/site.js';
import { describeRecords } from './auditTargets.js';
import { readGroupNames, readTargetGroup } from './groupRecords.js';
import { updateRecord } from './records.js';

export const moveSites = defineMemberCallable(
  { roles: ['admin'], schema: moveSitesSchema },
  ({ member, data: { siteIds, groupId }, nowMs }) =>
    database.runTransaction(async (transaction) => {
      const { orgId } = member;
      const collectionName = 'sites';
      const group = await readTargetGroup(transaction, { orgId, groupId });
      const sites = await requireDocumentsById(transaction, {
        orgId,
        collectionName,
        ids: siteIds,
      });
      const movedSites = sites.filter((site) => site.groupId !== groupId);
      const oldGroupNames = await readGroupNames(transaction, { orgId, sites: movedSites });

      for (const record of movedSites) {
        updateRecord(transaction, { collectionName, record, values: { groupId } });
      }
      // One entry for each group that sites leave keeps every site's old value.
      for (const groupSites of Object.values(groupBy(movedSites, (site) => site.groupId))) {
        writeAuditEntry(transaction, {
          member,
          action: 'moveSites',
          targetName: describeRecords(groupSites, 'sites'),
          siteIds: groupSites.map(({ id }) => id),
          oldValues: { groupName: oldGroupNames.get(groupSites[0].groupId) ?? null },
          newValues: { groupName: group?.name ?? null },
          nowMs,
        });
      }
    }),
);
