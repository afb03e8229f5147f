import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { sortAlarmsByUrgency } from '../../helpers/alarms/selectAlarms';
import { useFleetStore } from '../../stores/fleetStore';
import { useSitePlant } from '../useSiteData';

/**
 * Returns useSitePlant's result with the site's open alarms, most urgent first. Every reading of an
 * offline site is stale, even one that a fast gateway clock dated later than its arrival.
 */
export function useSiteState(site) {
  const query = useSitePlant(site.id);
  const isOffline = site.status === 'offline';
  const plant = useMemo(
    () => (isOffline ? { ...query.plant, offlineAfterMin: -Infinity } : query.plant),
    [isOffline, query.plant],
  );
  const alarms = useFleetStore(
    useShallow(({ openAlarms }) =>
      sortAlarmsByUrgency(openAlarms.filter((alarm) => alarm.siteId === site.id)),
    ),
  );
  return { ...query, plant, alarms };
}
