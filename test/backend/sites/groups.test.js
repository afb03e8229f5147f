import { chunk, range } from 'es-toolkit';
import { createOnlineSite, sendCommand } from '../../support/commandFixtures.js';
import { createAdmin, createGroup, createMember, createSite } from '../../support/fixtures.js';
import { readAuditEntries, readRecord, readRecords } from '../organisationRecords.js';

let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

describe('saveGroup', () => {
  test('refuses a name in use in another letter case', async () => {
    await createGroup(admin, 'Coast');

    await expect(createGroup(admin, ' COAST ')).rejects.toMatchObject({
      code: 'already-exists',
      details: { field: 'name' },
    });
  });

  test('frees the old name at a rename', async () => {
    const groupId = await createGroup(admin, 'East');

    await admin.call('saveGroup', { groupId, name: 'Eastern' });

    expect(await createGroup(admin, 'East')).not.toBe(groupId);
  });

  test('changes the letter case of its own name', async () => {
    const groupId = await createGroup(admin, 'west');

    await admin.call('saveGroup', { groupId, name: 'West', expectedVersion: 1 });

    expect(await readRecord(admin, `groups/${groupId}`)).toMatchObject({
      name: 'West',
      version: 2,
    });
  });

  test('refuses a rename from an outdated copy', async () => {
    const groupId = await createGroup(admin, 'Lake');
    await admin.call('saveGroup', { groupId, name: 'Lakeside' });

    const rename = admin.call('saveGroup', { groupId, name: 'Lakes', expectedVersion: 1 });

    await expect(rename).rejects.toMatchObject({ details: { reason: 'version_conflict' } });
  });

  test.each(['North/East', '..', '__proto__'])('stores the name %p as text', async (name) => {
    const groupId = await createGroup(admin, name);

    expect(await readRecord(admin, `groups/${groupId}`)).toMatchObject({ name });
  });
});

describe('moveSites', () => {
  test('moves the given sites and no others', async () => {
    const groupId = await createGroup(admin, 'Highlands');
    const movedSite = await createSite(admin);
    const otherSite = await createSite(admin);

    await admin.call('moveSites', { siteIds: [movedSite.siteId], groupId });

    expect(await readRecord(admin, `sites/${movedSite.siteId}`)).toMatchObject({
      groupId,
      version: 2,
    });
    expect(await readRecord(admin, `sites/${otherSite.siteId}`)).toMatchObject({ groupId: null });
  });

  test('moves nothing when one site does not exist', async () => {
    const groupId = await createGroup(admin, 'Plains');
    const { siteId } = await createSite(admin);

    const move = admin.call('moveSites', { siteIds: [siteId, 'missing'], groupId });

    await expect(move).rejects.toMatchObject({ code: 'not-found' });
    expect(await readRecord(admin, `sites/${siteId}`)).toMatchObject({ groupId: null });
  });

  test('audits the old and the new group by name', async () => {
    const { siteId } = await createSite(admin, { groupId: await createGroup(admin, 'Valley') });

    await admin.call('moveSites', { siteIds: [siteId], groupId: null });

    expect((await readAuditEntries(admin, 'moveSites')).at(-1)).toMatchObject({
      siteIds: [siteId],
      oldValues: { groupName: 'Valley' },
      newValues: { groupName: null },
    });
  });
});

describe('deleteGroup', () => {
  test('moves more than one page of sites to Ungrouped', async () => {
    const fleetAdmin = await createAdmin();
    const groupId = await createGroup(fleetAdmin, 'North');
    const rows = range(501).map((index) => ({ code: `S-${index}`, groupName: 'North' }));
    for (const page of chunk(rows, 500)) await fleetAdmin.call('importSites', { rows: page });

    await fleetAdmin.call('deleteGroup', { groupId });

    const sites = await readRecords(fleetAdmin, 'sites');
    expect(sites.filter((site) => site.groupId === null)).toHaveLength(501);
  });

  test('frees the name', async () => {
    const groupId = await createGroup(admin, 'Delta');

    await admin.call('deleteGroup', { groupId });

    expect(await createGroup(admin, 'Delta')).not.toBe(groupId);
  });

  test('keeps new sites out of the deleted group', async () => {
    const groupId = await createGroup(admin, 'Border');

    await admin.call('deleteGroup', { groupId });

    await expect(createSite(admin, { groupId })).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { field: 'groupId' },
    });
  });

  test('leaves an Operator whose only group it was in control of nothing', async () => {
    const groupId = await createGroup(admin, 'Desert');
    const operator = await createMember(admin, { role: 'operator', groupIds: [groupId] });
    const site = await createOnlineSite(admin, { groupId });

    await admin.call('deleteGroup', { groupId });

    await expect(sendCommand(operator, site)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
