import * as fc from 'fast-check';

import { formatDay, formatDistance, formatDuration } from '../../src/domain/formatting';
import { PROPERTY_OPTIONS } from '../support/records';
import { NOW } from '../support/services';

const METERS_PER_UNIT = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };

test.each([
  [0, 'km', '0 m'],
  [999.4, 'km', '999 m'],
  [999.6, 'km', '1.0 km'],
  [12_345_600, 'km', '12,345.6 km'],
  [30.48, 'mi', '100 ft'],
  [160.7, 'mi', '527 ft'],
  [160.9, 'mi', '0.1 mi'],
  [16_093.44, 'mi', '10.0 mi'],
])('%d m in %s is "%s"', (meters, unit, expected) => {
  expect(formatDistance(meters, unit)).toBe(expected);
});

test('a formatted distance is within half a step of its value', () => {
  const metersArbitrary = fc
    .oneof(fc.integer({ min: 0, max: 20_000 }), fc.nat(2e8))
    .map((value) => value / 10);
  fc.assert(
    fc.property(metersArbitrary, fc.constantFrom('mi', 'km'), (meters, unit) => {
      const [number, shownUnit] = formatDistance(meters, unit).split(' ');
      const errorInUnits = Math.abs(Number(number.replaceAll(',', '')) - meters / METERS_PER_UNIT[shownUnit]);
      expect(errorInUnits).toBeLessThanOrEqual(shownUnit === unit ? 0.050001 : 0.500001);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [5, '1 min'],
  [170, '3 min'],
  [3590, '1 hr'],
  [5400, '1 hr 30 min'],
])('%d s is "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['2027-01-11T00:00:00-08:00', 'today'],
  ['2027-01-10T23:59:00-08:00', 'yesterday'],
  ['2027-01-03T12:00:00-08:00', 'Jan 3'],
  ['2026-12-31T23:00:00-08:00', 'Dec 31, 2026'],
])('%s is "%s"', (timestamp, expected) => {
  expect(formatDay(timestamp, NOW)).toBe(expected);
});
