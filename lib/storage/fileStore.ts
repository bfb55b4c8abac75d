import { StorageFullError } from './errors';

/** Downloads and imports leave this much free, so that a recording or a delete can be saved. */
export const RESERVE_BYTES = 20 * 2 ** 20;

export async function ensureRoom(files: FileStore, bytes = 0) {
  if ((await files.freeBytes()) < bytes + RESERVE_BYTES) throw new StorageFullError();
}

export interface ByteSource {
  size: number;
  /** Gives fewer bytes than asked for only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ByteSink {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** For files that need not outlive the app's run. It is emptied at every start. */
export const SCRATCH_FOLDER = 'scratch';

/**
 * The app's own folder. Paths are relative to it, with `/` between the parts, and parent folders
 * are made as needed. Writes reject with a StorageFullError when there is no room.
 */
export interface FileStore {
  /** The address of the folder as the map view reads it, ending in `/`. */
  rootUrl: string;
  /** Whether there is a file or a folder at the path. */
  exists(path: string): Promise<boolean>;
  read(path: string): Promise<Uint8Array | null>;
  /** The file is whole or absent, whenever the app is killed. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** A kill or a full disk can leave a part of the bytes. */
  append(path: string, bytes: Uint8Array): Promise<void>;

  /** Removes a file, or a folder with all that it holds. An absent one is no error. */
  remove(path: string): Promise<void>;
  /** Every file under a folder at any depth, by its full path. An absent folder has none. */
  list(folder: string): Promise<{ path: string; size: number }[]>;

  /** Starts an empty file. */
  openWrite(path: string): Promise<ByteSink>;
  freeBytes(): Promise<number>;
}
