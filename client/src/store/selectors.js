import { startOfDay } from 'date-fns/startOfDay';
import { createSelector } from 'reselect';

import { compareDistances } from '../domain/comparison';
import { resolveDistances } from '../domain/distances';
import { buildMarkers } from '../domain/markers';
import { sortGroups, sortLocations } from '../domain/sorting';
import { getCachedEntries } from './distanceCache';

// Selectors take `(state)` or `(state, groupId)` and return the same object until an input changes.

const NO_LOCATIONS = [];
const NO_DISTANCES = new Map();

/** The start of the local day. `checkedAt` advances on each return to the app and at least every 15 minutes. */
export function selectToday(state) {
  return startOfDay(state.routing.checkedAt).getTime();
}

export const selectSortedGroups = createSelector(
  [(state) => state.groups, (state) => state.settings.groupSort],
  (groups, groupSort) => sortGroups(groups.values(), groupSort),
);

/** The oldest group replaces a deleted active group, because no later change alters which one that is. */
export const selectActiveGroup = createSelector(
  [(state) => state.groups, (state) => state.settings.activeGroupId],
  (groups, activeGroupId) => groups.get(activeGroupId) ?? sortGroups(groups.values(), 'dateAdded').at(-1),
);

export function selectActiveGroupId(state) {
  return selectActiveGroup(state).id;
}

const selectLocationsByGroupId = createSelector([(state) => state.locations], (locations) => {
  const locationsByGroupId = new Map();
  locations.forEach((location) => {
    if (!locationsByGroupId.has(location.groupId)) locationsByGroupId.set(location.groupId, []);
    locationsByGroupId.get(location.groupId).push(location);
  });
  return locationsByGroupId;
});

export function selectGroupLocations(state, groupId) {
  return selectLocationsByGroupId(state).get(groupId) ?? NO_LOCATIONS;
}

export const selectOtherLocations = createSelector(
  [(state) => state.locations, (state, groupId) => groupId],
  (locations, groupId) => [...locations.values()].filter((location) => location.groupId !== groupId),
);

/** Returns the saved location that the group is measured from, or null for the user's position. */
export function selectOriginLocation(state, groupId) {
  return state.locations.get(state.groups.get(groupId)?.originLocationId) ?? null;
}

const selectOrigin = createSelector(
  [(state, groupId) => selectOriginLocation(state, groupId) ?? (state.userPosition && state.anchorPosition)],
  (point) =>
    point && {
      latitude: point.latitude,
      longitude: point.longitude,
      locationId: point.id ?? null,
      name: point.name ?? null,
    },
);

/** Everything that the group's distances depend on. */
export const selectLiveMeasurement = createSelector(
  [(state) => state.routing, selectOrigin, (state) => state.settings.distanceMode, (state) => state.isOnline],
  (routing, origin, mode, isOnline) => ({
    origin,
    mode,
    isOnline,
    entriesById: getCachedEntries(routing.cache, mode, origin?.locationId ?? null),
    failedIds: routing.failedIds,
    now: routing.checkedAt,
  }),
);

/** The measurement that is shown: the live one, unless a finger on the list holds an earlier one. */
export function selectMeasurement(state, groupId) {
  return state.hold?.groupId === groupId ? state.hold.measurement : selectLiveMeasurement(state, groupId);
}

/** The one source of distances for rows, the callout, the detail screen and the PDF. */
export const selectDistances = createSelector([selectGroupLocations, selectMeasurement], resolveDistances);

export const selectComparison = createSelector([selectDistances], compareDistances);

/** The sort mode in effect: without an origin, distance falls back to name. */
export function selectSortMode(state, groupId) {
  const sortMode = state.groups.get(groupId)?.sortMode ?? 'name';
  return sortMode === 'distance' && selectMeasurement(state, groupId).origin === null ? 'name' : sortMode;
}

export const selectSortedLocations = createSelector(
  [
    selectGroupLocations,
    selectSortMode,
    (state, groupId) =>
      selectSortMode(state, groupId) === 'distance' ? selectDistances(state, groupId) : NO_DISTANCES,
  ],
  sortLocations,
);

export const selectMarkers = createSelector([selectSortedLocations, selectOriginLocation], buildMarkers);

/** @returns {'permissionNeeded' | 'locating' | 'offline' | 'failed' | 'ready'} */
export function selectDistanceStatus(state, groupId) {
  const { origin, isOnline, failedIds } = selectMeasurement(state, groupId);
  if (origin === null) {
    return state.permission === 'askable' || state.permission === 'blocked' ? 'permissionNeeded' : 'locating';
  }
  if (!isOnline) return 'offline';
  return failedIds.size > 0 ? 'failed' : 'ready';
}
