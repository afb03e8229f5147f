import { startService } from './supervisor.js';

/** Starts the dev scheduler. Like the Functions emulator, it reloads when functions/ changes. */
export function startScheduler() {
  return startService('The scheduler', {
    command: process.execPath,
    args: ['--watch', '--watch-preserve-output', 'dev/scheduler/runContinuously.js'],
    onLine: (line) => console.log(`[scheduler] ${line}`),
  });
}
