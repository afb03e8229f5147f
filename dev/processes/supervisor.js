/** Starts the child processes of a command, and stops all of them when the command ends. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { createInterface } from 'node:readline';
import killProcessTree from 'tree-kill';
import { EMULATOR_ENVIRONMENT } from '../emulatorConfig.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const STOP_TIMEOUT_MS = 10_000;

const children = [];
const exitController = new AbortController();

/** Aborts when the command starts to exit. */
export const exitSignal = exitController.signal;

/** An error whose message tells the developer what to do, and so is printed without a stack. */
export class CommandError extends Error {}

function isRunning(child) {
  return child.pid !== undefined && child.exitCode === null && child.signalCode === null;
}

/** Stops child without reporting its exit to runProcess or startService. */
export async function stopProcess(child) {
  if (!isRunning(child)) return;
  child.removeAllListeners('close');
  const killTimer = setTimeout(() => killProcessTree(child.pid, 'SIGKILL'), STOP_TIMEOUT_MS);
  process.kill(-child.pid, 'SIGINT');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

/** Stops the newest child first, so that no client outlives its server. */
async function exitCommand(exitCode) {
  if (exitSignal.aborted) return;
  exitController.abort();
  while (children.length > 0) await stopProcess(children.pop());
  process.exit(exitCode);
}

function failCommand(error) {
  if (!exitSignal.aborted)
    console.error(error instanceof CommandError ? `\n${error.message}` : error);
  return exitCommand(1);
}

function forwardLines(child, onLine) {
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (!exitSignal.aborted) onLine(line);
    });
  }
}

/**
 * Each child leads its own process group, so it gets one signal, from stopProcess. A second one,
 * from the terminal, would make the Firebase CLI exit and leave its Java process running.
 */
function spawnProcess({ command, args, environment, onLine }) {
  exitSignal.throwIfAborted();
  const child = spawn(command, args, {
    detached: true,
    env: { ...process.env, ...EMULATOR_ENVIRONMENT, ...environment },
    stdio: onLine ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  children.push(child);
  if (onLine) forwardLines(child, onLine);
  return child;
}

/**
 * Runs {command, args, environment?, onLine?} to its end and returns whether it succeeded. Its
 * output goes to onLine when that is given, and otherwise to the terminal.
 */
export function runProcess(options) {
  const child = spawnProcess(options);
  return new Promise((resolve) => child.on('close', (exitCode) => resolve(exitCode === 0)));
}

/** Like runProcess, for a process that keeps running. The command ends when that process does. */
export function startService(serviceName, options) {
  return spawnProcess(options).on('close', (exitCode, signal) => {
    if (exitCode === 0) exitCommand(0);
    else failCommand(new CommandError(`${serviceName} exited with ${signal ?? exitCode}.`));
  });
}

/** Runs a command's main function. If it returns an exit code, the command ends with that code. */
export async function runCommand(main) {
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => exitCommand(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', failCommand);
  const exitCode = await main().catch(failCommand);
  if (exitCode !== undefined) await exitCommand(exitCode);
}
