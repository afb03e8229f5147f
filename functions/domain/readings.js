/**
 * Queries over a plant: {assets, points, nowMs, offlineAfterMin}, where assets lists a site's
 * assets and points is the assetId → point → reading map of its readings document.
 */
import { minBy, sum } from 'es-toolkit';
import { isStale } from './siteStatus.js';

/** Returns {value, ts, isStale}, or null when the asset has never reported the point. */
export function getReading(plant, assetId, point) {
  const reading = plant.points[assetId]?.[point];
  if (!reading) return null;
  return { value: reading.value, ts: reading.ts, isStale: isStale(reading.ts, plant) };
}

/** Returns the value of reading, or null when it is missing or stale. */
export function getFreshValue(reading) {
  return reading && !reading.isStale ? reading.value : null;
}

export function listAssets(plant, assetType) {
  return plant.assets.filter((asset) => asset.type === assetType);
}

/** Lists {asset, value, ts, isStale} for each asset of assetType that has reported point. */
export function listReadings(plant, assetType, point) {
  return listAssets(plant, assetType).flatMap((asset) => {
    const reading = getReading(plant, asset.id, point);
    return reading ? [{ ...reading, asset }] : [];
  });
}

/**
 * Combines readings into one {value, ts, isStale}, or null when there are none. Stale readings
 * count only when none is fresh, so a silent device does not distort a live figure.
 */
export function combineReadings(readings, combineValues = sum) {
  const freshReadings = readings.filter((reading) => !reading.isStale);
  const inputs = freshReadings.length > 0 ? freshReadings : readings;
  if (inputs.length === 0) return null;
  return {
    value: combineValues(
      inputs.map((reading) => reading.value),
      inputs,
    ),
    ts: minBy(inputs, (reading) => reading.ts).ts,
    isStale: freshReadings.length === 0,
  };
}

/** Sums point over the assets of assetType. */
export function getTotalReading(plant, assetType, point) {
  return combineReadings(listReadings(plant, assetType, point));
}
