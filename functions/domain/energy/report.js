/**
 * Builds an energy report from stored series. A period names a stored series: a YYYY-MM-DD date
 * for its hours, or a YYYY-MM month for its dates.
 */
import { clamp, sortBy, uniq } from 'es-toolkit';
import { addDays, countDates, getDayStartMs, getLocalDate, HOUR_MS, listDates } from '../time.js';
import { getMonth, getPreviousRange } from './dateRanges.js';
import { listLocalHours } from './intervals.js';
import { getDateKey, getTotals, scaleRow } from './series.js';

const RANKED_FIELDS = ['fuelLitres', 'runHours', 'consumedKwh'];
const RANKING_LENGTH = 10;

function planRange({ startDate, endDate }) {
  const dates = listDates(startDate, endDate);
  const isHourly = dates.length === 1;
  const periods = isHourly ? dates : uniq(dates.map(getMonth));
  return { startDate, endDate, dates, isHourly, periods };
}

/** Returns the {date, timeMs} at which the comparison ends, or null when it takes all previous. */
function getComparisonEnd({ current, previous, timeZone, computedAt }) {
  const today = getLocalDate(computedAt, timeZone);
  const date = addDays(previous.startDate, countDates(current.startDate, today) - 1);
  if (today > current.endDate || date > previous.endDate) return null;
  const elapsedMs = computedAt - getDayStartMs(today, timeZone);
  return { date, timeMs: getDayStartMs(date, timeZone) + elapsedMs };
}

/** Returns the plan of a report on figures as of computedAt. plan.periods lists what to load. */
export function planReport({ startDate, endDate, timeZone, computedAt }) {
  const current = planRange({ startDate, endDate });
  const previous = planRange(getPreviousRange(current));
  const comparisonEnd = getComparisonEnd({ current, previous, timeZone, computedAt });
  const periods = uniq([
    ...current.periods,
    ...previous.periods,
    ...(comparisonEnd ? [comparisonEnd.date] : []),
  ]);
  return { current, previous, comparisonEnd, periods, timeZone, computedAt };
}

/** Returns the rows of seriesByPeriod that lie in range, which is a plan's current or previous. */
export function selectRows(seriesByPeriod, range) {
  const rows = range.periods.flatMap((period) => seriesByPeriod[period] ?? []);
  if (range.isHourly) return rows;
  const [firstKey, lastKey] = [range.startDate, range.endDate].map(getDateKey);
  return rows.filter((row) => row[0] >= firstKey && row[0] <= lastKey);
}

function selectComparedRows(seriesByPeriod, { previous, comparisonEnd }) {
  const rows = selectRows(seriesByPeriod, previous);
  if (comparisonEnd === null) return rows;
  const { date, timeMs } = comparisonEnd;
  if (date < previous.startDate) return [];

  const wholeDayRows = previous.isHourly ? [] : rows.filter(([key]) => key < getDateKey(date));
  const hourRows = seriesByPeriod[date].map((row) =>
    scaleRow(row, clamp((timeMs - row[0]) / HOUR_MS, 0, 1)),
  );
  return [...wholeDayRows, ...hourRows];
}

/** Keeps every stored hour, also those that were cut in an earlier time zone. */
function buildHourBuckets(rows, date, timeZone) {
  const measuredBuckets = rows.map((row) => ({ date, start: row[0], totals: getTotals([row]) }));
  const emptyBuckets = listLocalHours(date, timeZone)
    .filter(({ startMs }) => rows.every(([key]) => Math.abs(key - startMs) >= HOUR_MS))
    .map(({ startMs }) => ({ date, start: startMs, totals: null }));
  return sortBy([...measuredBuckets, ...emptyBuckets], ['start']);
}

function buildBuckets(seriesByPeriod, range, timeZone) {
  const rows = selectRows(seriesByPeriod, range);
  if (range.isHourly) return buildHourBuckets(rows, range.startDate, timeZone);

  const rowsByKey = new Map(rows.map((row) => [row[0], row]));
  return range.dates.map((date) => {
    const row = rowsByKey.get(getDateKey(date));
    return { date, totals: row ? getTotals([row]) : null };
  });
}

/**
 * seriesByPeriod has the scope's series for each of plan.periods. A bucket is {date, totals}, with
 * start for an hour; its totals are null when nothing was measured.
 */
export function buildReport(plan, seriesByPeriod) {
  return {
    totals: getTotals(selectRows(seriesByPeriod, plan.current)),
    previousTotals: getTotals(selectComparedRows(seriesByPeriod, plan)),
    isPartialComparison: plan.comparisonEnd !== null,
    bucketUnit: plan.current.isHourly ? 'hour' : 'day',
    buckets: buildBuckets(seriesByPeriod, plan.current, plan.timeZone),
    previousBuckets: buildBuckets(seriesByPeriod, plan.previous, plan.timeZone),
    computedAt: plan.computedAt,
  };
}

/** Returns the highest of siteTotals, [{siteId, …totals}], for each of RANKED_FIELDS. */
export function rankSites(siteTotals) {
  const rankByField = (field) =>
    siteTotals
      .filter((site) => site[field] > 0)
      .sort((site, otherSite) => otherSite[field] - site[field])
      .slice(0, RANKING_LENGTH);
  return Object.fromEntries(RANKED_FIELDS.map((field) => [field, rankByField(field)]));
}
