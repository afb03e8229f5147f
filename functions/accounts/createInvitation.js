import { randomInt } from 'node:crypto';
import { writeAuditEntry } from '../common/audit.js';
import { defineMemberCallable } from '../common/callables.js';
import { getCollectionRef } from '../common/database.js';
import { encodeDocument, readDocuments } from '../common/documents.js';
import { createDuplicateError } from '../common/errors.js';
import { hashSecret } from '../common/secrets.js';
import {
  formatInvitationCode,
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  INVITATION_LIFETIME_DAYS,
} from '../domain/invitationCodes.js';
import { createInvitationSchema } from '../domain/schemas/user.js';
import { DAY_MS } from '../domain/time.js';
import { revokeInvitations } from './invitations.js';
import { pickAccessValues, requireGroups, runAdminTransaction } from './members.js';
import { invitationCodesRef } from './references.js';

function generateCode() {
  return Array.from(
    { length: INVITATION_CODE_LENGTH },
    () => INVITATION_CODE_ALPHABET[randomInt(INVITATION_CODE_ALPHABET.length)],
  ).join('');
}

function readByEmail(transaction, collectionRef, email) {
  return readDocuments(collectionRef.where('email', '==', email), transaction);
}

/** A new invitation replaces any earlier one for the same address. */
export const createInvitation = defineMemberCallable(
  { roles: ['admin'], schema: createInvitationSchema },
  async ({ member, data: { email, role, groupIds }, nowMs }) => {
    const { orgId } = member;
    const invitationsRef = getCollectionRef(orgId, 'invitations');
    const code = generateCode();
    const invitation = {
      id: invitationsRef.doc().id,
      orgId,
      email,
      role,
      groupIds,
      createdBy: member.id,
      createdByName: member.displayName,
      createdAt: nowMs,
      expiresAt: nowMs + INVITATION_LIFETIME_DAYS * DAY_MS,
    };
    const { id: invitationId, expiresAt } = invitation;

    await runAdminTransaction(member, async (transaction) => {
      const users = await readByEmail(transaction, getCollectionRef(orgId, 'users'), email);
      if (users.length > 0) throw createDuplicateError('email', email);
      await requireGroups(transaction, invitation);
      const earlierInvitations = await readByEmail(transaction, invitationsRef, email);

      revokeInvitations(transaction, { member, invitations: earlierInvitations, nowMs });
      transaction.create(invitationsRef.doc(invitationId), encodeDocument(invitation));
      transaction.create(
        invitationCodesRef.doc(invitationId),
        encodeDocument({ orgId, codeHash: hashSecret(code), expiresAt }),
      );
      writeAuditEntry(transaction, {
        member,
        action: 'createInvitation',
        targetName: email,
        newValues: pickAccessValues(invitation),
        nowMs,
      });
    });

    return { invitationId, code: formatInvitationCode(code), expiresAt };
  },
);
