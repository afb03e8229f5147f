import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFiguresStore } from '../stores/figuresStore';
import { queryClient } from '../stores/memberStores';
import { useIsOffline } from './useConnection';

/**
 * Runs a one-off request through TanStack Query while the screen is focused and the phone is
 * online; other options are passed on. With a cacheName, the last result under that name is also
 * kept in the offline cache. Returns {data, hasData, error, retry}.
 */
export function useServerQuery({ queryKey, cacheName, enabled = true, ...options }) {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const queryHash = hashKey(queryKey);
  const {
    data: serverData,
    error,
    refetch,
  } = useQuery(
    { queryKey, staleTime: MINUTE_MS, ...options, enabled: enabled && isFocused && !isOffline },
    queryClient,
  );

  useEffect(() => {
    if (!cacheName || serverData === undefined) return;
    useFiguresStore.setState({ [cacheName]: { queryHash, data: serverData } });
  }, [cacheName, queryHash, serverData]);

  const cachedData = useFiguresStore((figures) =>
    figures[cacheName]?.queryHash === queryHash ? figures[cacheName].data : undefined,
  );
  const data = serverData ?? cachedData;
  return { data, hasData: data !== undefined, error, retry: () => refetch() };
}
