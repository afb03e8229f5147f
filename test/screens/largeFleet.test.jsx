import { HOUR_MS } from '@mastwatch/functions/domain/time';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import pMap from 'p-map';
import { createOnlineSite } from '../support/commandFixtures';
import { buildSiteData, createAdmin, createSite } from '../support/fixtures';
import { renderApp, restartApp } from '../support/phone/app';
import { readStoredCollection, updateStoredDocument } from '../support/storedDocuments';

/** More than a listener loads. */
const IMPORTED_SITE_COUNT = 101;

let admin;
let site;
let services;
let fetchSpy;

function findButton(name) {
  return screen.findByRole('button', { name });
}

function countPageRequests() {
  return fetchSpy.mock.calls.filter(([url]) => String(url).includes(':runQuery')).length;
}

/** A listener from the present leaves such sites out, so only a load or the cache has them. */
async function backdateSites({ orgId }) {
  const updatedAt = new Date(Date.now() - HOUR_MS);
  const backdateSite = ({ id }) => updateStoredDocument(`orgs/${orgId}/sites/${id}`, { updatedAt });
  await pMap(await readStoredCollection(`orgs/${orgId}/sites`), backdateSite, { concurrency: 10 });
}

/** Runs changeFleet while the app is disconnected, and then launches the app from its cache. */
async function relaunchAfter(changeFleet) {
  services.network.setValue(false);
  await screen.findByText(/^Offline — data as of/);
  await changeFleet();
  await restartApp(services);
  services.network.setValue(true);
}

beforeEach(async () => {
  admin = await createAdmin();
  const rows = range(IMPORTED_SITE_COUNT).map((index) => buildSiteData({ code: `LF-${index}` }));
  await admin.call('importSites', { rows, dryRun: false });
  site = await createOnlineSite(admin);
  await backdateSites(admin);
  fetchSpy = jest.spyOn(globalThis, 'fetch');
  services = await renderApp({ user: admin });
  await findButton('Total sites: 102');
});

afterEach(() => fetchSpy.mockRestore());

test('the first launch loads the sites in pages, of which the last is empty', () => {
  expect(countPageRequests()).toBe(2);
});

test('the next launch loads no page', async () => {
  fetchSpy.mockClear();

  await relaunchAfter(() => createSite(admin));
  await findButton('Total sites: 103');

  expect(countPageRequests()).toBe(0);
});

test('Home shows an alarm that is raised after the load', async () => {
  await site.gateway.reportValues({ 'DG-1': { fuel_pct: 15 } });

  expect(await findButton('1 in alarm')).toBeOnTheScreen();
});

test('Home adds a site that was created between two launches to the cached ones', async () => {
  await relaunchAfter(() => createSite(admin));

  expect(await findButton('Total sites: 103')).toBeOnTheScreen();
});

test('Home drops a site that was deleted between two launches', async () => {
  await relaunchAfter(() => admin.call('deleteSite', { siteId: site.siteId }));

  expect(await findButton('Total sites: 101')).toBeOnTheScreen();
});
