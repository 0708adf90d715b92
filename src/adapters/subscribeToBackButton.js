import { BackHandler } from 'react-native';

/** Sends Android's back button to `onPress` alone, until the returned function is called. */
export function subscribeToBackButton(onPress) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
