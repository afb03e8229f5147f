import { useSite } from '../useFleet';
import { useLiveDocument } from '../useLiveData';

/**
 * Returns a query whose data is the site, or null once the server confirms that it does not exist.
 * A site that was saved a moment ago is still loading, not deleted.
 */
export function useSiteQuery(siteId) {
  const site = useSite(siteId);
  const { data: storedSite, error, retry } = useLiveDocument('sites', site ? null : siteId);
  return { data: site, hasData: site !== null || storedSite === null, error, retry };
}
