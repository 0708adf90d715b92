import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 340;

/** True on the smallest phones and with large system text, where decoration gives way to text. */
export function useIsNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
