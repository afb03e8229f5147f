import '../setEmulatorEnvironment.js';
import * as cloudFunctions from '@mastwatch/functions';

/** The scheduled functions among the deployed exports, by name. */
export const SCHEDULED_FUNCTIONS = new Map(
  Object.entries(cloudFunctions).filter(([, { __endpoint }]) => __endpoint.scheduleTrigger),
);

/** The Functions emulator never fires a schedule, so the handler runs in this process. */
export async function runScheduledFunction(functionName) {
  if (!SCHEDULED_FUNCTIONS.has(functionName)) {
    const names = [...SCHEDULED_FUNCTIONS.keys()].join(', ');
    throw new Error(`functionName must be one of [${names}], got ${functionName}`);
  }
  await SCHEDULED_FUNCTIONS.get(functionName).run({ scheduleTime: new Date().toISOString() });
}
