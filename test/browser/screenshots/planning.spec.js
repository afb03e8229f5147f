import { HOUR_MS } from '@mastwatch/functions/domain/time';
import { test } from '@playwright/test';
import { range } from 'es-toolkit';
import {
  createAdmin,
  createAsset,
  createEquippedSite,
  createGroup,
  createSite,
} from '../../support/fixtures.js';
import { captureScreen, getText, openApp, openTab, pressControl } from '../preview.js';

const LONG_NAME = 'Ol Donyo Sabuk National Park North Gate Repeater Station No 2';

/** Each site reports hourly: stoppedLevels with the engine off, then a run down to fuelPct. */
const SITES = [
  {
    name: 'Menengai Ridge',
    fuelPct: 18,
    healthPct: 91,
    stoppedLevels: [12, 12, 90, 90, 90, 72, 72, 72],
  },
  { name: 'Gilgil Junction', fuelPct: 42, healthPct: 74, stoppedLevels: [60] },
  { name: LONG_NAME, fuelPct: 64, healthPct: 66, stoppedLevels: [76] },
  { name: 'Bahati Market', fuelPct: 100, healthPct: 100, stoppedLevels: [100] },
];
const RUN_HOUR_COUNT = 48;

function reportHistory(gateway, { fuelPct, healthPct, stoppedLevels }) {
  const hourlyFallPct = (stoppedLevels.at(-1) - fuelPct) / RUN_HOUR_COUNT;
  const generatorSamples = [
    ...stoppedLevels.map((level) => ({ run_state: 0, fuel_pct: level })),
    ...range(RUN_HOUR_COUNT, -1, -1).map((hours) => ({
      run_state: 1,
      fuel_pct: fuelPct + hours * hourlyFallPct,
    })),
  ];
  const otherValues = {
    'BT-1': { soh_pct: healthPct, soc_pct: 96 },
    'RC-1': { load_power_kw: 3.4 },
  };
  const startMs = Date.now() - (generatorSamples.length - 1) * HOUR_MS;
  return gateway.ingestTelemetry(
    generatorSamples.map((values, index) =>
      gateway.buildMessage({ 'DG-1': values, ...otherValues }, startMs + index * HOUR_MS),
    ),
  );
}

async function createFleet(admin) {
  const groupIds = [await createGroup(admin, 'North'), await createGroup(admin, 'Central')];
  for (const [index, sample] of SITES.entries()) {
    const { siteId, gateway } = await createEquippedSite(admin, {
      name: sample.name,
      code: `NK-01${index}`,
      groupId: groupIds[index % 2],
      assetTypes: ['generator', 'rectifier'],
    });
    await createAsset(admin, { siteId, type: 'battery', installDate: `202${4 - index}-03-14` });
    await reportHistory(gateway, sample);
  }
  await createEquippedSite(admin, {
    name: 'Subukia Hill',
    code: 'NK-045',
    groupId: groupIds[0],
    assetTypes: ['generator', 'battery'],
  });
}

test('plans', async ({ page }) => {
  const admin = await createAdmin();
  await createFleet(admin);
  await openApp(page, { user: admin });
  await openTab(page, 'Energy');

  await pressControl(page, /^Battery planning/);
  await getText(page, 'Backup').waitFor();
  await captureScreen(page, 'planning-battery');
  await pressControl(page, 'Back');

  await pressControl(page, /^Fuel planning/);
  await getText(page, 'To fill').waitFor();
  await captureScreen(page, 'planning-fuel');
  await pressControl(page, 'By group', 'tab');
  await captureScreen(page, 'planning-fuel-groups');
  await pressControl(page, 'Group: All groups');
  await pressControl(page, 'Ungrouped', 'radio');
  await captureScreen(page, 'planning-no-match');

  await pressControl(page, 'Clear filters');
  await pressControl(page, 'By generator', 'tab');
  await pressControl(page, /Menengai Ridge.*Generator 1/);
  await getText(page, 'Refill').scrollIntoViewIfNeeded();
  await captureScreen(page, 'planning-fuel-events');
});

test('states without a plan', async ({ page }) => {
  const admin = await createAdmin();
  await createSite(admin);
  await openApp(page, { user: admin });
  await openTab(page, 'Energy');
  const heldCall = new Promise((resolve) => page.route('**/getPlanningReport', resolve));
  await pressControl(page, /^Fuel planning/);
  await captureScreen(page, 'planning-loading');

  await page.route('**/getPlanningReport', (route) => route.abort());
  await (await heldCall).abort();
  await getText(page, 'Try again').waitFor();
  await captureScreen(page, 'planning-error');

  await page.unroute('**/getPlanningReport');
  await pressControl(page, 'Try again');
  await getText(page, 'No generators yet').waitFor();
  await captureScreen(page, 'planning-empty');
});
