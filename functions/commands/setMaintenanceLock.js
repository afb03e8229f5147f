import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { database, getDocumentRef, getGatewayRef } from '../common/database.js';
import { encodeTrackedDocument, requireDocument } from '../common/documents.js';
import { createPermissionError } from '../common/errors.js';
import { canLiftMaintenanceLock } from '../domain/commands/availability.js';
import { applyMaintenanceLock } from '../domain/commands/status.js';
import { canOperateSite } from '../domain/permissions.js';
import { setMaintenanceLockSchema } from '../domain/schemas/command.js';
import { readUnfinishedCommands, writeCommandTransition } from './activeCommands.js';
import { createMaintenanceLockError, createScopeError } from './refusalErrors.js';

/** Only its author may replace a lock: a new author could lift it with the first still at work. */
function verifyLockChange(member, site, reason) {
  if (!canOperateSite(member, site)) throw createScopeError({ member, site });
  const lock = site.maintenanceLock;
  if (!lock) return;
  if (reason !== null && lock.userId !== member.id) throw createMaintenanceLockError({ site });
  if (!canLiftMaintenanceLock(member, site)) {
    throw createPermissionError(
      `only user ${lock.userId} or an admin may lift the maintenance lock of site ${site.id}`,
    );
  }
}

async function cancelQueuedCommands(transaction, siteId) {
  const gateway = await requireDocument(getGatewayRef(siteId), transaction);
  const commands = await readUnfinishedCommands(transaction, gateway);
  const nowMs = Date.now();
  for (const command of commands) {
    writeCommandTransition(transaction, gateway, command, applyMaintenanceLock(command, nowMs));
  }
}

export const setMaintenanceLock = defineMemberCallable(
  { roles: ['admin', 'operator'], schema: setMaintenanceLockSchema },
  ({ member, data: { siteId, reason }, nowMs }) =>
    database.runTransaction(async (transaction) => {
      const siteRef = getDocumentRef(member.orgId, 'sites', siteId);
      const site = await requireDocument(siteRef, transaction);
      verifyLockChange(member, site, reason);
      const oldReason = site.maintenanceLock?.reason ?? null;
      if (reason === oldReason) return;

      const maintenanceLock =
        reason === null
          ? null
          : { reason, userId: member.id, userName: member.displayName, lockedAt: nowMs };
      if (maintenanceLock) await cancelQueuedCommands(transaction, siteId);
      transaction.update(siteRef, encodeTrackedDocument({ maintenanceLock }));
      writeAuditEntry(transaction, {
        member,
        action: 'setMaintenanceLock',
        targetName: site.name,
        siteIds: [siteId],
        oldValues: { reason: oldReason },
        newValues: { reason },
        nowMs,
      });
    }),
);
