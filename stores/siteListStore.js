import { NO_FILTERS } from '../helpers/sites/siteFilters';
import { createMemberStore } from './memberStores';

/** The Site list's filters, and its order from ORDER_OPTIONS. */
export const useSiteListStore = createMemberStore(() => ({
  filters: NO_FILTERS,
  order: 'urgency',
}));
