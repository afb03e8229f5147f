import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { LOADING_ENTRY } from '../stores/siteResource';
import { assetsResource, readingsResource } from '../stores/siteResources';
import { useDataClock } from './useClock';
import { useOrganisation } from './useSession';

/** The delayMs of a list row, so that a row scrolled past opens no listener. */
export const ROW_LISTENER_DELAY_MS = 250;

function useSiteResource(resource, siteId, delayMs = 0) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !siteId) return undefined;
    let releaseSite = null;
    const timer = setTimeout(() => {
      releaseSite = resource.retainSite(siteId);
    }, delayMs);
    return () => {
      clearTimeout(timer);
      releaseSite?.();
    };
  }, [resource, siteId, isFocused, delayMs]);

  const entry = useStore(resource.useStore, (state) => state.entries.get(siteId) ?? LOADING_ENTRY);
  return {
    ...entry,
    hasData: entry.data !== undefined,
    retry: () => resource.reopenListener(siteId),
  };
}

/**
 * Listens to a site's readings document while the screen is focused. data is null for a site that
 * has never reported. The listener opens after delayMs.
 */
export function useSiteReadings(siteId, { delayMs } = {}) {
  return useSiteResource(readingsResource, siteId, delayMs);
}

/** Listens to a site's assets while the screen is focused. */
export function useSiteAssets(siteId) {
  return useSiteResource(assetsResource, siteId);
}

/** Returns the state of both listeners, with the plant that the domain's reading queries take. */
export function useSitePlant(siteId) {
  const readings = useSiteReadings(siteId);
  const assets = useSiteAssets(siteId);
  const { nowMs } = useDataClock();
  const { offlineAfterMin } = useOrganisation();
  const plant = useMemo(
    () => ({
      assets: assets.data ?? [],
      points: readings.data?.points ?? {},
      nowMs,
      offlineAfterMin,
    }),
    [assets.data, readings.data, nowMs, offlineAfterMin],
  );
  return {
    plant,
    readings: readings.data ?? null,
    hasData: readings.hasData && assets.hasData,
    isLive: readings.isLive && assets.isLive,
    error: readings.error ?? assets.error,
    retry: () => {
      readings.retry();
      assets.retry();
    },
  };
}
