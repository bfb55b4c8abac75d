import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/lib/storage/keyValueStore';
import { writing } from './fullDisk';

/** The calls that change several keys reject with a list of errors. */
function throwFirst(errors: unknown): never {
  throw Array.isArray(errors) ? errors[0] : errors;
}

// AsyncStorage takes an empty list for a mistake.
export const phoneKeyValue: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),

  async get(keys) {
    const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return pairs.map(([, value]) => value ?? null);
  },

  async set(entries) {
    if (entries.length > 0) await writing(() => AsyncStorage.multiSet(entries).catch(throwFirst));
  },

  async remove(keys) {
    if (keys.length > 0) await writing(() => AsyncStorage.multiRemove(keys).catch(throwFirst));
  },
};
