import { writeAuditEntry } from '../common/audit.js';
import { getCollectionRef, getDocumentRef } from '../common/database.js';
import { readDocuments } from '../common/documents.js';
import { pickAccessValues } from './members.js';
import { invitationCodesRef } from './references.js';

export function readInvitationsCreatedBy(transaction, member) {
  const query = getCollectionRef(member.orgId, 'invitations').where('createdBy', '==', member.id);
  return readDocuments(query, transaction);
}

export function deleteInvitation(transaction, invitation) {
  transaction.delete(getDocumentRef(invitation.orgId, 'invitations', invitation.id));
  transaction.delete(invitationCodesRef.doc(invitation.id));
}

/** Deletes invitations, with one audit entry each in the name of member. */
export function revokeInvitations(transaction, { member, invitations, nowMs }) {
  for (const invitation of invitations) {
    deleteInvitation(transaction, invitation);
    writeAuditEntry(transaction, {
      member,
      action: 'revokeInvitation',
      targetName: invitation.email,
      oldValues: pickAccessValues(invitation),
      nowMs,
    });
  }
}
