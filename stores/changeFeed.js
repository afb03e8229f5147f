/**
 * After every snapshot of any listener, the Firestore SDK visits each document of each open query,
 * so a listener that holds thousands slows the whole app. Once such a listener is in sync, it is
 * replaced by one that holds only the recently updated documents.
 */
import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { watchQueryChanges } from '../api/documents';
import { useClockStore } from './clockStore';

const MAX_IDLE_DOCUMENT_COUNT = 100;

/** A write's updatedAt precedes its commit, so successive listeners overlap by this much. */
export const OVERLAP_MS = 30 * SECOND_MS;

/**
 * Like watchQueryChanges, for a collection whose every write sets updatedAt. After a replacement,
 * the changes include documents that do not match querySpec's filters, and may omit deletions.
 */
export function watchChangeFeed(orgId, querySpec, { onData, onInterrupted, onError }) {
  let current = openSubscription(querySpec.filters);
  let successor = null;

  function openSubscription(filters) {
    const subscription = { isInSync: false, updateTimesById: new Map() };
    subscription.unsubscribe = watchQueryChanges(
      orgId,
      { ...querySpec, filters },
      {
        onData: (changes) => {
          subscription.isInSync = true;
          for (const [id, document] of changes) {
            if (document) subscription.updateTimesById.set(id, document.updatedAt);
            else subscription.updateTimesById.delete(id);
          }
          onData(changes);
        },
        onInterrupted: () => {
          subscription.isInSync = false;
          if (subscription === current) onInterrupted();
        },
        onError,
      },
    );
    return subscription;
  }

  function handleClockTick({ nowMs, isSynced: isClockSynced }) {
    // The old listener closes only now, so no write falls between the two.
    if (successor?.isInSync) {
      current.unsubscribe();
      current = successor;
      successor = null;
    }
    if (successor || !current.isInSync || !isClockSynced) return;
    const sinceMs = nowMs - OVERLAP_MS;
    const idleTimes = [...current.updateTimesById.values()].filter((timeMs) => timeMs <= sinceMs);
    if (idleTimes.length > MAX_IDLE_DOCUMENT_COUNT)
      successor = openSubscription([['updatedAt', '>', sinceMs]]);
  }

  const unsubscribeClock = useClockStore.subscribe(handleClockTick);
  return () => {
    unsubscribeClock();
    current.unsubscribe();
    successor?.unsubscribe();
  };
}
