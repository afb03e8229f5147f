import { createOnlineSite, sendCommand } from '../../support/commandFixtures.js';
import { createAdmin, createGateway, createGroup, createSite } from '../../support/fixtures.js';
import { readStoredDocument } from '../../support/storedDocuments.js';
import { readAuditEntries, readRecord, readRecords } from '../organisationRecords.js';
import { listOutcomes } from './listOutcomes.js';

let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

describe('saveSite', () => {
  test('creates an offline site that has never reported', async () => {
    const groupId = await createGroup(admin, 'North');

    const { siteId } = await createSite(admin, { code: 'S1', groupId, lat: 0, lng: 0 });

    expect(await readRecord(admin, `sites/${siteId}`)).toMatchObject({
      orgId: admin.orgId,
      code: 'S1',
      groupId,
      lat: 0,
      lng: 0,
      status: 'offline',
      lastSeenAt: null,
      gatewayKeyIssuedAt: null,
      version: 1,
    });
  });

  test('refuses lat 95 and names the field', async () => {
    await expect(createSite(admin, { lat: 95 })).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { field: 'lat' },
    });
  });

  test.each(['code', 'gatewayId'])('refuses a %s in use in another letter case', async (field) => {
    const site = await createSite(admin);

    const creation = createSite(admin, { [field]: ` ${site[field].toLowerCase()} ` });

    await expect(creation).rejects.toMatchObject({ code: 'already-exists', details: { field } });
  });

  test('creates one site from two concurrent saves of one code', async () => {
    const outcomes = await listOutcomes([
      createSite(admin, { code: 'RACE', gatewayId: 'GW-A' }),
      createSite(admin, { code: 'RACE', gatewayId: 'GW-B' }),
    ]);

    const sites = await readRecords(admin, 'sites');
    expect(outcomes).toEqual(['already-exists', 'ok']);
    expect(sites.filter(({ code }) => code === 'RACE')).toHaveLength(1);
  });

  test('frees the old code and gatewayId at an edit', async () => {
    const site = await createSite(admin, { code: 'OLD' });

    await admin.call('saveSite', { ...site, code: 'NEW', gatewayId: 'GW-NEW' });

    expect((await createSite(admin, { code: 'OLD' })).siteId).not.toBe(site.siteId);
  });

  test('keeps the status of a site at an edit', async () => {
    const site = await createOnlineSite(admin);

    await admin.call('saveSite', { ...site, name: 'Subukia Hill', expectedVersion: 1 });

    expect(await readRecord(admin, `sites/${site.siteId}`)).toMatchObject({
      name: 'Subukia Hill',
      status: 'online',
    });
  });

  test('refuses a save from an outdated copy', async () => {
    const site = await createSite(admin);
    await admin.call('saveSite', { ...site, name: 'First edit', expectedVersion: 1 });

    const save = admin.call('saveSite', { ...site, name: 'Second edit', expectedVersion: 1 });

    await expect(save).rejects.toMatchObject({ details: { reason: 'version_conflict' } });
  });

  test('keeps the version when nothing changed', async () => {
    const site = await createSite(admin);

    await admin.call('saveSite', site);

    expect(await readRecord(admin, `sites/${site.siteId}`)).toMatchObject({ version: 1 });
  });

  test('audits only the changed fields', async () => {
    const site = await createSite(admin, { addressNote: 'Gate 1' });

    await admin.call('saveSite', { ...site, addressNote: 'Gate 2' });

    const { oldValues, newValues } = (await readAuditEntries(admin, 'saveSite')).at(-1);
    expect([oldValues, newValues]).toEqual([{ addressNote: 'Gate 1' }, { addressNote: 'Gate 2' }]);
  });

  test('matches telemetry to a changed gatewayId with the same key', async () => {
    const site = await createOnlineSite(admin);

    await admin.call('saveSite', { ...site, gatewayId: 'GW/7.b' });

    const message = { ...site.gateway.buildMessage({}), gatewayId: 'GW/7.b' };
    expect((await site.gateway.ingestTelemetry(message)).status).toBe(200);
  });

  test('refuses a new gatewayId during an active command', async () => {
    const site = await createOnlineSite(admin);
    await sendCommand(admin, site);

    const save = admin.call('saveSite', { ...site, gatewayId: 'GW-SPARE' });

    await expect(save).rejects.toMatchObject({ details: { reason: 'command_active' } });
  });
});

describe('issueGatewayKeys', () => {
  test('revokes the previous key', async () => {
    const site = await createSite(admin);
    const oldGateway = await createGateway(admin, site);

    const newGateway = await createGateway(admin, site);

    expect((await oldGateway.reportValues({})).status).toBe(401);
    expect((await newGateway.reportValues({})).status).toBe(200);
  });

  test('stores the key in no document', async () => {
    const site = await createSite(admin);

    const { gatewayKey } = await createGateway(admin, site);

    const documents = [
      await readStoredDocument(`gateways/${site.siteId}`),
      await readRecord(admin, `sites/${site.siteId}`),
      await readAuditEntries(admin, 'issueGatewayKeys'),
    ];
    expect(JSON.stringify(documents)).not.toContain(gatewayKey.split('_').at(-1));
  });

  test('issues one key for a site that is listed twice', async () => {
    const { siteId } = await createSite(admin);

    const { keys } = await admin.call('issueGatewayKeys', { siteIds: [siteId, siteId] });

    expect(keys).toHaveLength(1);
  });

  test('revokes no key when one site does not exist', async () => {
    const site = await createSite(admin);
    const gateway = await createGateway(admin, site);

    const call = admin.call('issueGatewayKeys', { siteIds: [site.siteId, 'missing'] });

    await expect(call).rejects.toMatchObject({ code: 'not-found' });
    expect((await gateway.reportValues({})).status).toBe(200);
  });
});
