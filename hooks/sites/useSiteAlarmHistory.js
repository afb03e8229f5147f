import { usePagedQuery } from '../useLiveData';

const FIRST_PAGE_SIZE = 5;

/** Pages through a site's open and cleared alarms, newest first. */
export function useSiteAlarmHistory(siteId) {
  return usePagedQuery(
    { collectionName: 'alarms', filters: [['siteId', '==', siteId]], order: ['raisedAt', 'desc'] },
    FIRST_PAGE_SIZE,
  );
}
