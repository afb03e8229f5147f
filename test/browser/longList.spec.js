import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';
import { buildSiteData, createAdmin } from '../support/fixtures.js';
import { getControl, openApp, pressControl } from './preview.js';

test('the Site list stays virtualised behind Site detail', async ({ page }) => {
  const admin = await createAdmin();
  const rows = range(200).map((index) => buildSiteData({ code: `LL-${index}` }));
  await admin.call('importSites', { rows, dryRun: false });
  await openApp(page, { user: admin, path: '/sites' });
  const siteRows = page.getByLabel(/^Menengai Ridge,/);

  await siteRows.first().click();
  await pressControl(page, 'Activity', 'tab');
  await getControl(page, 'Add note').waitFor();

  expect(await siteRows.count()).toBeLessThan(50);
});
