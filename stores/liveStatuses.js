/**
 * A site's stored status is up to a minute late. For the sites whose readings are being listened
 * to, this module overlays the derived status in the fleet store, so that every screen agrees.
 */
import { getSiteStatus } from '@mastwatch/functions/domain/siteStatus';
import { getServerNowMs, useClockStore } from './clockStore';
import { overlaySiteStatuses, useFleetStore } from './fleetStore';
import { useSessionStore } from './sessionStore';
import { assetsResource, readingsResource } from './siteResources';

function updateLiveStatuses() {
  const { sitesById, isLive: isFleetLive } = useFleetStore.getState();
  const { status: sessionStatus, organisation } = useSessionStore.getState();
  if (!isFleetLive || sessionStatus !== 'member' || !useClockStore.getState().isSynced) return;

  const statuses = new Map();
  for (const [siteId, { data: readings, isLive }] of readingsResource.useStore.getState().entries) {
    if (!isLive || !sitesById.has(siteId)) continue;
    const status = getSiteStatus({
      lastSeenAt: readings?.lastSeenAt ?? null,
      alarmCounts: sitesById.get(siteId).alarmCounts,
      nowMs: getServerNowMs(),
      offlineAfterMin: organisation.offlineAfterMin,
    });
    statuses.set(siteId, status);
  }
  overlaySiteStatuses(statuses);
}

/** Such a site keeps its listener off screen, or its next message could not remove the overlay. */
function hasOverlaidStatus(siteId) {
  const site = useFleetStore.getState().sitesById.get(siteId);
  return site?.status !== site?.storedStatus;
}

function handleClockTick() {
  updateLiveStatuses();
  readingsResource.closeIdleListeners(hasOverlaidStatus);
  assetsResource.closeIdleListeners();
}

/** Connects the per-site listeners and keeps the overlay current. Returns the stop function. */
export function watchVisibleSites(orgId) {
  const unsubscribes = [
    useClockStore.subscribe(handleClockTick),
    readingsResource.useStore.subscribe(updateLiveStatuses),
    readingsResource.connectOrganisation(orgId),
    assetsResource.connectOrganisation(orgId),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
