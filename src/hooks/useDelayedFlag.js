import { useEffect, useState } from 'react';

const DELAY_MILLISECONDS = 300;

/** Returns true once `isActive` has been true for 300 ms, so quick work shows no spinner. */
export function useDelayedFlag(isActive) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = setTimeout(() => setHasElapsed(true), DELAY_MILLISECONDS);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isActive]);
  return isActive && hasElapsed;
}
