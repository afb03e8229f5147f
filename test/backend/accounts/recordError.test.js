import { createUser } from '../../support/fixtures.js';
import { readStoredCollection, setStoredDocument } from '../../support/storedDocuments.js';

let user;

async function readReports() {
  const reports = await readStoredCollection('errorReports');
  return reports.filter((report) => report.userId === user.userId);
}

function storeLimit(reportCount, expiresAtMs) {
  const limit = { reportCount, expiresAt: new Date(expiresAtMs) };
  return setStoredDocument(`errorReportLimits/${user.userId}`, limit);
}

beforeEach(async () => {
  user = await createUser();
});

test('stores the message, the stack and the context', async () => {
  const report = { message: 'render failed', stack: 'at SiteRow', context: { isFatal: true } };

  await user.call('recordError', report);

  expect(await readReports()).toMatchObject([report]);
});

test('keeps a report for 30 days', async () => {
  await user.call('recordError', { message: 'render failed' });

  const [{ createdAt, expiresAt }] = await readReports();
  expect(expiresAt - createdAt).toBe(2_592_000_000);
});

test('redacts an ID token in every field', async () => {
  const text = `bad ${user.idToken}`;

  await user.call('recordError', { message: text, stack: text, context: { detail: text } });

  expect(await readReports()).toMatchObject([
    { message: 'bad [redacted]', stack: 'bad [redacted]', context: { detail: 'bad [redacted]' } },
  ]);
});

test('refuses a stack over 8000 characters', async () => {
  const report = { message: 'render failed', stack: 'x'.repeat(8001) };

  await expect(user.call('recordError', report)).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { field: 'stack' },
  });
});

test("drops a user's 21st report in an hour", async () => {
  await storeLimit(19, Date.now() + 600_000);

  await user.call('recordError', { message: '20th' });
  await user.call('recordError', { message: '21st' });

  expect(await readReports()).toMatchObject([{ message: '20th' }]);
});

test('records again after the hour', async () => {
  await storeLimit(20, Date.now());

  expect(await user.call('recordError', { message: 'later' })).toEqual({ isRecorded: true });
});
