/** The held polls of an instance share a few listeners on gatewayChanges. */
import { EventEmitter, on } from 'node:events';
import { once } from 'es-toolkit';
import { gatewayChangesRef } from '../common/gatewayChanges.js';
import { SECOND_MS } from '../domain/time.js';
import { UPDATE_OVERLAP_MS } from '../domain/timestamps.js';

/** A listener accepts subscribers for this long, so one that stalls is soon out of use. */
export const LISTENER_ROTATION_MS = 20 * SECOND_MS;

/** How many markers of each site this instance has received. Several listeners count one marker. */
const changeCountsBySiteId = new Map();

/** The instance has received every marker that was committed between its start and this time. */
let syncedUntilMs = Date.now();
let newestListener = null;

function getChangeCount(siteId) {
  return changeCountsBySiteId.get(siteId) ?? 0;
}

function handleSnapshot(listener, snapshot) {
  const siteIds = new Set(snapshot.docChanges().map((change) => change.doc.id));
  for (const siteId of siteIds) changeCountsBySiteId.set(siteId, getChangeCount(siteId) + 1);
  listener.isInSync = true;
  syncedUntilMs = Math.max(syncedUntilMs, listener.openedMs);
  for (const { siteId, emitter } of listener.subscribers) {
    if (siteIds.has(siteId)) emitter.emit('change', getChangeCount(siteId));
  }
}

function closeListener(listener) {
  listener.unsubscribe();
  if (listener === newestListener) newestListener = null;
}

function openListener() {
  const listener = { openedMs: Date.now(), isInSync: false, subscribers: new Set() };
  const since = new Date(syncedUntilMs - UPDATE_OVERLAP_MS);
  listener.unsubscribe = gatewayChangesRef.where('updatedAt', '>', since).onSnapshot(
    (snapshot) => handleSnapshot(listener, snapshot),
    (error) => {
      closeListener(listener);
      for (const { emitter } of listener.subscribers) emitter.emit('error', error);
    },
  );
  return listener;
}

function addSubscriber(subscriber) {
  if (!newestListener || Date.now() - newestListener.openedMs >= LISTENER_ROTATION_MS) {
    newestListener = openListener();
  }
  newestListener.subscribers.add(subscriber);
  return newestListener;
}

function removeSubscriber(listener, subscriber) {
  listener.subscribers.delete(subscriber);
  if (listener.subscribers.size === 0) closeListener(listener);
}

/**
 * Yields the change count of siteId at once and after each change, until timeoutMs has passed or
 * signal aborts. The first count is null when the instance may have missed a change.
 */
export async function* watchGatewayChanges(siteId, { timeoutMs, signal }) {
  const subscriber = { siteId, emitter: new EventEmitter() };
  const changes = on(subscriber.emitter, 'change', { close: ['close'] });
  const listener = addSubscriber(subscriber);
  const stopWatching = once(() => {
    removeSubscriber(listener, subscriber);
    subscriber.emitter.emit('close');
  });
  const timer = setTimeout(stopWatching, timeoutMs);
  signal.addEventListener('abort', stopWatching);
  try {
    yield listener.isInSync ? getChangeCount(siteId) : null;
    for await (const [changeCount] of changes) yield changeCount;
  } finally {
    clearTimeout(timer);
    stopWatching();
  }
}
