import { isEqual } from 'es-toolkit';

/** Returns created, updated or unchanged: what saving values does to existing, which may be null. */
export function getSaveOutcome(existing, values) {
  if (!existing) return 'created';
  const isUnchanged = Object.keys(values).every((field) => isEqual(values[field], existing[field]));
  return isUnchanged ? 'unchanged' : 'updated';
}
