import { runScheduledFunction } from '../../../dev/scheduler/scheduledFunctions.js';
import { createAdmin } from '../../support/fixtures.js';
import { readStoredDocument } from '../../support/storedDocuments.js';
import { backdateLastSeen, readAlarms, readSiteDocument } from '../telemetry/siteDocuments.js';
import { createReportingSite } from './reportingSite.js';

describe('a changed threshold', () => {
  let admin;
  let site;

  beforeEach(async () => {
    admin = await createAdmin();
    site = await createReportingSite(admin, 25);
  });

  test('applies to the next message at once', async () => {
    await admin.call('updateOrganisation', { lowFuelPct: 30 });

    await site.gateway.reportValues({ 'DG-1': { fuel_pct: 24 } });

    expect(await readAlarms(admin, site)).toMatchObject([{ type: 'low_fuel' }]);
  });

  test('is applied to the stored readings by one run of applyThresholdChanges', async () => {
    await admin.call('updateOrganisation', { lowFuelPct: 30 });

    await runScheduledFunction('applyThresholdChanges');

    expect(await readAlarms(admin, site)).toMatchObject([{ type: 'low_fuel', value: 25 }]);
    expect(await readStoredDocument(`orgs/${admin.orgId}`)).toMatchObject({
      thresholdsChangedAt: null,
    });
  });

  test('clears an alarm when the stored reading is past the new clear level', async () => {
    await site.gateway.reportValues({ 'DG-1': { fuel_pct: 18 } });
    await admin.call('updateOrganisation', { lowFuelPct: 10 });

    await runScheduledFunction('applyThresholdChanges');

    expect(await readAlarms(admin, site)).toMatchObject([{ type: 'low_fuel', isOpen: false }]);
  });

  test('gives the offline sweep the new offlineAfterMin of a site whose alarms stay', async () => {
    await admin.call('updateOrganisation', { offlineAfterMin: 5 });

    await runScheduledFunction('applyThresholdChanges');

    expect(await readSiteDocument(admin, site, 'readings')).toMatchObject({
      offlineAfterMin: 5,
    });
  });

  test('marks a site offline when offlineAfterMin falls below its silence', async () => {
    await backdateLastSeen(admin, site, 6);
    await admin.call('updateOrganisation', { offlineAfterMin: 5 });

    await runScheduledFunction('applyThresholdChanges');

    expect(await readSiteDocument(admin, site, 'sites')).toMatchObject({ status: 'offline' });
  });
});
