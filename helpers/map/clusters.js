import { meanBy } from 'es-toolkit';
import Supercluster from 'supercluster';
import {
  addRegionMargin,
  getEnclosingRegion,
  getRegionBounds,
  getRegionZoom,
  TILE_SIZE,
  WORLD_REGION,
} from './regions';

const CLUSTER_RADIUS = 44;

/** Sites that are clustered at this zoom, about 60 m apart, stay clustered and open as a list. */
const MAX_ZOOM = 17;
const SHARED_POINT_DELTA = (360 * CLUSTER_RADIUS) / (TILE_SIZE * 2 ** MAX_ZOOM);

/** Markers just outside the view are drawn too, so that they do not pop in at its edge. */
const DRAWN_REGION_SCALE = 1.25;

const MIN_FLEET_DELTA = 0.05;

export function hasCoordinates(site) {
  return site.lat !== null;
}

/** Whether two site lists differ at most in fields that the cluster index does not hold. */
export function haveSamePositions(sites, otherSites) {
  const hasSamePosition = (site, index) => {
    const other = otherSites[index];
    return (
      site === other || (site.id === other.id && site.lat === other.lat && site.lng === other.lng)
    );
  };
  return sites.length === otherSites.length && sites.every(hasSamePosition);
}

/** The index holds positions only, so neither a status change nor a filter rebuilds it. */
export function createClusterIndex(sites) {
  const index = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
    nodeSize: 16,
    reduce: (cluster, { siteIds }) => {
      cluster.siteIds = cluster.siteIds.concat(siteIds);
    },
  });
  return index.load(
    sites.filter(hasCoordinates).map(({ id, lat, lng }) => ({
      type: 'Feature',
      properties: { siteIds: [id] },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );
}

/** Lists the markers in view as {lat, lng, sites}. A status other than null keeps only its sites. */
export function listMarkers(index, { sitesById, status, region, mapWidth }) {
  const zoom = Math.min(getRegionZoom(region, mapWidth), MAX_ZOOM);
  const isShown = (site) => status === null || site.status === status;
  return index
    .getClusters(getRegionBounds(region, DRAWN_REGION_SCALE), zoom)
    .map(({ properties }) =>
      properties.siteIds.map((siteId) => sitesById.get(siteId)).filter(isShown),
    )
    .filter((sites) => sites.length > 0)
    .map((sites) => ({
      lat: meanBy(sites, (site) => site.lat),
      lng: meanBy(sites, (site) => site.lng),
      sites,
    }));
}

/** Returns the region that separates a cluster's sites, or null when no zoom can. */
export function getExpansionRegion(sites, { region, mapWidth }) {
  const enclosingRegion = getEnclosingRegion(sites);
  const isSharedPoint =
    Math.max(enclosingRegion.latitudeDelta, enclosingRegion.longitudeDelta) < SHARED_POINT_DELTA;
  if (isSharedPoint || getRegionZoom(region, mapWidth) >= MAX_ZOOM) return null;
  return addRegionMargin(enclosingRegion, SHARED_POINT_DELTA);
}

/** Returns the region that shows every one of sites that has coordinates. */
export function getFleetRegion(sites) {
  const locatedSites = sites.filter(hasCoordinates);
  if (locatedSites.length === 0) return WORLD_REGION;
  return addRegionMargin(getEnclosingRegion(locatedSites), MIN_FLEET_DELTA);
}
