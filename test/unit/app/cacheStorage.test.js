import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';
import { deleteCache, readCache, writeCache } from '../../../stores/cacheStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const SITES = range(120).map((index) => ({
  id: `s${index}`,
  lat: null,
  alarmCounts: { major: index },
}));

function writeSites(sites) {
  return writeCache({ summary: { syncedAt: 5 }, tables: { sites }, omittedFields: [] });
}

afterEach(deleteCache);

test('reads back what was written', async () => {
  await writeSites(SITES);

  expect(await readCache()).toEqual({
    summary: { syncedAt: 5 },
    tables: { sites: SITES },
    isConsistent: true,
  });
});

test('rewrites only the chunk that holds a changed row', async () => {
  await writeSites(SITES);

  await writeSites(SITES.with(60, { id: 'changed' }));

  const writtenKeys = AsyncStorage.multiSet.mock.lastCall[0].map(([key]) => key);
  expect(writtenKeys).toEqual(['mastwatch.cache.sites.1', 'mastwatch.cache.manifest']);
});

test('removes the chunks that a shorter table no longer uses', async () => {
  await writeSites(SITES);

  await writeSites([]);

  expect(await AsyncStorage.getAllKeys()).toEqual(['mastwatch.cache.manifest']);
});

test('opens a cache of schema version 1', async () => {
  await AsyncStorage.multiSet([
    [
      'mastwatch.cache.manifest',
      '{"schemaVersion":1,"summary":{},"keysByTable":{"sites":["mastwatch.cache.sites.0"]}}',
    ],
    ['mastwatch.cache.sites.0', '{"fields":["id","name"],"rows":[["s1","Hill"]]}'],
  ]);

  expect((await readCache()).tables).toEqual({ sites: [{ id: 's1', name: 'Hill' }] });
});

test('ignores a cache of an unknown schema version', async () => {
  await AsyncStorage.setItem('mastwatch.cache.manifest', '{"schemaVersion":2}');

  expect(await readCache()).toBeNull();
});
