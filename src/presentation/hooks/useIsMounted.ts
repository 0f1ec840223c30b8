import { useEffect, useRef } from 'react';

/** For work that finishes after the user may have closed the screen or the sheet. */
export function useIsMounted(): () => boolean {
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return () => isMounted.current;
}
