// Gaps between `customOrder` values let a move rewrite one record instead of the whole group.
const ORDER_GAP = 1024;

export function getNextCustomOrder(locations) {
  return locations.reduce((maximum, location) => Math.max(maximum, location.customOrder), 0) + ORDER_GAP;
}

/**
 * Moves one of `orderedLocations` to `toIndex` and returns the changed records, in write order.
 * Writing any prefix of them keeps the relative order of all other locations.
 */
export function moveInCustomOrder(orderedLocations, locationId, toIndex) {
  const movedLocation = orderedLocations.find((location) => location.id === locationId);
  const otherLocations = orderedLocations.filter((location) => location !== movedLocation);
  const nextOrder = getNextCustomOrder(orderedLocations);
  if (toIndex >= otherLocations.length) {
    return [{ ...movedLocation, customOrder: nextOrder }];
  }

  const upperBound = otherLocations[toIndex].customOrder;
  const lowerBound = otherLocations[toIndex - 1]?.customOrder ?? upperBound - 2 * ORDER_GAP;
  if (upperBound - lowerBound >= 2) {
    return [{ ...movedLocation, customOrder: Math.floor((lowerBound + upperBound) / 2) }];
  }

  return [movedLocation, ...otherLocations.slice(toIndex)]
    .map((location, index) => ({ ...location, customOrder: nextOrder + index * ORDER_GAP }))
    .reverse();
}
