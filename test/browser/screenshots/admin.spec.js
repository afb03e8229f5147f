import { HOUR_MS } from '@mastwatch/functions/domain/time';
import { test } from '@playwright/test';
import { noop } from 'es-toolkit';
import { createGatewayClient } from '../../../dev/client/gatewayClient.js';
import {
  createAdmin,
  createAsset,
  createEquippedSite,
  createGroup,
  createSite,
} from '../../support/fixtures.js';
import {
  captureScreen,
  fillFields,
  getControl,
  getText,
  openApp,
  pressControl,
} from '../preview.js';

const LONG_NAME = 'Ol Joro Orok Agricultural Training Centre Repeater Station 2';

/** Scrolls text into view, once it is there, and captures the screen. */
async function captureAt(page, text, name) {
  await getText(page, text).scrollIntoViewIfNeeded();
  await captureScreen(page, `admin-${name}`);
}

test('Site edit', async ({ page }) => {
  const admin = await createAdmin();
  await createGroup(admin, 'North');
  const site = await createSite(admin, { name: LONG_NAME });
  await openApp(page, { user: admin, path: '/sites' });

  await pressControl(page, 'Add site');
  await pressControl(page, 'Group: Ungrouped');
  await pressControl(page, 'North', 'radio');
  await fillFields(page, {
    Name: 'Subukia Hill',
    Code: 'NK-045',
    Latitude: '95',
    Longitude: '36.2291',
    'Address note': 'Gate key at the tea factory office',
    'Gateway ID': 'GW-0107',
  });
  await pressControl(page, 'Save site');
  await captureAt(page, 'Latitude must be between −90 and 90.', 'site-error');
  await pressControl(page, 'Close');
  await pressControl(page, 'Discard changes');

  await pressControl(page, /^Ol Joro Orok/);
  await pressControl(page, 'Edit site');
  await fillFields(page, { Code: 'NK-046' });
  await admin.call('saveSite', { ...site, addressNote: 'Gate 2' });
  await pressControl(page, 'Save site');
  await captureAt(page, 'Load their changes', 'site-conflict');
  await pressControl(page, 'Load their changes');
  await pressControl(page, 'Delete site');
  await captureAt(page, 'What stays', 'site-delete');
  await pressControl(page, 'Cancel');

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(null);
  await pressControl(page, 'Use current location');
  await captureAt(page, 'Couldn’t find your location', 'site-location-unavailable');

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await pressControl(page, 'Use current location');
  await page.context().setOffline(true);
  await captureAt(page, 'Location access is off', 'site-offline-location-denied');
});

test('Site groups', async ({ page }) => {
  const admin = await createAdmin();
  await createSite(admin, { name: 'Eburru Forest' });
  await openApp(page, { user: admin, path: '/sites' });
  await pressControl(page, 'Site groups');
  await captureAt(page, 'No groups yet', 'groups-empty');

  const fuelLevelsByGroup = { Central: [80, 70], North: [80, 75, 60, 15, null], [LONG_NAME]: [] };
  for (const [name, fuelLevels] of Object.entries(fuelLevelsByGroup)) {
    const groupId = await createGroup(admin, name);
    for (const fuelPct of fuelLevels) {
      const { gateway } = await createEquippedSite(admin, { groupId });
      if (fuelPct !== null) await gateway.reportValues({ 'DG-1': { fuel_pct: fuelPct } });
    }
  }
  await page.goto('/sites');
  await pressControl(page, 'Site groups');
  await captureAt(page, 'Central', 'groups');
  await pressControl(page, 'Edit North');
  await fillFields(page, { 'Group name': 'central' });
  await pressControl(page, 'Save group');
  await captureAt(page, 'Another group already has this name.', 'group-duplicate');
  await pressControl(page, 'Delete group');
  await captureAt(page, 'What stays', 'group-delete');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Back');
  await getControl(page, /^Eburru Forest,/).click({ delay: 800 });
  await pressControl(page, 'Move to group');
  await pressControl(page, 'North', 'radio');
  await captureAt(page, 'Move 1 site', 'move-sites');
});

test('Asset edit', async ({ page }) => {
  const admin = await createAdmin();
  const { siteId, assetIds, gateway } = await createEquippedSite(admin, {
    name: LONG_NAME,
    assetTypes: ['battery'],
  });
  await createAsset(admin, {
    siteId,
    make: 'Perkins',
    model: '404D-22G',
    installDate: '2022-03-12',
    pointMap: [
      { sourcePoint: 'R1027', point: 'fuel_pct', scale: 0.1 },
      { sourcePoint: 'EngineState', point: 'run_state', valueMap: { 0: 0, 3: 1, 8: 1, 15: 4 } },
    ],
  });
  await gateway.reportValues({ 'DG-1': { '1.3.6.1.4.1.41385.1.2.1.1.1026': 82 } });
  await openApp(page, { user: admin, path: `/sites/${siteId}` });

  await pressControl(page, 'Add asset');
  await pressControl(page, 'Battery', 'radio');
  await captureAt(page, 'Type', 'asset-new');
  await pressControl(page, 'Copy from another site');
  await pressControl(page, /^Ol Joro Orok/, 'radio');
  await captureAt(page, 'Copy which asset?', 'asset-copy');
  await pressControl(page, /^Generator 1/, 'radio');
  await fillFields(page, { Serial: 'DG-1' });
  await captureAt(page, /^Only needed/, 'asset-point-map');

  await pressControl(page, /^R1027/);
  await captureAt(page, 'Conversion', 'mapping-scale');
  await pressControl(page, 'Update mapping');
  await pressControl(page, /^EngineState/);
  await captureAt(page, 'Device values', 'mapping-values');
  await pressControl(page, 'Remove mapping');
  await pressControl(page, 'Save asset');
  await captureAt(page, 'Another asset at this site has this serial.', 'asset-duplicate');
  await pressControl(page, 'Close');
  await pressControl(page, 'Discard changes');

  await pressControl(page, /^Battery bank A,/);
  await pressControl(page, 'Edit asset');
  await captureAt(page, 'Delete asset', 'asset-rating');
  await pressControl(page, 'Door', 'radio');
  await page.route('**/saveAsset', noop);
  await pressControl(page, 'Save asset');
  await captureAt(page, 'Type', 'asset-type-change-saving');
  await admin.call('deleteAsset', { assetId: assetIds.battery });
  await captureAt(page, 'This asset no longer exists', 'asset-deleted');
});

test('Gateway and Unmatched messages', async ({ page }) => {
  const admin = await createAdmin();
  const { siteId, gatewayId } = await createSite(admin, { gatewayId: 'GW-0042' });
  await createAsset(admin, { siteId });
  await openApp(page, { user: admin });
  await pressControl(page, 'Settings');
  await pressControl(page, /^Unmatched messages/);
  await captureAt(page, 'Every message has matched', 'unmatched-empty');

  await page.goto(`/sites/${siteId}`);
  await captureAt(page, 'No gateway connected yet', 'connect-card');
  await pressControl(page, 'Connect gateway');
  await captureAt(page, 'Issue key', 'gateway-no-key');
  await pressControl(page, 'Issue key');
  await captureAt(page, 'Gateway key', 'gateway-waiting');

  const gatewayKey = await getText(page, /^mwk_/).textContent();
  await createGatewayClient({ gatewayId: 'GW-0024', gatewayKey }).reportValues({});
  await captureAt(page, 'The gateway ID doesn’t match', 'gateway-wrong-id');
  await createGatewayClient({ gatewayId, gatewayKey }).reportValues(
    { 'DG-1': { fuel_pct: 65535, R1408: 8 }, 'BT-2291': { soc_pct: 90 } },
    Date.now() + 3 * HOUR_MS,
  );
  await getText(page, 'Connected').waitFor();
  await pressControl(page, 'Back');
  await pressControl(page, /^Gateway/);
  await captureAt(page, 'Connected', 'gateway-faults');
  await captureAt(page, 'Copy request', 'gateway-request');
  await pressControl(page, 'Replace key');
  await captureAt(page, 'Revoke and replace', 'gateway-replace');
  await pressControl(page, 'Cancel');

  const deletedSite = await createEquippedSite(admin, { name: LONG_NAME, gatewayId: 'GW-0311' });
  await admin.call('deleteSite', { siteId: deletedSite.siteId });
  await deletedSite.gateway.reportValues({});
  await page.goto('/');
  await pressControl(page, 'Settings');
  await pressControl(page, /^Unmatched messages.*3/);
  await captureAt(page, 'Site deleted', 'unmatched');
});
