import { getKeywordKey, normalizeWords } from './keywords';

const BRACKETED_PATTERN = /\([^()]*\)|\[[^[\]]*\]/g;

/** Returns the keyword key of header without notes such as "(optional)" or "[kW]". */
export function getHeaderKey(header) {
  return getKeywordKey(header.normalize('NFKC').replace(BRACKETED_PATTERN, ''));
}

/**
 * Returns columnIndexes with field.key set to columnIndex, or removed when columnIndex is null.
 * The fields that field.excludes are removed, because they would set the same values.
 */
export function setColumnIndex(columnIndexes, field, columnIndex) {
  const removedKeys = columnIndex === null ? [field.key] : (field.excludes ?? []);
  const entries = Object.entries({ ...columnIndexes, [field.key]: columnIndex });
  return Object.fromEntries(entries.filter(([key]) => !removedKeys.includes(key)));
}

/**
 * Guesses the column of each field and returns {fieldKey: columnIndex}. A field's headerNames, in
 * their order, outrank any headerPattern. A column is given to one field at most.
 */
export function guessColumns(headers, fields) {
  const headerKeys = headers.map(getHeaderKey);
  const headerWords = headers.map(normalizeWords);
  const columnIndexes = {};

  function assignFirstMatch(field, isMatch) {
    if ([field.key, ...(field.excludes ?? [])].some((key) => key in columnIndexes)) return;
    const usedIndexes = Object.values(columnIndexes);
    const match = headers.findIndex((_, index) => isMatch(index) && !usedIndexes.includes(index));
    if (match !== -1) columnIndexes[field.key] = match;
  }

  for (const field of fields) {
    for (const nameKey of field.headerNames.map(getKeywordKey)) {
      assignFirstMatch(field, (index) => headerKeys[index] === nameKey);
    }
  }
  for (const field of fields.filter(({ headerPattern }) => headerPattern)) {
    assignFirstMatch(field, (index) => field.headerPattern.test(headerWords[index]));
  }
  return columnIndexes;
}
