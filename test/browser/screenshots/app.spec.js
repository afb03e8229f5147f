import { expect, test } from '@playwright/test';
import { createOnlineSite } from '../../support/commandFixtures.js';
import { createAdmin, createUser } from '../../support/fixtures.js';
import { setStoredDocument, updateStoredDocument } from '../../support/storedDocuments.js';
import { captureScreen, getControl, getText, openApp, pressControl } from '../preview.js';

/** Holds the requests to urlPattern whose body contains bodyText, and returns the growing list. */
async function holdRequests(page, urlPattern, bodyText = '') {
  const heldRoutes = [];
  await page.route(urlPattern, (route) =>
    route.request().postData()?.includes(bodyText) ? heldRoutes.push(route) : route.continue(),
  );
  return heldRoutes;
}

test('connecting to the organisation', async ({ page }) => {
  const user = await createUser();
  // A membership that the user's token lacks makes the app wait for syncClaims.
  await setStoredDocument(`memberships/${user.userId}`, { orgId: 'unknown' });
  const heldRoutes = await holdRequests(page, '**/syncClaims');
  await openApp(page, { user });
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await captureScreen(page, 'app-connecting');

  await page.route('**/syncClaims', (route) => route.abort());
  await heldRoutes[0].abort();
  await expect(getText(page, 'Can’t open your organisation')).toBeVisible();
  await captureScreen(page, 'app-connecting-error');

  await page.context().setOffline(true);
  await expect(getText(page, /^You’re offline/)).toBeVisible();
  await captureScreen(page, 'app-connecting-offline');
});

test('a slow and a failed fleet sync', async ({ page }) => {
  const admin = await createAdmin();
  await createOnlineSite(admin);
  await openApp(page, { user: admin });
  await page.waitForFunction(() => 'mastwatch.cache.manifest' in localStorage);

  const heldCounts = await holdRequests(page, /:runAggregationQuery/);
  await page.reload();
  await expect(getText(page, /^Updating — data as of/)).toBeVisible();
  await captureScreen(page, 'app-updating');
  await Promise.all(heldCounts.map((route) => route.continue()));
  await page.unrouteAll();
  await expect(getText(page, /^Updating/)).toBeHidden();

  // The listener fails, because the security rules cover no collection named "unknown".
  await page.route('**/Listen/**', (route) =>
    route.continue({ postData: route.request().postData()?.replace('deletedSites', 'unknown') }),
  );
  await page.reload();
  await expect(getText(page, 'Live updates have stopped')).toBeVisible();
  await captureScreen(page, 'app-updates-stopped');
  await page.unrouteAll();
  await expect(getText(page, 'Live updates have stopped')).toBeHidden();
});

test('recovery from a rendering error', async ({ page }) => {
  const admin = await createAdmin();
  await openApp(page, { user: admin });
  await expect(getControl(page, 'Settings')).toBeVisible();

  // Home cannot render an object as the organisation's name.
  await updateStoredDocument(`orgs/${admin.orgId}`, { name: { text: 'Rift Valley Towers' } });
  await expect(getText(page, 'Mastwatch hit a problem')).toBeVisible();
  await captureScreen(page, 'app-recovery');
});

test('loading and failed lists of an Administrator', async ({ page }) => {
  const admin = await createAdmin();
  await openApp(page, { user: admin });
  await pressControl(page, 'Settings');

  for (const [name, rowName, collectionName] of [
    ['settings-audit', 'Audit log', 'auditEntries'],
    ['admin-unmatched', /^Unmatched messages/, 'unmatchedMessages'],
  ]) {
    const heldRoutes = await holdRequests(page, '**/Listen/**', collectionName);
    await pressControl(page, rowName);
    await expect(getControl(page, 'Loading', 'progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    // The listener fails, because the security rules cover no collection named "unknown".
    const [route] = heldRoutes;
    await route.continue({
      postData: route.request().postData().replace(collectionName, 'unknown'),
    });
    await expect(getControl(page, 'Try again')).toBeVisible();
    await captureScreen(page, `${name}-error`);
    await pressControl(page, 'Back');
  }
});
