import { chunksOf } from '@/lib/formats/chunks';
import { ForeignFileError } from '@/lib/formats/errors';
import { readFiles } from '@/lib/formats/readFiles';
import { entryChunks, isZip, zipEntries, type ZipEntry } from '@/lib/formats/readZip';
import type { ByteSource } from '@/lib/storage/fileStore';
import { MANIFEST_NAME } from './bundleFormat';
import { previewBundle, type BundleContext } from './importBundle';
import { previewContents } from './importContents';
import type { Progress } from './preview';
import { readBundle } from './readBundle';

/** What a GPX or LOC file holds or, given its entries, what those in a zip do. */
export async function readContents(
  source: ByteSource,
  entries: ZipEntry[] | null,
  progress: Progress,
) {
  if (!entries) return readFiles([{ size: source.size, chunks: () => chunksOf(source) }], progress);
  const members = entries.map((entry) => ({
    size: entry.size,
    chunks: () => entryChunks(source, entry),
  }));
  return readFiles(members, progress).catch((error) => {
    throw error instanceof ForeignFileError
      ? new ForeignFileError('It is a zip with no GPX file in it.')
      : error;
  });
}

/** A file's kind is told from its content, never from its name. */
export async function previewFile(context: BundleContext, source: ByteSource, progress: Progress) {
  const entries = (await isZip(source)) ? await zipEntries(source) : null;
  return entries?.some(({ name }) => name === MANIFEST_NAME)
    ? previewBundle(context, await readBundle(source, entries, progress))
    : previewContents(context.library, await readContents(source, entries, progress));
}
