import {
  createClusterIndex,
  getExpansionRegion,
  getFleetRegion,
  haveSamePositions,
  listMarkers,
} from '../../../helpers/map/clusters';

const MAP_WIDTH = 390;

function buildSite(id, lat, lng, status = 'online') {
  return { id, lat, lng, status };
}

function buildRegion(
  latitude,
  longitude,
  longitudeDelta,
  latitudeDelta = Math.abs(longitudeDelta),
) {
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** Returns the site ids of each marker. */
function listMarkerSiteIds(sites, region, status = null) {
  const sitesById = new Map(sites.map((site) => [site.id, site]));
  return listMarkers(createClusterIndex(sites), { sitesById, status, region, mapWidth: MAP_WIDTH })
    .map((marker) => marker.sites.map((site) => site.id).sort())
    .sort();
}

const NEIGHBOURS = [buildSite('a', 0, 36), buildSite('b', 0, 36.1, 'alarm')];
const SHARED_POINT = [buildSite('a', -33.8703, 151.2101), buildSite('b', -33.8703, 151.2101)];
const ACROSS_ANTIMERIDIAN = [buildSite('a', -16.8, 179.9), buildSite('b', -16.8, -179.9)];

test('clusters neighbouring sites when zoomed out', () => {
  expect(listMarkerSiteIds(NEIGHBOURS, buildRegion(0, 36, 20))).toEqual([['a', 'b']]);
});

test('separates a cluster in its expansion region', () => {
  const region = getExpansionRegion(NEIGHBOURS, {
    region: buildRegion(0, 36, 20),
    mapWidth: MAP_WIDTH,
  });

  expect(listMarkerSiteIds(NEIGHBOURS, region)).toEqual([['a'], ['b']]);
});

test('keeps only the sites with the chosen status', () => {
  expect(listMarkerSiteIds(NEIGHBOURS, buildRegion(0, 36, 20), 'alarm')).toEqual([['b']]);
});

test('lists no marker outside the region', () => {
  expect(listMarkerSiteIds(NEIGHBOURS, buildRegion(0, 36, 0.02))).toEqual([['a']]);
});

test('draws a site at latitude and longitude zero', () => {
  const sites = [buildSite('a', 0, 0), buildSite('b', null, null)];

  expect(listMarkerSiteIds(sites, buildRegion(0, 0, 1))).toEqual([['a']]);
});

test('keeps sites that share a point in one cluster at any zoom', () => {
  expect(listMarkerSiteIds(SHARED_POINT, buildRegion(-33.8703, 151.2101, 0.0002))).toEqual([
    ['a', 'b'],
  ]);
});

test('has no expansion region for sites that share a point', () => {
  const viewport = { region: buildRegion(-33, 151, 20), mapWidth: MAP_WIDTH };

  expect(getExpansionRegion(SHARED_POINT, viewport)).toBeNull();
});

test.each([1, -359])(
  'shows both sides of the antimeridian at longitudeDelta %d',
  (longitudeDelta) => {
    const region = buildRegion(-16.8, 180, longitudeDelta, 1);

    expect(listMarkerSiteIds(ACROSS_ANTIMERIDIAN, region)).toEqual([['a'], ['b']]);
  },
);

test('fits a fleet across the antimeridian without zooming out to the world', () => {
  const region = getFleetRegion(ACROSS_ANTIMERIDIAN);

  expect(Math.abs(region.longitude)).toBeCloseTo(180);
  expect(region.longitudeDelta).toBeCloseTo(0.27);
});

test('treats a status change as the same positions', () => {
  expect(haveSamePositions([buildSite('a', 1, 2)], [buildSite('a', 1, 2, 'alarm')])).toBe(true);
});

test('treats a moved site as different positions', () => {
  expect(haveSamePositions([buildSite('a', 1, 2)], [buildSite('a', 1, 3)])).toBe(false);
});
