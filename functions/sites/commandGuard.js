import { readActiveCommands } from '../commands/activeCommands.js';
import { createPreconditionError } from '../common/errors.js';

/** Throws command_active when the gateway's site, or only its asset assetId, has an active command. */
export async function requireNoActiveCommand(transaction, { gateway, assetId = null, nowMs }) {
  const commands = await readActiveCommands(transaction, gateway, nowMs);
  const command = commands.find((candidate) => assetId === null || candidate.assetId === assetId);
  if (command) {
    throw createPreconditionError(
      'command_active',
      `asset ${command.assetId} has the active command ${command.id}`,
      { commandId: command.id },
    );
  }
}
