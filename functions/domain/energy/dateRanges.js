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

/** Returns the length of a range: in months when it consists of whole months, otherwise in days. */
function getLength({ startDate, endDate }) {
  const followingDate = addDays(endDate, 1);
  return isFirstOfMonth(startDate) && isFirstOfMonth(followingDate)
    ? { months: moment.utc(followingDate).diff(moment.utc(startDate), 'months') }
    : { days: countDates(startDate, endDate) };
}

export function getPreviousRange(range) {
  return {
    startDate: moment.utc(range.startDate).subtract(getLength(range)).format(DATE_FORMAT),
    endDate: addDays(range.startDate, -1),
  };
}

export function getNextRange(range) {
  const startDate = addDays(range.endDate, 1);
  const followingDate = moment.utc(startDate).add(getLength(range)).format(DATE_FORMAT);
  return { startDate, endDate: addDays(followingDate, -1) };
}
