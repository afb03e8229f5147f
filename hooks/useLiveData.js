/** Listeners that last as long as a component. Each returns {data, hasData, error, retry}. */
import { useCallback, useEffect, useState } from 'react';
import { getOrganisationPath, watchDocument, watchQuery } from '../api/documents';
import { useSessionStore } from '../stores/sessionStore';

const FIRST_PAGE_SIZE = 25;

/** Keeps its data while dataKey stays the same, also when subscribe changes or fails. */
function useSubscription(dataKey, subscribe) {
  const orgId = useSessionStore((state) => state.organisation?.id);
  const [state, setState] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!dataKey) return undefined;
    return subscribe(orgId, {
      onData: (data) => setState({ dataKey, data, subscribe }),
      onError: (error) =>
        setState((previous) =>
          previous.dataKey === dataKey ? { ...previous, error } : { dataKey, error },
        ),
    });
  }, [orgId, dataKey, subscribe, attemptCount]);

  const retry = useCallback(() => {
    setState((previous) => ({ ...previous, error: null }));
    setAttemptCount((count) => count + 1);
  }, []);

  const { data, error = null } = state.dataKey === dataKey ? state : {};
  return {
    data,
    hasData: data !== undefined,
    isCurrent: state.subscribe === subscribe,
    error,
    retry,
  };
}

/** data is the organisation's document, or null when it does not exist. A null id listens to nothing. */
export function useLiveDocument(collectionName, documentId) {
  const subscribe = useCallback(
    // An id from a link can hold any character, and must stay one path segment.
    (orgId, listener) =>
      watchDocument(
        getOrganisationPath(orgId, collectionName, encodeURIComponent(documentId)),
        listener,
      ),
    [collectionName, documentId],
  );
  return useSubscription(documentId && `${collectionName}/${documentId}`, subscribe);
}

/** data lists the documents that match querySpec (see api/buildQuery). Null listens to nothing. */
export function useLiveQuery(querySpec) {
  const specJson = JSON.stringify(querySpec);
  const subscribe = useCallback(
    (orgId, listener) => watchQuery(orgId, JSON.parse(specJson), listener),
    [specJson],
  );
  return useSubscription(querySpec && JSON.stringify({ ...querySpec, maxCount: null }), subscribe);
}

/**
 * A live query that adds {hasMore, isLoadingMore, loadMore}. Each page doubles the limit, so every
 * row stays live and the total reads stay under twice the rows shown.
 */
export function usePagedQuery(querySpec, firstPageSize = FIRST_PAGE_SIZE) {
  const specJson = JSON.stringify(querySpec);
  const [paging, setPaging] = useState({});
  const maxCount = paging.specJson === specJson ? paging.maxCount : firstPageSize;
  const query = useLiveQuery(querySpec && { ...querySpec, maxCount });
  const isPageFull = query.data?.length >= maxCount;
  const isLoadingMore = query.hasData && !query.isCurrent && !query.error;

  const loadMore = useCallback(() => {
    if (isPageFull) setPaging({ specJson, maxCount: maxCount * 2 });
  }, [isPageFull, specJson, maxCount]);

  return { ...query, hasMore: isPageFull || isLoadingMore, isLoadingMore, loadMore };
}
