import * as fc from 'fast-check';

import {
  getCenteredCamera,
  getFittedCamera,
  getPannedCamera,
  getRevealingPan,
  getUncoveredCamera,
  projectToViewport,
  STREET_ZOOM,
} from '../../src/domain/camera';
import { getStraightLineMeters } from '../../src/domain/geo';
import { PROPERTY_OPTIONS } from '../support/records';

const VIEWPORT = { width: 390, height: 760 };
const PADDING = { top: 100, right: 60, bottom: 400, left: 90 };
const NO_PAN = { x: expect.closeTo(0), y: expect.closeTo(0) };
const PARIS = { latitude: 48.8566, longitude: 2.3522 };

test('a fitted camera shows every point of a region inside the padding', () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
  const offsetsArbitrary = fc.array(fc.tuple(degrees(10), degrees(10)), { minLength: 1 });
  fc.assert(
    fc.property(degrees(50), degrees(180), offsetsArbitrary, (latitude, longitude, offsets) => {
      const points = offsets.map(([north, east]) => ({
        latitude: latitude + north,
        longitude: ((longitude + east + 540) % 360) - 180,
      }));
      const camera = getFittedCamera(points, VIEWPORT, PADDING);
      for (const point of points) {
        expect(getRevealingPan(point, camera, VIEWPORT, PADDING)).toEqual(NO_PAN);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('one point is fitted at street level', () => {
  expect(getFittedCamera([PARIS], VIEWPORT, PADDING).zoom).toBe(STREET_ZOOM);
});

test('points on both sides of the antimeridian are fitted closely', () => {
  const points = [179.9, -179.9].map((longitude) => ({ latitude: -17, longitude }));
  expect(getFittedCamera(points, VIEWPORT, PADDING).zoom).toBeGreaterThan(9);
});

test('a centred point is in the middle of the uncovered area', () => {
  const position = projectToViewport(PARIS, getCenteredCamera(PARIS, 14, PADDING), VIEWPORT);
  expect(position).toEqual({ x: expect.closeTo(210), y: expect.closeTo(230) });
});

test('a revealing pan brings a covered point to the edge of the uncovered area', () => {
  const camera = { ...PARIS, zoom: 14 };
  const pannedCamera = getPannedCamera(camera, getRevealingPan(PARIS, camera, VIEWPORT, PADDING));
  expect(projectToViewport(PARIS, pannedCamera, VIEWPORT)).toEqual({
    x: expect.closeTo(195),
    y: expect.closeTo(360),
  });
});

test('the uncovered camera is centred on the point that was centred', () => {
  const camera = getUncoveredCamera(getCenteredCamera(PARIS, 14, PADDING), PADDING);
  expect(getStraightLineMeters(camera, PARIS)).toBeCloseTo(0);
});

test('Paris is 343.6 km from London in a straight line', () => {
  expect(getStraightLineMeters(PARIS, { latitude: 51.5074, longitude: -0.1278 }) / 1000).toBeCloseTo(
    343.6,
    1,
  );
});
