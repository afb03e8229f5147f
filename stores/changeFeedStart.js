/** Chooses where a change feed starts, and loads what is too large for its listener. */
import { UPDATE_OVERLAP_MS } from '@mastwatch/functions/domain/timestamps';
import { minBy } from 'es-toolkit';
import { countDocuments, fetchDocuments } from '../api/queries';
import { syncClock, useClockStore } from './clockStore';

/** A listener loads this many documents sooner than a request for the time and a query would. */
const MAX_LISTENER_DOCUMENT_COUNT = 100;

/** Returns the query of the documents updated after sinceMs, or querySpec when sinceMs is null. */
export function getFeedQuery(querySpec, sinceMs) {
  return sinceMs === null ? querySpec : { ...querySpec, filters: [['updatedAt', '>', sinceMs]] };
}

/** Returns {sinceMs, documentCount} of the whole query or, when fewer, the changes after cursorMs. */
async function findSmallestLoad(orgId, querySpec, cursorMs) {
  const countLoad = async (sinceMs) => ({
    sinceMs,
    documentCount: await countDocuments(orgId, getFeedQuery(querySpec, sinceMs)),
  });
  if (cursorMs === null) return countLoad(null);
  // The changes include cleared alarms, so they can outnumber the open ones.
  const loads = await Promise.all([countLoad(null), countLoad(cursorMs)]);
  return minBy(loads, ({ documentCount }) => documentCount);
}

/**
 * cursorMs is the sinceMs of the caller's documents, or null when it has none. Returns {documents,
 * sinceMs, isResumed}: documents and a listener from sinceMs together give every change after
 * cursorMs when isResumed, and otherwise the whole of querySpec.
 */
export async function loadFeedStart(orgId, querySpec, { cursorMs, signal }) {
  const load = await findSmallestLoad(orgId, querySpec, cursorMs);
  const isResumed = load.sinceMs !== null;
  if (load.documentCount <= MAX_LISTENER_DOCUMENT_COUNT) {
    return { documents: [], sinceMs: load.sinceMs, isResumed };
  }

  // The time is taken first, so the listener repeats whatever changes during the load.
  if (!useClockStore.getState().isSynced) await syncClock();
  const sinceMs = useClockStore.getState().nowMs - UPDATE_OVERLAP_MS;
  const documents = await fetchDocuments(orgId, getFeedQuery(querySpec, load.sinceMs), signal);
  return { documents, sinceMs, isResumed };
}
