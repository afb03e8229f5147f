import { getRefusalReason } from '@mastwatch/functions/domain/commands/availability';
import { useIsOffline } from '../useConnection';
import { useIsFleetLive } from '../useFleet';
import { useMember } from '../useSession';
import { useActiveCommand } from './useCommands';

/**
 * Returns {activeCommand, findRefusal}. findRefusal(action) gives the {reason, commandId?} with
 * which a command to asset would be refused now, or null.
 */
export function useCommandAvailability(site, asset) {
  const member = useMember();
  const isPhoneOffline = useIsOffline();
  const isFleetLive = useIsFleetLive();
  const activeCommand = useActiveCommand(asset);

  function findRefusal(action) {
    if (isPhoneOffline) return { reason: 'phone_offline' };
    const reason = getRefusalReason({
      member,
      site,
      asset,
      action,
      // A cached status can be hours old, so until the fleet is in sync the server decides.
      isSiteOffline: isFleetLive && site.status === 'offline',
      hasActiveCommand: activeCommand !== null,
    });
    if (reason === 'command_active') return { reason, commandId: activeCommand.id };
    return reason && { reason };
  }

  return { activeCommand, findRefusal };
}
