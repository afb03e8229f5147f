import { DAY_MS, getLocalDate, HOUR_MS, listDates } from '@mastwatch/functions/domain/time';
import { TREND_SLOT_MS } from '@mastwatch/functions/domain/trends';
import moment from 'moment-timezone';

const MONDAY = 1;

/**
 * columnMs is the step of a touch selection. Samples more than maxGapMs apart are not joined; a
 * shorter gap would be under two points wide.
 */
export const TREND_RANGES = {
  day: {
    label: '24 hours',
    durationMs: DAY_MS,
    columnMs: TREND_SLOT_MS,
    maxGapMs: TREND_SLOT_MS,
    tickHours: [0, 6, 12, 18],
    tickPattern: 'HH:mm',
    lineWidth: 2.5,
  },
  week: {
    label: '7 days',
    durationMs: 7 * DAY_MS,
    columnMs: HOUR_MS,
    maxGapMs: HOUR_MS,
    tickHours: [12],
    tickPattern: 'ddd',
    lineWidth: 2,
  },
  month: {
    label: '30 days',
    durationMs: 30 * DAY_MS,
    columnMs: 3 * HOUR_MS,
    maxGapMs: HOUR_MS,
    tickHours: [12],
    tickWeekday: MONDAY,
    tickPattern: 'D MMM',
    lineWidth: 1.5,
  },
};

/** Lists {fraction, text} for the labels of the time axis of range that ends at endMs. */
export function listTimeLabels(range, endMs, timeZone) {
  const { durationMs, tickHours, tickWeekday, tickPattern } = range;
  const startMs = endMs - durationMs;
  return listDates(getLocalDate(startMs, timeZone), getLocalDate(endMs, timeZone))
    .flatMap((date) => tickHours.map((hour) => moment.tz(date, timeZone).hour(hour)))
    .filter((time) => time.isBetween(startMs, endMs, undefined, '(]'))
    .filter((time) => !tickWeekday || time.isoWeekday() === tickWeekday)
    .map((time) => ({ fraction: time.diff(startMs) / durationMs, text: time.format(tickPattern) }));
}
