export const PROJECT_ID = 'demo-mastwatch';
export const API_KEY = 'demo-api-key';
export const LOOPBACK_HOST = '127.0.0.1';

/** The ports that firebase.json gives the emulators. */
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };
export const METRO_PORT = 8081;

/** The environment that points a process's Admin SDK at the emulators and at nothing else. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
