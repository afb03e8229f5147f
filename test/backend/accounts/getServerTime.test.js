import { callFunction } from '../../../dev/client/userClient.js';
import { createUser } from '../../support/fixtures.js';

test('returns the server clock in epoch milliseconds', async () => {
  const user = await createUser();
  const beforeMs = Date.now();

  const { serverTimeMs } = await user.call('getServerTime');

  expect(serverTimeMs).toBeGreaterThanOrEqual(beforeMs);
  expect(serverTimeMs).toBeLessThanOrEqual(Date.now());
});

test('refuses a signed-out caller', async () => {
  await expect(callFunction('getServerTime')).rejects.toMatchObject({ code: 'unauthenticated' });
});
