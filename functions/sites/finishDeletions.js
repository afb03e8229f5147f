import { onSchedule } from 'firebase-functions/scheduler';
import pMap from 'p-map';
import { decodeSnapshot, readPages } from '../common/documents.js';
import { MINUTE_MS } from '../domain/time.js';
import { DELETION_TIMEOUT_SECONDS, getDeletionJobsRef, runDeletionJob } from './deletionJobs.js';

/** A younger job is probably still being run by the call that created it. */
const MIN_JOB_AGE_MS = MINUTE_MS;

export const finishDeletions = onSchedule(
  { schedule: 'every 5 minutes', timeoutSeconds: DELETION_TIMEOUT_SECONDS },
  async () => {
    const query = getDeletionJobsRef().where(
      'createdAt',
      '<',
      new Date(Date.now() - MIN_JOB_AGE_MS),
    );
    for await (const snapshots of readPages(query)) {
      const jobs = snapshots.map(decodeSnapshot);
      await pMap(jobs, runDeletionJob, { concurrency: 4, stopOnError: false });
    }
  },
);
