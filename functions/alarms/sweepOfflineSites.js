import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import pMap from 'p-map';
import { database } from '../common/database.js';
import { readDocuments } from '../common/documents.js';
import { updateOfflineAlarm } from '../domain/telemetry/monitoringState.js';
import { MINUTE_MS } from '../domain/time.js';
import { updateSiteStates } from './updateSiteStates.js';

function queryReadings() {
  return database.collectionGroup('readings').select('offlineAfterMin', 'lastSeenAt');
}

/** Reads the longest-silent site of the next higher offlineAfterMin in use; null after the last. */
async function readLongestSilence(previousOfflineAfterMin) {
  const query = queryReadings()
    .where('offlineAfterMin', '>', previousOfflineAfterMin)
    .orderBy('offlineAfterMin')
    .orderBy('lastSeenAt');
  const [readings = null] = await readDocuments(query.limit(1));
  return readings;
}

/** Yields a query of the overdue sites for each offlineAfterMin that has any. */
async function* listDueQueries() {
  let readings = await readLongestSilence(0);
  while (readings) {
    const { offlineAfterMin, lastSeenAt } = readings;
    const cutoffMs = Date.now() - offlineAfterMin * MINUTE_MS;
    if (lastSeenAt < cutoffMs) {
      yield queryReadings()
        .where('offlineAfterMin', '==', offlineAfterMin)
        .where('lastSeenAt', '<', Timestamp.fromMillis(cutoffMs))
        .orderBy('lastSeenAt');
    }
    readings = await readLongestSilence(offlineAfterMin);
  }
}

/**
 * Raises offline for each site that has been silent for its organisation's offlineAfterMin. With
 * nothing due it costs one read per distinct offlineAfterMin, whatever the number of organisations.
 */
export const sweepOfflineSites = onSchedule(
  { schedule: 'every 1 minutes', timeoutSeconds: 300 },
  async () => {
    await pMap(listDueQueries(), (dueQuery) => updateSiteStates(dueQuery, updateOfflineAlarm), {
      concurrency: 1,
      stopOnError: false,
    });
  },
);
