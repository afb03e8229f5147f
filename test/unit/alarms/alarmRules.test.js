import { getAlarmThreshold } from '@mastwatch/functions/domain/alarms/alarmTypes';
import {
  applyThresholds,
  updateOfflineAlarm,
} from '@mastwatch/functions/domain/telemetry/monitoringState';
import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { buildMessage, createSiteModel, getTimeAfter, START_MS } from '../telemetry/siteModel.js';

describe.each`
  type                       | serial    | point              | limit  | raising | holding | clearing | severity
  ${'low_fuel'}              | ${'DG-1'} | ${'fuel_pct'}      | ${20}  | ${19.9} | ${24.9} | ${25}    | ${'major'}
  ${'low_soh'}               | ${'BT-1'} | ${'soh_pct'}       | ${70}  | ${69.9} | ${71.9} | ${72}    | ${'minor'}
  ${'mains_fail'}            | ${'GM-1'} | ${'voltage_v'}     | ${80}  | ${79.9} | ${89.9} | ${90}    | ${'major'}
  ${'high_temp'}             | ${'RC-1'} | ${'temperature_c'} | ${45}  | ${45.1} | ${42.1} | ${42}    | ${'major'}
  ${'high_temp'}             | ${'BT-1'} | ${'temperature_c'} | ${45}  | ${45.1} | ${42.1} | ${42}    | ${'major'}
  ${'high_temp'}             | ${'AC-1'} | ${'temperature_c'} | ${45}  | ${45.1} | ${42.1} | ${42}    | ${'major'}
  ${'low_dc_voltage'}        | ${'RC-1'} | ${'dc_voltage_v'}  | ${-47} | ${46.9} | ${48.9} | ${49}    | ${'critical'}
  ${'door_open'}             | ${'DR-1'} | ${'door_open'}     | ${0}   | ${1}    | ${1}    | ${0}     | ${'minor'}
  ${'generator_fault'}       | ${'DG-1'} | ${'run_state'}     | ${3}   | ${4}    | ${4}    | ${2}     | ${'critical'}
  ${'generator_not_in_auto'} | ${'DG-1'} | ${'control_mode'}  | ${0}   | ${1}    | ${1}    | ${0}     | ${'minor'}
`('$type on $serial', ({ type, serial, point, limit, raising, holding, clearing, severity }) => {
  function listAlarmsAfter(values) {
    const site = createSiteModel();
    site.postSeries(serial, point, values);
    return site.listAlarms();
  }

  test(`is not raised at ${limit}`, () => {
    expect(listAlarmsAfter([limit])).toEqual([]);
  });

  test(`is raised at ${raising}`, () => {
    expect(listAlarmsAfter([raising])).toMatchObject([
      { type, assetId: serial, severity, value: raising },
    ]);
  });

  test(`stays open at ${holding}`, () => {
    expect(listAlarmsAfter([raising, holding])).toMatchObject([{ clearedAt: null }]);
  });

  test(`clears at ${clearing}`, () => {
    expect(listAlarmsAfter([raising, clearing])).toMatchObject([{ clearedAt: getTimeAfter(5) }]);
  });
});

test('clears at exactly the clear level of a decimal threshold', () => {
  const site = createSiteModel({ thresholds: { highTempC: 33.3 } });

  site.postSeries('AC-1', 'temperature_c', [34, 30.3]);

  expect(site.listAlarms()).toMatchObject([{ clearedAt: getTimeAfter(5) }]);
});

test('dates an alarm from a buffer by its samples', () => {
  const site = createSiteModel();

  site.postBody([
    buildMessage({ 'DR-1': { door_open: 1 } }, getTimeAfter(-90)),
    buildMessage({ 'DR-1': { door_open: 0 } }, getTimeAfter(-60)),
  ]);

  expect(site.listAlarms()).toMatchObject([
    { raisedAt: getTimeAfter(-90), clearedAt: getTimeAfter(-60) },
  ]);
});

test.each([
  ['a 53 V battery as a mains failure', { 'BT-1': { voltage_v: 53 } }],
  ['an air conditioner fault as a generator fault', { 'AC-1': { run_state: 4 } }],
  ['hot coolant as high temperature', { 'DG-1': { coolant_temperature_c: 90 } }],
])('does not report %s', (_description, values) => {
  const site = createSiteModel();

  site.postValues(values);

  expect(site.listAlarms()).toEqual([]);
});

test.each([
  ['DG-1', 'fuel_pct'],
  ['BT-1', 'soh_pct'],
])('clears the alarm of %s %s at 100 when its threshold is 99', (serial, point) => {
  const site = createSiteModel({ thresholds: { lowFuelPct: 99, lowSohPct: 99 } });

  site.postSeries(serial, point, [98, 100]);

  expect(site.listAlarms()).toMatchObject([{ clearedAt: getTimeAfter(5) }]);
});

test('halves the low DC threshold on a 24 V plant', () => {
  const site = createSiteModel({ assetOverrides: { 'RC-1': { nominalVoltageV: 24 } } });

  site.postSeries('RC-1', 'dc_voltage_v', [27, 23.5, 23.4]);

  expect(site.listAlarms()).toMatchObject([{ value: 23.4 }]);
});

describe('low_fuel severity', () => {
  test.each([
    ['is major at half the threshold', [10], { severity: 'major' }],
    ['is critical under half the threshold', [9.9], { severity: 'critical', escalatedAt: null }],
    ['rises on the open alarm', [15, 9], { severity: 'critical', escalatedAt: getTimeAfter(5) }],
    ['does not fall while the alarm is open', [9, 15], { severity: 'critical' }],
  ])('%s', (_description, values, expectedAlarm) => {
    const site = createSiteModel();

    site.postSeries('DG-1', 'fuel_pct', values);

    expect(site.listAlarms()).toMatchObject([expectedAlarm]);
  });
});

describe('mains_fail', () => {
  test('is raised once while mains flaps each second', () => {
    const site = createSiteModel();

    site.postSeries('GM-1', 'voltage_v', [0, 230, 0, 230, 0, 230], SECOND_MS);

    expect(site.listAlarms()).toMatchObject([{ type: 'mains_fail', clearedAt: null }]);
  });

  test('clears 60 s after the last failed sample, not the first', () => {
    const site = createSiteModel();

    site.postSeries('GM-1', 'voltage_v', [0, 0, 230, 230], 30 * SECOND_MS);

    expect(site.listAlarms()).toMatchObject([{ clearedAt: START_MS + 90 * SECOND_MS }]);
  });
});

describe('fuel_loss', () => {
  function postFuelLevels(levels, otherValues) {
    const site = createSiteModel();
    levels.forEach((level, index) =>
      site.postValues({ 'DG-1': { fuel_pct: level, ...otherValues } }, getTimeAfter(index * 5)),
    );
    return site;
  }

  test('is raised with the litres lost on the third low sample of a stopped engine', () => {
    const site = postFuelLevels([80, 70, 70, 70], { run_state: 0 });

    expect(site.listAlarms()).toMatchObject([
      { type: 'fuel_loss', severity: 'major', value: 20, raisedAt: getTimeAfter(15) },
    ]);
  });

  test('stays open after a refill', () => {
    const site = postFuelLevels([80, 70, 70, 70, 95, 95], { run_state: 0 });

    expect(site.listAlarms()).toMatchObject([{ type: 'fuel_loss', clearedAt: null }]);
  });

  test('is never raised without a run_state', () => {
    expect(postFuelLevels([80, 70, 70, 70]).listAlarms()).toEqual([]);
  });

  test('is not raised by an outlier, which opens and clears one low_fuel alarm', () => {
    const site = postFuelLevels([80, 0, 80], { run_state: 0 });

    expect(site.listAlarms()).toMatchObject([{ type: 'low_fuel', clearedAt: getTimeAfter(10) }]);
  });
});

describe('offline', () => {
  function createSilentSite(minuteCount, values = {}) {
    const site = createSiteModel();
    site.postValues(values);
    site.updateState(updateOfflineAlarm, getTimeAfter(minuteCount));
    return site;
  }

  test('is not raised after exactly 15 minutes', () => {
    expect(createSilentSite(15).listAlarms()).toEqual([]);
  });

  test('is dated 15 minutes after the last message', () => {
    expect(createSilentSite(16).listAlarms()).toMatchObject([
      { type: 'offline', assetId: null, severity: 'major', raisedAt: getTimeAfter(15) },
    ]);
  });

  test('is dated in whole milliseconds, which its document id needs', () => {
    const site = createSiteModel({ thresholds: { offlineAfterMin: 1.23456 } });
    site.postValues({});

    site.updateState(updateOfflineAlarm, getTimeAfter(2));

    expect(site.listAlarms()).toMatchObject([{ raisedAt: START_MS + 74_074 }]);
  });

  test('is critical for a site last seen on battery', () => {
    const site = createSilentSite(16, { 'BT-1': { power_kw: -3 } });

    expect(site.listAlarms()).toMatchObject([{ severity: 'critical' }]);
  });

  test('outranks an open alarm in the status', () => {
    const site = createSilentSite(16, { 'DG-1': { fuel_pct: 5 } });

    expect(site.state.summary).toMatchObject({ status: 'offline', lastSeenAt: START_MS });
  });

  test('clears on the next message, even a repeat of the last one', () => {
    const site = createSilentSite(16);

    site.postBody(buildMessage({}, START_MS), getTimeAfter(20));

    expect(site.listAlarms()).toMatchObject([{ clearedAt: getTimeAfter(20) }]);
  });
});

describe('a changed threshold', () => {
  function changeThresholds(site, thresholds, minuteCount) {
    Object.assign(site.organisation, thresholds);
    site.updateState(applyThresholds, getTimeAfter(minuteCount));
  }

  test.each([
    ['raises an alarm', 25, 30, { severity: 'major', raisedAt: getTimeAfter(3) }],
    ['escalates an alarm', 15, 40, { severity: 'critical', escalatedAt: getTimeAfter(3) }],
    ['clears an alarm', 18, 10, { clearedAt: getTimeAfter(3) }],
    ['keeps an alarm inside the new hysteresis band', 18, 15, { clearedAt: null }],
  ])('%s from the stored reading', (_description, fuelPct, lowFuelPct, expectedAlarm) => {
    const site = createSiteModel();
    site.postValues({ 'DG-1': { fuel_pct: fuelPct } });

    changeThresholds(site, { lowFuelPct }, 3);

    expect(site.listAlarms()).toMatchObject([expectedAlarm]);
  });

  test('clears offline when the silence is within the new offlineAfterMin', () => {
    const site = createSiteModel();
    site.postValues({});
    site.updateState(updateOfflineAlarm, getTimeAfter(16));

    changeThresholds(site, { offlineAfterMin: 60 }, 17);

    expect(site.state.summary.status).toBe('online');
  });

  test('does not clear mains_fail without a new sample', () => {
    const site = createSiteModel();
    site.postSeries('GM-1', 'voltage_v', [0, 230], SECOND_MS);

    changeThresholds(site, { lowFuelPct: 30 }, 3);

    expect(site.listOpenAlarms()).toMatchObject([{ type: 'mains_fail' }]);
  });
});

test.each([
  ['fuel_pct', { type: 'low_fuel', value: 30 }],
  ['run_state', null],
  ['power_kw', null],
])('gives the chart threshold of a generator’s %s as %j', (point, expectedThreshold) => {
  const threshold = getAlarmThreshold({
    asset: { type: 'generator' },
    point,
    organisation: { lowFuelPct: 30 },
  });

  expect(threshold).toEqual(expectedThreshold);
});
