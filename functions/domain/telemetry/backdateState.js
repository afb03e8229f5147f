import { isPlainObject, mapValues, pick } from 'es-toolkit';

const TIME_FIELD_PATTERN = /^ts$|^lastActiveAt$|Ms$/;

/** A fuel event's start time is part of its document id. */
const FIXED_FIELD = 'lastEvent';

function shiftTimes(record, offsetMs) {
  return mapValues(record, (value, field) => {
    if (typeof value === 'number' && TIME_FIELD_PATTERN.test(field)) return value + offsetMs;
    return isPlainObject(value) && field !== FIXED_FIELD ? shiftTimes(value, offsetMs) : value;
  });
}

/**
 * Returns a monitoring state whose latest samples are durationMs older, so that the messages that
 * followed them are in order and are metered over their true intervals.
 */
export function backdateState(state, durationMs) {
  if (durationMs === 0) return state;
  const sampleState = pick(state, ['points', 'energyState', 'alarms']);
  return { ...state, ...shiftTimes(sampleState, -durationMs) };
}
