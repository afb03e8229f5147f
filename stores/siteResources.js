import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { omit, sortBy } from 'es-toolkit';
import { getOrganisationPath, watchDocument, watchQuery } from '../api/documents';
import { createSortKey } from '../helpers/text';
import { createSiteResource } from './siteResource';

const ASSET_TYPE_ORDER = Object.keys(ASSET_TYPES);

/** Each site's readings document, or null for a site that has never reported. */
export const readingsResource = createSiteResource({
  maxEntryCount: 200,
  watchSite: (orgId, siteId, listener) =>
    watchDocument(getOrganisationPath(orgId, 'readings', siteId), {
      ...listener,
      onData: (readings) => listener.onData(readings && omit(readings, ['ingestState'])),
    }),
});

function sortAssets(assets) {
  return sortBy(assets, [
    ({ type }) => ASSET_TYPE_ORDER.indexOf(type),
    ({ name }) => createSortKey(name),
  ]);
}

/** Each site's assets, by type and name. */
export const assetsResource = createSiteResource({
  maxEntryCount: 100,
  watchSite: (orgId, siteId, listener) =>
    watchQuery(
      orgId,
      { collectionName: 'assets', filters: [['siteId', '==', siteId]] },
      { ...listener, onData: (assets) => listener.onData(sortAssets(assets)) },
    ),
});
