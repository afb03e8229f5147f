import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { database, getGatewayRef } from '../common/database.js';
import { readDocument } from '../common/documents.js';
import {
  createArgumentError,
  createDuplicateError,
  createNotFoundError,
  createPreconditionError,
} from '../common/errors.js';
import { getSaveOutcome } from '../domain/changes.js';
import { MAX_ASSETS_PER_SITE, saveAssetSchema } from '../domain/schemas/asset.js';
import { findAssetBySerial } from '../domain/siteAssets.js';
import { readSiteState, writeAssetRemoval } from '../telemetry/siteState.js';
import { getAssetAuditValues, writeAsset } from './assetRecords.js';
import { requireNoActiveCommand } from './commandGuard.js';
import { readEditedRecord } from './records.js';

/** Every save of a site's assets writes this document, so concurrent saves see each other. */
async function requireGateway(transaction, { orgId, siteId }) {
  const gateway = await readDocument(getGatewayRef(siteId), transaction);
  if (gateway?.orgId !== orgId || gateway.isSiteDeleted) throw createNotFoundError('sites', siteId);
  return gateway;
}

function checkSiteRules({ gateway, existing, values }) {
  if (existing && existing.siteId !== values.siteId) {
    throw createArgumentError(
      'siteId',
      `siteId must stay "${existing.siteId}", got "${values.siteId}"`,
    );
  }
  const assets = Object.values(gateway.assets);
  const serialOwner = findAssetBySerial(assets, values.serial);
  if (serialOwner && serialOwner.id !== existing?.id) {
    throw createDuplicateError('serial', values.serial);
  }
  if (!existing && assets.length >= MAX_ASSETS_PER_SITE) {
    throw createPreconditionError(
      'asset_limit',
      `site ${values.siteId} already has the maximum of ${MAX_ASSETS_PER_SITE} assets`,
    );
  }
}

export const saveAsset = defineMemberCallable(
  { roles: ['admin'], schema: saveAssetSchema },
  ({ member, data: { assetId: id, expectedVersion, ...values }, nowMs }) =>
    database.runTransaction(async (transaction) => {
      const { orgId } = member;
      const { siteId } = values;
      const gateway = await requireGateway(transaction, { orgId, siteId });
      const edit = { orgId, collectionName: 'assets', id, expectedVersion };
      const existing = await readEditedRecord(transaction, edit);
      if (getSaveOutcome(existing, values) === 'unchanged') return { assetId: id };
      checkSiteRules({ gateway, existing, values });

      const isTypeChanged = existing !== null && existing.type !== values.type;
      const isSerialChanged = existing !== null && existing.serial !== values.serial;
      if (isTypeChanged || isSerialChanged) {
        await requireNoActiveCommand(transaction, { gateway, assetId: id, nowMs });
      }
      if (isTypeChanged) {
        const siteState = await readSiteState(transaction, { orgId, siteId });
        writeAssetRemoval(transaction, siteState, { assetId: id, nowMs });
      }

      const assetId = writeAsset(transaction, { orgId, existing, values, nowMs });
      writeAuditEntry(transaction, {
        member,
        action: 'saveAsset',
        targetName: values.name,
        siteIds: [siteId],
        oldValues: existing && getAssetAuditValues(existing),
        newValues: getAssetAuditValues(values),
        nowMs,
      });
      return { assetId };
    }),
);
