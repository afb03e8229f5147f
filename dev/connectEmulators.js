import { FUNCTIONS_REGION } from '@mastwatch/functions/domain/region';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { initializeFirebase } from '../api/firebase';
import { API_KEY, EMULATOR_PORTS, PROJECT_ID } from './emulatorConfig';

/** Initialises the app's Firebase against the emulators on host, and returns their functionsUrl. */
export function connectEmulators(host, authPersistence) {
  const config = { apiKey: API_KEY, projectId: PROJECT_ID };
  const { auth, firestore, liteFirestore, functions } = initializeFirebase(config, authPersistence);
  connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, EMULATOR_PORTS.firestore);
  connectLiteEmulator(liteFirestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(functions, host, EMULATOR_PORTS.functions);
  return `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}
