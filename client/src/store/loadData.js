import { z } from 'zod';

import {
  buildDefaultGroup,
  buildDefaultSettings,
  DEFAULT_ENTITLEMENT,
  DEFAULT_GROUP_ID,
  entitlementSchema,
  groupSchema,
  locationSchema,
  settingsSchema,
} from '../domain/records';
import {
  ENTITLEMENT_KEY,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getDamagedKey,
  getGroupKey,
  GROUP_KEY_PREFIX,
  LOCATION_KEY_PREFIX,
  SETTINGS_KEY,
} from './storageKeys';

const DEFAULT_GROUP_KEY = getGroupKey(DEFAULT_GROUP_ID);
const FIXED_KEYS = [FORMAT_VERSION_KEY, SETTINGS_KEY, ENTITLEMENT_KEY, DEFAULT_GROUP_KEY];
const SINGLETON_SCHEMAS = new Map([
  [FORMAT_VERSION_KEY, z.int().min(1)],
  [SETTINGS_KEY, settingsSchema],
  [ENTITLEMENT_KEY, entitlementSchema],
]);

function getSchema(key) {
  if (key.startsWith(LOCATION_KEY_PREFIX)) return locationSchema;
  if (key.startsWith(GROUP_KEY_PREFIX)) return groupSchema;
  return SINGLETON_SCHEMAS.get(key);
}

/** Returns the validated value of the JSON `text`, or undefined. */
export function parseRecord(schema, text) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Returns `[key, text]` for each record; text is null for a key that exists, or may exist, but is unreadable. */
async function readEntries(storage) {
  let keys;
  try {
    keys = (await storage.getAllKeys()).filter(getSchema);
  } catch {
    return FIXED_KEYS.map((key) => [key, null]);
  }
  try {
    return keys.length > 0 ? await storage.multiGet(keys) : [];
  } catch {
    // One unreadable value rejects the whole multiGet.
    return Promise.all(keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)]));
  }
}

/** Copies a damaged value aside. Returns 'copied', 'alreadyCopied' or 'failed'. */
async function backUpDamagedValue(storage, key, text) {
  try {
    if ((await storage.getItem(getDamagedKey(key))) === text) return 'alreadyCopied';
    await storage.multiSet([[getDamagedKey(key), text]]);
    return 'copied';
  } catch {
    return 'failed';
  }
}

function collectRecords(recordsByKey, keyPrefix) {
  const recordsById = new Map();
  recordsByKey.forEach((record, key) => {
    if (key.startsWith(keyPrefix)) recordsById.set(record.id, record);
  });
  return recordsById;
}

/** Fills in defaults. Locations whose group is missing appear in the default group. */
function buildData(recordsByKey, region) {
  const groups = collectRecords(recordsByKey, GROUP_KEY_PREFIX);
  const locations = collectRecords(recordsByKey, LOCATION_KEY_PREFIX);
  const orphans = [...locations.values()].filter((location) => !groups.has(location.groupId));
  for (const orphan of orphans) {
    locations.set(orphan.id, { ...orphan, groupId: DEFAULT_GROUP_ID });
  }
  if ((groups.size === 0 || orphans.length > 0) && !groups.has(DEFAULT_GROUP_ID)) {
    groups.set(DEFAULT_GROUP_ID, buildDefaultGroup(new Date().toISOString()));
  }
  return {
    groups,
    locations,
    settings: recordsByKey.get(SETTINGS_KEY) ?? buildDefaultSettings(region),
    entitlement: recordsByKey.get(ENTITLEMENT_KEY) ?? DEFAULT_ENTITLEMENT,
  };
}

/**
 * Reads and validates every record. Never rejects. Resolves null, having written nothing, if a newer format
 * version wrote the data.
 *
 * - `protectedKeys` must not be written: their values could not be read or backed up.
 * - `pendingEntries` are the defaults that are not stored yet.
 * - `unreadGroupIds` maps a location's id to the id of its group, where that group's key is protected.
 * - `loadProblem` is null or `{hasUnreadableKeys, damagedKeys}`; a damaged value is reported once.
 */
export async function loadData(storage, region) {
  const recordsByKey = new Map();
  const unreadableKeys = [];
  const damagedEntries = [];
  for (const [key, text] of await readEntries(storage)) {
    const record = text === null ? undefined : parseRecord(getSchema(key), text);
    if (record !== undefined) recordsByKey.set(key, record);
    else if (text === null) unreadableKeys.push(key);
    else damagedEntries.push([key, text]);
  }
  if (recordsByKey.get(FORMAT_VERSION_KEY) > FORMAT_VERSION) return null;

  const protectedKeys = new Set(unreadableKeys);
  const damagedKeys = [];
  for (const [key, text] of damagedEntries) {
    const backupResult = await backUpDamagedValue(storage, key, text);
    if (backupResult === 'failed') protectedKeys.add(key);
    if (backupResult !== 'alreadyCopied') damagedKeys.push(key);
  }

  const unreadGroupIds = new Map(
    [...recordsByKey.values()]
      .filter(({ groupId }) => protectedKeys.has(getGroupKey(groupId)))
      .map(({ id, groupId }) => [id, groupId]),
  );
  const data = buildData(recordsByKey, region);
  const hasUnreadableKeys = unreadableKeys.length > 0;
  // A default group that only stands in for unreadable groups is not stored until the user changes it.
  const pendingEntries = [
    [FORMAT_VERSION_KEY, FORMAT_VERSION],
    [DEFAULT_GROUP_KEY, hasUnreadableKeys ? undefined : data.groups.get(DEFAULT_GROUP_ID)],
  ].filter(([key, value]) => value !== undefined && !recordsByKey.has(key));
  const loadProblem = hasUnreadableKeys || damagedKeys.length > 0 ? { hasUnreadableKeys, damagedKeys } : null;
  return { data, protectedKeys, pendingEntries, unreadGroupIds, loadProblem };
}
