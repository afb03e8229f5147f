import AsyncStorage from '@react-native-async-storage/async-storage';
import { callFunction } from '../../../api/callables';
import { fetchCommand } from '../../../api/commands';
import { reconnectFirestore } from '../../../api/connection';
import { watchDocument, watchQuery, watchQueryChanges } from '../../../api/documents';
import { watchAuthUser } from '../../../api/session';
import { getServerNowMs, syncClock } from '../../../stores/clockStore';
import { sendCommandRequest, useCommandRequestStore } from '../../../stores/commandRequestStore';
import { selectIsOffline, useConnectionStore } from '../../../stores/connectionStore';
import { useFleetStore } from '../../../stores/fleetStore';
import { startSession } from '../../../stores/sessionLifecycle';
import { readingsResource } from '../../../stores/siteResources';
import { showToast, useToastStore } from '../../../stores/toastStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../../../api/callables', () => ({ callFunction: jest.fn() }));
jest.mock('../../../api/commands', () => ({ COMMIT_MARGIN_MS: 1000, fetchCommand: jest.fn() }));
jest.mock('../../../api/connection', () => ({
  disconnectFirestore: async () => {},
  reconnectFirestore: jest.fn(async () => {}),
}));
jest.mock('../../../api/documents', () => ({
  getOrganisationPath: (...segments) => segments.join('/'),
  watchDocument: jest.fn(() => () => {}),
  watchQuery: jest.fn(() => () => {}),
  watchQueryChanges: jest.fn(() => () => {}),
}));
jest.mock('../../../api/queries', () => ({ countDocuments: async () => 1 }));
jest.mock('../../../api/session', () => ({
  ensureOrganisationClaim: async () => {},
  watchAuthUser: jest.fn(() => () => {}),
}));

const START_MS = Date.parse('2026-03-01T18:00:00Z');
const HOUR_MS = 3_600_000;
const USER = { uid: 'user', email: 'operator@example.com' };
const SITE = {
  id: 'site',
  name: 'Hill',
  code: 'H-1',
  gatewayId: 'GW-1',
  status: 'online',
  alarmCounts: { critical: 0, major: 0, minor: 0 },
};
const COMMAND = { commandId: 'command', assetId: 'generator', action: 'start' };

const services = {
  appState: { subscribe: jest.fn(() => () => {}) },
  network: { subscribe: jest.fn(() => () => {}) },
  reportError: jest.fn(),
};
let phoneClockErrorMs;
let stopSession;

const setForeground = (isForeground) => services.appState.subscribe.mock.lastCall[0](isForeground);
const setNetwork = (hasNetwork) => services.network.subscribe.mock.lastCall[0](hasNetwork);
const setAuthUser = (user) => watchAuthUser.mock.lastCall[0](user);
const interruptFleet = () => watchQueryChanges.mock.lastCall[2].onInterrupted();
const isOffline = () => selectIsOffline(useConnectionStore.getState());

async function failRequest() {
  throw Object.assign(new Error('request lost'), { code: 'deadline-exceeded' });
}

async function deliverDocument(path, data) {
  watchDocument.mock.calls.findLast(([watchedPath]) => watchedPath === path)[1].onData(data);
  await jest.advanceTimersByTimeAsync(0);
}

async function openApp() {
  stopSession = startSession(services);
  await jest.advanceTimersByTimeAsync(0);
}

/** Time passes, but no timer fires. */
function suspendApp(durationMs) {
  setForeground(false);
  jest.setSystemTime(Date.now() + durationMs);
}

function shiftPhoneClock(offsetMs) {
  phoneClockErrorMs = offsetMs;
  jest.setSystemTime(Date.now() + offsetMs);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_MS });
  jest.clearAllMocks();
  phoneClockErrorMs = 0;
  fetchCommand.mockResolvedValue(null);
  callFunction.mockImplementation(async (functionName) => {
    if (functionName === 'getServerTime') return { serverTimeMs: Date.now() - phoneClockErrorMs };
    return failRequest();
  });

  await openApp();
  setAuthUser(USER);
  await deliverDocument('memberships/user', { orgId: 'org' });
  await deliverDocument('org/users/user', { id: 'user', role: 'operator' });
  await deliverDocument('org', { id: 'org', offlineAfterMin: 15 });
  for (const [, { collectionName }, listener] of watchQueryChanges.mock.calls.slice(-3)) {
    listener.onData(collectionName === 'sites' ? new Map([[SITE.id, SITE]]) : new Map());
  }
  watchQuery.mock.calls.forEach(([, , listener]) => listener.onData([]));
});

afterEach(async () => {
  setAuthUser(null);
  await jest.advanceTimersByTimeAsync(0);
  stopSession();
  await AsyncStorage.clear();
  jest.useRealTimers();
});

describe('after the background', () => {
  test('dates the data to the suspension when the connection is gone', () => {
    suspendApp(8 * HOUR_MS);
    setForeground(true);

    interruptFleet();

    expect(useFleetStore.getState().syncedAt).toBe(START_MS);
  });

  test('dates the data to a later interruption when the absence was short', async () => {
    suspendApp(2000);
    setForeground(true);
    await jest.advanceTimersByTimeAsync(60_000);

    interruptFleet();

    expect(useFleetStore.getState().syncedAt).toBe(START_MS + 62_000);
  });

  test.each([
    ['keeps its listeners after 10 minutes', 600_000, 0],
    ['restarts its listeners after more than 10 minutes', 600_001, 1],
  ])('%s', (_case, absenceMs, expectedCount) => {
    watchDocument.mockClear();

    suspendApp(absenceMs);
    setForeground(true);

    expect(watchDocument).toHaveBeenCalledTimes(expectedCount);
  });

  test('keeps a site online when the app resumes without a connection', async () => {
    const releaseSite = readingsResource.retainSite('site');
    await deliverDocument('org/readings/site', { lastSeenAt: START_MS });
    callFunction.mockImplementation(failRequest);

    suspendApp(HOUR_MS);
    await jest.advanceTimersByTimeAsync(1000);

    expect(useFleetStore.getState().sitesById.get('site').status).toBe('online');
    releaseSite();
  });

  test('ignores a server time that was read before the suspension', async () => {
    const sync = syncClock();

    suspendApp(HOUR_MS);
    await sync;

    expect(getServerNowMs()).toBe(START_MS + HOUR_MS);
  });
});

describe('at start', () => {
  test('reports cached data as offline while Auth waits for the network', async () => {
    await jest.advanceTimersByTimeAsync(2000);
    stopSession();

    await openApp();
    await jest.advanceTimersByTimeAsync(6000);

    expect(isOffline()).toBe(true);
  });

  test('reconnects Firestore when the app was closed without a network', async () => {
    setNetwork(false);
    stopSession();

    await openApp();
    setNetwork(true);

    expect(reconnectFirestore).toHaveBeenCalledTimes(1);
  });
});

test("keeps the server's time when the phone's clock is changed", async () => {
  shiftPhoneClock(HOUR_MS);

  await jest.advanceTimersByTimeAsync(1000);

  expect(getServerNowMs()).toBe(START_MS + 1000);
});

test('restarts its listeners once when a cursor expires', async () => {
  useFleetStore.setState({ sitesCursor: { sinceMs: 0, expiresMs: START_MS + 15_000 } });
  watchDocument.mockClear();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(watchDocument).toHaveBeenCalledTimes(1);
});

test('hides the toast at sign-out', () => {
  showToast('Hill deleted');

  setAuthUser(null);

  expect(useToastStore.getState().isVisible).toBe(false);
});

describe('a command request without an answer', () => {
  test('is refused once it has expired', async () => {
    const outcome = sendCommandRequest('site', COMMAND);

    await jest.advanceTimersByTimeAsync(18_000);

    expect(await outcome).toEqual({ isAccepted: false, refusal: { reason: 'not_received' } });
  });

  test("stays undecided when the phone's clock jumps past its expiry", async () => {
    sendCommandRequest('site', COMMAND);

    shiftPhoneClock(HOUR_MS);
    await jest.advanceTimersByTimeAsync(5000);

    expect(useCommandRequestStore.getState().generator.phase).toBe('checking');
  });

  test('has no refusal after a sign-out', async () => {
    const outcome = sendCommandRequest('site', COMMAND);

    setAuthUser(null);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await outcome).toEqual({ isAccepted: false, refusal: null });
  });
});
