import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { memoize } from 'es-toolkit';
import moment from 'moment-timezone';
import Papa from 'papaparse';
import { FORMULA_PATTERN, NON_NUMERIC_FORMULA_PATTERN } from './formulaEscape';

/** Excel reads a file without this mark in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet splits unquoted text at its own list separator, which may not be the file's. */
function hasDelimiter(value) {
  return typeof value === 'string' && /[,;\t]/.test(value);
}

function formatRows(rows, options) {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { quotes: hasDelimiter, ...options })}\r\n`;
}

/**
 * Returns the CSV text of records. Each column is {header, getValue(record)}. A string stays text
 * in a spreadsheet, a number stays a number, and null or undefined is an empty cell.
 */
export function formatCsv(columns, records) {
  const headers = columns.map((column) => column.header);
  const rows = records.map((record) => columns.map((column) => column.getValue(record)));
  return formatRows([headers, ...rows], { escapeFormulae: FORMULA_PATTERN });
}

/** Returns the CSV text of rows that were read from a file, whose numbers are strings too. */
export function formatSourceRows(rows, delimiter) {
  return formatRows(rows, { escapeFormulae: NON_NUMERIC_FORMULA_PATTERN, delimiter });
}

const formatUtcOffset = memoize((offsetMin) => moment.utc(0).utcOffset(offsetMin).format('Z'));

/** Returns timeMs as ISO 8601 with the UTC offset of timeZone, or null when timeMs is missing. */
export function formatCsvTime(timeMs, timeZone) {
  if (timeMs === null || timeMs === undefined) return null;
  // Creating a moment for each cell takes seconds in a large export.
  const offsetMin = -moment.tz.zone(timeZone).utcOffset(timeMs);
  const localTime = new Date(timeMs + offsetMin * MINUTE_MS).toISOString();
  return localTime.replace(/\.\d+Z$/, formatUtcOffset(offsetMin));
}
