import { signIn } from '../../../dev/client/userClient.js';
import { readStoredDocument } from '../../support/storedDocuments.js';

/** Returns the custom claims of a new ID token for user. */
export async function readClaims(user) {
  const { idToken } = await signIn(user);
  const { orgId, role } = JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url'));
  return { orgId, role };
}

export function readUser({ orgId, userId }) {
  return readStoredDocument(`orgs/${orgId}/users/${userId}`);
}
