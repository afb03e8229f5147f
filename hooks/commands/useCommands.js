import {
  ACTIVE_STATUSES,
  applyDeadline,
  getDeadline,
} from '@mastwatch/functions/domain/commands/status';
import { COMMIT_MARGIN_MS, fetchCommand } from '../../api/commands';
import { getRecordSiteName } from '../../helpers/siteNames';
import { useClockStore } from '../../stores/clockStore';
import { useSite } from '../useFleet';
import { useLiveQuery, usePagedQuery } from '../useLiveData';
import { useServerQuery } from '../useServerQuery';

function getScopeFilters({ siteId, assetId }) {
  if (assetId) return [['assetId', '==', assetId]];
  return siteId ? [['siteId', '==', siteId]] : [];
}

/** Pages the commands of an asset, a site or, with neither id, the organisation, newest first. */
export function useCommandHistory(scope, firstPageSize) {
  return usePagedQuery(
    { collectionName: 'commands', filters: getScopeFilters(scope), order: ['createdAt', 'desc'] },
    firstPageSize,
  );
}

/** Lists the site's commands that have no stored final status. Some may be past their deadline. */
export function useUnfinishedCommands(siteId) {
  const filters = [...getScopeFilters({ siteId }), ['status', 'in', ACTIVE_STATUSES]];
  return useLiveQuery({ collectionName: 'commands', filters }).data ?? [];
}

/** Returns the command that locks asset now, or null. */
export function useActiveCommand(asset) {
  const commands = useUnfinishedCommands(asset.siteId);
  return useClockStore(
    ({ nowMs }) =>
      commands.find((command) => command.assetId === asset.id && getDeadline(command) > nowMs) ??
      null,
  );
}

/**
 * Applies the deadline to storedCommand by the server's clock, without waiting for the sweep.
 *
 * A phone that has lost its connection would call a command timed out although it ran. So the
 * deadline applies only once a read after it has confirmed the stored status, and isOverdue is true
 * until then. Returns {command, isOverdue}.
 */
export function useCurrentCommand(storedCommand) {
  const { id, orgId, status } = storedCommand;
  const deadlineMs = getDeadline(storedCommand);
  const isPastDeadline = useClockStore(
    ({ isSynced, nowMs }) =>
      deadlineMs !== null && isSynced && nowMs >= deadlineMs + COMMIT_MARGIN_MS,
  );
  const { data: fetchedCommand } = useServerQuery({
    queryKey: ['commandAfterDeadline', id, deadlineMs],
    queryFn: () => fetchCommand(orgId, id),
    enabled: isPastDeadline,
    staleTime: Infinity,
    retry: true,
  });

  const isConfirmed = fetchedCommand?.status === status;
  return {
    command: isConfirmed ? applyDeadline(storedCommand, deadlineMs) : storedCommand,
    isOverdue: isPastDeadline && !isConfirmed,
  };
}

/** Returns the current name of command's site, or its last name if it was deleted. */
export function useCommandSiteName(command) {
  return getRecordSiteName(command, useSite(command.siteId));
}
