const RELIABILITY_BY_KIND = { straight: 0, previous: 1, road: 2 };

/**
 * Finds the nearest location and the largest distance.
 *
 * `nearest` is null unless there are two distances and the smallest is of the most reliable kind among them:
 * a straight line or an outdated value never beats a current road distance.
 */
export function compareDistances(distancesById) {
  let nearest = null;
  let maxMeters = 0;
  let distanceCount = 0;
  let maxReliability = 0;
  distancesById.forEach((distance, locationId) => {
    if (distance.kind === 'origin') return;
    distanceCount += 1;
    maxReliability = Math.max(maxReliability, RELIABILITY_BY_KIND[distance.kind]);
    if (distance.meters > maxMeters) maxMeters = distance.meters;
    if (nearest === null || distance.meters < nearest.distance.meters) nearest = { locationId, distance };
  });
  const isCertain = distanceCount > 1 && RELIABILITY_BY_KIND[nearest.distance.kind] === maxReliability;
  return { nearest: isCertain ? nearest : null, maxMeters };
}

/** Returns how much farther `distance` is than the nearest one, or null if their kinds differ. */
export function getExtraMeters(distance, { nearest }) {
  return nearest?.distance.kind === distance.kind ? distance.meters - nearest.distance.meters : null;
}
