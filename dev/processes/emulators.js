import { readFile, writeFile } from 'node:fs/promises';
import { loadFunction } from '../client/http.js';
import { EMULATOR_PORTS, PROJECT_ID } from '../emulatorConfig.js';
import { CommandError, startService } from './supervisor.js';

const CONFIG_PATH = 'firebase.json';
const LAN_CONFIG_PATH = 'firebase.lan.json';
const EMULATOR_NAMES = Object.keys(EMULATOR_PORTS);
const READY_TEXT = 'All emulators ready';
const DISCOVERY_TIMEOUT_SECONDS = 120;

/** firebase-functions logs this for every call. */
const CALLABLE_DEBUG_TEXT = 'Callable request verification passed';

/** The CLI takes the emulators' hosts only from a config file in the project's root. */
async function writeLanConfig() {
  const config = JSON.parse(await readFile(CONFIG_PATH, 'utf8'));
  for (const emulatorName of EMULATOR_NAMES) config.emulators[emulatorName].host = '0.0.0.0';
  await writeFile(LAN_CONFIG_PATH, JSON.stringify(config, null, 2));
}

/**
 * Starts the emulators and resolves when they serve the functions. Their start-up output is
 * printed only after a failure; later warnings and function logs are always printed.
 */
export async function startEmulators({ isLan = false } = {}) {
  console.log('Starting the Firebase emulators (the first start downloads one of them)…');
  if (isLan) await writeLanConfig();
  const startupLines = [];
  let isReady = false;

  await new Promise((resolve) => {
    const handleLine = (line) => {
      if (line.includes(CALLABLE_DEBUG_TEXT)) return;
      if (isReady) console.log(`[emulators] ${line}`);
      else startupLines.push(line);
      if (line.includes(READY_TEXT)) resolve();
    };
    const child = startService('The Firebase CLI', {
      command: 'firebase',
      args: [
        'emulators:start',
        `--only=${EMULATOR_NAMES.join(',')}`,
        `--project=${PROJECT_ID}`,
        `--config=${isLan ? LAN_CONFIG_PATH : CONFIG_PATH}`,
        '--log-verbosity=QUIET',
      ],
      environment: { FUNCTIONS_DISCOVERY_TIMEOUT: DISCOVERY_TIMEOUT_SECONDS },
      onLine: handleLine,
    });
    child.prependListener('close', () => {
      if (!isReady) console.error(startupLines.join('\n'));
    });
  });

  // The CLI reports that it is ready even when functions/ failed to load.
  if (!(await loadFunction('getServerTime'))) {
    throw new CommandError(`${startupLines.join('\n')}\n\nfunctions/ failed to load.`);
  }
  isReady = true;
}
