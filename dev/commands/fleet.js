/** node dev/commands/fleet.js: adds the sample fleet to a running backend and runs its gateways. */
import { checkBackendRunning } from '../processes/prerequisites.js';
import { runCommand } from '../processes/supervisor.js';
import { describeFleet } from '../sample/describeFleet.js';
import { startFleet } from '../sample/startFleet.js';

await runCommand(async () => {
  await checkBackendRunning();
  await startFleet();
  console.log(`\nThe sample fleet is running. Ctrl-C stops its gateways.\n\n${describeFleet()}\n`);
});
