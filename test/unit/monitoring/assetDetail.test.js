import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { listAssetDetails } from '../../../helpers/assets/assetDetails';
import { getAssetOverview, summarizeAsset } from '../../../helpers/assets/assetOverview';
import { formatEstimatedHours } from '../../../helpers/assets/formatReadings';
import { buildPlant, normalizeSpaces } from './builders';

function buildOverview(device) {
  const plant = buildPlant(device);
  return getAssetOverview(plant.assets[0], plant, null);
}

describe('getAssetOverview', () => {
  test.each([
    ['generator', { fuel_pct: 18.5 }, { label: 'Fuel', value: '18.5', percent: 18.5 }],
    ['battery', { soc_pct: 64 }, { label: 'Charge', value: '64', percent: 64 }],
    ['rectifier', { load_power_kw: 3 }, { label: 'Load', value: '3.0', percent: 25 }],
    ['grid_meter', { power_kw: 6 }, { label: 'Import', value: '6.0', percent: 50 }],
    ['solar', { power_kw: 9 }, { label: 'Output', value: '9.0', percent: 75 }],
    ['air_con', { temperature_c: 24 }, { label: 'Shelter', value: '24.0', percent: 40 }],
    ['door', { door_open: 1 }, { label: 'Door', value: 'Open', percent: 100 }],
  ])('gives a %s with %j the gauge %j', (type, values, expectedGauge) => {
    expect(buildOverview({ type, values, ratedValue: 12 }).gauge).toMatchObject(expectedGauge);
  });

  test.each(Object.keys(ASSET_TYPES))(
    'shows a dash and no state for a %s without readings',
    (type) => {
      expect(buildOverview({ type })).toMatchObject({
        gauge: { value: '—', percent: null },
        state: null,
      });
    },
  );

  test('leaves the gauge of an unrated asset empty', () => {
    const { gauge } = buildOverview({ type: 'solar', values: { power_kw: 2 } });

    expect(gauge).toMatchObject({ value: '2.0', percent: null });
  });

  test('mutes a stale state', () => {
    const { state } = buildOverview({
      type: 'generator',
      values: { run_state: 1 },
      ageMinutes: 16,
    });

    expect(state).toEqual({ label: 'Running', color: 'textMuted' });
  });
});

describe('formatEstimatedHours', () => {
  test.each([
    [0.52, { value: '31', unit: 'min' }],
    [6.42, { value: '6.4', unit: 'h' }],
    [44.2, { value: '44', unit: 'h' }],
    [null, { value: '—', unit: 'h' }],
  ])('formats %s as %j', (hours, expectedQuantity) => {
    expect(formatEstimatedHours(hours)).toEqual(expectedQuantity);
  });
});

describe('summarizeAsset', () => {
  test.each([
    [0, 'SN-0 · Running'],
    [42, 'SN-0 · 42 min ago'],
  ])('describes readings that are %i minutes old as "%s"', (ageMinutes, expectedDetail) => {
    const plant = buildPlant({
      type: 'generator',
      values: { run_state: 1, fuel_pct: 50 },
      ageMinutes,
    });

    expect(normalizeSpaces(summarizeAsset(plant.assets[0], plant).detail)).toBe(expectedDetail);
  });
});

describe('listAssetDetails', () => {
  test('lists a generator’s nameplate, with a dash for each blank field', () => {
    const details = listAssetDetails({
      type: 'generator',
      make: 'FG Wilson',
      model: '',
      serial: 'DG-1187',
      ratedValue: 16.5,
      ratedUnit: 'kVA',
      tankLitres: null,
      installDate: '2022-03-12',
    });

    expect(normalizeSpaces(details)).toEqual([
      { label: 'Type', value: 'Generator' },
      { label: 'Make', value: 'FG Wilson' },
      { label: 'Model', value: '—' },
      { label: 'Serial', value: 'DG-1187' },
      { label: 'Rated power', value: '16.5 kVA' },
      { label: 'Tank size', value: '—' },
      { label: 'Installed', value: '12 Mar 2022' },
    ]);
  });

  test('gives a door no rating', () => {
    const labels = listAssetDetails({ type: 'door' }).map((detail) => detail.label);

    expect(labels).toEqual(['Type', 'Make', 'Model', 'Serial', 'Installed']);
  });
});
