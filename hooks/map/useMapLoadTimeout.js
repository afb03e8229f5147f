import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

const LOAD_TIMEOUT_MS = 15_000;

/**
 * The map view has no error event, so tiles that have not loaded after LOAD_TIMEOUT_MS on screen
 * count as failed. Returns the handler for the view's onLoaded.
 */
export function useMapLoadTimeout(onTimeout) {
  const isFocused = useIsFocused();
  const [isLoaded, setIsLoaded] = useState(false);
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (isLoaded || !isFocused) return undefined;
    const timer = setTimeout(() => handleTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, isFocused]);

  return () => setIsLoaded(true);
}
