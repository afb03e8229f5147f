import { mapValues } from 'es-toolkit';

/** Returns a deep copy of a document value with every Timestamp as epoch milliseconds. */
export function decodeTimestamps(value) {
  if (value === null || typeof value !== 'object') return value;
  if (typeof value.toMillis === 'function') return value.toMillis();
  if (Array.isArray(value)) return value.map(decodeTimestamps);
  return mapValues(value, decodeTimestamps);
}
