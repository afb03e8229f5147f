import { createGatewayClient } from '../../../dev/client/gatewayClient.js';
import { getPlantValues } from '../../../dev/simulator/plant.js';
import { SimulatedGateway } from '../../../dev/simulator/SimulatedGateway.js';
import { buildPlant, MIDNIGHT_MS } from './plantFixtures.js';

const OK = { status: 200, body: {} };
const UNLOCK = { commandId: 'command-1', assetSerial: 'door', action: 'unlock' };
const LOCK = { commandId: 'command-2', assetSerial: 'door', action: 'lock' };

function buildRefusal(status) {
  return { status, body: { error: { code: 'refused', message: 'refused' } } };
}

function buildGateway({ commands = [UNLOCK], commandFault } = {}) {
  const client = {
    buildMessage: createGatewayClient({ gatewayId: 'GW-1' }).buildMessage,
    ingestTelemetry: jest.fn().mockResolvedValue(OK),
    pollCommands: jest.fn().mockResolvedValue({ status: 200, body: { commands } }),
    acknowledgeCommand: jest.fn().mockResolvedValue(OK),
  };
  return {
    client,
    gateway: new SimulatedGateway({ client, plant: buildPlant(['door']), commandFault }),
  };
}

async function runQueuedCommands(gateway) {
  await Promise.all([gateway.runQueuedCommands(), jest.runAllTimersAsync()]);
}

function listAnswerStatuses(client) {
  return client.acknowledgeCommand.mock.calls.map(([{ status }]) => status);
}

function isDoorLocked(gateway) {
  return getPlantValues(gateway.plant).door.locked === 1;
}

beforeEach(() => jest.useFakeTimers({ now: MIDNIGHT_MS }));
afterEach(() => jest.useRealTimers());

test('acknowledges a command and then reports its result', async () => {
  const { client, gateway } = buildGateway();

  await runQueuedCommands(gateway);

  expect(client.acknowledgeCommand.mock.calls).toEqual([
    [{ commandId: 'command-1', status: 'acknowledged' }],
    [{ commandId: 'command-1', status: 'succeeded', resultState: 'unlocked' }],
  ]);
});

test('reports the new readings at once after a command', async () => {
  const { client, gateway } = buildGateway();

  await runQueuedCommands(gateway);

  const [[message]] = client.ingestTelemetry.mock.lastCall;
  expect(message.points).toContainEqual({ assetSerial: 'door', point: 'locked', value: 0 });
});

test('does not operate when its acknowledgement gets 409', async () => {
  const { client, gateway } = buildGateway();
  client.acknowledgeCommand.mockResolvedValue(buildRefusal(409));

  await runQueuedCommands(gateway);

  expect(isDoorLocked(gateway)).toBe(true);
});

test('fails a command whose acknowledgement took more than 10 s', async () => {
  const { client, gateway } = buildGateway();
  client.acknowledgeCommand.mockImplementationOnce(async () => {
    jest.setSystemTime(MIDNIGHT_MS + 10_001);
    return OK;
  });

  await runQueuedCommands(gateway);

  expect(listAnswerStatuses(client)).toEqual(['acknowledged', 'failed']);
  expect(isDoorLocked(gateway)).toBe(true);
});

test('operates once for a command that is delivered twice', async () => {
  const { gateway } = buildGateway({ commands: [UNLOCK, LOCK, UNLOCK] });

  await runQueuedCommands(gateway);

  expect(isDoorLocked(gateway)).toBe(true);
});

test.each([
  ['ignore', []],
  ['fail', ['acknowledged', 'failed']],
])('with commandFault %s answers %j', async (commandFault, expectedStatuses) => {
  const { client, gateway } = buildGateway({ commandFault });

  await runQueuedCommands(gateway);

  expect(listAnswerStatuses(client)).toEqual(expectedStatuses);
});

test('sends a message that got 503 again, before the next one', async () => {
  const { client, gateway } = buildGateway();
  client.ingestTelemetry.mockResolvedValueOnce(buildRefusal(503));
  await expect(gateway.reportReadings()).rejects.toThrow('503');
  jest.setSystemTime(MIDNIGHT_MS + 10_000);

  await gateway.reportReadings();

  const [messages] = client.ingestTelemetry.mock.lastCall;
  expect(messages.map(({ ts }) => ts)).toEqual([
    '2025-05-02T00:00:00.000Z',
    '2025-05-02T00:00:10.000Z',
  ]);
});
