import { sortByName } from './nameOrder';

/** Compares ids or ISO 8601 timestamps by code unit. */
function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function breakTie(first, second) {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}

const NUMERIC_KEYS = {
  dateAdded: (record) => -Date.parse(record.createdAt),
  dateModified: (record) => -Date.parse(record.modifiedAt),
  custom: (record) => record.customOrder,
  distance: (record, distancesById) => distancesById.get(record.id)?.meters ?? Number.MAX_VALUE,
};

function sortRecords(records, sortMode, distancesById) {
  if (sortMode === 'name') return sortByName(records, breakTie);

  // Each key is computed once, and a comparison reads the records only to break a tie.
  const keys = records.map((record) => NUMERIC_KEYS[sortMode](record, distancesById));
  return records
    .map((_, index) => index)
    .sort((first, second) => keys[first] - keys[second] || breakTie(records[first], records[second]))
    .map((index) => records[index]);
}

/**
 * Returns a sorted copy of `locations`.
 *
 * @param {'name' | 'dateAdded' | 'distance' | 'custom'} sortMode
 * @param {Map<string, {meters: number}>} distancesById Read only by the distance sort, which puts locations
 *   without an entry last.
 */
export function sortLocations(locations, sortMode, distancesById) {
  return sortRecords(locations, sortMode, distancesById);
}

/** @param {'name' | 'dateAdded' | 'dateModified'} groupSort */
export function sortGroups(groups, groupSort) {
  return sortRecords([...groups], groupSort);
}
