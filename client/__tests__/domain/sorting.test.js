import * as fc from 'fast-check';

import { sortGroups, sortLocations } from '../../src/domain/sorting';
import { buildLocation, PROPERTY_OPTIONS } from '../support/records';

const SORT_MODES = ['name', 'dateAdded', 'distance', 'custom'];
const NO_DISTANCES = new Map();

const getIds = (records) => records.map(({ id }) => id);

const locationsArbitrary = fc
  .array(
    fc.record({
      name: fc.oneof(fc.constantFrom('Gym', 'gym', 'École', 'Flat 2'), fc.string({ unit: 'grapheme' })),
      createdAt: fc.integer({ min: 0, max: 3 }).map((day) => new Date(day * 86_400_000).toISOString()),
      customOrder: fc.integer({ min: -3, max: 3 }),
      meters: fc.option(fc.integer({ min: 0, max: 5 })),
    }),
  )
  .map((records) => records.map((values, index) => buildLocation({ ...values, id: `id-${index}` })));

function getDistances(locations) {
  return new Map(locations.filter(({ meters }) => meters !== null).map(({ id, meters }) => [id, { meters }]));
}

test.each([
  [['7 Oaks', 'Flat 2', 'Flat 10']],
  [['apple', 'École', 'Zoo']],
  [['Äpfel', 'Bahn', 'Øresund', 'Park', 'Straße 9', 'Strasse 10']],
  [['Аптека', 'банк', 'Ёлка', 'Школа']],
  [['Flat 2', 'Flat  10', 'Flat 11']],
  [['Unit 9', 'Unit 010', 'Unit 11b', 'Unit 100a']],
  [['شقة ٢', 'شقة ١٠']],
  [['दुकान ०२', 'दुकान ३']],
  [['Flat 𝟚', 'Flat 3']],
  [['２号館', '１０号館']],
])('names sort as %j', (names) => {
  const locations = names.toReversed().map((name) => buildLocation({ name }));
  expect(getIds(sortLocations(locations, 'name', NO_DISTANCES))).toEqual(names);
});

test('names that differ only in case and accents sort by creation time', () => {
  const locations = [
    buildLocation({ name: 'cafe', createdAt: '2027-01-02T00:00:00.000Z' }),
    buildLocation({ name: 'Café', createdAt: '2027-01-01T00:00:00.000Z' }),
  ];
  expect(getIds(sortLocations(locations, 'name', NO_DISTANCES))).toEqual(['Café', 'cafe']);
});

test('the name order equals that of a numeric collator', () => {
  const collator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });
  const word = fc.oneof(fc.constantFrom('Flat', 'flat', 'Éa', 'ea', 'ß', 'ss', '-', '.', '('), fc.nat());
  const name = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' '));
  fc.assert(
    fc.property(fc.array(name), (names) => {
      const locations = names.map((name, index) => buildLocation({ name, id: `id-${1000 + index}` }));
      expect(sortLocations(locations, 'name', NO_DISTANCES)).toEqual(
        locations.toSorted((first, second) => collator.compare(first.name, second.name)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(SORT_MODES)('the %s order does not depend on the input order', (sortMode) => {
  fc.assert(
    fc.property(locationsArbitrary, (locations) => {
      const distances = getDistances(locations);
      expect(sortLocations(locations.toReversed(), sortMode, distances)).toEqual(
        sortLocations(locations, sortMode, distances),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(SORT_MODES)('the %s sort returns every location and leaves its input unchanged', (sortMode) => {
  fc.assert(
    fc.property(locationsArbitrary, (locations) => {
      const sorted = sortLocations(Object.freeze(locations), sortMode, getDistances(locations));
      expect(getIds(sorted).sort()).toEqual(getIds(locations).sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['distance', 'ascends, with unknown distances last', ({ meters }) => meters ?? 1000],
  ['dateAdded', 'puts the newest first', ({ createdAt }) => -Date.parse(createdAt)],
  ['custom', 'follows customOrder', ({ customOrder }) => customOrder],
])('the %s sort %s', (sortMode, _, getKey) => {
  fc.assert(
    fc.property(locationsArbitrary, (locations) => {
      const keys = sortLocations(locations, sortMode, getDistances(locations)).map(getKey);
      expect(keys).toEqual(keys.toSorted((first, second) => first - second));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['name', ['a', 'b', 'c']],
  ['dateAdded', ['b', 'c', 'a']],
  ['dateModified', ['c', 'a', 'b']],
])('groups sort by %s', (groupSort, expectedIds) => {
  const groups = [
    { id: 'c', name: 'Work', createdAt: '2026', modifiedAt: '2029' },
    { id: 'a', name: 'élan', createdAt: '2025', modifiedAt: '2028' },
    { id: 'b', name: 'Flats', createdAt: '2027', modifiedAt: '2027' },
  ];
  expect(getIds(sortGroups(groups, groupSort))).toEqual(expectedIds);
});
