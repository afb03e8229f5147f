import { range } from 'es-toolkit';
import { createOnlineSite, sendCommand } from '../../support/commandFixtures.js';
import { buildAssetData, createAdmin, createAsset, createSite } from '../../support/fixtures.js';
import { readAuditEntries, readRecord } from '../organisationRecords.js';
import { readSiteCollection } from '../telemetry/siteDocuments.js';
import { listOutcomes } from './listOutcomes.js';

let admin;

function editGenerator({ siteId, assetIds }, overrides) {
  const data = buildAssetData({
    siteId,
    assetId: assetIds.generator,
    serial: 'DG-1',
    ...overrides,
  });
  return admin.call('saveAsset', data);
}

beforeAll(async () => {
  admin = await createAdmin();
});

describe('saveAsset', () => {
  test('stores every field', async () => {
    const { siteId } = await createSite(admin);

    const { assetId, ...data } = await createAsset(admin, {
      siteId,
      make: 'Perkins',
      model: '404D',
      installDate: '2022-03-12',
      pointMap: [{ sourcePoint: 'Engine.State', point: 'run_state', valueMap: { '-1.5': 4 } }],
    });

    expect(await readRecord(admin, `assets/${assetId}`)).toMatchObject(data);
  });

  test('creates one asset from two concurrent saves of one serial', async () => {
    const { siteId } = await createSite(admin);

    const outcomes = await listOutcomes([
      createAsset(admin, { siteId, serial: 'DG-7' }),
      createAsset(admin, { siteId, serial: ' dg-7 ' }),
    ]);

    expect(outcomes).toEqual(['already-exists', 'ok']);
  });

  test('refuses the 41st asset of a site', async () => {
    const { siteId, code } = await createSite(admin);
    const rows = range(40).map((index) => ({ siteCode: code, serial: `D${index}`, type: 'door' }));
    await admin.call('importAssets', { rows });

    await expect(createAsset(admin, { siteId })).rejects.toMatchObject({
      details: { reason: 'asset_limit' },
    });
  });

  test('refuses to move an asset to another site', async () => {
    const asset = await createAsset(admin, { siteId: (await createSite(admin)).siteId });
    const { siteId } = await createSite(admin);

    await expect(admin.call('saveAsset', { ...asset, siteId })).rejects.toMatchObject({
      details: { field: 'siteId' },
    });
  });

  test('refuses a save from an outdated copy', async () => {
    const asset = await createAsset(admin, { siteId: (await createSite(admin)).siteId });
    await admin.call('saveAsset', { ...asset, tankLitres: 300 });

    const save = admin.call('saveAsset', { ...asset, name: 'Standby', expectedVersion: 1 });

    await expect(save).rejects.toMatchObject({ details: { reason: 'version_conflict' } });
  });

  test('applies an edited point map to the next message', async () => {
    const site = await createOnlineSite(admin);
    await editGenerator(site, {
      pointMap: [{ sourcePoint: 'R1027', point: 'fuel_pct', scale: 0.1 }],
    });

    await site.gateway.reportValues({ 'DG-1': { R1027: 785 } });

    const { points } = await readRecord(admin, `readings/${site.siteId}`);
    expect(points[site.assetIds.generator].fuel_pct.value).toBe(78.5);
  });

  test('clears the alarms of the old type at a type change', async () => {
    const site = await createOnlineSite(admin, {
      values: { 'DG-1': { run_state: 0, fuel_pct: 15 } },
    });

    await editGenerator(site, { type: 'solar' });

    expect(await readSiteCollection(admin, site, 'alarms')).toMatchObject([{ isOpen: false }]);
  });
});

describe('during an active command', () => {
  const REFUSAL = { code: 'failed-precondition', details: { reason: 'command_active' } };
  let site;

  beforeAll(async () => {
    site = await createOnlineSite(admin, { assetTypes: ['generator', 'solar'] });
    await sendCommand(admin, site);
  });

  test.each([{ serial: 'DG-2' }, { type: 'solar' }])('refuses the change %j', async (change) => {
    await expect(editGenerator(site, change)).rejects.toMatchObject(REFUSAL);
  });

  test('refuses to delete the asset', async () => {
    const deletion = admin.call('deleteAsset', { assetId: site.assetIds.generator });

    await expect(deletion).rejects.toMatchObject(REFUSAL);
  });

  test('renames the asset', async () => {
    const { assetId } = await editGenerator(site, { name: 'Standby' });

    expect(await readRecord(admin, `assets/${assetId}`)).toMatchObject({ name: 'Standby' });
  });

  test('deletes another asset of the site', async () => {
    await admin.call('deleteAsset', { assetId: site.assetIds.solar });

    expect(await readRecord(admin, `assets/${site.assetIds.solar}`)).toBeNull();
  });
});

describe('deleteAsset', () => {
  let site;

  beforeAll(async () => {
    site = await createOnlineSite(admin, { values: { 'DG-1': { run_state: 0, fuel_pct: 15 } } });
    await admin.call('deleteAsset', { assetId: site.assetIds.generator });
  });

  test('keeps its alarm, cleared', async () => {
    expect(await readSiteCollection(admin, site, 'alarms')).toMatchObject([
      { type: 'low_fuel', assetName: 'Generator 1', isOpen: false },
    ]);
  });

  test('takes the site out of alarm', async () => {
    expect(await readRecord(admin, `sites/${site.siteId}`)).toMatchObject({ status: 'online' });
  });

  test('deletes its readings', async () => {
    expect((await readRecord(admin, `readings/${site.siteId}`)).points).toEqual({});
  });

  test('stops matching its serial', async () => {
    const { body } = await site.gateway.reportValues({ 'DG-1': { fuel_pct: 14 } });

    expect(body.rejectedPoints).toMatchObject([{ reason: 'unknown_serial' }]);
  });

  test('audits the deleted values', async () => {
    expect((await readAuditEntries(admin, 'deleteAsset')).at(-1)).toMatchObject({
      oldValues: { serial: 'DG-1', tankLitres: 200 },
      newValues: null,
    });
  });
});
