import { runScheduledFunction } from '../../../dev/scheduler/scheduledFunctions.js';
import { parseGatewayKey } from '../../../functions/common/gatewayKeys.js';
import { storeTelemetry } from '../../../functions/telemetry/storeTelemetry.js';
import { createEquippedSite } from '../../support/fixtures.js';

export const ALL_SITES = { type: 'all' };

export function createMeteredSite(admin, overrides) {
  return createEquippedSite(admin, { assetTypes: ['grid_meter'], ...overrides });
}

export function getSiteScope(site) {
  return { type: 'site', id: site.siteId };
}

/** Stores {ISO time: {serial: {point: value}}} as one request, received at its last time. */
export function replayRequest(
  { gateway },
  valuesByTime,
  receiveTime = Object.keys(valuesByTime).at(-1),
) {
  return storeTelemetry({
    credential: parseGatewayKey(gateway.gatewayKey),
    body: Object.entries(valuesByTime).map(([time, values]) =>
      gateway.buildMessage(values, Date.parse(time)),
    ),
    nowMs: Date.parse(receiveTime),
  });
}

export function buildGridValues(kwh) {
  return { 'GM-1': { energy_kwh: kwh } };
}

export function importEnergy(site, date, kwh) {
  return replayRequest(site, {
    [`${date}T06:00Z`]: buildGridValues(100),
    [`${date}T07:00Z`]: buildGridValues(100 + kwh),
  });
}

export async function getRolledUpReport(caller, scope, startDate, options) {
  await runScheduledFunction('rollUpEnergy');
  return caller.call('getEnergyReport', { scope, startDate, endDate: startDate, ...options });
}
