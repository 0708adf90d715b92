import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 340;

/** True on the smallest phones and with large system text, where decorative elements are hidden. */
export function useIsNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
