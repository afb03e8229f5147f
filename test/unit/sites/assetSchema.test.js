import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { assetSchema } from '@mastwatch/functions/domain/schemas/asset';
import { validateInput } from '@mastwatch/functions/domain/schemas/validate';
import { buildAssetData } from '../../support/fixtures.js';

const FUEL_ENTRY = { sourcePoint: 'FuelLevel', point: 'fuel_pct', scale: 0.1, offset: 0 };
const STATE_ENTRY = { sourcePoint: 'EngineState', point: 'run_state', valueMap: { 0: 0, 8: 1 } };

const validateAsset = (overrides) => validateInput(assetSchema, buildAssetData(overrides));

test.each(Object.keys(ASSET_TYPES))(
  'leaves a parsed %s unchanged when it is parsed again',
  (type) => {
    const asset = assetSchema.parse(buildAssetData({ type }));

    expect(assetSchema.parse(asset)).toEqual(asset);
  },
);

test.each([
  [{ type: 'toString' }, 'type'],
  [{ serial: ' ' }, 'serial'],
  [{ installDate: '2023-02-29' }, 'installDate'],
  [{ ratedValue: -1 }, 'ratedValue'],
  [{ ratedUnit: 'Ah' }, 'ratedUnit'],
  [{ type: 'battery', ratedUnit: '' }, 'ratedUnit'],
  [{ type: 'battery', nominalVoltageV: 12 }, 'nominalVoltageV'],
  [{ commands: ['unlock'] }, 'commands'],
])('refuses %j at the field %s', (overrides, field) => {
  expect(validateAsset(overrides).error.field).toBe(field);
});

test('defaults the nominal voltage of a battery to 48 V', () => {
  expect(validateAsset({ type: 'battery' }).data.nominalVoltageV).toBe(48);
});

test('empties the fields that a door does not have', () => {
  const fields = { ratedValue: 5, ratedUnit: 'kW', tankLitres: 200, nominalVoltageV: 48 };

  expect(validateAsset({ type: 'door', ...fields }).data).toMatchObject({
    ratedValue: null,
    ratedUnit: '',
    tankLitres: null,
    nominalVoltageV: null,
  });
});

test('stores each command once, in the order of the catalog', () => {
  const { data } = validateAsset({ commands: ['stop', 'start', 'stop'] });

  expect(data.commands).toEqual(['start', 'stop']);
});

describe('pointMap', () => {
  test('keeps scaled and enumerated entries', () => {
    const { data } = validateAsset({ pointMap: [FUEL_ENTRY, STATE_ENTRY] });

    expect(data.pointMap).toEqual([FUEL_ENTRY, STATE_ENTRY]);
  });

  test('defaults scale to 1 and offset to 0', () => {
    const { data } = validateAsset({ pointMap: [{ sourcePoint: 'Fuel', point: 'fuel_pct' }] });

    expect(data.pointMap).toEqual([
      { sourcePoint: 'Fuel', point: 'fuel_pct', scale: 1, offset: 0 },
    ]);
  });

  test.each([
    [{ ...FUEL_ENTRY, point: 'soc_pct' }, 'point'],
    [{ ...FUEL_ENTRY, point: 'constructor' }, 'point'],
    [{ ...FUEL_ENTRY, scale: 0 }, 'scale'],
    [{ ...FUEL_ENTRY, valueMap: { 1: 1 } }, 'valueMap'],
    [{ ...STATE_ENTRY, valueMap: { 8: 5 } }, 'valueMap'],
    [{ ...STATE_ENTRY, valueMap: { 8: 0.5 } }, 'valueMap'],
    [{ ...STATE_ENTRY, valueMap: JSON.parse('{"__proto__": 1}') }, 'valueMap'],
    [{ ...STATE_ENTRY, valueMap: { 8: 'length' } }, 'valueMap'],
    [{ sourcePoint: 'EngineState', point: 'run_state', scale: 2 }, 'scale'],
  ])('refuses the entry %j at its %s', (entry, field) => {
    expect(validateAsset({ pointMap: [entry] }).error.field).toBe(`pointMap.0.${field}`);
  });

  test('maps each state to itself when an enumerated point is only renamed', () => {
    const pointMap = [{ sourcePoint: 'DI1', point: 'door_open' }];

    expect(validateAsset({ type: 'door', pointMap }).data.pointMap).toEqual([
      { sourcePoint: 'DI1', point: 'door_open', valueMap: { 0: 0, 1: 1 } },
    ]);
  });

  test('refuses a sourcePoint that repeats in another letter case', () => {
    const pointMap = [FUEL_ENTRY, { ...STATE_ENTRY, sourcePoint: 'FUELLEVEL' }];

    expect(validateAsset({ pointMap }).error.field).toBe('pointMap.1.sourcePoint');
  });

  test('refuses two sources for one point', () => {
    const pointMap = [FUEL_ENTRY, { ...FUEL_ENTRY, sourcePoint: 'Tank' }];

    expect(validateAsset({ pointMap }).error.field).toBe('pointMap.1.point');
  });
});
