/** Connects the stores to sign-in, the network and the app's foreground state. */
import { MINUTE_MS, SECOND_MS } from '@mastwatch/functions/domain/time';
import { focusManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { disconnectFirestore, reconnectFirestore } from '../api/connection';
import { watchAuthUser } from '../api/session';
import { advanceClock, getServerNowMs, syncClock, useClockStore } from './clockStore';
import {
  selectIsOffline,
  setServerState,
  startConnectTimeout,
  useConnectionStore,
} from './connectionStore';
import { isFleetReloadDue } from './fleetListeners';
import { setFleetSyncTime } from './fleetStore';
import { watchMembership } from './membership';
import { resetMemberStores } from './memberStores';
import {
  clearOfflineCache,
  restoreOfflineCache,
  saveOfflineCache,
  startCacheSaving,
} from './offlineCache';
import { resetStore } from './resetStore';
import { reportSessionError, setSessionErrorReporter } from './sessionErrors';
import { useSessionStore } from './sessionStore';
import { useToastStore } from './toastStore';

const RECOVERY_INTERVAL_MS = 10 * SECOND_MS;

/** After this long in the background, the system may have closed the connection unnoticed. */
const RECONNECT_AFTER_BACKGROUND_MS = 20 * SECOND_MS;

/** After this long, a large fleet has more changes than its open listeners can load quickly. */
const RESTART_AFTER_BACKGROUND_MS = 10 * MINUTE_MS;

let stopMembership = noop;
let backgroundStartMs = null;

function clearMemberData(sessionChanges) {
  useSessionStore.setState({ error: null, ...sessionChanges });
  resetMemberStores();
  resetStore(useToastStore);
  clearOfflineCache().catch(reportSessionError);
}

/** Opens the session's listeners again, keeping the data on screen. */
export function restartListeners() {
  stopMembership();
  useSessionStore.setState({ error: null });
  stopMembership = watchMembership(useSessionStore.getState().user.uid, clearMemberData);
}

function stopListeners() {
  stopMembership();
  stopMembership = noop;
  setServerState('connecting');
}

function recoverSession() {
  const { user, error } = useSessionStore.getState();
  const connection = useConnectionStore.getState();
  if (!user || !connection.hasNetwork) return;
  if (error || isFleetReloadDue()) restartListeners();
  if (!useClockStore.getState().isSynced && !selectIsOffline(connection))
    syncClock().catch(reportSessionError);
}

function handleClockChange({ isSynced }, { isSynced: wasSynced }) {
  if (wasSynced && !isSynced) recoverSession();
}

function handleAuthUser(user) {
  if (!user || user.uid !== useSessionStore.getState().user?.uid) {
    stopListeners();
    clearMemberData({ user, status: user ? 'loading' : 'signedOut', wasRemoved: false });
  }
  if (!user) return;
  restartListeners();
  recoverSession();
}

function handleNetworkChange(hasNetwork) {
  if (hasNetwork === useConnectionStore.getState().hasNetwork) return;
  useConnectionStore.setState({ hasNetwork });
  (hasNetwork ? reconnectFirestore() : disconnectFirestore()).catch(reportSessionError);
  recoverSession();
}

function handleForegroundChange(isForeground) {
  focusManager.setFocused(isForeground);
  if (!isForeground) {
    backgroundStartMs = getServerNowMs();
    setFleetSyncTime(backgroundStartMs);
    saveOfflineCache().catch(reportSessionError);
    return;
  }
  const absenceMs = backgroundStartMs === null ? 0 : getServerNowMs() - backgroundStartMs;
  const isConnectionSuspect = absenceMs > RECONNECT_AFTER_BACKGROUND_MS;
  setFleetSyncTime(isConnectionSuspect ? backgroundStartMs : null);
  backgroundStartMs = null;
  if (absenceMs > RESTART_AFTER_BACKGROUND_MS && useSessionStore.getState().status === 'member')
    restartListeners();
  if (isConnectionSuspect && useConnectionStore.getState().hasNetwork)
    reconnectFirestore().catch(reportSessionError);
  advanceClock();
}

/** Runs the session until the returned function is called, which also empties the stores. */
export function startSession(services) {
  setSessionErrorReporter(services.reportError);
  let isStopped = false;
  advanceClock();
  const timers = [
    setInterval(advanceClock, SECOND_MS),
    setInterval(recoverSession, RECOVERY_INTERVAL_MS),
  ];
  const unsubscribes = [
    services.network.subscribe(handleNetworkChange),
    services.appState.subscribe(handleForegroundChange),
    useClockStore.subscribe(handleClockChange),
  ];

  async function openSession() {
    await restoreOfflineCache().catch(reportSessionError);
    if (isStopped) return;
    // Auth checks a stored user with the server first, which takes up to a minute on a bad signal.
    startConnectTimeout();
    unsubscribes.push(watchAuthUser(handleAuthUser), startCacheSaving(reportSessionError));
  }

  openSession();
  return () => {
    isStopped = true;
    timers.forEach(clearInterval);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    stopListeners();
    focusManager.setFocused(undefined);
    // hasNetwork stays: Android can reopen the app in this process, with Firestore still disconnected.
    [useSessionStore, useClockStore, useToastStore].forEach(resetStore);
    resetMemberStores();
  };
}
