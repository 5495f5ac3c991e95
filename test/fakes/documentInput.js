import { SWATCHES } from '../../client/src/domain/swatches';
import { colors } from '../../client/src/theme/tokens';

const MAP_IMAGE_URI = `data:image/svg+xml,${encodeURIComponent('<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 3 2"><path d="M0 0h3v2H0z" fill="#F1EEE8"/></svg>')}`;

export const USER_ORIGIN = { latitude: 45.5231, longitude: -122.6765, locationId: null, name: null };

/** Returns `count` locations named "Place 1" and so on. `values` replace fields of each. */
export function buildLocations(count, values) {
  return Array.from({ length: count }, (_, index) => ({
    id: `location-${index + 1}`,
    name: `Place ${index + 1}`,
    address: `${index + 1} Mill Road, Riverton`,
    latitude: 10.5,
    longitude: 20.25,
    notes: '',
    color: SWATCHES[index % SWATCHES.length].color,
    ...values,
  }));
}

/** Returns an input for `buildDocument` in which location N is N km away by road. `values` replace its fields. */
export function buildDocumentInput(locations, values) {
  return {
    title: 'Saturday errands',
    date: new Date(2027, 0, 11),
    locations,
    distancesById: new Map(
      locations.map(({ id }, index) => [id, { kind: 'road', meters: 1000 * (index + 1), seconds: 60 }]),
    ),
    measurement: { mode: 'driving', origin: USER_ORIGIN },
    unit: 'km',
    region: 'US',
    mapImageUri: MAP_IMAGE_URI,
    colors,
    ...values,
  };
}
