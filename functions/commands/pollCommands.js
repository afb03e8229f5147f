import { database, getGatewayRef } from '../common/database.js';
import { readDocument } from '../common/documents.js';
import { defineGatewayEndpoint, parseBody } from '../common/gatewayEndpoints.js';
import { applyDelivery, isCommandQueued } from '../domain/commands/status.js';
import { MAX_POLL_TIMEOUT_SECONDS, pollCommandsSchema } from '../domain/schemas/command.js';
import { SECOND_MS } from '../domain/time.js';
import { readUnfinishedCommands, writeCommandTransition } from './activeCommands.js';
import { verifyGateway } from './verifyGateway.js';
import { watchDocument } from './watchDocument.js';

/** A held request keeps its instance billed, so each instance holds the platform's maximum. */
const RUNTIME_OPTIONS = {
  concurrency: 1000,
  cpu: 1,
  memory: '512MiB',
  timeoutSeconds: MAX_POLL_TIMEOUT_SECONDS + 20,
};

/** Records the fetch of the site's queued commands and returns them in the protocol's shape. */
async function deliverCommands(gateway) {
  if (Object.keys(gateway.activeCommandIds).length === 0) return [];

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
 * Yields the gateway document at least once, then after each change until timeoutMs has passed or
 * connectionSignal aborts. An idle poll therefore costs one document read, however long it is held.
 */
async function* watchGateway(siteId, timeoutMs, connectionSignal) {
  const gatewayRef = getGatewayRef(siteId);
  let hasYielded = false;
  if (timeoutMs > 0) {
    for await (const gateway of watchDocument(gatewayRef, {
      timeoutMs,
      signal: connectionSignal,
    })) {
      hasYielded = true;
      yield gateway;
    }
  }
  if (!hasYielded && !connectionSignal.aborted) yield readDocument(gatewayRef);
}

export const pollCommands = defineGatewayEndpoint(
  RUNTIME_OPTIONS,
  async ({ credential, body, signal }) => {
    const { gatewayId, timeoutSeconds } = parseBody(pollCommandsSchema, body);
    const timeoutMs = timeoutSeconds * SECOND_MS;
    for await (const gateway of watchGateway(credential.siteId, timeoutMs, signal)) {
      verifyGateway(gateway, credential, gatewayId);
      const commands = await deliverCommands(gateway);
      if (commands.length > 0) return { commands };
    }
    return { commands: [] };
  },
);
