import { HttpsError } from 'firebase-functions/https';
import { writeAuditEntry } from '../common/audit.js';
import { defineUserCallable } from '../common/callables.js';
import { database, getDocumentRef } from '../common/database.js';
import { readDocuments, requireDocument } from '../common/documents.js';
import { createPreconditionError } from '../common/errors.js';
import { hashSecret } from '../common/secrets.js';
import { acceptInvitationSchema } from '../domain/schemas/user.js';
import { getComparisonKey } from '../domain/text.js';
import { requireAccountEmail, updateClaims } from './authUsers.js';
import { deleteInvitation } from './invitations.js';
import { createMember, pickAccessValues, requireNoMembership } from './members.js';
import { invitationCodesRef } from './references.js';

async function requireInvitation(transaction, { code, email, nowMs }) {
  const codeQuery = invitationCodesRef.where('codeHash', '==', hashSecret(code)).limit(1);
  const [storedCode] = await readDocuments(codeQuery, transaction);
  if (!storedCode) {
    throw new HttpsError('not-found', 'code matches no open invitation', {
      reason: 'invitation_unknown',
    });
  }

  const invitationRef = getDocumentRef(storedCode.orgId, 'invitations', storedCode.id);
  const invitation = await requireDocument(invitationRef, transaction);
  if (invitation.email !== getComparisonKey(email)) {
    throw new HttpsError('permission-denied', `code was not issued for ${email}`, {
      reason: 'invitation_email_mismatch',
    });
  }
  if (nowMs >= invitation.expiresAt) {
    throw createPreconditionError(
      'invitation_expired',
      `code expired at ${new Date(invitation.expiresAt).toISOString()}`,
    );
  }
  return invitation;
}

export const acceptInvitation = defineUserCallable(
  { schema: acceptInvitationSchema },
  async ({ auth: { uid: userId }, data: { code, displayName }, nowMs }) => {
    const email = await requireAccountEmail(userId);

    const { orgId } = await database.runTransaction(async (transaction) => {
      await requireNoMembership(transaction, userId);
      const invitation = await requireInvitation(transaction, { code, email, nowMs });

      deleteInvitation(transaction, invitation);
      const member = createMember(transaction, {
        ...pickAccessValues(invitation),
        userId,
        orgId: invitation.orgId,
        displayName,
        nowMs,
      });
      writeAuditEntry(transaction, {
        member,
        action: 'acceptInvitation',
        targetName: member.email,
        newValues: pickAccessValues(member),
        nowMs,
      });
      return member;
    });

    await updateClaims(userId);
    return { orgId };
  },
);
