import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { Keyboard } from 'react-native';
import { useDependencies } from '../hooks/useDependencies';
import { Column } from './Layout';

const OverlayCountContext = createContext(0);
const SetOverlayCountContext = createContext(null);

/** Counts the open sheets and dialogs. */
export function OverlayProvider({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <OverlayCountContext value={overlayCount}>{children}</OverlayCountContext>
    </SetOverlayCountContext>
  );
}

/** Hides its children from screen readers while an overlay is open. */
export function OverlayBackground({ children }) {
  const overlayCount = useContext(OverlayCountContext);
  return (
    <Column isFlexible collapsable={false} aria-hidden={overlayCount > 0}>
      {children}
    </Column>
  );
}

/** Registers a mounted overlay: it closes the keyboard and receives the back button. */
export function useOverlay(onBackPress) {
  const { subscribeToBackButton } = useDependencies();
  const setOverlayCount = useContext(SetOverlayCountContext);
  const handleBackPress = useEffectEvent(() => onBackPress?.());
  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount(count => count + 1);
    const unsubscribe = subscribeToBackButton(() => handleBackPress());
    return () => {
      unsubscribe();
      setOverlayCount(count => count - 1);
    };
  }, [setOverlayCount, subscribeToBackButton]);
}
