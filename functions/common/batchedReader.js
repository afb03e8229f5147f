import DataLoader from 'dataloader';
import { database } from './database.js';

/** Bounds how long a caller waits for the documents of other callers. */
const MAX_CALLS_PER_BATCH = 8;

async function readSnapshotLists(refLists) {
  const snapshots = await database.getAll(...refLists.flat());
  const snapshotsByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot]));
  return refLists.map((documentRefs) => documentRefs.map(({ path }) => snapshotsByPath.get(path)));
}

const snapshotListLoader = new DataLoader(readSnapshotLists, {
  cache: false,
  maxBatchSize: MAX_CALLS_PER_BATCH,
  batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
});

/**
 * Reads like database.getAll, but the calls of one event loop iteration share one Firestore
 * request. Nothing is cached, and the documents of a call are still read at one instant.
 */
export const batchedReader = {
  getAll: (...documentRefs) => snapshotListLoader.load(documentRefs),
};
