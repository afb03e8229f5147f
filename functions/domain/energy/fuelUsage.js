/**
 * A generator's recent use: {startMs, endMs, days: [{startMs, fuelLitres, runHours}]}, where
 * startMs to endMs is the measured time. The days are UTC days, which serve as a rolling window.
 */
import { range, sumBy } from 'es-toolkit';
import { DAY_MS } from '../time.js';
import { getSpanShare } from './spans.js';

const WINDOW_MS = 7 * DAY_MS;
const NO_DAY_USAGE = { fuelLitres: 0, runHours: 0 };

function getWindowStartMs({ startMs, endMs }) {
  return Math.max(startMs, endMs - WINDOW_MS);
}

/** Adds the amounts of a generator's message at ts. usage is undefined before its first. */
export function addFuelUsage(usage, { amounts, ts }) {
  const engineAmounts = amounts.filter(({ field }) => field in NO_DAY_USAGE);
  const startMs = usage?.startMs ?? ts;
  const endMs = Math.max(usage?.endMs ?? ts, ts);
  const firstDayMs = Math.floor(getWindowStartMs({ startMs, endMs }) / DAY_MS) * DAY_MS;

  const days = range(firstDayMs, endMs + 1, DAY_MS).map((dayMs) => {
    const storedDay = usage?.days.find((day) => day.startMs === dayMs);
    const day = { startMs: dayMs, ...NO_DAY_USAGE, ...storedDay };
    for (const amount of engineAmounts) {
      day[amount.field] += getSpanShare(amount, dayMs, dayMs + DAY_MS) ?? 0;
    }
    return day;
  });
  return { startMs, endMs, days };
}

/** Returns {fuelLitres, runHours, dayCount} for the last 7 measured days, or all when fewer. */
export function sumFuelUsage(usage) {
  const windowStartMs = getWindowStartMs(usage);
  const sumField = (field) =>
    sumBy(usage.days, (day) => {
      const startMs = Math.max(day.startMs, usage.startMs);
      const span = { startMs, endMs: day.startMs + DAY_MS, value: day[field] };
      return getSpanShare(span, windowStartMs, Infinity) ?? 0;
    });
  return {
    fuelLitres: sumField('fuelLitres'),
    runHours: sumField('runHours'),
    dayCount: (usage.endMs - windowStartMs) / DAY_MS,
  };
}
