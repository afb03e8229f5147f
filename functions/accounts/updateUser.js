import { difference, xor } from 'es-toolkit';
import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { getDocumentRef } from '../common/database.js';
import { requireDocument } from '../common/documents.js';
import { updateUserSchema } from '../domain/schemas/user.js';
import { updateClaims } from './authUsers.js';
import { readInvitationsCreatedBy, revokeInvitations } from './invitations.js';
import { requireGroups, requireOtherAdmin, runAdminTransaction } from './members.js';

export const updateUser = defineMemberCallable(
  { roles: ['admin'], schema: updateUserSchema },
  async ({ member, data: { userId, role, groupIds }, nowMs }) => {
    const { orgId } = member;
    const userRef = getDocumentRef(orgId, 'users', userId);

    await runAdminTransaction(member, async (transaction) => {
      const user = await requireDocument(userRef, transaction);
      if (role === user.role && xor(groupIds, user.groupIds).length === 0) return;

      // The user's current list may keep the id of a deleted group.
      await requireGroups(transaction, { orgId, groupIds: difference(groupIds, user.groupIds) });
      if (user.role === 'admin' && role !== 'admin') {
        await requireOtherAdmin(transaction, user);
        const invitations = await readInvitationsCreatedBy(transaction, user);
        revokeInvitations(transaction, { member, invitations, nowMs });
      }

      transaction.update(userRef, { role, groupIds });
      writeAuditEntry(transaction, {
        member,
        action: 'updateUser',
        targetName: user.displayName,
        oldValues: { role: user.role, groupIds: user.groupIds },
        newValues: { role, groupIds },
        nowMs,
      });
    });

    await updateClaims(userId);
  },
);
