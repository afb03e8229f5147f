/** npm run dev [-- --lan]: the backend, the sample fleet and Metro on the dev entry. */
import { EMULATOR_PORTS, METRO_PORT } from '../emulatorConfig.js';
import { startEmulators } from '../processes/emulators.js';
import { PREVIEW_URL, startMetro } from '../processes/metro.js';
import { checkPrerequisites, FIREBASE_CLI, JAVA } from '../processes/prerequisites.js';
import { startScheduler } from '../processes/scheduler.js';
import { CommandError, runCommand } from '../processes/supervisor.js';
import { describeFleet } from '../sample/describeFleet.js';
import { startFleet } from '../sample/startFleet.js';

const PHONE_TEXT = {
  lan: "scan Metro's QR code. Everyone on this network can reach the emulators.",
  loopback: 'restart with: npm run dev -- --lan',
};

await runCommand(async () => {
  const args = process.argv.slice(2);
  const unknownArg = args.find((arg) => arg !== '--lan');
  if (unknownArg) throw new CommandError(`The only option is --lan, got ${unknownArg}.`);
  const isLan = args.includes('--lan');

  await checkPrerequisites({
    programs: [JAVA, FIREBASE_CLI],
    ports: { ...EMULATOR_PORTS, metro: METRO_PORT },
  });
  await startEmulators({ isLan });
  await startFleet();
  startScheduler();
  await startMetro({ isLan });

  console.log(`
Mastwatch is ready. Ctrl-C stops everything.

  Browser preview     ${PREVIEW_URL}
  Physical phone      ${isLan ? PHONE_TEXT.lan : PHONE_TEXT.loopback}

${describeFleet()}
`);
});
