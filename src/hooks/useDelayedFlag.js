import { useEffect, useState } from 'react';

const SPINNER_DELAY_MILLISECONDS = 300;

/** Returns true once `isActive` has been true for `delayMilliseconds`. */
export function useDelayedFlag(
  isActive,
  delayMilliseconds = SPINNER_DELAY_MILLISECONDS,
) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = setTimeout(() => setHasElapsed(true), delayMilliseconds);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isActive, delayMilliseconds]);
  return isActive && hasElapsed;
}
