/** npm run screenshots [-- <Playwright argument…>]: captures the screens into output/screenshots. */
import { EMULATOR_PORTS, METRO_PORT } from '../emulatorConfig.js';
import { startEmulators } from '../processes/emulators.js';
import { startPreview } from '../processes/metro.js';
import { checkPrerequisites, CHROMIUM, FIREBASE_CLI, JAVA } from '../processes/prerequisites.js';
import { startScheduler } from '../processes/scheduler.js';
import { runCommand, runProcess } from '../processes/supervisor.js';
import { startFleet } from '../sample/startFleet.js';

await runCommand(async () => {
  await checkPrerequisites({
    programs: [JAVA, FIREBASE_CLI, CHROMIUM],
    ports: { ...EMULATOR_PORTS, metro: METRO_PORT },
  });
  await startEmulators();
  await Promise.all([startFleet(), startPreview()]);
  startScheduler();

  const hasPassed = await runProcess({
    command: 'node_modules/.bin/playwright',
    args: ['test', '--project=screenshots', ...process.argv.slice(2)],
  });
  console.log('The screenshots are in output/screenshots.');
  return hasPassed ? 0 : 1;
});
