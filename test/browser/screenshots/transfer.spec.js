import { test } from '@playwright/test';
import { range } from 'es-toolkit';
import { createAdmin, createSite } from '../../support/fixtures.js';
import { captureScreen, getControl, getText, openApp, pressControl } from '../preview.js';

const LONG_NAME = 'Ol Donyo Sabuk National Park North Gate Repeater Station No 2';

const SITES_CSV = [
  'Tower register, January',
  '',
  'Site ID;Site name;Region;GPS latitude;GPS longitude;Landlord',
  'NK-014;Menengai Crater;North;-0,2031;36,0712;County',
  `NK-015;${LONG_NAME};Central;-1,1402;37,2571;Parks`,
  'NK_016/B;Bahati Market;North;-0,1539;36,1466;Private',
  'NK-017;Subukia Hill;North;95;36,2291;Private',
  'NK-014;Menengai Crater;North;-0,2031;36,0712;County',
  'NK-018;Eburru Forest;South;#N/A;#N/A;Forestry',
  ...range(100, 700).map((index) => `NV-${index};Naivasha ${index};South;-0,${index};36,${index};`),
].join('\n');

const ASSETS_CSV = [
  'Site,Serial no,Equipment,Name,Commissioned,Capacity,Tank (L)',
  'NK-014,DG-1187,Genset,Generator 1,03/04/2022,20 kVA,200',
  `NK-014,BT-0042,Battery bank,${LONG_NAME},01/11/2021,600 Ah,`,
  'NK-099,RC-1,Rectifier,Rectifier,,12 kW,',
].join('\n');

async function openImportExport(page) {
  const admin = await createAdmin();
  await createSite(admin, { code: 'NK-014' });
  await openApp(page, { user: admin });
  await pressControl(page, 'Settings');
  await pressControl(page, 'Import and export');
  await getText(page, '1 needed').waitFor();
}

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a CSV file');
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Lets the first call of functionName through, and resolves to the held route of the second. */
function holdSecondCall(page, functionName) {
  let callCount = 0;
  return new Promise((resolve) => {
    page.route(`**/${functionName}`, (route) => {
      callCount += 1;
      return callCount === 2 ? resolve(route) : route.continue();
    });
  });
}

test('site import and keys', async ({ page }) => {
  await openImportExport(page);
  await pressControl(page, 'Import sites');
  await captureScreen(page, 'transfer-file');
  await chooseFile(page, 'Tower register.xlsx', [0x50, 0x4b, 0xff]);
  await captureScreen(page, 'transfer-file-error');

  await chooseFile(page, 'Tower register.csv', SITES_CSV);
  await pressControl(page, /Replace them/, 'switch');
  await captureScreen(page, 'transfer-columns');
  await pressControl(page, 'Group: Region');
  await captureScreen(page, 'transfer-column-sheet');
  await pressControl(page, /^Region/, 'radio');

  await pressControl(page, 'Preview 606 rows');
  await getControl(page, 'Import 603 sites').waitFor();
  await captureScreen(page, 'transfer-preview');
  await pressControl(page, 'Updated: 1', 'tab');
  await captureScreen(page, 'transfer-preview-updated');

  const heldCall = holdSecondCall(page, 'importSites');
  await pressControl(page, 'Import 603 sites');
  const route = await heldCall;
  await captureScreen(page, 'transfer-progress');
  await route.abort();
  await captureScreen(page, 'transfer-paused');
  await pressControl(page, 'Continue import');
  await getControl(page, 'Issue keys for 603 sites').waitFor();
  await captureScreen(page, 'transfer-result');

  await pressControl(page, 'Issue keys for 603 sites');
  await captureScreen(page, 'transfer-keys');
  await pressControl(page, 'Issue 603 keys');
  await getControl(page, 'Share keys').waitFor();
  await captureScreen(page, 'transfer-keys-ready');
  await pressControl(page, 'Share keys');
  await getControl(page, 'Share again').waitFor();
  await pressControl(page, 'Done');
  await captureScreen(page, 'transfer-keys-leave');
  await pressControl(page, 'Yes, leave');
  await getControl(page, 'Share again').waitFor({ state: 'hidden' });
  await pressControl(page, 'Done');
  await pressControl(page, 'Gateway keys');
  await captureScreen(page, 'transfer-keys-issued');
});

test('asset import and exports', async ({ page }) => {
  await openImportExport(page);
  await captureScreen(page, 'transfer-menu');
  await pressControl(page, 'Import assets');
  await chooseFile(page, 'Assets.csv', ASSETS_CSV);
  await pressControl(page, 'Preview 3 rows');
  await captureScreen(page, 'transfer-date-question');
  await pressControl(page, '3 April 2022', 'radio');
  await pressControl(page, 'Preview 3 rows');
  await getControl(page, 'Import 2 assets').waitFor();
  await captureScreen(page, 'transfer-preview-assets');

  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
  await pressControl(page, 'Export alarms');
  await pressControl(page, 'Share CSV file');
  await getText(page, 'There are no alarms on these dates.').waitFor();
  await captureScreen(page, 'transfer-export-dates');
  await page.mouse.click(195, 60);
  await page.context().setOffline(true);
  await captureScreen(page, 'transfer-offline');
});
