import { runScheduledFunction } from '../../../dev/scheduler/scheduledFunctions.js';
import {
  ageCommand,
  createOnlineSite,
  readCommand,
  sendCommand,
} from '../../support/commandFixtures.js';
import { createAdmin } from '../../support/fixtures.js';
import { readStoredDocument } from '../../support/storedDocuments.js';

let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

/** Sweeps a command of the given age, and returns it with its site's pointers. */
async function sweepCommand({ ageMs, isAcknowledged = false }) {
  const site = await createOnlineSite(admin);
  const commandId = await sendCommand(admin, site);
  if (isAcknowledged) await site.gateway.acknowledgeCommand({ commandId, status: 'acknowledged' });
  await ageCommand(site, commandId, ageMs);

  await runScheduledFunction('sweepCommands');

  const { activeCommandIds } = await readStoredDocument(`gateways/${site.siteId}`);
  return { command: await readCommand(site, commandId), activeCommandIds };
}

test('stores timed_out 60 s after creation and removes the pointer', async () => {
  const { command, activeCommandIds } = await sweepCommand({ ageMs: 60_000 });

  expect(command).toMatchObject({ status: 'timed_out', resultState: null, deliveredAt: null });
  expect(activeCommandIds).toEqual({});
});

test('stores failed 300 s after acknowledgement and removes the pointer', async () => {
  const { command, activeCommandIds } = await sweepCommand({
    ageMs: 300_000,
    isAcknowledged: true,
  });

  expect(command).toMatchObject({ status: 'failed', failureCause: 'no_result' });
  expect(activeCommandIds).toEqual({});
});

test('leaves a command that was acknowledged 2 minutes ago', async () => {
  const { command } = await sweepCommand({ ageMs: 120_000, isAcknowledged: true });

  expect(command.status).toBe('acknowledged');
});
