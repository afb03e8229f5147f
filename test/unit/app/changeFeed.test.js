import { range } from 'es-toolkit';
import { watchQueryChanges } from '../../../api/documents';
import { watchChangeFeed } from '../../../stores/changeFeed';
import { useClockStore } from '../../../stores/clockStore';

jest.mock('../../../api/documents', () => ({ watchQueryChanges: jest.fn() }));
jest.mock('../../../api/callables', () => ({}));

const NOW_MS = 100_000;

let queries;
let listener;
let stopFeed;

function buildChanges(documentCount, updatedAt) {
  return new Map(range(documentCount).map((index) => [`site${index}`, { updatedAt }]));
}

function tickClock(isSynced = true) {
  useClockStore.setState({ nowMs: NOW_MS, isSynced });
}

function listOpenFilters() {
  return queries.filter(({ isOpen }) => isOpen).map(({ filters }) => filters);
}

beforeEach(() => {
  queries = [];
  watchQueryChanges.mockImplementation((_orgId, { filters }, queryListener) => {
    const query = { ...queryListener, filters, isOpen: true };
    queries.push(query);
    return () => Object.assign(query, { isOpen: false });
  });
  listener = { onData: jest.fn(), onInterrupted: jest.fn() };
  stopFeed = watchChangeFeed('org', { collectionName: 'sites', filters: [] }, listener);
});

afterEach(() => stopFeed());

test.each([
  ['a small collection', buildChanges(100, 0), true],
  ['documents that were updated within the overlap', buildChanges(101, 70_001), true],
  ['a phone that has not read the server’s clock', buildChanges(101, 0), false],
])('keeps the first listener for %s', (_case, changes, isClockSynced) => {
  queries[0].onData(changes);

  tickClock(isClockSynced);

  expect(listOpenFilters()).toEqual([[]]);
});

describe('with a large collection', () => {
  beforeEach(() => {
    queries[0].onData(buildChanges(101, 0));
    tickClock();
  });

  test('keeps the first listener open until its successor is in sync', () => {
    tickClock();

    expect(listOpenFilters()).toEqual([[], [['updatedAt', '>', 70_000]]]);
  });

  test('closes the first listener once its successor is in sync', () => {
    queries[1].onData(new Map());

    tickClock();

    expect(listOpenFilters()).toEqual([[['updatedAt', '>', 70_000]]]);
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
