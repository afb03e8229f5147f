import { ACTIONS } from '@mastwatch/functions/domain/commands/actions';
import { POINTS, RUN_STATE } from '@mastwatch/functions/domain/points';
import { HOUR_MS } from '@mastwatch/functions/domain/time';
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import {
  advancePlant,
  getPlantValues,
  installAssets,
  operatePlant,
} from '../../../dev/simulator/plant.js';
import { buildPlant } from './plantFixtures.js';

const ALL_TYPES = Object.keys(POINTS);
const MAINS_FAILURE = { incidentTypes: ['mains_failure'] };

function advanceHours(plant, hours) {
  return advancePlant(plant, plant.timeMs + hours * HOUR_MS);
}

function getValuesAfter(plant, hours) {
  return getPlantValues(advanceHours(plant, hours));
}

function runAction(plant, action) {
  const assetSerial = ACTIONS[action].assetType;
  return operatePlant(plant, { assetSerial, action, parameters: { setpointC: 30 } });
}

describe('any plant, after any incidents and commands', () => {
  const plantValues = fc
    .record({
      types: fc.subarray(ALL_TYPES.filter((type) => type !== 'rectifier')),
      incidentTypes: fc.subarray([
        'mains_failure',
        'generator_fault',
        'air_con_fault',
        'fuel_theft',
      ]),
      steps: fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(1000))),
    })
    .map(({ types, incidentTypes, steps }) => {
      let plant = buildPlant(['rectifier', ...types], { incidentTypes });
      for (const [action, minutes] of steps) {
        plant = advanceHours(runAction(plant, action).plant, minutes / 60);
      }
      return getPlantValues(plant);
    });

  test('supplies exactly the load and the battery charge', () => {
    const property = fc.property(plantValues, (values) => {
      const getPowerKw = (type) => values[type]?.power_kw ?? 0;
      const suppliedKw =
        0.95 * (getPowerKw('grid_meter') + getPowerKw('generator')) + getPowerKw('solar');

      expect(suppliedKw).toBeCloseTo(values.rectifier.load_power_kw + getPowerKw('battery'), 2);
    });

    fc.assert(property, { seed: 1 });
  });

  test('reports every point of the catalog inside its plausible range', () => {
    const property = fc.property(plantValues, (values) => {
      const implausiblePoints = Object.keys(values).flatMap((type) =>
        Object.entries(POINTS[type]).filter(
          ([point, { min, max }]) => !(values[type][point] >= min && values[type][point] <= max),
        ),
      );

      expect(implausiblePoints).toEqual([]);
    });

    fc.assert(property, { seed: 2 });
  });
});

test.each([
  ['grid_meter', 'energy_kwh', (values) => values.power_kw, ALL_TYPES],
  ['solar', 'energy_kwh', (values) => values.power_kw, ALL_TYPES],
  ['rectifier', 'load_energy_kwh', (values) => values.load_power_kw, ALL_TYPES],
  ['generator', 'energy_kwh', (values) => values.power_kw, ['generator', 'battery']],
  [
    'battery',
    'discharge_energy_kwh',
    (values) => Math.max(-values.power_kw, 0),
    ['generator', 'battery'],
  ],
])(
  '%s %s rises by the integral of its power over a day',
  (type, counterPoint, getPowerKw, types) => {
    let plant = buildPlant(types);
    let expectedKwh = getPlantValues(plant)[type][counterPoint];

    for (let stepIndex = 0; stepIndex < 96; stepIndex += 1) {
      expectedKwh += getPowerKw(getPlantValues(plant)[type]) * 0.25;
      plant = advanceHours(plant, 0.25);
    }

    expect(getPlantValues(plant)[type][counterPoint]).toBeCloseTo(expectedKwh, 1);
  },
);

test('solar produces only between sunrise and sunset', () => {
  const plant = buildPlant(ALL_TYPES);

  const productiveHours = [0, 5, 7, 12, 17, 19].filter(
    (hour) => getValuesAfter(plant, hour).solar.power_kw > 0,
  );

  expect(productiveHours).toEqual([7, 12, 17]);
});

test('the battery carries the load when mains fails', () => {
  const { battery, rectifier } = getPlantValues(buildPlant(ALL_TYPES, MAINS_FAILURE));

  expect(battery.power_kw).toBe(-rectifier.load_power_kw);
});

test('the battery loses as much charge as it delivers', () => {
  const states = { battery: { healthPct: 80, dischargeKwh: 0 } };

  const { battery } = getValuesAfter(buildPlant(['battery'], { states }), 3);

  expect(((100 - battery.soc_pct) / 100) * 24).toBeCloseTo(battery.discharge_energy_kwh, 2);
});

test('a generator in auto starts during a long mains failure', () => {
  const { generator } = getValuesAfter(buildPlant(ALL_TYPES, MAINS_FAILURE), 4);

  expect(generator.run_state).toBe(RUN_STATE.running);
});

test('a generator in auto stops when mains returns', () => {
  const plant = advanceHours(buildPlant(ALL_TYPES, MAINS_FAILURE), 4);

  const { generator } = getValuesAfter({ ...plant, incidents: [] }, 1);

  expect(generator.run_state).toBe(RUN_STATE.stopped);
});

test('a running generator takes the fuel that it burns from its tank', () => {
  const states = { generator: { fuelPct: 80, fuelUsedLitres: 0, energyKwh: 0 } };
  const { plant } = runAction(buildPlant(['generator'], { states }), 'start');

  const { generator } = getValuesAfter(plant, 5);

  const expectedLitres = 5 * 0.64 + 0.27 * generator.energy_kwh;
  expect(generator.fuel_used_l).toBeCloseTo(expectedLitres, 2);
  expect(generator.fuel_pct).toBeCloseTo(80 - expectedLitres / 2, 2);
});

test('a stopped generator keeps its fuel', () => {
  const { generator } = getValuesAfter(buildPlant(ALL_TYPES), 24);

  expect(generator.fuel_pct).toBe(80);
});

test('answers each action of the catalog with its resultState', () => {
  const plant = buildPlant(ALL_TYPES);

  const resultStates = mapValues(ACTIONS, (_, action) => runAction(plant, action).resultState);

  expect(resultStates).toEqual({
    start: 'running',
    stop: 'stopped',
    set_auto_mode: 'auto',
    start_test: 'testing',
    stop_test: 'idle',
    boost_charge: 'boost',
    float_charge: 'float',
    turn_on: 'running',
    turn_off: 'stopped',
    set_temperature: '30',
    unlock: 'unlocked',
    lock: 'locked',
  });
});

test.each([
  [['start'], { generator: { run_state: 1, control_mode: 1 } }],
  [['start', 'stop'], { generator: { run_state: 3, power_kw: 0 } }],
  [['start', 'set_auto_mode'], { generator: { control_mode: 0 } }],
  [['start_test'], { grid_meter: { power_kw: 0 }, battery: { voltage_v: 51 } }],
  [['start_test', 'stop_test'], { battery: { power_kw: 0 } }],
  [['boost_charge'], { rectifier: { dc_voltage_v: 56.4 } }],
  [['boost_charge', 'float_charge'], { rectifier: { dc_voltage_v: 53.5 } }],
  [['turn_off'], { air_con: { run_state: 0 } }],
  [['turn_off', 'turn_on'], { air_con: { run_state: 1 } }],
  [['set_temperature'], { air_con: { setpoint_c: 30 } }],
  [['unlock'], { door: { locked: 0 } }],
  [['unlock', 'lock'], { door: { locked: 1 } }],
])('%j shows in the readings at once', (actions, expectedValues) => {
  let plant = buildPlant(ALL_TYPES);

  for (const action of actions) plant = runAction(plant, action).plant;

  expect(getPlantValues(plant)).toMatchObject(expectedValues);
});

test('a generator with an empty tank refuses to start', () => {
  const plant = buildPlant(['generator'], { states: { generator: { fuelPct: 0 } } });

  expect(runAction(plant, 'start').error).toBe('The fuel tank is empty.');
});

test('installing another asset keeps the state of the existing devices', () => {
  const plant = buildPlant(['generator'], { states: { generator: { fuelPct: 42 } } });
  const assets = [
    { type: 'generator', serial: 'generator' },
    { type: 'door', serial: 'door' },
  ];

  const values = getPlantValues(installAssets(plant, assets));

  expect(values).toMatchObject({ generator: { fuel_pct: 42 }, door: { locked: 1 } });
});
