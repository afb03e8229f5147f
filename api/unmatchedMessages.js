import { sumDocumentField } from './queries';

/** Sums the sites' counters on the server. */
export function fetchUnmatchedCount(orgId) {
  return sumDocumentField(orgId, { collectionName: 'unmatchedMessages' }, 'messageCount');
}
