import { uniq } from 'es-toolkit';
import { getCellText } from './parseTable';

const SAMPLE_ROW_COUNT = 200;
const SAMPLE_VALUE_COUNT = 2;
const MAX_EXCERPT_LENGTH = 40;

/** Returns text on one line, shortened for use in a message or a list. */
export function getExcerpt(text) {
  const line = text.slice(0, MAX_EXCERPT_LENGTH).replaceAll('\n', ' ');
  return text.length > MAX_EXCERPT_LENGTH ? `${line}…` : line;
}

export function getColumnLabel(table, columnIndex) {
  return getExcerpt(table.headers[columnIndex]) || `Column ${columnIndex + 1}`;
}

/** Returns the first few distinct values of a column as one line. */
export function getColumnSample(table, columnIndex) {
  const texts = table.rows.slice(0, SAMPLE_ROW_COUNT).map((row) => getCellText(row, columnIndex));
  const values = uniq(texts.filter((text) => text !== '')).slice(0, SAMPLE_VALUE_COUNT);
  return getExcerpt(values.join(' · ')) || 'Empty in the first rows';
}
