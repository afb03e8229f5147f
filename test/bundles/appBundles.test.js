import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseEnv, promisify } from 'node:util';
import { mapValues } from 'es-toolkit';
import { PROJECT_ID } from '../../dev/emulatorConfig.js';
import { OFFLINE_EXPO_ENVIRONMENT } from '../../dev/processes/metro.js';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../dev/sample/logins.js';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'output/bundles';
const EXPORT_TIMEOUT_MS = 900_000;

/** Minifying and compiling to bytecode take minutes, and change no module list or string. */
const SKIPPED_STEP_FLAGS = ['--no-minify', '--no-bytecode'];

function readOutput(path) {
  return readFile(join(OUTPUT_DIRECTORY, path));
}

beforeAll(async () => {
  const args = [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${OUTPUT_DIRECTORY}`,
    '--source-maps',
    ...SKIPPED_STEP_FLAGS,
  ];
  const settings = mapValues(parseEnv(await readFile('.env.example', 'utf8')), () => 'placeholder');
  const env = { ...process.env, ...settings, ...OFFLINE_EXPO_ENVIRONMENT, NODE_ENV: 'production' };
  await promisify(execFile)('node_modules/.bin/expo', args, { env, timeout: EXPORT_TIMEOUT_MS });
}, 2 * EXPORT_TIMEOUT_MS);

describe.each(PLATFORMS)('the %s production bundle', (platform) => {
  let bundle;
  let sourcePaths;

  beforeAll(async () => {
    const { fileMetadata } = JSON.parse(await readOutput('metadata.json'));
    const bundlePath = fileMetadata[platform].bundle;
    bundle = await readOutput(bundlePath);
    sourcePaths = JSON.parse(await readOutput(`${bundlePath}.map`)).sources;
  });

  test('starts from the production entry', () => {
    expect(sourcePaths).toEqual(expect.arrayContaining(['/index.js', '/App.jsx']));
  });

  test('holds no module from dev/ or test/', () => {
    expect(sourcePaths.filter((path) => /^\/(dev|test)\//.test(path))).toEqual([]);
  });

  test('holds no server code besides the domain rules', () => {
    expect(
      sourcePaths.filter((path) => /^\/functions\/(?!domain\/|node_modules\/)/.test(path)),
    ).toEqual([]);
  });

  test('holds no test login or emulator project', () => {
    const texts = [SAMPLE_LOGINS.admin.email, SAMPLE_PASSWORD, PROJECT_ID];

    expect(texts.filter((text) => bundle.includes(text))).toEqual([]);
  });
});
