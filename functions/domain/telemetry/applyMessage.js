import { mapValues } from 'es-toolkit';
import { raiseAlarm } from '../alarms/alarmState.js';
import { ALARM_TYPES } from '../alarms/alarmTypes.js';
import { evaluateSample } from '../alarms/evaluateAlarms.js';
import { applyEnergyMessage } from '../energy/siteEnergy.js';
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

function raiseFuelLoss(alarmState, { assetId, litres }, timeMs) {
  const { severity } = ALARM_TYPES.fuel_loss;
  return raiseAlarm(alarmState, { type: 'fuel_loss', assetId, severity, value: litres, timeMs });
}

function updateAlarms(storedAlarms, { samples, fuelEvents, timeMs }, organisation) {
  let alarms = storedAlarms;
  for (const sample of samples) alarms = evaluateSample(alarms, sample, organisation);
  for (const event of fuelEvents) {
    if (event.raisesAlarm) alarms = raiseFuelLoss(alarms, event, timeMs);
  }
  return alarms;
}

/**
 * Applies one message's samples, none older than its stored reading.
 * Returns {state, trendSamples, energyAmounts, fuelEvents}.
 */
export function applyMessage(state, { samples, timeMs }, context) {
  const { assets, organisation } = context;
  const { offlineAfterMin } = organisation;
  const { points, trendSamples } = updatePoints(state.points, samples);
  const { energyState, fuelUsage, energyAmounts, fuelEvents } = applyEnergyMessage(state, {
    assets,
    samples,
    ts: timeMs,
    offlineAfterMin,
  });
  const alarms = updateAlarms(state.alarms, { samples, fuelEvents, timeMs }, organisation);
  const newestMessageAt = Math.max(state.newestMessageAt, timeMs);
  const nextState = { ...state, points, energyState, fuelUsage, alarms, newestMessageAt };
  return { state: updatePowerSource(nextState, context), trendSamples, energyAmounts, fuelEvents };
}
