/**
 * The server-only documents behind energy reports. Each holds packed series of one period, which
 * is a YYYY-MM-DD date or a YYYY-MM month.
 * - energyShards/{period}_{shard}: {period, seriesBySite, total}, and versionsBySite for a date.
 * - energyTotals/{period}: {total}, the sum of the period's shards.
 */
import { createHash } from 'node:crypto';
import { database, getDocumentRef } from '../common/database.js';
import { decodeSnapshot } from '../common/documents.js';

/** Part of the stored format. A month's shard reaches 1 MiB at about 28,000 sites. */
export const SHARD_COUNT = 64;

export function getShard(siteId) {
  return createHash('sha256').update(siteId).digest()[0] % SHARD_COUNT;
}

export function getShardRef(orgId, period, shard) {
  return getDocumentRef(orgId, 'energyShards', `${period}_${shard}`);
}

export function getTotalRef(orgId, period) {
  return getDocumentRef(orgId, 'energyTotals', period);
}

export function getCheckpointRef() {
  return database.collection('checkpoints').doc('energyRollUp');
}

/**
 * Returns {rolledUpAt, delayedOrgs}. Every interval stored before rolledUpAt is in the roll-ups.
 * delayedOrgs maps each organisation whose roll-up failed to its own, earlier {rolledUpAt}.
 */
export function decodeCheckpoint(snapshot) {
  const { rolledUpAt = 0, delayedOrgs = {} } = decodeSnapshot(snapshot) ?? {};
  return { rolledUpAt, delayedOrgs };
}
