/**
 * One-off reads from the server. They use Firestore Lite, which keeps no local copy of a document
 * and therefore loads one several times faster than the full SDK.
 */
import { decodeTimestamps } from '@mastwatch/functions/domain/timestamps';
import * as liteSdk from 'firebase/firestore/lite';
import { buildQuery } from './buildQuery';
import { applyTimeout } from './timeout';

const PAGE_SIZE = 500;

async function awaitResponse(request) {
  try {
    return await applyTimeout(request);
  } catch (error) {
    // Lite reports a failed network request as "unknown".
    if (error.code !== 'unknown') throw error;
    throw Object.assign(new Error(error.message), { code: 'unavailable' });
  }
}

function decodeSnapshot(snapshot) {
  return { ...decodeTimestamps(snapshot.data()), id: snapshot.id };
}

/** Reads the matching documents a page at a time. Times come back as epoch milliseconds. */
export async function fetchDocuments(orgId, { maxCount = Infinity, ...querySpec }) {
  const { getDocs, limit, query, startAfter } = liteSdk;
  const documents = [];
  let pageQuery = buildQuery(liteSdk, orgId, querySpec);
  while (documents.length < maxCount) {
    const pageSize = Math.min(PAGE_SIZE, maxCount - documents.length);
    const page = await awaitResponse(getDocs(query(pageQuery, limit(pageSize))));
    documents.push(...page.docs.map(decodeSnapshot));
    if (page.size < pageSize) break;
    pageQuery = query(pageQuery, startAfter(page.docs.at(-1)));
  }
  return documents;
}

/** Counts the matching documents, without reading them. */
export async function countDocuments(orgId, querySpec) {
  const snapshot = await awaitResponse(liteSdk.getCount(buildQuery(liteSdk, orgId, querySpec)));
  return snapshot.data().count;
}
