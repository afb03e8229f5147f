import { ACTIONS } from '@mastwatch/functions/domain/commands/actions';
import { listWarnings } from '@mastwatch/functions/domain/commands/warnings';
import { mapValues, pickBy } from 'es-toolkit';

const NOW_MS = 3_600_000;

const HEALTHY_VALUES = {
  generator: { run_state: 0, fuel_pct: 60 },
  grid_meter: { voltage_v: 230 },
  battery: { soc_pct: 90 },
  door: { door_open: 0 },
  air_con: { temperature_c: 25 },
};

function createStaleReading(value) {
  return { value, ts: NOW_MS - 16 * 60_000 };
}

/** overrides replaces the values of an asset type in a healthy site; null removes the asset. */
function listWarningsFor(action, overrides = {}, alarmCountsByType = {}) {
  const valuesByType = pickBy({ ...HEALTHY_VALUES, ...overrides }, (values) => values !== null);
  const assets = Object.keys(valuesByType).map((type) => ({ id: type, type }));
  const points = mapValues(valuesByType, (values) =>
    mapValues(values, (value) => (typeof value === 'number' ? { value, ts: NOW_MS } : value)),
  );
  return listWarnings({
    action,
    asset: assets.find(({ type }) => type === ACTIONS[action].assetType),
    site: { alarmCountsByType },
    plant: { assets, points, nowMs: NOW_MS, offlineAfterMin: 15 },
  });
}

test.each(['start', 'stop', 'set_auto_mode', 'start_test', 'turn_off', 'unlock'])(
  'gives %s no warning at a healthy site',
  (action) => {
    expect(listWarningsFor(action)).toEqual([]);
  },
);

describe.each(['stop', 'start_test'])('%s', (action) => {
  test('warns when mains has failed', () => {
    expect(listWarningsFor(action, { grid_meter: { voltage_v: 0 } })).toEqual([
      'mains_unavailable',
    ]);
  });

  test('warns when the site has no grid meter', () => {
    expect(listWarningsFor(action, { grid_meter: null })).toEqual(['mains_unavailable']);
  });

  test('does not trust a stale reading of mains', () => {
    const overrides = { grid_meter: { voltage_v: createStaleReading(230) } };

    expect(listWarningsFor(action, overrides)).toEqual(['readings_stale', 'mains_unavailable']);
  });

  test.each([
    [49.9, ['battery_low']],
    [50, []],
  ])('with the battery at %d%% gives %j', (chargePct, expectedWarnings) => {
    expect(listWarningsFor(action, { battery: { soc_pct: chargePct } })).toEqual(expectedWarnings);
  });
});

describe.each(['start', 'set_auto_mode'])('%s', (action) => {
  test('warns while a door is open', () => {
    expect(listWarningsFor(action, { door: { door_open: 1 } })).toEqual(['door_open']);
  });

  test('still warns about a door that was last seen open', () => {
    const overrides = { door: { door_open: createStaleReading(1) } };

    expect(listWarningsFor(action, overrides)).toEqual(['readings_stale', 'door_open']);
  });

  test.each([
    [4.9, ['fuel_critical']],
    [5, []],
  ])('with fuel at %d%% gives %j', (fuelPct, expectedWarnings) => {
    expect(listWarningsFor(action, { generator: { fuel_pct: fuelPct } })).toEqual(expectedWarnings);
  });
});

test('warns before turn_off while a high_temp alarm is open', () => {
  expect(listWarningsFor('turn_off', {}, { high_temp: 1 })).toEqual(['high_temp']);
});

test('warns when the asset has never reported', () => {
  expect(listWarningsFor('unlock', { door: {} })).toEqual(['readings_stale']);
});

test('does not read a missing fuel level as an empty tank', () => {
  expect(listWarningsFor('start', { generator: { run_state: 0 } })).toEqual([]);
});

test('ignores a stale reading that the action does not depend on', () => {
  expect(listWarningsFor('start', { battery: { soc_pct: createStaleReading(10) } })).toEqual([]);
});
