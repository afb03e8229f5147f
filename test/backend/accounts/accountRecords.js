import { signIn } from '../../../dev/client/userClient.js';
import { readStoredCollection, readStoredDocument } from '../../support/storedDocuments.js';

/** Returns the custom claims of a new ID token for user. */
export async function readClaims(user) {
  const { idToken } = await signIn(user);
  const { orgId, role } = JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url'));
  return { orgId, role };
}

export function readUser({ orgId, userId }) {
  return readStoredDocument(`orgs/${orgId}/users/${userId}`);
}

export async function readAuditEntries(orgId, action) {
  const entries = await readStoredCollection(`orgs/${orgId}/auditEntries`);
  return entries.filter((entry) => entry.action === action);
}
