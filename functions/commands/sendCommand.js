import { isEqual, isSubset, pick } from 'es-toolkit';
import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { database, getDocumentRef, getGatewayRef, getOrganisationRef } from '../common/database.js';
import { readDocument, requireDocument } from '../common/documents.js';
import { createDuplicateError } from '../common/errors.js';
import { getRefusalReason } from '../domain/commands/availability.js';
import { createCommand } from '../domain/commands/createCommand.js';
import { applyDeadline, isCommandActive } from '../domain/commands/status.js';
import { listWarnings } from '../domain/commands/warnings.js';
import { ROLES } from '../domain/permissions.js';
import { sendCommandSchema } from '../domain/schemas/command.js';
import { isSiteOffline } from '../domain/siteStatus.js';
import { getCommandRef, writeCommandTransition, writeNewCommand } from './activeCommands.js';
import { createRefusalError } from './refusalErrors.js';

function isRepeatedRequest(command, member, request) {
  const fields = ['assetId', 'action', 'parameters'];
  return command.userId === member.id && isEqual(pick(command, fields), pick(request, fields));
}

/** The readings are read outside transaction, so that a command never contends with ingest. */
async function readTarget(transaction, orgId, assetId) {
  const asset = await requireDocument(getDocumentRef(orgId, 'assets', assetId), transaction);
  const [site, gateway, organisation, readings] = await Promise.all([
    requireDocument(getDocumentRef(orgId, 'sites', asset.siteId), transaction),
    requireDocument(getGatewayRef(asset.siteId), transaction),
    requireDocument(getOrganisationRef(orgId)),
    readDocument(getDocumentRef(orgId, 'readings', asset.siteId)),
  ]);
  const previousCommandId = gateway.activeCommandIds[assetId];
  return {
    asset,
    site,
    gateway,
    offlineAfterMin: organisation.offlineAfterMin,
    lastSeenAt: readings?.lastSeenAt ?? null,
    points: readings?.points ?? {},
    previousCommand: previousCommandId
      ? await readDocument(getCommandRef(orgId, previousCommandId), transaction)
      : null,
  };
}

/** Returns {reason, warnings} when request must be refused at nowMs, otherwise null. */
function findRefusal({ member, request, target, nowMs }) {
  const { asset, site, gateway, previousCommand, lastSeenAt, points, offlineAfterMin } = target;
  const { action, expiresAt, acceptedWarnings } = request;
  const reason = getRefusalReason({
    member,
    site,
    asset,
    action,
    isSiteOffline: isSiteOffline({ lastSeenAt, nowMs, offlineAfterMin }),
    hasActiveCommand:
      previousCommand !== null && isCommandActive(applyDeadline(previousCommand, nowMs)),
  });
  if (reason) return { reason };
  if (expiresAt !== null && nowMs > expiresAt) return { reason: 'request_expired' };

  const plant = { assets: Object.values(gateway.assets), points, nowMs, offlineAfterMin };
  const warnings = listWarnings({ action, asset, site, plant });
  return isSubset(acceptedWarnings, warnings)
    ? null
    : { reason: 'warnings_not_accepted', warnings };
}

/** Queues the command, or returns its refusal's error. Throwing would discard the audit entry. */
async function queueCommand(transaction, member, request) {
  const { commandId, assetId } = request;
  const storedCommand = await readDocument(getCommandRef(member.orgId, commandId), transaction);
  if (storedCommand) {
    if (isRepeatedRequest(storedCommand, member, request)) return null;
    throw createDuplicateError('commandId', commandId);
  }

  const target = await readTarget(transaction, member.orgId, assetId);
  const { asset, site, gateway, previousCommand } = target;
  // Taken after the reads, because a contended transaction can wait for seconds.
  const nowMs = Date.now();
  const refusal = findRefusal({ member, request, target, nowMs });
  writeAuditEntry(transaction, {
    member,
    action: 'sendCommand',
    targetName: asset.name,
    siteIds: [site.id],
    newValues: pick(request, ['commandId', 'action', 'parameters', 'acceptedWarnings']),
    refusalReason: refusal?.reason,
    nowMs,
  });
  if (refusal) return createRefusalError(refusal, { member, request, ...target });

  if (previousCommand) {
    const expiredCommand = applyDeadline(previousCommand, nowMs);
    writeCommandTransition(transaction, gateway, previousCommand, expiredCommand);
  }
  writeNewCommand(transaction, createCommand({ request, member, site, asset, nowMs }));
  return null;
}

/** Every role reaches the handler, so that a Viewer's refused command is audited too. */
export const sendCommand = defineMemberCallable(
  { roles: ROLES, schema: sendCommandSchema },
  async ({ member, data }) => {
    const refusalError = await database.runTransaction((transaction) =>
      queueCommand(transaction, member, data),
    );
    if (refusalError) throw refusalError;
    return { commandId: data.commandId };
  },
);
