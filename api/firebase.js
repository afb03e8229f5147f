import { FUNCTIONS_REGION } from '@mastwatch/functions/domain/region';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getApp, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

export function getRegionalFunctions() {
  return getFunctions(getApp(), FUNCTIONS_REGION);
}

/** Creates the default Firebase app, which the rest of api/ uses. An entry calls this once. */
export function initializeFirebase(config, persistence = getReactNativePersistence(AsyncStorage)) {
  const app = initializeApp(config);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getRegionalFunctions(),
  };
}
