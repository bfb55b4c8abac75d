import { Paths } from 'expo-file-system';
import { StorageFullError } from '@/lib/storage/errors';
import { RESERVE_BYTES } from '@/lib/storage/fileStore';
import { causeOf } from '@/lib/system/notices';

const NO_ROOM = /ENOSPC|SQLITE_FULL|disk is full|(no|enough|out of) space/i;

/** Runs a write. No package has an error code for a full disk, and iOS may not name it either. */
export async function writing<T>(write: () => T | Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (error) {
    const full = NO_ROOM.test(causeOf(error)) || Paths.availableDiskSpace < RESERVE_BYTES;
    throw full ? new StorageFullError() : error;
  }
}
