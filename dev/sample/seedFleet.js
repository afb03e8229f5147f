import { HOUR_MS } from '@mastwatch/functions/domain/time';
import pMap from 'p-map';
import { createGatewayClient } from '../client/gatewayClient.js';
import { SimulatedGateway } from '../simulator/SimulatedGateway.js';
import { writeSiteHistory } from './history.js';
import { addSampleMembers, createSampleOrganisation } from './organisation.js';
import { createSamplePlant } from './samplePlant.js';
import { SCENARIOS } from './scenarios.js';

const HISTORY_CONCURRENCY = 3;

/** Returns the gateway that continues the site's history, or null when the site is offline. */
async function seedSite(orgId, site, nowMs) {
  const { siteId } = site;
  const { silentHours = 0, commandFault } = SCENARIOS[site.name] ?? {};
  const endMs = nowMs - silentHours * HOUR_MS;
  const plant = await writeSiteHistory({
    orgId,
    siteId,
    plant: createSamplePlant(site, nowMs),
    endMs,
  });
  if (silentHours > 0) return null;
  return new SimulatedGateway({ siteId, client: createGatewayClient(site), plant, commandFault });
}

/** Creates the organisation and its history. Returns {orgId, sites, gateways} and a client per role. */
export async function seedFleet() {
  const nowMs = Date.now();
  const { orgId, admin, sites } = await createSampleOrganisation(nowMs);
  const [members, gateways] = await Promise.all([
    addSampleMembers({ orgId, admin }),
    pMap(sites, (site) => seedSite(orgId, site, nowMs), { concurrency: HISTORY_CONCURRENCY }),
  ]);
  return { orgId, sites, admin, ...members, gateways: gateways.filter(Boolean) };
}
