/** functions/ is deployed without the repository, so it must load with only its own dependencies. */
import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { EMULATOR_ENVIRONMENT } from '../../dev/emulatorConfig.js';
import { dependencies } from '../../functions/package.json';
import { packages } from '../../package-lock.json';

/** Returns the lockfile's path of the copy of packageName that functions/ resolves. */
function getInstallPath(packageName) {
  return [`functions/node_modules/${packageName}`, `node_modules/${packageName}`].find(
    (path) => path in packages,
  );
}

async function copyFunctionsPackage(outputDirectory) {
  const filter = (path) => basename(path) !== 'node_modules';
  await cp('functions', outputDirectory, { recursive: true, filter });
  for (const packageName of Object.keys(dependencies)) {
    const linkPath = join(outputDirectory, 'node_modules', packageName);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(resolve(getInstallPath(packageName)), linkPath);
  }
}

let outputDirectory;

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'mastwatch-functions-'));
});

afterAll(() => rm(outputDirectory, { recursive: true }));

test('loads outside the repository with only its declared dependencies', async () => {
  await copyFunctionsPackage(outputDirectory);

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--eval', "import('./index.js').then((exports) => console.log(Object.keys(exports).join()))"],
    { cwd: outputDirectory, env: EMULATOR_ENVIRONMENT },
  );

  expect(stdout.split(',')).toContain('ingestTelemetry');
});

test.each(Object.entries(dependencies))('pins %s to the tested version', (packageName, version) => {
  expect(version).toBe(packages[getInstallPath(packageName)].version);
});
