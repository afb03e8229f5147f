import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { sortBy } from 'es-toolkit';
import {
  readStoredCollection,
  readStoredDocument,
  updateStoredDocument,
} from '../../support/storedDocuments.js';

/** Reads the document of site in a collection that is keyed by siteId. */
export function readSiteDocument({ orgId }, { siteId }, collectionName) {
  return readStoredDocument(`orgs/${orgId}/${collectionName}/${siteId}`);
}

export async function readSiteCollection({ orgId }, { siteId }, collectionName) {
  const documents = await readStoredCollection(`orgs/${orgId}/${collectionName}`);
  return documents.filter((document) => document.siteId === siteId);
}

/** Reads the alarms of site, oldest first. */
export async function readAlarms(admin, site) {
  return sortBy(await readSiteCollection(admin, site, 'alarms'), ['raisedAt']);
}

/** Dates the last message of site minuteCount minutes ago. */
export function backdateLastSeen({ orgId }, { siteId }, minuteCount) {
  const lastSeenAt = new Date(Date.now() - minuteCount * MINUTE_MS);
  return updateStoredDocument(`orgs/${orgId}/readings/${siteId}`, { lastSeenAt });
}
