import { create } from 'zustand';

/** A shorter interruption, such as the reconnection after the background, shows no banner. */
const CONNECT_TIMEOUT_MS = 6000;

export const useConnectionStore = create(() => ({
  hasNetwork: true,
  /** connecting, connected or unreachable. */
  serverState: 'connecting',
}));

let connectTimer = null;

export function selectIsOffline({ hasNetwork, serverState }) {
  return !hasNetwork || serverState === 'unreachable';
}

export function setServerState(serverState) {
  clearTimeout(connectTimer);
  connectTimer = null;
  useConnectionStore.setState({ serverState });
}

/** Marks the server unreachable unless it is marked connected within CONNECT_TIMEOUT_MS. */
export function startConnectTimeout() {
  if (connectTimer || useConnectionStore.getState().serverState === 'unreachable') return;
  setServerState('connecting');
  connectTimer = setTimeout(() => setServerState('unreachable'), CONNECT_TIMEOUT_MS);
}
