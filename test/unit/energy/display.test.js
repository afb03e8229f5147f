import { getNextRange } from '@mastwatch/functions/domain/energy/dateRanges';
import { convertIntervalsToSeries, getTotals } from '@mastwatch/functions/domain/energy/series';
import { listDates } from '@mastwatch/functions/domain/time';
import { formatPeriodCsv, formatSiteCsv } from '../../../helpers/csv/energyExports';
import { listBars } from '../../../helpers/energy/bars';
import { layOutBars, listAxisLabels } from '../../../helpers/energy/chartLayout';
import { describeChange, formatEnergy } from '../../../helpers/energy/figures';
import { formatDateRange, getPeriodRange } from '../../../helpers/energy/periods';

const today = '2027-01-08';
const ONE_KWH = getTotals(
  convertIntervalsToSeries([{ start: 0, source: 'grid', generatedKwh: 1 }]),
);

function listDayBars(startDate, endDate) {
  const buckets = listDates(startDate, endDate).map((date) => ({ date, totals: ONE_KWH }));
  return listBars({ bucketUnit: 'day', buckets, previousBuckets: [] }, { today });
}

function listDataRows(csvText) {
  return csvText.trim().split('\r\n').slice(1);
}

describe('periods', () => {
  test('a week starts on Monday', () => {
    expect(getPeriodRange({ unit: 'week', date: '2027-01-03' }, today)).toEqual({
      startDate: '2026-12-28',
      endDate: '2027-01-03',
    });
  });

  test('the month after January is all of February', () => {
    expect(getNextRange({ startDate: '2028-01-01', endDate: '2028-01-31' })).toEqual({
      startDate: '2028-02-01',
      endDate: '2028-02-29',
    });
  });

  test.each([
    ['2027-01-04', '2027-01-10', '4 – 10 Jan'],
    ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
    ['2026-11-30', '2026-12-06', '30 Nov – 6 Dec 2026'],
    ['2026-01-08', '2027-01-08', '8 Jan 2026 – 8 Jan 2027'],
  ])('%s to %s reads "%s"', (startDate, endDate, expectedText) => {
    expect(formatDateRange({ startDate, endDate }, today)).toBe(expectedText);
  });
});

describe('figures', () => {
  test.each([
    [undefined, '—', 'kWh'],
    [0, '0', 'kWh'],
    [29.87, '29.9', 'kWh'],
    [2431.2, '2,431', 'kWh'],
    [74100, '74.1', 'MWh'],
  ])('%s kWh reads %s %s', (kwh, value, unit) => {
    expect(formatEnergy(kwh)).toEqual({ value, unit });
  });

  test.each([
    [101.8, 100, { direction: 'up', text: '1.8%' }],
    [50, 100, { direction: 'down', text: '50.0%' }],
    [50, 0, null],
  ])('%d against %d is the change %j', (value, previousValue, expectedChange) => {
    expect(describeChange(value, previousValue)).toEqual(expectedChange);
  });
});

describe('chart', () => {
  test('sums a long period into one bar per month', () => {
    const bars = listDayBars('2026-01-20', '2026-08-05');

    expect(bars.map((bar) => bar.totals.generatedKwh)).toEqual([12, 28, 31, 30, 31, 30, 31, 5]);
  });

  test('labels a month once a week', () => {
    const labels = listAxisLabels(listDayBars('2026-12-01', '2026-12-31'));

    expect(labels.map((label) => label.text)).toEqual([
      '1 Dec',
      '8 Dec',
      '15 Dec',
      '22 Dec',
      '29 Dec',
    ]);
  });

  test('breaks the consumption line at a gap', () => {
    const bars = [ONE_KWH, ONE_KWH, null, ONE_KWH].map((totals) => ({
      totals,
      previousTotals: null,
    }));

    const { consumedPath } = layOutBars(bars, { width: 40, getY: (kwh) => kwh });

    expect(consumedPath).toBe('M5 0h0.1L15 0M35 0h0.1');
  });
});

describe('CSV', () => {
  test('leaves the cells of a day without data empty', () => {
    const report = { bucketUnit: 'day', buckets: [{ date: today, totals: null }] };

    expect(listDataRows(formatPeriodCsv(report, { scopeName: 'North' }))).toEqual([
      '2027-01-08,North,,,,,,,,,',
    ]);
  });

  test('lists a deleted site under its name', () => {
    const siteTotals = [{ ...ONE_KWH, siteId: 'a', deletedSiteName: 'Old Quarry' }];

    expect(listDataRows(formatSiteCsv(siteTotals, { sites: [], groups: [] }))).toEqual([
      'Old Quarry (deleted),,,1,0,0,0,1,0,0,0,0',
    ]);
  });
});
