import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options for zustand's persist middleware. Raise version, with a migrate, to change a format. */
export function createPersistOptions<State, Persisted>(
  name: string,
  partialize: (state: State) => Persisted,
): PersistOptions<State, Persisted> {
  return { name, version: 1, partialize, storage: createJSONStorage(() => AsyncStorage) };
}
