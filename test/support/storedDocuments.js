/**
 * Reads and writes emulator documents without security rules. It uses the REST client, because
 * the Admin SDK does not load under the phone presets.
 */
import { decodeTimestamps } from '@mastwatch/functions/domain/timestamps';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulatorConfig.js';

const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'stored-documents'));
connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, {
  mockUserToken: 'owner',
});

function decodeSnapshot(snapshot) {
  return { ...decodeTimestamps(snapshot.data()), id: snapshot.id };
}

/** Returns the document at path with times in epoch milliseconds, or null. */
export async function readStoredDocument(path) {
  const snapshot = await getDoc(doc(firestore, path));
  return snapshot.exists() ? decodeSnapshot(snapshot) : null;
}

export async function readStoredCollection(path) {
  const snapshot = await getDocs(collection(firestore, path));
  return snapshot.docs.map(decodeSnapshot);
}

/** A Date in data is stored as a Timestamp. */
export function setStoredDocument(path, data) {
  return setDoc(doc(firestore, path), data);
}

/** A Date in fields is stored as a Timestamp. */
export function updateStoredDocument(path, fields) {
  return updateDoc(doc(firestore, path), fields);
}
