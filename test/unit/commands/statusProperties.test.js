import {
  applyDeadline,
  applyDelivery,
  applyGatewayAnswer,
  applyMaintenanceLock,
  createQueuedStatus,
  isCommandActive,
  isCommandQueued,
} from '@mastwatch/functions/domain/commands/status';
import { dropWhile, uniq } from 'es-toolkit';
import fc from 'fast-check';

const RUN_OPTIONS = { seed: 20_240_502, numRuns: 1000 };

const TRANSITIONS = {
  deliver: (command, nowMs) => ({ command: applyDelivery(command, nowMs) }),
  sweep: (command, nowMs) => ({ command: applyDeadline(command, nowMs) }),
  lock: (command, nowMs) => ({ command: applyMaintenanceLock(command, nowMs) }),
  acknowledge: (command, nowMs) => applyGatewayAnswer(command, { status: 'acknowledged' }, nowMs),
  succeed: (command, nowMs) => applyGatewayAnswer(command, { status: 'succeeded' }, nowMs),
  fail: (command, nowMs) => applyGatewayAnswer(command, { status: 'failed' }, nowMs),
};

/** Returns {type, nowMs, command, isAccepted} after each event, for a command created at 0. */
function replayEvents(events) {
  let command = createQueuedStatus(0);
  let nowMs = 0;
  return events.map(({ type, delayMs }) => {
    nowMs += delayMs;
    const transition = TRANSITIONS[type](command, nowMs);
    command = transition.command;
    return { type, nowMs, ...transition };
  });
}

const eventArbitrary = fc.record({
  type: fc.constantFrom(...Object.keys(TRANSITIONS)),
  delayMs: fc.oneof(
    { weight: 3, arbitrary: fc.integer({ min: 0, max: 20_000 }) },
    fc.constantFrom(59_999, 60_000, 299_999, 300_000),
  ),
});
const stepsArbitrary = fc.array(eventArbitrary, { minLength: 1, maxLength: 12 }).map(replayEvents);

function assertForAnyOrder(checkSteps) {
  fc.assert(fc.property(stepsArbitrary, checkSteps), RUN_OPTIONS);
}

test('never changes a final status', () => {
  assertForAnyOrder((steps) => {
    const finalSteps = dropWhile(steps, ({ command }) => isCommandActive(command));

    expect(uniq(finalSteps.map(({ command }) => command.status)).length).toBeLessThanOrEqual(1);
  });
});

test('never keeps an asset locked 360 s after creation', () => {
  assertForAnyOrder((steps) => {
    expect(isCommandActive(applyDeadline(steps.at(-1).command, 360_000))).toBe(false);
  });
});

test('never offers a command for delivery from 60 s after creation', () => {
  assertForAnyOrder((steps) => {
    const lateSteps = steps.filter(({ nowMs }) => nowMs >= 60_000);

    expect(lateSteps.filter(({ command }) => isCommandQueued(command))).toEqual([]);
  });
});

test('never accepts an acknowledgement from 60 s after creation', () => {
  assertForAnyOrder((steps) => {
    const lateSteps = steps.filter(({ type, nowMs }) => type === 'acknowledge' && nowMs >= 60_000);

    expect(lateSteps.filter(({ isAccepted }) => isAccepted)).toEqual([]);
  });
});

test('never times out or cancels a command whose acknowledgement it accepted', () => {
  assertForAnyOrder((steps) => {
    fc.pre(steps.some(({ type, isAccepted }) => type === 'acknowledge' && isAccepted));
    const { status, failureCause } = applyDeadline(steps.at(-1).command, 360_000);

    expect(['succeeded', 'gateway', 'no_result']).toContain(failureCause ?? status);
  });
});

test('records each status at most once', () => {
  assertForAnyOrder((steps) => {
    const statuses = steps.at(-1).command.statusHistory.map(({ status }) => status);

    expect(statuses).toEqual(uniq(statuses));
  });
});
