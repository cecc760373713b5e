/** The AsyncStorage methods that services use, on a Map. Keys are listed in alphabetical order. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()].sort(),
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
