/** A region is the map view's {latitude, longitude, latitudeDelta, longitudeDelta}, in degrees. */
import { maxBy, minBy } from 'es-toolkit';

export const TILE_SIZE = 256;

export const WORLD_REGION = {
  latitude: 10,
  longitude: 20,
  latitudeDelta: 100,
  longitudeDelta: 100,
};

/** Leaves room for the markers at the edges, and for the chips at the top. */
const FIT_MARGIN = { latitude: 1.6, longitude: 1.35 };
const MAX_LATITUDE = 85;

/** Returns the equivalent of longitude in [-180, 180). */
export function wrapLongitude(longitude) {
  return ((((longitude + 180) % 360) + 360) % 360) - 180;
}

/** Across the antimeridian, the map reports longitudeDelta less 360. */
function getLongitudeSpan({ longitudeDelta }) {
  return longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
}

/** Returns [west, south, east, north] of region enlarged by scale. */
export function getRegionBounds(region, scale) {
  const halfWidth = (getLongitudeSpan(region) * scale) / 2;
  const halfHeight = (region.latitudeDelta * scale) / 2;
  const { latitude, longitude } = region;
  return [
    longitude - halfWidth,
    latitude - halfHeight,
    longitude + halfWidth,
    latitude + halfHeight,
  ];
}

/** Returns the web map zoom level at which region is mapWidth points wide. */
export function getRegionZoom(region, mapWidth) {
  return Math.log2((360 * mapWidth) / (TILE_SIZE * getLongitudeSpan(region)));
}

/** The narrowest range that holds every longitude starts after the widest gap between them. */
function findLongitudeRange(longitudes) {
  const sorted = Array.from(Float64Array.from(longitudes).sort());
  const gaps = sorted.map((longitude, index) => ({
    end: longitude,
    size: longitude - (sorted[index - 1] ?? sorted.at(-1) - 360),
  }));
  const widestGap = maxBy(gaps, (gap) => gap.size);
  return { west: widestGap.end, span: 360 - widestGap.size };
}

/** Returns the smallest region that holds sites, which must not be empty. */
export function getEnclosingRegion(sites) {
  const south = minBy(sites, (site) => site.lat).lat;
  const north = maxBy(sites, (site) => site.lat).lat;
  const { west, span } = findLongitudeRange(sites.map((site) => site.lng));
  return {
    latitude: (south + north) / 2,
    longitude: wrapLongitude(west + span / 2),
    latitudeDelta: north - south,
    longitudeDelta: span,
  };
}

/** Returns region with a margin, at least minDelta degrees across and within the world's bounds. */
export function addRegionMargin(region, minDelta) {
  const maxLatitudeDelta = 2 * (MAX_LATITUDE - Math.abs(region.latitude));
  return {
    ...region,
    latitudeDelta: Math.max(
      Math.min(region.latitudeDelta * FIT_MARGIN.latitude, maxLatitudeDelta),
      minDelta,
    ),
    longitudeDelta: Math.max(Math.min(region.longitudeDelta * FIT_MARGIN.longitude, 359), minDelta),
  };
}

/** Returns region centred on site when the site is in its lower part, under the card; else null. */
export function getRevealingRegion(region, site) {
  if (site.lat > region.latitude - region.latitudeDelta / 10) return null;
  return { ...region, latitude: site.lat, longitudeDelta: getLongitudeSpan(region) };
}
