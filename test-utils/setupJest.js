import 'react-native-gesture-handler/jestSetup';

// Each mock below is the Jest setup that its library prescribes.
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

afterEach(() => {
  jest.useRealTimers();
});
