import { buildSearchPlace } from '../../src/domain/places';
import { buildDefaultSettings, locationSchema } from '../../src/domain/records';
import { getLeastUsedColor, SWATCHES } from '../../src/domain/swatches';
import { buildLocation } from '../support/records';

test.each([
  ['an empty name', { name: '' }],
  ['a whitespace name', { name: ' \t\u00A0' }],
  ['an invisible name', { name: '\u200B' }],
  ['an 81-character name', { name: 'n'.repeat(81) }],
  ['2,001 characters of notes', { notes: 'n'.repeat(2001) }],
  ['latitude 90.1', { latitude: 90.1 }],
  ['longitude -180.1', { longitude: -180.1 }],
])('a location with %s is invalid', (_, values) => {
  expect(locationSchema.safeParse(buildLocation({ id: 'id', ...values })).success).toBe(false);
});

test('a location at every limit is valid', () => {
  const location = buildLocation({
    name: 'n'.repeat(80),
    notes: 'n'.repeat(2000),
    latitude: -90,
    longitude: 180,
  });
  expect(locationSchema.safeParse(location).success).toBe(true);
});

test('a long search result name is cut to the limit between characters', () => {
  expect(buildSearchPlace({ name: `${'n'.repeat(79)}🍕`, address: '' }, 'pizza').name).toBe('n'.repeat(79));
});

test.each([
  ['US', 'mi'],
  ['GB', 'mi'],
  ['DE', 'km'],
  [null, 'km'],
])('the default unit in region %s is %s', (region, expectedUnit) => {
  expect(buildDefaultSettings(region).unit).toBe(expectedUnit);
});

test('twelve new locations take twelve colours', () => {
  const locations = [];
  SWATCHES.forEach(() => locations.push({ color: getLeastUsedColor(locations) }));
  expect(new Set(locations.map(({ color }) => color)).size).toBe(12);
});

test.each([
  ['2810 Fait Ave', 'Fait Avenue', 'Fait Avenue, Baltimore', '2810'],
  ['Hauptstraße 53a', 'Hauptstraße', 'Hauptstraße', '53a'],
  ['Fait Ave, 21224', 'Fait Avenue', 'Fait Avenue', null],
  ['5th Avenue', '5th Avenue', '5th Avenue', null],
  ['2825 Fait Ave', '2825 Fait Avenue', '2825 Fait Avenue, Baltimore', null],
  ['7 eleven', 'Corner Shop', 'Mill Road', null],
])(
  'searching "%s" and finding "%s" at "%s" leaves the unmapped number %s',
  (query, name, address, expected) => {
    expect(buildSearchPlace({ name, address }, query).unmappedNumber).toBe(expected);
  },
);
