import { removeAsset } from '@mastwatch/functions/domain/telemetry/monitoringState';
import { createSiteModel, getTimeAfter, START_MS } from './siteModel.js';

/** 30 kWh × 100% health × (chargePct − 20%) at 3 kW: 6 minutes for each point of charge. */
function buildBatteryValues(chargePct, loadKw = 3) {
  return {
    'BT-1': { soc_pct: chargePct, soh_pct: 100, power_kw: -3 },
    'RC-1': { load_power_kw: loadKw },
  };
}

describe('status', () => {
  test.each([
    ['online', 'a message with no points', {}],
    ['online', 'a minor alarm', { 'DR-1': { door_open: 1 } }],
    ['alarm', 'a major alarm', { 'DG-1': { fuel_pct: 18.5 } }],
    ['alarm', 'a critical alarm', { 'DG-1': { run_state: 4 } }],
  ])('is %s after %s', (expectedStatus, _description, values) => {
    const site = createSiteModel();

    site.postValues(values);

    expect(site.state.summary.status).toBe(expectedStatus);
  });

  test('counts open alarms by severity and by type', () => {
    const site = createSiteModel();

    site.postValues({
      'DG-1': { fuel_pct: 15 },
      'DG-2': { fuel_pct: 5 },
      'DR-1': { door_open: 1 },
    });

    expect(site.state.summary.alarmCounts).toEqual({ critical: 1, major: 1, minor: 1 });
    expect(site.state.summary.alarmCountsByType).toEqual({ low_fuel: 2, door_open: 1 });
  });

  test('leaves the summary unchanged after a routine message', () => {
    const site = createSiteModel();
    site.postValues({ 'GM-1': { voltage_v: 230 } });
    const firstSummary = site.state.summary;

    site.postValues({ 'GM-1': { voltage_v: 233 } }, getTimeAfter(5));

    expect(site.state.summary).toEqual(firstSummary);
  });
});

describe('power source', () => {
  const solar = { 'PV-1': { power_kw: 2 } };
  const battery = { ...solar, 'BT-1': { power_kw: -1 } };
  const generator = { ...battery, 'DG-1': { run_state: 0 }, 'DG-2': { run_state: 1 } };

  test.each([
    ['grid', { ...generator, 'GM-1': { voltage_v: 230 } }],
    ['generator', { ...generator, 'GM-1': { voltage_v: 0 } }],
    ['battery', battery],
    ['solar', solar],
    ['unknown', { 'PV-1': { power_kw: 0 } }],
  ])('is %s when that is the first that holds', (expectedSource, values) => {
    const site = createSiteModel();

    site.postValues(values);

    expect(site.state.summary.powerSource).toBe(expectedSource);
  });

  test('ignores a mains reading that has gone stale', () => {
    const site = createSiteModel();
    site.postValues({ 'GM-1': { voltage_v: 230 } });

    site.postValues(battery, getTimeAfter(16));

    expect(site.state.powerSource).toBe('battery');
  });

  test('records the time of the last change', () => {
    const site = createSiteModel();

    site.postSeries('DG-1', 'run_state', [0, 1, 1]);

    expect(site.state.powerSourceChangedAt).toBe(getTimeAfter(5));
  });
});

describe('backupEndsAt', () => {
  test('is when the batteries reach their reserve', () => {
    const site = createSiteModel();

    site.postValues(buildBatteryValues(60));

    expect(site.state.summary.backupEndsAt).toBe(getTimeAfter(240));
  });

  test.each([
    ['stays when the estimate moves by 9 minutes', 3, 240],
    ['is rewritten when the estimate moves by 10 minutes', 2, 230],
  ])('%s', (_description, minuteCount, expectedMinuteCount) => {
    const site = createSiteModel();
    site.postValues(buildBatteryValues(60));

    site.postValues(buildBatteryValues(58), getTimeAfter(minuteCount));

    expect(site.state.summary.backupEndsAt).toBe(getTimeAfter(expectedMinuteCount));
  });

  test('is null once mains returns', () => {
    const site = createSiteModel();
    site.postValues(buildBatteryValues(60));

    site.postValues({ 'GM-1': { voltage_v: 230 } }, getTimeAfter(5));

    expect(site.state.summary.backupEndsAt).toBeNull();
  });

  test('is null without a load reading', () => {
    const site = createSiteModel();

    site.postValues({ 'BT-1': buildBatteryValues(60)['BT-1'] });

    expect(site.state.summary.backupEndsAt).toBeNull();
  });

  test('is at most a year away under a load near zero', () => {
    const site = createSiteModel();

    site.postValues(buildBatteryValues(60, 0.000001));

    expect(site.state.summary.backupEndsAt).toBe(Date.parse('2025-05-02T08:00:00Z'));
  });
});

describe('removing an asset', () => {
  let site;

  beforeEach(() => {
    site = createSiteModel();
    site.postValues({ 'DG-1': { run_state: 1, fuel_pct: 15, energy_kwh: 100 } });

    site.updateState((state, context) => removeAsset(state, 'DG-1', context), START_MS);
  });

  test('drops its readings', () => {
    expect(site.state.points).toEqual({});
  });

  test('drops its meters', () => {
    expect(site.state.energyState).toEqual({});
  });

  test('derives the status and power source without it', () => {
    expect(site.state.summary).toMatchObject({ status: 'online', powerSource: 'unknown' });
  });
});
