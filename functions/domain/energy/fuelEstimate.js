import { convertToLitres } from './engine.js';
import { sumFuelUsage } from './fuelUsage.js';

const NO_USAGE = { fuelLitres: 0, runHours: 0, dayCount: 0 };

function getRate(litres, duration) {
  return litres > 0 && duration > 0 ? litres / duration : null;
}

function getDuration(litres, rate) {
  return litres === null || rate === null ? null : litres / rate;
}

/**
 * Estimates how long a generator's fuel lasts at its use of the last 7 days. readings is its
 * site's readings document, or null. Each field is null when one of its inputs is missing.
 */
export function getFuelEstimate(asset, readings) {
  const fuelPct = readings?.points[asset.id]?.fuel_pct?.value ?? null;
  const usage = readings?.fuelUsage?.[asset.id];
  const { fuelLitres, runHours, dayCount } = usage ? sumFuelUsage(usage) : NO_USAGE;

  const litresLeft = fuelPct === null ? null : convertToLitres(fuelPct, asset);
  const litresPerRunHour = getRate(fuelLitres, runHours);
  const litresPerDay = getRate(fuelLitres, dayCount);
  return {
    fuelPct,
    litresLeft,
    litresToFill: litresLeft === null ? null : asset.tankLitres - litresLeft,
    litresPerRunHour,
    litresPerDay,
    hoursLeft: getDuration(litresLeft, litresPerRunHour),
    daysUntilRefuelling: getDuration(litresLeft, litresPerDay),
  };
}
