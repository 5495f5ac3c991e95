import { v4 as generateId } from 'uuid';

import { getNextCustomOrder, moveInCustomOrder } from '../domain/customOrder';
import { sortLocations } from '../domain/sorting';
import { selectActiveGroupId, selectGroupLocations } from './selectors';

function touchGroups(state, groupIds, timestamp) {
  return [...new Set(groupIds)].map((groupId) => ({ ...state.groups.get(groupId), modifiedAt: timestamp }));
}

function getLastOrder(state, groupId) {
  return getNextCustomOrder(selectGroupLocations(state, groupId));
}

/** Builds the change that adds each of `drafts` to the end of its group. */
function buildAddition(state, drafts) {
  const timestamp = new Date().toISOString();
  return {
    locations: drafts.map((draft) => ({
      ...draft,
      customOrder: getLastOrder(state, draft.groupId),
      createdAt: timestamp,
      modifiedAt: timestamp,
    })),
    groups: touchGroups(
      state,
      drafts.map((draft) => draft.groupId),
      timestamp,
    ),
  };
}

/** Each action rejects with a LimitError or a StorageWriteError and then leaves the state unchanged. */
export function createLocationActions(store, database) {
  /** `draft` carries its own id, so that saving it twice stores one location. */
  function createLocation(draft) {
    return database.commitChange((state) => buildAddition(state, [draft]));
  }

  /** `values` holds name, notes, color and groupId. Another groupId moves the location to that group's end. */
  function updateLocation(locationId, values) {
    return database.commitChange((state) => {
      const location = state.locations.get(locationId);
      if (!location) return null;
      const timestamp = new Date().toISOString();
      const isMove = values.groupId !== location.groupId;
      const customOrder = isMove ? getLastOrder(state, values.groupId) : location.customOrder;
      return {
        locations: [{ ...location, ...values, customOrder, modifiedAt: timestamp }],
        groups: touchGroups(state, [location.groupId, values.groupId], timestamp),
      };
    });
  }

  /** `values` replace fields of the copies, such as the unsaved edits of a form. */
  function copyLocation(locationId, groupIds, values) {
    return database.commitChange((state) => {
      const location = state.locations.get(locationId);
      if (!location) return null;
      return buildAddition(
        state,
        groupIds.map((groupId) => ({ ...location, ...values, id: generateId(), groupId })),
      );
    });
  }

  function reorderLocation(locationId, toIndex) {
    return database.commitChange((state) => {
      const location = state.locations.get(locationId);
      if (!location) return null;
      const orderedLocations = sortLocations(selectGroupLocations(state, location.groupId), 'custom');
      return {
        locations: moveInCustomOrder(orderedLocations, locationId, toIndex),
        groups: touchGroups(state, [location.groupId], new Date().toISOString()),
      };
    });
  }

  function restoreLocation(location, isUndo) {
    return database.commitChange(
      (state) => {
        const groupId = state.groups.has(location.groupId) ? location.groupId : selectActiveGroupId(state);
        return {
          locations: [{ ...location, groupId }],
          groups: touchGroups(state, [groupId], new Date().toISOString()),
        };
      },
      { isUndo },
    );
  }

  /** Resolves a function that restores the location whole, or null if it was already deleted. */
  async function deleteLocation(locationId) {
    let location;
    await database.commitChange((state) => {
      location = state.locations.get(locationId);
      return location && { removedLocationIds: [locationId] };
    });
    if (!location) return null;

    const remainingCount = store.getState().locations.size;
    // A separate write, because deleting must succeed when storage is full.
    await database
      .commitOptimistically((state) =>
        state.groups.has(location.groupId)
          ? { groups: touchGroups(state, [location.groupId], new Date().toISOString()) }
          : null,
      )
      .catch(() => {});
    return () => restoreLocation(location, store.getState().locations.size <= remainingCount);
  }

  return { createLocation, updateLocation, copyLocation, reorderLocation, deleteLocation };
}
