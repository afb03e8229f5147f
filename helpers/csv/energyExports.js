import { UNGROUPED_NAME } from '@mastwatch/functions/domain/schemas/group';
import { round } from 'es-toolkit';
import { SOURCE_LABELS } from '../energy/figures';
import { indexGroupNames } from '../groups';
import { formatDeletedSiteName } from '../siteNames';
import { formatCsv, formatCsvTime } from './formatCsv';

const DECIMAL_COUNT = 3;

/** A record without totals has empty cells, because a gap is not zero. */
function createFigureColumn(header, getFigure) {
  return { header, getValue: ({ totals }) => totals && round(getFigure(totals), DECIMAL_COUNT) };
}

const FIGURE_COLUMNS = [
  ...Object.entries(SOURCE_LABELS).map(([source, label]) =>
    createFigureColumn(`${label} (kWh)`, (totals) => totals.generatedKwhBySource[source]),
  ),
  createFigureColumn('Generated (kWh)', (totals) => totals.generatedKwh),
  createFigureColumn('Consumed (kWh)', (totals) => totals.consumedKwh),
  { header: 'Renewable (%)', getValue: ({ totals }) => totals?.renewablePct },
  createFigureColumn('Run hours', (totals) => totals.runHours),
  createFigureColumn('Fuel used (L)', (totals) => totals.fuelLitres),
];

const SITE_COLUMNS = [
  { header: 'Site', getValue: (record) => record.name },
  { header: 'Code', getValue: (record) => record.code },
  { header: 'Group', getValue: (record) => record.groupName },
];

/** Returns one row for each hour or day of report. */
export function formatPeriodCsv(report, { scopeName, timeZone }) {
  const timeColumn =
    report.bucketUnit === 'hour'
      ? { header: 'Hour', getValue: (bucket) => formatCsvTime(bucket.start, timeZone) }
      : { header: 'Date', getValue: (bucket) => bucket.date };
  const scopeColumn = { header: 'Sites', getValue: () => scopeName };
  return formatCsv([timeColumn, scopeColumn, ...FIGURE_COLUMNS], report.buckets);
}

/** Returns one row for each of sites, then one for each deleted site among siteTotals. */
export function formatSiteCsv(siteTotals, { sites, groups }) {
  const totalsBySiteId = new Map(siteTotals.map((totals) => [totals.siteId, totals]));
  const groupNamesById = indexGroupNames(groups);
  const siteIds = new Set(sites.map((site) => site.id));

  const siteRecords = sites.map(({ id, name, code, groupId }) => ({
    name,
    code,
    groupName: groupNamesById.get(groupId) ?? UNGROUPED_NAME,
    totals: totalsBySiteId.get(id),
  }));
  const deletedSiteRecords = siteTotals
    .filter(({ siteId }) => !siteIds.has(siteId))
    .map((totals) => ({ name: formatDeletedSiteName(totals.deletedSiteName), totals }));
  return formatCsv([...SITE_COLUMNS, ...FIGURE_COLUMNS], [...siteRecords, ...deletedSiteRecords]);
}
