import AsyncStorage from '@react-native-async-storage/async-storage';
import { watchQuery, watchQueryChanges } from '../../../api/documents';
import { watchChangeFeed } from '../../../stores/changeFeed';
import { watchFleet } from '../../../stores/fleetListeners';
import { overlaySiteStatuses, useFleetStore } from '../../../stores/fleetStore';
import { resetMemberStores } from '../../../stores/memberStores';
import {
  clearOfflineCache,
  restoreOfflineCache,
  saveOfflineCache,
} from '../../../stores/offlineCache';
import { useSessionStore } from '../../../stores/sessionStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../../../api/callables', () => ({}));
jest.mock('../../../api/documents', () => ({
  watchQuery: jest.fn(),
  watchQueryChanges: jest.fn(),
}));
jest.mock('../../../stores/changeFeed', () => ({ watchChangeFeed: jest.fn() }));

const CURSOR = { sinceMs: 5, expiresMs: 9 };
const HILL = { id: 'hill', name: 'Hill', code: 'H-1', gatewayId: 'GW-1', status: 'online' };
const RIDGE = { ...HILL, id: 'ridge', name: 'Ridge' };
const ALARM = { id: 'alarm', isOpen: true, raisedAt: 1 };

function findFeed(collectionName) {
  const [{ cursor }, listener] = watchChangeFeed.mock.calls.findLast(
    ([{ querySpec }]) => querySpec.collectionName === collectionName,
  );
  return { cursor, ...listener };
}

function deliverChanges(collectionName, documents, { isReplacement = false } = {}) {
  const changes = new Map(documents.map((document) => [document.id, document]));
  findFeed(collectionName).onData({ changes, isReplacement, cursor: CURSOR });
}

function deliverTombstones(siteIds) {
  watchQueryChanges.mock.lastCall[2].onData(new Map(siteIds.map((siteId) => [siteId, {}])));
}

async function launchFromCache() {
  resetMemberStores();
  await restoreOfflineCache();
  watchFleet('org');
}

function listSiteNames() {
  return useFleetStore.getState().sites.map(({ name }) => name);
}

beforeEach(async () => {
  useSessionStore.setState({ status: 'member' });
  await launchFromCache();
  deliverChanges('sites', [HILL]);
  deliverChanges('alarms', [ALARM]);
  deliverTombstones([]);
  watchQuery.mock.lastCall[2].onData([]);
  overlaySiteStatuses(new Map([['hill', 'offline']]));
  await saveOfflineCache();
  await launchFromCache();
});

afterEach(clearOfflineCache);

test.each(['sites', 'alarms'])('resumes %s from the cached cursor', (collectionName) => {
  expect(findFeed(collectionName).cursor).toEqual(CURSOR);
});

test('adds the changed sites to the cached ones', () => {
  deliverChanges('sites', [RIDGE]);

  expect(listSiteNames()).toEqual(['Hill', 'Ridge']);
});

test('drops the cached sites for a replacement', () => {
  deliverChanges('sites', [RIDGE], { isReplacement: true });

  expect(listSiteNames()).toEqual(['Ridge']);
});

test('removes a cached site that has a tombstone', () => {
  deliverTombstones(['hill']);

  expect(listSiteNames()).toEqual([]);
});

test('ignores a loaded site that arrives after its tombstone', () => {
  deliverTombstones(['ridge']);

  deliverChanges('sites', [RIDGE]);

  expect(listSiteNames()).toEqual(['Hill']);
});

test('removes a cached alarm that has cleared', () => {
  deliverChanges('alarms', [{ ...ALARM, isOpen: false }]);

  expect(useFleetStore.getState().openAlarms).toEqual([]);
});

test('shows a cached live status until the sites are in sync', () => {
  expect(useFleetStore.getState().sites[0].status).toBe('offline');
});

test('returns an unchanged site to its stored status once the sites are in sync', () => {
  deliverChanges('sites', []);

  expect(useFleetStore.getState().sites[0].status).toBe('online');
});

test('does not resume after an interrupted save', async () => {
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('terminated'));
  await expect(saveOfflineCache()).rejects.toThrow('terminated');

  await launchFromCache();

  expect(findFeed('sites').cursor).toBeNull();
});

describe('a cache of release 1.0.0, which has no cursors', () => {
  beforeEach(async () => {
    const manifest = {
      schemaVersion: 1,
      summary: { session: {}, syncedAt: 5, clockOffsetMs: 0, figures: {} },
      keysByTable: {
        sites: ['mastwatch.cache.sites.0'],
        groups: [],
        openAlarms: [],
        readings: [],
        assets: [],
      },
    };
    const sitesChunk = { fields: Object.keys(RIDGE), rows: [Object.values(RIDGE)] };
    await AsyncStorage.multiSet([
      ['mastwatch.cache.manifest', JSON.stringify(manifest)],
      ['mastwatch.cache.sites.0', JSON.stringify(sitesChunk)],
    ]);
    await launchFromCache();
  });

  test('opens', () => {
    expect(useFleetStore.getState().sites).toMatchObject([{ ...RIDGE, storedStatus: 'online' }]);
  });

  test('is not resumed', () => {
    expect(findFeed('sites').cursor).toBeNull();
  });
});
