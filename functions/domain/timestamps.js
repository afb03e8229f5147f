import { mapValues } from 'es-toolkit';
import { SECOND_MS } from './time.js';

/** A server timestamp is taken shortly before its write commits and becomes visible. */
export const MAX_COMMIT_DELAY_MS = 15 * SECOND_MS;

/** Successive listeners on updatedAt overlap by the commit delay, and as much again for clock error. */
export const UPDATE_OVERLAP_MS = 2 * MAX_COMMIT_DELAY_MS;

/** Returns a deep copy of a document value with every Timestamp as epoch milliseconds. */
export function decodeTimestamps(value) {
  if (value === null || typeof value !== 'object') return value;
  if (typeof value.toMillis === 'function') return value.toMillis();
  if (Array.isArray(value)) return value.map(decodeTimestamps);
  return mapValues(value, decodeTimestamps);
}
