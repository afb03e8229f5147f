import { HOUR_MS } from '@mastwatch/functions/domain/time';
import { getPlantSummary } from '../../../helpers/sites/plantSummary';
import { buildPowerFlow, formatPowerFlow } from '../../../helpers/sites/powerFlow';
import { layOutPowerFlow } from '../../../helpers/sites/powerFlowLayout';
import { listSiteTiles } from '../../../helpers/sites/siteTiles';
import { buildPlant, CLOCK, normalizeSpaces, NOW_MS } from './builders';

function buildBattery(ratedValue, values) {
  return { type: 'battery', ratedValue, ratedUnit: 'kWh', values };
}

function buildFlow(...devices) {
  return normalizeSpaces(buildPowerFlow(getPlantSummary(buildPlant(...devices))));
}

function buildTiles(devices, alarms = []) {
  const plant = buildPlant(...devices);
  const context = { plant, readings: { points: plant.points }, alarms, clock: CLOCK };
  return normalizeSpaces(listSiteTiles(getPlantSummary(plant), context));
}

const THREE_BANKS = [
  buildBattery(40, { soc_pct: 70, soh_pct: 100, power_kw: -1 }),
  buildBattery(40, { soc_pct: 70, soh_pct: 50, power_kw: -1 }),
  buildBattery(20, { soc_pct: 20, soh_pct: 90, power_kw: -0.5 }),
];

describe('getPlantSummary', () => {
  test('weights the charge of several banks by their capacity', () => {
    expect(getPlantSummary(buildPlant(...THREE_BANKS)).battery.charge.value).toBe(60);
  });

  test('averages the charge when a bank has no rating', () => {
    const plant = buildPlant(
      buildBattery(40, { soc_pct: 80 }),
      buildBattery(null, { soc_pct: 20 }),
    );

    expect(getPlantSummary(plant).battery.charge.value).toBe(50);
  });

  test('leaves a silent generator out of the output', () => {
    const plant = buildPlant(
      { type: 'generator', values: { power_kw: 5 } },
      { type: 'generator', values: { power_kw: 9 }, ageMinutes: 60 },
    );

    expect(getPlantSummary(plant).generator.power.value).toBe(5);
  });
});

describe('buildPowerFlow', () => {
  test('is null for a site without power equipment', () => {
    expect(buildFlow({ type: 'door' })).toBeNull();
  });

  test('has no mains node at an off-grid site', () => {
    expect(buildFlow({ type: 'generator' }, { type: 'solar' }).sources).toMatchObject([
      { id: 'generator' },
      { id: 'solar' },
    ]);
  });

  test.each([
    ['grid_meter', { voltage_v: 231, power_kw: 4 }, { value: '4.0 kW', direction: 'toBus' }],
    ['grid_meter', { voltage_v: 231 }, { value: 'Present', direction: 'toBus' }],
    [
      'grid_meter',
      { voltage_v: 0, power_kw: 4 },
      { value: 'Failed', direction: null, hasFault: true },
    ],
    ['generator', { run_state: 0, power_kw: 0 }, { value: 'Stopped', direction: null }],
    ['generator', { run_state: 0, power_kw: 5 }, { value: 'Stopped', direction: null }],
    ['generator', { run_state: 1 }, { value: 'Running', direction: 'toBus' }],
    ['generator', { power_kw: 5 }, { value: '5.0 kW', direction: 'toBus' }],
    ['generator', { run_state: 4 }, { value: 'Fault', hasFault: true }],
    ['solar', { power_kw: 0.02 }, { value: '0.0 kW', direction: null }],
    ['solar', {}, { value: '—', direction: null }],
  ])('draws a %s with %j as %j', (type, values, expectedNode) => {
    expect(buildFlow({ type, values }).sources[0]).toMatchObject(expectedNode);
  });

  test('counts the faulty ones of several generators', () => {
    const flow = buildFlow(
      { type: 'generator', values: { run_state: 4 } },
      { type: 'generator', values: { run_state: 0 } },
    );

    expect(flow.sources[0].value).toBe('1 in fault');
  });

  test('shows the output of a generator without a run state beside a stopped one', () => {
    const flow = buildFlow(
      { type: 'generator', values: { run_state: 0 } },
      { type: 'generator', values: { power_kw: 5 } },
    );

    expect(flow.sources[0]).toMatchObject({ value: '5.0 kW', direction: 'toBus' });
  });

  test('shows the running one of two generators', () => {
    const flow = buildFlow(
      { type: 'generator', values: { run_state: 4, power_kw: 0 } },
      { type: 'generator', values: { run_state: 1, power_kw: 5.2 } },
    );

    expect(flow.sources[0]).toMatchObject({
      label: '2 generators',
      value: '5.2 kW',
      direction: 'toBus',
    });
  });

  test.each([
    [2.4, { label: 'Charging 2.4 kW', direction: 'fromBus' }],
    [-2.4, { label: 'Discharging 2.4 kW', direction: 'toBus' }],
    [0, { label: 'Battery', direction: null }],
  ])('draws battery power of %d kW as %j', (powerKw, expectedNode) => {
    expect(buildFlow(buildBattery(30, { power_kw: powerKw })).consumers[0]).toMatchObject(
      expectedNode,
    );
  });

  test('ignores a stale power beside a fresh state', () => {
    const plant = buildPlant({ type: 'generator', values: { run_state: 1 } });
    plant.points.a0.power_kw = { value: 9, ts: NOW_MS - HOUR_MS };

    expect(buildPowerFlow(getPlantSummary(plant)).sources[0]).toMatchObject({
      value: 'Running',
      isStale: false,
    });
  });

  test('tells a screen reader which figures are stale', () => {
    const flow = buildFlow(
      { type: 'solar', values: { power_kw: 2 }, ageMinutes: 16 },
      { type: 'rectifier', values: { dc_voltage_v: 53.6 } },
    );

    expect(formatPowerFlow(flow)).toBe(
      'Power flow. Solar: 2.0 kW (out of date). DC bus: 53.6 V. Site load: —',
    );
  });
});

describe('layOutPowerFlow', () => {
  test('centres a single source above the bus', () => {
    const { nodes } = layOutPowerFlow(buildFlow({ type: 'solar' }), 300);

    expect(nodes[0]).toMatchObject({ position: { left: 125, top: 0 }, path: 'M150 50V76' });
  });
});

describe('listSiteTiles', () => {
  test('has one tile per generator and one for all banks', () => {
    const tiles = buildTiles([
      ...THREE_BANKS,
      { type: 'generator', name: 'Generator 1' },
      { type: 'generator', name: 'Generator 2' },
      { type: 'grid_meter' },
      { type: 'rectifier' },
      { type: 'solar' },
    ]);

    expect(tiles.map((tile) => tile.title)).toEqual([
      '3 batteries',
      'Generator 1 fuel',
      'Generator 2 fuel',
      'AC mains',
      'DC bus',
      'Site load',
      'Solar',
    ]);
  });

  test('shows the lowest health and the backup time of all banks', () => {
    const [tile] = buildTiles([
      ...THREE_BANKS,
      { type: 'rectifier', values: { load_power_kw: 2.5 } },
    ]);

    expect(tile.details).toEqual(['Lowest health 50%', '12 h backup']);
  });

  test('shows a missing reading as a dash', () => {
    expect(buildTiles([{ type: 'solar' }])).toMatchObject([
      { value: '—', percent: null, details: ['Not reported'] },
    ]);
  });

  test('shows a stale reading with its age', () => {
    const tiles = buildTiles([{ type: 'generator', values: { fuel_pct: 40 }, ageMinutes: 42 }]);

    expect(tiles).toMatchObject([{ value: '40.0', isStale: true, details: ['As of 42 min ago'] }]);
  });

  test('does not present a stale run state as current beside a fresh fuel level', () => {
    const plant = buildPlant({ type: 'generator', values: { fuel_pct: 40 } });
    plant.points.a0.run_state = { value: 1, ts: NOW_MS - HOUR_MS };

    const [tile] = listSiteTiles(getPlantSummary(plant), {
      plant,
      readings: null,
      alarms: [],
      clock: CLOCK,
    });

    expect(tile.details).toEqual([]);
  });

  test('says when the mains failed', () => {
    const alarm = {
      type: 'mains_fail',
      assetId: 'a0',
      severity: 'major',
      raisedAt: NOW_MS - HOUR_MS,
    };

    const [tile] = buildTiles([{ type: 'grid_meter', values: { voltage_v: 0 } }], [alarm]);

    expect(tile.details).toEqual(['Failed at 14:00']);
  });

  test('marks only the generator that has the alarm', () => {
    const alarm = { type: 'low_fuel', assetId: 'a1', severity: 'critical' };

    const tiles = buildTiles([{ type: 'generator' }, { type: 'generator' }], [alarm]);

    expect(tiles.map((tile) => tile.severity)).toEqual([null, 'critical']);
  });
});
