const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

// Metro loads the bottom sheet through its "react-native" field. In the CommonJS build under
// "main", worklets capture the whole react-native module, which Reanimated then enumerates.
function selectMetroEntry(packageJson) {
  return packageJson.name === '@gorhom/bottom-sheet'
    ? { ...packageJson, main: packageJson['react-native'] }
    : packageJson;
}

module.exports = (request, options) =>
  resolveReactNativeModule(request, {
    ...options,
    packageFilter: selectMetroEntry,
  });
