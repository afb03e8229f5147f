import { expect, test } from '@playwright/test';
import { createOnlineSite, readSiteCommands } from '../support/commandFixtures.js';
import { createAdmin } from '../support/fixtures.js';
import { getControl, getText, openApp, pressControl } from './preview.js';

test('only an unbroken hold of 1.5 s sends a command', async ({ page }) => {
  const admin = await createAdmin();
  const site = await createOnlineSite(admin);
  await page.clock.install();
  await openApp(page, { user: admin, path: `/sites/${site.siteId}` });
  await pressControl(page, /^Generator 1,/);
  await pressControl(page, 'Start');
  await getControl(page, 'Hold to confirm').hover();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.mouse.down();
  await page.clock.runFor(1400);
  await page.mouse.up();
  await page.clock.runFor(100);
  await page.mouse.down();
  await page.clock.runFor(1400);

  await expect(getText(page, 'Keep holding…')).toBeVisible();
  expect(await readSiteCommands(site)).toEqual([]);

  await page.clock.runFor(200);

  await expect.poll(() => readSiteCommands(site)).toHaveLength(1);
});
