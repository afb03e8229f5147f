import { createGatewayClient } from '../../../dev/client/gatewayClient.js';
import {
  ageCommand,
  createOnlineSite,
  readCommand,
  sendCommand,
} from '../../support/commandFixtures.js';
import { createAdmin, createGateway } from '../../support/fixtures.js';

let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

/** Returns a new site with a queued start, and a function that answers it as the gateway. */
async function createQueuedCommand() {
  const site = await createOnlineSite(admin);
  const commandId = await sendCommand(admin, site);
  const sendAnswer = (status, fields) =>
    site.gateway.acknowledgeCommand({ commandId, status, ...fields });
  return { site, commandId, sendAnswer };
}

describe('pollCommands', () => {
  test('delivers the commands of two assets, with their parameters', async () => {
    const site = await createOnlineSite(admin, {
      assetTypes: ['generator', 'air_con'],
      values: { 'DG-1': { run_state: 0 }, 'AC-1': { setpoint_c: 27 } },
    });
    const startId = await sendCommand(admin, site);
    const request = { action: 'set_temperature', parameters: { setpointC: 24 } };
    const setpointId = await sendCommand(admin, site, {
      ...request,
      assetId: site.assetIds.air_con,
    });

    const { body } = await site.gateway.pollCommands();

    expect(new Set(body.commands)).toEqual(
      new Set([
        { commandId: startId, assetSerial: 'DG-1', action: 'start', parameters: {} },
        { commandId: setpointId, assetSerial: 'AC-1', ...request },
      ]),
    );
  });

  test('records the fetch', async () => {
    const { site, commandId } = await createQueuedCommand();
    await site.gateway.pollCommands();

    expect(await readCommand(site, commandId)).toMatchObject({
      status: 'sent',
      deliveredAt: expect.any(Number),
    });
  });

  test('repeats a fetched command', async () => {
    const { site, commandId } = await createQueuedCommand();
    await site.gateway.pollCommands();

    expect((await site.gateway.pollCommands()).body.commands).toMatchObject([{ commandId }]);
  });

  test('does not repeat an acknowledged command', async () => {
    const { site, sendAnswer } = await createQueuedCommand();
    await site.gateway.pollCommands();

    await sendAnswer('acknowledged');

    expect((await site.gateway.pollCommands()).body.commands).toEqual([]);
  });

  test('answers a held poll when a command is queued', async () => {
    const site = await createOnlineSite(admin);
    const heldPoll = site.gateway.pollCommands(50);
    const idlePoll = await site.gateway.pollCommands(1);

    const commandId = await sendCommand(admin, site);

    expect(idlePoll.body).toEqual({ commands: [] });
    expect((await heldPoll).body.commands).toMatchObject([{ commandId }]);
  });

  test('ends a held poll with 401 when its key is revoked', async () => {
    const site = await createOnlineSite(admin);
    const heldPoll = site.gateway.pollCommands(50);
    await site.gateway.pollCommands(1);

    await createGateway(admin, site);

    expect((await heldPoll).status).toBe(401);
  });
});

describe('acknowledgeCommand', () => {
  test('takes a command through acknowledged to succeeded', async () => {
    const { site, commandId, sendAnswer } = await createQueuedCommand();

    expect((await sendAnswer('acknowledged')).body).toEqual({ status: 'acknowledged' });
    expect((await sendAnswer('succeeded', { resultState: 'running' })).body).toEqual({
      status: 'succeeded',
    });

    expect(await readCommand(site, commandId)).toMatchObject({
      resultState: 'running',
      statusHistory: ['pending', 'sent', 'acknowledged', 'succeeded'].map((status) => ({ status })),
    });
  });

  test('leaves a newer command queued when an older one gets a late result', async () => {
    const { site, commandId, sendAnswer } = await createQueuedCommand();
    await ageCommand(site, commandId, 70_000);
    const newerCommandId = await sendCommand(admin, site);

    await sendAnswer('failed');

    expect((await site.gateway.pollCommands()).body.commands).toMatchObject([
      { commandId: newerCommandId },
    ]);
  });

  test('stores a result after 300 s as lateResult and answers 409', async () => {
    const { site, commandId, sendAnswer } = await createQueuedCommand();
    await sendAnswer('acknowledged');
    await ageCommand(site, commandId, 300_000);

    const response = await sendAnswer('succeeded', { resultState: 'running' });

    expect(response.status).toBe(409);
    expect(await readCommand(site, commandId)).toMatchObject({
      status: 'failed',
      resultState: null,
      lateResult: { status: 'succeeded', resultState: 'running' },
    });
  });
});

describe('a command that the gateway failed', () => {
  let site;
  let commandId;
  let sendAnswer;

  beforeAll(async () => {
    ({ site, commandId, sendAnswer } = await createQueuedCommand());
    await sendAnswer('failed', { error: 'Overcrank' });
  });

  test("keeps the gateway's reason", async () => {
    expect(await readCommand(site, commandId)).toMatchObject({
      status: 'failed',
      error: 'Overcrank',
    });
  });

  test('answers 200 to a repeat', async () => {
    expect((await sendAnswer('failed')).status).toBe(200);
  });

  test('answers 409 to another final status', async () => {
    expect(await sendAnswer('succeeded')).toMatchObject({
      status: 409,
      body: { error: { code: 'command_finished' } },
    });
  });

  test('answers 400 to a status that gateways cannot set', async () => {
    expect((await sendAnswer('sent')).status).toBe(400);
  });

  test('frees its asset', async () => {
    await expect(sendCommand(admin, site)).resolves.toEqual(expect.any(String));
  });
});

describe('a gateway that reconnects after 70 s', () => {
  let queuedCommand;

  beforeAll(async () => {
    queuedCommand = await createQueuedCommand();
    await ageCommand(queuedCommand.site, queuedCommand.commandId, 70_000);
  });

  test('gets no command', async () => {
    expect((await queuedCommand.site.gateway.pollCommands()).body).toEqual({ commands: [] });
  });

  test('gets 409 for its acknowledgement', async () => {
    expect(await queuedCommand.sendAnswer('acknowledged')).toMatchObject({
      status: 409,
      body: { error: { code: 'command_expired' } },
    });
  });
});

describe("another site's key", () => {
  let site;
  let commandId;
  let otherGateway;

  beforeAll(async () => {
    ({ site, commandId } = await createQueuedCommand());
    otherGateway = (await createOnlineSite(admin)).gateway;
  });

  test('fetches nothing under its own gatewayId', async () => {
    expect((await otherGateway.pollCommands()).body).toEqual({ commands: [] });
  });

  test("gets 404 when it polls under this site's gatewayId", async () => {
    const client = createGatewayClient({ ...otherGateway, gatewayId: site.gatewayId });

    expect((await client.pollCommands()).status).toBe(404);
  });

  test('gets 404 for its answer, which changes nothing', async () => {
    const response = await otherGateway.acknowledgeCommand({ commandId, status: 'succeeded' });

    expect(response.status).toBe(404);
    expect(await readCommand(site, commandId)).toMatchObject({ status: 'sent', lateResult: null });
  });

  test("gets 401 from both endpoints with this site's id spliced in", async () => {
    const gatewayKey = `mwk_${site.siteId}_${otherGateway.gatewayKey.split('_')[2]}`;
    const client = createGatewayClient({ gatewayId: site.gatewayId, gatewayKey });

    expect((await client.pollCommands(50)).status).toBe(401);
    expect((await client.acknowledgeCommand({ commandId, status: 'failed' })).status).toBe(401);
  });
});
