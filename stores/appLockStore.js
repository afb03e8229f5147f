/** Biometric unlock. It is on while the phone's secure storage holds the signed-in user's id. */
import { create } from 'zustand';
import { isLockDue } from '../helpers/accounts/appLock';
import { resetStore } from './resetStore';
import { useSessionStore } from './sessionStore';

export const useAppLockStore = create(() => ({
  /** checking, locked or unlocked. */
  status: 'checking',
  isEnabled: false,
  /** fingerprint or face; null when the phone has neither enrolled. */
  biometricKind: null,
  /** Set by a password sign-in, until the user answers the offer. */
  isOfferPending: false,
}));

function getUserId() {
  return useSessionStore.getState().user?.uid;
}

export function unlockApp() {
  useAppLockStore.setState({ status: 'unlocked' });
}

/** Changes nothing when the user does not pass the system's prompt. */
export async function enableAppLock(biometrics) {
  if (!(await biometrics.authenticate('Confirm it’s you'))) return;
  await biometrics.saveToken(getUserId());
  useAppLockStore.setState({ isEnabled: true, isOfferPending: false });
}

export async function disableAppLock(biometrics) {
  await biometrics.deleteToken();
  useAppLockStore.setState({ isEnabled: false });
}

async function restoreAppLock(biometrics) {
  const token = await biometrics.readToken();
  const isEnabled = token === getUserId();
  useAppLockStore.setState({ isEnabled, status: isEnabled ? 'locked' : 'unlocked' });
  // iOS keeps secure storage when the app is uninstalled.
  if (token && !isEnabled) await biometrics.deleteToken();
}

/** Locks the app at cold start and after the background, until the returned function is called. */
export function startAppLock({ appState, biometrics, reportError }) {
  let backgroundStartMs = null;

  function handleError(error) {
    reportError(error, { source: 'appLock' });
  }

  function refreshBiometricKind() {
    biometrics
      .getKind()
      .then((biometricKind) => useAppLockStore.setState({ biometricKind }), handleError);
  }

  function handleForegroundChange(isForeground) {
    if (!isForeground) {
      backgroundStartMs ??= Date.now();
      return;
    }
    const isDue = backgroundStartMs !== null && isLockDue(Date.now() - backgroundStartMs);
    backgroundStartMs = null;
    if (isDue && useAppLockStore.getState().isEnabled)
      useAppLockStore.setState({ status: 'locked' });
    refreshBiometricKind();
  }

  function handleSessionChange({ status, user }, { user: previousUser }) {
    // The session returns to "starting" when the app unmounts, which is not a sign-out.
    if (status === 'starting' || !previousUser || user?.uid === previousUser.uid) return;
    useAppLockStore.setState({ status: 'unlocked', isEnabled: false });
    biometrics.deleteToken().catch(handleError);
  }

  refreshBiometricKind();
  restoreAppLock(biometrics).catch((error) => {
    // The lock may be on, so a stored session needs its password.
    useAppLockStore.setState({ status: getUserId() ? 'locked' : 'unlocked' });
    handleError(error);
  });
  const unsubscribes = [
    appState.subscribe(handleForegroundChange),
    useSessionStore.subscribe(handleSessionChange),
  ];
  return () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    resetStore(useAppLockStore);
  };
}
