/** Selectors over the rows of getPlanningReport. */
import { UNGROUPED_NAME } from '@mastwatch/functions/domain/schemas/group';
import { groupBy, sortBy, sumBy } from 'es-toolkit';
import moment from 'moment';
import { formatCount, formatNumber } from '../formatNumbers';
import { indexGroupNames } from '../groups';
import { sortByNumber } from '../sortByNumber';

export const URGENT_DAY_COUNT = 3;
export const DUE_SOON_DAY_COUNT = 7;

/** A battery within this many points above the low-health threshold is ageing. */
const AGEING_MARGIN_PCT = 10;
const MAX_SHOWN_DAY_COUNT = 99;

/** Adds id, site and groupName to rows, and leaves out the rows of deleted sites. */
export function joinSites(rows, { sitesById, groups }) {
  const groupNames = indexGroupNames(groups);
  return rows
    .filter((row) => sitesById.has(row.siteId))
    .map((row) => {
      const site = sitesById.get(row.siteId);
      return {
        ...row,
        id: row.assetId,
        site,
        groupName: groupNames.get(site.groupId) ?? UNGROUPED_NAME,
      };
    });
}

export function isFuelLow({ fuelPct }, { lowFuelPct }) {
  return fuelPct !== null && fuelPct < lowFuelPct;
}

/** A standby generator has no estimate, so a low tank is due whatever its use. */
export function isRefuellingDue(row, dayCount, organisation) {
  return (
    Math.floor(row.daysUntilRefuelling ?? Infinity) <= dayCount || isFuelLow(row, organisation)
  );
}

export function countUrgentGenerators(rows, organisation) {
  return rows.filter((row) => isRefuellingDue(row, URGENT_DAY_COUNT, organisation)).length;
}

/** Soonest first. A low tank counts as due within the week, however little its generator runs. */
export function sortGenerators(rows, organisation) {
  const getDayCount = (row) => {
    const dayCount = row.daysUntilRefuelling ?? Infinity;
    return isFuelLow(row, organisation) ? Math.min(dayCount, DUE_SOON_DAY_COUNT) : dayCount;
  };
  const rowsByFuel = sortByNumber(rows, (row) => row.fuelPct ?? Infinity);
  return sortByNumber(rowsByFuel, getDayCount);
}

/** Sums whole litres, so that the total agrees with the rows that are shown and exported. */
export function sumLitresToFill(rows) {
  const knownRows = rows.filter((row) => row.litresToFill !== null);
  if (knownRows.length === 0 && rows.length > 0) return null;
  return sumBy(knownRows, (row) => Math.round(row.litresToFill));
}

/** Returns {id, groupId, groupName, rows, litresToFill} for each group, most litres first. */
export function summarizeFuelByGroup(rows) {
  const rowsByGroupId = groupBy(rows, (row) => String(row.site.groupId));
  const summaries = Object.entries(rowsByGroupId).map(([id, groupRows]) => ({
    id,
    groupId: groupRows[0].site.groupId,
    groupName: groupRows[0].groupName,
    rows: groupRows,
    litresToFill: sumLitresToFill(groupRows),
  }));
  return sortBy(summaries, [(summary) => -summary.litresToFill]);
}

/** Returns {value, unit} in whole days, rounded down so that the fuel lasts at least that long. */
export function formatDayCount(dayCount) {
  if (dayCount === null) return { value: formatNumber(null), unit: '' };
  if (dayCount < 1) return { value: '<1', unit: 'day' };
  if (dayCount > MAX_SHOWN_DAY_COUNT) return { value: `${MAX_SHOWN_DAY_COUNT}+`, unit: 'days' };
  return { value: formatNumber(Math.floor(dayCount)), unit: dayCount < 2 ? 'day' : 'days' };
}

/** Lowest health first, then batteries that report none. */
export function sortBatteries(rows) {
  return sortByNumber(rows, (row) => row.healthPct ?? Infinity);
}

/** Returns low, ageing, healthy or unknown. */
export function getHealthBand({ healthPct }, { lowSohPct }) {
  if (healthPct === null) return 'unknown';
  if (healthPct < lowSohPct) return 'low';
  return healthPct < Math.min(lowSohPct + AGEING_MARGIN_PCT, 100) ? 'ageing' : 'healthy';
}

/** Formats "5 months old" or "4 years old" from two YYYY-MM-DD dates; null without installDate. */
export function formatAssetAge(installDate, date) {
  if (installDate === null) return null;
  const monthCount = moment.utc(date).diff(moment.utc(installDate), 'months');
  if (monthCount < 1) return 'New';
  const age =
    monthCount < 24
      ? formatCount(monthCount, 'month')
      : formatCount(Math.floor(monthCount / 12), 'year');
  return `${age} old`;
}
