import { collection, getAggregateFromServer, getFirestore, sum } from 'firebase/firestore';
import { getOrganisationPath } from './documents';
import { applyTimeout } from './timeout';

/** Sums the sites' counters on the server, which costs one read for each 1,000 of them. */
export async function fetchUnmatchedCount(orgId) {
  const counters = collection(getFirestore(), getOrganisationPath(orgId, 'unmatchedMessages'));
  const snapshot = await applyTimeout(
    getAggregateFromServer(counters, { messageCount: sum('messageCount') }),
  );
  return snapshot.data().messageCount;
}
