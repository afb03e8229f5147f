/** Spreads energy amounts over the hours of the organisation's local days. */
import { maxBy, memoize, minBy, range } from 'es-toolkit';
import { addDays, DAY_MS, getDayStartMs, getLocalDate, HOUR_MS, listDates } from '../time.js';
import { getSpanShare } from './spans.js';

/** Keeps the days of one request within Firestore's 10 MiB transaction limit. */
const MAX_SPREAD_MS = 180 * DAY_MS;

/** Lists the {startMs, endMs} of each hour of a local date; 23 or 25 when the clocks change. */
export function listLocalHours(date, timeZone) {
  const dayEndMs = getDayStartMs(addDays(date, 1), timeZone);
  return range(getDayStartMs(date, timeZone), dayEndMs, HOUR_MS).map((startMs) => ({
    startMs,
    endMs: Math.min(startMs + HOUR_MS, dayEndMs),
  }));
}

/** Every request of an organisation's day needs the same hours, and time zone lookups are slow. */
const getCachedHours = memoize(({ date, timeZone }) => listLocalHours(date, timeZone), {
  getCacheKey: ({ date, timeZone }) => `${date} ${timeZone}`,
});

function limitSpread(amount) {
  const startMs = amount.endMs - MAX_SPREAD_MS;
  return amount.startMs < startMs ? { ...amount, startMs } : amount;
}

function buildIntervals(amounts, hours) {
  const intervals = {};
  for (const { startMs, endMs } of hours) {
    for (const amount of amounts) {
      const share = getSpanShare(amount, startMs, endMs);
      if (share === null) continue;
      const { source, field } = amount;
      const key = `${source ?? 'load'}_${startMs}`;
      intervals[key] ??= { start: startMs, source };
      intervals[key][field] = (intervals[key][field] ?? 0) + share;
    }
  }
  return intervals;
}

/**
 * Returns [{date, intervals}] for the local dates that energyAmounts touch. intervals has one
 * {start, source, …figures} per hour and source; consumption has the source null.
 */
export function spreadOverDays(energyAmounts, timeZone) {
  if (energyAmounts.length === 0) return [];
  const amounts = energyAmounts.map(limitSpread);
  const startDate = getLocalDate(minBy(amounts, (amount) => amount.startMs).startMs, timeZone);
  const endDate = getLocalDate(maxBy(amounts, (amount) => amount.endMs).endMs, timeZone);
  return listDates(startDate, endDate)
    .map((date) => ({
      date,
      intervals: buildIntervals(amounts, getCachedHours({ date, timeZone })),
    }))
    .filter(({ intervals }) => Object.keys(intervals).length > 0);
}
