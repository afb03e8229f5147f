import { MINUTE_MS } from '@mastwatch/functions/domain/time';

/** The calls of one run of issueGatewayKeys are seconds apart. */
const MAX_CALL_GAP_MS = 2 * MINUTE_MS;

export function listSitesWithoutKey(sites) {
  return sites.filter((site) => site.gatewayKeyIssuedAt === null);
}

/**
 * Groups the sites that have a key but have never connected by the run that issued their keys.
 * Returns [{issuedAt, sites}], newest first.
 */
export function listUnusedKeyBatches(sites) {
  const waitingSites = sites
    .filter((site) => site.gatewayKeyIssuedAt !== null && site.lastSeenAt === null)
    .sort((left, right) => left.gatewayKeyIssuedAt - right.gatewayKeyIssuedAt);

  const batches = [];
  let previousIssuedAt = -Infinity;
  for (const site of waitingSites) {
    const issuedAt = site.gatewayKeyIssuedAt;
    if (issuedAt - previousIssuedAt > MAX_CALL_GAP_MS) batches.push({ issuedAt, sites: [] });
    batches.at(-1).sites.push(site);
    previousIssuedAt = issuedAt;
  }
  return batches.reverse();
}
