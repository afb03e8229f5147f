import { spawnSync } from 'node:child_process';

/** Returns the path of the executable that the shell would run for programName, or null. */
export function findProgram(programName) {
  const { stdout } = spawnSync('/bin/sh', ['-c', 'command -v "$0"', programName], {
    encoding: 'utf8',
  });
  return stdout.trim() || null;
}

export function findChromium() {
  return findProgram(process.env.CHROMIUM_PATH ?? 'chromium');
}
