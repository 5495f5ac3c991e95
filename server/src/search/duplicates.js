const getStraightLineMeters = require('haversine-distance');
const { splitWords } = require('./words');

const SAME_NAME_METERS = 60;
const SIMILAR_PLACE_METERS = 150;
const SAME_STREET_METERS = 3000;
const SAME_AREA_METERS = 10_000;

function isArea({ prominence, words }) {
  return prominence > 1 && words.categories.length === 0;
}

function isStreet({ words }) {
  return words.categories.length === 0 && words.streets.length === 0;
}

function getDuplicateRadius(first, second) {
  if (isArea(first) && isArea(second)) {
    return SAME_AREA_METERS;
  }
  const hasSameStreet =
    first.words.houseNumber.length === 0 &&
    splitWords(first.address).join() === splitWords(second.address).join();
  if (hasSameStreet && isStreet(first) && isStreet(second)) {
    return SAME_STREET_METERS;
  }
  const hasSameCategory = first.words.categories.some((category) =>
    second.words.categories.includes(category),
  );
  return hasSameStreet || hasSameCategory ? SIMILAR_PLACE_METERS : SAME_NAME_METERS;
}

/** OpenStreetMap often has one place twice: as a point and a building, or as a town and its boundary. */
function isDuplicate(first, second) {
  return (
    first.nameKey === second.nameKey &&
    getStraightLineMeters(first, second) <= getDuplicateRadius(first, second)
  );
}

/** The first `maxCount` of `places` that are not duplicates of an earlier one. */
function takeDistinctPlaces(places, maxCount) {
  const distinctPlaces = [];
  for (const place of places) {
    if (distinctPlaces.length < maxCount && !distinctPlaces.some((earlier) => isDuplicate(earlier, place))) {
      distinctPlaces.push(place);
    }
  }
  return distinctPlaces;
}

module.exports = { takeDistinctPlaces };
