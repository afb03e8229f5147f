import { getMonth, getPreviousRange } from '@mastwatch/functions/domain/energy/dateRanges';
import { buildReport, planReport, rankSites } from '@mastwatch/functions/domain/energy/report';
import {
  getDateKey,
  mergeRows,
  packSeries,
  sumRows,
  unpackSeries,
} from '@mastwatch/functions/domain/energy/series';
import { addDays } from '@mastwatch/functions/domain/time';
import { sum, unzip } from 'es-toolkit';
import fc from 'fast-check';
import {
  BATTERY,
  GENERATOR,
  GRID_METER,
  RECTIFIER,
  replayMessages,
  SOLAR,
} from './replayMessages.js';

/** Builds the report of sites, which are results of replayMessages. */
function buildSitesReport(sites, { startDate, endDate = startDate, timeZone = 'UTC', now }) {
  const plan = planReport({ startDate, endDate, timeZone, computedAt: Date.parse(now) });
  const days = sites.flatMap((site) => Object.entries(site.seriesByDate));
  const listRows = (period) =>
    days.flatMap(([date, series]) => {
      if (date === period) return series;
      return getMonth(date) === period ? [sumRows(series, getDateKey(date))] : [];
    });
  const entries = plan.periods.map((period) => [
    period,
    unpackSeries(packSeries(mergeRows(listRows(period)))),
  ]);
  return buildReport(plan, Object.fromEntries(entries));
}

/** Returns a site that imported 1 kW from 1 February to the end of April 2025, in UTC days. */
function buildSteadySite() {
  const messages = [{ energy_kwh: 0 }, { energy_kwh: 89 * 24, delayMinutes: 89 * 24 * 60 }];
  return replayMessages(GRID_METER, messages, { start: '2025-02-01T00:00:00Z' });
}

describe('getPreviousRange', () => {
  test.each([
    ['a day', '2025-03-01', '2025-03-01', '2025-02-28', '2025-02-28'],
    ['a week', '2025-03-03', '2025-03-09', '2025-02-24', '2025-03-02'],
    ['a month', '2025-03-01', '2025-03-31', '2025-02-01', '2025-02-28'],
    ['a quarter', '2025-01-01', '2025-03-31', '2024-10-01', '2024-12-31'],
    ['ten days', '2025-03-01', '2025-03-10', '2025-02-19', '2025-02-28'],
  ])('steps back by %s', (_, startDate, endDate, expectedStart, expectedEnd) => {
    expect(getPreviousRange({ startDate, endDate })).toEqual({
      startDate: expectedStart,
      endDate: expectedEnd,
    });
  });
});

describe('buildReport', () => {
  const sites = [buildSteadySite()];
  const now = '2025-06-01T00:00:00Z';

  test.each([
    ['a finished month with all of the previous', '2025-03-01', '2025-03-31', now, 672],
    ['a running day with the same hours', '2025-03-05', '2025-03-05', '2025-03-05T10:30Z', 10.5],
    [
      'a running week with the same days and hours',
      '2025-03-03',
      '2025-03-09',
      '2025-03-05T10:30Z',
      58.5,
    ],
    ['30 March with all of February', '2025-03-01', '2025-03-31', '2025-03-30T10:00Z', 672],
    ['a future day with nothing', '2025-03-06', '2025-03-06', '2025-03-05T10:00Z', 0],
  ])('compares %s', (_, startDate, endDate, time, expectedKwh) => {
    const report = buildSitesReport(sites, { startDate, endDate, now: time });

    expect(report.previousTotals.generatedKwh).toBe(expectedKwh);
  });

  test('gives a day without data no totals', () => {
    const report = buildSitesReport(sites, { startDate: '2025-04-30', endDate: '2025-05-01', now });

    expect(report.buckets).toMatchObject([{ totals: { generatedKwh: 24 } }, { totals: null }]);
  });

  test('tells a measured zero from a gap', () => {
    const idleSite = replayMessages(GRID_METER, [{ energy_kwh: 5 }, { energy_kwh: 5 }]);

    const { buckets } = buildSitesReport([idleSite], { startDate: '2025-05-02', now });

    expect(buckets.slice(0, 2)).toMatchObject([{ totals: { generatedKwh: 0 } }, { totals: null }]);
  });

  test('has 25 buckets on the day that the clocks go back', () => {
    const report = buildSitesReport([], { startDate: '2022-10-30', timeZone: 'Europe/Oslo', now });

    expect(report.buckets).toHaveLength(25);
  });

  test('keeps the hours of a day that was cut in an earlier time zone', () => {
    const report = buildSitesReport(sites, {
      startDate: '2025-03-05',
      timeZone: 'Asia/Kolkata',
      now,
    });

    expect(report.buckets.filter((bucket) => bucket.totals !== null)).toHaveLength(24);
  });
});

test('rankSites orders the sites by each figure and leaves out those without it', () => {
  const rankings = rankSites([
    { siteId: 'a', fuelLitres: 5, runHours: 9, consumedKwh: 0 },
    { siteId: 'b', fuelLitres: 8, runHours: 2, consumedKwh: 1 },
  ]);

  expect(rankings).toMatchObject({
    fuelLitres: [{ siteId: 'b' }, { siteId: 'a' }],
    runHours: [{ siteId: 'a' }, { siteId: 'b' }],
    consumedKwh: [{ siteId: 'b' }],
  });
});

describe('reports on arbitrary telemetry', () => {
  const createTenths = (min, max) =>
    fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
  const counter = createTenths(0, 60);
  const message = fc.record(
    {
      delayMinutes: fc.constantFrom(0, 1, 5, 5, 25, 45, 700),
      energy_kwh: counter,
      load_energy_kwh: counter,
      discharge_energy_kwh: counter,
      run_hours: counter,
      fuel_used_l: counter,
      power_kw: createTenths(-20, 20),
      load_power_kw: createTenths(0, 20),
      fuel_pct: createTenths(0, 100),
      run_state: fc.integer({ min: 0, max: 4 }),
    },
    { requiredKeys: ['delayMinutes'] },
  );
  const scenario = fc
    .record({
      telemetry: fc.array(
        fc.tuple(
          fc.constantFrom(GRID_METER, GENERATOR, SOLAR, BATTERY, RECTIFIER),
          fc.array(message, { minLength: 20, maxLength: 50 }),
        ),
        { minLength: 1, maxLength: 4 },
      ),
      timeZone: fc.constantFrom('Europe/Helsinki', 'Asia/Kathmandu', 'America/Los_Angeles'),
      dayCount: fc.constantFrom(1, 2, 7),
    })
    .map(({ telemetry, timeZone, dayCount }) => ({
      sites: telemetry.map(([asset, messages]) =>
        replayMessages(asset, messages, { timeZone, start: '2025-03-29T20:00:00Z' }),
      ),
      query: {
        timeZone,
        startDate: '2025-03-30',
        endDate: addDays('2025-03-30', dayCount - 1),
        now: '2025-03-31T09:10:00Z',
      },
    }));

  function checkProperty(predicate) {
    fc.assert(fc.property(scenario, predicate), { seed: 20250330, numRuns: 60 });
  }

  function listFigures({ generatedKwhBySource, renewablePct, ...figures }) {
    return [...Object.values(generatedKwhBySource), ...Object.values(figures)];
  }

  function getLargestDifference(totals, parts) {
    const columns = unzip([totals, ...parts].map(listFigures));
    return Math.max(...columns.map(([total, ...values]) => Math.abs(total - sum(values))));
  }

  function listBucketTotals(buckets) {
    return buckets.flatMap((bucket) => bucket.totals ?? []);
  }

  test('buckets add up to the totals', () => {
    checkProperty(({ sites, query }) => {
      const { totals, buckets } = buildSitesReport(sites, query);

      expect(getLargestDifference(totals, listBucketTotals(buckets))).toBeLessThan(0.0001);
    });
  });

  test('sites add up to their group', () => {
    checkProperty(({ sites, query }) => {
      const siteTotals = sites.map((site) => buildSitesReport([site], query).totals);
      const groupTotals = buildSitesReport(sites, query).totals;

      expect(getLargestDifference(groupTotals, siteTotals)).toBeLessThan(0.0001);
    });
  });

  test('no figure is negative', () => {
    checkProperty(({ sites, query }) => {
      const { totals, previousTotals, buckets } = buildSitesReport(sites, query);
      const figures = [totals, previousTotals, ...listBucketTotals(buckets)].flatMap(listFigures);

      expect(Math.min(...figures)).toBeGreaterThanOrEqual(0);
    });
  });
});
