import { range } from 'es-toolkit';
import { createOnlineSite, sendCommand } from '../../support/commandFixtures.js';
import { createAdmin, createEquippedSite, createSite } from '../../support/fixtures.js';
import { readAuditEntries, readRecord, readRecords } from '../organisationRecords.js';

let admin;

beforeEach(async () => {
  admin = await createAdmin();
});

describe('importSites', () => {
  const ROWS = [
    { code: 'S1', groupName: 'North', lat: -0.2, lng: 36.07 },
    { code: 'S2', groupName: 'NORTH' },
  ];

  test('puts new sites in the one group that it creates for them', async () => {
    await admin.call('importSites', { rows: ROWS });

    const groups = await readRecords(admin, 'groups');
    const sites = await readRecords(admin, 'sites');
    expect(groups).toMatchObject([{ name: 'North' }]);
    expect(sites.map(({ groupId }) => groupId)).toEqual([groups[0].id, groups[0].id]);
  });

  test('stores the valid rows beside a refused one', async () => {
    const result = await admin.call('importSites', {
      rows: [{ code: 'S1' }, null, { code: 's1' }],
    });

    expect(result.errors).toMatchObject([
      { rowIndex: 1, code: 'invalid_value' },
      { rowIndex: 2, code: 'repeated_row' },
    ]);
    expect(await readRecords(admin, 'sites')).toMatchObject([{ code: 'S1' }]);
  });

  test('reports a dry run without writing', async () => {
    const result = await admin.call('importSites', { rows: ROWS, dryRun: true });

    expect(result).toMatchObject({ createdCount: 2, createdGroupNames: ['North'] });
    expect(await readRecords(admin, 'sites')).toEqual([]);
    expect(await readRecords(admin, 'groups')).toEqual([]);
  });

  test('changes nothing when it is repeated', async () => {
    await admin.call('importSites', { rows: ROWS });

    const result = await admin.call('importSites', { rows: ROWS });

    expect(result).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 2 });
    expect(await readRecords(admin, 'sites')).toMatchObject([{ version: 1 }, { version: 1 }]);
  });

  test('updates only the given fields of a known code', async () => {
    const { siteId, ...site } = await createSite(admin);

    await admin.call('importSites', { rows: [{ code: site.code, addressNote: 'Gate 2' }] });

    expect(await readRecord(admin, `sites/${siteId}`)).toMatchObject({
      ...site,
      addressNote: 'Gate 2',
    });
  });

  test('audits the values that it overwrites', async () => {
    await admin.call('importSites', { rows: ROWS });

    await admin.call('importSites', { rows: [{ code: 'S1', groupName: 'South' }] });

    expect(await readAuditEntries(admin, 'importSites')).toMatchObject([
      { targetName: '2 sites', newValues: { createdCount: 2 } },
      { targetName: 'S1', oldValues: { groupName: 'North' }, newValues: { groupName: 'South' } },
    ]);
  });

  test('refuses a default gatewayId that another site holds', async () => {
    await createSite(admin, { gatewayId: 's7' });

    const { errors } = await admin.call('importSites', { rows: [{ code: 'S7' }] });

    expect(errors).toMatchObject([{ field: 'gatewayId', code: 'gateway_id_in_use' }]);
  });

  test('refuses a gatewayId that differs from one in use only by a no-break space', async () => {
    await createSite(admin, { gatewayId: 'GW 7' });

    const rows = [{ code: 'S7', gatewayId: 'GW\u00A07' }];
    const { errors } = await admin.call('importSites', { rows });

    expect(errors).toMatchObject([{ code: 'gateway_id_in_use' }]);
  });

  test('refuses a new gatewayId during an active command', async () => {
    const site = await createOnlineSite(admin);
    await sendCommand(admin, site);

    const rows = [{ code: site.code, gatewayId: 'GW-SPARE' }];
    const { errors } = await admin.call('importSites', { rows });

    expect(errors).toMatchObject([{ field: 'gatewayId', code: 'command_active' }]);
  });

  test('refuses 501 rows', async () => {
    const rows = range(501).map((index) => ({ code: `S-${index}` }));

    await expect(admin.call('importSites', { rows })).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { field: 'rows' },
    });
  });
});

describe('importAssets', () => {
  test('creates assets that telemetry matches at once', async () => {
    const site = await createEquippedSite(admin);
    const rows = [
      { siteCode: site.code, serial: 'BT-1', type: 'battery' },
      { siteCode: site.code, serial: 'DR-1', type: 'door' },
    ];

    await admin.call('importAssets', { rows });

    const { body } = await site.gateway.reportValues({
      'DG-1': { fuel_pct: 80 },
      'BT-1': { soc_pct: 90 },
      'DR-1': { door_open: 0 },
    });
    expect(body).toMatchObject({ acceptedCount: 3, rejectedPoints: [] });
  });

  test('updates only the given fields of a known serial', async () => {
    const site = await createEquippedSite(admin);
    const rows = [{ siteCode: site.code, serial: 'dg-1', tankLitres: 400 }];

    await admin.call('importAssets', { rows });

    expect(await readRecords(admin, 'assets')).toMatchObject([
      { serial: 'DG-1', name: 'Generator 1', ratedValue: 16, tankLitres: 400, version: 2 },
    ]);
  });

  test('reports a dry run without writing', async () => {
    const { code } = await createSite(admin);
    const rows = [{ siteCode: code, serial: 'DR-1', type: 'door' }];

    const result = await admin.call('importAssets', { rows, dryRun: true });

    expect(result.createdCount).toBe(1);
    expect(await readRecords(admin, 'assets')).toEqual([]);
  });
});
