import type { ByteSource, FileStore } from '@/lib/storage/fileStore';
import { controls } from '../controls';
import { database, writing } from './database';

/** A file is stored as the parts that were appended to it, each under its path and where it ends. */
type PartKey = [path: string, end: number];

const SINK_BYTES = 2 ** 20;

const partsOf = (path: string) => IDBKeyRange.bound([path, 0], [path, Infinity]);
const under = (folder: string) => IDBKeyRange.bound([`${folder}/`], [`${folder}0`]);

export async function blobAt(path: string): Promise<Blob | null> {
  const parts = await (await database).getAll('files', partsOf(path));
  return parts.length > 0 ? new Blob(parts) : null;
}

export const blobSource = (blob: Blob): ByteSource => {
  let ahead = { start: 0, bytes: new Uint8Array(0) };
  return {
    size: blob.size,
    // Each read of a blob is a trip to another process, so it reads well ahead.
    async read(offset, length) {
      if (offset < ahead.start || offset + length > ahead.start + ahead.bytes.length) {
        const slice = blob.slice(offset, offset + Math.max(length, SINK_BYTES));
        ahead = { start: offset, bytes: new Uint8Array(await slice.arrayBuffer()) };
      }
      return ahead.bytes.slice(offset - ahead.start, offset - ahead.start + length);
    },
    close: async () => {},
  };
};

export const browserFiles: FileStore = {
  rootUrl: 'files://',
  freeBytes: async () => controls.getState().freeMb * 2 ** 20,

  async exists(path) {
    const db = await database;
    return Boolean(
      (await db.getKey('files', partsOf(path))) ?? (await db.getKey('files', under(path))),
    );
  },

  async read(path) {
    const parts = await (await database).getAll('files', partsOf(path));
    return parts.length > 1
      ? new Uint8Array(await new Blob(parts).arrayBuffer())
      : (parts[0] ?? null);
  },

  write: (path, bytes) =>
    writing('files', 'adds', (store) =>
      Promise.all([store.delete(partsOf(path)), store.put(bytes.slice(), [path, bytes.length])]),
    ),

  append: (path, bytes) =>
    writing('files', 'adds', async (store) => {
      const last = (await store.openKeyCursor(partsOf(path), 'prev'))?.key as PartKey | undefined;
      if (bytes.length > 0) await store.put(bytes.slice(), [path, (last?.[1] ?? 0) + bytes.length]);
    }),

  remove: (path) =>
    writing('files', 'removes', (store) =>
      Promise.all([store.delete(partsOf(path)), store.delete(under(path))]),
    ),

  async list(folder) {
    const sizes = new Map((await (await database).getAllKeys('files', under(folder))) as PartKey[]);
    return [...sizes].map(([path, size]) => ({ path, size }));
  },

  async openWrite(path) {
    let waiting: Uint8Array<ArrayBuffer>[] = [];
    let waitingBytes = 0;
    async function flush() {
      const blob = new Blob(waiting);
      [waiting, waitingBytes] = [[], 0];
      await browserFiles.append(path, new Uint8Array(await blob.arrayBuffer()));
    }
    await browserFiles.write(path, new Uint8Array(0));
    return {
      async write(bytes) {
        waiting.push(bytes.slice());
        if ((waitingBytes += bytes.length) >= SINK_BYTES) await flush();
      },
      close: flush,
    };
  },
};
