import { mapValues } from 'es-toolkit';
import { evaluateSample } from '../alarms/evaluateAlarms.js';
import { POINTS } from '../points.js';
import { getTrendSlotStartMs } from '../trends.js';
import { updatePowerSource } from './monitoringState.js';

/**
 * Returns {points, trendSamples}. Only a sample that opens a trend slot or corrects a reading is a
 * trend sample, so most messages touch no trend document.
 */
function updatePoints(storedPoints, samples) {
  const points = mapValues(storedPoints, (readings) => ({ ...readings }));
  const trendSamples = [];
  for (const { asset, assetId, point, value, timeMs } of samples) {
    points[assetId] ??= {};
    const reading = points[assetId][point];
    const isNewSlot = !reading || reading.ts < getTrendSlotStartMs(timeMs);
    const isCorrection = reading?.ts === timeMs && reading.value !== value;
    if (isNewSlot || isCorrection)
      trendSamples.push({ assetId, point, value, timeMs, isCorrection });
    const { unit } = POINTS[asset.type][point];
    points[assetId][point] = { assetId, point, value, unit, ts: timeMs };
  }
  return { points, trendSamples };
}

/** Applies one message's samples, none older than its stored reading. */
export function applyMessage(state, { samples, timeMs }, context) {
  const { points, trendSamples } = updatePoints(state.points, samples);
  const alarms = samples.reduce(
    (alarmState, sample) => evaluateSample(alarmState, sample, context.organisation),
    state.alarms,
  );
  const newestMessageAt = Math.max(state.newestMessageAt, timeMs);
  return {
    state: updatePowerSource({ ...state, points, alarms, newestMessageAt }, context),
    trendSamples,
  };
}
