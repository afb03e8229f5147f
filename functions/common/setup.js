import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../domain/region.js';

setGlobalOptions({ region: FUNCTIONS_REGION });

export const adminApp = initializeApp();
