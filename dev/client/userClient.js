import { API_KEY, EMULATOR_PORTS, LOOPBACK_HOST } from '../emulatorConfig.js';
import { getFunctionUrl, postJson } from './http.js';

const AUTH_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1`;

/** Calls a callable. Rejects with an Error that has the HttpsError's code and details. */
export async function callFunction(functionName, data = {}, idToken = null) {
  const { body } = await postJson(getFunctionUrl(functionName), { data }, { bearerToken: idToken });
  if (!body.error) return body.result;
  const { status, message, details } = body.error;
  const code = status.toLowerCase().replaceAll('_', '-');
  throw Object.assign(new Error(message), { code, details });
}

async function authenticateUser(method, { email, password }) {
  const url = `${AUTH_URL}/accounts:${method}?key=${API_KEY}`;
  const { body } = await postJson(url, { email, password, returnSecureToken: true });
  if (body.error) throw new Error(`${method} failed for ${email}: ${body.error.message}`);
  return {
    userId: body.localId,
    email,
    password,
    idToken: body.idToken,
    call: (functionName, data) => callFunction(functionName, data, body.idToken),
  };
}

/** Creates an account and returns its client: {userId, email, password, idToken, call}. */
export function signUp(credentials) {
  return authenticateUser('signUp', credentials);
}

/** Returns a client whose ID token has the account's current claims. */
export function signIn(credentials) {
  return authenticateUser('signInWithPassword', credentials);
}
