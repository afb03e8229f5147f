import { summarizeFleet } from '../../../helpers/sites/fleetSummary';
import { formatAlarmTypes } from '../../../helpers/sites/siteAlarms';
import { filterSites, listFilterLabels, NO_FILTERS } from '../../../helpers/sites/siteFilters';
import { sortSites } from '../../../helpers/sites/siteOrder';
import { buildBatterySite, buildSite, listNames } from './builders';

const SITES = [
  buildSite('Bahati', { groupId: 'north', code: 'NK-002', maintenanceLock: { reason: 'Service' } }),
  buildBatterySite('Eburru', 10, {
    status: 'offline',
    alarmCounts: { critical: 1 },
    alarmCountsByType: { offline: 1 },
  }),
  buildBatterySite('Gilgil', 110, {
    gatewayId: 'GW-0042',
    alarmCounts: { minor: 1 },
    alarmCountsByType: { low_soh: 1 },
  }),
  buildSite('Ménengai Ridge', {
    groupId: 'north',
    status: 'alarm',
    alarmCounts: { major: 2 },
    alarmCountsByType: { low_fuel: 2 },
  }),
];

describe('filterSites', () => {
  test.each([
    [{}, ['Bahati', 'Eburru', 'Gilgil', 'Ménengai Ridge']],
    [{ query: ' ridge MENENGAI ' }, ['Ménengai Ridge']],
    [{ query: 'nk-002' }, ['Bahati']],
    [{ query: 'gw-0042' }, ['Gilgil']],
    [{ query: '.*' }, []],
    [{ groupId: 'north' }, ['Bahati', 'Ménengai Ridge']],
    [{ groupId: null }, ['Eburru', 'Gilgil']],
    [{ status: 'offline' }, ['Eburru']],
    [{ status: 'battery' }, ['Gilgil']],
    [{ status: 'maintenance' }, ['Bahati']],
    [{ alarmType: 'low_fuel' }, ['Ménengai Ridge']],
    [{ alarmType: 'critical' }, ['Eburru']],
    [{ alarmType: 'any' }, ['Eburru', 'Gilgil', 'Ménengai Ridge']],
    [{ groupId: 'north', status: 'online' }, ['Bahati']],
  ])('with %j keeps %j', (filters, expectedNames) => {
    expect(listNames(filterSites(SITES, { ...NO_FILTERS, ...filters }))).toEqual(expectedNames);
  });
});

describe('listFilterLabels', () => {
  test('names every active filter', () => {
    const filters = { query: 'hill ', groupId: null, status: 'alarm', alarmType: 'mains_fail' };

    expect(listFilterLabels(filters, [])).toEqual([
      '“hill”',
      'Ungrouped',
      'In alarm',
      'Mains failure',
    ]);
  });

  test('names the filter of a deleted group without its id', () => {
    expect(listFilterLabels({ ...NO_FILTERS, groupId: 'north' }, [])).toEqual(['A deleted group']);
  });
});

describe('formatAlarmTypes', () => {
  test('names each open type except offline', () => {
    const alarmCountsByType = { low_fuel: 2, offline: 1, mains_fail: 1 };

    expect(formatAlarmTypes({ alarmCountsByType })).toBe('Mains failure · Low fuel');
  });
});

describe('sortSites', () => {
  test('sorts by severity, with never connected sites last', () => {
    const sites = [
      buildSite('new', { status: 'offline', lastSeenAt: null }),
      buildSite('healthy'),
      buildSite('minor', { alarmCounts: { minor: 3 } }),
      buildSite('major', { alarmCounts: { major: 2 } }),
      buildSite('critical', { alarmCounts: { critical: 1 } }),
    ];

    expect(listNames(sortSites(sites, 'urgency'))).toEqual([
      'critical',
      'major',
      'minor',
      'healthy',
      'new',
    ]);
  });

  test('ranks a silent site above minor alarms before the sweep has raised its alarm', () => {
    const sites = [
      buildSite('minor', { alarmCounts: { minor: 1 } }),
      buildSite('silent', { status: 'offline' }),
    ];

    expect(listNames(sortSites(sites, 'urgency'))).toEqual(['silent', 'minor']);
  });

  test('sorts sites of one severity by backup time, then by name', () => {
    const sites = [
      buildSite('A'),
      buildSite('B'),
      buildBatterySite('C', 200),
      buildBatterySite('D', 30),
    ];

    expect(listNames(sortSites(sites, 'urgency'))).toEqual(['D', 'C', 'A', 'B']);
  });

  test('sorts by backup time whatever the severity, with missing estimates last', () => {
    const sites = [
      buildBatterySite('A', null),
      buildBatterySite('B', 200, { alarmCounts: { critical: 1 } }),
      buildBatterySite('C', 30),
    ];

    expect(listNames(sortSites(sites, 'backup'))).toEqual(['C', 'B', 'A']);
  });

  test('sorts by consumed energy, with sites that have no figures last', () => {
    const totalsBySiteId = new Map([
      ['B', { consumedKwh: 0 }],
      ['C', { consumedKwh: 40 }],
    ]);

    const sites = sortSites(
      [buildSite('A'), buildSite('B'), buildSite('C')],
      'energy',
      totalsBySiteId,
    );

    expect(listNames(sites)).toEqual(['C', 'B', 'A']);
  });
});

describe('summarizeFleet', () => {
  test('counts each site under one status', () => {
    expect(summarizeFleet(SITES)).toMatchObject({
      siteCount: 4,
      statusCounts: { online: 2, alarm: 1, offline: 1 },
    });
  });

  test('counts alarms, not sites', () => {
    expect(summarizeFleet(SITES)).toMatchObject({
      alarmCounts: { critical: 1, major: 2, minor: 1 },
      lowFuelCount: 2,
      lowHealthCount: 1,
    });
  });

  test('separates the sites on battery from those that went offline on it', () => {
    expect(summarizeFleet(SITES)).toMatchObject({
      batterySites: [{ name: 'Gilgil' }],
      offlineOnBatteryCount: 1,
    });
  });
});
