import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { fetchUnmatchedCount } from '../../api/unmatchedMessages';
import { usePagedQuery } from '../useLiveData';
import { useServerQuery } from '../useServerQuery';
import { useIsAdmin, useOrganisation } from '../useSession';

const COUNT_REFRESH_MS = 15 * SECOND_MS;

/** Returns the organisation's count; null while it loads, and for a member who may not read it. */
export function useUnmatchedCount() {
  const orgId = useOrganisation().id;
  const { data } = useServerQuery({
    queryKey: ['unmatchedCount', orgId],
    queryFn: () => fetchUnmatchedCount(orgId),
    enabled: useIsAdmin(),
    staleTime: 0,
    refetchInterval: COUNT_REFRESH_MS,
  });
  return data ?? null;
}

/** Listens to the sites' counters, most recently updated first. */
export function useUnmatchedCounters() {
  return usePagedQuery({ collectionName: 'unmatchedMessages', order: ['updatedAt', 'desc'] });
}
