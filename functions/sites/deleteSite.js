import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { getDocumentRef, getGatewayRef } from '../common/database.js';
import { encodeDocument, requireDocument } from '../common/documents.js';
import { markGatewayChanged } from '../common/gatewayChanges.js';
import { deleteSiteSchema } from '../domain/schemas/site.js';
import { DAY_MS } from '../domain/time.js';
import { readSiteState, writeSiteRemoval } from '../telemetry/siteState.js';
import { requireNoActiveCommand } from './commandGuard.js';
import { deleteWithJob, DELETION_TIMEOUT_SECONDS } from './deletionJobs.js';
import { readGroupNames } from './groupRecords.js';
import { getSiteAuditValues, SITE_KEYS } from './siteRecords.js';
import { writeUniqueKey } from './uniqueKeys.js';

const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

/** A phone that listens only to recently updated sites learns of the deletion from this. */
function writeTombstone(transaction, { orgId, siteId, nowMs }) {
  const tombstone = encodeDocument({ expiresAt: nowMs + TOMBSTONE_RETENTION_MS });
  transaction.set(getDocumentRef(orgId, 'deletedSites', siteId), tombstone);
}

export const deleteSite = defineMemberCallable(
  { roles: ['admin'], schema: deleteSiteSchema, timeoutSeconds: DELETION_TIMEOUT_SECONDS },
  ({ member, data: { siteId }, nowMs }) => {
    const { orgId } = member;
    const deletion = { orgId, collectionName: 'sites', targetId: siteId, nowMs };
    return deleteWithJob(deletion, async (transaction, site) => {
      const gateway = await requireDocument(getGatewayRef(siteId), transaction);
      await requireNoActiveCommand(transaction, { gateway, nowMs });
      const siteState = await readSiteState(transaction, { orgId, siteId });
      const groupNames = await readGroupNames(transaction, { orgId, sites: [site] });

      writeSiteRemoval(transaction, siteState, { nowMs });
      writeTombstone(transaction, { orgId, siteId, nowMs });
      for (const assetId of Object.keys(gateway.assets)) {
        transaction.delete(getDocumentRef(orgId, 'assets', assetId));
      }
      // keyHash stays, so that the gateway's further messages count as unmatched.
      transaction.update(getGatewayRef(siteId), { isSiteDeleted: true, assets: {} });
      markGatewayChanged(transaction, siteId);
      const release = { orgId, ownerId: siteId, oldValues: site, newValues: null };
      for (const key of SITE_KEYS) writeUniqueKey(transaction, key, release);
      writeAuditEntry(transaction, {
        member,
        action: 'deleteSite',
        targetName: site.name,
        siteIds: [siteId],
        oldValues: getSiteAuditValues(site, groupNames.get(site.groupId)),
        nowMs,
      });
    });
  },
);
