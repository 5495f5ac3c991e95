import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { position } from '../../src/services/position';

jest.mock('expo-location');

const LIVE_POINT = { latitude: 45.5, longitude: -122.6 };
const LAST_KNOWN_POINT = { latitude: 45.4, longitude: -122.5 };

const subscription = { remove: jest.fn() };
const onPosition = jest.fn();

function emitFix(point) {
  Location.watchPositionAsync.mock.lastCall[1]({ coords: { ...point, accuracy: 5 } });
}

function emitError() {
  Location.watchPositionAsync.mock.lastCall[2]('kCLErrorDomain error 0');
}

async function startWatching() {
  const stopWatching = position.watchPosition(onPosition);
  await jest.advanceTimersByTimeAsync(0);
  return stopWatching;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.watchPositionAsync.mockResolvedValue(subscription);
});

describe('permission', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'askable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('%j is %s', async (response, expectedState) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await position.getPermission()).toBe(expectedState);
    expect(await position.requestPermission()).toBe(expectedState);
  });

  test('is blocked while location services are off', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await position.getPermission()).toBe('blocked');
  });
});

describe('openSettings', () => {
  test("opens the app's settings", async () => {
    await position.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('with location services off, opens their switch on Android only', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    await position.openSettings();

    const expectedIntents = { android: ['android.settings.LOCATION_SOURCE_SETTINGS'], ios: [] }[Platform.OS];
    expect(Linking.sendIntent.mock.calls.map(([action]) => action)).toEqual(expectedIntents);
  });
});

describe('watchPosition', () => {
  test('reports the last known position, then live ones', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue({ coords: LAST_KNOWN_POINT });

    await startWatching();
    emitFix(LIVE_POINT);

    expect(onPosition.mock.calls).toEqual([[LAST_KNOWN_POINT], [LIVE_POINT]]);
  });

  test('drops a last known position that arrives after a live one', async () => {
    Location.getLastKnownPositionAsync.mockImplementation(async () => {
      emitFix(LIVE_POINT);
      return { coords: LAST_KNOWN_POINT };
    });

    await startWatching();

    expect(onPosition.mock.calls).toEqual([[LIVE_POINT]]);
  });

  test('subscribes again after an error ends the stream', async () => {
    await startWatching();

    emitError();
    await jest.advanceTimersByTimeAsync(5000);

    expect(subscription.remove).toHaveBeenCalledTimes(1);
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test('subscribes again after a rejected subscription', async () => {
    Location.watchPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled.'));

    await startWatching();
    await jest.advanceTimersByTimeAsync(5000);
    emitFix(LIVE_POINT);

    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
    expect(onPosition).toHaveBeenCalledWith(LIVE_POINT);
  });

  test('stopping cancels a pending resubscription', async () => {
    const stopWatching = await startWatching();

    emitError();
    stopWatching();
    await jest.advanceTimersByTimeAsync(5000);

    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  });

  test('stopping before the subscription resolves removes it', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue({ coords: LAST_KNOWN_POINT });

    position.watchPosition(onPosition)();
    await jest.advanceTimersByTimeAsync(0);

    expect(subscription.remove).toHaveBeenCalledTimes(1);
    expect(onPosition).not.toHaveBeenCalled();
  });
});
