import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { database, getDocumentRef, getGatewayRef } from '../common/database.js';
import { requireDocument } from '../common/documents.js';
import { deleteAssetSchema } from '../domain/schemas/asset.js';
import { readSiteState, writeAssetRemoval } from '../telemetry/siteState.js';
import { getAssetAuditValues } from './assetRecords.js';
import { requireNoActiveCommand } from './commandGuard.js';

export const deleteAsset = defineMemberCallable(
  { roles: ['admin'], schema: deleteAssetSchema },
  ({ member, data: { assetId }, nowMs }) =>
    database.runTransaction(async (transaction) => {
      const assetRef = getDocumentRef(member.orgId, 'assets', assetId);
      const asset = await requireDocument(assetRef, transaction);
      const { orgId, siteId } = asset;
      const gateway = await requireDocument(getGatewayRef(siteId), transaction);
      await requireNoActiveCommand(transaction, { gateway, assetId, nowMs });
      const siteState = await readSiteState(transaction, { orgId, siteId });

      writeAssetRemoval(transaction, siteState, { assetId, nowMs });
      transaction.delete(assetRef);
      transaction.update(getGatewayRef(siteId), { [`assets.${assetId}`]: FieldValue.delete() });
      writeAuditEntry(transaction, {
        member,
        action: 'deleteAsset',
        targetName: asset.name,
        siteIds: [siteId],
        oldValues: getAssetAuditValues(asset),
        nowMs,
      });
    }),
);
