import NetInfo from '@react-native-community/netinfo';
import { appState } from './appState';

// NetInfo's default probe calls a Google address; Firestore's own connection state says more.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls onChange(hasNetwork) now and on each change. Returns the unsubscribe function. */
  subscribe(onChange) {
    const unsubscribes = [
      NetInfo.addEventListener((state) => onChange(state.isConnected !== false)),
      // iOS reports no change that happens while the app is in the background.
      appState.subscribe((isForeground) => {
        if (isForeground) NetInfo.refresh();
      }),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  },
};
