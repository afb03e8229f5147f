import { compareResultWithReadings } from '@mastwatch/functions/domain/commands/results';
import { isCommandActive } from '@mastwatch/functions/domain/commands/status';
import { isStale } from '@mastwatch/functions/domain/siteStatus';
import { describeOutcome, isRetrySafe } from '../../helpers/commands/outcome';
import { useIsOffline } from '../useConnection';
import { useSite } from '../useFleet';
import { useCanOperate } from '../useSession';
import { useSitePlant } from '../useSiteData';
import { useCommandHistory, useCurrentCommand } from './useCommands';

/**
 * Returns what the tracking screen shows of storedCommand. target, {action, asset, plant,
 * lastSeenAt}, is null unless the site's live readings say something about this command.
 */
export function useCommandTracking(storedCommand) {
  const { command, isOverdue } = useCurrentCommand(storedCommand);
  const { action, assetId, assetType, siteId } = command;
  const isPhoneOffline = useIsOffline();
  const canOperate = useCanOperate(useSite(siteId));
  const { plant, readings } = useSitePlant(siteId);
  const [latestCommand = command] = useCommandHistory({ assetId }, 1).data ?? [];

  // After a newer command, or once the result is as old as a stale reading, the state may
  // differ for other reasons.
  const isLatest = latestCommand.createdAt <= command.createdAt;
  const isRecent = isLatest && !isStale(command.updatedAt, plant);
  const asset = plant.assets.find(({ id, type }) => id === assetId && type === assetType);
  const isOutcomeUnknown = command.failureCause === 'no_result' && !command.lateResult;
  const hasTarget =
    asset && readings && !isCommandActive(command) && (isRecent || (isLatest && isOutcomeUnknown));
  const comparison = hasTarget ? compareResultWithReadings(command, readings) : null;

  return {
    command,
    comparison,
    outcome: describeOutcome(command, { isPhoneOffline, isOverdue, isRecent, comparison }),
    target: hasTarget ? { action, asset, plant, lastSeenAt: readings.lastSeenAt } : null,
    canRetry:
      canOperate && isLatest && Boolean(asset?.commands.includes(action)) && isRetrySafe(command),
  };
}
