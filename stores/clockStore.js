import { create } from 'zustand';
import { callFunction } from '../api/callables';

/** The server's clock. Deadlines and ages never depend on the phone's, which may be wrong. */
export const useClockStore = create(() => ({ offsetMs: 0, isSynced: false, nowMs: Date.now() }));

export function getServerNowMs() {
  return Date.now() + useClockStore.getState().offsetMs;
}

export function advanceClock() {
  useClockStore.setState({ nowMs: getServerNowMs() });
}

/** The result lags the server by the response's latency, so a deadline never passes early. */
export async function syncClock() {
  const { serverTimeMs } = await callFunction('getServerTime');
  useClockStore.setState({
    offsetMs: serverTimeMs - Date.now(),
    isSynced: true,
    nowMs: serverTimeMs,
  });
}
