import { isUndefined, omitBy } from 'es-toolkit';
import { httpsCallable } from 'firebase/functions';
import { getRegionalFunctions } from './firebase';
import { applyTimeout, REQUEST_TIMEOUT_MS } from './timeout';

/** Calls a callable. Undefined fields are left out, because the SDK would send them as null. */
export async function callFunction(
  functionName,
  data = {},
  { timeoutMs = REQUEST_TIMEOUT_MS } = {},
) {
  const callable = httpsCallable(getRegionalFunctions(), functionName, { timeout: timeoutMs });
  // The SDK's own timeout starts only after it has an ID token.
  const response = await applyTimeout(callable(omitBy(data, isUndefined)), timeoutMs);
  return response.data;
}
