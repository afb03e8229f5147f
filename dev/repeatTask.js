import { delay } from 'es-toolkit';

/** Starts runTask every intervalMs until isFinished(). Runs never overlap, and errors are logged. */
export async function repeatTask(
  runTask,
  { intervalMs, taskName = runTask.name, isFinished = () => false },
) {
  const logError = (error) => console.error(`${taskName} failed:`, error);
  while (!isFinished()) {
    await Promise.all([runTask().catch(logError), delay(intervalMs)]);
  }
}
