import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useAction } from './useAction';

/** Runs `onBackground` when the app stops being active, since the system may then end it. */
export function useBackgroundHandler(onBackground) {
  const [runHandler] = useAction(onBackground);
  const handleChange = useEffectEvent(appState => {
    if (appState !== 'active') {
      runHandler();
    }
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      handleChange(appState),
    );
    return () => subscription.remove();
  }, []);
}
