import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { database, getDocumentRef, getGatewayRef } from '../common/database.js';
import { encodeTrackedDocument, requireDocumentsById } from '../common/documents.js';
import { markGatewayChanged } from '../common/gatewayChanges.js';
import { generateGatewayKey } from '../common/gatewayKeys.js';
import { issueGatewayKeysSchema } from '../domain/schemas/site.js';
import { describeRecords } from './auditTargets.js';

function writeGatewayKey(transaction, { site, nowMs }) {
  const { gatewayKey, keyHash } = generateGatewayKey(site.id);
  transaction.update(getGatewayRef(site.id), { keyHash });
  markGatewayChanged(transaction, site.id);
  transaction.update(
    getDocumentRef(site.orgId, 'sites', site.id),
    encodeTrackedDocument({ gatewayKeyIssuedAt: nowMs }),
  );
  return { siteId: site.id, gatewayKey };
}

export const issueGatewayKeys = defineMemberCallable(
  { roles: ['admin'], schema: issueGatewayKeysSchema },
  ({ member, data: { siteIds }, nowMs }) =>
    database.runTransaction(async (transaction) => {
      const sites = await requireDocumentsById(transaction, {
        orgId: member.orgId,
        collectionName: 'sites',
        ids: siteIds,
      });

      const keys = sites.map((site) => writeGatewayKey(transaction, { site, nowMs }));
      writeAuditEntry(transaction, {
        member,
        action: 'issueGatewayKeys',
        targetName: describeRecords(sites, 'sites'),
        siteIds,
        newValues: {
          keyCount: keys.length,
          replacedKeyCount: sites.filter((site) => site.gatewayKeyIssuedAt !== null).length,
        },
        nowMs,
      });
      return { keys };
    }),
);
