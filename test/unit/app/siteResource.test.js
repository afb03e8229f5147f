import { createSiteResource } from '../../../stores/siteResource';

/** Returns a connected resource, and its open listeners by siteId. */
function createResource() {
  const listeners = new Map();
  const watchSite = jest.fn((_orgId, siteId, listener) => {
    listeners.set(siteId, listener);
    return () => listeners.delete(siteId);
  });
  const resource = createSiteResource({ watchSite, maxEntryCount: 2 });
  resource.connectOrganisation('org');
  return { resource, listeners, watchSite };
}

function viewSite({ resource, listeners }, siteId, isRequired) {
  const releaseSite = resource.retainSite(siteId);
  listeners.get(siteId).onData(`data of ${siteId}`);
  releaseSite();
  jest.advanceTimersByTime(11_000);
  resource.closeIdleListeners(isRequired);
}

beforeEach(() => jest.useFakeTimers());

test('opens one listener for two users of a site', () => {
  const { resource, watchSite } = createResource();

  resource.retainSite('a');
  resource.retainSite('a');

  expect(watchSite).toHaveBeenCalledTimes(1);
});

test('closes the listener of a site that has left the screen', () => {
  const context = createResource();

  viewSite(context, 'a');

  expect(context.listeners.size).toBe(0);
});

test('keeps the listener of a required site open', () => {
  const context = createResource();

  viewSite(context, 'a', () => true);

  expect([...context.listeners.keys()]).toEqual(['a']);
});

test('keeps the data of a closed listener, marked as not live', () => {
  const context = createResource();

  viewSite(context, 'a');

  expect(context.resource.useStore.getState().entries.get('a')).toMatchObject({
    data: 'data of a',
    isLive: false,
  });
});

test('keeps the data when a listener fails', () => {
  const { resource, listeners } = createResource();
  const error = new Error('refused');
  resource.retainSite('a');
  listeners.get('a').onData('data of a');

  listeners.get('a').onError(error);

  expect(resource.useStore.getState().entries.get('a')).toEqual({
    data: 'data of a',
    isLive: false,
    error,
  });
});

test('evicts the oldest entry beyond maxEntryCount', () => {
  const context = createResource();

  ['a', 'b', 'c'].forEach((siteId) => viewSite(context, siteId));

  expect([...context.resource.useStore.getState().entries.keys()]).toEqual(['b', 'c']);
});
