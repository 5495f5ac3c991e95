const resolveForWorklets = require('react-native-worklets/jest/resolver');

const SOURCE_ENTRY_PACKAGES = ['react-native-gesture-handler', 'react-native-draggable-flatlist'];

/** Selects the `react-native` entry, as Metro does, for packages whose prebuilt entry lacks worklets. */
function selectEntry(packageJson) {
  return SOURCE_ENTRY_PACKAGES.includes(packageJson.name)
    ? { ...packageJson, main: packageJson['react-native'] }
    : packageJson;
}

module.exports = (request, options) =>
  resolveForWorklets(request, { ...options, packageFilter: selectEntry });
