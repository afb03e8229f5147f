import NetInfo from '@react-native-community/netinfo';

// NetInfo's default probe calls a Google address; Firestore's own connection state says more.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls onChange(hasNetwork) now and on each change. Returns the unsubscribe function. */
  subscribe(onChange) {
    return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
  },
};
