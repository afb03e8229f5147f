import { planAssetImport } from '@mastwatch/functions/domain/imports/planAssetImport';
import { summarizePlans } from '@mastwatch/functions/domain/imports/plans';
import { range } from 'es-toolkit';

const ASSET_VALUES = {
  siteId: 'site1',
  type: 'generator',
  name: 'Generator 1',
  serial: 'DG-1',
  make: 'Perkins',
  model: '404D',
  installDate: '2022-03-12',
  ratedValue: 16,
  ratedUnit: 'kW',
  tankLitres: 200,
  nominalVoltageV: null,
  commands: ['start'],
  pointMap: [{ sourcePoint: 'Fuel', point: 'fuel_pct', scale: 0.1, offset: 0 }],
};
const RECORDS = {
  sites: [
    { id: 'site1', code: 'S1' },
    { id: 'site2', code: 'S2' },
  ],
  assets: [{ id: 'asset1', ...ASSET_VALUES }],
};

const planRows = (...rows) => planAssetImport(rows, RECORDS);
const planRow = (row) => planRows(row)[0];

test('names a new asset after its serial and allows no commands', () => {
  expect(planRow({ siteCode: 's2', serial: 'DR-1', type: 'door' })).toMatchObject({
    outcome: 'created',
    values: { siteId: 'site2', name: 'DR-1', commands: [] },
  });
});

test('leaves the absent fields of a known serial alone', () => {
  const plan = planRow({ siteCode: 'S1', serial: ' dg-1', tankLitres: 400 });

  expect(plan.outcome).toBe('updated');
  expect(plan.values).toEqual({ ...ASSET_VALUES, tankLitres: 400 });
});

test('finds no change in a row that repeats the stored asset', () => {
  expect(planRow({ ...ASSET_VALUES, siteCode: 'S1' }).outcome).toBe('unchanged');
});

test('creates an asset whose serial is known only at another site', () => {
  expect(planRow({ siteCode: 'S2', serial: 'DG-1', type: 'generator' }).outcome).toBe('created');
});

test.each([
  [{ siteCode: 'S9', serial: 'DG-1', type: 'generator' }, 'unknown_site', 'siteCode'],
  [{ siteCode: 'S1', serial: 'DG-1', type: 'solar' }, 'type_change', 'type'],
  [{ siteCode: 'S1', serial: 'DG-2' }, 'invalid_value', 'type'],
  [{ siteCode: 'S1', serial: '' }, 'invalid_value', 'serial'],
])('refuses %j with %s at the field %s', (row, code, field) => {
  expect(planRow(row).error).toMatchObject({ code, field });
});

test('refuses a repeated site and serial after its first row', () => {
  const row = { siteCode: 'S2', serial: 'PV-1', type: 'solar' };

  expect(planRows(row, { ...row, serial: 'pv-1' })).toMatchObject([
    { outcome: 'created' },
    { error: { code: 'repeated_row', firstRowIndex: 0 } },
  ]);
});

test('refuses the row that would be the 41st asset of a site', () => {
  const rows = range(40).map((index) => ({ siteCode: 'S1', serial: `DR-${index}`, type: 'door' }));

  expect(summarizePlans(planRows(...rows))).toMatchObject({
    createdCount: 39,
    errors: [{ rowIndex: 39, code: 'asset_limit' }],
  });
});
