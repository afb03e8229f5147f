/** Follows each sendCommand request until its outcome is known, even after its screen closes. */
import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { attemptAsync, delay, omit } from 'es-toolkit';
import { callFunction } from '../api/callables';
import { COMMIT_MARGIN_MS, fetchCommand } from '../api/commands';
import { readRefusal } from '../helpers/commands/refusals';
import { getServerNowMs, useClockStore } from './clockStore';
import { createMemberStore } from './memberStores';
import { getOrgId } from './sessionStore';

const REQUEST_LIFETIME_MS = 15 * SECOND_MS;
const CALL_TIMEOUT_MS = 6 * SECOND_MS;
const RECOVERY_INTERVAL_MS = SECOND_MS;

/**
 * Maps assetId to {commandId, siteId, assetId, action, phase, refusal}. phase is sending, checking
 * (the response was lost) or refused. An accepted request is removed.
 */
export const useCommandRequestStore = createMemberStore(() => ({}));

export function removeCommandRequest(assetId) {
  useCommandRequestStore.setState((requests) => omit(requests, [assetId]), true);
}

/** False after a sign-out, which resets the store. */
function isTracked({ assetId, commandId }) {
  return useCommandRequestStore.getState()[assetId]?.commandId === commandId;
}

function updateRequest(data, changes) {
  if (!isTracked(data)) return;
  useCommandRequestStore.setState((requests) => ({
    [data.assetId]: { ...requests[data.assetId], ...changes },
  }));
}

/** Returns {isAccepted, refusal}. With neither, the response was lost. */
async function callSendCommand(data) {
  const [error] = await attemptAsync(() =>
    callFunction('sendCommand', data, { timeoutMs: CALL_TIMEOUT_MS }),
  );
  return { isAccepted: !error, refusal: error && readRefusal(error) };
}

/**
 * Finds the outcome of a request whose response was lost, and repeats it while it is valid. The
 * lost request can arrive at any time until expiresAt, so only a read that starts later and finds
 * no command shows that it was not sent.
 */
async function recoverOutcome(data) {
  const expiresAtMs = Date.parse(data.expiresAt);
  let refusal = null;
  updateRequest(data, { phase: 'checking' });

  while (isTracked(data)) {
    const { isSynced, nowMs } = useClockStore.getState();
    const isReadConclusive = isSynced && nowMs > expiresAtMs + COMMIT_MARGIN_MS;
    const [readError, command] = await attemptAsync(() => fetchCommand(getOrgId(), data.commandId));
    if (command) return { isAccepted: true, refusal: null };
    if (!readError && isReadConclusive) break;

    if (!readError && !refusal && isTracked(data) && getServerNowMs() < expiresAtMs) {
      const outcome = await callSendCommand(data);
      if (outcome.isAccepted) return outcome;
      refusal = outcome.refusal;
    }
    await delay(RECOVERY_INTERVAL_MS);
  }
  return { isAccepted: false, refusal: refusal ?? { reason: 'not_received' } };
}

/**
 * Sends fields, sendCommand's data without expiresAt. Resolves to {isAccepted, refusal}. With
 * neither, the member's session ended first.
 */
export async function sendCommandRequest(siteId, fields) {
  const { commandId, assetId, action } = fields;
  const expiresAt = new Date(getServerNowMs() + REQUEST_LIFETIME_MS).toISOString();
  const data = { ...fields, expiresAt };
  useCommandRequestStore.setState({
    [assetId]: { commandId, siteId, assetId, action, phase: 'sending', refusal: null },
  });

  const firstOutcome = await callSendCommand(data);
  const isAnswered = firstOutcome.isAccepted || firstOutcome.refusal !== null;
  const outcome = isAnswered ? firstOutcome : await recoverOutcome(data);
  if (!isTracked(data)) return { isAccepted: false, refusal: null };
  if (outcome.isAccepted) removeCommandRequest(assetId);
  else updateRequest(data, { phase: 'refused', refusal: outcome.refusal });
  return outcome;
}
