import { chunk } from 'es-toolkit';

const CHUNK_SIZE = 128;

export function haveSameItems(items, otherItems) {
  return (
    items.length === otherItems.length && items.every((item, index) => item === otherItems[index])
  );
}

/**
 * Returns a function that splits a list of immutable objects into chunks, and lists the result of
 * computeResult for each. After one object is replaced, only its chunk is computed again.
 */
export function memoizeChunks(computeResult) {
  const entriesByFirstItem = new WeakMap();

  function getResult(items) {
    const entry = entriesByFirstItem.get(items[0]);
    if (entry && haveSameItems(items, entry.items)) return entry.result;
    const result = computeResult(items);
    entriesByFirstItem.set(items[0], { items, result });
    return result;
  }

  return (items) => chunk(items, CHUNK_SIZE).map(getResult);
}
