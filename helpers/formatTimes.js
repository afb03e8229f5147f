import {
  DATE_FORMAT,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@mastwatch/functions/domain/time';
import moment from 'moment-timezone';

const JUST_NOW_MS = 5 * SECOND_MS;

const DURATION_UNITS = [
  { symbol: 'd', unitMs: DAY_MS },
  { symbol: 'h', unitMs: HOUR_MS },
  { symbol: 'min', unitMs: MINUTE_MS },
  { symbol: 's', unitMs: SECOND_MS },
];

function findLargestUnit(durationMs) {
  return DURATION_UNITS.find(({ unitMs }) => durationMs >= unitMs) ?? DURATION_UNITS.at(-1);
}

/** Formats a duration in its largest unit: "12 s", "48 min", "2 h" or "3 d". */
export function formatShortDuration(durationMs) {
  const { symbol, unitMs } = findLargestUnit(durationMs);
  return `${Math.max(Math.floor(durationMs / unitMs), 0)}\u00A0${symbol}`;
}

/** Like formatShortDuration, with a second unit from one hour up: "4 h 55 min" or "3 d 2 h". */
export function formatDuration(durationMs) {
  const remainderMs = durationMs % findLargestUnit(durationMs).unitMs;
  const secondUnitMs = durationMs >= DAY_MS ? HOUR_MS : MINUTE_MS;
  if (durationMs < HOUR_MS || remainderMs < secondUnitMs) return formatShortDuration(durationMs);
  return `${formatShortDuration(durationMs)} ${formatShortDuration(remainderMs)}`;
}

/** Formats "just now", "12 s ago" or "42 min ago". An age under resolutionMs is "just now". */
export function formatAge(timeMs, nowMs, resolutionMs = JUST_NOW_MS) {
  const ageMs = nowMs - timeMs;
  return ageMs < resolutionMs ? 'just now' : `${formatShortDuration(ageMs)} ago`;
}

/** Formats timeMs in timeZone with a moment pattern. */
export function formatTime(timeMs, timeZone, pattern = 'HH:mm') {
  return moment.tz(timeMs, timeZone).format(pattern);
}

/** Formats "16:38" today, "7 Jan, 16:38" on another day, and adds the year when it differs. */
export function formatRecentTime(timeMs, { nowMs, timeZone }) {
  const time = moment.tz(timeMs, timeZone);
  if (time.isSame(nowMs, 'day')) return time.format('HH:mm');
  return time.format(time.isSame(nowMs, 'year') ? 'D MMM, HH:mm' : 'D MMM YYYY, HH:mm');
}

/** Formats "Today 11:47", "Yesterday 23:10" or "5 Jan, 08:00". */
export function formatDayAndTime(timeMs, { nowMs, timeZone }) {
  const time = moment.tz(timeMs, timeZone);
  if (time.isSame(nowMs, 'day')) return time.format('[Today] HH:mm');
  if (time.clone().add(1, 'day').isSame(nowMs, 'day')) return time.format('[Yesterday] HH:mm');
  return formatRecentTime(timeMs, { nowMs, timeZone });
}

/** Formats a YYYY-MM-DD date with a moment pattern. */
export function formatDate(date, pattern = 'D MMM YYYY') {
  return moment.utc(date, DATE_FORMAT).format(pattern);
}
