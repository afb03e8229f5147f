import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Counts the calling component as an open sheet for as long as it is mounted. */
export function useSheetRegistration() {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

export function useIsSheetOpen() {
  return useOpenSheetCount((count) => count > 0);
}
