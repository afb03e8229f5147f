/** fast-check generators of telemetry bodies, for assets with the serials of SERIALS_BY_TYPE. */
import { POINTS } from '@mastwatch/functions/domain/points';
import fc from 'fast-check';

const SERIALS_BY_TYPE = {
  generator: 'DG-1',
  battery: 'BT-1',
  rectifier: 'RC-1',
  grid_meter: 'GM-1',
  solar: 'PV-1',
  air_con: 'AC-1',
  door: 'DR-1',
};

/** Values up to 100 cross every alarm threshold; the others reach the ends of the range. */
const validPointArbitrary = fc.oneof(
  ...Object.entries(POINTS).flatMap(([assetType, definitions]) =>
    Object.entries(definitions).map(([point, { min, max }]) =>
      fc.record({
        assetSerial: fc.constant(SERIALS_BY_TYPE[assetType]),
        point: fc.constant(point),
        value: fc.oneof(
          {
            arbitrary: fc.integer({ min: Math.max(min, -10), max: Math.min(max, 100) }),
            weight: 5,
          },
          fc.constantFrom(min, max),
        ),
      }),
    ),
  ),
);

const jsonArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom('__proto__', 'constructor', 'a/b.c', '\ud800', 'W', '°F', 1e-9, { toString: 1 }),
);

/** Replaces one of fields with any JSON value. */
function corruptField(recordArbitrary, fields) {
  return fc
    .tuple(recordArbitrary, fc.constantFrom(...fields), jsonArbitrary)
    .map(([record, field, value]) => ({ ...record, [field]: value }));
}

export const pointsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: validPointArbitrary, weight: 10 },
    {
      arbitrary: corruptField(validPointArbitrary, ['assetSerial', 'point', 'value', 'unit']),
      weight: 3,
    },
    jsonArbitrary,
  ),
  { maxLength: 30, size: 'max' },
);

/** Any JSON body. Most are valid enough to reach the rules, with times from year 0 to 9999. */
export function createBodyArbitrary({ gatewayId, nowMs }) {
  const timeArbitrary = fc.oneof(
    fc.integer({ min: nowMs - 3_600_000, max: nowMs + 600_000 }),
    fc.integer({ min: Date.parse('0000-01-01T00:00Z'), max: Date.parse('9999-12-31T00:00Z') }),
  );
  const messageArbitrary = fc.record({
    gatewayId: fc.constant(gatewayId),
    ts: timeArbitrary.map((timeMs) => new Date(timeMs).toISOString()),
    points: pointsArbitrary,
  });
  return fc.oneof(
    { arbitrary: fc.array(messageArbitrary, { maxLength: 5 }), weight: 3 },
    messageArbitrary,
    corruptField(messageArbitrary, ['gatewayId', 'ts', 'points']),
    jsonArbitrary,
  );
}
