import { normalizeText } from '@mastwatch/functions/domain/normalizeText';
import { isEqual } from 'es-toolkit';
import Papa from 'papaparse';
import { CsvFileError } from './CsvFileError';
import { findHeader } from './findHeader';
import { unescapeFormula } from './formulaEscape';

const MAX_ROW_COUNT = 20_000;
const MAX_COLUMN_COUNT = 500;

function createQuoteError(lineNumber, { code }) {
  return new CsvFileError(
    `line ${lineNumber} is malformed: ${code}`,
    `Line ${lineNumber} has a quotation mark (") that is not closed where its cell ends. Correct it and choose the file again.`,
  );
}

/** Returns the header row and the non-empty rows below it, each as {lineNumber, cells}. */
function parseRows(text, { delimiter, rowIndex: headerRowIndex }) {
  const rows = [];
  let rowIndex = 0;
  let lineNumber = 1;

  function addRow({ data: cells, errors }) {
    if (errors.length > 0) throw createQuoteError(lineNumber, errors[0]);
    const rowText = cells.join('');
    if (rowIndex >= headerRowIndex && rowText.trim() !== '') rows.push({ lineNumber, cells });
    if (rows.length - 1 > MAX_ROW_COUNT) {
      throw new CsvFileError(
        `row count must be at most ${MAX_ROW_COUNT}`,
        'This file has more than 20,000 rows. Split it into smaller files.',
      );
    }
    rowIndex += 1;
    lineNumber += rowText.split('\n').length;
  }

  Papa.parse(text, { delimiter, newline: '\n', step: addRow });
  return rows;
}

/** Papa Parse recognises an opening quote only directly after the delimiter. */
function removeSpaceBeforeQuotes(text, delimiter) {
  return text.replaceAll(`${delimiter} "`, `${delimiter}"`);
}

/** Returns the trimmed, unescaped text of a cell. A row may omit its trailing empty cells. */
export function getCellText(row, columnIndex) {
  return unescapeFormula((row.cells[columnIndex] ?? '').trim());
}

/**
 * Parses CSV text as {delimiter, headers, headerRow, isHeaderKnown, rows}. Lines above the header,
 * empty rows and repeats of the header are left out. Throws a CsvFileError for an unusable file.
 */
export function parseTable(fileText, fields) {
  const text = normalizeText(fileText);
  const header = findHeader(text, fields);
  if (!header) throw new CsvFileError('file has no text', 'This file is empty.');

  const { delimiter, hasSpaceAfterDelimiter, knownNameCount } = header;
  const csvText = hasSpaceAfterDelimiter ? removeSpaceBeforeQuotes(text, delimiter) : text;
  const [headerRow, ...otherRows] = parseRows(csvText, header);
  const rows = otherRows.filter(
    ({ cells }) => cells[0] !== headerRow.cells[0] || !isEqual(cells, headerRow.cells),
  );
  if (rows.length === 0) {
    throw new CsvFileError(
      'file has no rows below its header',
      'This file has no rows below its column names.',
    );
  }
  if (headerRow.cells.length > MAX_COLUMN_COUNT) {
    throw new CsvFileError(
      `column count must be at most ${MAX_COLUMN_COUNT}, got ${headerRow.cells.length}`,
      `This file has more than ${MAX_COLUMN_COUNT} columns. Delete the ones that you do not need.`,
    );
  }
  const headers = headerRow.cells.map((_, index) => getCellText(headerRow, index));
  return { delimiter, headers, headerRow, isHeaderKnown: knownNameCount > 0, rows };
}

/** Returns table with its header row as the first data row, for a file without column names. */
export function treatHeaderAsData(table) {
  return { ...table, headers: table.headers.map(() => ''), rows: [table.headerRow, ...table.rows] };
}
