import { dropWhile, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { runScheduledFunction } from '../../../dev/scheduler/scheduledFunctions.js';
import {
  ageCommand,
  createOnlineSite,
  readCommand,
  sendCommand,
} from '../../support/commandFixtures.js';
import { createAdmin } from '../../support/fixtures.js';

const FINAL_STATUSES = ['succeeded', 'failed', 'timed_out'];

function defineAnswer(status) {
  return (site, commandId) => site.gateway.acknowledgeCommand({ commandId, status });
}

const EVENTS = {
  poll: (site) => site.gateway.pollCommands(),
  acknowledge: defineAnswer('acknowledged'),
  succeed: defineAnswer('succeeded'),
  fail: defineAnswer('failed'),
  sweep: () => runScheduledFunction('sweepCommands'),
  advanceOneMinute: (site, commandId) => ageCommand(site, commandId, 60_000),
  advanceFiveMinutes: (site, commandId) => ageCommand(site, commandId, 300_000),
};

/** Returns the command's stored status after each event. */
async function replayEvents(site, commandId, eventNames) {
  const statuses = [];
  for (const eventName of eventNames) {
    await EVENTS[eventName](site, commandId);
    statuses.push((await readCommand(site, commandId)).status);
  }
  return statuses;
}

// Every run sends to one asset, so a run that left it locked would fail the next sendCommand.
test('keeps each final status and frees the asset, for any order of events', async () => {
  const admin = await createAdmin();
  const site = await createOnlineSite(admin);
  const eventNamesArbitrary = fc.array(fc.constantFrom(...Object.keys(EVENTS)), {
    minLength: 4,
    maxLength: 7,
  });

  const property = fc.asyncProperty(eventNamesArbitrary, async (eventNames) => {
    const commandId = await sendCommand(admin, site);

    const statuses = await replayEvents(site, commandId, [...eventNames, 'advanceFiveMinutes']);

    const finalStatuses = dropWhile(statuses, (status) => !FINAL_STATUSES.includes(status));
    expect(uniq(finalStatuses).length).toBeLessThanOrEqual(1);
  });

  await fc.assert(property, { seed: 20_240_502, numRuns: 6, endOnFailure: true });
});
