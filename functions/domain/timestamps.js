import { mapValues } from 'es-toolkit';
import { SECOND_MS } from './time.js';

/** A write's updatedAt precedes its commit, so successive queries on it overlap by this much. */
export const UPDATE_OVERLAP_MS = 30 * SECOND_MS;

/** Returns a deep copy of a document value with every Timestamp as epoch milliseconds. */
export function decodeTimestamps(value) {
  if (value === null || typeof value !== 'object') return value;
  if (typeof value.toMillis === 'function') return value.toMillis();
  if (Array.isArray(value)) return value.map(decodeTimestamps);
  return mapValues(value, decodeTimestamps);
}
