import { runScheduledFunction } from '../../../dev/scheduler/scheduledFunctions.js';
import { createAdmin, createGroup, createMember } from '../../support/fixtures.js';
import {
  ALL_SITES,
  createMeteredSite,
  getRolledUpReport,
  getSiteScope,
  importEnergy,
} from './meteredSites.js';

/** The organisation is in Africa/Nairobi. Tests that report on all sites use dates of their own. */
let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

describe('getEnergyReport', () => {
  test('gives a group the history of the sites now in it', async () => {
    const groupId = await createGroup(admin, 'Current members');
    const leavingSite = await createMeteredSite(admin, { groupId });
    const stayingSite = await createMeteredSite(admin, { groupId });
    const joiningSite = await createMeteredSite(admin);
    await importEnergy(leavingSite, '2025-06-02', 1);
    await importEnergy(stayingSite, '2025-06-02', 2);
    await importEnergy(joiningSite, '2025-06-02', 4);
    await runScheduledFunction('rollUpEnergy');

    await admin.call('moveSites', { siteIds: [leavingSite.siteId], groupId: null });
    await admin.call('moveSites', { siteIds: [joiningSite.siteId], groupId });

    const { totals } = await getRolledUpReport(admin, { type: 'group', id: groupId }, '2025-06-02');
    expect(totals.generatedKwh).toBe(6);
  });

  test('keeps a deleted site in all sites, under its name', async () => {
    const site = await createMeteredSite(admin, { name: 'Old Quarry' });
    await importEnergy(site, '2025-07-02', 7);

    await admin.call('deleteSite', { siteId: site.siteId });

    expect(
      await getRolledUpReport(admin, ALL_SITES, '2025-07-02', { includeSiteTotals: true }),
    ).toMatchObject({
      totals: { generatedKwh: 7 },
      siteTotals: [{ siteId: site.siteId, deletedSiteName: 'Old Quarry', generatedKwh: 7 }],
    });
  });

  test('gives a Viewer zeros and no renewable share for a period without data', async () => {
    const caller = await createMember(admin, { role: 'viewer' });

    const { totals } = await getRolledUpReport(caller, ALL_SITES, '2020-01-01', {
      endDate: '2020-12-31',
    });

    expect(totals).toEqual({
      generatedKwh: 0,
      consumedKwh: 0,
      generatedKwhBySource: { grid: 0, generator: 0, solar: 0, battery: 0 },
      runHours: 0,
      fuelLitres: 0,
      renewablePct: null,
    });
  });

  test("does not find another organisation's site", async () => {
    const site = await createMeteredSite(admin);

    const report = getRolledUpReport(await createAdmin(), getSiteScope(site), '2025-08-02');

    await expect(report).rejects.toMatchObject({ code: 'not-found' });
  });

  test.each([
    ['an impossible date', { startDate: '2025-02-30' }, 'startDate'],
    ['an end before the start', { endDate: '2024-12-31' }, 'endDate'],
    ['367 days', { endDate: '2026-01-02' }, 'endDate'],
    ['a site scope without an id', { scope: { type: 'site' } }, 'scope.id'],
    ['an unknown scope', { scope: { type: 'region' } }, 'scope.type'],
  ])('refuses %s', async (_, overrides, field) => {
    const data = { scope: ALL_SITES, startDate: '2025-01-01', endDate: '2025-03-01', ...overrides };

    await expect(admin.call('getEnergyReport', data)).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { field },
    });
  });
});
