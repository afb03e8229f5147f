import { useMemo } from 'react';
import { filterSites, listFilterLabels, NO_FILTERS } from '../../helpers/sites/siteFilters';
import { sortSites } from '../../helpers/sites/siteOrder';
import { useSiteListStore } from '../../stores/siteListStore';
import { useTodayEnergyBySite } from '../energy/useTodayEnergyBySite';
import { useGroups, useSites } from '../useFleet';

function setFilters(changes) {
  useSiteListStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

/** Returns the Site list's rows, with its filters and order and their setters. */
export function useSiteList() {
  const { filters, order } = useSiteListStore();
  const allSites = useSites();
  const groups = useGroups();
  const energyQuery = useTodayEnergyBySite({ enabled: order === 'energy' });
  const totalsBySiteId = energyQuery.data;
  const sortedSites = useMemo(
    () => sortSites(allSites, order, totalsBySiteId),
    [allSites, order, totalsBySiteId],
  );
  const sites = useMemo(() => filterSites(sortedSites, filters), [sortedSites, filters]);

  return {
    sites,
    totalCount: allSites.length,
    filters,
    filterLabels: listFilterLabels(filters, groups),
    order,
    energyQuery: order === 'energy' ? energyQuery : null,
    setFilters,
    clearFilters: () => setFilters(NO_FILTERS),
    setOrder: (nextOrder) => useSiteListStore.setState({ order: nextOrder }),
  };
}
