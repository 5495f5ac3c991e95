const path = require('node:path');
const request = require('supertest');
const { FAR_TOWN, KIOSKS, SEARCH_PLACES } = require('../fixtures/searchPlaces');
const { TOWN } = require('../fixtures/town');
const { postSearch, searchNames } = require('../support/api');
const { createDeployment } = require('../support/deployment');
const { writeTownWith } = require('../support/extracts');

let deployment;
let server;

beforeAll(async () => {
  deployment = await createDeployment();
  await deployment.importExtract(
    await writeTownWith(path.join(deployment.directory, 'town.osm'), SEARCH_PLACES),
  );
  server = await deployment.startServer();
});

afterAll(async () => {
  await server?.stop();
  await deployment?.destroy();
});

async function searchPlaces(query, bias) {
  return (await postSearch(server.baseUrl, query, bias).expect(200)).body;
}

async function expectFirstName(query, expectedName) {
  const [name] = await searchNames(server.baseUrl, query);
  expect(name).toBe(expectedName);
}

describe('search by name', () => {
  test('returns the name, address, coordinates and OpenStreetMap reference', async () => {
    expect(await searchPlaces('Juniper')).toEqual([
      { ...TOWN.cafeOnMainStreet, address: '88 Main Street, Riverton, 97204', sourceRef: 'node/103' },
    ]);
  });

  test.each([
    ['another case, no accent and extra spaces', '  FERRY   cafe ', 'Ferry Café'],
    ['a decomposed accent', 'Ferry Cafe\u0301', 'Ferry Café'],
    ['reordered words', 'tearoom otter', 'Otter Tearoom'],
    ['one letter', 'v', 'Vesuvio'],
    ['a category word and the letter of its plural', 'Kiosk S', 'Kiosk Sunrise'],
    ['an unfinished last word', 'Otter Te', 'Otter Tearoom'],
    ['a replaced letter', 'Wellsprung', 'Wellspring'],
    ['a missing letter', 'Juniper Cofee', 'Juniper Coffee'],
    ['an extra letter', 'Vesuvvio', 'Vesuvio'],
    ['transposed letters', 'Otetr Tearoom', 'Otter Tearoom'],
    ['a typo in an unfinished word', 'Welkspr', 'Wellspring'],
    ['a typo that forms another known word', 'Mall Lane', 'Mill Lane'],
    ['joined words', 'OtterTearoom', 'Otter Tearoom'],
    ['a split word', 'well spring', 'Wellspring'],
    ['no apostrophes', 'omalleys', "O'Malley's Bakery"],
    ['typographic apostrophes', 'O’Malley’s', "O'Malley's Bakery"],
    ['no elided article', 'etoile', "L'Étoile"],
    ['umlauts as digraphs', 'Bluete Gruen', 'Blüte & Grün'],
    ['"and" for an ampersand', 'blute and grun', 'Blüte & Grün'],
    ['joined initials', 'kl', 'K&L'],
    ['an abbreviation', 'St. Brigid', 'Saint Brigid Chapel'],
    ['its city', 'Vesuvio Riverton', 'Vesuvio'],
    ['its address', 'Ferry Café, 2 Eastbank Road, Riverton', 'Ferry Café'],
    ['a city that the data lacks', 'Vesuvio Metropolis', 'Vesuvio'],
    ['Cyrillic', 'книжный', 'Книжный Дом'],
    ['a Cyrillic typo', 'кнежный дом', 'Книжный Дом'],
    ['its English name', 'house of pages', 'Книжный Дом'],
    ['part of a Japanese name', '食堂', '川辺食堂'],
    ['Greek capitals', 'ΗΛΙΟΣ', 'Ταβέρνα Ήλιος'],
    ['Arabic without vowel points', 'مطعم', 'مَطعم النهر'],
  ])('finds a place typed with %s', (_, query, expectedName) => expectFirstName(query, expectedName));

  test('gives a place without an address its nearest street and no house number', async () => {
    expect(await searchPlaces('Wellspring')).toMatchObject([{ address: 'Market Street, Riverton' }]);
  });

  test('lists a place that is mapped as a point and as a building once', async () => {
    expect(await searchNames(server.baseUrl, 'Riverton Library')).toEqual(['Riverton Library']);
  });

  test.each(['xqzvk', 'wplmt zzrkq', 'xqzvk street 12', 'otter xqzvk zzrkq', 'mlll mlll', '?!', '🙂'])(
    'returns nothing for %s',
    async (query) => {
      expect(await searchPlaces(query)).toEqual([]);
    },
  );

  test.each([
    "'; DROP TABLE map_data.places; --",
    "zq' | 'w:nmain",
    'zq:* & !(xk <-> \\',
    '{"zq"},%_$1',
    'zq\u0000xk',
    'zq\ud800',
    '#amenity_zq',
    'ﷺ'.repeat(200),
    'zq '.repeat(66),
    '𐐨'.repeat(100),
  ])('treats %j as text', async (query) => {
    expect(await searchPlaces(query)).toEqual([]);
  });
});

describe('search by address', () => {
  test.each([
    ['the number first', '14 Main Street', '14 Main Street'],
    ['the number last', 'Main Street 14', '14 Main Street'],
    ['an abbreviated street', '14 main st.', '14 Main Street'],
    ['an unfinished street', '14 Mai', '14 Main Street'],
    ['a misspelt street', '14 Mian Street', '14 Main Street'],
    ['an abbreviated compound', 'Lindenstr. 53', '53 Lindenstraße'],
    ['a split compound', 'Linden Strasse 53', '53 Lindenstraße'],
    ['a missing "ß"', 'Lindenstrae 53', '53 Lindenstraße'],
    ['a letter on the number', 'Lindenstraße 53a', '53a Lindenstraße'],
    ['a letter after the number', 'Lindenstraße 53 A', '53a Lindenstraße'],
    ['a unit after it', '14 Main St Apt 12', '14 Main Street'],
    ['a unit before it', 'Flat 12, 14 Main Street', '14 Main Street'],
    ['a unit as #', '14 Main Street #12B', '14 Main Street'],
    [
      'city, state, postcode and country',
      '14 Main Street, Riverton, OR 97204, United States',
      '14 Main Street',
    ],
    ['the same without commas', '14 Main Street Riverton Oregon 97204 USA', '14 Main Street'],
    ['a wrong postcode', '14 Main Street, 97999 Riverton', '14 Main Street'],
    ['an unmapped business before it', 'Zyxco Holdings, 14 Main Street', '14 Main Street'],
  ])('finds an address typed with %s', (_, query, expectedName) => expectFirstName(query, expectedName));

  test('returns only the street for an unmapped number', async () => {
    expect(await searchPlaces('Market Street 987')).toMatchObject([
      { name: 'Market Street', address: 'Market Street, Riverton' },
    ]);
  });

  test('finds a street that occurs only in addresses', () => expectFirstName('Ahornweg 77', 'Ahornweg'));

  test('does not complete an unmapped number to a longer one', () =>
    expectFirstName('Main Street 8', 'Main Street'));

  test('prefers the nearby street to its number in a distant town', () =>
    expectFirstName('99 Main Street', 'Main Street'));

  test('prefers the address in the typed town to a nearer one', async () => {
    const [place] = await searchPlaces('12 Main Street, Farhaven');
    expect(place.address).toBe('12 Main Street, Farhaven');
  });

  test('returns a street without the houses on it', async () => {
    const places = await searchPlaces('Main Street');
    expect(places.map(({ address }) => address)).toEqual(['Main Street, Riverton', 'Main Street, Farhaven']);
  });

  test('finds a postcode', async () => {
    expect(await searchPlaces('97204')).toMatchObject([{ name: '97204', address: 'Riverton' }]);
  });

  test("formats an address in its country's order", async () => {
    const [place] = await searchPlaces('8 Ahornweg');
    expect(place).toMatchObject({ name: 'Ahornweg 8', address: 'Ahornweg 8, 99999 Neudorf' });
  });
});

describe('search by category', () => {
  test('lists the places of a category nearest first', async () => {
    expect(await searchNames(server.baseUrl, 'coffee')).toEqual([
      'Ferry Café',
      'Juniper Coffee',
      'Otter Tearoom',
    ]);
  });

  test.each([
    ['gas station', 'Redline'],
    ['petrol station', 'Redline'],
    ['gas stati', 'Redline'],
    ['Tankstelle', 'Redline'],
    ['chemist', 'Wellspring'],
    ['drug store', 'Wellspring'],
    ['pharmacies', 'Wellspring'],
    ['pharmcy', 'Wellspring'],
    ['pharmacy near me', 'Wellspring'],
    ['nearest pharmacy', 'Wellspring'],
    ['groceries', 'Greenleaf Express'],
    ['cash machine', 'ATM'],
    ['pizza', 'Vesuvio'],
    ['italian restaurant', 'Vesuvio'],
    ['coffee on Main Street', 'Juniper Coffee'],
  ])('finds %s', (query, expectedName) => expectFirstName(query, expectedName));

  test('omits a private car park', async () => {
    expect(await searchPlaces('car park')).toMatchObject([{ name: 'Parking Lot', lat: 45.5201 }]);
  });

  test('finds a category in a distant town', async () => {
    const [place] = await searchPlaces('supermarket in Farhaven');
    expect(place).toMatchObject({ name: 'Greenleaf', address: 'Farhaven' });
  });
});

describe('search bias', () => {
  test('orders the branches of a chain by distance, whatever their full names', async () => {
    const places = await searchPlaces('Greenleaf');
    expect(places.map(({ lat }) => lat)).toEqual([45.5245, 45.5189, 45.5271, 44.203]);
  });

  test.each([
    ['among them', KIOSKS[0]],
    ['20 km from the nearest', { lat: 45.38, lng: -122.7 }],
    ['500 km from the nearest', { lat: 41, lng: -122.7 }],
  ])('returns the ten nearest of many places from %s', async (_, bias) => {
    const places = await searchPlaces('Paper Stop', bias);
    expect(places.map(({ address }) => parseInt(address, 10))).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test('finds the nearest place across the antimeridian', async () => {
    const [place] = await searchPlaces('Paper Stop', { lat: -16.8, lng: 180 });
    expect(place.lng).toBe(-179.999);
  });

  test('answers at a pole', async () => {
    expect(await searchPlaces('Paper Stop', { lat: 90, lng: -180 })).toHaveLength(10);
  });

  test('puts a distant town before a nearby place that is named after it', async () => {
    const [place] = await searchPlaces('Farhaven');
    expect(place).toMatchObject({ name: 'Farhaven', ...FAR_TOWN });
  });

  test('is optional', async () => {
    expect(await searchNames(server.baseUrl, 'Farh', null)).toEqual(['Farhaven', 'Farhaven Arms']);
  });
});

describe('reverse lookup', () => {
  test.each([
    ['the nearest address', { lat: 45.52292, lng: -122.6781 }, '12 Main Street, Riverton, 97204'],
    [
      'the building whose outline is nearest',
      { lat: 45.5272, lng: -122.6808 },
      '40 Orchard Avenue, Riverton, 97204',
    ],
    [
      'only the street where no address is within 50 m',
      { lat: 45.533, lng: -122.675 },
      'Quay Road, Riverton',
    ],
    ['an empty address far from any street', TOWN.wilderness, ''],
    ['an empty address at a pole', { lat: -90, lng: 180 }, ''],
    ['an empty address for a tiny coordinate', { lat: 1e-9, lng: 0 }, ''],
  ])('returns %s', async (_, point, expectedAddress) => {
    await request(server.baseUrl).post('/v1/reverse').send(point).expect(200, { address: expectedAddress });
  });
});
