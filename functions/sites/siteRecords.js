import { omit, pick } from 'es-toolkit';
import { getGatewayRef } from '../common/database.js';
import { markGatewayChanged } from '../common/gatewayChanges.js';
import { SITE_FIELDS } from '../domain/schemas/site.js';
import { INITIAL_SITE_SUMMARY } from '../domain/siteStatus.js';
import { createRecord, updateRecord } from './records.js';
import { GATEWAY_ID_KEY, SITE_CODE_KEY, writeUniqueKey } from './uniqueKeys.js';

export const SITE_KEYS = [SITE_CODE_KEY, GATEWAY_ID_KEY];

function createSite(transaction, { orgId, values, nowMs }) {
  const siteId = createRecord(transaction, {
    orgId,
    collectionName: 'sites',
    values: { ...values, ...INITIAL_SITE_SUMMARY, gatewayKeyIssuedAt: null, maintenanceLock: null },
    nowMs,
  });
  transaction.create(getGatewayRef(siteId), {
    orgId,
    siteId,
    siteName: values.name,
    gatewayId: values.gatewayId,
    keyHash: null,
    isSiteDeleted: false,
    assets: {},
    activeCommandIds: {},
  });
  return siteId;
}

function updateSite(transaction, { site, values }) {
  updateRecord(transaction, { collectionName: 'sites', record: site, values });
  if (values.name !== site.name || values.gatewayId !== site.gatewayId) {
    transaction.update(getGatewayRef(site.id), {
      siteName: values.name,
      gatewayId: values.gatewayId,
    });
  }
  if (values.gatewayId !== site.gatewayId) markGatewayChanged(transaction, site.id);
  return site.id;
}

/** Creates a site, or updates existing, with its gateway document and keys. Returns its id. */
export function writeSite(transaction, { orgId, existing, values, nowMs }) {
  const siteId = existing
    ? updateSite(transaction, { site: existing, values })
    : createSite(transaction, { orgId, values, nowMs });
  const claim = { orgId, ownerId: siteId, oldValues: existing, newValues: values };
  for (const key of SITE_KEYS) writeUniqueKey(transaction, key, claim);
  return siteId;
}

/** An audit entry names the group, because the entry outlives it. */
export function getSiteAuditValues(site, groupName) {
  return { ...omit(pick(site, SITE_FIELDS), ['groupId']), groupName: groupName ?? null };
}
