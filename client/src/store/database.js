import { assertQuota } from '../domain/limits';
import {
  DEFAULT_GROUP_ID,
  entitlementSchema,
  groupSchema,
  locationSchema,
  settingsSchema,
} from '../domain/records';
import { loadData } from './loadData';
import { ENTITLEMENT_KEY, getGroupKey, getLocationKey, SETTINGS_KEY } from './storageKeys';

// A change is `{groups, locations, settings, entitlement, removedGroupIds, removedLocationIds}`; every
// property is optional, and records are given whole.

export class StorageWriteError extends Error {
  constructor(cause) {
    super('The storage rejected a write', { cause });
    this.name = 'StorageWriteError';
  }
}

export class ProtectedKeyError extends Error {
  constructor(keys) {
    super(`The keys ${keys.join(', ')} were not read, so they are not written`);
    this.name = 'ProtectedKeyError';
  }
}

/** Validates with the schemas that loading uses, so that whatever is written can be read. */
function validateChange(change) {
  return {
    groups: (change.groups ?? []).map((group) => groupSchema.parse(group)),
    locations: (change.locations ?? []).map((location) => locationSchema.parse(location)),
    settings: change.settings && settingsSchema.parse(change.settings),
    entitlement: change.entitlement && entitlementSchema.parse(change.entitlement),
    removedGroupIds: change.removedGroupIds ?? [],
    removedLocationIds: change.removedLocationIds ?? [],
  };
}

function updateRecords(recordsById, records, removedIds) {
  if (records.length === 0 && removedIds.length === 0) return recordsById;
  const updatedRecords = new Map(recordsById);
  records.forEach((record) => updatedRecords.set(record.id, record));
  removedIds.forEach((id) => updatedRecords.delete(id));
  return updatedRecords;
}

function applyChange(data, change) {
  return {
    groups: updateRecords(data.groups, change.groups, change.removedGroupIds),
    locations: updateRecords(data.locations, change.locations, change.removedLocationIds),
    settings: change.settings ?? data.settings,
    entitlement: change.entitlement ?? data.entitlement,
  };
}

/** A group is written before the locations that refer to it. */
function getEntries({ groups, locations, settings, entitlement }) {
  return [
    ...groups.map((group) => [getGroupKey(group.id), group]),
    ...locations.map((location) => [getLocationKey(location.id), location]),
    ...(settings ? [[SETTINGS_KEY, settings]] : []),
    ...(entitlement ? [[ENTITLEMENT_KEY, entitlement]] : []),
  ];
}

/** A group is removed after its locations. */
function getRemovedKeys({ removedGroupIds, removedLocationIds }) {
  return [...removedLocationIds.map(getLocationKey), ...removedGroupIds.map(getGroupKey)];
}

/**
 * Synchronises the stored part of `store` with `storage`. Operations run one at a time, and `buildChange`
 * receives the state that the previous operation left; it may return null for no change.
 */
export function createDatabase(store, storage) {
  let lastOperation = Promise.resolve();
  let protectedKeys = new Set();
  let pendingEntries = [];
  let unreadGroupIds = new Map();

  function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  /** A location that appears in the default group only because its own is unreadable stays stored in its own. */
  function restoreUnreadGroupId(record) {
    const isDisplaced = record.groupId === DEFAULT_GROUP_ID && unreadGroupIds.has(record.id);
    return isDisplaced ? { ...record, groupId: unreadGroupIds.get(record.id) } : record;
  }

  async function writeKeys(entries, removedKeys) {
    const changedKeys = [...entries.map(([key]) => key), ...removedKeys];
    // A protected key that only accompanies others, such as a location's group, is skipped.
    if (changedKeys.length > 0 && changedKeys.every((key) => protectedKeys.has(key))) {
      throw new ProtectedKeyError(changedKeys);
    }
    const writableEntries = [...new Map([...pendingEntries, ...entries])]
      .filter(([key]) => !protectedKeys.has(key))
      .map(([key, value]) => [key, JSON.stringify(restoreUnreadGroupId(value))]);
    const removableKeys = removedKeys.filter((key) => !protectedKeys.has(key));
    try {
      if (writableEntries.length > 0) await storage.multiSet(writableEntries);
      pendingEntries = [];
      if (removableKeys.length > 0) await storage.multiRemove(removableKeys);
    } catch (error) {
      throw new StorageWriteError(error);
    }
  }

  /** Resolves whether this format version can open the stored data. */
  function loadRecords(region) {
    return enqueueOperation(async () => {
      const result = await loadData(storage, region);
      if (result === null) return false;
      ({ protectedKeys, pendingEntries, unreadGroupIds } = result);
      store.setState({ ...result.data, loadProblem: result.loadProblem });
      // After a failure the defaults stay pending, and the next write reports its own error.
      await writeKeys([], []).catch(() => {});
      return true;
    });
  }

  /**
   * Writes a change, then shows it. This is the one point that enforces the free limits on groups and
   * locations; `isUndo` exempts a change that only reverses the one before it.
   */
  function commitChange(buildChange, { isUndo = false } = {}) {
    return enqueueOperation(async () => {
      const data = store.getState();
      const change = validateChange(buildChange(data) ?? {});
      const updatedData = applyChange(data, change);
      if (!isUndo) {
        assertQuota(data, 'groups', updatedData.groups.size - data.groups.size);
        assertQuota(data, 'locations', updatedData.locations.size - data.locations.size);
      }
      await writeKeys(getEntries(change), getRemovedKeys(change));
      store.setState(updatedData);
    });
  }

  /** Shows a change that adds no record, then writes it, so that it takes effect even if storage is full. */
  function commitOptimistically(buildChange) {
    return enqueueOperation(async () => {
      const change = validateChange(buildChange(store.getState()) ?? {});
      store.setState(applyChange(store.getState(), change));
      await writeKeys(getEntries(change), []);
    });
  }

  return { loadRecords, commitChange, commitOptimistically };
}
