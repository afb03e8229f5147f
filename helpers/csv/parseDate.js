import { addDays, isValidDate } from '@mastwatch/functions/domain/time';
import moment from 'moment';

/** The indexes of [year, month, day] among a date's three parts. */
const PART_INDEXES_BY_ORDER = { dayFirst: [2, 1, 0], monthFirst: [2, 0, 1], yearFirst: [0, 1, 2] };

export const DATE_ORDERS = Object.keys(PART_INDEXES_BY_ORDER);

/** Spreadsheets count days from this date. The pattern covers the years 1982 to 2064. */
const SERIAL_EPOCH_DATE = '1899-12-30';
const SERIAL_PATTERN = /^[3-5]\d{4}([.,]\d+)?$/;

const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const TIME_PATTERN = /[t\s]\d{1,2}:\d\d.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b/;
const SEPARATOR_PATTERN = /[\s,./–-]+/;
const MONTH_NAMES = moment.months().map((name) => name.toLowerCase());

function splitDate(text) {
  return text
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(COMPACT_PATTERN, '$1-$2-$3')
    .split(SEPARATOR_PATTERN)
    .filter((part) => part !== '');
}

function expandYear(part) {
  return /^\d\d$/.test(part) ? moment.parseTwoDigitYear(part) : part;
}

function expandMonth(part) {
  const index = part.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(part));
  return (index === -1 ? part : String(index + 1)).padStart(2, '0');
}

/**
 * Returns the YYYY-MM-DD date that text means in each of DATE_ORDERS, or null for an order in
 * which it is not a date. A time of day is ignored.
 */
export function listDateInterpretations(text) {
  if (SERIAL_PATTERN.test(text)) {
    const date = addDays(SERIAL_EPOCH_DATE, Number.parseInt(text, 10));
    return DATE_ORDERS.map(() => date);
  }
  const parts = splitDate(text);
  if (parts.length !== 3) return DATE_ORDERS.map(() => null);

  const dates = Object.values(PART_INDEXES_BY_ORDER).map((partIndexes) => {
    const [year, month, day] = partIndexes.map((index) => parts[index]);
    const date = `${expandYear(year)}-${expandMonth(month)}-${day.padStart(2, '0')}`;
    return isValidDate(date) ? date : null;
  });
  // A month name or a leading four-digit year reads the same in every locale.
  const isSelfDescribing = parts[0].length > 2 || parts[1].length > 2;
  return isSelfDescribing ? dates.map(() => dates.find(Boolean) ?? null) : dates;
}
