/**
 * Firestore listeners. Documents come back as {id, …fields} with times in epoch milliseconds, and
 * with isPending while the server has not confirmed this phone's own write.
 *
 * Listeners take {onData, onError, onInterrupted?}. Only snapshots that the server has confirmed
 * reach onData, because without a connection Firestore reports existing documents as absent.
 * onInterrupted is called instead while the listener is not in sync.
 */
import { decodeTimestamps } from '@mastwatch/functions/domain/timestamps';
import * as fullSdk from 'firebase/firestore';
import { buildQuery } from './buildQuery';

export function getOrganisationPath(orgId, ...segments) {
  return ['orgs', orgId, ...segments].join('/');
}

function decodeSnapshot(snapshot) {
  if (!snapshot.exists()) return null;
  return {
    ...decodeTimestamps(snapshot.data({ serverTimestamps: 'estimate' })),
    id: snapshot.id,
    ...(snapshot.metadata.hasPendingWrites && { isPending: true }),
  };
}

function watchTarget(target, readSnapshot, { onData, onError, onInterrupted }) {
  const handleSnapshot = (snapshot) => {
    const data = readSnapshot(snapshot);
    if (snapshot.metadata.fromCache) onInterrupted?.();
    else onData(data);
  };
  return fullSdk.onSnapshot(target, { includeMetadataChanges: true }, handleSnapshot, onError);
}

/** onData receives the document at path, or null when it does not exist. */
export function watchDocument(path, listener) {
  return watchTarget(fullSdk.doc(fullSdk.getFirestore(), path), decodeSnapshot, listener);
}

/** onData receives the matching documents. An unchanged document keeps its identity. */
export function watchQuery(orgId, querySpec, listener) {
  let documents = [];
  const applyChanges = (snapshot) => {
    documents = [...documents];
    for (const change of snapshot.docChanges({ includeMetadataChanges: true })) {
      if (change.type !== 'added') documents.splice(change.oldIndex, 1);
      if (change.type !== 'removed')
        documents.splice(change.newIndex, 0, decodeSnapshot(change.doc));
    }
    return documents;
  };
  return watchTarget(buildQuery(fullSdk, orgId, querySpec), applyChanges, listener);
}

/** onData receives a Map from id to document (null when removed) of what changed since its last call. */
export function watchQueryChanges(orgId, querySpec, listener) {
  let changes = new Map();
  const collectChanges = (snapshot) => {
    for (const change of snapshot.docChanges()) {
      changes.set(change.doc.id, change.type === 'removed' ? null : decodeSnapshot(change.doc));
    }
    return changes;
  };
  const onData = (collectedChanges) => {
    changes = new Map();
    listener.onData(collectedChanges);
  };
  return watchTarget(buildQuery(fullSdk, orgId, querySpec), collectChanges, {
    ...listener,
    onData,
  });
}
