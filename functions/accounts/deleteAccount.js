import { defineUserCallable, readMember } from '../common/callables.js';
import { database, getCollectionRef, getOrganisationRef } from '../common/database.js';
import {
  encodeDocument,
  readDocument,
  readDocuments,
  requireDocument,
} from '../common/documents.js';
import { createArgumentError, createPreconditionError } from '../common/errors.js';
import { deleteAccountSchema } from '../domain/schemas/user.js';
import { quoteValue } from '../domain/schemas/validate.js';
import { getComparisonKey } from '../domain/text.js';
import { MINUTE_MS, SECOND_MS } from '../domain/time.js';
import { endMembership } from './endMembership.js';
import { finishAccountDeletion } from './finishAccountDeletion.js';
import { requireOtherAdmin } from './members.js';
import { accountDeletionsRef } from './references.js';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

function requireRecentSignIn(token, nowMs) {
  const signInAgeMs = nowMs - token.auth_time * SECOND_MS;
  if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
    throw createPreconditionError(
      'recent_sign_in_required',
      `auth_time must be at most ${MAX_SIGN_IN_AGE_MS} ms old, got ${signInAgeMs}`,
    );
  }
}

async function isSoleMember(transaction, member) {
  const users = await readDocuments(getCollectionRef(member.orgId, 'users').limit(2), transaction);
  return users.length === 1;
}

async function requireOrganisationName(transaction, { orgId, organisationName }) {
  const { name } = await requireDocument(getOrganisationRef(orgId), transaction);
  if (getComparisonKey(organisationName) !== getComparisonKey(name)) {
    throw createArgumentError(
      'organisationName',
      `organisationName must be ${quoteValue(name)}, got ${quoteValue(organisationName)}`,
    );
  }
}

/** Ends member's membership. Returns the orgId to delete, or null when other members remain. */
async function leaveOrganisation(transaction, { member, organisationName, nowMs }) {
  const { orgId } = member;
  const isOrganisationDeleted = await isSoleMember(transaction, member);
  if (isOrganisationDeleted) {
    await requireOrganisationName(transaction, { orgId, organisationName });
  } else {
    await requireOtherAdmin(transaction, member);
  }

  await endMembership(transaction, { user: member, member, action: 'deleteAccount', nowMs });
  return isOrganisationDeleted ? orgId : null;
}

/** Returns the user's accountDeletions document, which it creates unless an earlier call did. */
async function startAccountDeletion(transaction, { userId, organisationName, nowMs }) {
  const deletionRef = accountDeletionsRef.doc(userId);
  const interruptedDeletion = await readDocument(deletionRef, transaction);
  if (interruptedDeletion) return interruptedDeletion;

  const member = await readMember(userId, transaction);
  const orgId =
    member && (await leaveOrganisation(transaction, { member, organisationName, nowMs }));
  const deletion = { id: userId, orgId, createdAt: nowMs };
  transaction.create(deletionRef, encodeDocument(deletion));
  return deletion;
}

export const deleteAccount = defineUserCallable(
  { schema: deleteAccountSchema, timeoutSeconds: 300 },
  async ({ auth, data: { organisationName }, nowMs }) => {
    requireRecentSignIn(auth.token, nowMs);
    const deletion = await database.runTransaction((transaction) =>
      startAccountDeletion(transaction, { userId: auth.uid, organisationName, nowMs }),
    );
    await finishAccountDeletion(deletion);
  },
);
