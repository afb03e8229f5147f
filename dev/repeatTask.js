import { delay } from 'es-toolkit';

/** Starts runTask every intervalMs until the process ends. Runs never overlap; errors are logged. */
export async function repeatTask(taskName, intervalMs, runTask) {
  const logError = (error) => console.error(`${taskName} failed:`, error);
  while (true) {
    await Promise.all([runTask().catch(logError), delay(intervalMs)]);
  }
}
