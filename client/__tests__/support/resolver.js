const resolveForWorklets = require('react-native-worklets/jest/resolver');

const SOURCE_ENTRY_PACKAGES = /react-native-(gesture-handler|draggable-flatlist)/;

/** Selects the `react-native` entry, as Metro does, for packages whose prebuilt entry lacks worklets. */
function selectEntry(packageJson, packageDirectory) {
  return SOURCE_ENTRY_PACKAGES.test(packageDirectory)
    ? { ...packageJson, main: packageJson['react-native'] }
    : packageJson;
}

module.exports = (request, options) =>
  resolveForWorklets(request, { ...options, packageFilter: selectEntry });
