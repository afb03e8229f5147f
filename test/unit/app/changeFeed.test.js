import { DAY_MS } from '@mastwatch/functions/domain/time';
import { range } from 'es-toolkit';
import { callFunction } from '../../../api/callables';
import { watchQueryChanges } from '../../../api/documents';
import { countDocuments, fetchDocuments } from '../../../api/queries';
import { watchChangeFeed } from '../../../stores/changeFeed';
import { useClockStore } from '../../../stores/clockStore';
import { setSessionErrorReporter } from '../../../stores/sessionErrors';

jest.mock('../../../api/callables', () => ({ callFunction: jest.fn() }));
jest.mock('../../../api/documents', () => ({ watchQueryChanges: jest.fn() }));
jest.mock('../../../api/queries', () => ({ countDocuments: jest.fn(), fetchDocuments: jest.fn() }));

const NOW_MS = 100_000;
const QUERY_SPEC = { collectionName: 'sites', filters: [] };
const CURSOR = { sinceMs: 5000, expiresMs: NOW_MS + 1 };
const CURSOR_FILTERS = [['updatedAt', '>', 5000]];
const RECENT_FILTERS = [['updatedAt', '>', 70_000]];
const LOADED_SITE = { id: 'loaded', name: 'Hill' };

let queries;
let listener;
let stopFeed;

async function startFeed({ cursor = null, totalCount = 0, changedCount = 0 } = {}) {
  countDocuments.mockImplementation(async (_orgId, { filters }) =>
    filters.length === 0 ? totalCount : changedCount,
  );
  stopFeed = watchChangeFeed({ orgId: 'org', querySpec: QUERY_SPEC, cursor }, listener);
  await jest.advanceTimersByTimeAsync(0);
}

function buildChanges(documentCount, updatedAt) {
  return new Map(
    range(documentCount).map((index) => [`site-${updatedAt}-${index}`, { updatedAt }]),
  );
}

function tickClock(isSynced = true) {
  useClockStore.setState({ nowMs: NOW_MS, offsetMs: 0, isSynced });
}

function listOpenFilters() {
  return queries.filter(({ isOpen }) => isOpen).map(({ filters }) => filters);
}

/** Gives changes to the first listener, and returns the feed's update. */
function deliverChanges(changes = new Map()) {
  queries[0].onData(changes);
  return listener.onData.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.resetAllMocks();
  tickClock();
  queries = [];
  watchQueryChanges.mockImplementation((_orgId, { filters }, queryListener) => {
    const query = { ...queryListener, filters, isOpen: true };
    queries.push(query);
    return () => Object.assign(query, { isOpen: false });
  });
  fetchDocuments.mockResolvedValue([LOADED_SITE]);
  listener = { onData: jest.fn(), onInterrupted: jest.fn(), onError: jest.fn() };
});

afterEach(() => {
  stopFeed();
  jest.useRealTimers();
});

describe('without a cursor', () => {
  test('listens to the whole of a small collection', async () => {
    await startFeed({ totalCount: 100 });

    expect(listOpenFilters()).toEqual([[]]);
  });

  test('listens only to the recent changes of a large collection', async () => {
    await startFeed({ totalCount: 101 });

    expect(listOpenFilters()).toEqual([RECENT_FILTERS]);
  });

  test('replaces the documents with the loaded ones', async () => {
    await startFeed({ totalCount: 101 });

    expect(deliverChanges()).toEqual({
      changes: new Map([['loaded', LOADED_SITE]]),
      isReplacement: true,
      cursor: { sinceMs: 70_000, expiresMs: 70_000 + 7 * DAY_MS },
    });
  });

  test('prefers the listener’s version of a loaded document', async () => {
    await startFeed({ totalCount: 101 });

    const { changes } = deliverChanges(new Map([['loaded', { name: 'Ridge' }]]));

    expect(changes.get('loaded')).toEqual({ name: 'Ridge' });
  });

  test('passes on the loaded documents only once', async () => {
    await startFeed({ totalCount: 101 });
    deliverChanges();

    expect(deliverChanges()).toMatchObject({ changes: new Map(), isReplacement: false });
  });

  test('listens from the start of a slow load', async () => {
    fetchDocuments.mockImplementation(async () => {
      useClockStore.setState({ nowMs: NOW_MS + 60_000 });
      return [];
    });

    await startFeed({ totalCount: 101 });

    expect(listOpenFilters()).toEqual([RECENT_FILTERS]);
  });

  test('listens from the server’s time when the phone’s clock is ahead', async () => {
    tickClock(false);
    callFunction.mockResolvedValue({ serverTimeMs: 40_000 });

    await startFeed({ totalCount: 101 });

    expect(listOpenFilters()).toEqual([[['updatedAt', '>', 10_000]]]);
  });

  test('listens to the whole collection after a failed load', async () => {
    fetchDocuments.mockRejectedValue(new Error('network down'));

    await startFeed({ totalCount: 101 });

    expect(listOpenFilters()).toEqual([[]]);
  });

  test('reports a load that fails unexpectedly', async () => {
    const error = new TypeError('URL is not defined');
    const reportError = jest.fn();
    setSessionErrorReporter(reportError);
    fetchDocuments.mockRejectedValue(error);

    await startFeed({ totalCount: 101 });

    expect(reportError).toHaveBeenCalledWith(error, { source: 'session' });
  });

  test('opens no listener when it is stopped during the load', async () => {
    const start = startFeed({ totalCount: 101 });

    stopFeed();
    await start;

    expect(queries).toEqual([]);
  });
});

describe('with a cursor', () => {
  test('listens from the cursor when few documents have changed', async () => {
    await startFeed({ cursor: CURSOR, totalCount: 500, changedCount: 100 });

    expect(listOpenFilters()).toEqual([CURSOR_FILTERS]);
  });

  test('loads only the changed documents when there are many', async () => {
    await startFeed({ cursor: CURSOR, totalCount: 500, changedCount: 101 });

    expect(fetchDocuments.mock.lastCall[1].filters).toEqual(CURSOR_FILTERS);
  });

  test('advances the cursor without extending its expiry', async () => {
    await startFeed({ cursor: CURSOR, totalCount: 500, changedCount: 101 });

    expect(deliverChanges().cursor).toEqual({ ...CURSOR, sinceMs: 70_000 });
  });

  test('keeps the caller’s documents after a failed load', async () => {
    fetchDocuments.mockRejectedValue(new Error('network down'));

    await startFeed({ cursor: CURSOR, totalCount: 500, changedCount: 101 });

    expect(deliverChanges()).toMatchObject({ isReplacement: false, cursor: CURSOR });
  });

  test.each([
    ['the changes outnumber them', CURSOR, 501],
    ['the cursor has expired', { ...CURSOR, expiresMs: NOW_MS }, 0],
  ])('replaces the documents when %s', async (_case, cursor, changedCount) => {
    await startFeed({ cursor, totalCount: 500, changedCount });

    expect(deliverChanges().isReplacement).toBe(true);
  });
});

test.each([
  ['few documents', buildChanges(10, 0), true],
  ['documents that were updated within the overlap', buildChanges(11, 70_001), true],
  [
    'as many recent documents as idle ones',
    new Map([...buildChanges(11, 0), ...buildChanges(11, 70_001)]),
    true,
  ],
  ['a phone that has not read the server’s clock', buildChanges(11, 0), false],
])('keeps the listener for %s', async (_case, changes, isClockSynced) => {
  await startFeed();
  deliverChanges(changes);

  tickClock(isClockSynced);

  expect(listOpenFilters()).toEqual([[]]);
});

describe('when the listener has come to hold many documents', () => {
  beforeEach(async () => {
    await startFeed();
    deliverChanges(buildChanges(11, 0));
    tickClock();
  });

  test('keeps it open until its successor is in sync', () => {
    tickClock();

    expect(listOpenFilters()).toEqual([[], RECENT_FILTERS]);
  });

  test('closes it once its successor is in sync', () => {
    queries[1].onData(new Map());

    tickClock();

    expect(listOpenFilters()).toEqual([RECENT_FILTERS]);
  });

  test('advances the cursor when it closes', () => {
    queries[1].onData(new Map());

    tickClock();

    expect(listener.onData.mock.lastCall[0].cursor.sinceMs).toBe(70_000);
  });

  test.each(['onInterrupted', 'onError'])('does not advance the cursor after %s', (eventName) => {
    queries[0][eventName]();
    queries[1].onData(new Map());

    tickClock();

    expect(listener.onData.mock.lastCall[0].cursor).toBeNull();
  });

  test('does not report the start of the successor as an interruption', () => {
    queries[1].onInterrupted();

    expect(listener.onInterrupted).not.toHaveBeenCalled();
  });

  test('closes both listeners when it is stopped', () => {
    stopFeed();

    expect(listOpenFilters()).toEqual([]);
  });
});
