/**
 * A site index is {sites, arrayIndexesById, sitesById}. sites is sorted by name, and sitesById has
 * the get and has of a Map. It is a view, because copying a Map for each update is slow.
 */
import { compact } from 'es-toolkit';
import { compareSortKeys, createSortKey, normalizeSearchText } from './text';

function createSiteIndex(sites, arrayIndexesById) {
  const sitesById = {
    get: (siteId) => sites[arrayIndexesById.get(siteId)],
    has: (siteId) => arrayIndexesById.has(siteId),
  };
  return { sites, arrayIndexesById, sitesById };
}

export const EMPTY_SITE_INDEX = createSiteIndex([], new Map());

/** The fields that prepareSite can derive again, which the cache leaves out. */
export const DERIVED_SITE_FIELDS = ['sortKey', 'searchText'];

/** Adds derived fields. storedStatus keeps the document's status while a live one overlays it. */
export function prepareSite(document) {
  const { status, name, code, gatewayId } = document;
  return {
    storedStatus: status,
    sortKey: createSortKey(`${name}\t${code}`),
    searchText: normalizeSearchText(`${name} ${code} ${gatewayId}`),
    ...document,
  };
}

/**
 * Returns index with changes applied. changes maps a siteId to its prepared site, or to null
 * when it was deleted. Unchanged sites keep their identity, so their rows do not render again.
 */
export function applySiteChanges({ sites, arrayIndexesById, sitesById }, changes) {
  const changedSites = compact([...changes.values()]);
  const isOrderChanged = [...changes].some(
    ([siteId, site]) => site?.sortKey !== sitesById.get(siteId)?.sortKey,
  );
  if (isOrderChanged) {
    const unchangedSites = sites.filter(({ id }) => !changes.has(id));
    const sortedSites = [...unchangedSites, ...changedSites].sort(compareSortKeys);
    return createSiteIndex(sortedSites, new Map(sortedSites.map(({ id }, index) => [id, index])));
  }
  if (changedSites.length === 0) return { sites, arrayIndexesById, sitesById };

  const nextSites = sites.slice();
  for (const site of changedSites) nextSites[arrayIndexesById.get(site.id)] = site;
  return createSiteIndex(nextSites, arrayIndexesById);
}
