/**
 * Firestore reads. Documents come back as {id, …fields} with times in epoch milliseconds, and
 * with isPending while the server has not confirmed this phone's own write.
 *
 * Listeners take {onData, onError, onInterrupted?}. Only snapshots that the server has confirmed
 * reach onData, because without a connection Firestore reports existing documents as absent.
 * onInterrupted is called instead while the listener is not in sync.
 */
import { decodeTimestamps } from '@mastwatch/functions/domain/timestamps';
import {
  collection,
  doc,
  getCountFromServer,
  getDocsFromServer,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { applyTimeout } from './timeout';

const FETCH_PAGE_SIZE = 1000;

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

/**
 * querySpec is {collectionName, filters?: [[field, operator, value]], order?: [field, direction],
 * maxCount?}. A number compared with a field that ends in "At" is epoch milliseconds.
 */
function buildQuery(orgId, { collectionName, filters = [], order, maxCount }) {
  const constraints = filters.map(([field, operator, value]) => {
    const isTime = field.endsWith('At') && typeof value === 'number';
    return where(field, operator, isTime ? new Date(value) : value);
  });
  if (order) constraints.push(orderBy(...order));
  if (maxCount) constraints.push(limit(maxCount));
  return query(
    collection(getFirestore(), getOrganisationPath(orgId, collectionName)),
    ...constraints,
  );
}

function watchTarget(target, readSnapshot, { onData, onError, onInterrupted }) {
  const handleSnapshot = (snapshot) => {
    const data = readSnapshot(snapshot);
    if (snapshot.metadata.fromCache) onInterrupted?.();
    else onData(data);
  };
  return onSnapshot(target, { includeMetadataChanges: true }, handleSnapshot, onError);
}

/** onData receives the document at path, or null when it does not exist. */
export function watchDocument(path, listener) {
  return watchTarget(doc(getFirestore(), path), decodeSnapshot, listener);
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
  return watchTarget(buildQuery(orgId, querySpec), applyChanges, listener);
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
  return watchTarget(buildQuery(orgId, querySpec), collectChanges, { ...listener, onData });
}

/** Reads the matching documents from the server, a page at a time. */
export async function fetchDocuments(orgId, { maxCount = Infinity, ...querySpec }) {
  const documents = [];
  let pageQuery = buildQuery(orgId, querySpec);
  while (documents.length < maxCount) {
    const pageSize = Math.min(FETCH_PAGE_SIZE, maxCount - documents.length);
    const page = await applyTimeout(getDocsFromServer(query(pageQuery, limit(pageSize))));
    documents.push(...page.docs.map(decodeSnapshot));
    if (page.size < pageSize) break;
    pageQuery = query(pageQuery, startAfter(page.docs.at(-1)));
  }
  return documents;
}

/** Counts the matching documents on the server, without reading them. */
export async function countDocuments(orgId, querySpec) {
  const snapshot = await applyTimeout(getCountFromServer(buildQuery(orgId, querySpec)));
  return snapshot.data().count;
}
