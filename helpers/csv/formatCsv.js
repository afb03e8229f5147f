import moment from 'moment-timezone';
import Papa from 'papaparse';
import { FORMULA_PATTERN } from './formulaEscape';

/** Excel reads a file without this mark in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet whose list separator is not the comma splits unquoted text at these. */
function hasOtherDelimiter(value) {
  return typeof value === 'string' && /[;\t]/.test(value);
}

/**
 * Returns the CSV text of records. Each column is {header, getValue(record)}. A string stays text
 * in a spreadsheet, a number stays a number, and null or undefined is an empty cell.
 */
export function formatCsv(columns, records) {
  const headers = columns.map((column) => column.header);
  const rows = records.map((record) => columns.map((column) => column.getValue(record)));
  const text = Papa.unparse([headers, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
    quotes: hasOtherDelimiter,
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Returns timeMs as ISO 8601 with the UTC offset of timeZone, or null when timeMs is missing. */
export function formatCsvTime(timeMs, timeZone) {
  if (timeMs === null || timeMs === undefined) return null;
  return moment.tz(timeMs, timeZone).format('YYYY-MM-DD[T]HH:mm:ssZ');
}
