import moment from 'moment-timezone';
import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DATE_FORMAT = 'YYYY-MM-DD';

const isoDateSchema = z.iso.date();

export function isValidDate(date) {
  return isoDateSchema.safeParse(date).success;
}

/** Returns the YYYY-MM-DD date that contains timeMs in timeZone. */
export function getLocalDate(timeMs, timeZone) {
  return moment.tz(timeMs, timeZone).format(DATE_FORMAT);
}

/** Returns the first instant of a YYYY-MM-DD date in timeZone. */
export function getDayStartMs(date, timeZone) {
  return moment.tz(date, DATE_FORMAT, timeZone).valueOf();
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, DATE_FORMAT.length);
}

/** Counts the dates from startDate to endDate, both inclusive. */
export function countDates(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

/** Lists the dates from startDate to endDate, both inclusive. */
export function listDates(startDate, endDate) {
  const length = countDates(startDate, endDate);
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}
