import { groupBy } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import pMap from 'p-map';
import { database, getCollectionRef } from '../common/database.js';
import { decodeSnapshot, encodeDocument, readPages } from '../common/documents.js';
import { convertIntervalsToSeries, packSeries } from '../domain/energy/series.js';
import { MAX_COMMIT_DELAY_MS } from '../domain/timestamps.js';
import { decodeCheckpoint, getCheckpointRef, getShard } from './rollUpDocuments.js';
import { writeRollUps } from './writeRollUps.js';

/** Bounds a run's memory, and the work that is lost when it times out. */
const MAX_BATCH_SIZE = 25_000;

function convertToMicroseconds({ seconds, nanoseconds }) {
  return seconds * 1e6 + nanoseconds / 1e3;
}

function convertToSiteDay(snapshot) {
  const { orgId, siteId, date, intervals } = decodeSnapshot(snapshot);
  return {
    orgId,
    siteId,
    date,
    shard: getShard(siteId),
    series: packSeries(convertIntervalsToSeries(intervals)),
    version: convertToMicroseconds(snapshot.updateTime),
  };
}

/**
 * Yields {siteDays, rolledUpAt} for the documents of intervalsQuery that changed since sinceMs.
 * rolledUpAt is where reading resumes once the batch is stored; the last batch has runStartMs.
 */
async function* readBatches(intervalsQuery, { sinceMs, runStartMs }) {
  const query = intervalsQuery
    .where('updatedAt', '>=', Timestamp.fromMillis(sinceMs - MAX_COMMIT_DELAY_MS))
    .orderBy('updatedAt');

  const siteDaysByPath = new Map();
  for await (const page of readPages(query, 1000)) {
    for (const snapshot of page.filter(({ updateTime }) => updateTime.toMillis() >= sinceMs)) {
      siteDaysByPath.set(snapshot.ref.path, convertToSiteDay(snapshot));
    }
    if (siteDaysByPath.size >= MAX_BATCH_SIZE) {
      const rolledUpAt = page.at(-1).get('updatedAt').toMillis();
      yield { siteDays: [...siteDaysByPath.values()], rolledUpAt };
      siteDaysByPath.clear();
    }
  }
  yield { siteDays: [...siteDaysByPath.values()], rolledUpAt: runStartMs };
}

function writeCheckpoint(checkpoint) {
  return getCheckpointRef().set(encodeDocument(checkpoint));
}

/** Advances checkpoint. An organisation that fails joins its delayedOrgs and holds no other back. */
async function rollUpOrganisations(checkpoint, runStartMs) {
  const rollUpOrganisation = async ([orgId, siteDays]) => {
    try {
      await writeRollUps(orgId, siteDays);
    } catch (error) {
      logger.warn(`energy roll-up of organisation ${orgId} failed`, error);
      checkpoint.delayedOrgs[orgId] ??= { rolledUpAt: checkpoint.rolledUpAt };
    }
  };

  const query = database.collectionGroup('energyIntervals');
  for await (const batch of readBatches(query, { sinceMs: checkpoint.rolledUpAt, runStartMs })) {
    const siteDaysByOrg = groupBy(batch.siteDays, ({ orgId }) => orgId);
    await pMap(Object.entries(siteDaysByOrg), rollUpOrganisation, { concurrency: 4 });
    checkpoint.rolledUpAt = batch.rolledUpAt;
    await writeCheckpoint(checkpoint);
  }
}

/** Rolls up what a delayed organisation has missed, and removes it from checkpoint.delayedOrgs. */
async function retryOrganisation(checkpoint, { orgId, runStartMs }) {
  const delayedOrg = checkpoint.delayedOrgs[orgId];
  const query = getCollectionRef(orgId, 'energyIntervals');
  for await (const batch of readBatches(query, { sinceMs: delayedOrg.rolledUpAt, runStartMs })) {
    await writeRollUps(orgId, batch.siteDays);
    delayedOrg.rolledUpAt = batch.rolledUpAt;
    await writeCheckpoint(checkpoint);
  }
  delete checkpoint.delayedOrgs[orgId];
  await writeCheckpoint(checkpoint);
}

/** Rolls up the energyIntervals documents that changed since the checkpoint. */
async function rollUpChangedDays() {
  const snapshot = await getCheckpointRef().get();
  const checkpoint = decodeCheckpoint(snapshot);
  const runStartMs = snapshot.readTime.toMillis();

  await rollUpOrganisations(checkpoint, runStartMs);
  await pMap(
    Object.keys(checkpoint.delayedOrgs),
    (orgId) => retryOrganisation(checkpoint, { orgId, runStartMs }),
    { concurrency: 1, stopOnError: false },
  );
}

export const rollUpEnergy = onSchedule(
  { schedule: 'every 3 minutes', memory: '1GiB', timeoutSeconds: 540 },
  rollUpChangedDays,
);
