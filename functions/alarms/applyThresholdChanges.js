import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import pMap from 'p-map';
import {
  database,
  getCollectionRef,
  getGatewayRef,
  getOrganisationRef,
} from '../common/database.js';
import { decodeSnapshot, readDocument, readDocuments } from '../common/documents.js';
import { listAlarmChanges } from '../domain/alarms/alarmState.js';
import { applyThresholds } from '../domain/telemetry/monitoringState.js';
import { decodeReadings } from '../telemetry/readingsDocument.js';
import { getSiteContext } from '../telemetry/siteState.js';
import { updateSiteStates } from './updateSiteStates.js';

const ORGANISATION_CONCURRENCY = 4;

/** Whether the thresholds change an alarm, or readings.offlineAfterMin, which is null while offline. */
function isSiteAffected({ readings, gateway, organisation }) {
  if (gateway === null) return false;
  if (![null, organisation.offlineAfterMin].includes(readings.offlineAfterMin)) return true;
  const state = decodeReadings(readings);
  const { alarms } = applyThresholds(state, getSiteContext({ gateway, organisation }, Date.now()));
  return listAlarmChanges(state.alarms, alarms).length > 0;
}

/** A change affects few sites, so they are found without locks, and only they get a transaction. */
async function filterAffectedSites(readingsSnapshots, organisation) {
  const gatewayRefs = readingsSnapshots.map(({ id }) => getGatewayRef(id));
  const gateways = (await database.getAll(...gatewayRefs)).map(decodeSnapshot);
  return readingsSnapshots.filter((snapshot, index) =>
    isSiteAffected({ readings: decodeSnapshot(snapshot), gateway: gateways[index], organisation }),
  );
}

async function applyOrganisationThresholds(changedOrganisation) {
  const { id: orgId, thresholdsChangedAt } = changedOrganisation;
  await updateSiteStates(getCollectionRef(orgId, 'readings'), applyThresholds, (snapshots) =>
    filterAffectedSites(snapshots, changedOrganisation),
  );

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
