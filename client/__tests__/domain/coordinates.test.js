import * as fc from 'fast-check';

import { parseCoordinates } from '../../src/domain/coordinates';
import { PROPERTY_OPTIONS } from '../support/records';

function expectCoordinates(text, lat, lng) {
  expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });
}

function formatSexagesimal(degrees, [positiveLetter, negativeLetter], [degreeSign, minuteSign, secondSign]) {
  const tenths = Math.round(Math.abs(degrees) * 36_000);
  const minutes = Math.floor(tenths / 600) % 60;
  const letter = degrees < 0 ? negativeLetter : positiveLetter;
  return `${Math.floor(tenths / 36_000)}${degreeSign}${minutes}${minuteSign}${(tenths % 600) / 10}${secondSign}${letter}`;
}

const latitudeArbitrary = fc.integer({ min: -900_000, max: 900_000 }).map((value) => value / 10_000);
const longitudeArbitrary = fc.integer({ min: -1_800_000, max: 1_800_000 }).map((value) => value / 10_000);

test.each([
  ['48.8584, 2.2945', 48.8584, 2.2945],
  ['48,8584, 2,2945', 48.8584, 2.2945],
  ['48,8584,2,2945', 48.8584, 2.2945],
  ['22.9519° S, 43.2105° W', -22.9519, -43.2105],
  ['48 51 30 N 2 17 40 E', 48.85833, 2.29444],
  ['48°51\'30"N 2°17\'40"E', 48.85833, 2.29444],
  ['48° 51′ 30″, -2° 17′ 40″', 48.85833, -2.29444],
  ['N 48° 51.500 E 002° 17.667', 48.85833, 2.29445],
  ['2.2945 e, 48.8584 n', 48.8584, 2.2945],
  ['(−33.8568, 151.2153)', -33.8568, 151.2153],
  ['Lat: 48.8584, Long: 2.2945', 48.8584, 2.2945],
  ['longitude 2.2945 latitude 48.8584', 48.8584, 2.2945],
  ['geo:48.8584,2.2945', 48.8584, 2.2945],
  ['geo:48.8584,2.2945?z=17', 48.8584, 2.2945],
  ['@48.8584,2.2945,17z', 48.8584, 2.2945],
  ['2.2945 lon, 48.8584 lat', 48.8584, 2.2945],
  ['Longitude: 2.2945\nLatitude: 48.8584', 48.8584, 2.2945],
  ['{"lng": 2.2945, "lat": 48.8584}', 48.8584, 2.2945],
  ['Lat. 48.8584, Long. 2.2945', 48.8584, 2.2945],
  ['-33 51 24, 151 12 55', -33.85667, 151.21528],
  ['40 26.767 -79 58.933', 40.44612, -79.98222],
  ['48 deg 51\' 30.00" N, 2 deg 17\' 40.00" E', 48.85833, 2.29444],
  ['33d51m24sS 151d12m55sE', -33.85667, 151.21528],
  ['48-51-30N 2-17-40E', 48.85833, 2.29444],
  ['51.5, -.12', 51.5, -0.12],
  ['４８.８５８４, ２.２９４５', 48.8584, 2.2945],
  ['٤٨٫٨٥٨٤، ٢٫٢٩٤٥', 48.8584, 2.2945],
  ['-0.5, -0.12', -0.5, -0.12],
  ['1.5 2.5', 1.5, 2.5],
  ["0°30'S 0°15'W", -0.5, -0.25],
])('"%s" is %d, %d', (text, lat, lng) => {
  expectCoordinates(text, lat, lng);
});

test.each([
  '',
  '221B Baker Street',
  '12 34 Main St',
  '5 E 23 St',
  '50 N 100 W',
  '10115',
  '12, 34',
  '12-14',
  '100-0001',
  '48.8584',
  '48,8584',
  '12.03.2027',
  '91.2, 10.1',
  '10.1, 181.5',
  '48 61 30 N 2 17 40 E',
  '48.8 N, 2.2 S',
  '-22.9 N, 43.2 W',
  '1.5, 2.5, 3.5',
  '06 12 34 56',
  '+33 1 42 12 34 56',
  '1.5, 2.5, 3.5, 4.5',
  '48 51, 2 17 40',
  'geo:0,0?q=Eiffel+Tower',
])('"%s" is not a coordinate pair', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('decimal degrees round-trip with either decimal mark and any separator', () => {
  const separatorArbitrary = fc.constantFrom(', ', ',', ' ', '; ', '\t', ' / ');
  fc.assert(
    fc.property(
      latitudeArbitrary,
      longitudeArbitrary,
      fc.constantFrom('.', ','),
      separatorArbitrary,
      (lat, lng, mark, separator) => {
        expectCoordinates(
          [lat, lng].map((value) => value.toFixed(4).replace('.', mark)).join(separator),
          lat,
          lng,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('degrees, minutes and seconds round-trip with any symbols', () => {
  const signsArbitrary = fc.constantFrom(
    ['°', "'", '"'],
    ['° ', '′ ', '″ '],
    [' ', ' ', ' '],
    [':', ':', ''],
  );
  fc.assert(
    fc.property(latitudeArbitrary, longitudeArbitrary, signsArbitrary, (lat, lng, signs) => {
      expectCoordinates(
        `${formatSexagesimal(lat, 'NS', signs)} ${formatSexagesimal(lng, 'EW', signs)}`,
        lat,
        lng,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives null or a point within range', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d .,°'NSEW-]{0,20}$/), (text) => {
      const { lat, lng } = parseCoordinates(text) ?? { lat: 0, lng: 0 };
      expect(Math.abs(lat) <= 90 && Math.abs(lng) <= 180).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
