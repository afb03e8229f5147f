import { addDays, DAY_MS, getLocalDate, MINUTE_MS } from '@mastwatch/functions/domain/time';
import { Bytes } from 'firebase/firestore/lite';
import { runScheduledFunction } from '../../../dev/scheduler/scheduledFunctions.js';
import { parseGatewayKey } from '../../../functions/common/gatewayKeys.js';
import { packSeries } from '../../../functions/domain/energy/series.js';
import { getShard } from '../../../functions/energy/rollUpDocuments.js';
import { writeRollUps } from '../../../functions/energy/writeRollUps.js';
import { storeTelemetry } from '../../../functions/telemetry/storeTelemetry.js';
import {
  createAdmin,
  createEquippedSite,
  createGroup,
  createMember,
} from '../../support/fixtures.js';
import {
  readStoredCollection,
  readStoredDocument,
  setStoredDocument,
} from '../../support/storedDocuments.js';

jest.mock('firebase-functions/logger');

const ALL_SITES = { type: 'all' };

/** The organisation is in Africa/Nairobi. Tests that report on all sites use dates of their own. */
let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

function createMeteredSite(overrides, owner = admin) {
  return createEquippedSite(owner, { assetTypes: ['grid_meter'], ...overrides });
}

function getSiteScope(site) {
  return { type: 'site', id: site.siteId };
}

/** Stores {ISO time: {serial: {point: value}}} as one request, received at its last time. */
function replayRequest({ gateway }, valuesByTime, receiveTime = Object.keys(valuesByTime).at(-1)) {
  return storeTelemetry({
    credential: parseGatewayKey(gateway.gatewayKey),
    body: Object.entries(valuesByTime).map(([time, values]) =>
      gateway.buildMessage(values, Date.parse(time)),
    ),
    nowMs: Date.parse(receiveTime),
  });
}

function buildGridValues(kwh) {
  return { 'GM-1': { energy_kwh: kwh } };
}

function importEnergy(site, date, kwh) {
  return replayRequest(site, {
    [`${date}T06:00Z`]: buildGridValues(100),
    [`${date}T07:00Z`]: buildGridValues(100 + kwh),
  });
}

async function getRolledUpReport(scope, startDate, { caller = admin, ...options } = {}) {
  await runScheduledFunction('rollUpEnergy');
  return caller.call('getEnergyReport', { scope, startDate, endDate: startDate, ...options });
}

/** Includes yesterday, so that the result does not depend on the time of day. */
async function getRecentTotals(site) {
  const startDate = getLocalDate(Date.now() - DAY_MS, 'Africa/Nairobi');
  const report = await getRolledUpReport(getSiteScope(site), startDate, {
    endDate: addDays(startDate, 1),
  });
  return report.totals;
}

describe('energy from telemetry', () => {
  test('stores intervals under the EnergyInterval field names', async () => {
    const site = await createMeteredSite();

    await importEnergy(site, '2025-01-02', 3);

    const day = await readStoredDocument(
      `orgs/${admin.orgId}/energyIntervals/${site.siteId}_2025-01-02`,
    );
    expect(Object.values(day.intervals)).toEqual([
      { start: Date.parse('2025-01-02T06:00Z'), source: 'grid', generatedKwh: 3 },
    ]);
  });

  test('counts across a change from kWh to Wh', async () => {
    const site = await createMeteredSite();
    await site.gateway.reportValues(buildGridValues(120), Date.now() - 4 * MINUTE_MS);

    await site.gateway.ingestTelemetry({
      ...site.gateway.buildMessage({}),
      points: [{ assetSerial: 'GM-1', point: 'energy_kwh', value: 120500, unit: 'Wh' }],
    });

    expect((await getRecentTotals(site)).generatedKwh).toBe(0.5);
  });

  test('counts a request that is delivered twice once', async () => {
    const site = await createMeteredSite();
    await site.gateway.reportValues(buildGridValues(100), Date.now() - 4 * MINUTE_MS);
    const message = site.gateway.buildMessage(buildGridValues(101));

    await site.gateway.ingestTelemetry(message);
    await site.gateway.ingestTelemetry(message);

    expect((await getRecentTotals(site)).generatedKwh).toBe(1);
  });

  test('counts a message dated 1970 on the day that it arrives', async () => {
    const site = await createMeteredSite();

    await replayRequest(site, { '2025-01-03T06:00Z': buildGridValues(100) });
    await replayRequest(site, { '1970-01-01T00:01Z': buildGridValues(101) }, '2025-01-03T06:05Z');
    await replayRequest(site, { '2025-01-03T06:10Z': buildGridValues(102) });

    const { totals } = await getRolledUpReport(getSiteScope(site), '2025-01-03');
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

describe('rollUpEnergy', () => {
  test('puts buffered days on their own dates at every scope', async () => {
    const groupId = await createGroup(admin, 'Buffered');
    const site = await createMeteredSite({ groupId });
    await replayRequest(site, {
      '2025-02-28T00:00+03:00': buildGridValues(100),
      '2025-02-28T06:00+03:00': buildGridValues(104),
    });
    await runScheduledFunction('rollUpEnergy');

    await replayRequest(site, {
      '2025-03-01T00:00+03:00': buildGridValues(110),
      '2025-03-02T00:00+03:00': buildGridValues(130),
    });

    for (const scope of [ALL_SITES, { type: 'group', id: groupId }, getSiteScope(site)]) {
      const { buckets } = await getRolledUpReport(scope, '2025-02-28', { endDate: '2025-03-02' });
      expect(buckets.map(({ totals }) => totals?.generatedKwh)).toEqual([10, 20, undefined]);
    }
  });

  test('changes nothing when a run is repeated', async () => {
    const startTime = new Date();
    await importEnergy(await createMeteredSite(), '2025-04-02', 5);
    await runScheduledFunction('rollUpEnergy');

    await setStoredDocument('checkpoints/energyRollUp', { rolledUpAt: startTime });

    expect((await getRolledUpReport(ALL_SITES, '2025-04-02')).totals.generatedKwh).toBe(5);
  });

  test('ignores the older figures of an overlapping run that finishes last', async () => {
    const site = await createMeteredSite();
    await importEnergy(site, '2025-04-04', 5);
    await runScheduledFunction('rollUpEnergy');
    const { orgId } = admin;
    const { siteId } = site;

    await writeRollUps(orgId, [
      {
        orgId,
        siteId,
        shard: getShard(siteId),
        date: '2025-04-04',
        series: packSeries([]),
        version: 1,
      },
    ]);

    expect((await getRolledUpReport(ALL_SITES, '2025-04-04')).totals.generatedKwh).toBe(5);
  });

  test('applies a new time zone only to later energy', async () => {
    const caller = await createAdmin();
    const site = await createMeteredSite({}, caller);
    await replayRequest(site, {
      '2025-05-02T22:00Z': buildGridValues(100),
      '2025-05-02T23:00Z': buildGridValues(101),
    });

    await caller.call('updateOrganisation', { timeZone: 'UTC' });
    await replayRequest(site, { '2025-05-03T00:00Z': buildGridValues(103) });

    const { buckets } = await getRolledUpReport(ALL_SITES, '2025-05-02', {
      endDate: '2025-05-03',
      caller,
    });
    expect(buckets.map(({ totals }) => totals.generatedKwh)).toEqual([2, 1]);
  });
});

describe('a roll-up that fails for one organisation', () => {
  const date = '2025-05-10';
  let otherAdmin;
  let failureMs;
  let runError;

  /** A total of 3 bytes cannot be unpacked, and one of 0 bytes is empty. */
  function storeShard(byteCount) {
    const total = Bytes.fromUint8Array(new Uint8Array(byteCount));
    return setStoredDocument(`orgs/${admin.orgId}/energyShards/damaged`, { period: date, total });
  }

  function getReport(caller) {
    return caller.call('getEnergyReport', { scope: ALL_SITES, startDate: date, endDate: date });
  }

  beforeAll(async () => {
    otherAdmin = await createAdmin();
    await storeShard(3);
    await importEnergy(await createMeteredSite(), date, 5);
    failureMs = Date.now();
    runError = await runScheduledFunction('rollUpEnergy').catch((error) => error);
  });

  afterAll(() => storeShard(0));

  test('ends the run with an error', () => {
    expect(runError.name).toBe('AggregateError');
  });

  test("keeps another organisation's figures current", async () => {
    expect((await getReport(otherAdmin)).computedAt).toBeGreaterThanOrEqual(failureMs);
  });

  test("dates that organisation's figures before the failure", async () => {
    expect((await getReport(admin)).computedAt).toBeLessThan(failureMs);
  });

  test('is completed by the first run after the cause ends', async () => {
    await storeShard(0);

    expect((await getRolledUpReport(ALL_SITES, date)).totals.generatedKwh).toBe(5);
  });
});

describe('getEnergyReport', () => {
  test('gives a group the history of the sites now in it', async () => {
    const groupId = await createGroup(admin, 'Current members');
    const leavingSite = await createMeteredSite({ groupId });
    const stayingSite = await createMeteredSite({ groupId });
    const joiningSite = await createMeteredSite();
    await importEnergy(leavingSite, '2025-06-02', 1);
    await importEnergy(stayingSite, '2025-06-02', 2);
    await importEnergy(joiningSite, '2025-06-02', 4);
    await runScheduledFunction('rollUpEnergy');

    await admin.call('moveSites', { siteIds: [leavingSite.siteId], groupId: null });
    await admin.call('moveSites', { siteIds: [joiningSite.siteId], groupId });

    const { totals } = await getRolledUpReport({ type: 'group', id: groupId }, '2025-06-02');
    expect(totals.generatedKwh).toBe(6);
  });

  test('keeps a deleted site in all sites, under its name', async () => {
    const site = await createMeteredSite({ name: 'Old Quarry' });
    await importEnergy(site, '2025-07-02', 7);

    await admin.call('deleteSite', { siteId: site.siteId });

    expect(
      await getRolledUpReport(ALL_SITES, '2025-07-02', { includeSiteTotals: true }),
    ).toMatchObject({
      totals: { generatedKwh: 7 },
      siteTotals: [{ siteId: site.siteId, deletedSiteName: 'Old Quarry', generatedKwh: 7 }],
    });
  });

  test('gives a Viewer zeros and no renewable share for a period without data', async () => {
    const caller = await createMember(admin, { role: 'viewer' });

    const { totals } = await getRolledUpReport(ALL_SITES, '2020-01-01', {
      endDate: '2020-12-31',
      caller,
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
    const site = await createMeteredSite();

    const report = getRolledUpReport(getSiteScope(site), '2025-08-02', {
      caller: await createAdmin(),
    });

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
