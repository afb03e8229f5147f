import { callFunction, signIn } from '../../../dev/client/userClient.js';
import { createAdmin, createMember, createUser } from '../../support/fixtures.js';

const ADMIN_CALLS = [
  ['updateOrganisation', { lowFuelPct: 30 }],
  ['createInvitation', { email: 'new@example.com', role: 'viewer', groupIds: [] }],
  ['revokeInvitation', { invitationId: 'any' }],
  ['updateUser', { userId: 'any', role: 'admin', groupIds: [] }],
  ['removeUser', { userId: 'any' }],
];
const USER_CALLABLES = [
  'acceptInvitation',
  'createOrganisation',
  'deleteAccount',
  'recordError',
  'syncClaims',
];

const callers = {};

beforeAll(async () => {
  const admin = await createAdmin();
  callers.operator = await createMember(admin, { role: 'operator' });
  callers.viewer = await createMember(admin, { role: 'viewer' });
  callers.unaffiliated = await createUser();

  // These two keep an ID token that has an Administrator's claims.
  callers.demoted = await signIn(await createMember(admin, { role: 'admin' }));
  callers.removed = await signIn(await createMember(admin, { role: 'admin' }));
  await admin.call('updateUser', { userId: callers.demoted.userId, role: 'viewer', groupIds: [] });
  await admin.call('removeUser', { userId: callers.removed.userId });
});

describe.each(ADMIN_CALLS)('%s', (functionName, data) => {
  test.each(['operator', 'viewer', 'unaffiliated', 'demoted', 'removed'])(
    'refuses the %s caller',
    async (callerName) => {
      await expect(callers[callerName].call(functionName, data)).rejects.toMatchObject({
        code: 'permission-denied',
      });
    },
  );
});

test.each([...ADMIN_CALLS.map(([functionName]) => functionName), ...USER_CALLABLES])(
  '%s refuses a signed-out caller',
  async (functionName) => {
    await expect(callFunction(functionName)).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);
