import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import pMap from 'p-map';
import { database, getCollectionRef, getOrganisationRef } from '../common/database.js';
import { readDocument, readDocuments } from '../common/documents.js';
import { applyThresholds } from '../domain/telemetry/monitoringState.js';
import { updateSiteStates } from './updateSiteStates.js';

const ORGANISATION_CONCURRENCY = 4;

async function applyOrganisationThresholds({ id: orgId, thresholdsChangedAt }) {
  await updateSiteStates(getCollectionRef(orgId, 'readings').select(), applyThresholds);

  // A change made during this run keeps its mark for the next run.
  await database.runTransaction(async (transaction) => {
    const organisation = await readDocument(getOrganisationRef(orgId), transaction);
    if (organisation?.thresholdsChangedAt !== thresholdsChangedAt) return;
    transaction.update(getOrganisationRef(orgId), { thresholdsChangedAt: null });
  });
}

/** Re-evaluates the stored readings of each organisation that has a thresholdsChangedAt. */
export const applyThresholdChanges = onSchedule(
  { schedule: 'every 1 minutes', timeoutSeconds: 300 },
  async () => {
    const dueQuery = database
      .collection('orgs')
      .where('thresholdsChangedAt', '>', Timestamp.fromMillis(0));
    await pMap(await readDocuments(dueQuery), applyOrganisationThresholds, {
      concurrency: ORGANISATION_CONCURRENCY,
      stopOnError: false,
    });
  },
);
