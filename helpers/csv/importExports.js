/** The files that follow an import. */
import { formatCsv, formatSourceRows } from './formatCsv';
import { getCellText } from './parseTable';

const KEY_COLUMNS = [
  { header: 'Site code', getValue: ({ site }) => site.code },
  { header: 'Site name', getValue: ({ site }) => site.name },
  { header: 'Gateway ID', getValue: ({ site }) => site.gatewayId },
  { header: 'Gateway key', getValue: ({ gatewayKey }) => gatewayKey },
];

/** Keeps the columns and the delimiter of table, so that the corrected file imports the same way. */
export function formatRefusedRowsCsv(table, refusedEntries) {
  const rows = refusedEntries.map(({ row, reason }) => [
    row.lineNumber,
    reason,
    ...row.cells.map((_, index) => getCellText(row, index)),
  ]);
  return formatSourceRows([['Line', 'Reason', ...table.headers], ...rows], table.delimiter);
}

/** Each of keys is {site, gatewayKey}. */
export function formatKeysCsv(keys) {
  return formatCsv(KEY_COLUMNS, keys);
}
