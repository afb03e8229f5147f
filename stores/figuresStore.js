import { createMemberStore } from './memberStores';

/** The last result of each cached server query: cacheName → {queryHash, data}. */
export const useFiguresStore = createMemberStore(() => ({}));
