import { useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/states/QueryState';
import { EmptyState } from '../../components/states/StateViews';
import { useIsOffline } from '../../hooks/useConnection';
import { useFleetQuery, useSites } from '../../hooks/useFleet';
import { useIsAdmin } from '../../hooks/useSession';
import { FleetMap } from './FleetMap';
import { MapUnavailable } from './MapUnavailable';

export function MapScreen({ navigation }) {
  const fleetQuery = useFleetQuery();
  const hasSites = useSites().length > 0;
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);

  if (!hasSites) {
    const addSite = {
      label: 'Add a site',
      isDisabled: isOffline,
      onPress: () => navigation.navigate('SiteEdit'),
    };
    return (
      <Screen kind="tab" title="Map">
        <QueryState query={fleetQuery} skeletonHeights={[440]}>
          {() => (
            <EmptyState
              icon="map-marker-outline"
              title="Nothing on the map yet"
              message="Each site with coordinates appears here, coloured by its status."
              action={isAdmin ? addSite : null}
            />
          )}
        </QueryState>
      </Screen>
    );
  }
  if (isOffline || hasFailed) return <MapUnavailable onRetry={() => setHasFailed(false)} />;
  return <FleetMap onUnavailable={() => setHasFailed(true)} />;
}
