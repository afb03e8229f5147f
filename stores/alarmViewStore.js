import { NO_ALARM_FILTERS } from '../helpers/alarms/alarmFilters';
import { createMemberStore } from './memberStores';

/** What the Alarms screen lists. tab is open or cleared. */
export const useAlarmViewStore = createMemberStore(() => ({
  tab: 'open',
  areFiltersShown: false,
  filters: NO_ALARM_FILTERS,
}));
