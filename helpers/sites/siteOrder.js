/** Each sort takes sites in name order and is stable, so equal sites stay in name order. */
import { partition } from 'es-toolkit';
import { sortByNumber } from '../sortByNumber';
import { isOnBattery } from './sitePower';

export const ORDER_OPTIONS = [
  { value: 'urgency', label: 'Urgency', description: 'Most severe alarms first' },
  { value: 'name', label: 'Name', description: 'A to Z' },
  { value: 'backup', label: 'Backup time', description: 'Shortest backup first' },
  { value: 'energy', label: 'Energy today', description: 'Most consumed today first' },
];

const URGENCY_RANK_COUNT = 5;

/** A silent site ranks with the major alarm that the next sweep raises for it. */
function getUrgencyRank({ alarmCounts, status, lastSeenAt }) {
  if (alarmCounts.critical > 0) return 0;
  if (status === 'offline') return lastSeenAt === null ? 4 : 1;
  if (alarmCounts.major > 0) return 1;
  return alarmCounts.minor > 0 ? 2 : 3;
}

/** Sorts sites on battery first: the shortest backup time, then those without an estimate. */
export function sortByBackup(sites) {
  const [batterySites, otherSites] = partition(sites, isOnBattery);
  const [estimatedSites, unestimatedSites] = partition(
    batterySites,
    (site) => site.backupEndsAt !== null,
  );
  return estimatedSites
    .sort((left, right) => left.backupEndsAt - right.backupEndsAt)
    .concat(unestimatedSites, otherSites);
}

/** A bucket sort, because it runs over the whole fleet whenever one site changes. */
function sortByUrgency(sites) {
  const buckets = Array.from({ length: URGENCY_RANK_COUNT }, () => []);
  for (const site of sortByBackup(sites)) buckets[getUrgencyRank(site)].push(site);
  return [].concat(...buckets);
}

function sortByEnergy(sites, totalsBySiteId) {
  return sortByNumber(sites, (site) => -(totalsBySiteId?.get(site.id)?.consumedKwh ?? -1));
}

/** totalsBySiteId maps each siteId to today's energy totals, once they have loaded. */
export function sortSites(sites, order, totalsBySiteId) {
  if (order === 'urgency') return sortByUrgency(sites);
  if (order === 'backup') return sortByBackup(sites);
  if (order === 'energy') return sortByEnergy(sites, totalsBySiteId);
  return sites;
}

export function findOrderOption(order) {
  return ORDER_OPTIONS.find((option) => option.value === order);
}
