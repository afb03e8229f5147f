/**
 * The held polls of an instance share its listeners on gatewayChanges. A listener can stall with no
 * error, so a new one opens at intervals, and its first snapshot has any marker that was missed.
 */
import { EventEmitter, on } from 'node:events';
import { once } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { gatewayChangesRef } from '../common/gatewayChanges.js';
import { SECOND_MS } from '../domain/time.js';
import { UPDATE_OVERLAP_MS } from '../domain/timestamps.js';

export const LISTENER_ROTATION_MS = 5 * SECOND_MS;

/** A listener therefore has three rotations in which to get its first snapshot. */
const MAX_LISTENER_COUNT = 3;

/** {siteId, emitter} for each held poll. */
const subscribers = new Set();

/** {isInSync, unsubscribe}, oldest first. There are none while there is no subscriber. */
const listeners = [];
let rotationTimer = null;

/** The update time of each site's newest received marker, as text that sorts by time. */
const versionsBySiteId = new Map();

/** The instance has received every marker that was committed between its start and this time. */
let syncedUntilMs = Date.now();

function getVersion(siteId) {
  return versionsBySiteId.get(siteId) ?? '';
}

function handleMarker({ id: siteId, updateTime }) {
  const version = updateTime.valueOf();
  if (version <= getVersion(siteId)) return;
  versionsBySiteId.set(siteId, version);
  for (const subscriber of subscribers) {
    if (subscriber.siteId === siteId) subscriber.emitter.emit('change', version);
  }
}

function openListener() {
  const openedMs = Date.now();
  const since = new Date(syncedUntilMs - UPDATE_OVERLAP_MS);
  const listener = { isInSync: false };
  listener.unsubscribe = gatewayChangesRef.where('updatedAt', '>', since).onSnapshot(
    (snapshot) => {
      for (const change of snapshot.docChanges()) handleMarker(change.doc);
      listener.isInSync = true;
      syncedUntilMs = Math.max(syncedUntilMs, openedMs);
    },
    (error) => {
      listener.isInSync = false;
      logger.error('gatewayChanges listener failed', error);
    },
  );
  listeners.push(listener);
  if (listeners.length > MAX_LISTENER_COUNT) listeners.shift().unsubscribe();
}

function addSubscriber(subscriber) {
  if (subscribers.size === 0) {
    openListener();
    rotationTimer = setInterval(openListener, LISTENER_ROTATION_MS);
  }
  subscribers.add(subscriber);
}

function removeSubscriber(subscriber) {
  subscribers.delete(subscriber);
  if (subscribers.size > 0) return;
  clearInterval(rotationTimer);
  for (const listener of listeners.splice(0)) listener.unsubscribe();
}

/**
 * Yields the marker version of siteId at once and after each change, until timeoutMs has passed or
 * signal aborts. The first version is null when the instance may have missed a change.
 */
export async function* watchGatewayChanges(siteId, { timeoutMs, signal }) {
  const subscriber = { siteId, emitter: new EventEmitter() };
  const changes = on(subscriber.emitter, 'change', { close: ['close'] });
  addSubscriber(subscriber);
  const stopWatching = once(() => {
    removeSubscriber(subscriber);
    subscriber.emitter.emit('close');
  });
  const timer = setTimeout(stopWatching, timeoutMs);
  signal.addEventListener('abort', stopWatching);
  try {
    yield listeners.some(({ isInSync }) => isInSync) ? getVersion(siteId) : null;
    for await (const [version] of changes) yield version;
  } finally {
    clearTimeout(timer);
    stopWatching();
  }
}
