import { DAY_MS, HOUR_MS } from '@mastwatch/functions/domain/time';
import {
  describeClockOffset,
  describeRejectedPoint,
  findWrongGatewayId,
  getGatewayStatus,
  getSourceStatus,
} from '../../../helpers/admin/gatewayStatus';

const SITE = { gatewayId: 'GW-42', gatewayKeyIssuedAt: 1000, status: 'online' };
const GENERATOR = {
  type: 'generator',
  name: 'Generator 1',
  serial: 'DG-1',
  pointMap: [{ sourcePoint: 'R1027', point: 'fuel_pct' }],
};

test.each([
  ['noKey', { gatewayKeyIssuedAt: null }, null],
  ['waiting', {}, null],
  ['waiting', {}, { lastSeenAt: 999 }],
  ['connected', { status: 'alarm' }, { lastSeenAt: 2000 }],
  ['silent', { status: 'offline' }, { lastSeenAt: 2000 }],
])('the gateway is %s for the site %j and the readings %j', (status, siteFields, readings) => {
  expect(getGatewayStatus({ ...SITE, ...siteFields }, readings)).toBe(status);
});

test.each([
  ['unknownSerial', { gatewayId: 'GW-42', assetSerial: 'DG-2' }],
  ['resolved', { gatewayId: 'GW-42', assetSerial: 'dg-1' }],
  ['unknownGateway', { gatewayId: 'GW-24', assetSerial: null }],
  ['resolved', { gatewayId: 'gw-42', assetSerial: null }],
])('an unmatched source is %s for %j', (status, source) => {
  expect(getSourceStatus(source, { site: SITE, assets: [GENERATOR] })).toBe(status);
});

describe('findWrongGatewayId', () => {
  const sources = [{ gatewayId: 'GW-24', assetSerial: null, lastSeenAt: 2000 }];

  test('finds the gatewayId of a site that has never matched', () => {
    expect(findWrongGatewayId({ sources, site: SITE, readings: null })).toBe('GW-24');
  });

  test('ignores it once a later message has matched', () => {
    expect(findWrongGatewayId({ sources, site: SITE, readings: { lastSeenAt: 3000 } })).toBeNull();
  });
});

test.each([
  [-3 * HOUR_MS + 400, '3\u00A0h ahead'],
  [20_000 * DAY_MS, '55 years behind'],
])('describes the clock offset %d as %p', (offsetMs, description) => {
  expect(describeClockOffset(offsetMs)).toBe(description);
});

test.each([
  ['fuel_pct', 'Generator 1 · Fuel level'],
  ['r1027', 'Generator 1 · Fuel level'],
  ['R9', 'Generator 1 · R9'],
])('names the rejected point %s as %p', (point, description) => {
  expect(describeRejectedPoint({ assetSerial: 'DG-1', point }, GENERATOR)).toBe(description);
});
