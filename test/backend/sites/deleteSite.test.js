import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { runScheduledFunction } from '../../../dev/scheduler/scheduledFunctions.js';
import { createOnlineSite, sendCommand } from '../../support/commandFixtures.js';
import { createAdmin, createSite } from '../../support/fixtures.js';
import {
  readStoredDocument,
  setStoredDocument,
  updateStoredDocument,
} from '../../support/storedDocuments.js';
import { readRecord } from '../organisationRecords.js';
import { readSiteCollection } from '../telemetry/siteDocuments.js';

let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

test('refuses a site with an active command', async () => {
  const site = await createOnlineSite(admin);
  await sendCommand(admin, site);

  await expect(admin.call('deleteSite', { siteId: site.siteId })).rejects.toMatchObject({
    details: { reason: 'command_active' },
  });
});

test('deletes a site whose command has timed out before the sweep', async () => {
  const site = await createOnlineSite(admin);
  const commandId = await sendCommand(admin, site);
  await updateStoredDocument(`orgs/${admin.orgId}/commands/${commandId}`, {
    createdAt: new Date(Date.now() - 2 * MINUTE_MS),
  });

  await admin.call('deleteSite', { siteId: site.siteId });

  expect(await readRecord(admin, `sites/${site.siteId}`)).toBeNull();
});

describe('a deleted site', () => {
  let site;

  beforeAll(async () => {
    site = await createOnlineSite(admin, { values: { 'DG-1': { run_state: 0, fuel_pct: 15 } } });
    const { siteId, gateway } = site;
    await gateway.reportValues({ 'DG-1': { energy_kwh: 100 } });
    await gateway.reportValues({ 'DG-1': { energy_kwh: 100.5 } });
    const commandId = await sendCommand(admin, site);
    await gateway.acknowledgeCommand({ commandId, status: 'failed', error: 'Overcrank' });
    await setStoredDocument(`orgs/${admin.orgId}/siteNotes/note1`, { siteId, text: 'Gate 2' });
    await updateStoredDocument(`orgs/${admin.orgId}/users/${admin.userId}`, {
      pinnedSiteIds: [siteId, 'otherSite'],
    });
    await admin.call('saveSite', { ...site, name: 'Last name' });
    await admin.call('deleteSite', { siteId });
  });

  test.each(['assets', 'readings', 'trends', 'siteNotes'])(
    'loses its %s',
    async (collectionName) => {
      expect(await readSiteCollection(admin, site, collectionName)).toEqual([]);
    },
  );

  test.each(['alarms', 'commands'])('keeps its %s under its last name', async (collectionName) => {
    expect(await readSiteCollection(admin, site, collectionName)).toMatchObject([
      { siteName: 'Last name', isSiteDeleted: true },
    ]);
  });

  test('has no open alarm', async () => {
    expect(await readSiteCollection(admin, site, 'alarms')).toMatchObject([{ isOpen: false }]);
  });

  test('keeps its energy history', async () => {
    expect(await readSiteCollection(admin, site, 'energyIntervals')).not.toEqual([]);
  });

  test('is no longer pinned', async () => {
    const user = await readRecord(admin, `users/${admin.userId}`);

    expect(user.pinnedSiteIds).toEqual(['otherSite']);
  });

  test('frees its code and gatewayId', async () => {
    const { siteId } = await createSite(admin, { code: site.code, gatewayId: site.gatewayId });

    expect(siteId).not.toBe(site.siteId);
  });

  test('has its further messages counted as unmatched', async () => {
    await site.gateway.reportValues({ 'DG-1': { fuel_pct: 14 } });

    expect(await readRecord(admin, `unmatchedMessages/${site.siteId}`)).toMatchObject({
      messageCount: 1,
    });
  });
});

describe('an interrupted deletion', () => {
  /** Stores what deleteSite leaves when it stops after its transaction. Returns the job's path. */
  async function storeInterruptedDeletion(siteId) {
    const { orgId } = admin;
    const jobPath = `deletionJobs/${orgId}_sites_${siteId}`;
    await setStoredDocument(`orgs/${orgId}/alarms/${siteId}`, { siteId, isSiteDeleted: false });
    await setStoredDocument(jobPath, {
      orgId,
      collectionName: 'sites',
      targetId: siteId,
      targetName: 'Eburru Forest',
      createdAt: new Date(Date.now() - 2 * MINUTE_MS),
    });
    return jobPath;
  }

  test.each([
    ['retry', (siteId) => admin.call('deleteSite', { siteId })],
    ['sweep', () => runScheduledFunction('finishDeletions')],
  ])('is finished by a %s', async (siteId, finishDeletion) => {
    const jobPath = await storeInterruptedDeletion(siteId);

    await finishDeletion(siteId);

    expect(await readSiteCollection(admin, { siteId }, 'alarms')).toMatchObject([
      { siteName: 'Eburru Forest', isSiteDeleted: true },
    ]);
    expect(await readStoredDocument(jobPath)).toBeNull();
  });
});
