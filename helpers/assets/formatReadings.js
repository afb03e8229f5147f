import { getRatedCapacity } from '@mastwatch/functions/domain/assetTypes';
import { sum } from 'es-toolkit';
import { formatNumber, formatPointValue, formatQuantity } from '../formatNumbers';

/** Formats reading, which may be null, as "5.2 kW" or "—", given its catalog definition. */
export function formatReading(definition, reading) {
  return formatQuantity(formatPointValue(definition, reading?.value));
}

/** Returns the {value, unit} texts of an estimate in hours, which may be null. */
export function formatEstimatedHours(hours) {
  if (hours !== null && hours < 1)
    return { value: formatNumber(Math.floor(hours * 60)), unit: 'min' };
  return { value: formatNumber(hours, hours < 10 ? 1 : 0), unit: 'h' };
}

/** Returns power as a percentage of the total rating of assets; null when an input is missing. */
export function getRatedPercent(power, assets) {
  const ratings = assets.map(getRatedCapacity);
  return power && !ratings.includes(null) ? (100 * power.value) / sum(ratings) : null;
}
