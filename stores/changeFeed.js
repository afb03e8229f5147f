/**
 * A Firestore listener loads documents slowly, and after every snapshot the SDK visits each
 * document of each open query. So a large collection is loaded without a listener, and followed by
 * one that holds only its recently updated documents.
 *
 * A cursor is {sinceMs, expiresMs}. Its holder has every write whose updatedAt is at most sinceMs.
 */
import { DAY_MS } from '@mastwatch/functions/domain/time';
import { UPDATE_OVERLAP_MS } from '@mastwatch/functions/domain/timestamps';
import { noop } from 'es-toolkit';
import { watchQueryChanges } from '../api/documents';
import { getFeedQuery, loadFeedStart } from './changeFeedStart';
import { getServerNowMs, useClockStore } from './clockStore';
import { reportSessionError } from './sessionErrors';

export const MAX_IDLE_DOCUMENT_COUNT = 10;

/** A collection is loaded whole this often. It must be shorter than a tombstone's 30 days. */
const CURSOR_TTL_MS = 7 * DAY_MS;

export function isCursorExpired(cursor) {
  return cursor.expiresMs <= getServerNowMs();
}

/** A successor reads the recent documents again, so it waits until the idle ones outnumber them. */
function needsSuccessor({ updateTimesById }, sinceMs) {
  const idleCount = [...updateTimesById.values()].filter((timeMs) => timeMs <= sinceMs).length;
  const recentCount = updateTimesById.size - idleCount;
  return idleCount > Math.max(MAX_IDLE_DOCUMENT_COUNT, recentCount);
}

/** Listens from initialSinceMs, and replaces the listener whenever it holds too many documents. */
function watchRecentChanges({ orgId, querySpec, initialSinceMs }, listener) {
  let current = openSubscription(initialSinceMs);
  let successor = null;

  function openSubscription(sinceMs) {
    const subscription = { sinceMs, isInSync: false, updateTimesById: new Map() };
    subscription.unsubscribe = watchQueryChanges(orgId, getFeedQuery(querySpec, sinceMs), {
      onData: (changes) => {
        subscription.isInSync = true;
        for (const [id, document] of changes) {
          if (document) subscription.updateTimesById.set(id, document.updatedAt);
          else subscription.updateTimesById.delete(id);
        }
        listener.onData(changes, current.sinceMs);
      },
      onInterrupted: () => {
        subscription.isInSync = false;
        if (subscription === current) listener.onInterrupted();
      },
      onError: (error) => {
        subscription.isInSync = false;
        listener.onError(error);
      },
    });
    return subscription;
  }

  function handleClockTick({ nowMs, isSynced: isClockSynced }) {
    if (!current.isInSync) return;
    // The old listener closes only now, so no write falls between the two.
    if (successor?.isInSync) {
      current.unsubscribe();
      current = successor;
      successor = null;
      listener.onData(new Map(), current.sinceMs);
    }
    if (successor || !isClockSynced) return;
    const sinceMs = nowMs - UPDATE_OVERLAP_MS;
    if (needsSuccessor(current, sinceMs)) successor = openSubscription(sinceMs);
  }

  const unsubscribeClock = useClockStore.subscribe(handleClockTick);
  return () => {
    unsubscribeClock();
    current.unsubscribe();
    successor?.unsubscribe();
  };
}

/**
 * Like watchQueryChanges, for a collection whose every write sets updatedAt. cursor, which may be
 * null, is that of the caller's documents.
 *
 * onData receives {changes, isReplacement, cursor}. With isReplacement, the changes replace the
 * caller's documents. They can include documents outside querySpec's filters, and omit deletions.
 */
export function watchChangeFeed({ orgId, querySpec, cursor }, { onData, ...listener }) {
  const cursorMs = cursor && !isCursorExpired(cursor) ? cursor.sinceMs : null;
  const abortController = new AbortController();
  const { signal } = abortController;
  let unsubscribe = noop;

  function startListening({ documents, sinceMs: initialSinceMs, isResumed }) {
    if (signal.aborted) return;
    let expiresMs = isResumed ? cursor.expiresMs : null;
    let loadedEntries = documents.map((document) => [document.id, document]);
    let isReplacement = !isResumed;

    function handleChanges(changes, sinceMs) {
      if (sinceMs !== null) expiresMs ??= sinceMs + CURSOR_TTL_MS;
      onData({
        changes: new Map([...loadedEntries, ...changes]),
        isReplacement,
        cursor: sinceMs === null ? null : { sinceMs, expiresMs },
      });
      loadedEntries = [];
      isReplacement = false;
    }

    const feed = { orgId, querySpec, initialSinceMs };
    unsubscribe = watchRecentChanges(feed, { ...listener, onData: handleChanges });
  }

  /** The listener then loads everything. It is slower, but retries and reports a refusal itself. */
  function handleLoadError(error) {
    if (!signal.aborted) reportSessionError(error);
    return { documents: [], sinceMs: cursorMs, isResumed: cursorMs !== null };
  }

  loadFeedStart(orgId, querySpec, { cursorMs, signal }).catch(handleLoadError).then(startListening);
  return () => {
    abortController.abort();
    unsubscribe();
  };
}
