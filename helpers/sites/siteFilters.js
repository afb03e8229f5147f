import { ALARM_TYPES, SEVERITIES } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { POWER_SOURCE_SYMBOLS, SEVERITY_SYMBOLS, SITE_STATUS_SYMBOLS } from '../../theme/symbols';
import { ALL_GROUPS, listGroupFilterOptions } from '../groups';
import { createSearchMatcher } from '../text';
import { countSiteAlarms } from './siteAlarms';
import { isOnBattery } from './sitePower';

export const ANY_ALARM = 'any';
export const ON_BATTERY = 'battery';
const UNDER_MAINTENANCE = 'maintenance';

export const NO_FILTERS = { query: '', groupId: ALL_GROUPS, status: null, alarmType: null };

export const MAINTENANCE_SYMBOL = { label: 'Under maintenance', icon: 'lock', color: 'minor' };

export const STATUS_OPTIONS = [
  { value: null, label: 'Any status', icon: 'circle-multiple-outline', color: 'textMuted' },
  ...Object.entries(SITE_STATUS_SYMBOLS).map(([status, symbol]) => ({
    ...symbol,
    value: status,
    isMatch: (site) => site.status === status,
  })),
  { ...POWER_SOURCE_SYMBOLS.battery, value: ON_BATTERY, isMatch: isOnBattery },
  {
    ...MAINTENANCE_SYMBOL,
    value: UNDER_MAINTENANCE,
    isMatch: (site) => Boolean(site.maintenanceLock),
  },
];

export const ALARM_OPTIONS = [
  { value: null, label: 'All sites' },
  { value: ANY_ALARM, label: 'Any open alarm', isMatch: (site) => countSiteAlarms(site) > 0 },
  ...SEVERITIES.map((severity) => ({
    value: severity,
    label: `${SEVERITY_SYMBOLS[severity].label} alarms`,
    isMatch: (site) => site.alarmCounts[severity] > 0,
  })),
  ...Object.entries(ALARM_TYPES).map(([type, { label }]) => ({
    value: type,
    label,
    isMatch: (site) => site.alarmCountsByType[type] > 0,
  })),
];

function findOption(options, value) {
  return options.find((option) => option.value === value);
}

/** Returns the sites that pass every filter, in their given order. */
export function filterSites(sites, { query, groupId, status, alarmType }) {
  const isSearchMatch = createSearchMatcher(query);
  const predicates = [
    groupId !== ALL_GROUPS && ((site) => site.groupId === groupId),
    findOption(STATUS_OPTIONS, status).isMatch,
    findOption(ALARM_OPTIONS, alarmType).isMatch,
    query !== '' && ((site) => isSearchMatch(site.searchText)),
  ].filter(Boolean);
  return predicates.reduce((matches, isMatch) => matches.filter(isMatch), sites);
}

/** Names each active filter in the user's words. */
export function listFilterLabels({ query, groupId, status, alarmType }, groups) {
  const groupLabel =
    findOption(listGroupFilterOptions(groups), groupId)?.label ?? 'A deleted group';
  return [
    query.trim() && `“${query.trim()}”`,
    groupId !== ALL_GROUPS && groupLabel,
    status && findOption(STATUS_OPTIONS, status).label,
    alarmType && findOption(ALARM_OPTIONS, alarmType).label,
  ].filter(Boolean);
}
