import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { ALL_SITES_SCOPE } from '../../helpers/energy/scopes';
import { useServerQuery } from '../useServerQuery';
import { fetchEnergyReport, useFiguresDate } from './useEnergyReport';

async function fetchTotalsBySite(date) {
  const { siteTotals } = await fetchEnergyReport({
    scope: ALL_SITES_SCOPE,
    startDate: date,
    endDate: date,
    includeSiteTotals: true,
  });
  return new Map(siteTotals.map((totals) => [totals.siteId, totals]));
}

/** Queries a Map from siteId to today's totals. A site without figures is not in it. */
export function useTodayEnergyBySite({ enabled = true } = {}) {
  const date = useFiguresDate();
  return useServerQuery({
    queryKey: ['energyBySite', date],
    queryFn: () => fetchTotalsBySite(date),
    enabled,
    refetchInterval: 3 * MINUTE_MS,
  });
}
