import { ACTIONS } from '@mastwatch/functions/domain/commands/actions';
import { getResultDefinition } from '@mastwatch/functions/domain/commands/results';
import { getDeadline, isCommandQueued } from '@mastwatch/functions/domain/commands/status';
import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { formatQuantity } from '../formatNumbers';

export const COMMAND_STATUS_SYMBOLS = {
  pending: { label: 'Pending', icon: 'dots-horizontal', color: 'accentText' },
  sent: { label: 'Sent', icon: 'arrow-top-right', color: 'accentText' },
  acknowledged: { label: 'Acknowledged', icon: 'progress-clock', color: 'accentText' },
  succeeded: { label: 'Succeeded', icon: 'check', color: 'online' },
  failed: { label: 'Failed', icon: 'close', color: 'critical' },
  timed_out: { label: 'Timed out', icon: 'clock-outline', color: 'minor' },
};

export const ACTION_ICONS = {
  start: 'play',
  stop: 'stop',
  set_auto_mode: 'autorenew',
  start_test: 'play',
  stop_test: 'stop',
  boost_charge: 'flash',
  float_charge: 'waves',
  turn_on: 'power',
  turn_off: 'stop',
  set_temperature: 'thermometer',
  unlock: 'lock-open-variant',
  lock: 'lock',
};

/** Formats "Start generator" or "Set temperature to 24 °C". */
export function formatCommandName({ action, parameters }) {
  const { label, hasSetpoint } = ACTIONS[action];
  if (!hasSetpoint) return label;
  return `${label} to ${formatQuantity({ value: parameters.setpointC, unit: '°C' })}`;
}

/** Returns the words for resultState. One that the catalog lacks is quoted as the gateway sent it. */
export function formatResultState(action, resultState) {
  if (resultState === null) return 'success';
  return getResultDefinition(action, resultState)?.label ?? `“${resultState}”`;
}

/** Formats "Times out in 52 s" or "Result due within 4 min 50 s" for an active command. */
export function formatTimeLeft(command, nowMs) {
  const secondCount = Math.max(
    Math.floor((getDeadline(command) - Math.max(nowMs, command.updatedAt)) / SECOND_MS),
    0,
  );
  if (isCommandQueued(command)) return `Times out in ${secondCount}\u00A0s`;
  return `Result due within ${Math.floor(secondCount / 60)}\u00A0min ${secondCount % 60}\u00A0s`;
}
