const { existsSync } = require('node:fs');
const path = require('node:path');

const { version } = require('./package.json');
const MAPS_APP_SCHEMES = require('./src/services/mapsAppSchemes.json');

// Expo reads .env only in this directory. Loading the root one here also covers builds from Xcode and Gradle.
const ENV_PATH = path.join(__dirname, '..', '.env');
if (existsSync(ENV_PATH)) process.loadEnvFile(ENV_PATH);

const APPLICATION_ID = 'app.nearmark';
// `colors.primary` of src/theme/tokens.js, an ES module that this file cannot load.
const PRIMARY_COLOR = '#871C3C';
const MARK_IMAGE = './assets/mark.png';

module.exports = {
  name: 'Nearmark',
  slug: 'nearmark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      LSApplicationQueriesSchemes: Object.values(MAPS_APP_SCHEMES.ios),
      // A development build reaches Metro and the server over http on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: MARK_IMAGE,
      monochromeImage: MARK_IMAGE,
      backgroundColor: PRIMARY_COLOR,
    },
    // Expo's template and expo-file-system declare these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withReleaseSettingsCheck',
    ['./plugins/withAsyncStorageLimit', { megabytes: 200 }],
    '@rnmapbox/maps',
    ['expo-splash-screen', { image: MARK_IMAGE, imageWidth: 280, backgroundColor: PRIMARY_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Nearmark uses your location to show you on the map and measure how far away your saved places are.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links Core Motion, and the App Store rejects such a binary without this text.
        motionUsagePermission: 'Nearmark does not use or record your motion activity.',
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          manifestQueries: {
            intent: Object.values(MAPS_APP_SCHEMES.android).map((scheme) => ({
              action: 'VIEW',
              data: { scheme },
            })),
          },
        },
      },
    ],
  ],
};
