/**
 * Converts a parsed table to the rows of importSites or importAssets.
 *
 * An import field has key, label and headerNames, and may have:
 * - isRequired: the import cannot start without its column.
 * - defaultText: what the user reads while it has no column.
 * - headerPattern and excludes: see guessColumns.js.
 * - isSiteCode, isIdentifier: the cell is a code, or other text that must be exact.
 * - ignoresPlaceholders: a text cell such as "n/a" is empty, because it would name another record.
 * - notation: a notation of notations.js; its parser then gets column.getNotatedValue.
 * - parse(text, column): returns row values, or null for text that is refused with hint. Without
 *   it the cell is text.
 */
import { groupBy, mapValues, memoize } from 'es-toolkit';
import { getExcerpt } from './describeColumns';
import { interpretTexts } from './notations';
import { getHeaderUnit } from './parseQuantity';
import { getCellText } from './parseTable';
import { replaceForbiddenCharacters } from './siteCodes';

const NO_VALUE_PATTERN = /^([-–—]+|n\/?a|null|nil|tb[cd]|unknown)$/i;
/** Narrower than NO_VALUE_PATTERN, because "NA" and "Unknown" can be real names. */
const PLACEHOLDER_PATTERN = /^([-–—]+|n\/a|null|tb[cd])$/i;
const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|ERROR|SPILL)!|#+)$/;
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d\d$/;
const TOTALS_ROW_PATTERN = /^(grand |sub-?)?totals?:?( [\d\s.,-]*)?$/i;
const SHIFTED_CELLS_REASON =
  'This row has more cells than there are columns. Remove the extra separator, or put quotation marks around the value that holds it.';

function listMatchedFields(fields, columnIndexes) {
  return fields.filter((field) => field.key in columnIndexes);
}

function listColumnTexts(table, fields, columnIndexes) {
  return fields.flatMap(({ key }) => table.rows.map((row) => getCellText(row, columnIndexes[key])));
}

/**
 * Examines the matched columns. Returns {notations, forbiddenCodes}: interpretTexts' result for
 * each notation in use, and the site codes that hold forbidden characters.
 */
export function analyzeColumns(table, fields, columnIndexes) {
  const matchedFields = listMatchedFields(fields, columnIndexes);
  const notatedFields = matchedFields.filter((field) => field.notation);
  const codeFields = matchedFields.filter((field) => field.isSiteCode);
  return {
    notations: mapValues(
      groupBy(notatedFields, (field) => field.notation),
      (group, name) =>
        interpretTexts(name, listColumnTexts(table, group, columnIndexes), table.delimiter),
    ),
    forbiddenCodes: listColumnTexts(table, codeFields, columnIndexes).filter(
      (code) => replaceForbiddenCharacters(code) !== code,
    ),
  };
}

function refuseCell(field, text, explanation) {
  return { reason: `${field.label} “${getExcerpt(text)}” ${explanation}` };
}

function isEmptyCell(text, field) {
  if (text === '') return true;
  if (field.parse) return NO_VALUE_PATTERN.test(text);
  return Boolean(field.ignoresPlaceholders) && PLACEHOLDER_PATTERN.test(text);
}

/** Returns {values} or {reason}. An empty cell has no values, so the stored value stays. */
function convertCell(text, field, column) {
  if (isEmptyCell(text, field)) {
    return field.isRequired ? { reason: `${field.label} is empty.` } : { values: {} };
  }
  if (SPREADSHEET_ERROR_PATTERN.test(text)) {
    return refuseCell(field, text, 'is a spreadsheet error. Correct the cell or empty it.');
  }
  if ((field.isIdentifier || field.isSiteCode) && ROUNDED_NUMBER_PATTERN.test(text)) {
    return refuseCell(field, text, 'was rounded by the spreadsheet. Format the column as text.');
  }
  if (field.isSiteCode && column.replacesForbiddenCharacters) {
    return { values: { [field.key]: replaceForbiddenCharacters(text) } };
  }
  const values = field.parse ? field.parse(text, column) : { [field.key]: text };
  return values ? { values } : refuseCell(field, text, `cannot be read. ${field.hint}`);
}

function createCellConverter(field, { table, columnIndexes, notations, answers }) {
  const columnIndex = columnIndexes[field.key];
  const header = table.headers[columnIndex];
  const column = {
    header,
    headerUnit: getHeaderUnit(header),
    replacesForbiddenCharacters: answers.replacesForbiddenCharacters,
    getNotatedValue: (text) => notations[field.notation].getValue(text, answers[field.notation]),
  };
  const convertText = memoize((text) => convertCell(text, field, column));
  return { field, convert: (row) => convertText(getCellText(row, columnIndex)) };
}

function convertCells(row, cellConverters) {
  const values = {};
  for (const { field, convert } of cellConverters) {
    const cell = convert(row);
    if (cell.reason) return { values, reason: cell.reason };
    // An earlier cell may have set this field too, as "16 kVA" sets the unit.
    const earlierValue = values[field.key];
    const value = cell.values[field.key] ?? earlierValue;
    if (earlierValue !== undefined && value !== earlierValue) {
      return {
        values,
        reason: `${field.label} is given as both “${earlierValue}” and “${value}”.`,
      };
    }
    Object.assign(values, cell.values);
  }
  return { values, reason: null };
}

/** A totals row has its label and nothing but figures. */
function isTotalsRow({ cells }) {
  return TOTALS_ROW_PATTERN.test(cells.join(' ').trim());
}

/**
 * Returns a function from a row of table to {values, reason}. reason is null unless the row is
 * refused. answers holds the user's choice for each notation, and replacesForbiddenCharacters.
 */
export function createRowConverter({ fields, ...options }) {
  const cellConverters = listMatchedFields(fields, options.columnIndexes).map((field) =>
    createCellConverter(field, options),
  );
  const columnCount = options.table.headers.length;

  return (row) => {
    // Even an empty extra cell may mean that an unquoted delimiter has shifted the others.
    if (row.cells.length > columnCount) return { values: {}, reason: SHIFTED_CELLS_REASON };
    if (isTotalsRow(row)) return { values: {}, reason: 'This is a totals row.' };
    return convertCells(row, cellConverters);
  };
}
