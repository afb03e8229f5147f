import { FUNCTIONS_REGION } from '@mastwatch/functions/domain/region';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../emulatorConfig.js';

export function getFunctionUrl(functionName) {
  const origin = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}`;
  return `${origin}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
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
