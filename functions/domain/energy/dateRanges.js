/** A date range is {startDate, endDate}: local YYYY-MM-DD dates, both inclusive. */
import moment from 'moment-timezone';
import { addDays, countDates, DATE_FORMAT } from '../time.js';

/** Returns the YYYY-MM month of date. */
export function getMonth(date) {
  return date.slice(0, 7);
}

function isFirstOfMonth(date) {
  return date.endsWith('-01');
}

/** Returns the range of the same length just before; whole months are counted in months. */
export function getPreviousRange({ startDate, endDate }) {
  const followingDate = addDays(endDate, 1);
  const start = moment.utc(startDate);
  if (isFirstOfMonth(startDate) && isFirstOfMonth(followingDate)) {
    start.subtract(moment.utc(followingDate).diff(start, 'months'), 'months');
  } else {
    start.subtract(countDates(startDate, endDate), 'days');
  }
  return { startDate: start.format(DATE_FORMAT), endDate: addDays(startDate, -1) };
}
