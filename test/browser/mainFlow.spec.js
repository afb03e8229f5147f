import { expect, test } from '@playwright/test';
import { createGatewayClient } from '../../dev/client/gatewayClient.js';
import { createCredentials } from '../support/fixtures.js';
import { fillFields, getControl, getText, openApp, openTab, pressControl } from './preview.js';

const GATEWAY_ID = 'GW-0042';

async function expectTexts(page, texts) {
  for (const text of texts) await expect(getText(page, text)).toBeVisible();
}

async function createOrganisation(page) {
  const { email, password } = createCredentials();
  await pressControl(page, 'Create an account');
  await expect(getControl(page, 'Create account')).toBeVisible();
  await fillFields(page, { 'E-mail': email, Password: password });
  await pressControl(page, 'Create account');
  await fillFields(page, {
    'Your name': 'Network operations',
    'Organisation name': 'Lakeside Towers',
  });
  await pressControl(page, 'Create organisation');

  await expectTexts(page, ['Add your first site', '0 online', '0 in alarm', '0 offline']);
}

async function addSite(page) {
  await pressControl(page, 'Add your first site');
  await fillFields(page, {
    Name: 'Menengai Ridge',
    Code: 'NK-014',
    Latitude: '-0.2',
    Longitude: '36.07',
    'Gateway ID': GATEWAY_ID,
  });
  await pressControl(page, 'Save site');

  await expect(getText(page, 'No gateway connected yet')).toBeVisible();
}

/** Returns a gateway client with the key that the screen shows. */
async function issueKey(page) {
  await pressControl(page, 'Connect gateway');
  await pressControl(page, 'Issue key');
  const gatewayKey = await getText(page, /^mwk_/).textContent();
  await pressControl(page, 'Copy key');
  await pressControl(page, 'Back');

  await expect(getControl(page, 'Add asset')).toBeVisible();
  return createGatewayClient({ gatewayId: GATEWAY_ID, gatewayKey });
}

async function addGenerator(page) {
  await pressControl(page, 'Add asset');
  await fillFields(page, {
    Serial: 'DG-1',
    Name: 'Generator 1',
    'Rated capacity': '16',
    'Tank size': '200',
  });
  await pressControl(page, 'Save asset');

  await expect(getControl(page, /^Generator 1,/)).toBeVisible();
}

async function raiseLowFuel(page, gateway) {
  await pressControl(page, 'Back');
  await gateway.reportValues({
    'DG-1': { fuel_pct: 18.5, run_state: 0, control_mode: 0, power_kw: 0 },
  });

  await expect(getControl(page, 'Low fuel: 1')).toBeVisible();
}

async function clearLowFuel(page, gateway) {
  await gateway.reportValues({ 'DG-1': { fuel_pct: 26 } });

  await expect(getControl(page, 'Low fuel: 0')).toBeVisible();
}

async function watchLiveReadings(page, gateway) {
  await openTab(page, 'Sites');
  await pressControl(page, /^Menengai Ridge, NK-014,/);
  await expect(getControl(page, /fuel: 26/i)).toBeVisible();

  await gateway.reportValues({ 'DG-1': { fuel_pct: 84 } });

  await expect(getControl(page, /fuel: 84/i)).toBeVisible();
}

async function holdStart(page) {
  await pressControl(page, /^Generator 1,/);
  await pressControl(page, 'Start');
  await getControl(page, 'Hold to confirm').hover();
  await page.mouse.down();

  await expect(getText(page, 'Waiting for the gateway')).toBeVisible();
  await page.mouse.up();
}

async function answerCommand(page, gateway) {
  const [{ commandId, ...command }] = (await gateway.pollCommands()).body.commands;
  expect(command).toMatchObject({ assetSerial: 'DG-1', action: 'start' });

  await gateway.acknowledgeCommand({ commandId, status: 'acknowledged' });
  await expect(getText(page, 'The gateway accepted it')).toBeVisible();

  await gateway.acknowledgeCommand({ commandId, status: 'succeeded', resultState: 'running' });
  await gateway.reportValues({ 'DG-1': { run_state: 1, power_kw: 5.2 } });
  await expectTexts(page, ['Generator is running', 'Live readings after the command']);
  await expectTexts(page, ['Pending', 'Sent', 'Acknowledged', 'Succeeded']);
}

async function returnToSite(page) {
  await pressControl(page, 'Done');
  await pressControl(page, 'Back');

  await expect(getText(page, /^Running on generator/)).toBeVisible();
}

test.use({ permissions: ['clipboard-write'] });

test('a new user adds a site, watches its readings and starts its generator', async ({ page }) => {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await openApp(page);

  await test.step('a new organisation starts empty', () => createOrganisation(page));
  await test.step('a saved site waits for its gateway', () => addSite(page));
  const gateway = await test.step('Connect gateway shows the key', () => issueKey(page));
  await test.step('a saved generator is listed', () => addGenerator(page));
  await test.step('low fuel shows on Home', () => raiseLowFuel(page, gateway));
  await test.step('a refill clears it', () => clearLowFuel(page, gateway));
  await test.step('Site detail follows the telemetry', () => watchLiveReadings(page, gateway));
  await test.step('holding Start sends the command', () => holdStart(page));
  await test.step('the command follows the gateway to Succeeded', () =>
    answerCommand(page, gateway));
  await test.step('the site runs on its generator', () => returnToSite(page));

  expect(pageErrors).toEqual([]);
});
