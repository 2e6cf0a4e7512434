const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** Prefers a package's `react-native` entry over `main`, as Metro does. */
function selectReactNativeEntry(packageJson) {
  const entry = packageJson['react-native'];
  return typeof entry === 'string' ? { ...packageJson, main: entry } : packageJson;
}

module.exports = (request, options) =>
  resolveForReanimated(request, { ...options, packageFilter: selectReactNativeEntry });
