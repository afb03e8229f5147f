import { orderBy } from 'es-toolkit';
import Papa from 'papaparse';
import { getHeaderKey } from './guessColumns';
import { getKeywordKey } from './keywords';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 50;

function describeRow(filledCells, tableWidth, knownHeaderKeys) {
  const isWide = filledCells.length > tableWidth / 2;
  const knownKeys = new Set(
    filledCells.map(getHeaderKey).filter((key) => knownHeaderKeys.has(key)),
  );
  // A line such as "Region, North" above the table has a known name too.
  const isCaption = !isWide && knownKeys.size === 1;
  return {
    isWide,
    knownNameCount: isCaption ? 0 : knownKeys.size,
    hasSpaceAfterDelimiter:
      filledCells.length > 1 && filledCells.slice(1).every((cell) => cell.startsWith(' ')),
  };
}

function listCandidates(sampleText, delimiter, knownHeaderKeys) {
  const { data } = Papa.parse(sampleText, { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT });
  const rows = data.map((cells) => cells.filter((cell) => cell.trim() !== ''));
  const tableWidth = Math.max(...rows.map((filledCells) => filledCells.length));
  return rows.flatMap((filledCells, rowIndex) =>
    filledCells.length === 0
      ? []
      : {
          delimiter,
          rowIndex,
          tableWidth,
          ...describeRow(filledCells, tableWidth, knownHeaderKeys),
        },
  );
}

/**
 * Finds the header row and the delimiter together, because a title above the table or decimal
 * commas in it mislead a guess from cell counts alone. The header is the row with the most known
 * column names; among equals, the first row that spans the widest table.
 *
 * Returns {delimiter, rowIndex, knownNameCount, hasSpaceAfterDelimiter}, or null for blank text.
 */
export function findHeader(text, fields) {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  const knownHeaderKeys = new Set(fields.flatMap((field) => field.headerNames.map(getKeywordKey)));
  const candidates = DELIMITERS.flatMap((delimiter) =>
    listCandidates(sampleText, delimiter, knownHeaderKeys),
  );
  const criteria = ['knownNameCount', 'tableWidth', 'isWide', 'rowIndex'];
  return orderBy(candidates, criteria, ['desc', 'desc', 'desc', 'asc'])[0] ?? null;
}
