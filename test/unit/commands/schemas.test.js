import {
  acknowledgeCommandSchema,
  pollCommandsSchema,
  sendCommandSchema,
  setMaintenanceLockSchema,
} from '@mastwatch/functions/domain/schemas/command';
import { validateInput } from '@mastwatch/functions/domain/schemas/validate';

const COMMAND_ID = '3f0e7c52-8b1d-4a57-9d0a-6f2f4c1b9e11';

test.each([
  [{ commandId: '../sites' }, 'commandId'],
  [{ action: 'constructor' }, 'action'],
  [{ action: 'set_temperature' }, 'parameters.setpointC'],
  [{ action: 'set_temperature', parameters: { setpointC: 17 } }, 'parameters.setpointC'],
  [{ action: 'set_temperature', parameters: { setpointC: 36 } }, 'parameters.setpointC'],
  [{ action: 'set_temperature', parameters: { setpointC: '24' } }, 'parameters.setpointC'],
  [{ parameters: { setpointC: 24 } }, 'parameters.setpointC'],
  [{ parameters: { runMinutes: 30 } }, 'parameters'],
  [{ acceptedWarnings: ['all'] }, 'acceptedWarnings.0'],
  [{ expiresAt: '2024-05-02T08:15:00' }, 'expiresAt'],
])('sendCommand refuses %j and names %s', (overrides, expectedField) => {
  const data = { commandId: COMMAND_ID, assetId: 'a1', action: 'start', ...overrides };

  expect(validateInput(sendCommandSchema, data).error.field).toBe(expectedField);
});

test.each([undefined, '', '  '])(
  'setMaintenanceLock does not read reason %j as a lift',
  (reason) => {
    expect(validateInput(setMaintenanceLockSchema, { siteId: 's1', reason }).error.field).toBe(
      'reason',
    );
  },
);

test('pollCommands refuses a timeout over 50 s', () => {
  const { error } = validateInput(pollCommandsSchema, { gatewayId: 'GW-1', timeoutSeconds: 51 });

  expect(error.message).toBe('timeoutSeconds must be in [0, 50], got 51');
});

test('acknowledgeCommand converts a numeric resultState to text', () => {
  const answer = { gatewayId: 'GW-1', commandId: COMMAND_ID, status: 'succeeded', resultState: 24 };

  expect(validateInput(acknowledgeCommandSchema, answer).data).toMatchObject({
    resultState: '24',
    error: null,
  });
});

test('acknowledgeCommand replaces a lone surrogate in error', () => {
  const answer = {
    gatewayId: 'GW-1',
    commandId: COMMAND_ID,
    status: 'failed',
    error: 'E12 \uD83D',
  };

  expect(validateInput(acknowledgeCommandSchema, answer).data.error).toBe('E12 \uFFFD');
});

test('acknowledgeCommand keeps the first 500 characters of a longer error', () => {
  const error = 'x'.repeat(501);
  const answer = { gatewayId: 'GW-1', commandId: COMMAND_ID, status: 'failed', error };

  expect(validateInput(acknowledgeCommandSchema, answer).data.error).toHaveLength(500);
});
