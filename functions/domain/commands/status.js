/**
 * The command status machine. Each transition returns the next command, or the same object when
 * nothing changes, and applies the deadline first, so no caller depends on the sweep.
 */
import { SECOND_MS } from '../time.js';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 60 * SECOND_MS;
export const RESULT_TIMEOUT_MS = 300 * SECOND_MS;

const QUEUED_STATUSES = ['pending', 'sent'];
export const ACTIVE_STATUSES = [...QUEUED_STATUSES, 'acknowledged'];

/** Whether the stored status awaits an acknowledgement. It ignores the deadline. */
export function isCommandQueued(command) {
  return QUEUED_STATUSES.includes(command.status);
}

/** Whether the stored status is not final. It ignores the deadline. */
export function isCommandActive(command) {
  return ACTIVE_STATUSES.includes(command.status);
}

/** Returns when command reached status, or null when it never did. */
export function getStatusTime(command, status) {
  return command.statusHistory.find((step) => step.status === status)?.changedAt ?? null;
}

/** Returns when the stored status expires, or null when it is final. */
export function getDeadline(command) {
  if (isCommandQueued(command)) return command.createdAt + ACKNOWLEDGEMENT_TIMEOUT_MS;
  if (isCommandActive(command)) return getStatusTime(command, 'acknowledged') + RESULT_TIMEOUT_MS;
  return null;
}

function changeStatus(command, status, changedAt, fields = {}) {
  const statusHistory = [...command.statusHistory, { status, changedAt }];
  return { ...command, ...fields, status, statusHistory, updatedAt: changedAt };
}

/** Returns the status fields of a new command. One transaction locks the asset and queues it. */
export function createQueuedStatus(nowMs) {
  const pendingStatus = {
    statusHistory: [{ status: 'pending', changedAt: nowMs }],
    createdAt: nowMs,
    deliveredAt: null,
    resultState: null,
    error: null,
    failureCause: null,
    lateResult: null,
  };
  return changeStatus(pendingStatus, 'sent', nowMs);
}

/** Returns command as it stands at nowMs. An expiry is dated at the deadline. */
export function applyDeadline(command, nowMs) {
  const deadlineMs = getDeadline(command);
  if (deadlineMs === null || nowMs < deadlineMs) return command;
  if (isCommandQueued(command)) return changeStatus(command, 'timed_out', deadlineMs);
  return changeStatus(command, 'failed', deadlineMs, {
    failureCause: 'no_result',
    error: `outcome unknown: no result within ${RESULT_TIMEOUT_MS / SECOND_MS} s of acknowledgement`,
  });
}

/** Records the gateway's first fetch. Deliver the returned command only if it is still queued. */
export function applyDelivery(storedCommand, nowMs) {
  const command = applyDeadline(storedCommand, nowMs);
  if (!isCommandQueued(command) || command.deliveredAt !== null) return command;
  return { ...command, deliveredAt: nowMs, updatedAt: nowMs };
}

/** Fails a queued command. An acknowledged one may already be running, so it stays active. */
export function applyMaintenanceLock(storedCommand, nowMs) {
  const command = applyDeadline(storedCommand, nowMs);
  if (!isCommandQueued(command)) return command;
  return changeStatus(command, 'failed', nowMs, {
    failureCause: 'maintenance_lock',
    error: 'cancelled by a maintenance lock before acknowledgement',
  });
}

/** An accepted acknowledgement permits the gateway to operate, so a repeat also has a deadline. */
function applyAcknowledgement(command, nowMs) {
  if (isCommandQueued(command)) {
    const deliveredAt = command.deliveredAt ?? nowMs;
    return {
      command: changeStatus(command, 'acknowledged', nowMs, { deliveredAt }),
      isAccepted: true,
    };
  }
  const isBeforeTimeout = nowMs < command.createdAt + ACKNOWLEDGEMENT_TIMEOUT_MS;
  return { command, isAccepted: command.status === 'acknowledged' && isBeforeTimeout };
}

function applyResult(command, { status, resultState = null, error = null }, nowMs) {
  if (isCommandActive(command)) {
    const fields = {
      resultState,
      error,
      failureCause: status === 'failed' ? 'gateway' : null,
      deliveredAt: command.deliveredAt ?? nowMs,
    };
    return { command: changeStatus(command, status, nowMs, fields), isAccepted: true };
  }

  const isAccepted = status === command.status;
  const isRepeat = isAccepted && (status === 'succeeded' || command.failureCause === 'gateway');
  if (isRepeat || command.lateResult) return { command, isAccepted };
  const lateResult = { status, resultState, error, receivedAt: nowMs };
  return { command: { ...command, lateResult, updatedAt: nowMs }, isAccepted };
}

/**
 * Applies a gateway's answer {status, resultState, error}. Returns {command, isAccepted}. An
 * answer that is not accepted can still change command, through its deadline or lateResult.
 */
export function applyGatewayAnswer(storedCommand, answer, nowMs) {
  const command = applyDeadline(storedCommand, nowMs);
  return answer.status === 'acknowledged'
    ? applyAcknowledgement(command, nowMs)
    : applyResult(command, answer, nowMs);
}
