import { getComparisonKey } from './text.js';

/** Returns the asset among a site's assets that has serial, or null. */
export function findAssetBySerial(assets, serial) {
  const serialKey = getComparisonKey(serial);
  return assets.find((asset) => getComparisonKey(asset.serial) === serialKey) ?? null;
}
