import { useEffect, useRef } from 'react';

/** Returns a ref that tells an asynchronous action whether its component is still mounted. */
export function useIsMountedRef() {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}
