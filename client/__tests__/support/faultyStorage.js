/**
 * An in-memory storage service whose `faults` a test can switch at any time. As on iOS, a call with several keys
 * is atomic only per key.
 *
 * - `isFull`: every `multiSet` rejects.
 * - `failsToList`: `getAllKeys` rejects.
 * - `unreadableKeys`: reading one of these keys rejects, and so does a `multiGet` that includes it.
 * - `remainingWriteCount`: how many keys can still be set or removed before the app is "killed".
 */
export function createFaultyStorage(entries = []) {
  const values = new Map(entries);
  const writtenKeys = [];
  const faults = { isFull: false, failsToList: false, unreadableKeys: [], remainingWriteCount: Infinity };

  function readValue(key) {
    if (faults.unreadableKeys.includes(key)) throw new Error(`The key ${key} is unreadable.`);
    return values.get(key) ?? null;
  }

  function recordWrite(key) {
    if (faults.remainingWriteCount <= 0) throw new Error(`The process ended before writing ${key}.`);
    faults.remainingWriteCount -= 1;
    writtenKeys.push(key);
  }

  return {
    async getAllKeys() {
      if (faults.failsToList) throw new Error('The keys cannot be listed.');
      return [...values.keys()];
    },
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    async multiSet(pairs) {
      if (faults.isFull) throw new Error('The storage is full.');
      for (const [key, value] of pairs) {
        recordWrite(key);
        values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        recordWrite(key);
        values.delete(key);
      }
    },

    faults,
    values,
    writtenKeys,
    getRecords: (keyPrefix) =>
      [...values].filter(([key]) => key.startsWith(keyPrefix)).map(([, value]) => JSON.parse(value)),
  };
}
