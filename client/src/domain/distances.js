import { getStraightLineMeters } from './geo';

// An origin is `{latitude, longitude, locationId, name}`; the last two are null for the user's position.
// A distance is `{kind, meters, seconds}`, where kind is one of:
//   road      routed from the current origin
//   previous  routed from a nearby origin or expired, and shown until it is refreshed
//   straight  haversine; seconds is null
//   origin    the location that the others are measured from

export const MOVE_THRESHOLD_METERS = 200;
export const CACHE_LIFETIME_MS = 15 * 60 * 1000;
const PREVIOUS_VALUE_RANGE_METERS = 1000;
const ORIGIN_DISTANCE = { kind: 'origin', meters: 0, seconds: 0 };

export function getEntryOrigin(entry) {
  return { latitude: entry.originLat, longitude: entry.originLng };
}

/** An entry from the future is expired: the clock was set backwards, so its age is unknown. */
export function isEntryExpired(entry, now) {
  const ageMs = now - Date.parse(entry.fetchedAt);
  return ageMs < 0 || ageMs >= CACHE_LIFETIME_MS;
}

export function isEntryFresh(entry, origin, now) {
  return (
    entry !== undefined &&
    !isEntryExpired(entry, now) &&
    getStraightLineMeters(origin, getEntryOrigin(entry)) < MOVE_THRESHOLD_METERS
  );
}

export function getStraightDistance(origin, point) {
  return { kind: 'straight', meters: getStraightLineMeters(origin, point), seconds: null };
}

function resolveDistance(location, { origin, entriesById, failedIds, isOnline, now }) {
  if (location.id === origin.locationId) return ORIGIN_DISTANCE;

  const entry = entriesById.get(location.id);
  if (isOnline && entry !== undefined && entry.meters !== null) {
    if (isEntryFresh(entry, origin, now)) {
      return { kind: 'road', meters: entry.meters, seconds: entry.seconds };
    }
    const movedMeters = getStraightLineMeters(origin, getEntryOrigin(entry));
    if (movedMeters < PREVIOUS_VALUE_RANGE_METERS && !failedIds.has(location.id)) {
      return { kind: 'previous', meters: entry.meters, seconds: entry.seconds };
    }
  }
  return getStraightDistance(origin, location);
}

/** Returns the distance to show for each location id; empty while `measurement` has no origin. */
export function resolveDistances(locations, measurement) {
  const distancesById = new Map();
  if (measurement.origin === null) return distancesById;
  for (const location of locations) {
    distancesById.set(location.id, resolveDistance(location, measurement));
  }
  return distancesById;
}
