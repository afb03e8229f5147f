import { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { resetStore } from './resetStore';

const memberStores = [];

/** Holds the results of one-off requests, such as energy reports. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: 1 } },
});

/** Creates a zustand store that is reset at sign-out and at removal from the organisation. */
export function createMemberStore(initializer) {
  const store = create(initializer);
  memberStores.push(store);
  return store;
}

export function resetMemberStores() {
  memberStores.forEach(resetStore);
  queryClient.clear();
}
