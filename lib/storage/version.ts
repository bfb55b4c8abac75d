import { NewerDataError } from './errors';
import type { KeyValueStore } from './keyValueStore';

const KEY = 'hachure/version';
const STORE_VERSION = 1;

/**
 * The store, once it is known to be in a format that this version reads. A new store is stamped
 * just before its first write, so that the app also opens on a full disk.
 */
export async function openVersioned(store: KeyValueStore): Promise<KeyValueStore> {
  const [version] = await store.get([KEY]);
  if (Number(version) > STORE_VERSION) throw new NewerDataError();
  let stamped = Number(version) === STORE_VERSION;
  return {
    ...store,
    async set(entries) {
      if (!stamped) await store.set([[KEY, String(STORE_VERSION)]]);
      stamped = true;
      await store.set(entries);
    },
  };
}
