/** Keeps the fleet store in sync with the server. */
import { compact, sortBy } from 'es-toolkit';
import { watchQuery, watchQueryChanges } from '../api/documents';
import { applySiteChanges, prepareSite } from '../helpers/siteIndex';
import { createSortKey } from '../helpers/text';
import { isCursorExpired, watchChangeFeed } from './changeFeed';
import { markFleetInterrupted, useFleetStore } from './fleetStore';

const SITES_QUERY = { collectionName: 'sites' };
const OPEN_ALARMS_QUERY = { collectionName: 'alarms', filters: [['isOpen', '==', true]] };

function getBaseFleet({ isReplacement }) {
  return isReplacement ? useFleetStore.getInitialState() : useFleetStore.getState();
}

/** The readings listener that overlaid a status has closed, so nothing else would remove it. */
function listOverlayRemovals(sites) {
  const overlaidSites = sites.filter((site) => site.status !== site.storedStatus);
  return new Map(overlaidSites.map((site) => [site.id, { ...site, status: site.storedStatus }]));
}

/** Returns the handlers of the sites feed and of the tombstones, which share their state. */
function createSiteUpdaters() {
  // A site that was loaded before its deletion can arrive after its tombstone.
  const deletedSiteIds = new Set();
  let isFirstUpdate = true;

  function getSitesUpdate(update) {
    const fleet = getBaseFleet(update);
    const changes = isFirstUpdate ? listOverlayRemovals(fleet.sites) : new Map();
    isFirstUpdate = false;
    for (const [siteId, site] of update.changes) {
      changes.set(siteId, site && !deletedSiteIds.has(siteId) ? prepareSite(site) : null);
    }
    return { ...applySiteChanges(fleet, changes), sitesCursor: update.cursor };
  }

  function getTombstonesUpdate(tombstones) {
    const siteIds = [...tombstones.keys()];
    for (const siteId of siteIds) deletedSiteIds.add(siteId);
    const deletions = new Map(siteIds.map((siteId) => [siteId, null]));
    return applySiteChanges(useFleetStore.getState(), deletions);
  }

  return { getSitesUpdate, getTombstonesUpdate };
}

function getGroupsUpdate(groups) {
  return { groups: sortBy(groups, [({ name }) => createSortKey(name)]) };
}

function compareNewestFirst(left, right) {
  return right.raisedAt - left.raisedAt || (left.id < right.id ? 1 : -1);
}

function getAlarmsUpdate(update) {
  const { changes, cursor } = update;
  const unchangedAlarms = getBaseFleet(update).openAlarms.filter(({ id }) => !changes.has(id));
  const changedAlarms = [...changes.values()].filter((alarm) => alarm?.isOpen);
  const openAlarms = [...changedAlarms, ...unchangedAlarms].sort(compareNewestFirst);
  return { openAlarms, alarmsCursor: cursor };
}

/** Whether a cursor has expired while in use, or was resumed on a phone clock that was behind. */
export function isFleetReloadDue() {
  const { isLive, sitesCursor, alarmsCursor } = useFleetStore.getState();
  return isLive && compact([sitesCursor, alarmsCursor]).some(isCursorExpired);
}

/** Listens to the organisation's sites, groups and open alarms. Returns the unsubscribe function. */
export function watchFleet(orgId, onError) {
  const unsyncedNames = new Set(['sites', 'deletedSites', 'groups', 'openAlarms']);
  const { getSitesUpdate, getTombstonesUpdate } = createSiteUpdaters();
  const { sitesCursor, alarmsCursor } = useFleetStore.getState();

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
        useFleetStore.setState({ ...getUpdate(data), ...syncState });
      },
      onError: (error) => {
        onInterrupted();
        onError(error);
      },
    };
  }

  const unsubscribes = [
    watchChangeFeed(
      { orgId, querySpec: SITES_QUERY, cursor: sitesCursor },
      createListener('sites', getSitesUpdate),
    ),
    watchQueryChanges(
      orgId,
      { collectionName: 'deletedSites' },
      createListener('deletedSites', getTombstonesUpdate),
    ),
    watchQuery(orgId, { collectionName: 'groups' }, createListener('groups', getGroupsUpdate)),
    watchChangeFeed(
      { orgId, querySpec: OPEN_ALARMS_QUERY, cursor: alarmsCursor },
      createListener('openAlarms', getAlarmsUpdate),
    ),
  ];
  return () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    markFleetInterrupted();
  };
}
