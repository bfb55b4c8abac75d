import { openDB, type IDBPObjectStore } from 'idb';
import { StorageFullError } from '@/lib/storage/errors';
import { controls } from '../controls';

export const database = openDB('hachure', 1, {
  upgrade(db) {
    db.createObjectStore('values');
    db.createObjectStore('files');
  },
});

type Name = 'values' | 'files';

/** One transaction. Writes that add data fail when the dev panel says that the phone is full. */
export async function writing(
  name: Name,
  kind: 'adds' | 'removes',
  work: (store: IDBPObjectStore<unknown, [Name], Name, 'readwrite'>) => Promise<unknown>,
) {
  if (kind === 'adds' && controls.getState().freeMb <= 0) throw new StorageFullError();
  const { store, done } = (await database).transaction(name, 'readwrite');
  await Promise.all([work(store), done]);
}
