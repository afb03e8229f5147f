import { execFileSync } from 'node:child_process';
import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { getPointDefinition } from '@mastwatch/functions/domain/points';
import { buildSampleRequest } from '../../../helpers/admin/sampleRequest';

/** Runs the request in a shell whose curl only prints its arguments, and returns them. */
function runSampleRequest(overrides) {
  const request = buildSampleRequest({
    endpointUrl: 'https://functions.example.com/ingestTelemetry',
    gatewayId: 'GW-42',
    gatewayKey: null,
    ...overrides,
  });
  const script = `GATEWAY_KEY=mwk_variable\ncurl() { printf '%s\\0' "$@"; }\n${request}`;
  const curlArguments = execFileSync('sh', ['-c', script], { encoding: 'utf8' }).split('\0');
  return { curlArguments, body: JSON.parse(curlArguments[curlArguments.indexOf('-d') + 1]) };
}

test('sends the key that was just issued', () => {
  const { curlArguments } = runSampleRequest({ gatewayKey: 'mwk_issued' });

  expect(curlArguments).toContain('Authorization: Bearer mwk_issued');
});

test('reads GATEWAY_KEY when the key is no longer known', () => {
  expect(runSampleRequest().curlArguments).toContain('Authorization: Bearer mwk_variable');
});

test('dates the message when it is run', () => {
  expect(runSampleRequest().body.ts).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/);
});

test('keeps shell syntax in a gatewayId or serial as text', () => {
  const text = String.raw`O'Neil "$(echo 1)" \n $HOME`;

  const { body } = runSampleRequest({ gatewayId: text, asset: { type: 'door', serial: text } });

  expect(body).toMatchObject({ gatewayId: text, points: [{ assetSerial: text }] });
});

test.each(Object.keys(ASSET_TYPES))('uses a catalog point for the type %s', (type) => {
  const { body } = runSampleRequest({ asset: { type, serial: 'A-1' } });

  expect(getPointDefinition(type, body.points[0].point)).not.toBeNull();
});
