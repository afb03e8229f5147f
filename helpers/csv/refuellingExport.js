import { round } from 'es-toolkit';
import { formatCsv, formatCsvTime } from './formatCsv';

function createFigureColumn(header, field, decimalCount) {
  return {
    header,
    getValue: (row) => (row[field] === null ? null : round(row[field], decimalCount)),
  };
}

/** rows are the fuel plan's, with their sites. */
export function formatRefuellingCsv(rows, timeZone) {
  const columns = [
    { header: 'Group', getValue: (row) => row.groupName },
    { header: 'Site code', getValue: (row) => row.site.code },
    { header: 'Site', getValue: (row) => row.site.name },
    { header: 'Generator', getValue: (row) => row.name },
    { header: 'Serial', getValue: (row) => row.serial },
    createFigureColumn('Days until refuelling', 'daysUntilRefuelling', 1),
    createFigureColumn('To fill (L)', 'litresToFill', 0),
    createFigureColumn('Fuel level (%)', 'fuelPct', 1),
    createFigureColumn('Fuel left (L)', 'litresLeft', 0),
    createFigureColumn('Use per day (L)', 'litresPerDay', 1),
    { header: 'Level read at', getValue: (row) => formatCsvTime(row.measuredAt, timeZone) },
    { header: 'Latitude', getValue: (row) => row.site.lat },
    { header: 'Longitude', getValue: (row) => row.site.lng },
    { header: 'Address note', getValue: (row) => row.site.addressNote },
  ];
  return formatCsv(columns, rows);
}
