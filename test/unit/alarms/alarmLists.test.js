import { filterAlarms, NO_ALARM_FILTERS } from '../../../helpers/alarms/alarmFilters';
import { describeAlarmCause, formatAlarmHeadline } from '../../../helpers/alarms/describeAlarm';
import { describeDutyAlert, describeNewAlarms } from '../../../helpers/alarms/describeAlerts';
import {
  listNewAlarms,
  shouldAlertMember,
  sortAlarmsByUrgency,
} from '../../../helpers/alarms/selectAlarms';

const RAISED_AT = Date.parse('2024-05-02T12:54:00Z');
const SITE = { id: 'site', name: 'Menengai Ridge', groupId: 'north', maintenanceLock: null };

function buildAlarm(overrides) {
  return {
    id: 'alarm',
    siteId: 'site',
    siteName: 'Old name',
    type: 'low_fuel',
    severity: 'major',
    value: 19.8,
    isOpen: true,
    raisedAt: RAISED_AT,
    ackBy: null,
    ...overrides,
  };
}

function listIds(alarms) {
  return alarms.map(({ id }) => id);
}

test('sorts by severity, then unacknowledged first, then newest first', () => {
  const alarms = [
    buildAlarm({ id: 'minor', severity: 'minor', raisedAt: 5 }),
    buildAlarm({ id: 'acknowledged', ackBy: 'user', raisedAt: 4 }),
    buildAlarm({ id: 'older', raisedAt: 2 }),
    buildAlarm({ id: 'newer', raisedAt: 3 }),
    buildAlarm({ id: 'critical', severity: 'critical', raisedAt: 1 }),
  ];

  expect(listIds(sortAlarmsByUrgency(alarms))).toEqual([
    'critical',
    'newer',
    'older',
    'acknowledged',
    'minor',
  ]);
});

test.each([
  [{}, ['fuel', 'door']],
  [{ severity: 'minor' }, ['door']],
  [{ type: 'low_fuel' }, ['fuel']],
  [{ groupId: 'north' }, ['fuel']],
  [{ groupId: null }, ['door']],
  [{ groupId: 'north', severity: 'minor' }, []],
])('filters by %j', (filters, expectedIds) => {
  const alarms = [
    buildAlarm({ id: 'fuel' }),
    buildAlarm({ id: 'door', type: 'door_open', severity: 'minor', siteId: 'deleted' }),
  ];

  const matches = filterAlarms(
    alarms,
    { ...NO_ALARM_FILTERS, ...filters },
    new Map([['site', SITE]]),
  );

  expect(listIds(matches)).toEqual(expectedIds);
});

test.each([
  ['alerts for a major alarm in the member’s groups', {}, {}, true],
  ['does not alert for a minor alarm', { severity: 'minor' }, {}, false],
  ['does not alert for an acknowledged alarm', { ackBy: 'user' }, {}, false],
  ['does not alert for another group', {}, { groupId: 'south' }, false],
  ['does not alert for a site under maintenance', {}, { maintenanceLock: {} }, false],
])('%s', (_description, alarmFields, siteFields, expectedResult) => {
  const member = { role: 'operator', groupIds: ['north'] };

  expect(shouldAlertMember(member, buildAlarm(alarmFields), { ...SITE, ...siteFields })).toBe(
    expectedResult,
  );
});

test('counts a raised alarm and a rise in severity as new', () => {
  const previousAlarms = [buildAlarm({ id: 'same' }), buildAlarm({ id: 'escalated' })];
  const alarms = [
    buildAlarm({ id: 'same' }),
    buildAlarm({ id: 'escalated', severity: 'critical' }),
    buildAlarm({ id: 'raised' }),
  ];

  expect(listIds(listNewAlarms(previousAlarms, alarms))).toEqual(['escalated', 'raised']);
});

test('describes 200 new alarms in one banner', () => {
  const alarms = Array.from({ length: 200 }, (_, index) =>
    buildAlarm({ siteId: `site-${index % 100}`, severity: index < 197 ? 'major' : 'critical' }),
  );

  expect(describeNewAlarms(alarms, new Map())).toEqual({
    severity: 'critical',
    title: '200 new alarms at 100 sites',
    message: '3 critical · 197 major',
  });
});

test('has no duty alert while connected with no critical alarm', () => {
  expect(describeDutyAlert({ isConnectionLost: false, criticalCount: 0 })).toBeNull();
});

test.each([
  [{}, SITE, 'Low fuel at Menengai Ridge'],
  [{ isSiteDeleted: true }, null, 'Low fuel at Old name (deleted)'],
  [{ type: 'offline' }, SITE, 'Menengai Ridge went offline'],
])('names the site of an alarm with %j', (alarmFields, site, expectedText) => {
  expect(formatAlarmHeadline(buildAlarm(alarmFields), site)).toBe(expectedText);
});

test.each([
  [{}, 'Raised 15:54 at 19.8% · clears at 25%'],
  [{ isOpen: false }, 'Raised 15:54 at 19.8%'],
  [{ type: 'low_dc_voltage', value: 23.2 }, 'Raised 15:54 at 23.2\u00A0V · clears at 25.5\u00A0V'],
  [{ type: 'door_open', value: 1 }, 'Raised 15:54 · clears when the door closes'],
])('explains an alarm with %j in the organisation’s time zone', (alarmFields, expectedText) => {
  const text = describeAlarmCause(buildAlarm(alarmFields), {
    organisation: { lowFuelPct: 20, lowDcVoltageV: 47 },
    asset: { nominalVoltageV: 24 },
    clock: { nowMs: RAISED_AT, timeZone: 'Africa/Nairobi' },
  });

  expect(text).toBe(expectedText);
});
