import { expect, test } from '@playwright/test';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../../dev/sample/logins.js';
import { createAdmin, createSite } from '../../support/fixtures.js';
import { captureScreen, getControl, getText, openApp, pressControl } from '../preview.js';

test('map of the sample fleet', async ({ page }) => {
  await openApp(page, {
    user: { ...SAMPLE_LOGINS.viewer, password: SAMPLE_PASSWORD },
    path: '/map',
  });
  await expect(getControl(page, /^\d+ sites: /)).toBeVisible();
  await captureScreen(page, 'map-fleet');

  await pressControl(page, /without coordinates/);
  await captureScreen(page, 'map-unlocated');
  await getControl(page, 'Dismiss').click({ position: { x: 20, y: 20 } });

  await pressControl(page, /^In alarm \d+$/);
  await pressControl(page, /, In alarm$/);
  await expect(page.getByLabel(/^Battery: \d/)).toBeVisible();
  await captureScreen(page, 'map-pin');

  await page.context().setOffline(true);
  await expect(getText(page, 'Map unavailable')).toBeVisible();
  await captureScreen(page, 'map-unavailable');
});

test('map of a new organisation', async ({ page }) => {
  const user = await createAdmin();
  await openApp(page, { user, path: '/map' });
  await expect(getText(page, 'Nothing on the map yet')).toBeVisible();
  await captureScreen(page, 'map-empty');

  await createSite(user, { name: 'Nakuru Exchange' });
  await createSite(user, { name: 'Nakuru Exchange Rooftop Microwave Backhaul Hub, Eastern Wing' });
  await pressControl(page, '2 sites: 2 offline');
  await captureScreen(page, 'map-shared-point');
});
