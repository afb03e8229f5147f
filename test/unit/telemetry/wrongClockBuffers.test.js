import { DAY_MS, HOUR_MS, SECOND_MS } from '@mastwatch/functions/domain/time';
import { chunk, range } from 'es-toolkit';
import { buildMessage, createSiteModel, getTimeAfter, START_MS } from './siteModel.js';

const CLOCK_AT_1970_MS = -START_MS;
const OUTAGE_MINUTES = 600;

/** A generator that gives 18 kW, on a gateway that adds clockErrorMs to the true time. */
function buildSample(minuteCount, clockErrorMs) {
  const values = { energy_kwh: 100 + 0.3 * minuteCount, run_hours: 50 + minuteCount / 60 };
  return buildMessage({ 'DG-1': values }, getTimeAfter(minuteCount) + clockErrorMs);
}

/** Splits the 5-minute messages after minute 0 of a 10-hour outage into request bodies. */
function buildBufferParts(clockErrorMs, partSize) {
  const minuteCounts = range(5, OUTAGE_MINUTES + 1, 5);
  return chunk(
    minuteCounts.map((minuteCount) => buildSample(minuteCount, clockErrorMs)),
    partSize,
  );
}

/** Returns a site that has reported live up to minute 0, with no energy counted yet. */
function createReportingSite(clockErrorMs) {
  const site = createSiteModel();
  for (const minuteCount of [-15, -10, -5, 0]) {
    site.postBody(buildSample(minuteCount, clockErrorMs), getTimeAfter(minuteCount));
  }
  site.energyAmounts = [];
  return site;
}

function postAfterOutage(site, bodies) {
  for (const [index, body] of bodies.entries()) {
    site.postBody(body, getTimeAfter(OUTAGE_MINUTES) + index * SECOND_MS);
  }
}

describe.each([
  ['at 1970', CLOCK_AT_1970_MS, CLOCK_AT_1970_MS],
  ['at 1970 since the outage', 0, CLOCK_AT_1970_MS],
  ['2 hours behind', -2 * HOUR_MS, -2 * HOUR_MS],
  ['2 hours ahead', 2 * HOUR_MS, 2 * HOUR_MS],
  ['a year ahead', 365 * DAY_MS, 365 * DAY_MS],
])('the buffer of a clock that is %s', (_description, earlierErrorMs, clockErrorMs) => {
  test.each([1, 7, 50])('loses no energy in requests of %d messages', (partSize) => {
    const site = createReportingSite(earlierErrorMs);

    postAfterOutage(site, buildBufferParts(clockErrorMs, partSize));
    site.postBody(buildSample(610, clockErrorMs), getTimeAfter(610));

    expect(site.sumEnergy('generatedKwh')).toBeCloseTo(183, 6);
  });
});

describe('a clock at 1970', () => {
  let site;

  beforeEach(() => {
    site = createReportingSite(CLOCK_AT_1970_MS);
  });

  test('counts the run hours of a buffer in several requests', () => {
    postAfterOutage(site, buildBufferParts(CLOCK_AT_1970_MS, 50));

    expect(site.sumEnergy('runHours')).toBeCloseTo(10, 6);
  });

  test('counts energy once when a delayed copy of an earlier request arrives', () => {
    const [firstPart, secondPart, thirdPart] = buildBufferParts(CLOCK_AT_1970_MS, 50);

    postAfterOutage(site, [firstPart, secondPart, firstPart, thirdPart]);

    expect(site.sumEnergy('generatedKwh')).toBeCloseTo(180, 6);
  });

  test('counts the energy of an outage in which it stood still', () => {
    postAfterOutage(site, [buildSample(OUTAGE_MINUTES, CLOCK_AT_1970_MS - 9.9 * HOUR_MS)]);

    expect(site.sumEnergy('generatedKwh')).toBeCloseTo(180, 6);
  });

  test('does not make a counter’s jump plausible by being set', () => {
    site.postValues({ 'DG-1': { energy_kwh: 5000 } }, getTimeAfter(5));

    expect(site.sumEnergy('generatedKwh')).toBe(0);
  });
});
