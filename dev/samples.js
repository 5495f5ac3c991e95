import { DEFAULT_GROUP_ID } from '../client/src/domain/records';
import { buildEntries } from './samples/entries';
import { buildRandomLocations } from './samples/randomLocations';
import { FAKE_PLACES } from './standIns/places';

const MINUTE_IN_DAYS = 1 / (24 * 60);

function findPlace(name) {
  return FAKE_PLACES.find((place) => place.name === name);
}

function buildDefaultGroup(locations) {
  return { id: DEFAULT_GROUP_ID, name: 'My Locations', locations };
}

/** Returns `text` repeated and cut to exactly `length` characters, without a trailing space. */
function fillToLength(text, length) {
  return `${''.padEnd(length - 1, `${text} `)}s`;
}

const ERRANDS_GROUP = {
  id: 'errands',
  name: 'Saturday errands',
  locations: [
    { place: findPlace('Post Office'), swatchName: 'Blue', ageDays: 20 },
    { place: findPlace('Corner Pharmacy'), swatchName: 'Green', ageDays: 1 },
    { place: findPlace('Hardware Store'), swatchName: 'Teal', ageDays: 24 },
    {
      place: findPlace('Juniper Coffee'),
      swatchName: 'Orange',
      ageDays: 2 * MINUTE_IN_DAYS,
      notes: 'Pick up beans. Closes at 2 pm.',
    },
    { place: findPlace('Farmers Market'), swatchName: 'Pink', ageDays: 4 },
    { place: findPlace('Gym'), swatchName: 'Violet', ageDays: MINUTE_IN_DAYS },
  ],
};

const FAVORITE_LOCATIONS = [
  'Riverton Library',
  'Dry Cleaner',
  'Maple Dental',
  'Riverton Station',
  'Willow Park',
  'Trattoria Lucia',
  'Northside Grocery',
  'Sunrise Bakery',
].map((name, index) => ({ place: findPlace(name), ageDays: 8 + 11 * index }));

const LONG_ADDRESS =
  'Unit 1204, North Tower, The Old Riverton Wool Exchange, 18250 Southwest Upper Foundry Embankment Boulevard, Riverton Heights, 97205-1234';

function buildLongLocation(name, point, ageDays) {
  return {
    place: { name: fillToLength(name, 80), address: LONG_ADDRESS, lat: point.lat, lng: point.lng },
    notes: fillToLength(
      'Use the loading bay behind the north tower and ask for the key at reception.\n',
      2000,
    ),
    ageDays,
  };
}

const LONG_GROUP = {
  id: 'long',
  name: fillToLength('Flats to view before the end of the summer, with their owners', 60),
  locations: [
    buildLongLocation('The Riverton Cooperative Society for Bicycle Repair', findPlace('Dry Cleaner'), 0),
    buildLongLocation('Donaudampfschifffahrtsgesellschaftskapitänsmützenfabrik', findPlace('Gym'), 1),
    buildLongLocation('Crêperie & Salon de Thé “Les Trois Éléphants”', findPlace('Post Office'), 3),
    // 12,345.6 km from the default position in a straight line.
    buildLongLocation(
      'Southern Highlands Observatory and Visitor Centre',
      { lat: -33.86, lng: 151.14308 },
      40,
    ),
  ],
};

const SAMPLE_BUILDERS = {
  errands: (now) =>
    buildEntries({ groups: [ERRANDS_GROUP, buildDefaultGroup(FAVORITE_LOCATIONS)], exportsUsed: 1 }, now),
  full: (now) => {
    const defaultGroup = buildDefaultGroup([...FAVORITE_LOCATIONS, ...buildRandomLocations(6)]);
    return buildEntries({ groups: [ERRANDS_GROUP, defaultGroup] }, now);
  },
  long: (now) => buildEntries({ groups: [LONG_GROUP, buildDefaultGroup([])] }, now),
  5000: (now) => buildLargeSampleEntries(5000, now),
};

export const SAMPLE_NAMES = Object.keys(SAMPLE_BUILDERS);

/** Returns the `[key, jsonString]` pairs of one of SAMPLE_NAMES, with dates relative to `now`. */
export function buildSampleEntries(name, now = Date.now()) {
  return SAMPLE_BUILDERS[name](now);
}

/** Returns an unlocked app with `locationCount` locations in the active group "Customers". */
export function buildLargeSampleEntries(locationCount, now = Date.now()) {
  const customers = { id: 'customers', name: 'Customers', locations: buildRandomLocations(locationCount) };
  return buildEntries({ groups: [customers, buildDefaultGroup([])], isUnlocked: true }, now);
}
