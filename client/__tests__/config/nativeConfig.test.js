import { existsSync } from 'node:fs';
import path from 'node:path';

import { colors } from '../../src/theme/tokens';
import { CLIENT_DIRECTORY, runExpo } from './runExpo';

let config;
let infoPlist;
let android;

function getAndroidName(element) {
  return element.$['android:name'];
}

function getResourceValue(resources, name) {
  return resources.find((resource) => resource.$.name === name)._;
}

beforeAll(() => {
  config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']).stdout);
  infoPlist = config._internal.modResults.ios.infoPlist;
  android = config._internal.modResults.android;
});

test('the icons exist', () => {
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;

  for (const image of [config.icon, foregroundImage, monochromeImage]) {
    expect(existsSync(path.join(CLIENT_DIRECTORY, image))).toBe(true);
  }
});

describe('Info.plist', () => {
  test('names the app', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Nearmark');
  });

  test('is portrait and light only', () => {
    expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toMatch('Landscape');
    expect(infoPlist.UIUserInterfaceStyle).toBe('Light');
  });

  test('has only the usage descriptions that the linked libraries need, in our words', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Nearmark uses your location to/),
      NSMotionUsageDescription: expect.stringMatching(/^Nearmark does not use/),
    });
  });

  test('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('declares the schemes of the maps apps', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual([
      'maps',
      'comgooglemaps',
      'waze',
      'om',
      'citymapper',
    ]);
  });

  test('includes the saved data in backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('refuses http outside the local network', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('Android', () => {
  test('names the app', () => {
    expect(getResourceValue(android.strings.resources.string, 'app_name')).toBe('Nearmark');
  });

  test('is portrait and light only', () => {
    const [activity] = android.manifest.manifest.application[0].activity;

    expect(activity.$['android:screenOrientation']).toBe('portrait');
    expect(getResourceValue(android.strings.resources.string, 'expo_system_ui_user_interface_style')).toBe(
      'light',
    );
  });

  test.each(['colorPrimary', 'iconBackground', 'splashscreen_background'])(
    "%s is the theme's primary",
    (name) => {
      expect(getResourceValue(android.colors.resources.color, name)).toBe(colors.primary);
    },
  );

  test('requests only the network, foreground location and vibration', () => {
    const permissions = android.manifest.manifest['uses-permission'];

    const requestedNames = permissions.filter(({ $ }) => $['tools:node'] !== 'remove').map(getAndroidName);
    expect(requestedNames.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('declares a VIEW query for the scheme of each maps app', () => {
    const intents = android.manifest.manifest.queries.flatMap(({ intent }) => intent);

    const schemes = intents
      .filter(({ action }) => getAndroidName(action[0]) === 'android.intent.action.VIEW')
      .map(({ data }) => data[0].$['android:scheme']);
    expect(schemes).toEqual(['https', 'google.navigation', 'waze', 'om', 'citymapper']);
  });

  test("raises AsyncStorage's size limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });
});
