import { onSchedule } from 'firebase-functions/scheduler';
import pMap from 'p-map';
import { readDocuments } from '../common/documents.js';
import { MINUTE_MS } from '../domain/time.js';
import { finishAccountDeletion } from './finishAccountDeletion.js';
import { accountDeletionsRef } from './references.js';

/** deleteAccount's timeout: a younger deletion may still be running. */
const MIN_DELETION_AGE_MS = 5 * MINUTE_MS;
const MAX_DELETIONS_PER_RUN = 50;

export const sweepAccountDeletions = onSchedule(
  { schedule: 'every 10 minutes', timeoutSeconds: 540 },
  async () => {
    const dueQuery = accountDeletionsRef
      .where('createdAt', '<=', new Date(Date.now() - MIN_DELETION_AGE_MS))
      .limit(MAX_DELETIONS_PER_RUN);
    const deletions = await readDocuments(dueQuery);
    await pMap(deletions, finishAccountDeletion, { concurrency: 2, stopOnError: false });
  },
);
