import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { getTrendDayStartMs } from '@mastwatch/functions/domain/trends';
import { useMemo } from 'react';
import { fetchDocuments } from '../../api/queries';
import { buildTrend } from '../../helpers/assets/trend';
import { getServerNowMs } from '../../stores/clockStore';
import { getOrgId } from '../../stores/sessionStore';
import { useDataClock } from '../useClock';
import { useServerQuery } from '../useServerQuery';

const FETCHES_PER_MAX_GAP = 3;

function fetchTrendDocuments(siteId, durationMs) {
  const start = new Date(getTrendDayStartMs(getServerNowMs() - durationMs));
  return fetchDocuments(getOrgId(), {
    collectionName: 'trends',
    filters: [
      ['siteId', '==', siteId],
      ['start', '>=', start],
    ],
  });
}

/** Queries the trend of one point over a range of TREND_RANGES. One fetch serves the whole site. */
export function useTrend({ asset, point, range, latestReading }) {
  const { id: assetId, siteId } = asset;
  const { nowMs } = useDataClock(MINUTE_MS);
  const endMs = Math.max(nowMs, latestReading?.ts ?? 0);
  const query = useServerQuery({
    queryKey: ['trends', siteId, range.durationMs],
    queryFn: () => fetchTrendDocuments(siteId, range.durationMs),
    refetchInterval: range.maxGapMs / FETCHES_PER_MAX_GAP,
  });
  const documents = query.data;
  const trend = useMemo(
    () => documents && buildTrend(documents, { assetId, point, range, endMs, latestReading }),
    [documents, assetId, point, range, endMs, latestReading],
  );
  return { ...query, data: trend };
}
