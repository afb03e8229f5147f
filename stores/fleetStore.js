import { sortBy } from 'es-toolkit';
import { watchQuery, watchQueryChanges } from '../api/documents';
import { applySiteChanges, EMPTY_SITE_INDEX, prepareSite } from '../helpers/siteIndex';
import { createSortKey } from '../helpers/text';
import { watchChangeFeed } from './changeFeed';
import { getServerNowMs } from './clockStore';
import { createMemberStore } from './memberStores';

const OPEN_ALARMS_QUERY = { collectionName: 'alarms', filters: [['isOpen', '==', true]] };

export const useFleetStore = createMemberStore(() => ({
  ...EMPTY_SITE_INDEX,
  groups: [],
  openAlarms: [],
  /** Whether the collections have come from the server or from the cache. */
  isLoaded: false,
  /** Whether every listener is in sync with the server. */
  isLive: false,
  /** When the data was last known to be in sync; null while that is now. */
  syncedAt: null,
}));

function getSitesUpdate(changes, previousFleet) {
  const entries = [...changes].map(([siteId, site]) => [siteId, site && prepareSite(site)]);
  return applySiteChanges(previousFleet, new Map(entries));
}

function getDeletedSitesUpdate(tombstones) {
  const deletions = new Map([...tombstones.keys()].map((siteId) => [siteId, null]));
  return applySiteChanges(useFleetStore.getState(), deletions);
}

function getGroupsUpdate(groups) {
  return { groups: sortBy(groups, [({ name }) => createSortKey(name)]) };
}

function compareNewestFirst(left, right) {
  return right.raisedAt - left.raisedAt || (left.id < right.id ? 1 : -1);
}

function getAlarmsUpdate(changes, previousFleet) {
  const unchangedAlarms = previousFleet.openAlarms.filter(({ id }) => !changes.has(id));
  const changedAlarms = [...changes.values()].filter((alarm) => alarm?.isOpen);
  return { openAlarms: [...changedAlarms, ...unchangedAlarms].sort(compareNewestFirst) };
}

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

function markFleetInterrupted() {
  const { isLive, syncedAt } = useFleetStore.getState();
  if (isLive) useFleetStore.setState({ isLive: false, syncedAt: syncedAt ?? getServerNowMs() });
}

/** Listens to the organisation's sites, groups and open alarms. Returns the unsubscribe function. */
export function watchFleet(orgId, onError) {
  const unsyncedNames = new Set(['sites', 'deletedSites', 'groups', 'openAlarms']);
  const receivedNames = new Set();

  function createListener(name, getUpdate) {
    const onInterrupted = () => {
      unsyncedNames.add(name);
      markFleetInterrupted();
    };
    return {
      onInterrupted,
      onData: (data) => {
        unsyncedNames.delete(name);
        const hasBecomeLive = unsyncedNames.size === 0 && !useFleetStore.getState().isLive;
        const syncState = hasBecomeLive ? { isLoaded: true, isLive: true, syncedAt: null } : {};
        // The first snapshot lists every document, so it replaces the cached ones.
        const previous = receivedNames.has(name)
          ? useFleetStore.getState()
          : useFleetStore.getInitialState();
        receivedNames.add(name);
        useFleetStore.setState({ ...getUpdate(data, previous), ...syncState });
      },
      onError: (error) => {
        onInterrupted();
        onError(error);
      },
    };
  }

  const unsubscribes = [
    watchChangeFeed(orgId, { collectionName: 'sites' }, createListener('sites', getSitesUpdate)),
    watchQueryChanges(
      orgId,
      { collectionName: 'deletedSites' },
      createListener('deletedSites', getDeletedSitesUpdate),
    ),
    watchQuery(orgId, { collectionName: 'groups' }, createListener('groups', getGroupsUpdate)),
    watchChangeFeed(orgId, OPEN_ALARMS_QUERY, createListener('openAlarms', getAlarmsUpdate)),
  ];
  return () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    markFleetInterrupted();
  };
}
