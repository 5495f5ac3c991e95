import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

const LAST_KNOWN_MAX_AGE_MS = 5 * 60 * 1000;
const RESUBSCRIBE_DELAY_MS = 5000;

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 15,
  timeInterval: 3000,
  // With location services off, Android would otherwise open a dialog on every subscription.
  mayShowUserSettingsDialog: false,
};

async function getPermissionState({ granted, canAskAgain }) {
  if (!(await Location.hasServicesEnabledAsync())) return 'blocked';
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

function watchPosition(onPosition) {
  let isWatching = true;
  let hasFix = false;
  let subscription;
  let timerId;

  function reportFix({ coords: { latitude, longitude } }) {
    hasFix = true;
    if (isWatching) onPosition({ latitude, longitude });
  }

  function unsubscribe() {
    clearTimeout(timerId);
    subscription?.remove();
    subscription = undefined;
  }

  // On iOS an error ends the stream of positions.
  function resubscribeLater() {
    unsubscribe();
    if (isWatching) timerId = setTimeout(subscribe, RESUBSCRIBE_DELAY_MS);
  }

  async function subscribe() {
    try {
      subscription = await Location.watchPositionAsync(WATCH_OPTIONS, reportFix, resubscribeLater);
      // The first live fix can take many seconds.
      const lastFix = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
      if (lastFix && !hasFix) reportFix(lastFix);
      if (!isWatching) unsubscribe();
    } catch {
      resubscribeLater();
    }
  }

  subscribe();
  return () => {
    isWatching = false;
    unsubscribe();
  };
}

export const position = {
  async getPermission() {
    return getPermissionState(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return getPermissionState(await Location.requestForegroundPermissionsAsync());
  },

  watchPosition,

  async openSettings() {
    // Android keeps the switch for location services outside the app's settings page.
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },
};
