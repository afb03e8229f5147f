import {
  compareResultWithReadings,
  getGatewayResult,
} from '@mastwatch/functions/domain/commands/results';
import { isCommandActive } from '@mastwatch/functions/domain/commands/status';
import { isStale } from '@mastwatch/functions/domain/siteStatus';
import { describeOutcome, isRetrySafe } from '../../helpers/commands/outcome';
import { useIsOffline } from '../useConnection';
import { useSite } from '../useFleet';
import { useCanOperate } from '../useSession';
import { useSitePlant } from '../useSiteData';
import { useCommandHistory, useCurrentCommand } from './useCommands';

/**
 * Chooses the readings to show beside a final status: those after a recent success, the live state
 * after another recent ending or any ending that leaves the state in doubt, otherwise none.
 */
function getReadingsKind(command, isRecent) {
  if (isCommandActive(command)) return null;
  if (isRecent) return getGatewayResult(command)?.status === 'succeeded' ? 'afterResult' : 'live';
  return command.failureCause === 'no_result' ? 'live' : null;
}

/** Returns what the tracking screen shows of storedCommand. */
export function useCommandTracking(storedCommand) {
  const { command, isOverdue } = useCurrentCommand(storedCommand);
  const { action, assetId, assetType, siteId } = command;
  const isPhoneOffline = useIsOffline();
  const canOperate = useCanOperate(useSite(siteId));
  const { plant, readings } = useSitePlant(siteId);
  const asset = plant.assets.find(({ id, type }) => id === assetId && type === assetType);
  const isLatest = useCommandHistory({ assetId }, 1).data?.[0]?.id === command.id;

  // After a newer command, or once the result is as old as a stale reading, the state may
  // differ for other reasons.
  const isRecent = isLatest && !isStale(command.updatedAt, plant);
  const readingsKind = asset && readings ? getReadingsKind(command, isRecent) : null;
  const comparison =
    readingsKind === 'afterResult' ? compareResultWithReadings(command, readings) : null;
  const isActionEnabled = Boolean(asset?.commands.includes(action));

  return {
    command,
    outcome: describeOutcome(command, { isPhoneOffline, isOverdue, isRecent, comparison }),
    readingsKind,
    comparison,
    target: { action, asset, plant, lastSeenAt: readings?.lastSeenAt },
    canRetry: canOperate && isLatest && isActionEnabled && isRetrySafe(command),
  };
}
