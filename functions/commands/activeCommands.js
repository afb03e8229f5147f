/**
 * gateways/{siteId}.activeCommandIds maps each asset to its unfinished command. It holds pointers
 * only: the command's document and deadline decide whether the asset is locked.
 */
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { getDocumentRef, getGatewayRef } from '../common/database.js';
import { encodeDocument, readDocument } from '../common/documents.js';
import { markGatewayChanged } from '../common/gatewayChanges.js';
import { applyDeadline, isCommandActive } from '../domain/commands/status.js';

export function getCommandRef(orgId, commandId) {
  return getDocumentRef(orgId, 'commands', commandId);
}

/** Reads the commands that gateway points to, as stored. Some may be past their deadline. */
export async function readUnfinishedCommands(transaction, gateway) {
  const commands = await Promise.all(
    Object.values(gateway.activeCommandIds).map((commandId) =>
      readDocument(getCommandRef(gateway.orgId, commandId), transaction),
    ),
  );
  return commands.filter((command) => command !== null);
}

/** Reads the site's commands that are pending, sent or acknowledged at nowMs. */
export async function readActiveCommands(transaction, gateway, nowMs) {
  const commands = await readUnfinishedCommands(transaction, gateway);
  return commands.filter((command) => isCommandActive(applyDeadline(command, nowMs)));
}

function writePointer(transaction, { siteId, assetId }, value) {
  transaction.update(getGatewayRef(siteId), new FieldPath('activeCommandIds', assetId), value);
}

/** Stores command, locks its asset and notifies the site's held poll. */
export function writeNewCommand(transaction, command) {
  transaction.create(getCommandRef(command.orgId, command.id), encodeDocument(command));
  writePointer(transaction, command, command.id);
  markGatewayChanged(transaction, command.siteId);
}

/**
 * Stores the transition from storedCommand to command, if there is one. A final status removes
 * the asset's pointer, unless a newer command already has it. gateway is null once the
 * organisation's deletion has removed it.
 */
export function writeCommandTransition(transaction, gateway, storedCommand, command) {
  if (command === storedCommand) return;
  transaction.set(getCommandRef(command.orgId, command.id), encodeDocument(command));
  if (!isCommandActive(command) && gateway?.activeCommandIds[command.assetId] === command.id) {
    writePointer(transaction, command, FieldValue.delete());
  }
}
