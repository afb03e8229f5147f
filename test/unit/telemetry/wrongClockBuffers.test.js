import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@mastwatch/functions/domain/time';
import { chunk, range, uniqBy } from 'es-toolkit';
import { buildMessage, createSiteModel, getTimeAfter, START_MS } from './siteModel.js';

const CLOCK_AT_1970_MS = -START_MS;
const OUTAGE_MINUTES = 600;
const OUTAGE_END_MS = getTimeAfter(OUTAGE_MINUTES);

/** A grid counter under 18 kW, and a solar array without a counter that gives 6 kW. */
function getSteadyValues(minuteCount) {
  return { 'GM-1': { energy_kwh: 100 + 0.3 * minuteCount }, 'PV-1': { power_kw: 6 } };
}

/** Returns a site model whose gateway adds clockErrorMs to the true time. */
function createWrongClockSite(clockErrorMs, getValues = getSteadyValues) {
  const site = createSiteModel();
  const buildSample = (minuteCount) =>
    buildMessage(getValues(minuteCount), getTimeAfter(minuteCount) + clockErrorMs);
  return Object.assign(site, {
    postLive: (minuteCount) => site.postBody(buildSample(minuteCount), getTimeAfter(minuteCount)),

    /** Posts the 5-minute messages from firstMinute to the outage's end, one request a second. */
    postBuffer: ({ firstMinute, batchSize, attemptCount = 1 }) =>
      chunk(range(firstMinute, OUTAGE_MINUTES + 1, 5).map(buildSample), batchSize)
        .flatMap((batch) => Array(attemptCount).fill(batch))
        .map((batch, index) => site.postBody(batch, OUTAGE_END_MS + index * SECOND_MS)),
  });
}

describe.each([
  ['at 1970', CLOCK_AT_1970_MS],
  ['2 hours behind', -2 * HOUR_MS],
  ['2 hours ahead', 2 * HOUR_MS],
  ['a year ahead', 365 * DAY_MS],
])('the buffer of a clock that is known to be %s', (_description, clockErrorMs) => {
  let site;

  beforeEach(() => {
    site = createWrongClockSite(clockErrorMs);
    [-15, -10, -5, 0].forEach(site.postLive);
    site.energyAmounts = [];
  });

  test.each([1, 7, 50])('counts all its energy in requests of %d messages', (batchSize) => {
    site.postBuffer({ firstMinute: 5, batchSize });

    expect(site.sumEnergy('generatedKwh')).toBeCloseTo(240, 1);
  });

  test('dates its first request by the known offset', () => {
    site.postBuffer({ firstMinute: 5, batchSize: 50 });

    expect(site.energyAmounts[0]).toMatchObject({ startMs: START_MS, endMs: getTimeAfter(5) });
  });

  test('ends with a current reading', () => {
    site.postBuffer({ firstMinute: 5, batchSize: 50 });

    expect(site.getReading('GM-1', 'energy_kwh').ts).toBe(OUTAGE_END_MS + 2 * SECOND_MS);
  });
});

describe('the buffer of a clock that was not yet known to be at 1970', () => {
  test.each([1, 7, 50])('counts all its energy in requests of %d messages', (batchSize) => {
    const site = createWrongClockSite(CLOCK_AT_1970_MS);

    site.postBuffer({ firstMinute: 0, batchSize });

    expect(site.sumEnergy('generatedKwh')).toBeCloseTo(240, 6);
  });

  test('counts its energy once when each request is repeated', () => {
    const site = createWrongClockSite(CLOCK_AT_1970_MS);

    site.postBuffer({ firstMinute: 0, batchSize: 50, attemptCount: 2 });

    expect(site.sumEnergy('generatedKwh')).toBeCloseTo(240, 6);
  });

  test('has no point rejected', () => {
    const site = createWrongClockSite(CLOCK_AT_1970_MS);

    const responses = site.postBuffer({ firstMinute: 0, batchSize: 50 });

    expect(responses.flatMap(({ rejectedPoints }) => rejectedPoints)).toEqual([]);
  });

  test('clears a mains failure that ended in a later request', () => {
    const site = createWrongClockSite(CLOCK_AT_1970_MS, (minuteCount) => ({
      'GM-1': { voltage_v: minuteCount < 300 ? 0 : 230 },
    }));

    site.postBuffer({ firstMinute: 0, batchSize: 50 });

    expect(site.listOpenAlarms()).toEqual([]);
  });

  test('keeps a refill that spans two requests as one event', () => {
    const site = createWrongClockSite(CLOCK_AT_1970_MS, (minuteCount) => ({
      'DG-1': { fuel_pct: Math.min(Math.max(minuteCount - 190, 30), 90) },
    }));

    site.postBuffer({ firstMinute: 0, batchSize: 50 });

    expect(uniqBy(site.fuelEvents, ({ startedAt }) => startedAt)).toHaveLength(1);
  });
});

describe('a wrong clock that changes', () => {
  function postFuel(site, timeMs, nowMs) {
    site.postBody(buildMessage({ 'DG-1': { fuel_pct: 80 } }, timeMs), nowMs);
    return site.getReading('DG-1', 'fuel_pct').ts;
  }

  test('gets a new offset after it has lost an hour for 10 minutes', () => {
    const site = createSiteModel();
    postFuel(site, 0, START_MS);
    postFuel(site, 5 * MINUTE_MS, getTimeAfter(65));
    postFuel(site, 10 * MINUTE_MS, getTimeAfter(70));

    expect(postFuel(site, 15 * MINUTE_MS, getTimeAfter(75))).toBe(getTimeAfter(75));
  });

  test('gets a new offset after it has barely advanced for 10 minutes', () => {
    const site = createSiteModel();
    postFuel(site, 0, START_MS);
    postFuel(site, 1, getTimeAfter(5));
    postFuel(site, 2, getTimeAfter(10));

    expect(postFuel(site, 3, getTimeAfter(15))).toBe(getTimeAfter(15));
  });

  test('has the receive time at once when it restarts', () => {
    const site = createSiteModel();
    postFuel(site, HOUR_MS, START_MS);

    expect(postFuel(site, 0, getTimeAfter(30))).toBe(getTimeAfter(30));
  });

  test('is trusted at once when it was ahead and is set during a silence', () => {
    const site = createSiteModel();
    postFuel(site, getTimeAfter(60), START_MS);

    expect(postFuel(site, getTimeAfter(180), getTimeAfter(180))).toBe(getTimeAfter(180));
  });
});
