import { getGatewayRef } from '../common/database.js';
import { readDocumentsById, readExistingDocuments } from '../common/documents.js';
import { planAssetImport } from '../domain/imports/planAssetImport.js';
import { summarizePlans } from '../domain/imports/plans.js';
import { getAssetAuditValues, writeAsset } from './assetRecords.js';
import { defineImportCallable, listRowTexts, writeImportAuditEntries } from './imports.js';
import { readOwnerIds, SITE_CODE_KEY } from './uniqueKeys.js';

/** Reads only the sites that rows name, so that a call's cost does not depend on the fleet. */
async function planImport(transaction, { orgId, rows }) {
  const siteCodes = listRowTexts(rows, ['siteCode']);
  const siteIds = await readOwnerIds(transaction, SITE_CODE_KEY, { orgId, values: siteCodes });
  const gateways = await readExistingDocuments(transaction, siteIds.map(getGatewayRef));
  const assetIds = gateways.flatMap((gateway) => Object.keys(gateway.assets));
  const readRecords = (collectionName, ids) =>
    readDocumentsById(transaction, { orgId, collectionName, ids });
  const plans = planAssetImport(rows, {
    sites: await readRecords('sites', siteIds),
    assets: await readRecords('assets', assetIds),
  });
  return { plans, result: summarizePlans(plans) };
}

function writePlans(transaction, { member, plans, nowMs }) {
  for (const { existing, values } of plans) {
    writeAsset(transaction, { orgId: member.orgId, existing, values, nowMs });
  }
  const changes = plans.map(({ existing, values }) => ({
    siteId: values.siteId,
    oldValues: existing && getAssetAuditValues(existing),
    newValues: getAssetAuditValues(values),
  }));
  const entry = { member, action: 'importAssets', nowMs };
  writeImportAuditEntries(transaction, { ...entry, changes, pluralNoun: 'assets' });
}

export const importAssets = defineImportCallable({ planImport, writePlans });
