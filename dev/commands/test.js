/** npm test [-- <layer…> <runner argument…>]: every layer, or the named ones. */
import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { once, takeWhile } from 'es-toolkit';
import { EMULATOR_PORTS, METRO_PORT } from '../emulatorConfig.js';
import { startEmulators } from '../processes/emulators.js';
import { startPreview } from '../processes/metro.js';
import { checkPrerequisites, CHROMIUM, FIREBASE_CLI, JAVA } from '../processes/prerequisites.js';
import { CommandError, runCommand, runProcess } from '../processes/supervisor.js';

const EMULATORS = {
  start: once(startEmulators),
  programs: [JAVA, FIREBASE_CLI],
  ports: EMULATOR_PORTS,
};
const PREVIEW = { start: once(startPreview), programs: [CHROMIUM], ports: { metro: METRO_PORT } };

/** Files that share the emulators run in band. The Firebase clients keep Jest from exiting. */
function defineJestLayer(name, services = []) {
  const emulatorArgs = services.includes(EMULATORS) ? ['--runInBand', '--forceExit'] : [];
  const args = ['--selectProjects', name, '--ci', ...emulatorArgs];
  return { name, services, command: 'node_modules/.bin/jest', args };
}

const LAYERS = [
  { name: 'lint', services: [], command: 'npm', args: ['run', '--silent', 'lint'] },
  defineJestLayer('unit'),
  defineJestLayer('bundles'),
  defineJestLayer('backend', [EMULATORS]),
  defineJestLayer('ios', [EMULATORS]),
  defineJestLayer('android', [EMULATORS]),
  {
    name: 'browser',
    services: [EMULATORS, PREVIEW],
    command: 'node_modules/.bin/playwright',
    args: ['test', '--project=main'],
  },
  defineJestLayer('indexes', [EMULATORS]),
];

/**
 * The layers that each layer waits for, so that two run at a time. backend has the emulators to
 * itself, because it runs the sweeps; indexes checks the queries of the layers before it.
 */
const PREDECESSORS = {
  lint: [],
  unit: ['lint'],
  bundles: ['lint', 'unit'],
  backend: [],
  ios: ['backend'],
  android: ['backend', 'bundles'],
  browser: ['backend', 'ios'],
  indexes: ['backend', 'ios', 'android', 'browser'],
};

function parseArguments(args) {
  if (args.length === 0) return { layers: LAYERS, runnerArgs: [] };
  const layerNames = LAYERS.map(({ name }) => name);
  const selectedNames = takeWhile(args, (arg) => layerNames.includes(arg));
  if (selectedNames.length === 0) {
    throw new CommandError(`layer must be one of [${layerNames.join(', ')}], got ${args[0]}`);
  }
  return {
    layers: LAYERS.filter(({ name }) => selectedNames.includes(name)),
    runnerArgs: args.slice(selectedNames.length),
  };
}

async function runLayer({ name, services, command, args }, { runnerArgs, predecessorRuns }) {
  await Promise.all(predecessorRuns);
  const startMs = Date.now();
  const onLine = (line) => console.log(`[${name}] ${line}`);
  for (const service of services) await service.start();
  const hasPassed = await runProcess({ command, args: [...args, ...runnerArgs], onLine });
  return { name, hasPassed, seconds: Math.round((Date.now() - startMs) / SECOND_MS) };
}

function runLayers(layers, runnerArgs) {
  const runsByName = new Map();
  for (const layer of layers) {
    const predecessorRuns = PREDECESSORS[layer.name].map((name) => runsByName.get(name));
    runsByName.set(layer.name, runLayer(layer, { runnerArgs, predecessorRuns }));
  }
  return Promise.all(runsByName.values());
}

function printSummary(results) {
  console.log('\n=== summary ===');
  for (const { name, hasPassed, seconds } of results) {
    console.log(`${hasPassed ? 'PASS' : 'FAIL'}  ${name.padEnd(8)} ${seconds} s`);
  }
  const passCount = results.filter(({ hasPassed }) => hasPassed).length;
  console.log(`Layers: ${passCount} passed, ${results.length - passCount} failed`);
}

await runCommand(async () => {
  const { layers, runnerArgs } = parseArguments(process.argv.slice(2));
  const services = [...new Set(layers.flatMap((layer) => layer.services))];
  await checkPrerequisites({
    programs: services.flatMap(({ programs }) => programs),
    ports: Object.assign({}, ...services.map(({ ports }) => ports)),
  });

  const results = await runLayers(layers, runnerArgs);
  printSummary(results);
  return results.every(({ hasPassed }) => hasPassed) ? 0 : 1;
});
