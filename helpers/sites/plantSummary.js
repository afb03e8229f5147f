import { getRatedCapacity } from '@mastwatch/functions/domain/assetTypes';
import { getBackupHours } from '@mastwatch/functions/domain/backupTime';
import { RUN_STATE } from '@mastwatch/functions/domain/points';
import { isGeneratorRunning } from '@mastwatch/functions/domain/powerSource';
import { combineReadings, listAssets, listReadings } from '@mastwatch/functions/domain/readings';
import { mean, sum, sumBy } from 'es-toolkit';

/** The first of these that any generator is in stands for all of them. */
const RUN_STATE_PRECEDENCE = [
  RUN_STATE.running,
  RUN_STATE.starting,
  RUN_STATE.fault,
  RUN_STATE.coolingDown,
  RUN_STATE.stopped,
];

const getLowest = (values) => Math.min(...values);
const getHighest = (values) => Math.max(...values);

function getOverallRunState(states) {
  return RUN_STATE_PRECEDENCE.find((state) => states.includes(state));
}

function countFaults(states) {
  return states.filter((state) => state === RUN_STATE.fault).length;
}

/** Weights each bank's charge by its rated capacity, or equally when a rating is missing. */
function getOverallCharge(values, readings) {
  const capacities = readings.map(({ asset }) => getRatedCapacity(asset));
  if (capacities.includes(null)) return mean(values);
  return sumBy(values, (value, index) => value * capacities[index]) / sum(capacities);
}

function summarizeAssets(plant, assetType, getFields) {
  const assets = listAssets(plant, assetType);
  if (assets.length === 0) return null;
  const combinePoint = (point, combineValues) =>
    combineReadings(listReadings(plant, assetType, point), combineValues);
  return { assets, ...getFields(combinePoint) };
}

/**
 * Combines the readings of each kind of power equipment. A kind that the site lacks is null; the
 * others are {assets, …readings}, where a reading is {value, ts, isStale} or null.
 */
export function getPlantSummary(plant) {
  return {
    mains: summarizeAssets(plant, 'grid_meter', (combinePoint) => ({
      voltage: combinePoint('voltage_v', getHighest),
      frequency: combinePoint('frequency_hz', getHighest),
      power: combinePoint('power_kw', sum),
    })),
    generator: summarizeAssets(plant, 'generator', (combinePoint) => ({
      isRunning: isGeneratorRunning(plant),
      runState: combinePoint('run_state', getOverallRunState),
      faults: combinePoint('run_state', countFaults),
      power: combinePoint('power_kw', sum),
      fuel: combinePoint('fuel_pct', getLowest),
    })),
    solar: summarizeAssets(plant, 'solar', (combinePoint) => ({
      power: combinePoint('power_kw', sum),
    })),
    battery: summarizeAssets(plant, 'battery', (combinePoint) => ({
      charge: combinePoint('soc_pct', getOverallCharge),
      health: combinePoint('soh_pct', getLowest),
      power: combinePoint('power_kw', sum),
      backupHours: getBackupHours(plant),
    })),
    dcBus: summarizeAssets(plant, 'rectifier', (combinePoint) => ({
      voltage: combinePoint('dc_voltage_v', getLowest),
      load: combinePoint('load_power_kw', sum),
      current: combinePoint('load_current_a', sum),
    })),
  };
}
