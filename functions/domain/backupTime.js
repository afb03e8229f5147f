import { sum } from 'es-toolkit';
import { getRatedCapacity } from './assetTypes.js';
import { getFreshValue, getReading, getTotalReading, listAssets } from './readings.js';

export const BATTERY_RESERVE_PCT = 20;

function getUsableKwh(plant, battery) {
  const ratedKwh = getRatedCapacity(battery);
  const healthPct = getReading(plant, battery.id, 'soh_pct')?.value ?? null;
  const chargePct = getFreshValue(getReading(plant, battery.id, 'soc_pct'));
  if (ratedKwh === null || healthPct === null || chargePct === null) return null;
  return ratedKwh * (healthPct / 100) * (Math.max(chargePct - BATTERY_RESERVE_PCT, 0) / 100);
}

/**
 * Estimates how long all of the site's batteries can carry its load; null when an input is
 * missing. Health changes over months, so it is the one input that may be stale.
 */
export function getBackupHours(plant) {
  const loadKw = getFreshValue(getTotalReading(plant, 'rectifier', 'load_power_kw'));
  const usableKwhValues = listAssets(plant, 'battery').map((battery) =>
    getUsableKwh(plant, battery),
  );
  if (!loadKw || usableKwhValues.length === 0 || usableKwhValues.includes(null)) return null;
  return sum(usableKwhValues) / loadKw;
}
