/** The headline of the tracking screen, which says only what is known. */
import {
  getGatewayResult,
  getResultDefinition,
  isRequestedState,
} from '@mastwatch/functions/domain/commands/results';
import { isCommandActive, isCommandQueued } from '@mastwatch/functions/domain/commands/status';
import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { formatCount } from '../formatNumbers';
import { formatResultState } from './labels';

function createOutcome(icon, color, headline, message) {
  return { icon, color, headline, message };
}

function describeProgress(command, { isPhoneOffline, isOverdue }) {
  if (isPhoneOffline) {
    const message = isOverdue
      ? 'The outcome will show once this phone is back online.'
      : 'This phone is offline. The command carries on without it.';
    return createOutcome('wifi-off', 'textMuted', 'Status unknown', message);
  }
  if (isOverdue) {
    return createOutcome('sync', 'textMuted', 'Checking the outcome', 'The deadline has passed.');
  }
  const headline = isCommandQueued(command) ? 'Waiting for the site' : 'In progress at the site';
  return { headline, hasCountdown: true };
}

function describeMissingResult({ status, failureCause, deliveredAt }) {
  if (status === 'timed_out') {
    const cause =
      deliveredAt === null
        ? 'The gateway never fetched the command.'
        : 'The gateway fetched the command but didn’t acknowledge it.';
    return createOutcome(
      'clock-outline',
      'minor',
      'Timed out',
      `${cause} It didn’t run, and it won’t run later.`,
    );
  }
  if (failureCause === 'maintenance_lock') {
    const message =
      'The site was locked for maintenance first. The command didn’t run, and it won’t run later.';
    return createOutcome('lock', 'minor', 'Command cancelled', message);
  }
  const message = 'The gateway accepted the command but sent no result. It may have run.';
  return createOutcome('help', 'major', 'Outcome unknown', message);
}

function describeSuccess(command, result, { comparison, isRecent, isPhoneOffline }) {
  const reportedState = formatResultState(command.action, result.resultState);
  if (comparison === 'disagrees') {
    const message = `The gateway reported ${reportedState}, but the latest reading says otherwise.`;
    return createOutcome('not-equal-variant', 'major', 'Readings disagree', message);
  }
  if (command.lateResult) {
    const message = `The gateway reported ${reportedState} after the command had ended.`;
    return createOutcome('history', 'major', 'Late result', message);
  }

  if (result.resultState !== null && !isRequestedState(command, result.resultState)) {
    const message = `The gateway reported success, but with the state ${reportedState}.`;
    return createOutcome('help', 'major', 'Unexpected state', message);
  }
  const secondCount = Math.max(Math.round((result.receivedAt - command.createdAt) / SECOND_MS), 1);
  const definition = getResultDefinition(command.action, result.resultState);
  const headline =
    definition && isRecent && !isPhoneOffline ? definition.headline : 'Command succeeded';
  return createOutcome(
    'check',
    'online',
    headline,
    `Confirmed in ${formatCount(secondCount, 'second')}`,
  );
}

/**
 * Returns {icon, color, headline, message}, or {headline, hasCountdown} while a deadline runs.
 * context is {isPhoneOffline, isOverdue, isRecent, comparison}. Only a recent command's headline is
 * in the present tense.
 */
export function describeOutcome(command, context) {
  if (isCommandActive(command)) return describeProgress(command, context);
  const result = getGatewayResult(command);
  if (!result) return describeMissingResult(command);
  if (result.status === 'succeeded') return describeSuccess(command, result, context);

  // A gateway reports failed when its acknowledgement is refused, which does not change the cause.
  const wasRefused = command.status === 'timed_out' || command.failureCause === 'maintenance_lock';
  if (wasRefused) return describeMissingResult(command);
  const message = result.error
    ? `The gateway says: “${result.error}”`
    : 'The gateway gave no reason.';
  return createOutcome('close', 'critical', 'Command failed', message);
}

/** Whether command is known not to have taken effect, so that sending it again is safe. */
export function isRetrySafe(command) {
  if (command.status === 'succeeded' || command.failureCause === 'maintenance_lock') return false;
  const result = getGatewayResult(command);
  return result ? result.status === 'failed' : command.status === 'timed_out';
}
