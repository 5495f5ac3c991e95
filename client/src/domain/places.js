import { getStraightLineMeters } from './geo';
import { MAX_LOCATION_NAME_LENGTH } from './records';
import { foldText } from './textFolding';

// A place is a location that is not saved yet: `{name, address, latitude, longitude, sourceType, sourceRef}`.
// A search result also has `unmappedNumber`.

const SAME_PLACE_METERS = 25;
const HOUSE_NUMBER = /\b\d{1,5}[a-z]?\b/gi;

function limitName(name) {
  // The pattern drops half of a surrogate pair at the cut.
  return name.slice(0, MAX_LOCATION_NAME_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}

/**
 * Returns the house number in `query` if the result is only a street, which is what search gives for a number that
 * is not on the map. Otherwise null. A street's address starts with its name.
 */
function findUnmappedNumber({ name, address }, query) {
  const numbers = query.split(',')[0].match(HOUSE_NUMBER) ?? [];
  const addressNumbers = address.match(/\d+/g) ?? [];
  const isInAddress = (number) => addressNumbers.includes(number.match(/\d+/)[0]);
  return address.split(',')[0] === name && !numbers.some(isInAddress) ? (numbers[0] ?? null) : null;
}

export function buildSearchPlace(result, query) {
  const { name, address, lat, lng, sourceRef } = result;
  const place = {
    name: limitName(name),
    address,
    latitude: lat,
    longitude: lng,
    sourceType: 'search',
    sourceRef,
  };
  return { ...place, unmappedNumber: findUnmappedNumber(result, query) };
}

/** A pin is named after the first part of its address. */
export function buildPinPlace({ latitude, longitude }, address = '') {
  const name = limitName(address.split(',')[0].trim()) || 'Dropped pin';
  return { name, address, latitude, longitude, sourceType: 'pin', sourceRef: null };
}

/** Whether one of `locations` is the search result `place`, by its source or by its name and position. */
export function isPlaceSaved(place, locations) {
  return locations.some(
    (location) =>
      (place.sourceRef !== null && location.sourceRef === place.sourceRef) ||
      (getStraightLineMeters(location, place) < SAME_PLACE_METERS &&
        foldText(location.name) === foldText(place.name)),
  );
}
