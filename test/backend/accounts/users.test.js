import { randomUUID } from 'node:crypto';
import { createAdmin, createGroup, createMember } from '../../support/fixtures.js';
import { readStoredCollection, readStoredDocument } from '../../support/storedDocuments.js';
import { readAuditEntries } from '../organisationRecords.js';
import { readClaims, readUser } from './accountRecords.js';

const LAST_ADMIN_ERROR = { code: 'failed-precondition', details: { reason: 'last_admin' } };

let admin;

function demoteUser(caller, { userId }) {
  return caller.call('updateUser', { userId, role: 'viewer', groupIds: [] });
}

beforeAll(async () => {
  admin = await createAdmin();
});

describe('a demoted Operator', () => {
  let member;

  beforeAll(async () => {
    member = await createMember(admin, { role: 'operator' });
    await demoteUser(admin, member);
  });

  test('has the new role', async () => {
    expect((await readUser(member)).role).toBe('viewer');
  });

  test('has new claims', async () => {
    expect(await readClaims(member)).toEqual({ orgId: admin.orgId, role: 'viewer' });
  });

  test('is audited with the old and the new role', async () => {
    expect(await readAuditEntries(admin, 'updateUser')).toContainEqual(
      expect.objectContaining({
        userId: admin.userId,
        targetName: 'Duty operator',
        oldValues: { role: 'operator' },
        newValues: { role: 'viewer' },
      }),
    );
  });
});

describe('a removed Operator', () => {
  let member;

  beforeAll(async () => {
    member = await createMember(admin, { role: 'operator' });
    await admin.call('removeUser', { userId: member.userId });
  });

  test('has no users document', async () => {
    expect(await readUser(member)).toBeNull();
  });

  test('has no membership', async () => {
    expect(await readStoredDocument(`memberships/${member.userId}`)).toBeNull();
  });

  test('has no claims', async () => {
    expect(await readClaims(member)).toEqual({});
  });

  test('is audited', async () => {
    expect(await readAuditEntries(admin, 'removeUser')).toMatchObject([
      { oldValues: { email: member.email, role: 'operator' }, newValues: null },
    ]);
  });
});

describe("an Operator's groups", () => {
  let groupId;
  let operator;

  function updateGroups(access) {
    return admin.call('updateUser', { userId: operator.userId, role: 'operator', ...access });
  }

  beforeEach(async () => {
    groupId = await createGroup(admin, randomUUID());
    operator = await createMember(admin, { role: 'operator', groupIds: [groupId] });
  });

  test('cannot be emptied without hasAllGroups', async () => {
    await expect(updateGroups({ groupIds: [] })).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { field: 'groupIds' },
    });
  });

  test('become all groups with hasAllGroups', async () => {
    await updateGroups({ groupIds: [], hasAllGroups: true });

    expect((await readUser(operator)).groupIds).toEqual([]);
  });

  test('cannot gain an unknown group', async () => {
    await expect(updateGroups({ groupIds: [groupId, 'unknown'] })).rejects.toMatchObject({
      message: 'groupIds must name existing groups, got "unknown"',
    });
  });

  test('can be extended while they hold a deleted group', async () => {
    await admin.call('deleteGroup', { groupId });
    const newGroupId = await createGroup(admin, randomUUID());

    await updateGroups({ groupIds: [groupId, newGroupId] });

    expect((await readUser(operator)).groupIds).toEqual([groupId, newGroupId]);
  });
});

describe('the last Administrator', () => {
  test('cannot be demoted', async () => {
    await expect(demoteUser(admin, admin)).rejects.toMatchObject(LAST_ADMIN_ERROR);
  });

  test('cannot be removed', async () => {
    await expect(admin.call('removeUser', { userId: admin.userId })).rejects.toMatchObject(
      LAST_ADMIN_ERROR,
    );
  });

  test('remains when two Administrators demote each other at once', async () => {
    const firstAdmin = await createAdmin();
    const secondAdmin = await createMember(firstAdmin, { role: 'admin' });

    await Promise.allSettled([
      demoteUser(firstAdmin, secondAdmin),
      demoteUser(secondAdmin, firstAdmin),
    ]);

    const users = await readStoredCollection(`orgs/${firstAdmin.orgId}/users`);
    expect(users.map((user) => user.role).sort()).toEqual(['admin', 'viewer']);
  });
});

test.each(['updateUser', 'removeUser'])(
  "%s does not find another organisation's user",
  async (functionName) => {
    const { userId } = await createAdmin();

    await expect(
      admin.call(functionName, { userId, role: 'viewer', groupIds: [] }),
    ).rejects.toMatchObject({ code: 'not-found' });
  },
);
