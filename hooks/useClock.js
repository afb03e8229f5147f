import { getLocalDate, MINUTE_MS, SECOND_MS } from '@mastwatch/functions/domain/time';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { useClockStore } from '../stores/clockStore';
import { useOfflineDataTime } from './useConnection';
import { useOrganisation } from './useSession';

const DEFAULT_REFRESH_MS = 10 * SECOND_MS;

/** Returns {nowMs, timeZone}: the server's time, refreshed every refreshMs, and the organisation's zone. */
export function useClock(refreshMs = DEFAULT_REFRESH_MS) {
  const nowMs = useStoreWithEqualityFn(
    useClockStore,
    (state) => state.nowMs,
    (leftMs, rightMs) => Math.floor(leftMs / refreshMs) === Math.floor(rightMs / refreshMs),
  );
  return { nowMs, timeZone: useOrganisation().timeZone };
}

/**
 * Like useClock, but stopped at the data's time while the phone is offline. Ages and staleness
 * use it, so that an offline phone does not make healthy sites look silent.
 */
export function useDataClock(refreshMs) {
  const { nowMs, timeZone } = useClock(refreshMs);
  return { nowMs: useOfflineDataTime() ?? nowMs, timeZone };
}

/** Returns today's YYYY-MM-DD date in the organisation's time zone. */
export function useToday() {
  const { nowMs, timeZone } = useClock(MINUTE_MS);
  return getLocalDate(nowMs, timeZone);
}
