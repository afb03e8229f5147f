import { RUN_STATE } from './points.js';
import { getFreshValue, getReading, getTotalReading, listAssets } from './readings.js';

export const MAINS_FAILURE_VOLTAGE_V = 80;

/** Power of this magnitude or less is sensor noise. */
export const IDLE_POWER_KW = 0.05;

/** Tests each asset's fresh statePoint, or its power when it has no fresh statePoint. */
function isAnyAssetActive(plant, assetType, statePoint, isActiveState) {
  return listAssets(plant, assetType).some((asset) => {
    const state = getFreshValue(getReading(plant, asset.id, statePoint));
    if (state !== null) return isActiveState(state);
    return getFreshValue(getReading(plant, asset.id, 'power_kw')) > IDLE_POWER_KW;
  });
}

export function isMainsPresent(plant) {
  return isAnyAssetActive(
    plant,
    'grid_meter',
    'voltage_v',
    (voltageV) => voltageV >= MAINS_FAILURE_VOLTAGE_V,
  );
}

export function isGeneratorRunning(plant) {
  return isAnyAssetActive(plant, 'generator', 'run_state', (state) => state === RUN_STATE.running);
}

function getFreshPowerKw(plant, assetType) {
  return getFreshValue(getTotalReading(plant, assetType, 'power_kw')) ?? 0;
}

/** Returns grid, generator, battery, solar or unknown, from fresh readings only. */
export function getPowerSource(plant) {
  if (isMainsPresent(plant)) return 'grid';
  if (isGeneratorRunning(plant)) return 'generator';
  if (getFreshPowerKw(plant, 'battery') < -IDLE_POWER_KW) return 'battery';
  if (getFreshPowerKw(plant, 'solar') > IDLE_POWER_KW) return 'solar';
  return 'unknown';
}
