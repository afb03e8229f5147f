import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { reconnectFirestore } from '../../../api/connection';
import { signOutUser } from '../../../api/session';
import { connectEmulators } from '../../../dev/connectEmulators';
import { LOOPBACK_HOST } from '../../../dev/emulatorConfig';
import { clearOfflineCache } from '../../../stores/offlineCache';

const nodeFetch = globalThis.fetch;

// A reused connection to the Firestore emulator can lose a snapshot.
globalThis.fetch = (input, init) => {
  const request = new Request(input, init);
  request.headers.set('connection', 'close');
  return nodeFetch(request);
};

configure({ asyncUtilTimeout: 20_000 });
connectEmulators(LOOPBACK_HOST);

// Listeners and timers update the app at any moment, as on a phone, so no act() can enclose them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  await signOutUser();
  await clearOfflineCache();
  await AsyncStorage.clear();
  await reconnectFirestore();
});
