import { EventEmitter, on } from 'node:events';
import { once } from 'es-toolkit';
import { decodeSnapshot } from '../common/documents.js';

/** The time that each successive listener gets to deliver its first snapshot. */
const FIRST_SNAPSHOT_TIMEOUTS_MS = [300, 1000, 3000];

/**
 * Emits "document" on emitter for each version of documentRef, and returns the unsubscribe
 * function. A listener whose stream fails at its start reports nothing while the SDK backs off
 * for up to a minute, so a listener without a first snapshot is replaced.
 */
function subscribeWithRetry(documentRef, emitter) {
  let unsubscribe;
  let retryTimer;

  function subscribe(attemptIndex) {
    unsubscribe = documentRef.onSnapshot(
      (snapshot) => {
        clearTimeout(retryTimer);
        emitter.emit('document', decodeSnapshot(snapshot));
      },
      (error) => emitter.emit('error', error),
    );
    if (attemptIndex === FIRST_SNAPSHOT_TIMEOUTS_MS.length) return;
    retryTimer = setTimeout(() => {
      unsubscribe();
      subscribe(attemptIndex + 1);
    }, FIRST_SNAPSHOT_TIMEOUTS_MS[attemptIndex]);
  }

  subscribe(0);
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

/**
 * Yields the document at documentRef, or null, at its first snapshot and after each change, until
 * timeoutMs has passed or signal aborts.
 */
export async function* watchDocument(documentRef, { timeoutMs, signal }) {
  const emitter = new EventEmitter();
  const unsubscribe = subscribeWithRetry(documentRef, emitter);
  const stopWatching = once(() => {
    unsubscribe();
    emitter.emit('close');
  });
  const timer = setTimeout(stopWatching, timeoutMs);
  signal.addEventListener('abort', stopWatching);
  try {
    for await (const [document] of on(emitter, 'document', { close: ['close'] })) yield document;
  } finally {
    clearTimeout(timer);
    stopWatching();
  }
}
