import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { PreviewMap } from '../../../dev/standIns/map/PreviewMap';

const CAMERA = { latitude: 45.5, longitude: -122.6, zoom: 14 };
const DISTANT_CAMERA = { latitude: 48.85, longitude: 2.29, zoom: 12 };

function buildMarker(label, number, { latitude, longitude } = CAMERA) {
  return { id: label, label, number, latitude, longitude, color: '#1E7F43', isOrigin: false };
}

function renderMap(props) {
  const ref = createRef();
  render(<PreviewMap ref={ref} mapType="standard" initialCamera={CAMERA} {...props} />);
  return ref;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('draws only the markers in view', () => {
  renderMap({ markers: [buildMarker('Gym', 1), buildMarker('Louvre', 2, DISTANT_CAMERA)] });

  expect(screen.getByRole('button', { name: 'Marker 1: Gym' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Marker 2: Louvre' })).toBeNull();
});

test('draws the selected marker among 5,000', () => {
  const markers = Array.from({ length: 5000 }, (_, index) => buildMarker('Shop', index + 1));

  renderMap({ markers: [...markers, buildMarker('Gym', 5001)], selectedMarkerId: 'Gym' });

  expect(screen.getAllByRole('button').length).toBeLessThanOrEqual(150);
  expect(screen.getByRole('button', { name: 'Marker 5001: Gym' })).toBeOnTheScreen();
});

test('pressing a marker gives every marker at its position', () => {
  const onMarkerPress = jest.fn();
  renderMap({ markers: [buildMarker('Gym', 1), buildMarker('Office', null)], onMarkerPress });

  fireEvent.press(screen.getByRole('button', { name: 'Marker: Office' }));

  expect(onMarkerPress).toHaveBeenCalledWith(['Gym', 'Office']);
});

test('pressing the background is a map press', () => {
  const onMapPress = jest.fn();
  renderMap({ onMapPress });

  fireEvent.press(screen.getByTestId('map-background'));

  expect(onMapPress).toHaveBeenCalledTimes(1);
});

test('the panNorth action moves the centre north', async () => {
  const ref = renderMap();

  fireEvent(screen.getByTestId('map'), 'accessibilityAction', { nativeEvent: { actionName: 'panNorth' } });

  const center = await ref.current.getCenter();
  expect(center.latitude).toBeGreaterThan(CAMERA.latitude);
  expect(center.longitude).toBeCloseTo(CAMERA.longitude);
});

test('moveCamera reports its frames and ends exactly at the target', () => {
  const onCameraChange = jest.fn();
  const ref = renderMap({ onCameraChange });

  act(() => {
    ref.current.moveCamera(DISTANT_CAMERA, 500);
    jest.advanceTimersByTime(600);
  });

  expect(onCameraChange.mock.calls.length).toBeGreaterThan(10);
  expect(onCameraChange).toHaveBeenLastCalledWith(DISTANT_CAMERA);
});
