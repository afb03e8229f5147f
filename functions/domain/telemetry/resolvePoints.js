/** Turns the points of a message into samples in the catalog's names and units. */
import { round } from 'es-toolkit';
import { POINTS } from '../points.js';
import { getComparisonKey, parseNumberText } from '../text.js';
import { convertUnit } from './units.js';

/** Rounding removes the binary error of a conversion, which could cross a limit such as 100%. */
const STORED_DECIMAL_COUNT = 6;

/** Maps each name that asset accepts to its mapping. The point map outranks the catalog. */
function indexMappings(asset) {
  return new Map([
    ...Object.keys(POINTS[asset.type]).map((point) => [point, { point }]),
    ...asset.pointMap.map((entry) => [getComparisonKey(entry.sourcePoint), entry]),
  ]);
}

/** Returns the lookup table that resolvePoints needs for a site's assets. */
export function indexAssets(assets) {
  return new Map(
    assets.map((asset) => [
      getComparisonKey(asset.serial),
      { asset, mappings: indexMappings(asset) },
    ]),
  );
}

/** Text with a comma is not a number, because "1,234" could mean 1.234 or 1234. */
function parseValue(value) {
  return typeof value === 'string' && !value.includes(',') ? parseNumberText(value) : value;
}

function convertValue(value, unit, { mapping, definition }) {
  if (mapping.valueMap) return mapping.valueMap[value] ?? null;
  if (mapping.sourcePoint) return value * mapping.scale + mapping.offset;
  return definition.kind === 'enumeration' ? value : convertUnit(value, unit, definition.unit);
}

function normalizeValue(value, { isMagnitude, negativeTolerance = 0 }) {
  const roundedValue = round(isMagnitude ? Math.abs(value) : value, STORED_DECIMAL_COUNT);
  return roundedValue <= 0 && roundedValue >= -negativeTolerance ? 0 : roundedValue;
}

function isPlausible(value, { kind, min, max }) {
  return value >= min && value <= max && (kind !== 'enumeration' || Number.isInteger(value));
}

/** Returns {asset, point, value}, or {reason} with a key of REJECTION_REASONS. */
function resolvePoint(source, assetIndex) {
  if (source.assetSerial === '' || source.point === '') return { reason: 'malformed_point' };
  const match = assetIndex.get(getComparisonKey(source.assetSerial));
  if (!match) return { reason: 'unknown_serial' };
  const mapping = match.mappings.get(getComparisonKey(source.point));
  if (!mapping) return { reason: 'unknown_point' };

  const sourceValue = parseValue(source.value);
  if (!Number.isFinite(sourceValue)) return { reason: 'not_a_number' };
  const definition = POINTS[match.asset.type][mapping.point];
  const convertedValue = convertValue(sourceValue, source.unit, { mapping, definition });
  if (convertedValue === null) {
    return { reason: mapping.valueMap ? 'unmapped_value' : 'unknown_unit' };
  }
  const value = normalizeValue(convertedValue, definition);
  if (!isPlausible(value, definition)) return { reason: 'out_of_range' };
  return { asset: match.asset, point: mapping.point, value };
}

/** Returns the entry of rejectedPoints for source, a point as the gateway named it. */
export function createRejection({ assetSerial, point }, reason) {
  return { assetSerial, point, reason };
}

/** Returns {samples: [{asset, assetId, point, value, timeMs, source}], rejectedPoints}. */
export function resolvePoints({ points, timeMs }, assetIndex) {
  const samples = [];
  const rejectedPoints = [];
  for (const source of points) {
    const { asset, point, value, reason } = resolvePoint(source, assetIndex);
    if (reason) rejectedPoints.push(createRejection(source, reason));
    else samples.push({ asset, assetId: asset.id, point, value, timeMs, source });
  }
  return { samples, rejectedPoints };
}
