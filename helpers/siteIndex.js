/** A site index is {sites, sitesById}: the same objects, sorted by name and in a Map. */
import { compareSortKeys, createSortKey, normalizeSearchText } from './text';

export const EMPTY_SITE_INDEX = { sites: [], sitesById: new Map() };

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
export function applySiteChanges(index, changes) {
  if (changes.size === 0) return { sites: index.sites, sitesById: index.sitesById };
  const sitesById = new Map(index.sitesById);
  let isOrderChanged = false;
  for (const [siteId, site] of changes) {
    isOrderChanged ||= site?.sortKey !== sitesById.get(siteId)?.sortKey;
    if (site) sitesById.set(siteId, site);
    else sitesById.delete(siteId);
  }
  if (isOrderChanged) return { sites: [...sitesById.values()].sort(compareSortKeys), sitesById };

  const sites = index.sites.slice();
  for (const [siteId, site] of changes) {
    if (site) sites[sites.indexOf(index.sitesById.get(siteId))] = site;
  }
  return { sites, sitesById };
}
