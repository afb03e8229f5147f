/** The rows of the fuel and battery plans. A figure is null when one of its inputs is missing. */
import { round } from 'es-toolkit';
import { getBackupHours } from './backupTime.js';
import { getFuelEstimate } from './energy/fuelEstimate.js';
import { getReading, listAssets } from './readings.js';
import { DAY_MS } from './time.js';

function roundFigure(value) {
  return value === null ? null : round(value, 2);
}

function describeAsset(asset, reading) {
  return {
    assetId: asset.id,
    siteId: asset.siteId,
    name: asset.name,
    serial: asset.serial,
    measuredAt: reading?.ts ?? null,
    isStale: reading?.isStale ?? false,
  };
}

/** A generator at a silent site is assumed to keep using fuel at its last known rate. */
function getRemainingDays(daysUntilRefuelling, reading, nowMs) {
  if (daysUntilRefuelling === null || !reading.isStale) return daysUntilRefuelling;
  return Math.max(daysUntilRefuelling - (nowMs - reading.ts) / DAY_MS, 0);
}

/** plant is as in readings.js, with the fuelUsage of the site's readings document. */
export function listGeneratorRows(plant) {
  return listAssets(plant, 'generator').map((asset) => {
    const reading = getReading(plant, asset.id, 'fuel_pct');
    const estimate = getFuelEstimate(asset, plant);
    return {
      ...describeAsset(asset, reading),
      fuelPct: roundFigure(estimate.fuelPct),
      litresLeft: roundFigure(estimate.litresLeft),
      litresToFill: roundFigure(estimate.litresToFill),
      litresPerDay: roundFigure(estimate.litresPerDay),
      daysUntilRefuelling: roundFigure(
        getRemainingDays(estimate.daysUntilRefuelling, reading, plant.nowMs),
      ),
    };
  });
}

/** backupHours is the site's, from all of its batteries. */
export function listBatteryRows(plant) {
  const backupHours = roundFigure(getBackupHours(plant));
  return listAssets(plant, 'battery').map((asset) => {
    const reading = getReading(plant, asset.id, 'soh_pct');
    return {
      ...describeAsset(asset, reading),
      healthPct: reading?.value ?? null,
      installDate: asset.installDate,
      backupHours,
    };
  });
}

/** assetTypes are the types that listRows needs in its plant. */
export const PLAN_KINDS = {
  fuel: { assetTypes: ['generator'], listRows: listGeneratorRows },
  battery: { assetTypes: ['battery', 'rectifier'], listRows: listBatteryRows },
};
