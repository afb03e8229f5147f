import { EventEmitter, on } from 'node:events';
import { once } from 'es-toolkit';
import { decodeSnapshot } from '../common/documents.js';

/**
 * Yields the document at documentRef, or null, at its first snapshot and after each change, until
 * timeoutMs has passed or signal aborts.
 */
export async function* watchDocument(documentRef, { timeoutMs, signal }) {
  const emitter = new EventEmitter();
  const unsubscribe = documentRef.onSnapshot(
    (snapshot) => emitter.emit('document', decodeSnapshot(snapshot)),
    (error) => emitter.emit('error', error),
  );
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
