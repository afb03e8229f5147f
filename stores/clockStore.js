import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { create } from 'zustand';
import { callFunction } from '../api/callables';

const MAX_TICK_GAP_MS = 5 * SECOND_MS;

/** The server's clock. Deadlines and ages never depend on the phone's, which may be wrong. */
export const useClockStore = create(() => ({ offsetMs: 0, isSynced: false, nowMs: Date.now() }));

let invalidationCount = 0;

export function getServerNowMs() {
  return Date.now() + useClockStore.getState().offsetMs;
}

/** Marks the offset as unreliable. The session then reads the server's time again. */
export function invalidateClock() {
  invalidationCount += 1;
  useClockStore.setState({ isSynced: false });
}

/** Runs once a second. A gap means that the app was suspended or the phone's clock was changed. */
export function advanceClock() {
  const nowMs = getServerNowMs();
  if (Math.abs(nowMs - useClockStore.getState().nowMs) > MAX_TICK_GAP_MS) invalidateClock();
  useClockStore.setState({ nowMs });
}

/** The result lags the server by the response's latency, so a deadline never passes early. */
export async function syncClock() {
  const initialInvalidationCount = invalidationCount;
  const { serverTimeMs } = await callFunction('getServerTime');
  advanceClock();
  // A response that waited out a suspension is as old as the suspension was long.
  if (invalidationCount !== initialInvalidationCount) {
    await syncClock();
    return;
  }
  useClockStore.setState({
    offsetMs: serverTimeMs - Date.now(),
    isSynced: true,
    nowMs: serverTimeMs,
  });
}
