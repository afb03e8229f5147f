import { groupBy } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import pMap from 'p-map';
import { database } from '../common/database.js';
import { decodeSnapshot, encodeDocument, readPages } from '../common/documents.js';
import { convertIntervalsToSeries, packSeries } from '../domain/energy/series.js';
import { SECOND_MS } from '../domain/time.js';
import { getCheckpointRef, getShard } from './rollUpDocuments.js';
import { writeRollUps } from './writeRollUps.js';

/** A server timestamp is taken shortly before its write commits and becomes visible. */
const MAX_COMMIT_DELAY_MS = 15 * SECOND_MS;

/** Bounds a run's memory, and the work that is lost when it times out. */
const MAX_BATCH_SIZE = 25_000;

function toMicroseconds({ seconds, nanoseconds }) {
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
    version: toMicroseconds(snapshot.updateTime),
  };
}

async function commitBatch(siteDaysByPath, rolledUpAt) {
  const siteDaysByOrg = groupBy([...siteDaysByPath.values()], ({ orgId }) => orgId);
  await pMap(Object.entries(siteDaysByOrg), ([orgId, siteDays]) => writeRollUps(orgId, siteDays), {
    concurrency: 4,
    stopOnError: false,
  });
  await getCheckpointRef().set(encodeDocument({ rolledUpAt }));
}

/** Rolls up the energyIntervals documents that changed since the checkpoint. */
async function rollUpChangedDays() {
  const checkpoint = await getCheckpointRef().get();
  const sinceMs = decodeSnapshot(checkpoint)?.rolledUpAt ?? 0;
  const query = database
    .collectionGroup('energyIntervals')
    .where('updatedAt', '>=', Timestamp.fromMillis(sinceMs - MAX_COMMIT_DELAY_MS))
    .orderBy('updatedAt');

  const siteDaysByPath = new Map();
  for await (const page of readPages(query, 1000)) {
    for (const snapshot of page.filter(({ updateTime }) => updateTime.toMillis() >= sinceMs)) {
      siteDaysByPath.set(snapshot.ref.path, convertToSiteDay(snapshot));
    }
    if (siteDaysByPath.size >= MAX_BATCH_SIZE) {
      await commitBatch(siteDaysByPath, page.at(-1).get('updatedAt').toMillis());
      siteDaysByPath.clear();
    }
  }
  await commitBatch(siteDaysByPath, checkpoint.readTime.toMillis());
}

export const rollUpEnergy = onSchedule(
  { schedule: 'every 3 minutes', memory: '1GiB', timeoutSeconds: 540 },
  rollUpChangedDays,
);
