import { getDayStartMs, getLocalDate } from '@mastwatch/functions/domain/time';
import { expect, test } from '@playwright/test';
import { noop } from 'es-toolkit';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../../dev/sample/logins.js';
import { rollUpEnergy, storeEnergyHour } from '../../support/energyFixtures.js';
import { createAdmin, createSite } from '../../support/fixtures.js';
import { captureScreen, getControl, getText, openApp, openTab, pressControl } from '../preview.js';

const REPORT_URL = '**/getEnergyReport';
const LONG_NAME = 'Menengai Crater North Rim Transmission and Backhaul Hub No 2';

function getChart(page) {
  return getControl(page, /^Energy chart/, 'slider');
}

async function openEnergy(page, user) {
  await openApp(page, { user });
  await openTab(page, 'Energy');
}

async function captureReport(page, name) {
  await expect(getChart(page)).toBeVisible();
  await captureScreen(page, name);
}

test('energy of the sample fleet', async ({ page }) => {
  await openEnergy(page, { ...SAMPLE_LOGINS.viewer, password: SAMPLE_PASSWORD });
  await captureReport(page, 'energy-today');
  await pressControl(page, 'Previous period');
  await captureReport(page, 'energy-day');

  await pressControl(page, 'Week', 'tab');
  await pressControl(page, 'Previous period');
  await captureReport(page, 'energy-week');
  await getChart(page).click();
  await captureScreen(page, 'energy-bar-selected');
  await getControl(page, /run hours/).scrollIntoViewIfNeeded();
  await getText(page, 'Renewable').evaluate((label) => label.scrollIntoView());
  await captureScreen(page, 'energy-rankings');

  await pressControl(page, /run hours/);
  await expect(getControl(page, 'Back')).toBeVisible();
  await expect(getControl(page, 'Loading', 'progressbar')).toBeHidden();
  await captureReport(page, 'energy-site');
  await pressControl(page, 'Back');

  await pressControl(page, 'Month', 'tab');
  await captureReport(page, 'energy-month');
  for (const [name, control, role] of [
    ['period', /^Period: /],
    ['custom-dates', 'Custom', 'tab'],
    ['scope', 'Showing: All sites'],
    ['export', 'Export figures'],
  ]) {
    await pressControl(page, control, role);
    await captureScreen(page, `energy-${name}-sheet`);
    await getControl(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
  }
});

test('energy states', async ({ page }) => {
  const admin = await createAdmin();
  await openEnergy(page, admin);
  await expect(getText(page, 'No sites yet')).toBeVisible();
  await captureScreen(page, 'energy-empty');

  const { siteId } = await createSite(admin, { name: LONG_NAME });
  const startMs = getDayStartMs(getLocalDate(Date.now(), 'Africa/Nairobi'), 'Africa/Nairobi');
  await storeEnergyHour({ orgId: admin.orgId, siteId, startMs }, [
    { source: 'generator', generatedKwh: 9, runHours: 1, fuelLitres: 3.5 },
    { source: null, consumedKwh: 3.4 },
  ]);
  await rollUpEnergy();
  await pressControl(page, 'Week', 'tab');
  await getControl(page, /run hours/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'energy-long-name');

  await pressControl(page, 'Showing: All sites');
  await pressControl(page, 'One site', 'radio');
  await pressControl(page, new RegExp(LONG_NAME), 'radio');
  await expect(getChart(page)).toBeVisible();
  await getControl(page, 'Week', 'tab').scrollIntoViewIfNeeded();
  await page.context().setOffline(true);
  await captureScreen(page, 'energy-offline');
  await page.context().setOffline(false);

  await pressControl(page, 'Previous period');
  await expect(getText(page, 'No figures for this period')).toBeVisible();
  await captureScreen(page, 'energy-no-figures');

  await page.route(REPORT_URL, noop);
  await pressControl(page, 'Previous period');
  await expect(getControl(page, 'Loading', 'progressbar')).toBeVisible();
  await captureScreen(page, 'energy-loading');
  await page.route(REPORT_URL, (route) => route.abort());
  await pressControl(page, 'Previous period');
  await expect(getControl(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'energy-error');

  await admin.call('deleteSite', { siteId });
  await expect(getText(page, 'This site no longer exists')).toBeVisible();
  await captureScreen(page, 'energy-deleted');
});
