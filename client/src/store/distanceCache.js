import { z } from 'zod';

import { distanceCacheEntrySchema } from '../domain/records';
import { parseRecord } from './loadData';
import { DISTANCE_CACHE_KEY } from './storageKeys';

// In memory the cache is an immutable Map from mode and origin to a Map from location id to entry.

const MAX_STORED_ENTRY_COUNT = 2000;
const NO_ENTRIES = new Map();
const storedCacheSchema = z.array(distanceCacheEntrySchema);

function getPartitionKey(mode, originLocationId) {
  return `${mode}:${originLocationId ?? ''}`;
}

export function getCachedEntries(cache, mode, originLocationId) {
  return cache.get(getPartitionKey(mode, originLocationId)) ?? NO_ENTRIES;
}

export function addCacheEntries(cache, entries) {
  const updatedCache = new Map(cache);
  for (const entry of entries) {
    const partitionKey = getPartitionKey(entry.mode, entry.originLocationId);
    if (updatedCache.get(partitionKey) === cache.get(partitionKey)) {
      updatedCache.set(partitionKey, new Map(cache.get(partitionKey)));
    }
    updatedCache.get(partitionKey).set(entry.locationId, entry);
  }
  return updatedCache;
}

/** Resolves the stored entries, newest first. The cache is discardable, so any failure gives none. */
export async function readCacheEntries(storage) {
  const text = await storage.getItem(DISTANCE_CACHE_KEY).catch(() => null);
  return parseRecord(storedCacheSchema, text) ?? [];
}

/** Stores the newest entries of the locations that still exist. A failure is ignored. */
export async function writeCache(storage, cache, locations) {
  const entries = [...cache.values()]
    .flatMap((entriesById) => [...entriesById.values()])
    .filter((entry) => locations.has(entry.locationId))
    .sort((first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt))
    .slice(0, MAX_STORED_ENTRY_COUNT);
  await storage.multiSet([[DISTANCE_CACHE_KEY, JSON.stringify(entries)]]).catch(() => {});
}
