import { formatPeriodCsv, formatSiteCsv } from '../../helpers/csv/energyExports';
import { isSiteInScope } from '../../helpers/energy/scopes';
import { useFleetStore } from '../../stores/fleetStore';
import { useOrganisation } from '../useSession';
import { useShareCsv } from '../useShareCsv';
import { fetchEnergyReport } from './useEnergyReport';

/** Returns the actions that share the report of selection as CSV: {byPeriod, bySite}. */
export function useEnergyExports({ scope, scopeName, range }, shareOptions) {
  const { timeZone } = useOrganisation();
  const rangeName = `${range.startDate}-to-${range.endDate}`;

  async function createPeriodFile() {
    const report = await fetchEnergyReport({ scope, ...range });
    return {
      name: `energy-${rangeName}-by-${report.bucketUnit}`,
      text: formatPeriodCsv(report, { scopeName, timeZone }),
    };
  }

  async function createSiteFile() {
    const { siteTotals } = await fetchEnergyReport({ scope, ...range, includeSiteTotals: true });
    const fleet = useFleetStore.getState();
    const sites = fleet.sites.filter((site) => isSiteInScope(site, scope));
    return {
      name: `energy-${rangeName}-by-site`,
      text: formatSiteCsv(siteTotals, { sites, groups: fleet.groups }),
    };
  }

  return {
    byPeriod: useShareCsv(createPeriodFile, shareOptions),
    bySite: useShareCsv(createSiteFile, shareOptions),
  };
}
