import './mapboxSetup';

import { CircleLayer, MapView, MarkerView, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useNetworkState } from 'expo-network';
import { createRef } from 'react';
import { Button, NativeModules } from 'react-native';

import { createMapView } from '../../src/services/map/createMapView';

jest.mock('expo-network');

const { RNMBXCameraModule, RNMBXMapViewModule, RNMBXModule } = NativeModules;

const CAMERA = { latitude: 45.5, longitude: -122.6, zoom: 14 };
const OTHER_CAMERA = { latitude: 48.85, longitude: 2.29, zoom: 12 };
const STREETS_URL = 'mapbox://styles/mapbox/streets-v12';
// At zoom 14, one point of the screen spans this many degrees of longitude.
const DEGREES_PER_POINT = 360 / (512 * 2 ** 14);

function buildMarker(id, number, eastPoints = 0) {
  const longitude = CAMERA.longitude + eastPoints * DEGREES_PER_POINT;
  return { id, number, latitude: CAMERA.latitude, longitude, color: '#1E7F43', label: id, isOrigin: false };
}

/** Renders the map up to the layout event, after which the library mounts its native view. */
async function renderMap(props) {
  const ConfiguredMap = createMapView({ accessToken: 'pk.test' });
  const ref = createRef();
  const buildElement = (changes) => (
    <ConfiguredMap ref={ref} mapType="standard" initialCamera={CAMERA} {...props} {...changes} />
  );
  render(buildElement());
  await act(async () => {});
  fireEvent(getNativeMap(), 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  await act(async () => {});
  return { ref, updateProps: (changes) => screen.rerender(buildElement(changes)) };
}

function getNativeMap() {
  return screen.getByTestId('mapbox-view');
}

function emitNativeEvent(propName, nativeEvent) {
  act(() => getNativeMap().props[propName]({ nativeEvent }));
}

function finishLoadingStyle() {
  emitNativeEvent('onMapChange', { type: 'DidFinishLoadingStyle', payload: {} });
}

function failLoading() {
  emitNativeEvent('onMapChange', { type: 'MapLoadingError', payload: { error: 'Network error' } });
}

function emitCamera({ latitude, longitude, zoom }) {
  emitNativeEvent('onCameraChanged', { payload: { properties: { center: [longitude, latitude], zoom } } });
}

function tapMap(eastPoints) {
  const coordinates = [CAMERA.longitude + eastPoints * DEGREES_PER_POINT, CAMERA.latitude];
  emitNativeEvent('onPress', { payload: { geometry: { type: 'Point', coordinates } } });
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function getProps(type, id) {
  return screen.UNSAFE_getAllByType(type).find(({ props }) => props.id === id).props;
}

function getFeatureProperties(sourceId) {
  return getProps(ShapeSource, sourceId).shape.features.map(({ properties }) => properties);
}

function isBlankStyle() {
  return getNativeMap().props.styleURL.includes('"type":"background"');
}

function getCameraStops() {
  return RNMBXCameraModule.updateCameraStop.mock.calls.map(([, { centerCoordinate, zoom, duration }]) => ({
    coordinates: JSON.parse(centerCoordinate).geometry.coordinates,
    zoom,
    duration,
  }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useNetworkState.mockReturnValue({ isConnected: true });
});

describe('access token', () => {
  test('no map mounts and no telemetry call is made before the token is set', async () => {
    RNMBXModule.setAccessToken.mockReturnValueOnce(new Promise(() => {}));
    const ConfiguredMap = createMapView({ accessToken: 'pk.test' });

    render(<ConfiguredMap mapType="standard" initialCamera={CAMERA} />);
    await act(async () => {});

    expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });

  test('telemetry is turned off', async () => {
    await renderMap();

    expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test('without a token a notice replaces the map', () => {
    const ConfiguredMap = createMapView({ accessToken: undefined });

    render(<ConfiguredMap mapType="standard" initialCamera={CAMERA} />);

    expect(screen.getByText('The map needs a Mapbox token')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });
});

describe('style', () => {
  test.each([
    ['standard', STREETS_URL],
    ['satellite', 'mapbox://styles/mapbox/satellite-v9'],
    ['hybrid', 'mapbox://styles/mapbox/satellite-streets-v12'],
  ])('%s loads %s', async (mapType, expectedUrl) => {
    await renderMap({ mapType });

    expect(getNativeMap().props.styleURL).toBe(expectedUrl);
  });

  test('the loaded map is flat, north-up and Mercator', async () => {
    await renderMap();
    finishLoadingStyle();

    expect(getNativeMap().props).toMatchObject({
      projection: 'mercator',
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  test('onReady is called once, when the first style has loaded', async () => {
    const onReady = jest.fn();
    const { updateProps } = await renderMap({ onReady });
    expect(onReady).not.toHaveBeenCalled();

    finishLoadingStyle();
    updateProps({ mapType: 'hybrid' });
    finishLoadingStyle();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('a style that fails is replaced by a blank one that keeps the markers', async () => {
    const onReady = jest.fn();
    await renderMap({ markers: [buildMarker('gym', 1)], onReady });

    failLoading();
    finishLoadingStyle();

    expect(isBlankStyle()).toBe(true);
    expect(getFeatureProperties('markers-shapes')).toHaveLength(1);
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('a style that times out is replaced by a blank one', async () => {
    await renderMap();

    advanceTime(6000);

    expect(isBlankStyle()).toBe(true);
  });

  test('a tile error after loading keeps the style', async () => {
    await renderMap();
    finishLoadingStyle();

    failLoading();
    advanceTime(60_000);

    expect(getNativeMap().props.styleURL).toBe(STREETS_URL);
  });

  test('a failed switch of the map type falls back too', async () => {
    const { updateProps } = await renderMap();
    finishLoadingStyle();

    updateProps({ mapType: 'satellite' });
    failLoading();

    expect(isBlankStyle()).toBe(true);
  });

  test('the real style is retried with backoff', async () => {
    await renderMap();
    failLoading();
    advanceTime(5000);
    expect(isBlankStyle()).toBe(false);

    failLoading();
    advanceTime(9999);
    expect(isBlankStyle()).toBe(true);
    advanceTime(1);
    expect(isBlankStyle()).toBe(false);
  });

  test('the real style is retried only once the device is online', async () => {
    useNetworkState.mockReturnValue({ isConnected: false });
    const { updateProps } = await renderMap();
    failLoading();
    advanceTime(600_000);
    expect(isBlankStyle()).toBe(true);

    useNetworkState.mockReturnValue({ isConnected: true });
    updateProps();
    advanceTime(5000);

    expect(isBlankStyle()).toBe(false);
  });
});

describe('markers', () => {
  test('each has its position, colour, number and label', async () => {
    await renderMap({ markers: [buildMarker('Gym', 7)] });

    expect(getProps(ShapeSource, 'markers-texts').shape.features).toMatchObject([
      {
        geometry: { coordinates: [-122.6, 45.5] },
        properties: { color: '#1E7F43', numberText: '7', label: 'Gym' },
      },
    ]);
  });

  test('a marker without a number shows a star', async () => {
    await renderMap({ markers: [buildMarker('office', null)] });

    expect(getFeatureProperties('markers-texts')[0].numberText).toBe('★');
  });

  test('four digits fit inside the disc', async () => {
    await renderMap({ markers: [buildMarker('last', 4888)] });

    const [{ numberFontSize, radius }] = getFeatureProperties('markers-texts');
    const maxDigitWidthEm = 0.68;
    expect(4 * maxDigitWidthEm * numberFontSize).toBeLessThan(2 * radius);
  });

  test('a long label is truncated', async () => {
    await renderMap({ markers: [buildMarker('The Riverton Cooperative Society', 1)] });

    expect(getFeatureProperties('markers-texts')[0].label).toBe('The Riverton Cooperativ…');
  });

  test('showsLabels false hides the labels', async () => {
    await renderMap({ showsLabels: false });

    expect(getProps(SymbolLayer, 'markers-label').style.visibility).toBe('none');
  });

  test('the origin has an outer ring', async () => {
    await renderMap({ markers: [{ ...buildMarker('office', 1), isOrigin: true }, buildMarker('flat', 2)] });

    const [origin, other] = getFeatureProperties('markers-shapes');
    expect(origin.outerRadius).toBeGreaterThan(other.outerRadius);
  });

  test('the selected marker is drawn larger, in the top layers', async () => {
    await renderMap({ markers: [buildMarker('gym', 1), buildMarker('café', 2)], selectedMarkerId: 'café' });

    expect(getFeatureProperties('selection-shapes')).toMatchObject([{ label: 'café', radius: 17 }]);
    expect(screen.UNSAFE_getAllByType(CircleLayer).at(-1).props.id).toBe('selection-disc');
  });

  test('selecting a marker or moving the user does not serialise all markers again', async () => {
    const { updateProps } = await renderMap({ markers: [buildMarker('gym', 1)] });
    const propsBefore = getProps(ShapeSource, 'markers-shapes');

    updateProps({ selectedMarkerId: 'gym', userPosition: CAMERA });

    expect(getProps(ShapeSource, 'markers-shapes')).toBe(propsBefore);
  });

  test('the user dot is drawn only with a position', async () => {
    const { updateProps } = await renderMap({ userPosition: null });
    expect(getFeatureProperties('user')).toHaveLength(0);

    updateProps({ userPosition: CAMERA });

    expect(getProps(ShapeSource, 'user').shape.features[0].geometry.coordinates).toEqual([-122.6, 45.5]);
  });
});

describe('presses', () => {
  const markers = [
    buildMarker('far', 1, 15),
    buildMarker('b', 2),
    buildMarker('a', 3),
    buildMarker('out', 4, 40),
  ];
  const handlers = { onMarkerPress: jest.fn(), onMapPress: jest.fn() };

  test('a tap gives the markers under it, nearest first and ties in order', async () => {
    await renderMap({ markers, ...handlers });

    tapMap(2);

    expect(handlers.onMarkerPress).toHaveBeenCalledWith(['b', 'a', 'far']);
    expect(handlers.onMapPress).not.toHaveBeenCalled();
  });

  test('a tap outside every touch target is a map press', async () => {
    await renderMap({ markers, ...handlers });

    tapMap(-23);

    expect(handlers.onMapPress).toHaveBeenCalledTimes(1);
    expect(handlers.onMarkerPress).not.toHaveBeenCalled();
  });

  test('touch targets follow the zoom', async () => {
    await renderMap({ markers, ...handlers });

    emitCamera({ ...CAMERA, zoom: 16 });
    tapMap(2);

    expect(handlers.onMarkerPress).toHaveBeenCalledWith(['b', 'a']);
  });

  test('the callout stands on its point and its button can be pressed', async () => {
    const onPress = jest.fn();
    await renderMap({ callout: { ...CAMERA, content: <Button title="Details" onPress={onPress} /> } });

    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.UNSAFE_getByType(MarkerView).props).toMatchObject({
      coordinate: [-122.6, 45.5],
      anchor: { x: 0.5, y: 1 },
    });
  });
});

describe('camera', () => {
  test('starts at initialCamera', async () => {
    await renderMap();

    const { defaultStop } = screen.getByTestId('Camera').props;
    expect(JSON.parse(defaultStop.centerCoordinate).geometry.coordinates).toEqual([-122.6, 45.5]);
    expect(defaultStop.zoom).toBe(14);
  });

  test('moveCamera animates for the given duration', async () => {
    const { ref } = await renderMap();
    finishLoadingStyle();

    ref.current.moveCamera(OTHER_CAMERA, 500);

    expect(getCameraStops()).toEqual([{ coordinates: [2.29, 48.85], zoom: 12, duration: 500 }]);
  });

  test('the last move before the map is ready is applied once it is', async () => {
    const { ref } = await renderMap();
    ref.current.moveCamera(CAMERA, 500);
    ref.current.moveCamera(OTHER_CAMERA, 500);
    expect(getCameraStops()).toEqual([]);

    finishLoadingStyle();

    expect(getCameraStops()).toEqual([{ coordinates: [2.29, 48.85], zoom: 12, duration: 0 }]);
  });

  test('a camera beyond the antimeridian is reported with a valid longitude', async () => {
    const onCameraChange = jest.fn();
    await renderMap({ onCameraChange });

    emitCamera({ latitude: -17, longitude: 181, zoom: 9 });

    expect(onCameraChange).toHaveBeenCalledWith({ latitude: -17, longitude: -179, zoom: 9 });
  });

  test('getCenter asks the native map', async () => {
    const { ref } = await renderMap();
    finishLoadingStyle();
    RNMBXMapViewModule.getCenter.mockResolvedValue({ center: [2.29, 48.85] });

    expect(await ref.current.getCenter()).toEqual({ latitude: 48.85, longitude: 2.29 });
  });

  test('getCenter resolves before the map is ready', async () => {
    const { ref } = await renderMap();

    expect(await ref.current.getCenter()).toEqual({ latitude: 45.5, longitude: -122.6 });
  });
});

test('the logo and the attribution stay above bottomInset', async () => {
  await renderMap({ bottomInset: 300 });

  const { logoPosition, attributionPosition } = getNativeMap().props;
  expect(logoPosition.bottom).toBeGreaterThan(300);
  expect(attributionPosition.bottom).toBeGreaterThan(300);
});

test('a static map ignores gestures and can be captured on Android', async () => {
  await renderMap({ isInteractive: false });

  expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
    surfaceView: false,
  });
});
