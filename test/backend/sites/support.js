import { randomUUID } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import { createEquippedSite } from '../../support/fixtures.js';
import { readStoredCollection, readStoredDocument } from '../../support/storedDocuments.js';

/** path is relative to the organisation of member. */
export function readRecord(member, path) {
  return readStoredDocument(`orgs/${member.orgId}/${path}`);
}

export function readRecords(member, collectionName) {
  return readStoredCollection(`orgs/${member.orgId}/${collectionName}`);
}

export async function readSiteRecords(member, collectionName, { siteId }) {
  const records = await readRecords(member, collectionName);
  return records.filter((record) => record.siteId === siteId);
}

/** Returns the organisation's audit entries of action, oldest first. */
export async function readAuditEntries(member, action) {
  const entries = await readRecords(member, 'auditEntries');
  return sortBy(
    entries.filter((entry) => entry.action === action),
    ['createdAt'],
  );
}

/** Creates a site whose generator DG-1 has reported, with enough fuel unless fuelPct says otherwise. */
export async function createOnlineSite(admin, { fuelPct = 80, ...overrides } = {}) {
  const site = await createEquippedSite(admin, overrides);
  await site.gateway.reportValues({ 'DG-1': { fuel_pct: fuelPct, run_state: 0 } });
  return site;
}

/** Sends start to the generator of site and returns the command's id. */
export async function startGenerator(member, site) {
  const data = { commandId: randomUUID(), assetId: site.assetIds.generator, action: 'start' };
  const { commandId } = await member.call('sendCommand', data);
  return commandId;
}

/** Returns the sorted outcomes of concurrent calls: "ok" or the error's code. */
export async function listOutcomes(calls) {
  const results = await Promise.allSettled(calls);
  return results.map(({ reason }) => reason?.code ?? 'ok').sort();
}
