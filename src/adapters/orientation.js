import { Dimensions } from 'react-native';
import Orientation from 'react-native-orientation-locker';

const MIN_TABLET_SIDE = 600;

export const orientation = {
  // lockToLandscape() does not rotate iOS 16 and later.
  lockLandscape: () => Orientation.lockToLandscapeLeft(),

  /** Phones return to portrait, and tablets rotate freely. */
  restoreDefault() {
    const { width, height } = Dimensions.get('screen');
    if (Math.min(width, height) >= MIN_TABLET_SIDE) {
      Orientation.unlockAllOrientations();
    } else {
      Orientation.lockToPortrait();
    }
  },
};
