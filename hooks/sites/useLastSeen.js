import { getLastSeenAt } from '../../helpers/sites/lastSeen';
import { useDataClock } from '../useClock';
import { useOrganisation } from '../useSession';
import { useSiteReadings } from '../useSiteData';

/** Follows the time of site's last message. Returns {lastSeenAt, nowMs}; lastSeenAt is null while unknown. */
export function useLastSeen(site, { delayMs, refreshMs }) {
  const { data: readings } = useSiteReadings(site.id, { delayMs });
  const { nowMs } = useDataClock(refreshMs);
  const { offlineAfterMin } = useOrganisation();
  return { lastSeenAt: getLastSeenAt(site, readings, { nowMs, offlineAfterMin }), nowMs };
}
