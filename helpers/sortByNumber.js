/**
 * Returns items in ascending order of getKey(item); equal ones keep their order. es-toolkit's sortBy
 * computes the keys again for each comparison, which is slow for a whole fleet.
 */
export function sortByNumber(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => (left.key === right.key ? 0 : left.key - right.key))
    .map(({ item }) => item);
}
