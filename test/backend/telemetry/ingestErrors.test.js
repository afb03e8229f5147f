import { createGatewayClient } from '../../../dev/client/gatewayClient.js';
import { getFunctionUrl } from '../../../dev/client/http.js';
import { createAdmin, createEquippedSite, createGateway } from '../../support/fixtures.js';
import { updateStoredDocument } from '../../support/storedDocuments.js';
import { readAlarms, readSiteDocument } from './siteDocuments.js';

const LOW_FUEL = { 'DG-1': { fuel_pct: 18.5 } };

let admin;

beforeAll(async () => {
  admin = await createAdmin();
});

describe('a refused request', () => {
  let site;
  let message;
  let revokedKey;

  beforeAll(async () => {
    site = await createEquippedSite(admin);
    revokedKey = site.gateway.gatewayKey;
    site.gateway = await createGateway(admin, site);
    message = site.gateway.buildMessage(LOW_FUEL);
  });

  const readReadings = () => readSiteDocument(admin, site, 'readings');

  function sendText(method, body) {
    const headers = {
      authorization: `Bearer ${site.gateway.gatewayKey}`,
      'content-type': 'application/octet-stream',
    };
    return fetch(getFunctionUrl('ingestTelemetry'), { method, headers, body });
  }

  test.each([
    ['no key', () => null],
    ['a malformed key', () => 'not-a-key'],
    ['a wrong key', () => `mwk_${site.siteId}_${'0'.repeat(40)}`],
    ['the key of no site', () => `mwk_unknown_${'0'.repeat(40)}`],
    ['a revoked key', () => revokedKey],
    ['an Administrator’s ID token', () => admin.idToken],
  ])('gets 401 with %s and stores nothing', async (_description, getKey) => {
    const gateway = createGatewayClient({ gatewayId: site.gatewayId, gatewayKey: getKey() });

    const response = await gateway.reportValues({ ...LOW_FUEL, 'XX-1': { fuel_pct: 1 } });

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'invalid_key' } } });
    expect(await readReadings()).toBeNull();
    expect(await readSiteDocument(admin, site, 'unmatchedMessages')).toBeNull();
  });

  test.each([
    [{ gatewayId: null }, 'gatewayId must be non-empty text, got null'],
    [{ points: 'none' }, 'points must be an array, got "none"'],
    [
      { ts: '2024-05-02 08:15' },
      'ts must be an ISO 8601 time with Z or an offset, such as 2024-05-02T08:15:00Z, got "2024-05-02 08:15"',
    ],
  ])('gets 400 that names the field and value of %j', async (fields, expectedMessage) => {
    const response = await site.gateway.ingestTelemetry({ ...message, ...fields });

    expect(response).toMatchObject({
      status: 400,
      body: { error: { code: 'malformed_body', message: expectedMessage } },
    });
  });

  test('gets 400 for a batch with one malformed message, and none of it is stored', async () => {
    const response = await site.gateway.ingestTelemetry([message, { ...message, points: 7 }]);

    expect(response).toMatchObject({
      status: 400,
      body: { error: { message: '1.points must be an array, got 7' } },
    });
    expect(await readReadings()).toBeNull();
  });

  test.each([
    ['truncated JSON', '{"gatewayId":'],
    ['an empty batch', '[]'],
    ['JSON nested 50,000 deep', '['.repeat(50_000) + ']'.repeat(50_000)],
  ])('gets 400 for %s', async (_description, text) => {
    expect((await sendText('POST', text)).status).toBe(400);
  });

  test('gets 405 for GET', async () => {
    const response = await sendText('GET');

    expect(response.status).toBe(405);
    expect(response.headers.get('allow')).toBe('POST');
  });

  test.each([
    ['501 messages', () => Array(501).fill(message)],
    ['501 points in a message', () => ({ ...message, points: Array(501).fill(message.points[0]) })],
    ['over 1 MiB', () => ({ ...message, padding: 'x'.repeat(1024 * 1024) })],
  ])('gets 413 for %s and stores nothing', async (_description, buildBody) => {
    const response = await site.gateway.ingestTelemetry(buildBody());

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'too_large' } } });
    expect(await readReadings()).toBeNull();
  });
});

describe('404', () => {
  test('counts a message with another gatewayId and stores none of its batch', async () => {
    const site = await createEquippedSite(admin);
    const message = site.gateway.buildMessage(LOW_FUEL);

    const response = await site.gateway.ingestTelemetry([
      message,
      { ...message, gatewayId: 'GW-X' },
    ]);

    expect(response).toMatchObject({ status: 404, body: { error: { code: 'unknown_gateway' } } });
    expect(await readSiteDocument(admin, site, 'readings')).toBeNull();
    expect(await readSiteDocument(admin, site, 'unmatchedMessages')).toMatchObject({
      messageCount: 1,
      sources: [{ gatewayId: 'GW-X', assetSerial: null }],
    });
  });

  test('counts a message that is sent again after its 404 once', async () => {
    const site = await createEquippedSite(admin, { assetTypes: [] });
    const message = { ...site.gateway.buildMessage({}), gatewayId: 'GW-X' };

    await site.gateway.ingestTelemetry(message);
    await site.gateway.ingestTelemetry(message);

    expect((await readSiteDocument(admin, site, 'unmatchedMessages')).messageCount).toBe(1);
  });

  test('counts a message with the key of a deleted site', async () => {
    const site = await createEquippedSite(admin);
    await site.gateway.reportValues(LOW_FUEL);
    await admin.call('deleteSite', { siteId: site.siteId });

    const response = await site.gateway.reportValues(LOW_FUEL);

    expect(response.status).toBe(404);
    expect(await readSiteDocument(admin, site, 'readings')).toBeNull();
    expect(await readSiteDocument(admin, site, 'unmatchedMessages')).toMatchObject({
      messageCount: 1,
    });
  });
});

test('answers the 301st request of a minute with 429 and Retry-After', async () => {
  const site = await createEquippedSite(admin);
  await site.gateway.reportValues({});
  const { ingestState } = await readSiteDocument(admin, site, 'readings');
  await updateStoredDocument(`orgs/${admin.orgId}/readings/${site.siteId}`, {
    ingestState: JSON.stringify({
      ...JSON.parse(ingestState),
      requestTimesMs: Array(299).fill(Date.now()),
    }),
  });

  const responses = [
    await site.gateway.reportValues({}),
    await site.gateway.reportValues(LOW_FUEL),
  ];

  expect(responses.map(({ status }) => status)).toEqual([200, 429]);
  expect(responses[1].headers.get('retry-after')).toMatch(/^[1-9]\d?$/);
  expect(await readAlarms(admin, site)).toEqual([]);
});

test('answers 503 and stores nothing when the site’s state cannot be loaded', async () => {
  const site = await createEquippedSite(admin);
  await site.gateway.reportValues({});
  await updateStoredDocument(`orgs/${admin.orgId}/readings/${site.siteId}`, { ingestState: '{' });

  const response = await site.gateway.reportValues(LOW_FUEL);

  expect(response).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
  expect(await readAlarms(admin, site)).toEqual([]);
});
