import { HttpsError, onCall } from 'firebase-functions/https';
import { validateInput } from '../domain/schemas/validate.js';
import { getDocumentRef, getMembershipRef } from './database.js';
import { readDocument } from './documents.js';
import { createArgumentError, createPermissionError } from './errors.js';

function requireAuth(request) {
  if (!request.auth) throw new HttpsError('unauthenticated', 'request has no valid ID token');
  return request.auth;
}

function parseData(schema, input) {
  const { data, error } = validateInput(schema, input ?? {});
  if (error) throw createArgumentError(error.field, error.message);
  return data;
}

/** Returns the users document of userId, or null when the user has no organisation. */
export async function readMember(userId, transaction) {
  const membership = await readDocument(getMembershipRef(userId), transaction);
  return membership && readDocument(getDocumentRef(membership.orgId, 'users', userId), transaction);
}

/** Checks the stored role, because the claims of an ID token are up to an hour old. */
export async function requireMember(userId, roles, transaction) {
  const member = await readMember(userId, transaction);
  if (!member) throw createPermissionError(`user ${userId} has no organisation`);
  if (!roles.includes(member.role)) {
    throw createPermissionError(`role must be ${roles.join(' or ')}, got ${member.role}`);
  }
  return member;
}

/** Defines a callable for any signed-in user. handler receives {auth, data, nowMs}. */
export function defineUserCallable({ schema, ...options }, handler) {
  return onCall(options, async (request) => {
    const auth = requireAuth(request);
    return handler({ auth, data: parseData(schema, request.data), nowMs: Date.now() });
  });
}

/** Defines a callable for members with one of roles. handler receives {member, data, nowMs}. */
export function defineMemberCallable({ roles, schema, ...options }, handler) {
  return onCall(options, async (request) => {
    const member = await requireMember(requireAuth(request).uid, roles);
    return handler({ member, data: parseData(schema, request.data), nowMs: Date.now() });
  });
}
