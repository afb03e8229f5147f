import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { DAY_MS, MINUTE_MS } from '@mastwatch/functions/domain/time';
import { getTrendSlotStartMs, listTrendSamples } from '@mastwatch/functions/domain/trends';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { createAdmin, createAsset, createEquippedSite } from '../../support/fixtures.js';
import { createBodyArbitrary } from '../../unit/telemetry/arbitraries.js';
import { readAlarms, readSiteCollection, readSiteDocument } from './siteDocuments.js';

const LOW_FUEL = { 'DG-1': { fuel_pct: 18.5 } };

let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

describe('200', () => {
  describe('a message with low fuel', () => {
    let site;
    let assetId;
    let ts;
    let response;

    beforeAll(async () => {
      site = await createEquippedSite(admin);
      assetId = site.assetIds.generator;
      ts = Date.now() - MINUTE_MS;
      response = await site.gateway.reportValues(LOW_FUEL, ts);
    });

    test('is accepted', () => {
      expect(response.body).toEqual({ acceptedCount: 1, rejectedPoints: [] });
    });

    test('stores the reading', async () => {
      expect((await readSiteDocument(admin, site, 'readings')).points).toEqual({
        [assetId]: { fuel_pct: { assetId, point: 'fuel_pct', value: 18.5, unit: '%', ts } },
      });
    });

    test('raises the alarm', async () => {
      expect(await readAlarms(admin, site)).toMatchObject([
        {
          siteName: 'Menengai Ridge',
          assetId,
          assetName: 'Generator 1',
          type: 'low_fuel',
          severity: 'major',
          isOpen: true,
          raisedAt: ts,
          clearedAt: null,
          ackBy: null,
          ackNote: null,
        },
      ]);
    });

    test('updates the site', async () => {
      expect(await readSiteDocument(admin, site, 'sites')).toMatchObject({
        status: 'alarm',
        alarmCountsByType: { low_fuel: 1 },
      });
    });
  });

  test('clears the alarm and its count on the site', async () => {
    const site = await createEquippedSite(admin);
    await site.gateway.reportValues(LOW_FUEL);
    const ts = Date.now();

    await site.gateway.reportValues({ 'DG-1': { fuel_pct: 26 } }, ts);

    expect(await readAlarms(admin, site)).toMatchObject([{ isOpen: false, clearedAt: ts }]);
    expect((await readSiteDocument(admin, site, 'sites')).alarmCountsByType).toEqual({});
  });

  test('keeps the readings that a later message leaves out', async () => {
    const site = await createEquippedSite(admin);
    await site.gateway.reportValues(LOW_FUEL);
    const { points } = await readSiteDocument(admin, site, 'readings');

    await site.gateway.reportValues({ 'DG-1': { run_state: 1 } });

    expect(await readSiteDocument(admin, site, 'readings')).toMatchObject({
      points,
      powerSource: 'generator',
    });
  });

  test('sets lastSeenAt to the receive time of a message with no points', async () => {
    const site = await createEquippedSite(admin, { assetTypes: [] });
    const startMs = Date.now();

    await site.gateway.reportValues({}, startMs - DAY_MS);

    expect((await readSiteDocument(admin, site, 'readings')).lastSeenAt).toBeGreaterThanOrEqual(
      startMs,
    );
  });

  test('leaves the site document unchanged after a routine message', async () => {
    const site = await createEquippedSite(admin);
    await site.gateway.reportValues({ 'DG-1': { fuel_pct: 80 } });
    const firstDocument = await readSiteDocument(admin, site, 'sites');

    await site.gateway.reportValues({ 'DG-1': { fuel_pct: 79 } });

    expect(await readSiteDocument(admin, site, 'sites')).toEqual(firstDocument);
  });

  test('matches gatewayId whatever its letter case and outer spaces', async () => {
    const { gateway, gatewayId } = await createEquippedSite(admin, { assetTypes: [] });

    const response = await gateway.ingestTelemetry({
      ...gateway.buildMessage({}),
      gatewayId: ` ${gatewayId.toLowerCase()} `,
    });

    expect(response.status).toBe(200);
  });

  test('keeps two organisations with the same gatewayId apart', async () => {
    const otherAdmin = await createAdmin();
    const site = await createEquippedSite(admin);
    const otherSite = await createEquippedSite(otherAdmin, { gatewayId: site.gatewayId });

    await otherSite.gateway.reportValues(LOW_FUEL);

    expect(await readAlarms(otherAdmin, otherSite)).toHaveLength(1);
    expect(await readSiteDocument(admin, site, 'readings')).toBeNull();
  });

  describe('a day’s buffer that is delivered twice', () => {
    const startMs = getTrendSlotStartMs(Date.now() - DAY_MS);
    let site;
    let responses;

    beforeAll(async () => {
      site = await createEquippedSite(admin, { assetTypes: ['grid_meter'] });
      const { buildMessage, ingestTelemetry } = site.gateway;
      const messages = range(288).map((index) =>
        buildMessage({ 'GM-1': { energy_kwh: 100 + index } }, startMs + index * 5 * MINUTE_MS),
      );
      responses = [await ingestTelemetry(messages), await ingestTelemetry(messages)];
    });

    test('gets the same response both times', () => {
      const expectedResponse = { status: 200, body: { acceptedCount: 288, rejectedPoints: [] } };

      expect(responses).toMatchObject([expectedResponse, expectedResponse]);
    });

    test('has its energy counted once', async () => {
      const days = await readSiteCollection(admin, site, 'energyIntervals');

      const intervals = days.flatMap((day) => Object.values(day.intervals));
      expect(sumBy(intervals, ({ generatedKwh }) => generatedKwh)).toBeCloseTo(287);
    });

    test('fills 96 trend slots', async () => {
      const trends = await readSiteCollection(admin, site, 'trends');

      const samples = listTrendSamples(trends, {
        assetId: site.assetIds.grid_meter,
        point: 'energy_kwh',
        startMs,
        endMs: startMs + DAY_MS - 1,
      });
      expect(samples.map(({ value }) => value)).toEqual(range(100, 388, 3));
    });
  });

  test('stores a request that is sent again after its unknown serial became an asset', async () => {
    const site = await createEquippedSite(admin, { assetTypes: [] });
    const message = site.gateway.buildMessage(LOW_FUEL);
    await site.gateway.ingestTelemetry(message);
    await createAsset(admin, { siteId: site.siteId });

    await site.gateway.ingestTelemetry(message);

    expect(await readAlarms(admin, site)).toMatchObject([{ type: 'low_fuel' }]);
  });

  test('adds to the trend of earlier requests', async () => {
    const site = await createEquippedSite(admin);
    const endMs = getTrendSlotStartMs(Date.now());
    const startMs = endMs - 30 * MINUTE_MS;

    await site.gateway.reportValues({ 'DG-1': { fuel_pct: 80 } }, startMs);
    await site.gateway.reportValues({ 'DG-1': { fuel_pct: 78 } }, endMs);
    await site.gateway.reportValues({ 'DG-1': { fuel_pct: 79 } }, endMs - MINUTE_MS);

    const trends = await readSiteCollection(admin, site, 'trends');
    const samples = listTrendSamples(trends, {
      assetId: site.assetIds.generator,
      point: 'fuel_pct',
      startMs,
      endMs,
    });
    expect(samples.map(({ value }) => value)).toEqual([80, 79, 78]);
  });

  test('counts each message with an unknown serial and lists the serial once', async () => {
    const site = await createEquippedSite(admin);

    await site.gateway.reportValues({ ...LOW_FUEL, 'a/b.c': { fuel_pct: 50, run_state: 1 } });
    await site.gateway.reportValues({ 'a/b.c': { fuel_pct: 49 } });

    expect(await readSiteDocument(admin, site, 'unmatchedMessages')).toMatchObject({
      messageCount: 2,
      sources: [{ gatewayId: site.gatewayId, assetSerial: 'a/b.c' }],
    });
  });
});

test('accepts 500 messages, one of them with 500 points', async () => {
  const { gateway } = await createEquippedSite(admin);
  const message = gateway.buildMessage(LOW_FUEL);
  const largestMessage = { ...message, points: Array(500).fill(message.points[0]) };

  const response = await gateway.ingestTelemetry([largestMessage, ...Array(499).fill(message)]);

  expect(response.body.acceptedCount).toBe(999);
});

test('raises one alarm when two requests of a gateway overlap', async () => {
  const site = await createEquippedSite(admin);
  const ts = Date.now();

  const responses = await Promise.all(
    [18, 17].map((fuelPct) => site.gateway.reportValues({ 'DG-1': { fuel_pct: fuelPct } }, ts)),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(await readAlarms(admin, site)).toHaveLength(1);
});

test('answers any JSON body with 200, 400 or 404, never a server error', async () => {
  const { gateway, gatewayId } = await createEquippedSite(admin, {
    assetTypes: Object.keys(ASSET_TYPES),
  });
  const property = fc.asyncProperty(
    createBodyArbitrary({ gatewayId, nowMs: Date.now() }),
    async (body) => {
      const { status } = await gateway.ingestTelemetry([body].flat());

      expect([200, 400, 404]).toContain(status);
    },
  );

  await fc.assert(property, { seed: 20240502, numRuns: 40, endOnFailure: true });
});
