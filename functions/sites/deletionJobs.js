/**
 * A deletion removes its group or site and stores a job in one transaction. The job then updates
 * the documents that refer to it, which are too many for one transaction. Every step can be
 * repeated, so a retry or finishDeletions completes a job that was interrupted.
 */
import { FieldValue } from 'firebase-admin/firestore';
import { deleteMatchingDocuments, updateMatchingDocuments } from '../common/bulkWrites.js';
import { database, getCollectionRef } from '../common/database.js';
import {
  encodeDocument,
  readDocument,
  readDocuments,
  requireDocument,
} from '../common/documents.js';
import { updateRecord } from './records.js';

export const DELETION_TIMEOUT_SECONDS = 300;

const PAGE_SIZE = 500;

/** Trend documents are large, and deleted documents count towards a commit's limit of 10 MiB. */
const TREND_PAGE_SIZE = 10;

export function getDeletionJobsRef() {
  return database.collection('deletionJobs');
}

function getDeletionJobRef({ orgId, collectionName, targetId }) {
  return getDeletionJobsRef().doc(`${orgId}_${collectionName}_${targetId}`);
}

/** The transaction keeps a site that is moved at the same time in its new group. */
function ungroupPage({ orgId, targetId }) {
  const query = getCollectionRef(orgId, 'sites').where('groupId', '==', targetId).limit(PAGE_SIZE);
  return database.runTransaction(async (transaction) => {
    const sites = await readDocuments(query.select('orgId', 'version'), transaction);
    for (const record of sites) {
      updateRecord(transaction, { collectionName: 'sites', record, values: { groupId: null } });
    }
    return sites.length;
  });
}

/** Users and invitations keep the group's id, because an empty groupIds means all groups. */
async function cleanUpGroup(job) {
  let siteCount;
  do {
    siteCount = await ungroupPage(job);
  } while (siteCount === PAGE_SIZE);
}

async function cleanUpSite({ orgId, targetId: siteId, targetName: siteName }) {
  const querySiteDocuments = (collectionName) =>
    getCollectionRef(orgId, collectionName).where('siteId', '==', siteId);
  const pinningUsersQuery = getCollectionRef(orgId, 'users').where(
    'pinnedSiteIds',
    'array-contains',
    siteId,
  );
  const deletedSiteFields = { siteName, isSiteDeleted: true };

  await Promise.all([
    // These alarms are already cleared, so no change feed needs a new updatedAt.
    updateMatchingDocuments(querySiteDocuments('alarms'), deletedSiteFields, PAGE_SIZE),
    updateMatchingDocuments(querySiteDocuments('commands'), deletedSiteFields, PAGE_SIZE),
    deleteMatchingDocuments(querySiteDocuments('siteNotes'), PAGE_SIZE),
    deleteMatchingDocuments(querySiteDocuments('trends'), TREND_PAGE_SIZE),
    updateMatchingDocuments(
      pinningUsersQuery,
      { pinnedSiteIds: FieldValue.arrayRemove(siteId) },
      PAGE_SIZE,
    ),
  ]);
}

const CLEAN_UP_BY_COLLECTION = { groups: cleanUpGroup, sites: cleanUpSite };

export async function runDeletionJob(job) {
  await CLEAN_UP_BY_COLLECTION[job.collectionName](job);
  await getDeletionJobRef(job).delete();
}

/**
 * Deletes a group or site, or finishes its interrupted deletion. writeCascade(transaction, record)
 * adds the changes that must be atomic with the deletion.
 */
export async function deleteWithJob({ orgId, collectionName, targetId, nowMs }, writeCascade) {
  const target = { orgId, collectionName, targetId };
  const job = await database.runTransaction(async (transaction) => {
    const interruptedJob = await readDocument(getDeletionJobRef(target), transaction);
    if (interruptedJob) return interruptedJob;

    const recordRef = getCollectionRef(orgId, collectionName).doc(targetId);
    const record = await requireDocument(recordRef, transaction);
    await writeCascade(transaction, record);
    transaction.delete(recordRef);
    const newJob = { ...target, targetName: record.name, createdAt: nowMs };
    transaction.create(getDeletionJobRef(target), encodeDocument(newJob));
    return newJob;
  });
  await runDeletionJob(job);
}
