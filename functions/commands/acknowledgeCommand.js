import { database, getGatewayRef } from '../common/database.js';
import { readDocument } from '../common/documents.js';
import { defineGatewayEndpoint, GatewayError, parseBody } from '../common/gatewayEndpoints.js';
import { applyGatewayAnswer, isCommandActive } from '../domain/commands/status.js';
import { acknowledgeCommandSchema } from '../domain/schemas/command.js';
import { getCommandRef, writeCommandTransition } from './activeCommands.js';
import { verifyGateway } from './verifyGateway.js';

function createConflictError(command, answer) {
  const isExpired =
    isCommandActive(command) ||
    command.status === 'timed_out' ||
    command.failureCause === 'no_result';
  const [code, cause] = isExpired
    ? ['command_expired', 'its deadline has passed']
    : ['command_finished', `its final status is "${command.status}"`];
  return new GatewayError(
    409,
    code,
    `command ${command.id} cannot take status "${answer.status}": ${cause}`,
  );
}

async function storeAnswer(transaction, credential, { gatewayId, commandId, ...answer }) {
  const gateway = await readDocument(getGatewayRef(credential.siteId), transaction);
  verifyGateway(gateway, credential, gatewayId);
  const storedCommand = await readDocument(getCommandRef(gateway.orgId, commandId), transaction);
  if (storedCommand?.siteId !== gateway.siteId) {
    throw new GatewayError(
      404,
      'unknown_command',
      `commandId "${commandId}" is not a command of this site`,
    );
  }

  // The time is taken after the reads, because a contended transaction can wait for seconds.
  const transition = applyGatewayAnswer(storedCommand, answer, Date.now());
  writeCommandTransition(transaction, gateway, storedCommand, transition.command);
  return transition;
}

export const acknowledgeCommand = defineGatewayEndpoint({}, async ({ credential, body }) => {
  const answer = parseBody(acknowledgeCommandSchema, body);
  const { command, isAccepted } = await database.runTransaction((transaction) =>
    storeAnswer(transaction, credential, answer),
  );
  if (!isAccepted) throw createConflictError(command, answer);
  return { status: command.status };
});
