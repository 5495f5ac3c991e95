const nameCollator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

/** Compares ids or ISO 8601 timestamps by code unit. */
function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function breakTie(first, second) {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}

const COMPARATORS = {
  name: (first, second) => nameCollator.compare(first.name, second.name) || breakTie(first, second),
  dateAdded: (first, second) => compareStrings(second.createdAt, first.createdAt) || breakTie(first, second),
  dateModified: (first, second) =>
    compareStrings(second.modifiedAt, first.modifiedAt) || breakTie(first, second),
  custom: (first, second) => first.customOrder - second.customOrder || breakTie(first, second),
};

function sortByDistance(locations, distancesById) {
  return locations
    .map((location) => ({ location, meters: distancesById.get(location.id)?.meters ?? Number.MAX_VALUE }))
    .sort((first, second) => first.meters - second.meters || breakTie(first.location, second.location))
    .map(({ location }) => location);
}

/**
 * Returns a sorted copy of `locations`.
 *
 * @param {'name' | 'dateAdded' | 'distance' | 'custom'} sortMode
 * @param {Map<string, {meters: number}>} distancesById Read only by the distance sort, which puts locations
 *   without an entry last.
 */
export function sortLocations(locations, sortMode, distancesById) {
  return sortMode === 'distance'
    ? sortByDistance(locations, distancesById)
    : [...locations].sort(COMPARATORS[sortMode]);
}

/** @param {'name' | 'dateAdded' | 'dateModified'} groupSort */
export function sortGroups(groups, groupSort) {
  return [...groups].sort(COMPARATORS[groupSort]);
}
