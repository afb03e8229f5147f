/** Usage: node dev/scheduler/runOnce.js [functionName…]. The default is every scheduled function. */
import { runScheduledFunction, SCHEDULED_FUNCTIONS } from './scheduledFunctions.js';

const requestedNames = process.argv.slice(2);
const functionNames = requestedNames.length > 0 ? requestedNames : SCHEDULED_FUNCTIONS.keys();

for (const functionName of functionNames) {
  await runScheduledFunction(functionName);
}
