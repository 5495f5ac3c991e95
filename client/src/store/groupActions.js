import { v4 as generateId } from 'uuid';

import { buildDefaultGroup, buildGroup, DEFAULT_GROUP_ID } from '../domain/records';
import { selectGroupLocations } from './selectors';

function buildGroupUpdate(state, groupId, values) {
  return state.groups.has(groupId) ? { groups: [{ ...state.groups.get(groupId), ...values }] } : null;
}

export function createGroupActions(database) {
  /** Resolves the new group's id. */
  async function createGroup(name) {
    const groupId = generateId();
    await database.commitChange(() => ({ groups: [buildGroup(groupId, name, new Date().toISOString())] }));
    return groupId;
  }

  function renameGroup(groupId, name) {
    return database.commitChange((state) =>
      buildGroupUpdate(state, groupId, { name, modifiedAt: new Date().toISOString() }),
    );
  }

  /** `values` holds sortMode or originLocationId, which do not count as a modification. */
  function setGroupPreferences(groupId, values) {
    return database.commitOptimistically((state) => buildGroupUpdate(state, groupId, values));
  }

  /** Deletes the group with its locations. Deleting the last group leaves a fresh default group. */
  async function deleteGroup(groupId) {
    await database.commitChange((state) => ({
      removedLocationIds: selectGroupLocations(state, groupId).map((location) => location.id),
    }));
    await database.commitChange((state) => {
      if (state.groups.size > 1 || !state.groups.has(groupId)) return { removedGroupIds: [groupId] };
      return {
        groups: [buildDefaultGroup(new Date().toISOString())],
        removedGroupIds: groupId === DEFAULT_GROUP_ID ? [] : [groupId],
      };
    });
  }

  return { createGroup, renameGroup, setGroupPreferences, deleteGroup };
}
