import type { KeyValueStore } from '@/lib/storage/keyValueStore';
import { database, writing } from './database';

export const browserKeyValue: KeyValueStore = {
  keys: async () => (await (await database).getAllKeys('values')) as string[],
  async get(keys) {
    const { store } = (await database).transaction('values');
    return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
  },
  set: (entries) =>
    writing('values', 'adds', (store) =>
      Promise.all(entries.map(([key, value]) => store.put(value, key))),
    ),
  remove: (keys) =>
    writing('values', 'removes', (store) => Promise.all(keys.map((key) => store.delete(key)))),
};
