import { randomUUID } from 'node:crypto';
import { createAdmin, createGroup, createMember, createUser } from '../../support/fixtures.js';
import {
  readStoredCollection,
  readStoredDocument,
  updateStoredDocument,
} from '../../support/storedDocuments.js';
import { readAuditEntries } from '../organisationRecords.js';
import { readClaims, readUser } from './accountRecords.js';

const UNKNOWN_CODE_ERROR = { code: 'not-found', details: { reason: 'invitation_unknown' } };

let admin;
let invitee;

function inviteUser(overrides = {}, inviter = admin) {
  const data = { email: invitee.email, role: 'viewer', groupIds: [], ...overrides };
  return inviter.call('createInvitation', data);
}

function acceptCode(code, user = invitee) {
  return user.call('acceptInvitation', { code, displayName: 'North operator' });
}

function getInvitationPath(invitationId) {
  return `orgs/${admin.orgId}/invitations/${invitationId}`;
}

beforeAll(async () => {
  admin = await createAdmin();
});

beforeEach(async () => {
  invitee = { ...(await createUser()), orgId: admin.orgId };
});

describe('createInvitation', () => {
  test('expires after 7 days', async () => {
    const { invitationId } = await inviteUser();

    const { createdAt, expiresAt } = await readStoredDocument(getInvitationPath(invitationId));
    expect(expiresAt - createdAt).toBe(604_800_000);
  });

  test('stores the code nowhere', async () => {
    const { invitationId, code } = await inviteUser();

    const storedJson = JSON.stringify([
      await readStoredDocument(getInvitationPath(invitationId)),
      await readStoredDocument(`invitationCodes/${invitationId}`),
      await readStoredCollection(`orgs/${admin.orgId}/auditEntries`),
    ]);
    expect(storedJson).not.toMatch(new RegExp(code.replaceAll('-', '-?')));
  });

  test('replaces an earlier invitation for the same address', async () => {
    const { code } = await inviteUser({ role: 'admin' });

    await inviteUser({ role: 'viewer' });

    await expect(acceptCode(code)).rejects.toMatchObject(UNKNOWN_CODE_ERROR);
  });

  test("refuses a member's address", async () => {
    await expect(inviteUser({ email: admin.email.toUpperCase() })).rejects.toMatchObject({
      code: 'already-exists',
      details: { field: 'email' },
    });
  });

  test.each([
    ['no groups', []],
    ['an unknown group', ['unknown']],
  ])('refuses an Operator with %s', async (_description, groupIds) => {
    await expect(inviteUser({ role: 'operator', groupIds })).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { field: 'groupIds' },
    });
  });
});

describe('acceptInvitation', () => {
  test("gives the invitation's role and groups", async () => {
    const groupId = await createGroup(admin, randomUUID());
    const { code } = await inviteUser({ role: 'operator', groupIds: [groupId] });

    await acceptCode(code);

    expect(await readUser(invitee)).toMatchObject({ role: 'operator', groupIds: [groupId] });
  });

  test('does not give all groups when the only invited group was deleted', async () => {
    const groupId = await createGroup(admin, randomUUID());
    const { code } = await inviteUser({ role: 'operator', groupIds: [groupId] });
    await admin.call('deleteGroup', { groupId });

    await acceptCode(code);

    expect((await readUser(invitee)).groupIds).toEqual([groupId]);
  });

  test('sets the claims', async () => {
    await acceptCode((await inviteUser()).code);

    expect(await readClaims(invitee)).toEqual({ orgId: admin.orgId, role: 'viewer' });
  });

  test('ignores the letter case of the address', async () => {
    const { code } = await inviteUser({ email: ` ${invitee.email.toUpperCase()} ` });

    expect(await acceptCode(code)).toEqual({ orgId: admin.orgId });
  });

  test('refuses another address', async () => {
    const { code } = await inviteUser();

    await expect(acceptCode(code, await createUser())).rejects.toMatchObject({
      code: 'permission-denied',
      details: { reason: 'invitation_email_mismatch' },
    });
  });

  test('refuses a used code', async () => {
    const { code } = await inviteUser();
    await acceptCode(code);
    await admin.call('removeUser', { userId: invitee.userId });

    await expect(acceptCode(code)).rejects.toMatchObject(UNKNOWN_CODE_ERROR);
  });

  test('refuses an expired code', async () => {
    const { invitationId, code } = await inviteUser();
    await updateStoredDocument(getInvitationPath(invitationId), { expiresAt: new Date() });

    await expect(acceptCode(code)).rejects.toMatchObject({
      details: { reason: 'invitation_expired' },
    });
  });

  test('refuses a member of another organisation', async () => {
    const otherAdmin = await createAdmin();
    const { code } = await inviteUser({ email: otherAdmin.email });

    await expect(acceptCode(code, otherAdmin)).rejects.toMatchObject({
      details: { reason: 'already_member' },
    });
  });
});

describe('revocation', () => {
  test('revokeInvitation disables the code', async () => {
    const { invitationId, code } = await inviteUser();

    await admin.call('revokeInvitation', { invitationId });

    await expect(acceptCode(code)).rejects.toMatchObject(UNKNOWN_CODE_ERROR);
  });

  test("revokeInvitation does not find another organisation's invitation", async () => {
    const { invitationId } = await inviteUser();
    const otherAdmin = await createAdmin();

    await expect(otherAdmin.call('revokeInvitation', { invitationId })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test.each([
    [
      'demotion',
      ({ userId }) => admin.call('updateUser', { userId, role: 'viewer', groupIds: [] }),
    ],
    ['removal', ({ userId }) => admin.call('removeUser', { userId })],
    ['account deletion', (inviter) => inviter.call('deleteAccount')],
  ])("the inviter's %s disables the code", async (_description, endAdminRole) => {
    const inviter = await createMember(admin, { role: 'admin' });
    const { code } = await inviteUser({}, inviter);

    await endAdminRole(inviter);

    await expect(acceptCode(code)).rejects.toMatchObject(UNKNOWN_CODE_ERROR);
  });
});

test.each([
  ['createInvitation', 'newValues', () => {}],
  ['acceptInvitation', 'newValues', ({ code }) => acceptCode(code)],
  ['revokeInvitation', 'oldValues', (invitation) => admin.call('revokeInvitation', invitation)],
])('%s audits the address and the role', async (action, valuesField, completeAction) => {
  await completeAction(await inviteUser());

  const entries = await readAuditEntries(admin, action);
  expect(entries.map((entry) => entry[valuesField])).toContainEqual({
    email: invitee.email,
    role: 'viewer',
    groupIds: [],
  });
});
