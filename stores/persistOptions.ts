import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions, type StateStorage } from 'zustand/middleware';

const storage: StateStorage = {
  // zustand never finishes hydrating after a failed read, which would keep the splash screen up.
  async getItem(name) {
    try {
      const json = await AsyncStorage.getItem(name);
      if (json !== null) JSON.parse(json);
      return json;
    } catch (error) {
      console.warn(`the stored ${name} state is unreadable, so its defaults are used`, error);
      return null;
    }
  },
  setItem: (name, json) => AsyncStorage.setItem(name, json),
  removeItem: (name) => AsyncStorage.removeItem(name),
};

/** Options for zustand's persist middleware. Raise version, with a migrate, to change a format. */
export function createPersistOptions<State, Persisted>(
  name: string,
  partialize: (state: State) => Persisted,
): PersistOptions<State, Persisted> {
  return { name, version: 1, partialize, storage: createJSONStorage(() => storage) };
}
