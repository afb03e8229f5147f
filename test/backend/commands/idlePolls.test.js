/** Runs polls in this process, as one deployed instance does. The emulator forks for each. */
import { noop } from 'es-toolkit';
import { answerPoll } from '../../../functions/commands/pollCommands.js';
import { database } from '../../../functions/common/database.js';
import { gatewayChangesRef } from '../../../functions/common/gatewayChanges.js';
import { parseGatewayKey } from '../../../functions/common/gatewayKeys.js';
import { createOnlineSite, sendCommand } from '../../support/commandFixtures.js';
import { buildSiteData, createAdmin, createGateway } from '../../support/fixtures.js';

const SHORT_TIMEOUT_SECONDS = 0.05;

let admin;
let site;
let readSpy;
let releaseListener;

function sendPoll({ gatewayId, gatewayKey }, timeoutSeconds, { signal } = new AbortController()) {
  const body = { gatewayId, timeoutSeconds };
  return answerPoll({ credential: parseGatewayKey(gatewayKey), body, signal });
}

/** Holds another organisation's poll, which keeps a listener open. Returns the release function. */
async function retainListener() {
  const { gateway } = await createOnlineSite(await createAdmin());
  const abortController = new AbortController();
  const heldPoll = sendPoll(gateway, 50, abortController);
  await pollUntilCached(gateway);
  return () => {
    abortController.abort();
    return heldPoll;
  };
}

async function pollUntilCached(gateway) {
  do {
    readSpy.mockClear();
    await sendPoll(gateway, SHORT_TIMEOUT_SECONDS);
  } while (readSpy.mock.calls.length > 0);
}

beforeEach(async () => {
  readSpy = jest.spyOn(database, 'getAll');
  admin = await createAdmin();
  site = await createOnlineSite(admin);
  releaseListener = await retainListener();
  await pollUntilCached(site.gateway);
});

afterEach(async () => {
  await releaseListener();
  jest.restoreAllMocks();
});

describe('the poll of a gateway that was idle', () => {
  test('reads no document', async () => {
    await sendPoll(site.gateway, SHORT_TIMEOUT_SECONDS);

    expect(readSpy).not.toHaveBeenCalled();
  });

  test('gets a command that is queued while it is held', async () => {
    const heldPoll = sendPoll(site.gateway, 50);

    const commandId = await sendCommand(admin, site);

    expect((await heldPoll).commands).toMatchObject([{ commandId }]);
  });

  test.each([0, 50])('gets a queued command with timeoutSeconds %d', async (timeoutSeconds) => {
    const commandId = await sendCommand(admin, site);

    expect((await sendPoll(site.gateway, timeoutSeconds)).commands).toMatchObject([{ commandId }]);
  });

  test('gets a command that was queued while the instance had no listener', async () => {
    await releaseListener();
    const commandId = await sendCommand(admin, site);
    releaseListener = await retainListener();

    expect((await sendPoll(site.gateway, 50)).commands).toMatchObject([{ commandId }]);
  });

  test('gets a fetched command again', async () => {
    const commandId = await sendCommand(admin, site);
    await sendPoll(site.gateway, 50);

    expect((await sendPoll(site.gateway, 50)).commands).toMatchObject([{ commandId }]);
  });

  test('gets 401 after its key is revoked', async () => {
    await createGateway(admin, site);

    await expect(sendPoll(site.gateway, 50)).rejects.toMatchObject({ httpStatus: 401 });
  });

  test('is accepted with a new key at once', async () => {
    const gateway = await createGateway(admin, site);

    expect(await sendPoll(gateway, SHORT_TIMEOUT_SECONDS)).toEqual({ commands: [] });
  });

  test('gets 404 under another gatewayId', async () => {
    const gateway = { ...site.gateway, gatewayId: 'GW-OTHER' };

    await expect(sendPoll(gateway, 50)).rejects.toMatchObject({ httpStatus: 404 });
  });

  test("gets 404 after the site's gatewayId is changed", async () => {
    await admin.call('saveSite', buildSiteData({ siteId: site.siteId }));

    await expect(sendPoll(site.gateway, 50)).rejects.toMatchObject({ httpStatus: 404 });
  });

  test('gets 404 after its site is deleted', async () => {
    await admin.call('deleteSite', { siteId: site.siteId });

    await expect(sendPoll(site.gateway, 50)).rejects.toMatchObject({ httpStatus: 404 });
  });

  test('gets 401 after its organisation is deleted', async () => {
    await admin.call('deleteAccount', { organisationName: 'Rift Valley Towers' });

    await expect(sendPoll(site.gateway, 50)).rejects.toMatchObject({ httpStatus: 401 });
  });
});

describe('a held poll gets its command through the next listener', () => {
  test.each([
    ['stalls', noop],
    ['fails', (onError) => onError(new Error('stream reset'))],
  ])('when its first listener %s', async (_case, breakListener) => {
    await releaseListener();
    const onSnapshot = jest.fn(() => noop);
    jest.spyOn(gatewayChangesRef, 'where').mockReturnValueOnce({ onSnapshot });
    const heldPoll = sendPoll(site.gateway, 50);
    await sendPoll(site.gateway, SHORT_TIMEOUT_SECONDS);
    const [, onError] = onSnapshot.mock.lastCall;
    breakListener(onError);

    const commandId = await sendCommand(admin, site);

    expect((await heldPoll).commands).toMatchObject([{ commandId }]);
  });
});
