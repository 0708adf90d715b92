import { Dimensions } from 'react-native';
import Orientation from 'react-native-orientation-locker';

const MIN_TABLET_SIDE = 600;

function isPhone() {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < MIN_TABLET_SIDE;
}

/** Tablets are never locked: most ignore it, and unlocking would override the user's rotation lock. */
export const orientation = {
  lockLandscape() {
    if (isPhone()) {
      // lockToLandscape() does not rotate iOS 16 and later.
      Orientation.lockToLandscapeLeft();
    }
  },

  restoreDefault() {
    if (isPhone()) {
      Orientation.lockToPortrait();
    }
  },
};
