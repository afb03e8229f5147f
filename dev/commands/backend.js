/** npm run dev:backend: the emulators and the dev scheduler, with no sample data. */
import { getFunctionUrl } from '../client/http.js';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../emulatorConfig.js';
import { startEmulators } from '../processes/emulators.js';
import { checkPrerequisites, FIREBASE_CLI, JAVA } from '../processes/prerequisites.js';
import { startScheduler } from '../processes/scheduler.js';
import { runCommand } from '../processes/supervisor.js';

await runCommand(async () => {
  await checkPrerequisites({ programs: [JAVA, FIREBASE_CLI], ports: EMULATOR_PORTS });
  await startEmulators();
  startScheduler();
  console.log(`
The backend of project ${PROJECT_ID} is ready. Ctrl-C stops it.

  Auth        ${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}
  Firestore   ${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}
  Functions   ${getFunctionUrl('<functionName>')}
`);
});
