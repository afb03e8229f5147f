/** With a large fleet, the app hears only of the site and alarm writes that set updatedAt. */
import { createOnlineSite, setMaintenanceLock } from '../../support/commandFixtures.js';
import { buildSiteData, createAdmin, createGateway, createGroup } from '../../support/fixtures.js';
import { readStoredCollection, readStoredDocument } from '../../support/storedDocuments.js';

let admin;
let site;

function reportFuel(fuelPct) {
  return site.gateway.reportValues({ 'DG-1': { fuel_pct: fuelPct } });
}

function readSite() {
  return readStoredDocument(`orgs/${admin.orgId}/sites/${site.siteId}`);
}

async function readAlarm() {
  const alarms = await readStoredCollection(`orgs/${admin.orgId}/alarms`);
  return alarms.find(({ siteId }) => siteId === site.siteId);
}

beforeEach(async () => {
  admin = await createAdmin();
  const groupId = await createGroup(admin);
  site = await createOnlineSite(admin, { groupId, values: { 'DG-1': { fuel_pct: 15 } } });
});

test.each([
  ['an edit', () => admin.call('saveSite', buildSiteData({ siteId: site.siteId }))],
  ['a move', () => admin.call('moveSites', { siteIds: [site.siteId], groupId: null })],
  ['the deletion of its group', () => admin.call('deleteGroup', { groupId: site.groupId })],
  ['a new key', () => createGateway(admin, site)],
  ['a maintenance lock', () => setMaintenanceLock(admin, site)],
  ['a change of status', () => reportFuel(60)],
])('advances a site’s updatedAt on %s', async (_change, changeSite) => {
  const { updatedAt } = await readSite();

  await changeSite();

  expect((await readSite()).updatedAt).toBeGreaterThan(updatedAt);
});

test.each([
  ['an acknowledgement', (id) => admin.call('acknowledgeAlarms', { alarmIds: [id] })],
  ['its clearance', () => reportFuel(60)],
])('advances an alarm’s updatedAt on %s', async (_change, changeAlarm) => {
  const { id, updatedAt } = await readAlarm();

  await changeAlarm(id);

  expect((await readAlarm()).updatedAt).toBeGreaterThan(updatedAt);
});

test('leaves a tombstone of a deleted site', async () => {
  await admin.call('deleteSite', { siteId: site.siteId });

  const tombstones = await readStoredCollection(`orgs/${admin.orgId}/deletedSites`);
  expect(tombstones.map(({ id }) => id)).toEqual([site.siteId]);
});
