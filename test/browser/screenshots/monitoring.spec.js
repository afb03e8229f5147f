import { expect, test } from '@playwright/test';
import { noop } from 'es-toolkit';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../../dev/sample/logins.js';
import {
  createOnlineSite,
  setMaintenanceLock,
  takeSiteOffline,
} from '../../support/commandFixtures.js';
import {
  createAdmin,
  createAsset,
  createEquippedSite,
  createGroup,
  createMember,
  createSite,
} from '../../support/fixtures.js';
import {
  captureScreen,
  fillFields,
  getControl,
  getText,
  openApp,
  openTab,
  pressControl,
} from '../preview.js';

const SAMPLE_ADMIN = { email: SAMPLE_LOGINS.admin.email, password: SAMPLE_PASSWORD };
const LONG_NAME = 'Ol Doinyo Sabuk National Park Eastern Ridge Repeater Station';
const LOAD_TIMEOUT_MS = 90_000;
const SEARCH_LABEL = 'Search name, code or gateway';

async function captureAt(page, text, name) {
  await getText(page, text).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

async function captureWhenVisible(page, locator, name) {
  await locator.waitFor({ timeout: LOAD_TIMEOUT_MS });
  await captureScreen(page, name);
}

function openRow(page, name) {
  return pressControl(page, new RegExp(`^${name}.*,`));
}

function getChart(page) {
  return page.getByRole('slider').filter({ visible: true });
}

test('Home and the Site list of the sample fleet', async ({ page }) => {
  await openApp(page, { user: SAMPLE_ADMIN });
  await captureWhenVisible(page, getText(page, 'Energy today'), 'home');
  await captureAt(page, 'On battery', 'home-on-battery');

  await pressControl(page, /^Energy today/);
  await captureWhenVisible(page, getText(page, 'Most consumed today first'), 'site-list-energy');
  await pressControl(page, /^Sort by/);
  await captureScreen(page, 'site-list-sort');
  await pressControl(page, /^Urgency/, 'radio');
  await captureWhenVisible(page, getText(page, /ago|Just now/), 'site-list');

  await pressControl(page, /^Status:/);
  await captureScreen(page, 'site-list-status');
  await pressControl(page, 'In alarm', 'radio');
  await pressControl(page, 'Select sites');
  await pressControl(page, /^Gilgil Junction,/, 'checkbox');
  await captureScreen(page, 'site-list-selection');
  await pressControl(page, 'Cancel selection');

  await fillFields(page, { [SEARCH_LABEL]: 'harbour' });
  await captureScreen(page, 'site-list-no-match');
  await pressControl(page, 'Clear filters');

  await page.context().setOffline(true);
  await captureWhenVisible(page, getText(page, /^Offline — data/), 'site-list-offline');
  await openTab(page, 'Home');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-offline');
});

test('Site detail and a generator of the sample fleet', async ({ page }) => {
  await openApp(page, { user: SAMPLE_ADMIN, path: '/sites' });
  await fillFields(page, { [SEARCH_LABEL]: 'Menengai' });
  await openRow(page, 'Menengai Ridge');
  await captureWhenVisible(page, getText(page, 'Assets'), 'site-detail');
  await captureAt(page, 'Assets', 'site-detail-assets');
  await captureAt(page, 'Details', 'site-detail-foot');
  await pressControl(page, 'Activity', 'tab');
  await captureScreen(page, 'site-detail-activity');
  await pressControl(page, 'Live', 'tab');

  await openRow(page, 'Generator');
  await captureWhenVisible(page, getChart(page), 'asset-generator');
  await pressControl(page, /^Period/);
  await pressControl(page, '30 days', 'radio');
  await getChart(page).click();
  await captureScreen(page, 'asset-trend-touched');
  await pressControl(page, /^Period/);
  await pressControl(page, '7 days', 'radio');
  await pressControl(page, /^Trend/);
  await pressControl(page, 'State', 'radio');
  await captureWhenVisible(page, getChart(page), 'asset-trend-states');
  await captureAt(page, 'Live points', 'asset-points');
  await captureAt(page, 'Details', 'asset-details');
});

test('the other asset types of the sample fleet', async ({ page }) => {
  await openApp(page, { user: SAMPLE_ADMIN, path: '/sites' });
  await fillFields(page, { [SEARCH_LABEL]: 'Menengai' });
  await openRow(page, 'Menengai Ridge');
  for (const name of [
    'Battery bank',
    'Rectifier',
    'Grid meter',
    'Solar array',
    'Air conditioner',
    'Shelter door',
  ]) {
    await openRow(page, name);
    await captureWhenVisible(page, getChart(page), `asset-${name.toLowerCase().replace(' ', '-')}`);
    await pressControl(page, 'Back');
  }
});

test('a new organisation', async ({ page }) => {
  const admin = await createAdmin();
  await openApp(page, { user: admin });
  await captureWhenVisible(page, getControl(page, 'Add your first site'), 'home-empty');
  await openTab(page, 'Sites');
  await captureScreen(page, 'site-list-empty');

  const { siteId } = await createSite(admin);
  await openRow(page, 'Menengai Ridge');
  await captureWhenVisible(page, getText(page, 'No assets yet'), 'site-detail-new');
  await createAsset(admin, { siteId });
  await openRow(page, 'Generator 1');
  await captureWhenVisible(page, getText(page, /^No readings in/), 'asset-never-reported');
  await admin.call('deleteSite', { siteId });
  await captureWhenVisible(page, getControl(page, 'Go back'), 'asset-deleted');
});

test('an empty Home for a Viewer', async ({ page }) => {
  const viewer = await createMember(await createAdmin({ name: LONG_NAME }), { role: 'viewer' });
  await openApp(page, { user: viewer });
  await captureWhenVisible(page, getText(page, 'No sites yet'), 'home-empty-viewer');
});

/** An off-grid site on battery, with two generators, three banks, five alarms and long names. */
async function createLargeSite(admin) {
  const site = await createEquippedSite(admin, {
    name: LONG_NAME,
    groupId: await createGroup(admin, LONG_NAME),
    assetTypes: ['generator', 'battery', 'rectifier', 'solar'],
  });
  const { siteId } = site;
  await createAsset(admin, { siteId, name: LONG_NAME, serial: 'DG-2' });
  await createAsset(admin, { siteId, type: 'battery', name: 'Battery bank B', serial: 'BT-2' });
  await createAsset(admin, { siteId, type: 'battery', name: 'Battery bank C', serial: 'BT-3' });
  await site.gateway.reportValues({
    'DG-1': { run_state: 4, fuel_pct: 8, control_mode: 1, power_kw: 0 },
    'DG-2': { run_state: 0, fuel_pct: 100, power_kw: 0 },
    'BT-1': { soc_pct: 31, soh_pct: 91, power_kw: -3.4 },
    'BT-2': { soc_pct: 28, soh_pct: 88, power_kw: -3.5 },
    'BT-3': { soc_pct: 24, soh_pct: 58, power_kw: -3.3 },
    'RC-1': { dc_voltage_v: 46.6, load_power_kw: 10.8, load_current_a: 231.8 },
    'PV-1': { power_kw: 0.6 },
  });

  return { ...site, orgId: admin.orgId };
}

test('a large site', async ({ page }) => {
  const admin = await createAdmin();
  const { siteId } = await createLargeSite(admin);
  await openApp(page, { user: admin, path: `/sites/${siteId}` });
  await captureWhenVisible(page, getText(page, 'Assets'), 'site-detail-large');
  await captureAt(page, '3 batteries', 'site-detail-large-tiles');
  await pressControl(page, /^3 batteries/);
  await captureScreen(page, 'site-detail-batteries');
  await openRow(page, 'Battery bank C');
  await captureWhenVisible(page, getChart(page), 'asset-battery-discharging');
  await pressControl(page, 'Back');
  await pressControl(page, 'Activity', 'tab');
  await pressControl(page, 'Add note');
  await pressControl(page, 'Save note');
  await captureScreen(page, 'site-note-error');
  await fillFields(page, {
    Note: 'Gate key is at the tea factory office. The track floods after rain.',
  });
  await pressControl(page, 'Save note');
  await captureWhenVisible(page, getText(page, 'Note saved'), 'site-note-saved');
});

test('a pinned site under maintenance that goes silent', async ({ page }) => {
  const admin = await createAdmin();
  const site = await createLargeSite(admin);
  await openApp(page, { user: admin, path: `/sites/${site.siteId}` });
  await pressControl(page, 'Pin');
  await pressControl(page, 'Back');

  await setMaintenanceLock(admin, site);
  await captureScreen(page, 'home-long-name');
  await captureAt(page, 'Pinned sites', 'home-pinned');
  await takeSiteOffline(site);
  await openRow(page, LONG_NAME);
  await captureWhenVisible(page, getText(page, /^Last seen running/), 'site-detail-stale');
  await openRow(page, 'Generator 1');
  await captureWhenVisible(page, getChart(page), 'asset-stale');
});

test('loading, saving, failed and offline states', async ({ page }) => {
  const admin = await createAdmin();
  await createOnlineSite(admin);
  await page.route('**/getEnergyReport', (route) => route.abort());
  await page.route('**/Write/channel*', noop);
  await openApp(page, { user: admin });
  await pressControl(page, /^Energy today/);
  await captureWhenVisible(page, getControl(page, 'Try again'), 'site-list-error');
  await pressControl(page, /^Sort by/);
  await pressControl(page, /^Name/, 'radio');

  await openRow(page, 'Menengai Ridge');
  await pressControl(page, 'Activity', 'tab');
  await pressControl(page, 'Add note');
  await fillFields(page, { Note: 'Fuel delivery is booked for Monday.' });
  await pressControl(page, 'Save note');
  await captureScreen(page, 'site-note-saving');
  await captureWhenVisible(page, getText(page, /^Can’t reach/), 'site-note-timeout');
  await page.getByLabel('Dismiss', { exact: true }).click({ position: { x: 10, y: 10 } });
  await pressControl(page, 'Discard changes');

  await pressControl(page, 'Live', 'tab');
  await expect(getText(page, 'Assets')).toBeVisible();
  await page.route(/\/Listen\/channel|:runQuery/, noop);
  await openRow(page, 'Generator 1');
  await captureScreen(page, 'asset-loading');
  await page.context().setOffline(true);
  await captureWhenVisible(page, getText(page, /^Offline — data/), 'asset-offline');
});
