import { defineMemberCallable } from '../common/callables.js';
import { getDocumentRef } from '../common/database.js';
import { requireDocument } from '../common/documents.js';
import { removeUserSchema } from '../domain/schemas/user.js';
import { updateClaims } from './authUsers.js';
import { endMembership } from './endMembership.js';
import { requireOtherAdmin, runAdminTransaction } from './members.js';

/** The removed user keeps their account, and can create or join another organisation. */
export const removeUser = defineMemberCallable(
  { roles: ['admin'], schema: removeUserSchema },
  async ({ member, data: { userId }, nowMs }) => {
    await runAdminTransaction(member, async (transaction) => {
      const user = await requireDocument(
        getDocumentRef(member.orgId, 'users', userId),
        transaction,
      );
      await requireOtherAdmin(transaction, user);
      await endMembership(transaction, { user, member, action: 'removeUser', nowMs });
    });

    await updateClaims(userId);
  },
);
