import { randomUUID } from 'node:crypto';
import { createEquippedSite } from './fixtures.js';
import {
  readStoredCollection,
  readStoredDocument,
  updateStoredDocument,
} from './storedDocuments.js';

const STOPPED_GENERATOR = { 'DG-1': { run_state: 0, fuel_pct: 60 } };

/** Returns createEquippedSite's result with its orgId, after one message with values. */
export async function createOnlineSite(admin, { values = STOPPED_GENERATOR, ...overrides } = {}) {
  const site = await createEquippedSite(admin, overrides);
  await site.gateway.reportValues(values);
  return { ...site, orgId: admin.orgId };
}

/** Sends start to the site's generator, unless overrides says otherwise. Returns the commandId. */
export async function sendCommand(user, site, overrides = {}) {
  const { commandId } = await user.call('sendCommand', {
    commandId: randomUUID(),
    assetId: site.assetIds.generator,
    action: 'start',
    ...overrides,
  });
  return commandId;
}

export function readCommand({ orgId }, commandId) {
  return readStoredDocument(`orgs/${orgId}/commands/${commandId}`);
}

export async function readSiteCommands({ orgId, siteId }) {
  const commands = await readStoredCollection(`orgs/${orgId}/commands`);
  return commands.filter((command) => command.siteId === siteId);
}

/** Moves every time of a stored command elapsedMs into the past. */
export async function ageCommand(site, commandId, elapsedMs) {
  const command = await readCommand(site, commandId);
  const shiftTime = (timeMs) => timeMs && new Date(timeMs - elapsedMs);
  await updateStoredDocument(`orgs/${site.orgId}/commands/${commandId}`, {
    createdAt: shiftTime(command.createdAt),
    updatedAt: shiftTime(command.updatedAt),
    deliveredAt: shiftTime(command.deliveredAt),
    statusHistory: Array.from(command.statusHistory, (step) => ({
      ...step,
      changedAt: shiftTime(step.changedAt),
    })),
  });
}

/** Makes the site's last message 16 minutes old. */
export function takeSiteOffline({ orgId, siteId }) {
  const lastSeenAt = new Date(Date.now() - 16 * 60_000);
  return updateStoredDocument(`orgs/${orgId}/readings/${siteId}`, { lastSeenAt });
}

export function setMaintenanceLock(user, { siteId }, reason = 'Changing the fan belt') {
  return user.call('setMaintenanceLock', { siteId, reason });
}

export async function readSiteAuditEntries({ orgId, siteId }, action) {
  const entries = await readStoredCollection(`orgs/${orgId}/auditEntries`);
  return entries.filter((entry) => entry.action === action && entry.siteIds.includes(siteId));
}
