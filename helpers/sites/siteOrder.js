/** Each sort takes sites in name order and is stable, so equal sites stay in name order. */
import { partition, range } from 'es-toolkit';
import { memoizeChunks } from '../memoizeChunks';
import { sortByNumber } from '../sortByNumber';
import { isOnBattery } from './sitePower';

export const ORDER_OPTIONS = [
  { value: 'urgency', label: 'Urgency', description: 'Most severe alarms first' },
  { value: 'name', label: 'Name', description: 'A to Z' },
  { value: 'backup', label: 'Backup time', description: 'Shortest backup first' },
  { value: 'energy', label: 'Energy today', description: 'Most consumed today first' },
];

const URGENCY_RANKS = range(5);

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

/** Lists {batterySites, otherSites} for each urgency rank. */
function groupByUrgency(sites) {
  const buckets = URGENCY_RANKS.map(() => ({ batterySites: [], otherSites: [] }));
  for (const site of sites) {
    const { batterySites, otherSites } = buckets[getUrgencyRank(site)];
    if (isOnBattery(site)) batterySites.push(site);
    else otherSites.push(site);
  }
  return buckets;
}

const groupChunksByUrgency = memoizeChunks(groupByUrgency);

/** A bucket sort, because it runs whenever one site changes. */
function sortByUrgency(sites) {
  const chunks = groupChunksByUrgency(sites);
  const sortedLists = URGENCY_RANKS.flatMap((rank) => [
    sortByBackup(chunks.flatMap((buckets) => buckets[rank].batterySites)),
    ...chunks.map((buckets) => buckets[rank].otherSites),
  ]);
  return [].concat(...sortedLists);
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
