import { callFunction } from '../../../dev/client/userClient.js';
import {
  ageCommand,
  createOnlineSite,
  readCommand,
  readSiteAuditEntries,
  readSiteCommands,
  sendCommand,
  takeSiteOffline,
} from '../../support/commandFixtures.js';
import {
  createAdmin,
  createAsset,
  createEquippedSite,
  createGroup,
  createMember,
  createUser,
} from '../../support/fixtures.js';

let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

function describeRefusal(reason, details) {
  return { code: 'failed-precondition', details: { reason, ...details } };
}

describe('an accepted command', () => {
  let site;
  let commandId;

  beforeAll(async () => {
    site = await createOnlineSite(admin);
    commandId = await sendCommand(admin, site);
  });

  test('is stored as pending, then sent', async () => {
    expect(await readCommand(site, commandId)).toMatchObject({
      assetId: site.assetIds.generator,
      assetName: 'Generator 1',
      siteName: 'Menengai Ridge',
      userId: admin.userId,
      action: 'start',
      status: 'sent',
      statusHistory: [{ status: 'pending' }, { status: 'sent' }],
      deliveredAt: null,
      resultState: null,
      error: null,
    });
  });

  test('is audited', async () => {
    expect(await readSiteAuditEntries(site, 'sendCommand')).toContainEqual(
      expect.objectContaining({
        userName: 'Network operations',
        targetName: 'Generator 1',
        newValues: { commandId, action: 'start', parameters: {}, acceptedWarnings: [] },
        refusalReason: null,
      }),
    );
  });

  test('stays one command when its commandId is sent again', async () => {
    await sendCommand(admin, site, { commandId });

    expect(await readSiteCommands(site)).toHaveLength(1);
  });

  test('is confirmed to a retry that arrives after expiresAt', async () => {
    const retry = { commandId, expiresAt: '2024-05-02T08:15:00Z' };

    expect(await sendCommand(admin, site, retry)).toBe(commandId);
  });

  test('does not share its commandId with another action', async () => {
    await expect(sendCommand(admin, site, { commandId, action: 'stop' })).rejects.toMatchObject({
      code: 'already-exists',
      details: { field: 'commandId' },
    });
  });

  test('is named in the refusal of the next command to its asset', async () => {
    await expect(sendCommand(admin, site)).rejects.toMatchObject(
      describeRefusal('command_active', { commandId }),
    );
  });
});

describe('one active command per asset', () => {
  test('accepts exactly one of concurrent commands', async () => {
    const site = await createOnlineSite(admin);

    const outcomes = await Promise.allSettled([1, 2, 3].map(() => sendCommand(admin, site)));

    const labels = outcomes.map(({ status, reason }) => reason?.details?.reason ?? status);
    expect(labels.sort()).toEqual(['command_active', 'command_active', 'fulfilled']);
    expect(await readSiteCommands(site)).toHaveLength(1);
  });

  test('times out a command that was never fetched and accepts the next, without the sweep', async () => {
    const site = await createOnlineSite(admin);
    const expiredCommandId = await sendCommand(admin, site);
    await ageCommand(site, expiredCommandId, 60_000);

    const commandId = await sendCommand(admin, site);

    expect(await readCommand(site, expiredCommandId)).toMatchObject({
      status: 'timed_out',
      resultState: null,
    });
    expect((await site.gateway.pollCommands()).body.commands).toMatchObject([{ commandId }]);
  });
});

describe('offline sites', () => {
  test('refuses a site that has been silent for 16 minutes, without the sweep', async () => {
    const site = await createOnlineSite(admin);
    await takeSiteOffline(site);

    await expect(sendCommand(admin, site)).rejects.toMatchObject(describeRefusal('site_offline'));
  });

  test('refuses a site that has never reported', async () => {
    const site = await createEquippedSite(admin);

    await expect(sendCommand(admin, site)).rejects.toMatchObject(describeRefusal('site_offline'));
  });
});

describe('a site with an open door and 3% fuel', () => {
  const SITE_OPTIONS = {
    assetTypes: ['generator', 'door'],
    values: { 'DG-1': { fuel_pct: 3 }, 'DR-1': { door_open: 1 } },
  };
  const acceptedWarnings = ['door_open', 'fuel_critical'];
  let site;

  beforeAll(async () => {
    site = await createOnlineSite(admin, SITE_OPTIONS);
  });

  test('refuses start with one warning accepted, and lists both', async () => {
    await expect(
      sendCommand(admin, site, { acceptedWarnings: ['door_open'] }),
    ).rejects.toMatchObject(
      describeRefusal('warnings_not_accepted', { warnings: ['door_open', 'fuel_critical'] }),
    );
  });

  test('audits a refused command and does not store it', async () => {
    await expect(sendCommand(admin, site)).rejects.toThrow('acceptedWarnings must include');

    expect(await readSiteCommands(site)).toEqual([]);
    expect(await readSiteAuditEntries(site, 'sendCommand')).toContainEqual(
      expect.objectContaining({ refusalReason: 'warnings_not_accepted' }),
    );
  });

  test('refuses a request after its expiresAt', async () => {
    const expiresAt = new Date(Date.now() - 1).toISOString();

    await expect(sendCommand(admin, site, { acceptedWarnings, expiresAt })).rejects.toMatchObject(
      describeRefusal('request_expired'),
    );
  });

  test('refuses the action of another asset type', async () => {
    await expect(sendCommand(admin, site, { action: 'unlock' })).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { field: 'action' },
    });
  });

  test('refuses an action that is not enabled for the asset', async () => {
    const { assetId } = await createAsset(admin, {
      siteId: site.siteId,
      serial: 'DG-2',
      commands: ['stop'],
    });

    await expect(sendCommand(admin, site, { assetId })).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { field: 'action' },
    });
  });

  test('accepts start with both warnings accepted', async () => {
    const ownSite = await createOnlineSite(admin, SITE_OPTIONS);

    const commandId = await sendCommand(admin, ownSite, { acceptedWarnings });

    expect(await readCommand(ownSite, commandId)).toMatchObject({
      status: 'sent',
      acceptedWarnings,
    });
  });
});

describe('access', () => {
  const PERMISSION_DENIED = { code: 'permission-denied' };
  let northGroupId;
  let northOperator;
  let southSite;

  beforeAll(async () => {
    northGroupId = await createGroup(admin, 'North');
    northOperator = await createMember(admin, { role: 'operator', groupIds: [northGroupId] });
    southSite = await createOnlineSite(admin, { groupId: await createGroup(admin, 'South') });
  });

  test('accepts an Operator at a site in their group', async () => {
    const site = await createOnlineSite(admin, { groupId: northGroupId });

    const commandId = await sendCommand(northOperator, site);

    expect(await readCommand(site, commandId)).toMatchObject({ userName: 'Duty operator' });
  });

  test('refuses an Operator at a site in another group', async () => {
    await expect(sendCommand(northOperator, southSite)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('refuses an Operator with named groups at an ungrouped site', async () => {
    const site = await createOnlineSite(admin);

    await expect(sendCommand(northOperator, site)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('refuses a Viewer, with an audit entry', async () => {
    const viewer = await createMember(admin, { role: 'viewer' });

    await expect(sendCommand(viewer, southSite)).rejects.toMatchObject(PERMISSION_DENIED);

    expect(await readSiteAuditEntries(southSite, 'sendCommand')).toContainEqual(
      expect.objectContaining({ userId: viewer.userId, refusalReason: 'permission_denied' }),
    );
  });

  test('refuses a demoted Operator who still has the old ID token', async () => {
    const operator = await createMember(admin, { role: 'operator' });
    await admin.call('updateUser', { userId: operator.userId, role: 'viewer', groupIds: [] });

    await expect(sendCommand(operator, southSite)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('refuses a user without an organisation', async () => {
    await expect(sendCommand(await createUser(), southSite)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  test("does not reveal the asset to another organisation's Administrator", async () => {
    await expect(sendCommand(await createAdmin(), southSite)).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('refuses a signed-out caller', async () => {
    await expect(callFunction('sendCommand')).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
