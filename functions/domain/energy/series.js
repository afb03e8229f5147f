/**
 * A series is a list of rows, sorted by key. A row is [key, …one number per column]. The series of
 * a date has a row per hour, keyed by the hour's start; that of a month has a row per date.
 */
import { range, round, sum } from 'es-toolkit';

export const ENERGY_SOURCES = ['grid', 'generator', 'solar', 'battery'];

/** The order is part of the stored format. */
const COLUMNS = [...ENERGY_SOURCES, 'consumedKwh', 'runHours', 'fuelLitres'];
const ROW_LENGTH = COLUMNS.length + 1;

/** Enough to remove floating-point noise and nothing else. */
const DECIMAL_COUNT = 6;

export function getDateKey(date) {
  return Date.parse(date);
}

function getColumnIndex(column) {
  return COLUMNS.indexOf(column) + 1;
}

/** Returns one row with key and the column sums of rows. */
export function sumRows(rows, key = 0) {
  const total = [key, ...COLUMNS.map(() => 0)];
  for (const row of rows) {
    for (let index = 1; index < ROW_LENGTH; index += 1) total[index] += row[index];
  }
  return total;
}

export function scaleRow([key, ...values], factor) {
  return [key, ...values.map((value) => value * factor)];
}

/** Returns the series in which rows that share a key are summed. */
export function mergeRows(rows) {
  const rowsByKey = new Map();
  for (const row of rows) {
    if (!rowsByKey.has(row[0])) rowsByKey.set(row[0], []);
    rowsByKey.get(row[0]).push(row);
  }
  return [...rowsByKey]
    .map(([key, keyRows]) => sumRows(keyRows, key))
    .sort((row, otherRow) => row[0] - otherRow[0]);
}

/** Returns the hourly series of the intervals of an energyIntervals document. */
export function convertIntervalsToSeries(intervals) {
  const rows = Object.values(intervals).map(({ start, source, generatedKwh, ...figures }) => [
    start,
    ...COLUMNS.map((column) => (column === source ? generatedKwh : figures[column]) ?? 0),
  ]);
  return mergeRows(rows);
}

/** Returns the totals of a report for rows. */
export function getTotals(rows) {
  const total = sumRows(rows);
  const getValue = (column) => round(total[getColumnIndex(column)], DECIMAL_COUNT);
  const generatedKwh = round(sum(ENERGY_SOURCES.map(getValue)), DECIMAL_COUNT);
  return {
    generatedKwh,
    consumedKwh: getValue('consumedKwh'),
    generatedKwhBySource: Object.fromEntries(
      ENERGY_SOURCES.map((source) => [source, getValue(source)]),
    ),
    runHours: getValue('runHours'),
    fuelLitres: getValue('fuelLitres'),
    renewablePct: generatedKwh > 0 ? round((getValue('solar') * 100) / generatedKwh, 1) : null,
  };
}

/** Adds up results of getTotals. */
export function sumTotals(totalsList) {
  const rows = totalsList.map((totals) => [
    0,
    ...COLUMNS.map((column) => totals.generatedKwhBySource[column] ?? totals[column]),
  ]);
  return getTotals(rows);
}

/** Packs series as 64-bit floats, which Firestore handles as one value instead of hundreds. */
export function packSeries(series) {
  const numbers = new Float64Array(series.length * ROW_LENGTH);
  series.forEach((row, index) => numbers.set(row, index * ROW_LENGTH));
  return new Uint8Array(numbers.buffer);
}

/** Missing bytes are the empty series. The copy aligns the bytes for Float64Array. */
export function unpackSeries(bytes = []) {
  const numbers = new Float64Array(new Uint8Array(bytes).buffer);
  return range(0, numbers.length, ROW_LENGTH).map((offset) =>
    numbers.subarray(offset, offset + ROW_LENGTH),
  );
}
