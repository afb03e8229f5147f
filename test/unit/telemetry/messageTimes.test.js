import { telemetryMessageSchema } from '@mastwatch/functions/domain/schemas/telemetry';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mastwatch/functions/domain/time';
import { buildMessage, createSiteModel, getTimeAfter, START_MS } from './siteModel.js';

function buildFuelMessage(fuelPct, timeMs) {
  return buildMessage({ 'DG-1': { fuel_pct: fuelPct } }, timeMs);
}

function buildEnergyMessage(energyKwh, timeMs) {
  return buildMessage({ 'GM-1': { energy_kwh: energyKwh } }, timeMs);
}

describe('ts', () => {
  const parseMessage = (ts) =>
    telemetryMessageSchema.safeParse({ gatewayId: 'GW-1', ts, points: [] });

  test.each([
    '2024-05-02T08:00:00Z',
    '2024-05-02T08:00Z',
    '2024-05-02t08:00:00.000000z',
    '2024-05-02T13:30:00+05:30',
    '2024-05-02T11:00:00+0300',
    '2024-05-02 01:00:00-07:00',
    '20240502T080000Z',
  ])('accepts %s', (ts) => {
    expect(parseMessage(ts).data.timeMs).toBe(START_MS);
  });

  test.each([
    '2024-05-02T08:00:00',
    '2024-05-02',
    '2024-02-30T08:00:00Z',
    '02/05/2024 08:00Z',
    1714636800,
    null,
  ])('refuses %p', (ts) => {
    expect(parseMessage(ts).success).toBe(false);
  });
});

describe('order', () => {
  test('applies a batch oldest first', () => {
    const site = createSiteModel();

    const response = site.postBody([
      buildFuelMessage(60, START_MS),
      buildFuelMessage(70, getTimeAfter(-5)),
    ]);

    expect(response.acceptedCount).toBe(2);
    expect(site.getReading('DG-1', 'fuel_pct').value).toBe(60);
  });

  test('replaces a reading with a sample of the same time', () => {
    const site = createSiteModel();

    site.postSeries('DG-1', 'fuel_pct', [80, 79], 0);

    expect(site.getReading('DG-1', 'fuel_pct').value).toBe(79);
  });

  test('reports a late sample as out_of_order and changes no reading or alarm', () => {
    const site = createSiteModel();
    site.postBody(buildFuelMessage(80, getTimeAfter(10)), getTimeAfter(10));

    const response = site.postBody(buildFuelMessage(15, START_MS), getTimeAfter(15));

    expect(response).toEqual({
      acceptedCount: 0,
      rejectedPoints: [{ assetSerial: 'DG-1', point: 'fuel_pct', reason: 'out_of_order' }],
    });
    expect(site.getReading('DG-1', 'fuel_pct').value).toBe(80);
    expect(site.listAlarms()).toEqual([]);
  });

  test('counts no energy from a late sample', () => {
    const site = createSiteModel();
    site.postSeries('GM-1', 'energy_kwh', [100, 101]);

    site.postBody(buildEnergyMessage(102, getTimeAfter(2)), getTimeAfter(6));

    expect(site.sumEnergy('generatedKwh')).toBe(1);
  });

  test('accepts a point of a late message that has no newer reading', () => {
    const site = createSiteModel();
    site.postBody(buildFuelMessage(80, START_MS));

    const response = site.postBody(buildEnergyMessage(100, getTimeAfter(-2)));

    expect(response.acceptedCount).toBe(1);
  });
});

describe('a repeated request', () => {
  test('counts its energy once', () => {
    const site = createSiteModel();
    site.postSeries('GM-1', 'energy_kwh', [100, 101]);

    site.postBody(buildEnergyMessage(101, getTimeAfter(5)), getTimeAfter(10));

    expect(site.sumEnergy('generatedKwh')).toBe(1);
  });

  test('changes only lastSeenAt, even when its clock is wrong', () => {
    const site = createSiteModel();
    const batch = [buildFuelMessage(15, 0), buildFuelMessage(80, MINUTE_MS)];
    site.postBody(batch);
    const firstState = site.state;

    site.postBody(batch, getTimeAfter(5));

    expect(site.state).toEqual({ ...firstState, lastSeenAt: getTimeAfter(5) });
  });
});

describe('a wrong clock', () => {
  /** Posts a message at each of minuteCounts from a clock that is lagMs slow. */
  function postWithLag(site, minuteCounts, lagMs) {
    for (const nowMs of minuteCounts.map(getTimeAfter)) {
      site.postBody(buildFuelMessage(80, nowMs - lagMs), nowMs);
    }
  }

  test('counts energy dated 1970 at its receive time and keeps the site online', () => {
    const site = createSiteModel();

    site.postBody(buildEnergyMessage(100, START_MS));
    site.postBody(buildEnergyMessage(101, 0), getTimeAfter(5));
    site.postBody(buildEnergyMessage(102, getTimeAfter(10)), getTimeAfter(10));

    expect(site.energyAmounts).toMatchObject([
      { startMs: START_MS, endMs: getTimeAfter(5), value: 1 },
      { startMs: getTimeAfter(5), endMs: getTimeAfter(10), value: 1 },
    ]);
    expect(site.state.summary.status).toBe('online');
  });

  test.each([
    ['5 minutes ahead', 5 * MINUTE_MS],
    ['35 days behind', -35 * DAY_MS],
  ])('trusts a time exactly %s', (_description, differenceMs) => {
    const site = createSiteModel();

    site.postBody(buildFuelMessage(80, START_MS + differenceMs));

    expect(site.getReading('DG-1', 'fuel_pct').ts).toBe(START_MS + differenceMs);
    expect(site.state.clockFault).toBeNull();
  });

  test.each([
    ['5 minutes ahead', 5 * MINUTE_MS + 1],
    ['35 days behind', -35 * DAY_MS - 1],
  ])('corrects a time more than %s and records the fault', (_description, differenceMs) => {
    const site = createSiteModel();

    site.postBody(buildFuelMessage(80, START_MS + differenceMs));

    expect(site.getReading('DG-1', 'fuel_pct').ts).toBe(START_MS);
    expect(site.state.clockFault).toEqual({ offsetMs: -differenceMs, detectedAt: START_MS });
  });

  test('shifts the wrong messages of a batch by one offset and leaves the others', () => {
    const site = createSiteModel();

    site.postBody([
      buildFuelMessage(80, getTimeAfter(-60)),
      buildFuelMessage(79, 0),
      buildFuelMessage(78, 30 * MINUTE_MS),
    ]);

    expect(site.trendSamples).toMatchObject([
      { value: 80, timeMs: getTimeAfter(-60) },
      { value: 79, timeMs: getTimeAfter(-30) },
      { value: 78, timeMs: START_MS },
    ]);
  });

  test('shifts the whole buffer of a clock that is known to be ahead', () => {
    const site = createSiteModel();
    site.postBody(buildFuelMessage(80, START_MS + HOUR_MS));

    site.postBody(
      [
        buildFuelMessage(70, getTimeAfter(30) + HOUR_MS),
        buildFuelMessage(60, getTimeAfter(75) + HOUR_MS),
        buildFuelMessage(50, getTimeAfter(120) + HOUR_MS),
      ],
      getTimeAfter(120),
    );

    expect(site.trendSamples).toMatchObject([
      { value: 80, timeMs: START_MS },
      { value: 70, timeMs: getTimeAfter(30) },
      { value: 60, timeMs: getTimeAfter(75) },
      { value: 50, timeMs: getTimeAfter(120) },
    ]);
  });

  test('dates nothing decades ago when the clock jumps inside a batch', () => {
    const site = createSiteModel();

    site.postBody([buildFuelMessage(15, 0), buildFuelMessage(14, Date.parse('2099-01-01T00:00Z'))]);

    expect(site.listAlarms()).toMatchObject([{ raisedAt: START_MS }]);
  });

  test('trusts a steady lag for less than 10 minutes', () => {
    const site = createSiteModel();

    postWithLag(site, [0, 5, 9], HOUR_MS);

    expect(site.state.clockFault).toBeNull();
  });

  test('corrects a lag that is steady for 10 minutes', () => {
    const site = createSiteModel();

    postWithLag(site, [0, 5, 10], HOUR_MS);

    expect(site.getReading('DG-1', 'fuel_pct').ts).toBe(getTimeAfter(10));
    expect(site.state.clockFault).toEqual({ offsetMs: HOUR_MS, detectedAt: getTimeAfter(10) });
  });

  test('keeps correcting a slow clock after one delayed request', () => {
    const site = createSiteModel();
    postWithLag(site, [0, 5, 10], HOUR_MS);
    postWithLag(site, [18], HOUR_MS + 3 * MINUTE_MS);

    postWithLag(site, [20], HOUR_MS);

    expect(site.getReading('DG-1', 'fuel_pct').ts).toBe(getTimeAfter(20));
  });

  test('does not take a draining buffer for a slow clock', () => {
    const site = createSiteModel();

    postWithLag(site, [0], 4 * HOUR_MS);
    postWithLag(site, [6], 3 * HOUR_MS);
    postWithLag(site, [12], 2 * HOUR_MS);

    expect(site.state.clockFault).toBeNull();
  });

  test('ends the fault when a message has the right time', () => {
    const site = createSiteModel();
    site.postBody(buildFuelMessage(80, 0));

    postWithLag(site, [5], 0);

    expect(site.state.clockFault).toBeNull();
  });
});
