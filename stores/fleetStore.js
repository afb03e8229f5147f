import { applySiteChanges, EMPTY_SITE_INDEX } from '../helpers/siteIndex';
import { getServerNowMs } from './clockStore';
import { createMemberStore } from './memberStores';

export const useFleetStore = createMemberStore(() => ({
  ...EMPTY_SITE_INDEX,
  groups: [],
  openAlarms: [],
  /** Where the change feeds of sites and openAlarms can resume. */
  sitesCursor: null,
  alarmsCursor: null,
  /** Whether the collections have come from the server or from the cache. */
  isLoaded: false,
  /** Whether every listener is in sync with the server. */
  isLive: false,
  /** When the data was last known to be in sync; null while that is now. */
  syncedAt: null,
}));

/** Overlays live statuses, a Map from siteId to status, on the sites' stored ones. */
export function overlaySiteStatuses(statuses) {
  const fleet = useFleetStore.getState();
  const changes = new Map();
  for (const [siteId, status] of statuses) {
    const site = fleet.sitesById.get(siteId);
    if (site.status !== status) changes.set(siteId, { ...site, status });
  }
  if (changes.size > 0) useFleetStore.setState(applySiteChanges(fleet, changes));
}

/**
 * A suspended app learns of a lost connection only when it resumes. This sets the time that such an
 * interruption will report; null restores the time of the interruption itself.
 */
export function setFleetSyncTime(syncedAt) {
  if (useFleetStore.getState().isLive) useFleetStore.setState({ syncedAt });
}

export function markFleetInterrupted() {
  const { isLive, syncedAt } = useFleetStore.getState();
  if (isLive) useFleetStore.setState({ isLive: false, syncedAt: syncedAt ?? getServerNowMs() });
}
