import crc32 from 'crc-32';
import { deflateSync, strToU8, Zip, type ZipInputFile } from 'fflate';
import type { ByteSink } from '@/lib/storage/fileStore';

/** Offsets in a zip are 32 bits. */
export const ZIP_LIMIT_BYTES = 2 ** 32 - 1;

/** Writes a zip to `sink` an entry at a time, holding none of them. */
export function createZipWriter(sink: ByteSink) {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  let written = 0;

  async function flush() {
    for (const bytes of ready.splice(0)) {
      if ((written += bytes.length) > ZIP_LIMIT_BYTES)
        throw new Error('It is over the limit of 4 GB');
      await sink.write(bytes);
    }
  }

  function add(filename: string, bytes: Uint8Array, packed?: Uint8Array) {
    // fflate's own entry classes checksum several times more slowly without a JIT.
    const file: ZipInputFile = {
      filename,
      size: bytes.length,
      crc: crc32.buf(bytes),
      compression: packed ? 8 : 0,
    };
    zip.add(file);
    file.ondata?.(null, (packed ?? bytes) as Uint8Array<ArrayBuffer>, true);
    return flush();
  }

  return {
    /** For bytes that are compressed already. */
    store: (name: string, bytes: Uint8Array) => add(name, bytes),
    deflate(name: string, text: string) {
      const bytes = strToU8(text);
      return add(name, bytes, deflateSync(bytes, { level: 1 }));
    },
    finish() {
      zip.end();
      return flush();
    },
  };
}
