import { listBatteryRows, listGeneratorRows } from '@mastwatch/functions/domain/planning';
import { DAY_MS } from '@mastwatch/functions/domain/time';
import {
  formatAssetAge,
  formatDayCount,
  getHealthBand,
  isRefuellingDue,
  joinSites,
  sortBatteries,
  sortGenerators,
  summarizeFuelByGroup,
} from '../../../helpers/planning/planRows';

const ORGANISATION = { lowFuelPct: 20, lowSohPct: 70, offlineAfterMin: 15 };
const READ_AT = Date.parse('2025-05-02T00:00:00Z');

describe('generator rows', () => {
  const startMs = READ_AT - DAY_MS;
  const plant = {
    ...ORGANISATION,
    nowMs: READ_AT,
    assets: [{ id: 'dg', siteId: 'site1', type: 'generator', tankLitres: 200 }],
    points: { dg: { fuel_pct: { value: 30, ts: READ_AT } } },
    fuelUsage: {
      dg: { startMs, endMs: READ_AT, days: [{ startMs, fuelLitres: 12, runHours: 4 }] },
    },
  };

  test('give the litres to fill and the days left', () => {
    expect(listGeneratorRows(plant)).toMatchObject([{ litresToFill: 140, daysUntilRefuelling: 5 }]);
  });

  test('keep counting down while the site is silent', () => {
    const rows = listGeneratorRows({ ...plant, nowMs: READ_AT + 2 * DAY_MS });

    expect(rows).toMatchObject([{ isStale: true, daysUntilRefuelling: 3 }]);
  });

  test('have no figures without a fuel reading', () => {
    const rows = listGeneratorRows({ ...plant, points: {} });

    expect(rows).toMatchObject([{ fuelPct: null, litresToFill: null, daysUntilRefuelling: null }]);
  });
});

test('a battery row gives its health and the backup time of its site', () => {
  const rows = listBatteryRows({
    ...ORGANISATION,
    nowMs: READ_AT,
    assets: [
      { id: 'bt', type: 'battery', ratedValue: 30, ratedUnit: 'kWh' },
      { id: 'rc', type: 'rectifier' },
    ],
    points: {
      bt: { soh_pct: { value: 80, ts: READ_AT }, soc_pct: { value: 70, ts: READ_AT } },
      rc: { load_power_kw: { value: 3, ts: READ_AT } },
    },
  });

  expect(rows).toMatchObject([{ assetId: 'bt', healthPct: 80, backupHours: 4 }]);
});

test('sorts generators by days left, with a low standby tank at one week', () => {
  const rows = [
    { id: 'unread', fuelPct: null, daysUntilRefuelling: null },
    { id: 'standby', fuelPct: 60, daysUntilRefuelling: null },
    { id: 'later', fuelPct: 40, daysUntilRefuelling: 12 },
    { id: 'lowStandby', fuelPct: 10, daysUntilRefuelling: null },
    { id: 'soon', fuelPct: 50, daysUntilRefuelling: 2 },
  ];

  const ids = sortGenerators(rows, ORGANISATION).map((row) => row.id);

  expect(ids).toEqual(['soon', 'lowStandby', 'later', 'standby', 'unread']);
});

test('sorts a low tank with a long estimate before tanks that last over a week', () => {
  const rows = [
    { id: 'later', fuelPct: 40, daysUntilRefuelling: 12 },
    { id: 'low', fuelPct: 10, daysUntilRefuelling: 60 },
  ];

  expect(sortGenerators(rows, ORGANISATION).map((row) => row.id)).toEqual(['low', 'later']);
});

test.each([
  [{ fuelPct: 50, daysUntilRefuelling: 7.9 }, true],
  [{ fuelPct: 50, daysUntilRefuelling: 8 }, false],
  [{ fuelPct: 19, daysUntilRefuelling: null }, true],
  [{ fuelPct: null, daysUntilRefuelling: null }, false],
])('%j is due in 7 days: %s', (row, expectedIsDue) => {
  expect(isRefuellingDue(row, 7, ORGANISATION)).toBe(expectedIsDue);
});

test('sums the litres to fill by group, without deleted sites', () => {
  const sitesById = new Map([
    ['a', { groupId: 'north' }],
    ['b', { groupId: null }],
  ]);
  const rows = [
    { siteId: 'b', litresToFill: 50 },
    { siteId: 'a', litresToFill: 140 },
    { siteId: 'a', litresToFill: 20 },
    { siteId: 'deleted', litresToFill: 900 },
  ];

  const summaries = summarizeFuelByGroup(
    joinSites(rows, { sitesById, groups: [{ id: 'north', name: 'North' }] }),
  );

  expect(summaries).toMatchObject([
    { groupName: 'North', litresToFill: 160 },
    { groupName: 'Ungrouped', litresToFill: 50 },
  ]);
});

test.each([
  [0.9, '<1'],
  [2.9, '2'],
  [400, '99+'],
  [null, '—'],
])('shows %s days as %s', (dayCount, expectedValue) => {
  expect(formatDayCount(dayCount).value).toBe(expectedValue);
});

test('sorts batteries by health, with unread ones last', () => {
  const rows = sortBatteries([{ healthPct: null }, { healthPct: 90 }, { healthPct: 0 }]);

  expect(rows.map((row) => row.healthPct)).toEqual([0, 90, null]);
});

test.each([
  [69, 'low'],
  [70, 'ageing'],
  [80, 'healthy'],
  [null, 'unknown'],
])('a health of %s is %s', (healthPct, expectedBand) => {
  expect(getHealthBand({ healthPct }, ORGANISATION)).toBe(expectedBand);
});

test.each([
  ['2025-04-20', 'New'],
  ['2024-01-02', '16 months old'],
  ['2020-05-03', '4 years old'],
])('an asset installed on %s is %s on 2 May 2025', (installDate, expectedAge) => {
  expect(formatAssetAge(installDate, '2025-05-02')).toBe(expectedAge);
});
