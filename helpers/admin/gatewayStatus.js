import { getPointDefinition } from '@mastwatch/functions/domain/points';
import { findAssetBySerial } from '@mastwatch/functions/domain/siteAssets';
import { getComparisonKey } from '@mastwatch/functions/domain/text';
import { DAY_MS, MINUTE_MS } from '@mastwatch/functions/domain/time';
import { formatCount } from '../formatNumbers';
import { formatDuration } from '../formatTimes';
import { joinDetails } from '../text';

const YEAR_MS = 365.25 * DAY_MS;

/** Returns noKey, waiting (no message since the key was issued), silent or connected. */
export function getGatewayStatus(site, readings) {
  if (site.gatewayKeyIssuedAt === null) return 'noKey';
  if (!readings || readings.lastSeenAt < site.gatewayKeyIssuedAt) return 'waiting';
  return site.status === 'offline' ? 'silent' : 'connected';
}

/** offsetMs is what the server adds to the gateway's times. */
export function describeClockOffset(offsetMs) {
  const magnitudeMs = Math.round(Math.abs(offsetMs) / MINUTE_MS) * MINUTE_MS;
  const duration =
    magnitudeMs >= YEAR_MS
      ? formatCount(Math.round(magnitudeMs / YEAR_MS), 'year')
      : formatDuration(magnitudeMs);
  return `${duration} ${offsetMs > 0 ? 'behind' : 'ahead'}`;
}

/**
 * Returns why an unmatched source still does not match: siteDeleted, unknownGateway or
 * unknownSerial; or resolved when it would match now. site is null once it has been deleted.
 */
export function getSourceStatus(source, { site, assets }) {
  if (!site) return 'siteDeleted';
  if (source.assetSerial !== null) {
    return findAssetBySerial(assets, source.assetSerial) ? 'resolved' : 'unknownSerial';
  }
  const isSiteGateway = getComparisonKey(source.gatewayId) === getComparisonKey(site.gatewayId);
  return isSiteGateway ? 'resolved' : 'unknownGateway';
}

/** Returns the wrong gatewayId that the site's key has sent since its last message, or null. */
export function findWrongGatewayId({ sources, site, readings }) {
  const source = sources.find(
    (candidate) =>
      candidate.lastSeenAt > (readings?.lastSeenAt ?? 0) &&
      getSourceStatus(candidate, { site, assets: [] }) === 'unknownGateway',
  );
  return source?.gatewayId ?? null;
}

/** Lists the entries of a site's rejectedPoints that were sent with serial. */
export function listRejectedPoints(rejectedPoints, serial) {
  const serialKey = getComparisonKey(serial);
  return rejectedPoints.filter(({ assetSerial }) => getComparisonKey(assetSerial) === serialKey);
}

/** Names a rejected point by its asset and reading where they are known, otherwise as it was sent. */
export function describeRejectedPoint({ assetSerial, point }, asset) {
  if (!asset) return joinDetails(assetSerial, point) || 'Unnamed point';
  const pointKey = getComparisonKey(point);
  const entry = asset.pointMap.find(
    ({ sourcePoint }) => getComparisonKey(sourcePoint) === pointKey,
  );
  const definition = getPointDefinition(asset.type, entry?.point ?? pointKey);
  return joinDetails(asset.name, definition?.label ?? point);
}
