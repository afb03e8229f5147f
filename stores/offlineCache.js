/** Copies the stores to and from the phone's cache, which holds one member's data at a time. */
import { Mutex, throttle } from 'es-toolkit';
import {
  applySiteChanges,
  DERIVED_SITE_FIELDS,
  EMPTY_SITE_INDEX,
  prepareSite,
} from '../helpers/siteIndex';
import { deleteCache, readCache, writeCache } from './cacheStorage';
import { getServerNowMs, useClockStore } from './clockStore';
import { useFiguresStore } from './figuresStore';
import { useFleetStore } from './fleetStore';
import { useSessionStore } from './sessionStore';
import { LOADING_ENTRY } from './siteResource';
import { assetsResource, readingsResource } from './siteResources';

const SAVE_INTERVAL_MS = 2000;
const OMITTED_FIELDS = [...DERIVED_SITE_FIELDS, 'orgId', 'updatedAt'];

/** Orders saves and clears, so that a save in progress cannot outlast a sign-out. */
const mutex = new Mutex();

async function runExclusively(operation) {
  await mutex.acquire();
  try {
    return await operation();
  } finally {
    mutex.release();
  }
}

function listEntries(resource) {
  return [...resource.useStore.getState().entries]
    .filter(([, { data }]) => data !== undefined)
    .map(([siteId, { data }]) => ({ siteId, data }));
}

function restoreEntries(resource, rows) {
  const entries = new Map(rows.map(({ siteId, data }) => [siteId, { ...LOADING_ENTRY, data }]));
  resource.useStore.setState({ entries });
}

export function saveOfflineCache() {
  return runExclusively(async () => {
    const { status, user, member, organisation } = useSessionStore.getState();
    const { isLoaded, syncedAt, sites, groups, openAlarms, sitesCursor, alarmsCursor } =
      useFleetStore.getState();
    if (status !== 'member' || !isLoaded) return;
    await writeCache({
      summary: {
        session: { user, member, organisation },
        syncedAt: syncedAt ?? getServerNowMs(),
        cursors: { sitesCursor, alarmsCursor },
        clockOffsetMs: useClockStore.getState().offsetMs,
        figures: useFiguresStore.getState(),
      },
      tables: {
        sites,
        groups,
        openAlarms,
        readings: listEntries(readingsResource),
        assets: listEntries(assetsResource),
      },
      omittedFields: OMITTED_FIELDS,
    });
  });
}

/** Fills the stores from the cache, so that the app opens without waiting for the network. */
export async function restoreOfflineCache() {
  const cache = await runExclusively(readCache);
  if (!cache) return;
  const { session, syncedAt, clockOffsetMs, figures } = cache.summary;
  const { sites, groups, openAlarms, readings, assets } = cache.tables;
  const siteIndex = applySiteChanges(
    EMPTY_SITE_INDEX,
    new Map(sites.map((site) => [site.id, prepareSite(site)])),
  );
  // Without its cursors, the fleet is loaded whole, which repairs the rows of an interrupted save.
  const cursors = cache.isConsistent ? cache.summary.cursors : {};

  useClockStore.setState({ offsetMs: clockOffsetMs });
  useFleetStore.setState({
    ...siteIndex,
    ...cursors,
    groups,
    openAlarms,
    syncedAt,
    isLoaded: true,
  });
  useFiguresStore.setState(figures);
  restoreEntries(readingsResource, readings);
  restoreEntries(assetsResource, assets);
  useSessionStore.setState({ ...session, status: 'member' });
}

export function clearOfflineCache() {
  return runExclusively(deleteCache);
}

/** Saves the cache as the stores change. Returns the stop function. */
export function startCacheSaving(onError) {
  const scheduleSave = throttle(() => saveOfflineCache().catch(onError), SAVE_INTERVAL_MS);
  const stores = [
    useSessionStore,
    useFleetStore,
    useFiguresStore,
    readingsResource.useStore,
    assetsResource.useStore,
  ];
  const unsubscribes = stores.map((store) => store.subscribe(scheduleSave));
  return () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    scheduleSave.cancel();
  };
}
