/**
 * One-off reads from the server. They use Firestore Lite, which keeps no local copy of a document
 * and therefore loads one several times faster than the full SDK. Documents come back as
 * {id, …fields} with times in epoch milliseconds.
 */
import { decodeTimestamps } from '@mastwatch/functions/domain/timestamps';
import * as liteSdk from 'firebase/firestore/lite';
import { buildQuery } from './buildQuery';
import { applyTimeout } from './timeout';

const PAGE_SIZE = 500;

/** Lite gives a request without an HTTP response the code "unknown". */
function isNetworkError({ code, message }) {
  return code === 'unknown' && message.startsWith('Request failed');
}

async function awaitResponse(request) {
  try {
    return await applyTimeout(request);
  } catch (error) {
    if (!isNetworkError(error)) throw error;
    throw Object.assign(new Error(error.message), { code: 'unavailable' });
  }
}

function decodeSnapshot(snapshot) {
  return snapshot.exists() ? { ...decodeTimestamps(snapshot.data()), id: snapshot.id } : null;
}

/** Reads the document at path; null when it does not exist. */
export async function fetchDocument(path) {
  const { doc, getDoc, getFirestore } = liteSdk;
  return decodeSnapshot(await awaitResponse(getDoc(doc(getFirestore(), path))));
}

/** Reads the matching documents a page at a time. It rejects when the optional signal aborts. */
export async function fetchDocuments(orgId, { maxCount = Infinity, ...querySpec }, signal) {
  const { getDocs, limit, query, startAfter } = liteSdk;
  const documents = [];
  let pageQuery = buildQuery(liteSdk, orgId, querySpec);
  while (documents.length < maxCount) {
    if (signal?.aborted) throw new Error(`the read of ${querySpec.collectionName} was aborted`);
    const pageSize = Math.min(PAGE_SIZE, maxCount - documents.length);
    const page = await awaitResponse(getDocs(query(pageQuery, limit(pageSize))));
    // A short page is not the end: Lite ignores an error that follows a response's first documents.
    if (page.empty) break;
    documents.push(...page.docs.map(decodeSnapshot));
    pageQuery = query(pageQuery, startAfter(page.docs.at(-1)));
  }
  return documents;
}

/** An aggregate costs one read for each 1,000 matching documents. */
async function fetchAggregate(orgId, querySpec, aggregateField) {
  const query = buildQuery(liteSdk, orgId, querySpec);
  const snapshot = await awaitResponse(liteSdk.getAggregate(query, { value: aggregateField }));
  return snapshot.data().value;
}

export function countDocuments(orgId, querySpec) {
  return fetchAggregate(orgId, querySpec, liteSdk.count());
}

export function sumDocumentField(orgId, querySpec, field) {
  return fetchAggregate(orgId, querySpec, liteSdk.sum(field));
}
