import { buildEntries } from '../../../dev/samples/entries';
import { DEFAULT_POSITION } from '../../../dev/standIns/position';
import { getStraightLineMeters } from '../../src/domain/geo';
import { NOW } from './services';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

const METERS_PER_DEGREE = getStraightLineMeters({ latitude: 0, longitude: 0 }, { latitude: 1, longitude: 0 });

/** Returns the point that is `meters` north of the fake position. */
export function getPointNorth(meters) {
  return { ...DEFAULT_POSITION, latitude: DEFAULT_POSITION.latitude + meters / METERS_PER_DEGREE };
}

export function buildLocation(values) {
  return {
    id: values.name ?? 'location',
    groupId: 'group',
    name: 'Location',
    address: '',
    ...DEFAULT_POSITION,
    notes: '',
    color: '#871C3C',
    sourceType: 'pin',
    sourceRef: null,
    customOrder: 0,
    createdAt: '2027-01-01T00:00:00.000Z',
    modifiedAt: '2027-01-01T00:00:00.000Z',
    ...values,
  };
}

/**
 * Returns stored entries with one group, "line", whose locations lie 100 m apart on a line that starts 2 km north
 * of the fake position. "Stop 1", with the id "line-location-1", is the nearest.
 */
export function buildLineEntries(locationCount, { isUnlocked = true } = {}) {
  const locations = Array.from({ length: locationCount }, (_, index) => {
    const { latitude, longitude } = getPointNorth(2000 + 100 * index);
    return {
      place: { name: `Stop ${index + 1}`, address: 'North Road', lat: latitude, lng: longitude },
      ageDays: 1,
    };
  });
  return buildEntries({ groups: [{ id: 'line', name: 'Line', locations }], isUnlocked }, NOW);
}
