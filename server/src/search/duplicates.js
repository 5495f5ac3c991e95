const getStraightLineMeters = require('haversine-distance');

const SAME_NAME_METERS = 60;
const SAME_CATEGORY_METERS = 150;
const SAME_AREA_METERS = 10_000;

function isArea({ prominence, words }) {
  return prominence > 1 && words.categories.length === 0;
}

function getDuplicateRadius(first, second) {
  if (isArea(first) && isArea(second)) {
    return SAME_AREA_METERS;
  }
  const hasSameCategory = first.words.categories.some((category) =>
    second.words.categories.includes(category),
  );
  return hasSameCategory ? SAME_CATEGORY_METERS : SAME_NAME_METERS;
}

/** OpenStreetMap often has one place twice: as a point and a building, or as a town and its boundary. */
function isDuplicate(first, second) {
  return (
    first.nameKey === second.nameKey &&
    getStraightLineMeters(first, second) <= getDuplicateRadius(first, second)
  );
}

/** Keeps the first of each set of duplicates. */
function removeDuplicates(places) {
  return places.filter(
    (place, index) => !places.slice(0, index).some((earlier) => isDuplicate(earlier, place)),
  );
}

module.exports = { removeDuplicates };
