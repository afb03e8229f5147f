import { useMemo } from 'react';
import { filterAlarms } from '../../helpers/alarms/alarmFilters';
import { sortAlarmsByUrgency } from '../../helpers/alarms/selectAlarms';
import { ALL_GROUPS } from '../../helpers/groups';
import { useOpenAlarms, useSitesById } from '../useFleet';
import { usePagedQuery } from '../useLiveData';

const PAGE_SIZE = 25;
const GROUP_PAGE_SIZE = 200;

/** Returns the open alarms that match filters, most urgent first. */
export function useMatchingOpenAlarms(filters) {
  const openAlarms = useOpenAlarms();
  const sitesById = useSitesById();
  const sortedAlarms = useMemo(() => sortAlarmsByUrgency(openAlarms), [openAlarms]);
  return useMemo(
    () => filterAlarms(sortedAlarms, filters, sitesById),
    [sortedAlarms, filters, sitesById],
  );
}

/**
 * Returns {query, alarms}: a paged query of cleared alarms, latest first, and those that match
 * filters. Sites move between groups, so the phone applies that filter, over larger pages.
 */
export function useClearedAlarms(filters) {
  const sitesById = useSitesById();
  const serverFilters = ['severity', 'type']
    .filter((name) => filters[name] !== null)
    .map((name) => [name, '==', filters[name]]);
  const query = usePagedQuery(
    {
      collectionName: 'alarms',
      filters: [...serverFilters, ['clearedAt', '>', 0]],
      order: ['clearedAt', 'desc'],
    },
    filters.groupId === ALL_GROUPS ? PAGE_SIZE : GROUP_PAGE_SIZE,
  );
  const alarms = useMemo(
    () => filterAlarms(query.data ?? [], filters, sitesById),
    [query.data, filters, sitesById],
  );
  return { query, alarms };
}
