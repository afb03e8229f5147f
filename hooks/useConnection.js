import { useEffect, useState } from 'react';
import { selectIsOffline, useConnectionStore } from '../stores/connectionStore';
import { useFleetStore } from '../stores/fleetStore';

const SLOW_SYNC_MS = 3000;

/** Whether the phone has no network or cannot reach Firestore. */
export function useIsOffline() {
  return useConnectionStore(selectIsOffline);
}

/** Returns the time of the data that an offline phone shows; null when online or without data. */
export function useOfflineDataTime() {
  const isOffline = useIsOffline();
  return useFleetStore(({ isLive, syncedAt }) => (isOffline && !isLive ? syncedAt : null));
}

/** Returns the time of the data once the fleet has been out of sync for SLOW_SYNC_MS; else null. */
export function useSlowSyncDataTime() {
  const dataTimeMs = useFleetStore(({ isLive, syncedAt }) => (isLive ? null : syncedAt));
  const [delayedTimeMs, setDelayedTimeMs] = useState(null);
  useEffect(() => {
    if (dataTimeMs === null) return undefined;
    const timer = setTimeout(() => setDelayedTimeMs(dataTimeMs), SLOW_SYNC_MS);
    return () => clearTimeout(timer);
  }, [dataTimeMs]);
  return dataTimeMs === delayedTimeMs ? dataTimeMs : null;
}
