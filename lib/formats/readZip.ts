import crc32 from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';
import type { ByteSource } from '@/lib/storage/fileStore';
import { createPacer } from '@/lib/system/pacer';
import { chunksOf, type Chunks } from './chunks';
import { UnreadableFileError } from './errors';

const END_RECORD = { signature: 0x06054b50, bytes: 22, mostComment: 0xffff };
const DIRECTORY_ENTRY = { signature: 0x02014b50, bytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, bytes: 30 };
const DIRECTORY_LIMIT_BYTES = 64 * 2 ** 20;
const [STORED, DEFLATED] = [0, 8];
/** Deflate can grow a thousandfold, so it is fed in small pieces. */
const DEFLATED_CHUNK = 8192;

export interface ZipEntry {
  name: string;
  size: number;
  packedSize: number;
  method: number;
  encrypted: boolean;
  crc: number;
  offset: number;
}

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const damaged = (what = 'It') => new UnreadableFileError(`${what} is damaged.`);

export const isZip = async (source: ByteSource) =>
  strFromU8(await source.read(0, 2), true) === 'PK';

/**
 * A zip's entries, from its central directory. fflate's streaming reader finds an entry's end by
 * looking for the next signature, and silently cuts short any tile whose bytes hold one.
 */
export async function zipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const tailBytes = Math.min(source.size, END_RECORD.bytes + END_RECORD.mostComment);
  const tail = viewOf(await source.read(source.size - tailBytes, tailBytes));
  let end = tailBytes - END_RECORD.bytes;
  while (end >= 0 && tail.getUint32(end, true) !== END_RECORD.signature) end--;
  const length = end < 0 ? Infinity : tail.getUint32(end + 12, true);
  const start = end < 0 ? 0 : tail.getUint32(end + 16, true);
  if (start === 0xffffffff) throw new UnreadableFileError('It is a ZIP64 archive. Unzip it first.');
  if (start + length > source.size) throw new UnreadableFileError('It is cut short.');
  if (length > DIRECTORY_LIMIT_BYTES) throw damaged();

  const bytes = await source.read(start, length);
  const directory = viewOf(bytes);
  const entries: ZipEntry[] = [];
  const pace = createPacer();
  // By length, because the count in the end record wraps at 65,536.
  for (let at = 0; at < length;) {
    const nameAt = at + DIRECTORY_ENTRY.bytes;
    if (nameAt > length || directory.getUint32(at, true) !== DIRECTORY_ENTRY.signature)
      throw damaged();
    const nameEnd = nameAt + directory.getUint16(at + 28, true);
    entries.push({
      name: strFromU8(bytes.subarray(nameAt, nameEnd), true),
      encrypted: (directory.getUint16(at + 8, true) & 1) === 1,
      method: directory.getUint16(at + 10, true),
      crc: directory.getInt32(at + 16, true),
      packedSize: directory.getUint32(at + 20, true),
      size: directory.getUint32(at + 24, true),
      offset: directory.getUint32(at + 42, true),
    });
    at = nameEnd + directory.getUint16(at + 30, true) + directory.getUint16(at + 32, true);
    if (entries.length % 1024 === 0) await pace();
  }
  return entries;
}

async function* inflated(packed: Chunks, entry: ZipEntry): Chunks {
  const ready: Uint8Array[] = [];
  const inflate = new Inflate((bytes) => bytes.length > 0 && ready.push(bytes));
  let left = entry.packedSize;
  for await (const chunk of packed) {
    try {
      inflate.push(chunk, (left -= chunk.length) === 0);
    } catch {
      throw damaged(`Its part “${entry.name}”`);
    }
    yield* ready.splice(0);
  }
}

/** An entry's bytes. It throws, at the latest after the last of them, if they are not right. */
export async function* entryChunks(source: ByteSource, entry: ZipEntry): Chunks {
  if (entry.encrypted) throw new UnreadableFileError('It is locked with a password.');
  if (entry.method !== STORED && entry.method !== DEFLATED) {
    throw new UnreadableFileError('It is compressed in an unusual way. Unzip it first.');
  }
  const broken = () => damaged(`Its part “${entry.name}”`);
  const header = viewOf(await source.read(entry.offset, LOCAL_HEADER.bytes));
  if (
    header.byteLength < LOCAL_HEADER.bytes ||
    header.getUint32(0, true) !== LOCAL_HEADER.signature
  ) {
    throw broken();
  }
  const start =
    entry.offset + LOCAL_HEADER.bytes + header.getUint16(26, true) + header.getUint16(28, true);
  const end = start + entry.packedSize;
  if (end > source.size) throw broken();

  let [size, crc] = [0, 0];
  const chunks =
    entry.method === STORED
      ? chunksOf(source, start, end)
      : inflated(chunksOf(source, start, end, DEFLATED_CHUNK), entry);
  for await (const chunk of chunks) {
    if ((size += chunk.length) > entry.size) throw broken();
    crc = crc32.buf(chunk, crc);
    yield chunk;
  }
  if (size !== entry.size || crc !== entry.crc) throw broken();
}

/** A whole entry, verified. */
export async function entryBytes(source: ByteSource, entry: ZipEntry, limitBytes: number) {
  if (entry.size > limitBytes)
    throw new UnreadableFileError(`Its part “${entry.name}” is too large.`);
  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  for await (const chunk of entryChunks(source, entry)) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  return bytes;
}
