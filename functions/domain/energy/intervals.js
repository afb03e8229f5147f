/** Spreads energy amounts over the hours of the organisation's local days. */
import { maxBy, memoize, minBy, range } from 'es-toolkit';
import { addDays, DAY_MS, getDayStartMs, getLocalDate, HOUR_MS, listDates } from '../time.js';
import { getSpanShare } from './spans.js';

/** Bounds the size of one ingest transaction, to which each day adds up to 27 kB. */
const MAX_SPREAD_MS = 90 * DAY_MS;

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

/** Adds amount to the intervals of the hours that it overlaps. hours are consecutive. */
function addAmount(hours, amount) {
  const { source, field } = amount;
  const firstIndex = Math.floor((amount.startMs - hours[0].startMs) / HOUR_MS);
  for (let index = firstIndex; hours[index]?.startMs <= amount.endMs; index += 1) {
    const { startMs, endMs, intervals } = hours[index];
    const share = getSpanShare(amount, startMs, endMs);
    if (share === null) continue;
    const key = `${source ?? 'load'}_${startMs}`;
    intervals[key] ??= { start: startMs, source };
    intervals[key][field] = (intervals[key][field] ?? 0) + share;
  }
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

  const days = listDates(startDate, endDate).map((date) => ({ date, intervals: {} }));
  const hours = days.flatMap(({ date, intervals }) =>
    getCachedHours({ date, timeZone }).map((hour) => ({ ...hour, intervals })),
  );
  for (const amount of amounts) addAmount(hours, amount);
  return days.filter(({ intervals }) => Object.keys(intervals).length > 0);
}
