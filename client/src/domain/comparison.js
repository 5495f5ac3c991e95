/**
 * Finds the nearest location and the largest distance.
 *
 * `nearest` is null unless there are two distances and the smallest is certain. A straight line is a lower
 * bound of a road distance, so it never wins against one.
 */
export function compareDistances(distancesById) {
  let nearest = null;
  let maxMeters = 0;
  let distanceCount = 0;
  let hasRoutedDistance = false;
  distancesById.forEach((distance, locationId) => {
    if (distance.kind === 'origin') return;
    distanceCount += 1;
    hasRoutedDistance ||= distance.kind !== 'straight';
    if (distance.meters > maxMeters) maxMeters = distance.meters;
    if (nearest === null || distance.meters < nearest.distance.meters) nearest = { locationId, distance };
  });
  const isCertain = distanceCount > 1 && !(nearest.distance.kind === 'straight' && hasRoutedDistance);
  return { nearest: isCertain ? nearest : null, maxMeters };
}

/** Returns how much farther `distance` is than the nearest one, or null if their kinds differ. */
export function getExtraMeters(distance, { nearest }) {
  return nearest?.distance.kind === distance.kind ? distance.meters - nearest.distance.meters : null;
}
