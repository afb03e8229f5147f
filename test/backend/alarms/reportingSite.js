import { createEquippedSite } from '../../support/fixtures.js';

export async function createReportingSite(siteAdmin, fuelPct, overrides) {
  const site = await createEquippedSite(siteAdmin, overrides);
  await site.gateway.reportValues({ 'DG-1': { fuel_pct: fuelPct } });
  return site;
}
