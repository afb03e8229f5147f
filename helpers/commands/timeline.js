import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  isCommandActive,
  isCommandQueued,
  RESULT_TIMEOUT_MS,
} from '@mastwatch/functions/domain/commands/status';
import { MINUTE_MS, SECOND_MS } from '@mastwatch/functions/domain/time';
import { COMMAND_STATUS_SYMBOLS, formatResultState } from './labels';

function describeDelivery(command) {
  if (command.deliveredAt !== null) return `Fetched by gateway ${command.gatewayId}`;
  return isCommandQueued(command) ? 'Waiting for the gateway' : 'Never fetched by the gateway';
}

function describeResult({ action, assetType }, { status, resultState, error }) {
  if (status === 'failed') return error ?? 'The gateway gave no reason';
  const noun = ASSET_TYPES[assetType].label.toLowerCase();
  return `The ${noun} reports ${formatResultState(action, resultState)}`;
}

const FAILURE_DETAILS = {
  gateway: 'Reported by the gateway',
  no_result: `No result within ${RESULT_TIMEOUT_MS / MINUTE_MS} minutes`,
  maintenance_lock: 'Cancelled by a maintenance lock',
};

const STEP_DETAILS = {
  pending: () => 'Checked and queued',
  sent: describeDelivery,
  acknowledged: () => 'The gateway accepted it',
  succeeded: (command) => describeResult(command, command),
  failed: (command) => FAILURE_DETAILS[command.failureCause],
  timed_out: () => `Not acknowledged within ${ACKNOWLEDGEMENT_TIMEOUT_MS / SECOND_MS} seconds`,
};

/** A step on the way to a result gets a tick, except Sent before the gateway's fetch. */
function getStepSymbol(command, step) {
  const symbol = COMMAND_STATUS_SYMBOLS[step.status];
  const isUndelivered = step.status === 'sent' && command.deliveredAt === null;
  if (!isCommandActive(step) || isUndelivered) return symbol;
  return { ...symbol, icon: 'check', color: 'online' };
}

function listUpcomingSteps(command) {
  if (isCommandQueued(command)) return [{ label: 'Acknowledgement' }, { label: 'Result' }];
  return isCommandActive(command) ? [{ label: 'Result' }] : [];
}

function createLateStep(command) {
  const { lateResult } = command;
  return {
    label: `Late result: ${lateResult.status}`,
    detail: describeResult(command, lateResult),
    timeMs: lateResult.receivedAt,
    icon: 'history',
    color: 'major',
  };
}

/** Lists command's steps as {label, detail, timeMs, icon, color}. An upcoming one has only a label. */
export function listTimelineSteps(command) {
  const pastSteps = command.statusHistory.map((step) => ({
    ...getStepSymbol(command, step),
    detail: STEP_DETAILS[step.status](command),
    timeMs: step.changedAt,
  }));
  return command.lateResult
    ? [...pastSteps, createLateStep(command)]
    : [...pastSteps, ...listUpcomingSteps(command)];
}
