import './mapboxSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Network from 'expo-network';
import { newServer } from 'mock-xmlhttprequest';
import { AppRegistry, AppState } from 'react-native';

import { buildSampleEntries } from '../../../dev/samples';
import { DEFAULT_POSITION } from '../../../dev/standIns/position';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-location');
jest.mock('expo-network');

const API_URL = 'https://places.test';

let Root;

async function waitForBackgroundWork() {
  await act(() => jest.advanceTimersByTimeAsync(2000));
}

/** Renders the registered root, and sends the layout event after which Mapbox mounts its layers. */
async function launchApp() {
  render(<Root />);
  await waitForBackgroundWork();
  const map = screen.getByTestId('mapbox-view', { includeHiddenElements: true });
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  await waitForBackgroundWork();
}

function getFeatures(sourceId) {
  return screen.UNSAFE_getAllByType(ShapeSource).find(({ props }) => props.id === sourceId).props.shape
    .features;
}

function respondWithDistances(request) {
  const distances = JSON.parse(request.body).points.map((_, index) => ({
    meters: 8047 + index,
    seconds: 600,
  }));
  request.respond(200, {}, JSON.stringify(distances));
}

beforeAll(() => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  newServer({ post: [`${API_URL}/v1/distances`, respondWithDistances] }).install();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');

  Root = registerComponent.mock.lastCall[1]();
});

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  Network.useNetworkState.mockReturnValue({ isConnected: true });
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  Network.addNetworkStateListener.mockReturnValue({ remove() {} });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: DEFAULT_POSITION });
  Location.watchPositionAsync.mockResolvedValue({ remove() {} });
});

test('a fresh install shows the empty default group on a Mapbox map', async () => {
  await launchApp();

  expect(screen.getByText('My Locations', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(getFeatures('markers-shapes')).toEqual([]);
});

test('stored locations and the position become Mapbox layers', async () => {
  await AsyncStorage.multiSet(buildSampleEntries('errands'));

  await launchApp();

  expect(getFeatures('markers-shapes')).toHaveLength(6);
  expect(getFeatures('user')[0].geometry.coordinates).toEqual([-122.6765, 45.5231]);
});

test("the server's road distance is shown", async () => {
  await AsyncStorage.multiSet(buildSampleEntries('errands'));

  await launchApp();

  expect(screen.getByLabelText(/Corner Pharmacy · 5\.0 mi/)).toBeOnTheScreen();
});
