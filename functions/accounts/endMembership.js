import { writeAuditEntry } from '../common/audit.js';
import { readInvitationsCreatedBy, revokeInvitations } from './invitations.js';
import { deleteMember, pickAccessValues } from './members.js';

/**
 * Removes user from the organisation, revokes the invitations that they created, and audits it
 * as member's action. It reads, so call it before the transaction's other writes.
 */
export async function endMembership(transaction, { user, member, action, nowMs }) {
  const invitations = await readInvitationsCreatedBy(transaction, user);

  revokeInvitations(transaction, { member, invitations, nowMs });
  deleteMember(transaction, user);
  writeAuditEntry(transaction, {
    member,
    action,
    targetName: user.displayName,
    oldValues: pickAccessValues(user),
    nowMs,
  });
}
