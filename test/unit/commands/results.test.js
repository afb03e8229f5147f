import {
  compareResultWithReadings,
  getResultDefinition,
} from '@mastwatch/functions/domain/commands/results';
import {
  applyGatewayAnswer,
  createQueuedStatus,
} from '@mastwatch/functions/domain/commands/status';

function createFinishedCommand({
  action = 'start',
  resultState = 'running',
  resultMs = 10_400,
} = {}) {
  const command = { ...createQueuedStatus(0), assetId: 'a1', action, parameters: {} };
  return applyGatewayAnswer(command, { status: 'succeeded', resultState }, resultMs).command;
}

function createReadings({ point = 'run_state', value, ts, lastSeenAt = ts }) {
  return { points: { a1: { [point]: { value, ts } } }, lastSeenAt };
}

test('waits while the only reading is older than the result', () => {
  const readings = createReadings({ value: 0, ts: 9_000, lastSeenAt: 11_000 });

  expect(compareResultWithReadings(createFinishedCommand(), readings)).toBe('waiting');
});

test('waits when a fast gateway clock dated an earlier reading after the result', () => {
  const readings = createReadings({ value: 0, ts: 120_000, lastSeenAt: 1_000 });

  expect(compareResultWithReadings(createFinishedCommand(), readings)).toBe('waiting');
});

test('uses a later message whose whole-second time is the second of the result', () => {
  const readings = createReadings({ value: 1, ts: 10_000, lastSeenAt: 10_700 });

  expect(compareResultWithReadings(createFinishedCommand(), readings)).toBe('agrees');
});

test('disagrees when a newer reading shows another state', () => {
  const readings = createReadings({ value: 0, ts: 11_000 });

  expect(compareResultWithReadings(createFinishedCommand(), readings)).toBe('disagrees');
});

test('agrees when a generator that was cooling down has stopped', () => {
  const command = createFinishedCommand({ action: 'stop', resultState: 'cooling_down' });

  expect(compareResultWithReadings(command, createReadings({ value: 0, ts: 11_000 }))).toBe(
    'agrees',
  );
});

test('compares a reported setpoint as a number', () => {
  const command = createFinishedCommand({ action: 'set_temperature', resultState: '24.0' });
  const readings = createReadings({ point: 'setpoint_c', value: 24, ts: 11_000 });

  expect(compareResultWithReadings(command, readings)).toBe('agrees');
});

test('compares with the requested state when the gateway reports none', () => {
  const command = createFinishedCommand({ resultState: null });

  expect(compareResultWithReadings(command, createReadings({ value: 0, ts: 11_000 }))).toBe(
    'disagrees',
  );
});

test('compares a late result with the readings after it', () => {
  const command = createFinishedCommand({ resultMs: 90_000 });

  expect(compareResultWithReadings(command, createReadings({ value: 1, ts: 91_000 }))).toBe(
    'agrees',
  );
});

test('compares nothing for an action that no point reflects', () => {
  const command = createFinishedCommand({ action: 'boost_charge', resultState: 'boost' });

  expect(compareResultWithReadings(command, createReadings({ value: 1, ts: 11_000 }))).toBeNull();
});

test('has no definition for a resultState that names an Object property', () => {
  expect(getResultDefinition('start', 'constructor')).toBeNull();
});
