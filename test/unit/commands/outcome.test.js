import {
  applyDeadline,
  applyDelivery,
  applyGatewayAnswer,
  applyMaintenanceLock,
  createQueuedStatus,
} from '@mastwatch/functions/domain/commands/status';
import { formatTimeLeft } from '../../../helpers/commands/labels';
import { describeOutcome, isRetrySafe } from '../../../helpers/commands/outcome';
import { listTimelineSteps } from '../../../helpers/commands/timeline';

const RUNNING = { status: 'succeeded', resultState: 'running' };
const OVERCRANK = { status: 'failed', error: 'Overcrank' };
const CONTEXT = { isPhoneOffline: false, isOverdue: false, isRecent: true, comparison: null };

function applyAnswer(command, answer, nowMs) {
  return applyGatewayAnswer(command, answer, nowMs).command;
}

const sent = {
  ...createQueuedStatus(0),
  action: 'start',
  parameters: {},
  assetType: 'generator',
  gatewayId: 'GW-0042',
};
const fetched = applyDelivery(sent, 500);
const acknowledged = applyAnswer(fetched, { status: 'acknowledged' }, 1_000);

const COMMANDS = {
  sent,
  acknowledged,
  succeeded: applyAnswer(acknowledged, RUNNING, 14_000),
  'failed by the gateway': applyAnswer(acknowledged, OVERCRANK, 14_000),
  'timed out': applyDeadline(sent, 60_000),
  'without a result': applyDeadline(acknowledged, 301_000),
  'cancelled by a lock': applyMaintenanceLock(sent, 1_000),
  'timed out, then reported as failed': applyAnswer(fetched, OVERCRANK, 70_000),
  'timed out, then reported as running': applyAnswer(fetched, RUNNING, 70_000),
  'reported as failed after 300 s': applyAnswer(acknowledged, OVERCRANK, 400_000),
  'reported as running after 300 s': applyAnswer(acknowledged, RUNNING, 400_000),
  'succeeded with the state stopped': applyAnswer(
    acknowledged,
    { ...RUNNING, resultState: 'stopped' },
    14_000,
  ),
};

describe.each([
  ['sent', 'Waiting for the site', false],
  ['acknowledged', 'In progress at the site', false],
  ['succeeded', 'Generator is running', false],
  ['failed by the gateway', 'Command failed', true],
  ['timed out', 'Timed out', true],
  ['without a result', 'Outcome unknown', false],
  ['cancelled by a lock', 'Command cancelled', false],
  ['timed out, then reported as failed', 'Timed out', true],
  ['timed out, then reported as running', 'Late result', false],
  ['reported as failed after 300 s', 'Command failed', true],
  ['reported as running after 300 s', 'Late result', false],
  ['succeeded with the state stopped', 'Unexpected state', false],
])('a start %s', (name, expectedHeadline, isRetryExpected) => {
  test(`has the headline "${expectedHeadline}"`, () => {
    expect(describeOutcome(COMMANDS[name], CONTEXT).headline).toBe(expectedHeadline);
  });

  test(`is ${isRetryExpected ? 'safe' : 'not safe'} to retry`, () => {
    expect(isRetrySafe(COMMANDS[name])).toBe(isRetryExpected);
  });
});

test.each([
  ['sent', { isPhoneOffline: true }, 'Status unknown'],
  ['sent', { isOverdue: true }, 'Checking the outcome'],
  ['succeeded', { comparison: 'disagrees' }, 'Readings disagree'],
  ['succeeded', { isRecent: false }, 'Command succeeded'],
])('a %s start in the context %j has the headline "%s"', (name, overrides, expectedHeadline) => {
  expect(describeOutcome(COMMANDS[name], { ...CONTEXT, ...overrides }).headline).toBe(
    expectedHeadline,
  );
});

test.each([
  ['The gateway never fetched the command.', sent],
  ['The gateway fetched the command but didn’t acknowledge it.', fetched],
])('a timeout says "%s"', (expectedText, command) => {
  expect(describeOutcome(applyDeadline(command, 60_000), CONTEXT).message).toContain(expectedText);
});

test.each([
  ['Waiting for the gateway', sent],
  ['Fetched by gateway GW-0042', fetched],
  ['Never fetched by the gateway', COMMANDS['timed out']],
])('the Sent step reads "%s"', (expectedDetail, command) => {
  expect(listTimelineSteps(command)[1].detail).toBe(expectedDetail);
});

test('the timeline lists a late result after the final status', () => {
  expect(listTimelineSteps(COMMANDS['reported as running after 300 s']).slice(-2)).toMatchObject([
    { label: 'Failed', timeMs: 301_000 },
    { label: 'Late result: succeeded', detail: 'The generator reports running', timeMs: 400_000 },
  ]);
});

test.each([
  ['Times out in 52\u00A0s', sent, 8_000],
  ['Times out in 0\u00A0s', sent, 60_500],
  ['Result due within 4\u00A0min 50\u00A0s', acknowledged, 11_000],
])('the countdown reads "%s"', (expectedText, command, nowMs) => {
  expect(formatTimeLeft(command, nowMs)).toBe(expectedText);
});

test.each([
  ['23.9', 'Setpoint is 23.9 °C'],
  ['26', 'Unexpected state'],
])('a request for 24 °C that reports %s has the headline "%s"', (resultState, expectedHeadline) => {
  const request = { ...sent, action: 'set_temperature', parameters: { setpointC: 24 } };
  const command = applyAnswer(request, { status: 'succeeded', resultState }, 2_000);

  expect(describeOutcome(command, CONTEXT).headline).toBe(expectedHeadline);
});
