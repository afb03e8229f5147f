import waitOn from 'wait-on';
import { LOOPBACK_HOST, METRO_PORT } from '../emulatorConfig.js';
import { startService } from './supervisor.js';

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${METRO_PORT}`;

/** The settings with which the Expo CLI makes no request to the internet. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/**
 * Starts Metro on the dev entry and resolves when it listens. With isLan it stays online, because
 * Expo Go on an iPhone needs the CLI's account lookup.
 */
export async function startMetro({ isLan = false, onLine } = {}) {
  startService('Metro', {
    command: 'node_modules/.bin/expo',
    args: ['start', 'dev', `--port=${METRO_PORT}`, isLan ? '--lan' : '--localhost'],
    environment: {
      ...OFFLINE_EXPO_ENVIRONMENT,
      EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? (isLan ? '0' : '1'),
    },
    onLine,
  });
  await waitOn({ resources: [`tcp:${LOOPBACK_HOST}:${METRO_PORT}`] });
}
