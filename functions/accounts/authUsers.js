import { getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import { readMember } from '../common/callables.js';
import { adminApp } from '../common/setup.js';

const adminAuth = getAuth(adminApp);

function convertMissingUserToNull(error) {
  if (error.code === 'auth/user-not-found') return null;
  throw error;
}

/** Returns the account's current e-mail address. An ID token outlives its account by an hour. */
export async function requireAccountEmail(userId) {
  const authUser = await adminAuth.getUser(userId).catch(convertMissingUserToNull);
  if (!authUser?.email || authUser.disabled) {
    throw new HttpsError('unauthenticated', `user ${userId} has no active e-mail account`);
  }
  return authUser.email;
}

/** Copies the stored membership to the custom claims, and returns them; null without one. */
export async function updateClaims(userId) {
  const member = await readMember(userId);
  const claims = member && { orgId: member.orgId, role: member.role };
  await adminAuth.setCustomUserClaims(userId, claims).catch(convertMissingUserToNull);
  return claims;
}

export async function deleteAuthUser(userId) {
  await adminAuth.deleteUser(userId).catch(convertMissingUserToNull);
}
