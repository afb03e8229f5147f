import { getLocalDate, MINUTE_MS, SECOND_MS } from '@mastwatch/functions/domain/time';
import { callFunction } from '../../api/callables';
import { useDataClock } from '../useClock';
import { useServerQuery } from '../useServerQuery';

const STALE_TIME_MS = 5 * SECOND_MS;

/** A year's site totals read every site's figures, which takes seconds in a large fleet. */
const REPORT_TIMEOUT_MS = MINUTE_MS;

export function fetchEnergyReport(request) {
  return callFunction('getEnergyReport', request, { timeoutMs: REPORT_TIMEOUT_MS });
}

/** Returns the organisation's date; on an offline phone, that of its cached figures. */
export function useFiguresDate() {
  const { nowMs, timeZone } = useDataClock(MINUTE_MS);
  return getLocalDate(nowMs, timeZone);
}

/**
 * The running day, week and month each have a cache entry per scope type, so that browsing the past
 * does not displace what the app opens with.
 */
function useReportQuery(name, { scope, range, unit }, { queryFn, refreshMs }) {
  const isRunning = range.endDate >= useFiguresDate();
  return useServerQuery({
    queryKey: [name, scope, range],
    queryFn,
    cacheName: isRunning && unit !== 'custom' ? `${name}-${scope.type}-${unit}` : name,
    staleTime: STALE_TIME_MS,
    refetchInterval: isRunning && refreshMs,
  });
}

/** selection is {scope, range, unit}. */
export function useEnergyReport(selection) {
  return useReportQuery('energyReport', selection, {
    queryFn: () => fetchEnergyReport({ scope: selection.scope, ...selection.range }),
    refreshMs: MINUTE_MS,
  });
}

/** Rankings cost more than the report, so they load beside it and refresh less often. */
export function useEnergyRankings(selection) {
  const request = { scope: selection.scope, ...selection.range, includeRankings: true };
  return useReportQuery('energyRankings', selection, {
    queryFn: async () => (await fetchEnergyReport(request)).rankings,
    refreshMs: 3 * MINUTE_MS,
  });
}
