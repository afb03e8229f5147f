/**
 * A trend document holds one site and one UTC day, so every day has the same slots. Its series is
 * the JSON of assetId → point → values by slot index, where null is a gap. As a string it is one
 * Firestore field, not thousands.
 */
import { range, round } from 'es-toolkit';
import { DAY_MS, MINUTE_MS } from './time.js';

export const TREND_SLOT_MS = 15 * MINUTE_MS;
export const TREND_RETENTION_MS = 90 * DAY_MS;

const TREND_DECIMAL_COUNT = 3;

export function getTrendSlotStartMs(timeMs) {
  return timeMs - (timeMs % TREND_SLOT_MS);
}

export function getTrendDayStartMs(timeMs) {
  return timeMs - (timeMs % DAY_MS);
}

function getSlotIndex(timeMs) {
  return Math.floor((timeMs % DAY_MS) / TREND_SLOT_MS);
}

/**
 * Returns series with one day's samples, each {assetId, point, value, timeMs, isCorrection?}.
 * A slot keeps its first sample, unless a later one is a correction.
 */
export function fillTrendSeries(series, samples) {
  const filledSeries = structuredClone(series);
  for (const { assetId, point, value, timeMs, isCorrection } of samples) {
    filledSeries[assetId] ??= {};
    filledSeries[assetId][point] ??= [];
    const values = filledSeries[assetId][point];
    const slotIndex = getSlotIndex(timeMs);
    while (values.length <= slotIndex) values.push(null);
    if (isCorrection || values[slotIndex] === null) {
      values[slotIndex] = round(value, TREND_DECIMAL_COUNT);
    }
  }
  return filledSeries;
}

/** Lists {timeMs, value} for each slot from startMs to endMs. A slot with no sample has null. */
export function listTrendSamples(trendDocuments, { assetId, point, startMs, endMs }) {
  const valuesByDayStartMs = new Map(
    trendDocuments.map(({ start, series }) => [start, JSON.parse(series)[assetId]?.[point]]),
  );
  return range(getTrendSlotStartMs(startMs), endMs + 1, TREND_SLOT_MS).map((timeMs) => ({
    timeMs,
    value: valuesByDayStartMs.get(getTrendDayStartMs(timeMs))?.[getSlotIndex(timeMs)] ?? null,
  }));
}
