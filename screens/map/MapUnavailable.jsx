import { useState } from 'react';
import { SearchField } from '../../components/controls/SearchField';
import { Notice } from '../../components/display/Notice';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/layout/VirtualList';
import { NoMatchState } from '../../components/states/StateViews';
import { filterSites, listFilterLabels, NO_FILTERS } from '../../helpers/sites/siteFilters';
import { useIsOffline } from '../../hooks/useConnection';
import { useSites } from '../../hooks/useFleet';
import { MapSiteRow } from './MapSiteRow';

/** Replaces the map, when its tiles cannot load, with a list of every site. */
export function MapUnavailable({ onRetry }) {
  const isOffline = useIsOffline();
  const [query, setQuery] = useState('');
  const filters = { ...NO_FILTERS, query };
  const sites = filterSites(useSites(), filters);

  return (
    <Screen kind="tab" title="Map" isScrollable={false}>
      <Notice
        icon="map-marker-off-outline"
        color="offline"
        title="Map unavailable"
        message={
          isOffline
            ? 'It will return when you’re back online.'
            : 'The map didn’t load. Every site is listed below.'
        }
        actionLabel={isOffline ? null : 'Try again'}
        onAction={onRetry}
      />
      <SearchField placeholder="Search sites" value={query} onChange={setQuery} />
      <VirtualList
        isCard
        data={sites}
        renderItem={({ item }) => <MapSiteRow site={item} />}
        ListEmptyComponent={
          <NoMatchState
            title="No sites match"
            filterLabels={listFilterLabels(filters, [])}
            onClear={() => setQuery('')}
          />
        }
      />
    </Screen>
  );
}
