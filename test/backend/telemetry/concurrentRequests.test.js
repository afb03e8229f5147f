/** Runs requests in this process, as one deployed instance does. The emulator forks for each. */
import { parseGatewayKey } from '../../../functions/common/gatewayKeys.js';
import { storeTelemetry } from '../../../functions/telemetry/storeTelemetry.js';
import { createAdmin, createEquippedSite, createGateway } from '../../support/fixtures.js';
import { readAlarms } from './siteDocuments.js';

let admins;
let sites;

function reportFuel({ gateway }, fuelPct) {
  return storeTelemetry({
    credential: parseGatewayKey(gateway.gatewayKey),
    body: gateway.buildMessage({ 'DG-1': { fuel_pct: fuelPct } }),
    nowMs: Date.now(),
  });
}

beforeEach(async () => {
  admins = [await createAdmin(), await createAdmin()];
  sites = [await createEquippedSite(admins[0]), await createEquippedSite(admins[1])];
  await Promise.all(sites.map((site) => reportFuel(site, 80)));
});

test("applies each organisation's own threshold to simultaneous messages", async () => {
  await admins[1].call('updateOrganisation', { lowFuelPct: 40 });

  await Promise.all(sites.map((site) => reportFuel(site, 30)));

  expect(await readAlarms(admins[0], sites[0])).toEqual([]);
  expect(await readAlarms(admins[1], sites[1])).toMatchObject([{ type: 'low_fuel' }]);
});

test('refuses only the revoked key among simultaneous messages', async () => {
  await createGateway(admins[0], sites[0]);

  const outcomes = await Promise.allSettled(sites.map((site) => reportFuel(site, 79)));

  expect(outcomes).toMatchObject([
    { reason: { httpStatus: 401 } },
    { value: { acceptedCount: 1 } },
  ]);
});
