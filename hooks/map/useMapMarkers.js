import { useMemo } from 'react';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { createClusterIndex, haveSamePositions, listMarkers } from '../../helpers/map/clusters';
import { useFleetStore } from '../../stores/fleetStore';
import { useSitesById } from '../useFleet';

/** Returns the pins and clusters inside region, as {lat, lng, sites}. */
export function useMapMarkers({ status, region, mapWidth }) {
  const positions = useStoreWithEqualityFn(
    useFleetStore,
    (state) => state.sites,
    haveSamePositions,
  );
  const sitesById = useSitesById();
  const index = useMemo(() => createClusterIndex(positions), [positions]);
  return useMemo(
    () => listMarkers(index, { sitesById, status, region, mapWidth }),
    [index, sitesById, status, region, mapWidth],
  );
}
