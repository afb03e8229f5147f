import waitOn from 'wait-on';
import { LOOPBACK_HOST, METRO_PORT } from '../emulatorConfig.js';
import { CommandError, startService } from './supervisor.js';

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${METRO_PORT}`;

/** The settings with which the Expo CLI makes no request to the internet and has no terminal UI. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/**
 * Starts Metro on the dev entry and resolves when it listens. With isLan it keeps Expo's defaults,
 * because a phone needs the QR code and an iPhone also needs the CLI's account lookup.
 */
export async function startMetro({ isLan = false, onLine } = {}) {
  startService('Metro', {
    command: 'node_modules/.bin/expo',
    args: ['start', 'dev', `--port=${METRO_PORT}`, isLan ? '--lan' : '--localhost'],
    environment: isLan ? {} : OFFLINE_EXPO_ENVIRONMENT,
    onLine,
  });
  await waitOn({ resources: [`tcp:${LOOPBACK_HOST}:${METRO_PORT}`] });
}

/** Starts Metro without output and builds the preview, so that no browser test waits for that. */
export async function startPreview() {
  console.log('Building the browser preview…');
  const outputLines = [];
  await startMetro({ onLine: (line) => outputLines.push(line) });
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  await response.arrayBuffer();
  if (!response.ok)
    throw new CommandError(`${outputLines.join('\n')}\n\nThe preview failed to build.`);
}
