import { sortByBackup } from './siteOrder';
import { isOnBattery } from './sitePower';

/** Derives Home's figures from the site documents, so that each agrees with the list that it opens. */
export function summarizeFleet(sites) {
  const statusCounts = { online: 0, alarm: 0, offline: 0 };
  const alarmCounts = { critical: 0, major: 0, minor: 0 };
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
    siteCount: sites.length,
    statusCounts,
    alarmCounts,
    lowFuelCount,
    lowHealthCount,
    batterySites: sortByBackup(batterySites),
    offlineOnBatteryCount,
  };
}
