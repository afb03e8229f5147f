import { summarizePlans } from '@mastwatch/functions/domain/imports/plans';
import {
  listNewGroupNames,
  planSiteImport,
} from '@mastwatch/functions/domain/imports/planSiteImport';

const SITE_VALUES = {
  code: 'NK-014',
  name: 'Menengai Ridge',
  groupId: 'north',
  lat: -0.2,
  lng: 36.07,
  addressNote: 'Gate 2',
  gatewayId: 'GW-42',
};
const RECORDS = {
  sites: [{ id: 'site1', ...SITE_VALUES }],
  groups: [{ id: 'north', name: 'North' }],
};

const planRows = (...rows) => planSiteImport(rows, RECORDS);
const planRow = (row) => planRows(row)[0];

test('defaults the name and gatewayId of a new site to its code', () => {
  expect(planRow({ code: 'NK-015', name: '' })).toMatchObject({
    outcome: 'created',
    values: { name: 'NK-015', gatewayId: 'NK-015', groupId: null, lat: null, addressNote: '' },
  });
});

test('leaves the absent fields of a known code alone', () => {
  const plan = planRow({ code: 'NK-014', name: 'Menengai Crater' });

  expect(plan.outcome).toBe('updated');
  expect(plan.values).toEqual({ ...SITE_VALUES, name: 'Menengai Crater' });
});

test('finds no change in a row that differs only in letter case and outer spaces', () => {
  expect(planRow({ code: ' nk-014 ', groupName: 'NORTH ' }).outcome).toBe('unchanged');
});

test('keeps the stored name and gatewayId when their cells are blank', () => {
  expect(planRow({ code: 'NK-014', name: null, gatewayId: ' ' }).outcome).toBe('unchanged');
});

test('clears the optional fields whose cells are blank', () => {
  const plan = planRow({ code: 'NK-014', lat: null, lng: null, addressNote: '', groupName: '' });

  expect(plan.values).toMatchObject({ lat: null, lng: null, addressNote: '', groupId: null });
});

test('reads the group name Ungrouped as no group', () => {
  expect(planRow({ code: 'NK-014', groupName: 'ungrouped' })).toMatchObject({
    values: { groupId: null },
    newGroupName: null,
  });
});

test('ignores a groupId in a row', () => {
  expect(planRow({ code: 'NK-015', groupId: 'other' }).values.groupId).toBeNull();
});

test('lists each missing group once', () => {
  const plans = planRows({ code: 'S1', groupName: 'South' }, { code: 'S2', groupName: 'SOUTH' });

  expect(listNewGroupNames(plans)).toEqual(['South']);
});

test('lists no group for a refused row', () => {
  expect(listNewGroupNames(planRows({ code: 'S1', groupName: 'South', lat: 95 }))).toEqual([]);
});

test('refuses a repeated code after its first row', () => {
  expect(planRows({ code: 'S1' }, { code: 's1' })).toMatchObject([
    { outcome: 'created' },
    { outcome: 'refused', error: { code: 'repeated_row', field: 'code', firstRowIndex: 0 } },
  ]);
});

test('refuses the gatewayId of a stored site', () => {
  expect(planRow({ code: 'S1', gatewayId: 'gw-42' }).error).toMatchObject({
    code: 'gateway_id_in_use',
    userMessage: 'Gateway ID gw-42 already belongs to site NK-014.',
  });
});

test('refuses the gatewayId of an earlier row', () => {
  const plans = planRows({ code: 'S1', gatewayId: 'S2' }, { code: 'S2' });

  expect(plans[1].error.code).toBe('gateway_id_in_use');
});

test.each([[null], ['NK-014'], [{}], [{ code: 14 }]])('refuses the malformed row %j', (row) => {
  expect(planRow(row).error.code).toBe('invalid_value');
});

test('reports a refused row by index, in both wordings', () => {
  const plans = planRows({ code: 'S1' }, { code: 'S2', lat: 'north', lng: 36 });

  expect(summarizePlans(plans).errors).toEqual([
    {
      rowIndex: 1,
      field: 'lat',
      code: 'invalid_value',
      message: 'lat must be in [-90, 90], got "north"',
      userMessage: 'Latitude must be between −90 and 90.',
    },
  ]);
});
