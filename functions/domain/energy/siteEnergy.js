import { mapValues } from 'es-toolkit';
import { hasEnergyPoints, measureElectricity } from './electricity.js';
import { isEvidenceOfRun, measureFuel, measureRunTime } from './engine.js';
import { addFuelUsage } from './fuelUsage.js';

function groupValuesByAsset(samples) {
  const valuesByAsset = new Map();
  for (const { assetId, point, value } of samples) {
    if (!valuesByAsset.has(assetId)) valuesByAsset.set(assetId, {});
    valuesByAsset.get(assetId)[point] = value;
  }
  return valuesByAsset;
}

function measureAsset(state = {}, message) {
  const electricity = measureElectricity(state.electricity, message);
  if (message.asset.type !== 'generator') {
    return {
      state: { electricity: electricity.state },
      amounts: electricity.amounts,
      fuelEvents: [],
    };
  }

  const runTime = measureRunTime(state.runTime, message);
  const amounts = [...electricity.amounts, ...runTime.amounts];
  const fuel = measureFuel(state.fuel, {
    ...message,
    isStopped: runTime.isStopped,
    hasRun: amounts.some(isEvidenceOfRun),
  });
  return {
    state: { electricity: electricity.state, runTime: runTime.state, fuel: fuel.state },
    amounts: [...amounts, ...fuel.amounts],
    fuelEvents: fuel.fuelEvents,
  };
}

/**
 * Applies one message's accepted samples, [{assetId, point, value}], to a site's energyState and
 * fuelUsage, which are keyed by assetId. Returns their next values with:
 * - energyAmounts: [{source, field, startMs, endMs, value}], to add to the energy intervals;
 * - fuelEvents: [{assetId, type, startedAt, endedAt, fromPct, toPct, litres, raisesAlarm}]. An
 *   event replaces an earlier one with the same assetId, type and startedAt.
 */
export function applyEnergyMessage(previous, { assets, samples, ts, offlineAfterMin }) {
  const valuesByAsset = groupValuesByAsset(samples);
  const energyState = { ...previous.energyState };
  const fuelUsage = { ...previous.fuelUsage };
  const energyAmounts = [];
  const fuelEvents = [];

  for (const asset of assets) {
    const values = valuesByAsset.get(asset.id);
    if (!values || !hasEnergyPoints(asset)) continue;

    const measurement = measureAsset(energyState[asset.id], { asset, values, ts, offlineAfterMin });
    energyState[asset.id] = measurement.state;
    energyAmounts.push(...measurement.amounts);
    fuelEvents.push(...measurement.fuelEvents);
    if (asset.type === 'generator') {
      fuelUsage[asset.id] = addFuelUsage(fuelUsage[asset.id], { amounts: measurement.amounts, ts });
    }
  }
  return { energyState, fuelUsage, energyAmounts, fuelEvents };
}

/** Moves each counter's last change durationMs back, so that its rise in that time is plausible. */
export function backdateCounters(energyState, durationMs) {
  if (durationMs === 0) return energyState;
  const backdateQuantity = (quantity) => {
    const { meter } = quantity;
    if (meter.counter === null) return quantity;
    const counter = { ...meter.counter, changedMs: meter.counter.changedMs - durationMs };
    return { ...quantity, meter: { ...meter, counter } };
  };
  return mapValues(energyState, (assetState) => mapValues(assetState, backdateQuantity));
}
