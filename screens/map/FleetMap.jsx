import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN_STYLE } from '../../components/layout/Screen';
import { ConnectionBanner } from '../../components/states/ConnectionBanner';
import { formatCount } from '../../helpers/formatNumbers';
import { getExpansionRegion, getFleetRegion, hasCoordinates } from '../../helpers/map/clusters';
import { getRevealingRegion } from '../../helpers/map/regions';
import { filterSites, NO_FILTERS } from '../../helpers/sites/siteFilters';
import { useMapLoadTimeout } from '../../hooks/map/useMapLoadTimeout';
import { useMapMarkers } from '../../hooks/map/useMapMarkers';
import { useSite, useSites } from '../../hooks/useFleet';
import { useServices } from '../../hooks/useServices';
import { SPACE } from '../../theme/tokens';
import { describeMarker } from './MapMarkers';
import { MapToolbar } from './MapToolbar';
import { PinCard } from './PinCard';
import { SiteListSheet } from './SiteListSheet';
import { UnlocatedSitesBar } from './UnlocatedSitesBar';

/** Google's terms require its logo, at the foot of the map, to stay visible. */
const ATTRIBUTION_HEIGHT = 32;

export function FleetMap({ onUnavailable }) {
  const { MapView } = useServices();
  const colorScheme = useTheme().dark ? 'dark' : 'light';
  const insets = useSafeAreaInsets();
  const mapWidth = useWindowDimensions().width;
  const mapRef = useRef(null);
  const handleLoaded = useMapLoadTimeout(onUnavailable);

  const [status, setStatus] = useState(null);
  const sites = filterSites(useSites(), { ...NO_FILTERS, status });
  const unlocatedSites = sites.filter((site) => !hasCoordinates(site));
  const [initialRegion] = useState(() => getFleetRegion(sites));
  const [region, setRegion] = useState(initialRegion);
  const [selectedSiteId, setSelectedSiteId] = useState(null);
  const [listedSiteIds, setListedSiteIds] = useState(null);
  const selectedSite = useSite(selectedSiteId);

  function selectPin(site) {
    setSelectedSiteId(site.id);
    const revealingRegion = getRevealingRegion(region, site);
    if (revealingRegion) mapRef.current.moveToRegion(revealingRegion);
  }

  function openCluster(clusterSites) {
    const expansionRegion = getExpansionRegion(clusterSites, { region, mapWidth });
    setSelectedSiteId(null);
    if (expansionRegion) mapRef.current.moveToRegion(expansionRegion);
    else setListedSiteIds(new Set(clusterSites.map((site) => site.id)));
  }

  function changeStatus(nextStatus) {
    setStatus(nextStatus);
    setSelectedSiteId(null);
  }

  const markers = useMapMarkers({ status, region, mapWidth }).map(
    ({ sites: markerSites, lat, lng }) => ({
      ...describeMarker(markerSites, selectedSiteId),
      lat,
      lng,
      onPress: () =>
        markerSites.length === 1 ? selectPin(markerSites[0]) : openCluster(markerSites),
    }),
  );

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <MapView
          ref={mapRef}
          colorScheme={colorScheme}
          initialRegion={initialRegion}
          markers={markers}
          onRegionChange={setRegion}
          onLoaded={handleLoaded}
          onBackgroundPress={() => setSelectedSiteId(null)}
        />
        <View style={[CONTENT_COLUMN_STYLE, styles.overlay, { paddingTop: insets.top + SPACE.md }]}>
          <ConnectionBanner />
          <MapToolbar
            status={status}
            onStatusChange={changeStatus}
            onFit={() => mapRef.current.moveToRegion(getFleetRegion(sites))}
          />
          <View style={styles.card}>{selectedSite ? <PinCard site={selectedSite} /> : null}</View>
        </View>
      </View>
      {unlocatedSites.length > 0 ? <UnlocatedSitesBar sites={unlocatedSites} /> : null}
      {listedSiteIds ? (
        <SiteListSheet
          title={`${formatCount(listedSiteIds.size, 'site')} at this point`}
          sites={sites.filter((site) => listedSiteIds.has(site.id))}
          onClose={() => setListedSiteIds(null)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  card: { marginTop: 'auto', marginBottom: ATTRIBUTION_HEIGHT },
});
