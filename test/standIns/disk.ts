import { StorageFullError } from '@/lib/storage/errors';

class Killed extends Error {}

/**
 * A phone's storage in memory: files and key-value data that outlive any one run of the app.
 * `mount()` starts a run and ends the one before it.
 */
export function createDisk() {
  let run = { dead: false };

  const disk = {
    values: new Map(),
    files: new Map(),
    /** How many writes there have been, of either kind. */
    writes: 0,
    /** The run is killed at the write with this number: an append is torn, the rest are lost. */
    killAt: Infinity,
    /** From the write with this number on, whatever adds data fails as on a full disk. */
    fullAt: Infinity,
    /** What the disk claims to have free. */
    free: 64 * 2 ** 30,
    /** Every key that has been read. */
    keysRead: [],
    get killed() {
      return run.dead;
    },
    mount() {
      run.dead = true;
      run = { dead: false };
      disk.killAt = Infinity;
      return mount(disk, run);
    },
  };
  return disk;
}

function mount(disk, run) {
  function alive() {
    if (run.dead) throw new Killed('The app was killed');
  }

  function write({ adds, torn = () => {} }) {
    alive();
    const number = disk.writes++;
    run.dead = number >= disk.killAt;
    const full = adds && number >= disk.fullAt;
    if (run.dead || full) torn();
    alive();
    if (full) throw new StorageFullError();
  }

  const under = (folder) => [...disk.files.keys()].filter((path) => path.startsWith(`${folder}/`));

  // Files grow inside spare room at their end, so an append costs the same at any length.
  function extend(path, bytes) {
    const old = disk.files.get(path) ?? new Uint8Array(0);
    const length = old.length + bytes.length;
    const fits = roomy.has(old.buffer) && length <= old.buffer.byteLength;
    const grown = new Uint8Array(fits ? old.buffer : new ArrayBuffer(2 * length), 0, length);
    if (!fits) grown.set(old);
    grown.set(bytes, old.length);
    roomy.add(grown.buffer);
    disk.files.set(path, grown);
  }
  const roomy = new WeakSet();

  const keyValue = {
    keys: async () => (alive(), [...disk.values.keys()]),
    async get(keys) {
      alive();
      disk.keysRead.push(...keys);
      return keys.map((key) => disk.values.get(key) ?? null);
    },
    async set(entries) {
      for (const [key, value] of entries) {
        write({ adds: true });
        disk.values.set(key, value);
      }
    },
    async remove(keys) {
      for (const key of keys) {
        write({ adds: false });
        disk.values.delete(key);
      }
    },
  };

  const files = {
    rootUrl: 'file:///documents/',
    exists: async (path) => (alive(), disk.files.has(path) || under(path).length > 0),
    read: async (path) => (alive(), disk.files.get(path)?.slice() ?? null),
    async write(path, bytes) {
      write({ adds: true });
      disk.files.set(path, new Uint8Array(bytes));
    },
    async append(path, bytes) {
      write({ adds: true, torn: () => extend(path, bytes.subarray(0, bytes.length >> 1)) });
      extend(path, bytes);
    },

    async remove(path) {
      alive();
      for (const each of disk.files.has(path) ? [path] : under(path)) {
        write({ adds: false });
        disk.files.delete(each);
      }
    },
    async list(folder) {
      alive();
      return under(folder).map((path) => ({ path, size: disk.files.get(path).length }));
    },

    async openWrite(path) {
      await files.write(path, new Uint8Array(0));
      return { write: (bytes) => files.append(path, bytes), close: async () => {} };
    },
    freeBytes: async () => disk.free,
  };

  return { keyValue, files };
}

export const byteSource = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  close: async () => {},
});
