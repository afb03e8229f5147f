/**
 * A period is {unit, date}, where unit is day, week or month and date lies in it, or null to follow
 * today; or {unit: 'custom', startDate, endDate}.
 */
import { getMonth, getPreviousRange } from '@mastwatch/functions/domain/energy/dateRanges';
import { addDays, countDates, DATE_FORMAT } from '@mastwatch/functions/domain/time';
import moment from 'moment-timezone';
import { formatDate } from '../formatTimes';

export const TODAY_PERIOD = { unit: 'day', date: null };

const MOMENT_UNITS = { day: 'day', week: 'isoWeek', month: 'month' };
const MAX_ABBREVIATED_DAY_COUNT = 31;

/** Returns the {startDate, endDate} of period. */
export function getPeriodRange(period, today) {
  if (period.unit === 'custom') return { startDate: period.startDate, endDate: period.endDate };
  const day = moment.utc(period.date ?? today);
  return {
    startDate: day.startOf(MOMENT_UNITS[period.unit]).format(DATE_FORMAT),
    endDate: day.endOf(MOMENT_UNITS[period.unit]).format(DATE_FORMAT),
  };
}

/** Returns the period of unit at the start of range, or the running one when range has today. */
export function createPeriod(unit, range, today) {
  if (unit === 'custom') return { unit, ...range };
  return { unit, date: range.endDate >= today ? null : range.startDate };
}

/** Formats "Tue 5 Jan", "4 – 10 Jan" or "28 Dec – 3 Jan", with the year unless it is today's. */
export function formatDateRange({ startDate, endDate }, today) {
  if (countDates(startDate, endDate) > MAX_ABBREVIATED_DAY_COUNT) {
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }
  const year = endDate.slice(0, 4) === today.slice(0, 4) ? '' : ' YYYY';
  if (startDate === endDate) return formatDate(endDate, `ddd D MMM${year}`);
  const startPattern = getMonth(startDate) === getMonth(endDate) ? 'D' : 'D MMM';
  return `${formatDate(startDate, startPattern)} – ${formatDate(endDate, `D MMM${year}`)}`;
}

export function formatPeriodTitle(unit, range, today) {
  if (unit === 'month') return formatDate(range.startDate, 'MMMM YYYY');
  if (unit === 'day' && range.startDate === today) return 'Today';
  if (unit === 'day' && range.startDate === addDays(today, -1)) return 'Yesterday';
  return formatDateRange(range, today);
}

/** Returns "previous week", or "previous period" for custom dates. */
export function getPreviousPeriodName(unit) {
  return `previous ${unit === 'custom' ? 'period' : unit}`;
}

/** Lists the ranges of unit from today's back to the one that contains earliestDate. */
export function listPeriodRanges(unit, { today, earliestDate }) {
  const ranges = [getPeriodRange({ unit, date: null }, today)];
  while (ranges.at(-1).startDate > earliestDate) ranges.push(getPreviousRange(ranges.at(-1)));
  return ranges;
}
