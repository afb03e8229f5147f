import { isStale } from '@mastwatch/functions/domain/siteStatus';

export const NEVER_CONNECTED_SYMBOL = {
  label: 'Never connected',
  icon: 'lan-disconnect',
  color: 'offline',
};

export function hasNeverConnected(site) {
  return site.status === 'offline' && site.lastSeenAt === null;
}

/**
 * Returns the time of site's last message, or null when the phone does not know it. The site
 * document's copy is current only while its stored status is offline, and cached readings can be
 * far older than an online site's last message.
 */
export function getLastSeenAt(site, readings, { nowMs, offlineAfterMin }) {
  const isOffline = site.status === 'offline';
  if (isOffline && site.storedStatus === 'offline') return site.lastSeenAt;
  if (!readings) return null;
  const isOutdated = !isOffline && isStale(readings.lastSeenAt, { nowMs, offlineAfterMin });
  return isOutdated ? null : readings.lastSeenAt;
}
