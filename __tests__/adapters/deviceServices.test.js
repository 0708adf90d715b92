import { BackHandler, Dimensions } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { createMMKV } from 'react-native-mmkv';
import Orientation from 'react-native-orientation-locker';
import { haptics } from '../../src/adapters/haptics';
import { createKeyValueStore } from '../../src/adapters/keyValueStore';
import { orientation } from '../../src/adapters/orientation';
import { subscribeToBackButton } from '../../src/adapters/subscribeToBackButton';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('react-native-orientation-locker', () => ({
  lockToLandscapeLeft: jest.fn(),
  lockToPortrait: jest.fn(),
  unlockAllOrientations: jest.fn(),
}));

test('locks to a named landscape side, which iOS 16 needs', () => {
  orientation.lockLandscape();

  expect(Orientation.lockToLandscapeLeft).toHaveBeenCalled();
});

test.each([
  [390, 'lockToPortrait'],
  [820, 'unlockAllOrientations'],
])(
  'restores a screen with a short side of %d through %s',
  (height, methodName) => {
    jest.spyOn(Dimensions, 'get').mockReturnValueOnce({ width: 1000, height });

    orientation.restoreDefault();

    expect(Orientation[methodName]).toHaveBeenCalledTimes(1);
  },
);

test('triggers a light impact', () => {
  haptics.triggerLightImpact();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});

test('returns null for a key that MMKV lacks', () => {
  createMMKV.mockReturnValue({ getString: () => undefined });

  expect(createKeyValueStore().getItem('missing')).toBeNull();
});

test('consumes the back button, so that the navigator does not receive it', () => {
  jest.spyOn(BackHandler, 'addEventListener');

  subscribeToBackButton(jest.fn());

  expect(BackHandler.addEventListener.mock.lastCall[1]()).toBe(true);
});
