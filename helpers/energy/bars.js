import { getMonth } from '@mastwatch/functions/domain/energy/dateRanges';
import { sumTotals } from '@mastwatch/functions/domain/energy/series';
import { HOUR_MS } from '@mastwatch/functions/domain/time';
import { groupBy, range } from 'es-toolkit';
import { formatDate, formatTime } from '../formatTimes';
import { formatDateRange } from './periods';

/** The first row that fits a report's day count decides which days share a bar. */
const DAY_GROUPINGS = [
  { maxDayCount: 7, getBarKey: (date) => date, axisPattern: 'ddd' },
  { maxDayCount: 45, getBarKey: (date) => date, axisPattern: 'D MMM' },
  { maxDayCount: 180, getBarKey: (date) => formatDate(date, 'GGGG-WW'), axisPattern: 'D MMM' },
  { maxDayCount: Infinity, getBarKey: getMonth, axisPattern: 'MMM' },
];

function sumBuckets(buckets) {
  const measuredTotals = buckets.flatMap((bucket) => bucket?.totals ?? []);
  return measuredTotals.length > 0 ? sumTotals(measuredTotals) : null;
}

function listHourBars({ buckets, previousBuckets }, timeZone) {
  return buckets.map(({ start, totals }, index) => ({
    label: `${formatTime(start, timeZone)} – ${formatTime(start + HOUR_MS, timeZone)}`,
    axisLabel: formatTime(start, timeZone),
    totals,
    previousTotals: previousBuckets[index]?.totals ?? null,
  }));
}

function listDayBars({ buckets, previousBuckets }, today) {
  const { getBarKey, axisPattern } = DAY_GROUPINGS.find(
    ({ maxDayCount }) => buckets.length <= maxDayCount,
  );
  const indexesByBar = groupBy(range(buckets.length), (index) => getBarKey(buckets[index].date));

  return Object.values(indexesByBar).map((indexes) => {
    const startDate = buckets[indexes[0]].date;
    return {
      label: formatDateRange({ startDate, endDate: buckets[indexes.at(-1)].date }, today),
      axisLabel: formatDate(startDate, axisPattern),
      totals: sumBuckets(indexes.map((index) => buckets[index])),
      previousTotals: sumBuckets(indexes.map((index) => previousBuckets[index])),
    };
  });
}

/** Lists the {label, axisLabel, totals, previousTotals} of each bar. Totals are null for a gap. */
export function listBars(report, { timeZone, today }) {
  return report.bucketUnit === 'hour' ? listHourBars(report, timeZone) : listDayBars(report, today);
}
