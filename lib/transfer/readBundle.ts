import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import { UnreadableFileError } from '@/lib/formats/errors';
import { entryBytes, type ZipEntry } from '@/lib/formats/readZip';
import type { ByteSource } from '@/lib/storage/fileStore';
import { parseStored } from '@/lib/storage/values';
import { createPacer } from '@/lib/system/pacer';
import { chunkNumbers, unpackTrack } from '@/lib/trails/packing';
import {
  BUNDLE_VERSION,
  MANIFEST_NAME,
  manifestSchema,
  partName,
  partSchema,
  trackName,
  type BundledTrail,
  type BundleRecords,
} from './bundleFormat';
import type { Progress } from './preview';

const PART_LIMIT_BYTES = 32 * 2 ** 20;

/** Reads and validates a bundle's records. Its tracks and files are read when they are wanted. */
export async function readBundle(source: ByteSource, entries: ZipEntry[], progress: Progress) {
  const byName = new Map(
    entries.filter(({ name }) => name.endsWith('.json')).map((entry) => [entry.name, entry]),
  );

  async function text(name: string) {
    const entry = byName.get(name);
    if (!entry) throw new UnreadableFileError(`Its part “${name}” is missing.`);
    return strFromU8(await entryBytes(source, entry, PART_LIMIT_BYTES));
  }

  async function json<T>(name: string, schema: z.ZodType<T>) {
    const value = parseStored(await text(name), schema);
    if (!value) throw new UnreadableFileError(`Its part “${name}” holds data that isn't valid.`);
    return value;
  }

  const { version, parts = 1 } = await json(MANIFEST_NAME, manifestSchema);
  if (version > BUNDLE_VERSION) {
    throw new UnreadableFileError(
      'It was made by a newer version of Hachure. Update the app to open it.',
    );
  }

  const records: BundleRecords = { types: [], areas: [], flags: [], trails: [] };
  const pace = createPacer();
  for (let number = 0; number < parts; number++) {
    const { types, areas, flags, trails } = await json(partName(number), partSchema);
    records.types.push(...types);
    records.areas.push(...areas);
    records.flags.push(...flags);
    records.trails.push(...trails);
    progress((number + 1) / parts);
    await pace();
  }
  const trailNumbers = new Map(records.trails.map((trail, number) => [trail, number]));

  async function trackOf(trail: BundledTrail) {
    const chunks: string[] = [];
    for (const chunk of chunkNumbers(trail.pointCount)) {
      chunks.push(await text(trackName(trailNumbers.get(trail) ?? -1, chunk)));
      await pace();
    }
    const track = await unpackTrack(chunks);
    if (track?.points.length === trail.pointCount) return track;
    throw new UnreadableFileError(`The points of its trail “${trail.name}” aren't valid.`);
  }

  return { ...records, source, entries, trackOf };
}

export type Bundle = Awaited<ReturnType<typeof readBundle>>;
