import { NO_ALARM_FILTERS } from '../../helpers/alarms/alarmFilters';
import { useAlarmViewStore } from '../../stores/alarmViewStore';
import { resetStore } from '../../stores/resetStore';

const ACTIONS = {
  setTab: (tab) => useAlarmViewStore.setState({ tab }),
  setFilter: (name, value) =>
    useAlarmViewStore.setState(({ filters }) => ({ filters: { ...filters, [name]: value } })),
  clearFilters: () => useAlarmViewStore.setState({ filters: NO_ALARM_FILTERS }),
  toggleFilters: () =>
    useAlarmViewStore.setState(({ areFiltersShown }) => ({
      areFiltersShown: !areFiltersShown,
      filters: NO_ALARM_FILTERS,
    })),
  resetView: () => resetStore(useAlarmViewStore),
};

/** Returns the Alarms screen's {tab, areFiltersShown, filters} and their setters. */
export function useAlarmView() {
  return { ...useAlarmViewStore(), ...ACTIONS };
}
