import { FUNCTIONS_REGION } from '@mastwatch/functions/domain/region';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../emulatorConfig.js';

export function getFunctionUrl(functionName) {
  const origin = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}`;
  return `${origin}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

/** Has the emulator start a callable's process, which takes about 2 s. Returns whether it did. */
export async function loadFunction(functionName) {
  const headers = { connection: 'close' };
  const response = await fetch(getFunctionUrl(functionName), { method: 'OPTIONS', headers });
  return response.ok;
}

/** Posts body as JSON and returns {status, headers, body}, whatever the status. */
export async function postJson(url, body, { bearerToken, signal } = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      connection: 'close',
      ...(bearerToken && { authorization: `Bearer ${bearerToken}` }),
    },
    body: JSON.stringify(body),
    signal,
  });
  return {
    status: response.status,
    headers: response.headers,
    body: JSON.parse(await response.text()),
  };
}
