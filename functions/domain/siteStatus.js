import { MINUTE_MS } from './time.js';

/** The monitoring fields of a site that has never reported. */
export const INITIAL_SITE_SUMMARY = {
  status: 'offline',
  lastSeenAt: null,
  powerSource: 'unknown',
  backupEndsAt: null,
  alarmCounts: { critical: 0, major: 0, minor: 0 },
  alarmCountsByType: {},
};

/** Whether timeMs is more than offlineAfterMin before nowMs. */
export function isStale(timeMs, { nowMs, offlineAfterMin }) {
  return nowMs - timeMs > offlineAfterMin * MINUTE_MS;
}

/** lastSeenAt is the readings document's, or null for a site that has never reported. */
export function isSiteOffline({ lastSeenAt, nowMs, offlineAfterMin }) {
  return lastSeenAt === null || isStale(lastSeenAt, { nowMs, offlineAfterMin });
}

export function getSiteStatus({ lastSeenAt, alarmCounts, nowMs, offlineAfterMin }) {
  if (isSiteOffline({ lastSeenAt, nowMs, offlineAfterMin })) return 'offline';
  return alarmCounts.critical + alarmCounts.major > 0 ? 'alarm' : 'online';
}
