import { ACTIONS } from '@mastwatch/functions/domain/commands/actions';
import { listWarnings } from '@mastwatch/functions/domain/commands/warnings';
import { union } from 'es-toolkit';
import { useState } from 'react';
import { invalidateClock, useClockStore } from '../../stores/clockStore';
import {
  removeCommandRequest,
  sendCommandRequest,
  useCommandRequestStore,
} from '../../stores/commandRequestStore';
import { showToast } from '../../stores/toastStore';
import { useAction } from '../useAction';
import { useIsMountedRef } from '../useIsMountedRef';
import { useServices } from '../useServices';
import { useCommandAvailability } from './useCommandAvailability';

/**
 * Prepares and sends action to asset. Returns:
 * - warnings: those to show, which send(parameters) then accepts;
 * - phase: blocked, connecting, ready, sending or checking;
 * - refusal: why the command is blocked or why its last request was refused, or null;
 * - acceptedCommandId: the command's id once the server has it, or null.
 */
export function useSendCommand({ site, asset, action, plant, isPlantLive }) {
  const { generateUuid, haptics } = useServices();
  const { activeCommand, findRefusal } = useCommandAvailability(site, asset);
  const request = useCommandRequestStore((requests) => requests[asset.id]);
  const isClockSynced = useClockStore((clock) => clock.isSynced);
  const [outcome, setOutcome] = useState(null);
  const isMountedRef = useIsMountedRef();

  // The server can know of a warning before this phone's readings show it.
  const warnings = union(
    listWarnings({ action, asset, site, plant }),
    outcome?.refusal?.warnings ?? [],
  );

  const { run: send } = useAction(async (parameters) => {
    const commandId = generateUuid();
    const fields = { commandId, assetId: asset.id, action, parameters, acceptedWarnings: warnings };
    const { isAccepted, refusal } = await sendCommandRequest(site.id, fields);
    setOutcome({ commandId, isAccepted, refusal });
    if (!refusal) return;

    // A refusal that the user has not seen stays in the store, for the site's screens to show.
    if (isMountedRef.current) removeCommandRequest(asset.id);
    else showToast(`Not sent: ${ACTIONS[action].label} at ${site.name}`);
    haptics.playWarning();
    // A wrong clock offset would otherwise expire every request.
    if (refusal.reason === 'request_expired') invalidateClock();
  });

  const state = { warnings, send, refusal: null, acceptedCommandId: null };
  if (outcome?.isAccepted)
    return { ...state, phase: 'sending', acceptedCommandId: outcome.commandId };
  if (request && request.phase !== 'refused') {
    const isStored = activeCommand?.id === request.commandId;
    return {
      ...state,
      phase: request.phase,
      acceptedCommandId: isStored ? request.commandId : null,
    };
  }
  const refusal = findRefusal(action);
  if (refusal) return { ...state, phase: 'blocked', refusal };
  const phase = isPlantLive && isClockSynced ? 'ready' : 'connecting';
  return { ...state, phase, refusal: outcome?.refusal ?? null };
}
