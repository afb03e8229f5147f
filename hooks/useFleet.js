import { UNGROUPED_NAME } from '@mastwatch/functions/domain/schemas/group';
import { findGroupName } from '../helpers/groups';
import { useFleetStore } from '../stores/fleetStore';
import { useSession } from './useSession';

/** Returns the fleet's state for QueryState. Screen itself shows an error that arrives with data. */
export function useFleetQuery() {
  const isLoaded = useFleetStore((state) => state.isLoaded);
  const { error, retry } = useSession();
  return { hasData: isLoaded, error: isLoaded ? null : error, retry };
}

/** Whether sites, groups and open alarms are in sync with the server, as opposed to cached. */
export function useIsFleetLive() {
  return useFleetStore((state) => state.isLive);
}

/** Returns every site, sorted by name. */
export function useSites() {
  return useFleetStore((state) => state.sites);
}

export function useSitesById() {
  return useFleetStore((state) => state.sitesById);
}

/** Returns the site, or null when it does not exist or the fleet has not loaded. */
export function useSite(siteId) {
  return useFleetStore((state) => state.sitesById.get(siteId) ?? null);
}

/** Returns every group, sorted by name. */
export function useGroups() {
  return useFleetStore((state) => state.groups);
}

export function useGroupName(groupId) {
  return useFleetStore((state) => findGroupName(state.groups, groupId) ?? UNGROUPED_NAME);
}

/** Returns the organisation's open alarms, newest first. */
export function useOpenAlarms() {
  return useFleetStore((state) => state.openAlarms);
}
