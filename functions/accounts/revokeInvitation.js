import { defineMemberCallable } from '../common/callables.js';
import { getDocumentRef } from '../common/database.js';
import { requireDocument } from '../common/documents.js';
import { revokeInvitationSchema } from '../domain/schemas/user.js';
import { revokeInvitations } from './invitations.js';
import { runAdminTransaction } from './members.js';

export const revokeInvitation = defineMemberCallable(
  { roles: ['admin'], schema: revokeInvitationSchema },
  ({ member, data: { invitationId }, nowMs }) =>
    runAdminTransaction(member, async (transaction) => {
      const invitationRef = getDocumentRef(member.orgId, 'invitations', invitationId);
      const invitation = await requireDocument(invitationRef, transaction);
      revokeInvitations(transaction, { member, invitations: [invitation], nowMs });
    }),
);
