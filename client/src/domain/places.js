import { getStraightLineMeters } from './geo';
import { MAX_LOCATION_NAME_LENGTH } from './records';
import { foldText } from './textFolding';

// A place is a location that is not saved yet: `{name, address, latitude, longitude, sourceType, sourceRef}`.

const SAME_PLACE_METERS = 25;

function limitName(name) {
  // The pattern drops half of a surrogate pair at the cut.
  return name.slice(0, MAX_LOCATION_NAME_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}

export function buildSearchPlace({ name, address, lat, lng, sourceRef }) {
  return { name: limitName(name), address, latitude: lat, longitude: lng, sourceType: 'search', sourceRef };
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
