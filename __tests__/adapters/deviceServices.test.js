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

describe.each([
  ['lockLandscape', 'lockToLandscapeLeft'],
  ['restoreDefault', 'lockToPortrait'],
])('%s', (methodName, nativeMethodName) => {
  function callOnScreen(shortSide) {
    jest.clearAllMocks();
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValueOnce({ width: 1000, height: shortSide });
    orientation[methodName]();
  }

  test(`calls ${nativeMethodName} on a phone`, () => {
    callOnScreen(390);

    expect(Orientation[nativeMethodName]).toHaveBeenCalled();
  });

  test('locks no tablet', () => {
    callOnScreen(820);

    expect(Orientation[nativeMethodName]).not.toHaveBeenCalled();
  });
});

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
