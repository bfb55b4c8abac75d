import { File, FileMode, Paths } from 'expo-file-system';
import { newId } from '@/lib/storage/fields';
import { SCRATCH_FOLDER, type ByteSource } from '@/lib/storage/fileStore';
import type { IncomingFile } from '@/lib/transfer/fileExchange';
import { fileAt, makeFolderFor, phoneFiles } from './files';
import { writing } from './fullDisk';

/** iOS hands over a copy in an Inbox inside the app's container. Anything else is the user's. */
function isInInbox(uri: string) {
  // The container's name is matched because its path comes both with and without "/private".
  const [, inside = ''] = uri.split(`/${Paths.document.parentDirectory.name}/`);
  return /^(Documents\/|tmp\/[^/]+-)Inbox\/[^/]+$/.test(inside);
}

/** Reads from a copy, because what Android's other apps hand over cannot be read out of order. */
async function openCopy(uri: string): Promise<ByteSource> {
  const path = `${SCRATCH_FOLDER}/incoming-${newId()}`;
  try {
    const [original, copy] = [new File(uri), fileAt(path)];
    await writing(() => {
      makeFolderFor(copy);
      return isInInbox(uri) ? original.move(copy) : original.copy(copy);
    });
    const handle = copy.open(FileMode.ReadOnly);
    return {
      size: copy.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      async close() {
        handle.close();
        await phoneFiles.remove(path);
      },
    };
  } catch (error) {
    await phoneFiles.remove(path);
    throw error;
  }
}

function nameIn(uri: string) {
  try {
    return Paths.basename(uri);
  } catch {
    // Another app wrote the address, and its escapes may not decode.
    return 'Opened file';
  }
}

export const incomingFile = (uri: string, name = nameIn(uri)): IncomingFile => ({
  name,
  open: () => openCopy(uri),
});
