/** Runs every scheduled function every 5 seconds, until the process ends. */
import { repeatTask } from '../repeatTask.js';
import { runScheduledFunction, SCHEDULED_FUNCTIONS } from './scheduledFunctions.js';

const INTERVAL_MS = 5000;

for (const taskName of SCHEDULED_FUNCTIONS.keys()) {
  repeatTask(() => runScheduledFunction(taskName), { intervalMs: INTERVAL_MS, taskName });
}
