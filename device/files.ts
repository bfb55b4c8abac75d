import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { SCRATCH_FOLDER, type FileStore } from '@/lib/storage/fileStore';
import { writing } from './fullDisk';

const root = Paths.document;

export const fileAt = (path: string) => new File(root, path);

const entryAt = (path: string) =>
  [fileAt(path), new Directory(root, path)].find((entry) => entry.exists);

export const makeFolderFor = (file: File) =>
  file.parentDirectory.create({ intermediates: true, idempotent: true });

function open(file: File, mode: FileMode) {
  if (!file.exists) file.create({ intermediates: true });
  return file.open(mode);
}

/**
 * On a full disk `File.write` stops short without an error on Android, and when appending it
 * raises an exception that ends the app on iOS. A handle throws an ordinary error on both.
 */
function put(file: File, mode: FileMode, bytes: Uint8Array) {
  const handle = open(file, mode);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

const filesIn = (folder: Directory, path: string): { path: string; size: number }[] =>
  folder.list().flatMap((entry) => {
    const inner = `${path}/${entry.name}`;
    return entry instanceof Directory ? filesIn(entry, inner) : { path: inner, size: entry.size };
  });

export const phoneFiles: FileStore = {
  rootUrl: root.uri,
  exists: async (path) => entryAt(path) !== undefined,

  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.bytesSync() : null;
  },

  // Nothing here yields, so every write can use the same draft.
  write: (path, bytes) =>
    writing(() => {
      const [draft, file] = [fileAt(`${SCRATCH_FOLDER}/draft`), fileAt(path)];
      put(draft, FileMode.Truncate, bytes);
      makeFolderFor(file);
      draft.moveSync(file, { overwrite: true });
    }),

  append: (path, bytes) => writing(() => put(fileAt(path), FileMode.Append, bytes)),
  remove: async (path) => entryAt(path)?.delete(),

  async list(path) {
    const folder = new Directory(root, path);
    return folder.exists ? filesIn(folder, path) : [];
  },

  async openWrite(path) {
    const handle = await writing(() => open(fileAt(path), FileMode.Truncate));
    return {
      write: (bytes) => writing(() => handle.writeBytes(bytes)),
      close: async () => handle.close(),
    };
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
