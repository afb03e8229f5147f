import { LRUCache } from 'lru-cache';
import { database, getGatewayRef } from '../common/database.js';
import { readDocument } from '../common/documents.js';
import { defineGatewayEndpoint, parseBody } from '../common/gatewayEndpoints.js';
import { applyDelivery, isCommandQueued } from '../domain/commands/status.js';
import { MAX_POLL_TIMEOUT_SECONDS, pollCommandsSchema } from '../domain/schemas/command.js';
import { getComparisonKey } from '../domain/text.js';
import { HOUR_MS, SECOND_MS } from '../domain/time.js';
import { readUnfinishedCommands, writeCommandTransition } from './activeCommands.js';
import { verifyGateway } from './verifyGateway.js';
import { watchGatewayChanges } from './watchGatewayChanges.js';

/** A held request keeps its instance billed, so each instance holds the platform's maximum. */
const RUNTIME_OPTIONS = {
  concurrency: 1000,
  cpu: 1,
  memory: '512MiB',
  timeoutSeconds: MAX_POLL_TIMEOUT_SECONDS + 20,
};

/** Bounds the effect of a gateway change that has no marker, such as a restore from a backup. */
export const IDLE_POLL_TTL_MS = HOUR_MS;

/** For each valid poll that found no unfinished command, its site's marker version at that time. */
const idlePolls = new LRUCache({ max: 50_000, ttl: IDLE_POLL_TTL_MS });

/** Records the fetch of the site's queued commands and returns them in the protocol's shape. */
async function deliverCommands(gateway) {
  const commands = await database.runTransaction(async (transaction) => {
    const storedCommands = await readUnfinishedCommands(transaction, gateway);
    const nowMs = Date.now();
    return storedCommands.flatMap((storedCommand) => {
      const command = applyDelivery(storedCommand, nowMs);
      // An expiry is left to the sweep: it writes the gateway document, which is not locked here.
      if (!isCommandQueued(command)) return [];
      writeCommandTransition(transaction, gateway, storedCommand, command);
      return [command];
    });
  });
  return commands.map(({ id, assetSerial, action, parameters }) => ({
    commandId: id,
    assetSerial,
    action,
    parameters,
  }));
}

/**
 * Verifies the poll and returns its commands. Only the empty answer is cached, until the next
 * change: a refusal or a delivery always follows a read of the gateway document. A markerVersion
 * of null bypasses the cache.
 */
async function fetchCommands({ credential, gatewayId }, markerVersion) {
  const pollKey = `${credential.keyHash} ${getComparisonKey(gatewayId)}`;
  if (markerVersion !== null && idlePolls.get(pollKey) === markerVersion) return [];

  const gateway = await readDocument(getGatewayRef(credential.siteId));
  verifyGateway(gateway, credential, gatewayId);
  if (Object.keys(gateway.activeCommandIds).length > 0) return deliverCommands(gateway);
  if (markerVersion !== null) idlePolls.set(pollKey, markerVersion);
  return [];
}

/** Returns {commands} as soon as one is queued, at the timeout in body, or when signal aborts. */
export async function answerPoll({ credential, body, signal }) {
  const { gatewayId, timeoutSeconds } = parseBody(pollCommandsSchema, body);
  const poll = { credential, gatewayId };
  if (timeoutSeconds === 0) return { commands: await fetchCommands(poll, null) };

  const timeoutMs = timeoutSeconds * SECOND_MS;
  for await (const markerVersion of watchGatewayChanges(credential.siteId, { timeoutMs, signal })) {
    const commands = await fetchCommands(poll, markerVersion);
    if (commands.length > 0) return { commands };
  }
  return { commands: [] };
}

export const pollCommands = defineGatewayEndpoint(RUNTIME_OPTIONS, answerPoll);
