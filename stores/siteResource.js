import { createMemberStore } from './memberStores';

/** An unused listener stays open this long, so that scrolling back or navigating costs no read. */
const IDLE_TIMEOUT_MS = 10_000;

export const LOADING_ENTRY = { data: undefined, isLive: false, error: null };

/**
 * Creates per-site data that is listened to only while a screen shows it. watchSite(orgId, siteId,
 * listener) opens one listener. The store maps each siteId to {data, isLive, error}, and keeps the
 * maxEntryCount most recently updated entries after their listeners close.
 */
export function createSiteResource({ watchSite, maxEntryCount }) {
  const useStore = createMemberStore(() => ({ entries: new Map() }));
  const subscriptions = new Map();
  let connectedOrgId = null;

  function updateEntry(siteId, changes) {
    const entries = new Map(useStore.getState().entries);
    const entry = { ...LOADING_ENTRY, ...entries.get(siteId), ...changes };
    entries.delete(siteId);
    entries.set(siteId, entry);
    for (const oldestSiteId of entries.keys()) {
      if (entries.size <= maxEntryCount) break;
      if (!subscriptions.has(oldestSiteId)) entries.delete(oldestSiteId);
    }
    useStore.setState({ entries });
  }

  function openListener(siteId) {
    const subscription = subscriptions.get(siteId);
    if (!connectedOrgId || !subscription) return;
    subscription.unsubscribe?.();
    subscription.unsubscribe = watchSite(connectedOrgId, siteId, {
      onData: (data) => updateEntry(siteId, { data, isLive: true, error: null }),
      onInterrupted: () => updateEntry(siteId, { isLive: false }),
      onError: (error) => updateEntry(siteId, { isLive: false, error }),
    });
  }

  function closeListener(siteId) {
    subscriptions.get(siteId).unsubscribe?.();
    updateEntry(siteId, { isLive: false, error: null });
  }

  /** Keeps the listener of siteId open until the returned function is called. */
  function retainSite(siteId) {
    if (!subscriptions.has(siteId)) {
      subscriptions.set(siteId, { referenceCount: 0, releasedAt: null, unsubscribe: null });
      openListener(siteId);
    }
    const subscription = subscriptions.get(siteId);
    subscription.referenceCount += 1;
    return () => {
      subscription.referenceCount -= 1;
      subscription.releasedAt = Date.now();
    };
  }

  /** Closes the listeners that have been unused for IDLE_TIMEOUT_MS, unless isRequired(siteId). */
  function closeIdleListeners(isRequired = () => false) {
    for (const [siteId, { referenceCount, releasedAt }] of subscriptions) {
      const isIdle = referenceCount === 0 && Date.now() - releasedAt > IDLE_TIMEOUT_MS;
      if (isIdle && !isRequired(siteId)) {
        closeListener(siteId);
        subscriptions.delete(siteId);
      }
    }
  }

  /** Allows listeners for orgId until the returned function is called. */
  function connectOrganisation(orgId) {
    connectedOrgId = orgId;
    for (const [siteId, { referenceCount }] of subscriptions) {
      if (referenceCount > 0) openListener(siteId);
      else subscriptions.delete(siteId);
    }
    return () => {
      connectedOrgId = null;
      for (const siteId of subscriptions.keys()) closeListener(siteId);
    };
  }

  return {
    useStore,
    retainSite,
    reopenListener: openListener,
    closeIdleListeners,
    connectOrganisation,
  };
}
