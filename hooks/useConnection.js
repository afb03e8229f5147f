import { selectIsOffline, useConnectionStore } from '../stores/connectionStore';
import { useFleetStore } from '../stores/fleetStore';

/** Whether the phone has no network or cannot reach Firestore. */
export function useIsOffline() {
  return useConnectionStore(selectIsOffline);
}

/** Returns the time of the data that an offline phone shows; null when online or without data. */
export function useOfflineDataTime() {
  const isOffline = useIsOffline();
  return useFleetStore(({ isLive, syncedAt }) => (isOffline && !isLive ? syncedAt : null));
}
