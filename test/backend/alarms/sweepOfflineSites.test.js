import { runScheduledFunction } from '../../../dev/scheduler/scheduledFunctions.js';
import { createAdmin, createEquippedSite } from '../../support/fixtures.js';
import { backdateLastSeen, readAlarms, readSiteDocument } from '../telemetry/siteDocuments.js';
import { createReportingSite } from './reportingSite.js';

let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

describe('sweepOfflineSites, run twice', () => {
  let hourlyAdmin;
  let sites;

  async function createSilentSite(siteAdmin, minuteCount) {
    const site = await createReportingSite(siteAdmin, 80);
    await backdateLastSeen(siteAdmin, site, minuteCount);
    return site;
  }

  beforeAll(async () => {
    hourlyAdmin = await createAdmin();
    await hourlyAdmin.call('updateOrganisation', { offlineAfterMin: 60 });
    sites = {
      neverConnected: await createEquippedSite(admin),
      recent: await createSilentSite(admin, 10),
      silent: await createSilentSite(admin, 16),
      returning: await createSilentSite(admin, 16),
      withinHour: await createSilentSite(hourlyAdmin, 50),
      pastHour: await createSilentSite(hourlyAdmin, 61),
    };
    await runScheduledFunction('sweepOfflineSites');
    await runScheduledFunction('sweepOfflineSites');
  });

  test('marks a site offline with one alarm after 16 minutes of silence', async () => {
    expect(await readSiteDocument(admin, sites.silent, 'sites')).toMatchObject({
      status: 'offline',
    });
    expect(await readAlarms(admin, sites.silent)).toMatchObject([
      { type: 'offline', severity: 'major', assetId: null, assetName: null, isOpen: true },
    ]);
  });

  test('leaves a site online after 10 minutes of silence', async () => {
    expect(await readSiteDocument(admin, sites.recent, 'sites')).toMatchObject({
      status: 'online',
    });
  });

  test('raises no alarm for a site that never connected', async () => {
    expect(await readAlarms(admin, sites.neverConnected)).toEqual([]);
  });

  test('uses the offlineAfterMin of each organisation', async () => {
    expect(await readAlarms(hourlyAdmin, sites.withinHour)).toHaveLength(0);
    expect(await readAlarms(hourlyAdmin, sites.pastHour)).toHaveLength(1);
  });

  test('raises a new alarm when a site that came back falls silent again', async () => {
    await sites.returning.gateway.reportValues({});
    await backdateLastSeen(admin, sites.returning, 16);

    await runScheduledFunction('sweepOfflineSites');

    expect(await readAlarms(admin, sites.returning)).toMatchObject([
      { isOpen: false },
      { isOpen: true },
    ]);
  });
});
