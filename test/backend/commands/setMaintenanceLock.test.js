import { callFunction } from '../../../dev/client/userClient.js';
import {
  createOnlineSite,
  readCommand,
  readSiteAuditEntries,
  sendCommand,
  setMaintenanceLock,
} from '../../support/commandFixtures.js';
import { createAdmin, createGroup, createMember, createSite } from '../../support/fixtures.js';
import { readStoredDocument } from '../../support/storedDocuments.js';

const LOCK_REFUSAL = { code: 'failed-precondition', details: { reason: 'maintenance_lock' } };
const PERMISSION_DENIED = { code: 'permission-denied' };

let admin;
let technician;
let otherOperator;

beforeAll(async () => {
  admin = await createAdmin();
  technician = await createMember(admin, { role: 'operator', displayName: 'Field technician' });
  otherOperator = await createMember(admin, { role: 'operator' });
});

async function readLock({ siteId }) {
  return (await readStoredDocument(`orgs/${admin.orgId}/sites/${siteId}`)).maintenanceLock;
}

describe('a locked site', () => {
  let site;

  beforeAll(async () => {
    site = await createOnlineSite(admin);
    await setMaintenanceLock(technician, site, 'Changing the fan belt');
  });

  test('records who locked it and why', async () => {
    expect(await readLock(site)).toEqual({
      reason: 'Changing the fan belt',
      userId: technician.userId,
      userName: 'Field technician',
      lockedAt: expect.any(Number),
    });
  });

  test('has one audit entry, also after a retry', async () => {
    await setMaintenanceLock(technician, site, 'Changing the fan belt');

    expect(await readSiteAuditEntries(site, 'setMaintenanceLock')).toMatchObject([
      { oldValues: { reason: null }, newValues: { reason: 'Changing the fan belt' } },
    ]);
  });

  test.each(['start', 'set_auto_mode'])('refuses %s from an Administrator', async (action) => {
    await expect(sendCommand(admin, site, { action })).rejects.toMatchObject(LOCK_REFUSAL);
  });

  test("refuses start from the lock's author", async () => {
    await expect(sendCommand(technician, site)).rejects.toMatchObject(LOCK_REFUSAL);
  });

  test('delivers a generator stop', async () => {
    await sendCommand(otherOperator, site, {
      action: 'stop',
      acceptedWarnings: ['mains_unavailable'],
    });

    expect((await site.gateway.pollCommands()).body.commands).toMatchObject([{ action: 'stop' }]);
  });

  test('refuses a lift by another Operator', async () => {
    await expect(setMaintenanceLock(otherOperator, site, null)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  test("refuses another user's lock in its place", async () => {
    await expect(setMaintenanceLock(otherOperator, site, 'Refuelling')).rejects.toMatchObject(
      LOCK_REFUSAL,
    );
  });
});

describe('commands in progress', () => {
  test('never delivers a start that was queued, even after the lift', async () => {
    const site = await createOnlineSite(admin);
    const commandId = await sendCommand(admin, site);

    await setMaintenanceLock(technician, site);
    await setMaintenanceLock(technician, site, null);

    expect((await site.gateway.pollCommands()).body.commands).toEqual([]);
    expect(await readCommand(site, commandId)).toMatchObject({
      status: 'failed',
      failureCause: 'maintenance_lock',
    });
  });

  test('refuses the acknowledgement of a start that was already fetched', async () => {
    const site = await createOnlineSite(admin);
    const commandId = await sendCommand(admin, site);
    await site.gateway.pollCommands();

    await setMaintenanceLock(technician, site);

    const response = await site.gateway.acknowledgeCommand({ commandId, status: 'acknowledged' });
    expect(response.status).toBe(409);
  });

  test('leaves an acknowledged command active', async () => {
    const site = await createOnlineSite(admin);
    const commandId = await sendCommand(admin, site);
    await site.gateway.acknowledgeCommand({ commandId, status: 'acknowledged' });

    await setMaintenanceLock(technician, site);

    expect(await readCommand(site, commandId)).toMatchObject({ status: 'acknowledged' });
  });
});

describe('access', () => {
  let site;

  beforeAll(async () => {
    site = await createSite(admin);
  });

  test("lets an Administrator lift an Operator's lock", async () => {
    await setMaintenanceLock(technician, site);

    await setMaintenanceLock(admin, site, null);

    expect(await readLock(site)).toBeNull();
  });

  test('refuses a Viewer', async () => {
    const viewer = await createMember(admin, { role: 'viewer' });

    await expect(setMaintenanceLock(viewer, site)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test("refuses an Operator outside the site's group", async () => {
    const groupIds = [await createGroup(admin)];
    const operator = await createMember(admin, { role: 'operator', groupIds });

    await expect(setMaintenanceLock(operator, site)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test("does not reveal the site to another organisation's Administrator", async () => {
    await expect(setMaintenanceLock(await createAdmin(), site)).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('refuses a signed-out caller', async () => {
    await expect(callFunction('setMaintenanceLock')).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});
