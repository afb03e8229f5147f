import { createSiteModel, getTimeAfter, START_MS } from './siteModel.js';

function listReasons(response) {
  return response.rejectedPoints.map(({ reason }) => reason);
}

describe('accepted points', () => {
  test('stores a reading with the field names of the specification', () => {
    const site = createSiteModel();

    site.postPoints([{ assetSerial: 'DG-1', point: 'fuel_pct', value: 18.5, unit: '%' }]);

    expect(site.getReading('DG-1', 'fuel_pct')).toEqual({
      assetId: 'DG-1',
      point: 'fuel_pct',
      value: 18.5,
      unit: '%',
      ts: START_MS,
    });
  });

  test.each([
    ['GM-1', 'power_kw', 3400, 'W', 3.4],
    ['GM-1', 'power_kw', 3.4, ' KW ', 3.4],
    ['GM-1', 'power_kw', 3.4, null, 3.4],
    ['GM-1', 'power_kw', 3.4, '', 3.4],
    ['GM-1', 'energy_kwh', 120500, 'Wh', 120.5],
    ['GM-1', 'energy_kwh', 1.0005, 'MWh', 1000.5],
    ['BT-1', 'temperature_c', 113, '°F', 45],
    ['BT-1', 'temperature_c', 113, 'degF', 45],
    ['BT-1', 'temperature_c', -5, 'C', -5],
    ['BT-1', 'temperature_c', 25, '℃', 25],
    ['BT-1', 'soc_pct', 90, '％', 90],
    ['DG-1', 'fuel_pct', ' 18.5 ', '%', 18.5],
    ['DG-1', 'fuel_pct', 0, '%', 0],
    ['DG-1', 'run_state', '3', 'state', 3],
    ['RC-1', 'dc_voltage_v', -53.5, 'V', 53.5],
    ['BT-1', 'voltage_v', -53.5, 'VDC', 53.5],
    ['BT-1', 'power_kw', -0.3, 'kW', -0.3],
    ['PV-1', 'power_kw', -0.3, 'kW', 0],
  ])('stores %s %s of %p %p as %p', (assetSerial, point, value, unit, expectedValue) => {
    const site = createSiteModel();

    site.postPoints([{ assetSerial, point, value, unit }]);

    expect(site.getReading(assetSerial, point).value).toBe(expectedValue);
  });

  test('matches the serial and the point name whatever their letter case and outer spaces', () => {
    const site = createSiteModel();

    site.postPoints([{ assetSerial: ' dg-1 ', point: 'FUEL_PCT ', value: 50 }]);

    expect(site.getReading('DG-1', 'fuel_pct').value).toBe(50);
  });

  test('matches a serial that is sent as a number', () => {
    const site = createSiteModel({ assetOverrides: { 'DG-1': { serial: '1187' } } });

    const response = site.postPoints([{ assetSerial: 1187, point: 'fuel_pct', value: 50 }]);

    expect(response.acceptedCount).toBe(1);
  });

  test('counts 0.5 kWh when a meter changes from 120 kWh to 120500 Wh', () => {
    const site = createSiteModel();
    const counter = { assetSerial: 'GM-1', point: 'energy_kwh' };

    site.postPoints([{ ...counter, value: 120, unit: 'kWh' }]);
    site.postPoints([{ ...counter, value: 120500, unit: 'Wh' }], getTimeAfter(5));

    expect(site.sumEnergy('generatedKwh')).toBe(0.5);
  });
});

describe('rejected points', () => {
  test.each([
    ['malformed_point', null],
    ['malformed_point', { point: 'fuel_pct', value: 50 }],
    ['malformed_point', { assetSerial: 'DG-1', point: ['fuel_pct'], value: 50 }],
    ['unknown_serial', { assetSerial: 'DG-9', point: 'fuel_pct', value: 50 }],
    ['unknown_serial', { assetSerial: '__proto__', point: 'fuel_pct', value: 50 }],
    ['unknown_point', { assetSerial: 'DG-1', point: 'soc_pct', value: 50 }],
    ['unknown_point', { assetSerial: 'DG-1', point: 'constructor', value: 50 }],
    ['not_a_number', { assetSerial: 'DG-1', point: 'fuel_pct' }],
    ['not_a_number', { assetSerial: 'DG-1', point: 'fuel_pct', value: [] }],
    ['not_a_number', { assetSerial: 'DG-1', point: 'fuel_pct', value: '0x10' }],
    ['not_a_number', { assetSerial: 'DG-1', point: 'fuel_pct', value: '1e999' }],
    ['not_a_number', { assetSerial: 'DG-1', point: 'energy_kwh', value: '1,234' }],
    ['not_a_number', { assetSerial: 'DR-1', point: 'door_open', value: false }],
    ['unknown_unit', { assetSerial: 'DG-1', point: 'fuel_pct', value: 50, unit: 'L' }],
    ['unknown_unit', { assetSerial: 'DG-1', point: 'energy_kwh', value: 50, unit: 'mWh' }],
    ['unknown_unit', { assetSerial: 'DG-1', point: 'power_kw', value: 5, unit: 0 }],
    ['out_of_range', { assetSerial: 'DG-1', point: 'fuel_pct', value: -1 }],
    ['out_of_range', { assetSerial: 'DG-1', point: 'run_state', value: 1.5 }],
    ['out_of_range', { assetSerial: 'PV-1', point: 'power_kw', value: -4 }],
  ])('gives %s for %j and keeps the rest of the message', (expectedReason, badPoint) => {
    const goodPoint = { assetSerial: 'BT-1', point: 'soc_pct', value: 90 };

    const response = createSiteModel().postPoints([badPoint, goodPoint]);

    expect(response).toMatchObject({
      acceptedCount: 1,
      rejectedPoints: [{ reason: expectedReason }],
    });
  });

  test('never reads null, blank or a word as an empty tank', () => {
    const site = createSiteModel();

    const responses = site.postSeries('DG-1', 'fuel_pct', [80, null, '', 'unavailable', 80]);

    expect(responses.flatMap(listReasons)).toEqual([
      'not_a_number',
      'not_a_number',
      'not_a_number',
    ]);
    expect(site.listAlarms()).toEqual([]);
  });

  describe('sentinel values', () => {
    const sentinelValues = {
      'BT-1': { temperature_c: 2147483647, soh_pct: 90 },
      'DG-1': { fuel_pct: 65535 },
    };

    test('are not stored', () => {
      const site = createSiteModel();

      site.postValues(sentinelValues);

      expect(site.state.points).toEqual({
        'BT-1': { soh_pct: expect.objectContaining({ value: 90 }) },
      });
    });

    test('neither open nor clear an alarm', () => {
      const site = createSiteModel();
      site.postValues({ 'DG-1': { fuel_pct: 15 } });

      site.postValues(sentinelValues, getTimeAfter(5));

      expect(site.listAlarms()).toMatchObject([{ type: 'low_fuel', clearedAt: null }]);
    });
  });

  test('keeps only the latest rejection of a point for the gateway screen', () => {
    const site = createSiteModel();

    site.postSeries('DG-1', 'fuel_pct', [null, 200, 50]);

    expect(site.state.rejectedPoints).toEqual([
      {
        assetSerial: 'DG-1',
        point: 'fuel_pct',
        reason: 'out_of_range',
        receivedAt: getTimeAfter(5),
      },
    ]);
  });

  test('keeps at most 10 rejections', () => {
    const site = createSiteModel();
    const points = Array.from({ length: 50 }, (_, index) => ({
      assetSerial: 'DG-1',
      point: `register_${index}`,
      value: 1,
    }));

    site.postPoints(points);

    expect(site.state.rejectedPoints).toHaveLength(10);
  });

  test('drops a rejection after a day', () => {
    const site = createSiteModel();
    site.postValues({ 'DG-1': { fuel_pct: null } });

    site.postValues({ 'DG-1': { fuel_pct: 50 } }, getTimeAfter(24 * 60));

    expect(site.state.rejectedPoints).toEqual([]);
  });

  test('counts a message with several unknown serials as one unmatched message', () => {
    const site = createSiteModel();

    site.postValues({ 'XX-1': { fuel_pct: 50 }, 'XX-2': { fuel_pct: 50 } });

    expect(site.unmatchedMessages).toEqual([{ gatewayId: 'GW-1', assetSerials: ['XX-1', 'XX-2'] }]);
  });
});

describe('point maps', () => {
  const pointMap = [
    { sourcePoint: 'Tank.Level', point: 'fuel_pct', scale: 0.1, offset: 0 },
    { sourcePoint: 'ECT', point: 'coolant_temperature_c', scale: 0.5, offset: -40 },
    { sourcePoint: 'power_kw', point: 'power_kw', scale: 0.001, offset: 0 },
    { sourcePoint: 'EngSt', point: 'run_state', valueMap: { 2: 0, 8: 1 } },
  ];
  const createMappedSite = () => createSiteModel({ assetOverrides: { 'DG-1': { pointMap } } });

  test.each([
    ['scales a value', { point: 'tank.level', value: 187 }, 'fuel_pct', 18.7],
    ['adds the offset after scaling', { point: 'ECT', value: 250 }, 'coolant_temperature_c', 85],
    ['ignores the unit', { point: 'power_kw', value: 9000, unit: 'W' }, 'power_kw', 9],
    ['translates a state', { point: 'EngSt', value: 8 }, 'run_state', 1],
    ['translates a state to index 0', { point: 'EngSt', value: '2' }, 'run_state', 0],
    ['lets other catalog names through', { point: 'run_hours', value: 12 }, 'run_hours', 12],
  ])('%s', (_description, source, point, expectedValue) => {
    const site = createMappedSite();

    site.postPoints([{ assetSerial: 'DG-1', ...source }]);

    expect(site.getReading('DG-1', point).value).toBe(expectedValue);
  });

  test('rejects a state that the value map does not list', () => {
    const response = createMappedSite().postValues({ 'DG-1': { EngSt: 1 } });

    expect(listReasons(response)).toEqual(['unmapped_value']);
  });

  test('checks the plausible range after scaling', () => {
    const response = createMappedSite().postValues({ 'DG-1': { 'Tank.Level': 1001 } });

    expect(listReasons(response)).toEqual(['out_of_range']);
  });

  test('does not apply to another asset of the same type', () => {
    const response = createMappedSite().postValues({ 'DG-2': { 'Tank.Level': 187 } });

    expect(listReasons(response)).toEqual(['unknown_point']);
  });
});
