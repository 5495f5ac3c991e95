import * as fc from 'fast-check';

import { filterLocations, splitByMatches } from '../../src/domain/filtering';
import { buildLocation, PROPERTY_OPTIONS } from '../support/records';

const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 20 });

function isMatch(name, query, address = '') {
  return filterLocations([buildLocation({ name, address })], query).length === 1;
}

test.each([
  ['backerstrasse', 'Bäckerstraße'],
  ['baeckerstrasse', 'Bäckerstraße'],
  ['STRAẞE', 'Hauptstrasse'],
  ['mcdonalds', 'McDonald’s'],
  ["mcdonald's", 'McDonalds'],
  ['gym ', 'Gym'],
  ['  farmers \u00A0 market', 'Farmers Market'],
  ['(', 'Storage (north)'],
  ['-', 'Drive-in'],
  ['café', 'Cafe\u0301 Central'],
  ['lodz', 'Łódź'],
  ['smorrebrod', 'Smørrebrød'],
  ['istanbul', 'İstanbul'],
  ['DIYARBAKIR', 'Diyarbakır'],
  ['da nang', 'Đà Nẵng'],
  ['οδος', 'ΟΔΌΣ'],
  ['елка', 'Ёлка'],
  ['שלום', 'שָׁלוֹם'],
  ['احمد', 'أَحْمَد'],
  ['東京', '東京タワー'],
  ['ﾀﾜｰ', '東京タワー'],
  ['서울', '서울역'],
  ['st. john', 'St John’s'],
  ['saint-denis', 'Saint Denis'],
  ['7eleven', '7-Eleven'],
  ['Müller', 'Mueller'],
  ['mcdonalds', 'McDonald＇s'],
  ['quran', 'Qurʾan'],
  ["צ'יפס", 'צ׳יפס'],
  ['すたーばっくす', 'スターバックス'],
  ['12', 'दुकान १२'],
  ['١٢', 'خیابان ۱۲'],
  ['जायका', 'ज़ायका'],
  ['الله', 'ٱلله'],
  ['شارع، النيل', 'شارع النيل'],
  ['東京、タワー', '東京 タワー'],
  ['\u202Agym\u202C', 'Gym'],
])('"%s" finds "%s"', (query, name) => {
  expect(isMatch(name, query)).toBe(true);
});

test.each([
  ['.*', 'Gym'],
  ['g.m', 'Gym'],
  ['(', 'Gym'],
  ['gym pool', 'Gym'],
  ['काम', 'कम'],
])('"%s" does not find "%s"', (query, name) => {
  expect(isMatch(name, query)).toBe(false);
});

test('words match in any order and in either field', () => {
  expect(isMatch('Juniper Coffee', 'riverton, coffee 48', '48 Market Street, Riverton')).toBe(true);
});

test('a word does not match across the name and the address', () => {
  expect(isMatch('Gym', 'gymmill', 'Mill Road')).toBe(false);
});

test('a location is found by its own name', () => {
  fc.assert(
    fc.property(textArbitrary, (name) => {
      expect(isMatch(name, name)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the matches keep their order, whatever the case and spacing of the query', () => {
  const wordArbitrary = fc.stringMatching(/^[a-cé]{1,3}$/);
  fc.assert(
    fc.property(fc.array(wordArbitrary), wordArbitrary, (names, word) => {
      const locations = names.map((name) => buildLocation({ name }));
      const expected = locations.filter(({ name }) => name.includes(word));
      expect(filterLocations(locations, `  ${word.toUpperCase()} `)).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['Farmers Market', 'mar', 'Farmers [Mar]ket'],
  ['Bäckerstraße 5', 'strasse', 'Bäcker[straße] 5'],
  ['Müller', 'muel', '[Mül]ler'],
  ['McDonald’s', 'donalds', 'Mc[Donald’s]'],
  ['Cafe\u0301 Central', 'cafe', '[Cafe\u0301] Central'],
  ['7-Eleven', '7ele', '[7-Ele]ven'],
  ['Mueller', 'müll', '[Muell]er'],
  ['🍕 Pizza', 'pizza', '🍕 [Pizza]'],
  ['Mill on Mill', 'on mill', '[Mill] [on] [Mill]'],
])('in "%s", "%s" is highlighted as %s', (text, query, expected) => {
  const segments = splitByMatches(text, query);
  expect(segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join('')).toBe(
    expected,
  );
});

test('highlighting never changes the text', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, query) => {
      const segments = splitByMatches(text, query);
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});
