import { useRef, useState } from 'react';
import { showErrorToast } from '../components/Toast';

/** Returns `[runAction, isBusy]`. A call while busy does nothing, and a failure shows a toast. */
export function useAction(action) {
  const isBusyRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(...parameters) {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      await action(...parameters);
    } catch (error) {
      showErrorToast(error);
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return [runAction, isBusy];
}
