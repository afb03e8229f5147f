import { getAuth, onAuthStateChanged, signOut } from 'firebase/auth';
import { callFunction } from './callables';
import { applyTimeout } from './timeout';

/** onChange receives {uid, email}, or null when nobody is signed in. */
export function watchAuthUser(onChange) {
  return onAuthStateChanged(getAuth(), (user) =>
    onChange(user && { uid: user.uid, email: user.email }),
  );
}

/** Resolves once the ID token has the orgId claim that the security rules require. */
export async function ensureOrganisationClaim(orgId) {
  const user = getAuth().currentUser;
  const { claims } = await applyTimeout(user.getIdTokenResult());
  if (claims.orgId === orgId) return;
  await callFunction('syncClaims');
  await applyTimeout(user.getIdToken(true));
}

export function signOutUser() {
  return signOut(getAuth());
}
