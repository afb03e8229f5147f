import { applySiteChanges, EMPTY_SITE_INDEX, prepareSite } from '../../../helpers/siteIndex';

function buildSite(id, name, status = 'online') {
  return prepareSite({ id, name, code: id, gatewayId: id, status });
}

function buildIndex(...names) {
  const sites = names.map((name, index) => buildSite(`s${index}`, name));
  return applySiteChanges(EMPTY_SITE_INDEX, new Map(sites.map((site) => [site.id, site])));
}

function listNames({ sites }) {
  return sites.map((site) => site.name);
}

test('sorts names by their numbers, ignoring letter case and accents', () => {
  expect(listNames(buildIndex('Hill 10', 'hill 2', 'Évora'))).toEqual([
    'Évora',
    'hill 2',
    'Hill 10',
  ]);
});

test('moves a renamed site to its new position', () => {
  const index = applySiteChanges(buildIndex('A', 'B'), new Map([['s0', buildSite('s0', 'C')]]));

  expect(listNames(index)).toEqual(['B', 'C']);
});

test('removes a deleted site', () => {
  expect(listNames(applySiteChanges(buildIndex('A', 'B'), new Map([['s0', null]])))).toEqual(['B']);
});

test('keeps the identity of the sites that did not change', () => {
  const index = buildIndex('A', 'B');

  const nextIndex = applySiteChanges(index, new Map([['s0', buildSite('s0', 'A', 'alarm')]]));

  expect(nextIndex.sites[0].status).toBe('alarm');
  expect(nextIndex.sites[1]).toBe(index.sites[1]);
});

test.each([
  ['keeps its position', 'A'],
  ['moves', 'C'],
])('finds by id the new version of a site that %s', (_case, name) => {
  const site = buildSite('s0', name, 'alarm');

  const { sitesById } = applySiteChanges(buildIndex('A', 'B'), new Map([['s0', site]]));

  expect(sitesById.get('s0')).toBe(site);
});
