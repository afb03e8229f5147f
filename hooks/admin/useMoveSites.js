import { MAX_SITES_PER_CALL } from '@mastwatch/functions/domain/schemas/site';
import { chunk } from 'es-toolkit';
import { useAction, useCallable } from '../useAction';
import { useSitesById } from '../useFleet';

/** Returns an action whose run(groupId) moves siteIds. A repeat after a failure is harmless. */
export function useMoveSites(siteIds, actionOptions) {
  const moveSites = useCallable('moveSites');
  const sitesById = useSitesById();
  return useAction(async (groupId) => {
    const existingSiteIds = siteIds.filter((siteId) => sitesById.has(siteId));
    for (const batch of chunk(existingSiteIds, MAX_SITES_PER_CALL)) {
      await moveSites({ siteIds: batch, groupId });
    }
  }, actionOptions);
}
