import { useSite } from '../useFleet';
import { usePagedQuery } from '../useLiveData';

/** A paged query of audit entries, newest first. A null siteId or userId filters nothing out. */
export function useAuditLog({ siteId, userId }) {
  const filters = [];
  if (siteId) filters.push(['siteIds', 'array-contains', siteId]);
  if (userId) filters.push(['userId', '==', userId]);
  return usePagedQuery({ collectionName: 'auditEntries', filters, order: ['createdAt', 'desc'] });
}

/** Returns the site of an entry that concerns exactly one existing site; otherwise null. */
export function useAuditEntrySite({ siteIds }) {
  return useSite(siteIds.length === 1 ? siteIds[0] : null);
}
