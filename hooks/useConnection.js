import { useEffect, useState } from 'react';
import { selectIsOffline, useConnectionStore } from '../stores/connectionStore';
import { useFleetStore } from '../stores/fleetStore';

const SLOW_SYNC_MS = 3000;

/** Returns when the fleet was last in sync; null while it is live or has no data. */
function selectDataTime({ isLive, syncedAt }) {
  return isLive ? null : syncedAt;
}

/** Whether the phone has no network or cannot reach Firestore. */
export function useIsOffline() {
  return useConnectionStore(selectIsOffline);
}

/** Returns the time of the data that an offline phone shows; null when online or without data. */
export function useOfflineDataTime() {
  const isOffline = useIsOffline();
  return useFleetStore((fleet) => (isOffline ? selectDataTime(fleet) : null));
}

/** Returns the time of the data once the fleet has been out of sync for SLOW_SYNC_MS; else null. */
export function useSlowSyncDataTime() {
  const dataTimeMs = useFleetStore(selectDataTime);
  const [delayedTimeMs, setDelayedTimeMs] = useState(null);
  useEffect(() => {
    if (dataTimeMs === null) return undefined;
    const timer = setTimeout(() => setDelayedTimeMs(dataTimeMs), SLOW_SYNC_MS);
    return () => clearTimeout(timer);
  }, [dataTimeMs]);
  return dataTimeMs === delayedTimeMs ? dataTimeMs : null;
}
