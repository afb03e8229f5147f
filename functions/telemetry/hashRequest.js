import { createHash } from 'node:crypto';
import { isPlainObject, mapValues, sortBy } from 'es-toolkit';

/** Firestore does not keep the order of a map's keys. */
function sortEntries(_key, value) {
  return isPlainObject(value) ? sortBy(Object.entries(value), [([key]) => key]) : value;
}

/**
 * Returns the hash by which a repeated request is recognised. It covers the asset fields that give
 * messages their meaning, so a request sent again after an asset is added or remapped is applied.
 */
export function hashRequest(messages, assetsById) {
  const mappings = mapValues(assetsById, ({ type, serial, pointMap }) => [type, serial, pointMap]);
  return createHash('sha256')
    .update(JSON.stringify(messages))
    .update(JSON.stringify(mappings, sortEntries))
    .digest('base64');
}
