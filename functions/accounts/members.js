import { pick } from 'es-toolkit';
import { requireMember } from '../common/callables.js';
import {
  database,
  getCollectionRef,
  getDocumentRef,
  getMembershipRef,
} from '../common/database.js';
import { encodeDocument, readDocuments } from '../common/documents.js';
import { createArgumentError, createPreconditionError } from '../common/errors.js';
import { getComparisonKey } from '../domain/text.js';
import { accountDeletionsRef } from './references.js';

/**
 * Runs update in a transaction that first checks again that member is an Administrator, so that
 * a request cannot change anyone's access after its caller's concurrent demotion.
 */
export function runAdminTransaction(member, update) {
  return database.runTransaction(async (transaction) => {
    await requireMember(member.id, ['admin'], transaction);
    return update(transaction);
  });
}

/** Returns the audited fields of a member or an invitation. */
export function pickAccessValues(memberOrInvitation) {
  return pick(memberOrInvitation, ['email', 'role', 'groupIds']);
}

/** Throws unless userId is free to create or join an organisation. */
export async function requireNoMembership(transaction, userId) {
  const [membership, accountDeletion] = await transaction.getAll(
    getMembershipRef(userId),
    accountDeletionsRef.doc(userId),
  );
  if (membership.exists) {
    throw createPreconditionError('already_member', `user ${userId} already has an organisation`);
  }
  if (accountDeletion.exists) {
    throw createPreconditionError('account_deleted', `user ${userId} is being deleted`);
  }
}

export async function requireGroups(transaction, { orgId, groupIds }) {
  if (groupIds.length === 0) return;
  const groupRefs = groupIds.map((groupId) => getDocumentRef(orgId, 'groups', groupId));
  const missingGroup = (await transaction.getAll(...groupRefs)).find((group) => !group.exists);
  if (missingGroup) {
    throw createArgumentError(
      'groupIds',
      `groupIds must name existing groups, got "${missingGroup.id}"`,
    );
  }
}

/** Throws last_admin when member is the only Administrator of the organisation. */
export async function requireOtherAdmin(transaction, member) {
  if (member.role !== 'admin') return;
  const adminsQuery = getCollectionRef(member.orgId, 'users').where('role', '==', 'admin').limit(2);
  const admins = await readDocuments(adminsQuery, transaction);
  if (admins.length < 2) {
    throw createPreconditionError('last_admin', `user ${member.id} is the last admin`);
  }
}

/** Writes the users document and the membership of a new member, and returns the member. */
export function createMember(
  transaction,
  { userId, orgId, email, displayName, role, groupIds, nowMs },
) {
  const member = {
    id: userId,
    orgId,
    email: getComparisonKey(email),
    displayName,
    role,
    groupIds,
    pinnedSiteIds: [],
    createdAt: nowMs,
  };
  transaction.create(getMembershipRef(userId), { orgId });
  transaction.create(getDocumentRef(orgId, 'users', userId), encodeDocument(member));
  return member;
}

export function deleteMember(transaction, member) {
  transaction.delete(getMembershipRef(member.id));
  transaction.delete(getDocumentRef(member.orgId, 'users', member.id));
}
