import { INITIAL_SITE_SUMMARY } from '@mastwatch/functions/domain/siteStatus';
import { mapValues, sumBy } from 'es-toolkit';
import { memoizeChunks } from '../memoizeChunks';
import { sortByBackup } from './siteOrder';
import { isOnBattery } from './sitePower';

const NO_STATUS_COUNTS = { online: 0, alarm: 0, offline: 0 };
const NO_ALARM_COUNTS = INITIAL_SITE_SUMMARY.alarmCounts;

function countSites(sites) {
  const statusCounts = { ...NO_STATUS_COUNTS };
  const alarmCounts = { ...NO_ALARM_COUNTS };
  const batterySites = [];
  let lowFuelCount = 0;
  let lowHealthCount = 0;
  let offlineOnBatteryCount = 0;

  for (const site of sites) {
    statusCounts[site.status] += 1;
    alarmCounts.critical += site.alarmCounts.critical;
    alarmCounts.major += site.alarmCounts.major;
    alarmCounts.minor += site.alarmCounts.minor;
    lowFuelCount += site.alarmCountsByType.low_fuel ?? 0;
    lowHealthCount += site.alarmCountsByType.low_soh ?? 0;
    if (isOnBattery(site)) batterySites.push(site);
    else if (site.powerSource === 'battery') offlineOnBatteryCount += 1;
  }

  return {
    statusCounts,
    alarmCounts,
    lowFuelCount,
    lowHealthCount,
    batterySites,
    offlineOnBatteryCount,
  };
}

const countChunks = memoizeChunks(countSites);

/** Derives Home's figures from the site documents, so that each agrees with the list that it opens. */
export function summarizeFleet(sites) {
  const chunks = countChunks(sites);
  return {
    siteCount: sites.length,
    statusCounts: mapValues(NO_STATUS_COUNTS, (_count, status) =>
      sumBy(chunks, (chunk) => chunk.statusCounts[status]),
    ),
    alarmCounts: mapValues(NO_ALARM_COUNTS, (_count, severity) =>
      sumBy(chunks, (chunk) => chunk.alarmCounts[severity]),
    ),
    lowFuelCount: sumBy(chunks, (chunk) => chunk.lowFuelCount),
    lowHealthCount: sumBy(chunks, (chunk) => chunk.lowHealthCount),
    batterySites: sortByBackup(chunks.flatMap((chunk) => chunk.batterySites)),
    offlineOnBatteryCount: sumBy(chunks, (chunk) => chunk.offlineOnBatteryCount),
  };
}
