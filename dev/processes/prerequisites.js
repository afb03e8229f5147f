import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../emulatorConfig.js';
import { findChromium, findProgram } from './findProgram.js';
import { CommandError } from './supervisor.js';

/** macOS has a java launcher even without a runtime, so Java is run and not only looked up. */
export const JAVA = {
  isInstalled: () => spawnSync('java', ['-version']).status === 0,
  message: 'Java was not found. The Firestore emulator needs Java 17 or later on PATH.',
};

export const FIREBASE_CLI = {
  isInstalled: () => findProgram('firebase') !== null,
  message: 'The Firebase CLI was not found. Install it with: npm install -g firebase-tools@14',
};

export const CHROMIUM = {
  isInstalled: () => findChromium() !== null,
  message: 'Chromium was not found. Put chromium on PATH, or set CHROMIUM_PATH to its executable.',
};

async function isPortInUse(port) {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    if (error.code === 'ECONNREFUSED') return false;
    throw error;
  } finally {
    socket.destroy();
  }
}

/** Throws one error that names every missing program and every busy port of {serverName: port}. */
export async function checkPrerequisites({ programs, ports }) {
  const messages = programs
    .filter((program) => !program.isInstalled())
    .map(({ message }) => message);
  for (const [serverName, port] of Object.entries(ports)) {
    if (await isPortInUse(port)) {
      messages.push(
        `Port ${port} (${serverName}) is in use. Stop the process that holds it: lsof -i :${port}`,
      );
    }
  }
  if (messages.length > 0) throw new CommandError(messages.join('\n'));
}

export async function checkBackendRunning() {
  if (await isPortInUse(EMULATOR_PORTS.functions)) return;
  throw new CommandError(
    'The emulators are not running. Start npm run dev or npm run dev:backend first.',
  );
}
