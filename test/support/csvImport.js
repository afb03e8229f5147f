import Papa from 'papaparse';
import { analyzeColumns } from '../../helpers/csv/convertRows';
import { guessColumns } from '../../helpers/csv/guessColumns';
import { IMPORT_KINDS } from '../../helpers/csv/importKinds';
import { parseTable } from '../../helpers/csv/parseTable';
import { planImport } from '../../helpers/csv/planImport';

/** Reads text as the import screen does, with the guessed columns. */
export function analyseText(kind, text) {
  const { fields } = IMPORT_KINDS[kind];
  const table = parseTable(text, fields);
  const columnIndexes = guessColumns(table.headers, fields);
  return { kind, table, columnIndexes, ...analyzeColumns(table, fields, columnIndexes) };
}

/** Returns the preview's entries for text. */
export function planText(kind, text, { answers = {}, sites = [], groups = [], assets = [] } = {}) {
  return planImport({ ...analyseText(kind, text), answers, fleet: { sites, groups, assets } });
}

/** Returns the rows of an exported file as objects keyed by header. */
export function parseRecords(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
