import { addDays, DAY_MS, getLocalDate, MINUTE_MS } from '@mastwatch/functions/domain/time';
import { createAdmin, createEquippedSite } from '../../support/fixtures.js';
import { readStoredCollection, readStoredDocument } from '../../support/storedDocuments.js';
import {
  buildGridValues,
  createMeteredSite,
  getRolledUpReport,
  getSiteScope,
  importEnergy,
  replayRequest,
} from './meteredSites.js';

/** The organisation is in Africa/Nairobi. Tests that report on all sites use dates of their own. */
let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

describe('energy from telemetry', () => {
  /** Includes yesterday, so that the result does not depend on the time of day. */
  async function getRecentTotals(site) {
    const startDate = getLocalDate(Date.now() - DAY_MS, 'Africa/Nairobi');
    const report = await getRolledUpReport(admin, getSiteScope(site), startDate, {
      endDate: addDays(startDate, 1),
    });
    return report.totals;
  }

  test('stores intervals under the EnergyInterval field names', async () => {
    const site = await createMeteredSite(admin);

    await importEnergy(site, '2025-01-02', 3);

    const day = await readStoredDocument(
      `orgs/${admin.orgId}/energyIntervals/${site.siteId}_2025-01-02`,
    );
    expect(Object.values(day.intervals)).toEqual([
      { start: Date.parse('2025-01-02T06:00Z'), source: 'grid', generatedKwh: 3 },
    ]);
  });

  test('counts across a change from kWh to Wh', async () => {
    const site = await createMeteredSite(admin);
    await site.gateway.reportValues(buildGridValues(120), Date.now() - 4 * MINUTE_MS);

    await site.gateway.ingestTelemetry({
      ...site.gateway.buildMessage({}),
      points: [{ assetSerial: 'GM-1', point: 'energy_kwh', value: 120500, unit: 'Wh' }],
    });

    expect((await getRecentTotals(site)).generatedKwh).toBe(0.5);
  });

  test('counts a request that is delivered twice once', async () => {
    const site = await createMeteredSite(admin);
    await site.gateway.reportValues(buildGridValues(100), Date.now() - 4 * MINUTE_MS);
    const message = site.gateway.buildMessage(buildGridValues(101));

    await site.gateway.ingestTelemetry(message);
    await site.gateway.ingestTelemetry(message);

    expect((await getRecentTotals(site)).generatedKwh).toBe(1);
  });

  test('counts a message dated 1970 on the day that it arrives', async () => {
    const site = await createMeteredSite(admin);

    await replayRequest(site, { '2025-01-03T06:00Z': buildGridValues(100) });
    await replayRequest(site, { '1970-01-01T00:01Z': buildGridValues(101) }, '2025-01-03T06:05Z');
    await replayRequest(site, { '2025-01-03T06:10Z': buildGridValues(102) });

    const { totals } = await getRolledUpReport(admin, getSiteScope(site), '2025-01-03');
    expect(totals.generatedKwh).toBe(2);
  });

  test('stores a refill that spans several requests as one event', async () => {
    const site = await createEquippedSite(admin);

    for (const [minute, pct] of [20, 50, 90, 90].entries()) {
      await replayRequest(site, { [`2025-01-04T06:0${minute}Z`]: { 'DG-1': { fuel_pct: pct } } });
    }

    expect(await readStoredCollection(`orgs/${admin.orgId}/fuelEvents`)).toMatchObject([
      { siteId: site.siteId, assetId: site.assetIds.generator, type: 'refill', litres: 140 },
    ]);
  });
});
