import { describeAuditAction } from '../../../helpers/accounts/auditActions';
import { describeAuditTarget, listAuditValues } from '../../../helpers/accounts/auditValues';

const GROUPS = [{ id: 'north', name: 'North' }];

function listValues(entry) {
  return listAuditValues({ oldValues: null, newValues: null, ...entry }, GROUPS);
}

test.each([
  ['Site added', { action: 'saveSite', oldValues: null }],
  ['Site edited', { action: 'saveSite', oldValues: { lat: 1 } }],
  ['Maintenance lock lifted', { action: 'setMaintenanceLock', newValues: { reason: null } }],
  ['Command refused', { action: 'sendCommand', refusalReason: 'site_offline' }],
  ['Change made', { action: 'addedInLaterVersion' }],
])('gives the title "%s" to %j', (expectedTitle, entry) => {
  expect(describeAuditAction(entry).title).toBe(expectedTitle);
});

test.each([
  [{ role: 'admin' }, 'Administrator'],
  [{ lowFuelPct: 25 }, '25%'],
  [{ timeZone: 'America/Los_Angeles' }, 'America / Los Angeles'],
  [{ groupIds: ['north', 'deleted'] }, 'North, Deleted group'],
  [{ groupName: null }, 'Ungrouped'],
  [{ lat: 0 }, '0'],
  [{ type: 'grid_meter' }, 'Grid meter'],
  [{ installDate: '2024-05-02' }, '2 May 2024'],
  [{ commands: ['start', 'set_auto_mode'] }, 'Start generator, Set generator to auto'],
  [{ parameters: { setpointC: 24 } }, '24\u00A0°C'],
  [{ acceptedWarnings: ['door_open'] }, 'A door is open.'],
  [
    { pointMap: [{ sourcePoint: 'FL', point: 'fuel_pct', scale: 0.1, offset: -2 }] },
    'Fuel level from FL × 0.1 − 2',
  ],
  [
    { pointMap: [{ sourcePoint: 'ST', point: 'run_state', valueMap: { 0: 0, 8: 1 } }] },
    'State from ST (0 = Stopped, 8 = Running)',
  ],
])('shows %j as "%s"', (newValues, expectedText) => {
  expect(listValues({ newValues })).toMatchObject([{ text: expectedText }]);
});

test('shows a cleared value with its old one', () => {
  expect(listValues({ oldValues: { lat: -0.2 }, newValues: { lat: null } })).toEqual([
    { label: 'Latitude', text: 'None', oldText: '−0.2' },
  ]);
});

test('omits ids and empty values', () => {
  const newValues = { commandId: 'c1', alarmIds: ['a1'], parameters: {}, note: '', commands: [] };

  expect(listValues({ newValues })).toEqual([]);
});

test('says why a command was refused', () => {
  expect(listValues({ refusalReason: 'maintenance_lock' })).toMatchObject([
    { text: 'The site was under maintenance' },
  ]);
});

test("names a command's action, asset and site", () => {
  const entry = { targetName: 'Generator 1', newValues: { action: 'start' } };

  expect(describeAuditTarget(entry, { name: 'Menengai Ridge' })).toBe(
    'Start generator · Generator 1 · Menengai Ridge',
  );
});
