/** The storage service in memory, starting with the `[key, value]` pairs of `entries`. */
export function createMemoryStorage(entries = []) {
  const values = new Map(entries);
  const getValue = (key) => values.get(key) ?? null;

  return {
    async getAllKeys() {
      return [...values.keys()];
    },
    async getItem(key) {
      return getValue(key);
    },
    async multiGet(keys) {
      return keys.map((key) => [key, getValue(key)]);
    },
    async multiSet(pairs) {
      pairs.forEach(([key, value]) => values.set(key, value));
    },
    async multiRemove(keys) {
      keys.forEach((key) => values.delete(key));
    },
  };
}
