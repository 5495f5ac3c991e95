import { getStraightLineMeters } from '../../client/src/domain/geo';
import { DEFAULT_POSITION } from './position';

const DETOUR_FACTOR = 1.3;
const METERS_PER_SECOND = { driving: 7, walking: 1.35 };
const MAX_RESULT_COUNT = 10;
const MAX_POINT_COUNT = 24;

// Name, street address, latitude, longitude and further words that find the place.
const PLACE_ROWS = [
  ['Juniper Coffee', '48 Market Street', 45.52887, -122.67135, 'coffee cafe'],
  ['Blue Kettle Café', '7 Orchard Row', 45.51963, -122.69009, 'coffee cafe'],
  ['Daybreak Roasters', '310 Union Avenue', 45.53034, -122.69439, 'coffee cafe'],
  ['Coffee on Mill', '502 Mill Road', 45.49818, -122.69309, 'coffee cafe'],
  ['Harbor Espresso', '11 Harbor Square', 45.55692, -122.65296, 'coffee cafe'],
  ['Corner Pharmacy', '212 Alder Street', 45.51995, -122.6786, 'chemist drugstore'],
  ['Post Office', '901 Union Avenue', 45.53306, -122.68645, 'mail parcel'],
  ['Gym', '17 Foundry Lane', 45.51056, -122.65517, 'fitness'],
  ['Hardware Store', '530 Mill Road', 45.5004, -122.69754, 'tools shop'],
  ['Farmers Market', '3 Harbor Square', 45.55792, -122.65841, 'grocery food'],
  ['Riverton Library', '120 College Street', 45.52084, -122.65819, 'books'],
  ['Dry Cleaner', '64 Alder Street', 45.51526, -122.67847, 'laundry'],
  ['Maple Dental', '88 Maple Avenue', 45.52872, -122.70643, 'dentist'],
  ['Riverton Station', '1 Station Plaza', 45.50702, -122.67035, 'train'],
  ['Willow Park', '40 Willow Walk', 45.54687, -122.68559, 'playground'],
  ['Trattoria Lucia', '26 Canal Street', 45.53473, -122.65672, 'restaurant pizza food'],
  ['Northside Grocery', '415 Ridge Road', 45.55338, -122.67272, 'supermarket food shop'],
  ['Sunrise Bakery', '9 Orchard Row', 45.5176, -122.6901, 'bread food'],
];

function splitIntoWords(text) {
  const foldedText = text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

const SEARCH_INDEX = PLACE_ROWS.map(([name, street, lat, lng, keywords], index) => ({
  place: { name, address: `${street}, Riverton`, lat, lng, sourceRef: `riverton/${index + 1}` },
  words: splitIntoWords(`${name} ${street} Riverton ${keywords}`),
}));

export const FAKE_PLACES = SEARCH_INDEX.map(({ place }) => place);

function getMetersFrom(latitude, longitude, { lat, lng }) {
  return getStraightLineMeters({ latitude, longitude }, { latitude: lat, longitude: lng });
}

/** The places service for an invented town. Every call rejects while the fake `network` is offline. */
export function createFakePlaces({ network } = {}) {
  function assertOnline() {
    if (network && !network.isOnline()) throw new Error('The fake network is offline.');
  }

  return {
    async searchPlaces(query, biasLat = DEFAULT_POSITION.latitude, biasLng = DEFAULT_POSITION.longitude) {
      assertOnline();
      const prefixes = splitIntoWords(query);
      if (prefixes.length === 0) return [];
      const getBiasMeters = (place) => getMetersFrom(biasLat, biasLng, place);
      return SEARCH_INDEX.filter(({ words }) =>
        prefixes.every((prefix) => words.some((word) => word.startsWith(prefix))),
      )
        .map(({ place }) => place)
        .sort((first, second) => getBiasMeters(first) - getBiasMeters(second))
        .slice(0, MAX_RESULT_COUNT);
    },

    async reverseGeocode() {
      assertOnline();
      return { address: 'Dropped pin' };
    },

    async getDistances(originLat, originLng, mode, points) {
      assertOnline();
      if (points.length > MAX_POINT_COUNT) {
        throw new Error(`points has ${points.length} items; the limit is ${MAX_POINT_COUNT}.`);
      }
      return points.map((point) => {
        const meters = Math.round(getMetersFrom(originLat, originLng, point) * DETOUR_FACTOR);
        return { meters, seconds: Math.round(meters / METERS_PER_SECOND[mode]) };
      });
    },
  };
}
