import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import pMap from 'p-map';
import { database, getGatewayRef } from '../common/database.js';
import { decodeSnapshot, readDocument, readPages } from '../common/documents.js';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  ACTIVE_STATUSES,
  applyDeadline,
  getDeadline,
} from '../domain/commands/status.js';
import { getCommandRef, writeCommandTransition } from './activeCommands.js';

const SWEEP_CONCURRENCY = 10;

/** No deadline is earlier than the acknowledgement timeout, so one query covers both deadlines. */
async function* readDueCommands(nowMs) {
  const query = database
    .collectionGroup('commands')
    .where('status', 'in', ACTIVE_STATUSES)
    .where('createdAt', '<=', Timestamp.fromMillis(nowMs - ACKNOWLEDGEMENT_TIMEOUT_MS))
    .orderBy('createdAt');
  for await (const page of readPages(query)) {
    yield* page.map(decodeSnapshot).filter((command) => getDeadline(command) <= nowMs);
  }
}

function expireCommand({ id, orgId, siteId }, nowMs) {
  return database.runTransaction(async (transaction) => {
    const gateway = await readDocument(getGatewayRef(siteId), transaction);
    const command = await readDocument(getCommandRef(orgId, id), transaction);
    if (!command) return;
    writeCommandTransition(transaction, gateway, command, applyDeadline(command, nowMs));
  });
}

/** Stores the expiries that every reader already derives from the deadlines. */
export const sweepCommands = onSchedule('every 1 minutes', async () => {
  const nowMs = Date.now();
  await pMap(readDueCommands(nowMs), (command) => expireCommand(command, nowMs), {
    concurrency: SWEEP_CONCURRENCY,
    stopOnError: false,
  });
});
