import { deleteAccount, sweepAccountDeletions } from '@mastwatch/functions';
import { signIn } from '../../../dev/client/userClient.js';
import {
  createAdmin,
  createEquippedSite,
  createMember,
  createSite,
  createUser,
} from '../../support/fixtures.js';
import {
  readStoredCollection,
  readStoredDocument,
  setStoredDocument,
} from '../../support/storedDocuments.js';
import { readAuditEntries } from '../organisationRecords.js';
import { readUser } from './accountRecords.js';

describe('a member who is not the last Administrator', () => {
  let admin;
  let viewer;

  beforeAll(async () => {
    admin = await createAdmin();
    viewer = await createMember(admin, { role: 'viewer' });
    await viewer.call('recordError', { message: 'render failed' });
    await viewer.call('deleteAccount', { organisationName: 'Rift Valley Towers' });
  });

  test('can no longer sign in', async () => {
    await expect(signIn(viewer)).rejects.toThrow('EMAIL_NOT_FOUND');
  });

  test('leaves the organisation to its other members', async () => {
    const users = await readStoredCollection(`orgs/${admin.orgId}/users`);

    expect(users.map((user) => user.id)).toEqual([admin.userId]);
  });

  test('leaves no error report', async () => {
    const reports = await readStoredCollection('errorReports');

    expect(reports.map((report) => report.userId)).not.toContain(viewer.userId);
  });

  test('is audited', async () => {
    expect(await readAuditEntries(admin, 'deleteAccount')).toMatchObject([
      { userId: viewer.userId, userName: 'Duty viewer' },
    ]);
  });
});

describe('a sole member', () => {
  let admin;
  let site;
  let otherSite;
  let invitation;

  beforeAll(async () => {
    admin = await createAdmin();
    site = await createEquippedSite(admin);
    otherSite = await createSite(await createAdmin());
    invitation = await admin.call('createInvitation', {
      email: 'new@example.com',
      role: 'viewer',
      groupIds: [],
    });
    await admin.call('deleteAccount', { organisationName: ' rift valley towers ' });
  });

  test('deletes the organisation', async () => {
    expect(await readStoredDocument(`orgs/${admin.orgId}`)).toBeNull();
  });

  test.each(['assets', 'auditEntries', 'sites', 'users'])('deletes its %s', async (name) => {
    expect(await readStoredCollection(`orgs/${admin.orgId}/${name}`)).toEqual([]);
  });

  test('deletes its gateways', async () => {
    expect(await readStoredDocument(`gateways/${site.siteId}`)).toBeNull();
  });

  test('deletes its invitation codes', async () => {
    expect(await readStoredDocument(`invitationCodes/${invitation.invitationId}`)).toBeNull();
  });

  test("keeps another organisation's gateways", async () => {
    expect(await readStoredDocument(`gateways/${otherSite.siteId}`)).not.toBeNull();
  });
});

describe('refusals', () => {
  test.each([{}, { organisationName: 'Rift Valley' }])(
    'refuses a sole member who sends %j',
    async (data) => {
      const admin = await createAdmin();

      await expect(admin.call('deleteAccount', data)).rejects.toMatchObject({
        code: 'invalid-argument',
        details: { field: 'organisationName' },
      });
      expect(await readUser(admin)).not.toBeNull();
    },
  );

  test('refuses the last Administrator of other members', async () => {
    const admin = await createAdmin();
    await createMember(admin, { role: 'operator' });

    await expect(
      admin.call('deleteAccount', { organisationName: 'Rift Valley Towers' }),
    ).rejects.toMatchObject({ details: { reason: 'last_admin' } });
  });

  test('refuses a sign-in older than 5 minutes', async () => {
    const { userId } = await createUser();
    const auth = { uid: userId, token: { auth_time: Date.now() / 1000 - 301 } };

    await expect(deleteAccount.run({ auth, data: {} })).rejects.toMatchObject({
      details: { reason: 'recent_sign_in_required' },
    });
  });
});

describe('an interrupted deletion', () => {
  let user;
  let orgId;

  function storeDeletion(createdAt) {
    return setStoredDocument(`accountDeletions/${user.userId}`, { orgId, createdAt });
  }

  beforeEach(async () => {
    user = await createUser();
    ({ orgId } = await createAdmin());
  });

  test('is finished by a retry', async () => {
    await storeDeletion(new Date());

    await user.call('deleteAccount');

    expect(await readStoredDocument(`orgs/${orgId}`)).toBeNull();
  });

  test('is finished by the sweep', async () => {
    await storeDeletion(new Date(Date.now() - 301_000));

    await sweepAccountDeletions.run({});

    expect(await readStoredDocument(`orgs/${orgId}`)).toBeNull();
    expect(await readStoredDocument(`accountDeletions/${user.userId}`)).toBeNull();
  });

  test('stops the user from creating an organisation', async () => {
    await storeDeletion(new Date());

    await expect(
      user.call('createOrganisation', { name: 'New', timeZone: 'UTC', displayName: 'NOC' }),
    ).rejects.toMatchObject({ details: { reason: 'account_deleted' } });
  });
});
