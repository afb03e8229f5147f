/** Chooses where a change feed starts, and loads what is too large for its listener. */
import { UPDATE_OVERLAP_MS } from '@mastwatch/functions/domain/timestamps';
import { countDocuments, fetchDocuments } from '../api/queries';
import { syncClock, useClockStore } from './clockStore';

export const MAX_LISTENER_DOCUMENT_COUNT = 100;

/** Returns the query of the documents updated after sinceMs, or querySpec when sinceMs is null. */
export function getFeedQuery(querySpec, sinceMs) {
  return sinceMs === null ? querySpec : { ...querySpec, filters: [['updatedAt', '>', sinceMs]] };
}

/**
 * resumeMs is the sinceMs of the caller's documents, or null when it has none. Returns {documents,
 * sinceMs, isResumed}: documents and a listener from sinceMs together give every change after
 * resumeMs when isResumed, and otherwise the whole of querySpec.
 */
export async function loadFeedStart(orgId, querySpec, resumeMs) {
  const [totalCount, changedCount] = await Promise.all([
    countDocuments(orgId, querySpec),
    resumeMs === null ? Infinity : countDocuments(orgId, getFeedQuery(querySpec, resumeMs)),
  ]);
  const isResumed = changedCount < totalCount;
  const startMs = isResumed ? resumeMs : null;
  if (Math.min(totalCount, changedCount) <= MAX_LISTENER_DOCUMENT_COUNT) {
    return { documents: [], sinceMs: startMs, isResumed };
  }

  // The time is taken first, so the listener repeats whatever changes during the load.
  if (!useClockStore.getState().isSynced) await syncClock();
  const sinceMs = useClockStore.getState().nowMs - UPDATE_OVERLAP_MS;
  const documents = await fetchDocuments(orgId, getFeedQuery(querySpec, startMs));
  return { documents, sinceMs, isResumed };
}
