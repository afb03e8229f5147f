import { parseNumberText } from '../text.js';
import { SECOND_MS } from '../time.js';
import { ACTIONS } from './actions.js';
import { getStatusTime } from './status.js';

/** A controller that works in °F rounds a setpoint. Enumerated values differ by at least 1. */
const VALUE_TOLERANCE = 0.5;

/** Returns the gateway's {status, resultState, error, receivedAt}, late or not; null if none. */
export function getGatewayResult(command) {
  if (command.lateResult) return command.lateResult;
  if (command.status !== 'succeeded' && command.failureCause !== 'gateway') return null;
  const { status, resultState, error } = command;
  return { status, resultState, error, receivedAt: getStatusTime(command, status) };
}

/** Returns {label, headline, pointValues} for resultState, or null when action has no such state. */
export function getResultDefinition(action, resultState) {
  if (resultState === null) return null;
  const { hasSetpoint, results } = ACTIONS[action];
  if (!hasSetpoint) return Object.hasOwn(results, resultState) ? results[resultState] : null;

  const setpointC = parseNumberText(resultState);
  if (!Number.isFinite(setpointC)) return null;
  return {
    label: `${setpointC} °C`,
    headline: `Setpoint is ${setpointC} °C`,
    pointValues: [setpointC],
  };
}

/**
 * Whether reading was taken after timeMs. Its ts comes from the gateway's clock, which may count
 * whole seconds or run ahead, so the server must also have received a message after timeMs.
 */
export function isReadingAfter(reading, lastSeenAt, timeMs) {
  const wholeSecondMs = Math.floor(timeMs / SECOND_MS) * SECOND_MS;
  return lastSeenAt > timeMs && (reading.ts > timeMs || reading.ts === wholeSecondMs);
}

function listRequestedValues({ action, parameters }) {
  const { hasSetpoint, results } = ACTIONS[action];
  if (hasSetpoint) return [parameters.setpointC];
  return Object.values(results).flatMap((result) => result.pointValues);
}

function includesValue(values, value) {
  return values.some((candidate) => Math.abs(candidate - value) < VALUE_TOLERANCE);
}

/** Whether resultState is a state that command asked for. */
export function isRequestedState(command, resultState) {
  const definition = getResultDefinition(command.action, resultState);
  if (!definition) return false;
  const { setpointC } = command.parameters;
  return setpointC === undefined || includesValue(definition.pointValues, setpointC);
}

/**
 * Compares the success that the gateway reported for command with the site's readings document.
 * Returns waiting, agrees or disagrees, or null when there is nothing to compare.
 */
export function compareResultWithReadings(command, { points, lastSeenAt }) {
  const result = getGatewayResult(command);
  const { statePoint } = ACTIONS[command.action];
  if (result?.status !== 'succeeded' || statePoint === null) return null;

  const reading = points[command.assetId]?.[statePoint];
  if (!reading || !isReadingAfter(reading, lastSeenAt, result.receivedAt)) return 'waiting';
  const expectedValues =
    getResultDefinition(command.action, result.resultState)?.pointValues ??
    listRequestedValues(command);
  return includesValue(expectedValues, reading.value) ? 'agrees' : 'disagrees';
}
