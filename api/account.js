import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  getAuth,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
} from 'firebase/auth';
import { callFunction } from './callables';
import { signOutUser } from './session';
import { applyTimeout } from './timeout';

const DELETE_ACCOUNT_TIMEOUT_MS = 120_000;

export async function signInUser({ email, password }) {
  await applyTimeout(signInWithEmailAndPassword(getAuth(), email, password));
}

export async function signUpUser({ email, password }) {
  await applyTimeout(createUserWithEmailAndPassword(getAuth(), email, password));
}

/** Also resolves for an unknown address, so that the screen does not reveal who has an account. */
export async function requestPasswordReset({ email }) {
  try {
    await applyTimeout(sendPasswordResetEmail(getAuth(), email));
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Rejects unless password is the signed-in user's. It renews the session's sign-in time. */
export async function verifyPassword(password) {
  // The app opens from its cache before Auth has restored the user.
  await applyTimeout(getAuth().authStateReady());
  const user = getAuth().currentUser;
  const credential = EmailAuthProvider.credential(user.email, password);
  await applyTimeout(reauthenticateWithCredential(user, credential));
}

export async function changePassword({ password, newPassword }) {
  await verifyPassword(password);
  await applyTimeout(updatePassword(getAuth().currentUser, newPassword));
}

export async function deleteAccount({ password, organisationName }) {
  await verifyPassword(password);
  await callFunction(
    'deleteAccount',
    { organisationName },
    { timeoutMs: DELETE_ACCOUNT_TIMEOUT_MS },
  );
  await signOutUser();
}
