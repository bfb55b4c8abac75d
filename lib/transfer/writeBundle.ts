import { tilesWhere } from '@/lib/areas/tileIndex';
import type { Core } from '@/lib/core';
import { createZipWriter } from '@/lib/formats/writeZip';
import type { ByteSink } from '@/lib/storage/fileStore';
import { inBatches } from '@/lib/system/groupBy';
import { createPacer } from '@/lib/system/pacer';
import { NO_MAP } from '@/lib/tiles/indexBlock';
import { packTrack } from '@/lib/trails/packing';
import { trailFieldsSchema, type Trail } from '@/lib/trails/trail';
import {
  BUNDLE_VERSION,
  MANIFEST_NAME,
  partName,
  trackName,
  type BundledTrail,
} from './bundleFormat';
import { isSoundFile } from './bundleFiles';
import type { Progress } from './preview';
import type { Selection } from './selection';

const bundled = (trail: Trail): BundledTrail => ({
  ...trailFieldsSchema.parse(trail),
  pointCount: trail.pointCount,
  fingerprint: trail.fingerprint,
});

export async function writeBundle(
  { library, services }: Core,
  selection: Selection,
  sink: ByteSink,
  progress: Progress,
) {
  const { areas, flags, trails, types, paths } = selection;
  const { tileIndex } = library.state.getState();
  const parts = [
    () => ({ types }),
    ...areas.map((area) => () => {
      const noMap = tilesWhere(tileIndex, area, (size) => size === NO_MAP).map(({ z, x, y }) => [
        z,
        x,
        y,
      ]);
      return { areas: [{ ...area, noMap }] };
    }),
    ...inBatches(flags, 100).map((batch) => () => ({ flags: batch })),
    ...inBatches(trails, 25).map((batch) => () => ({ trails: batch.map(bundled) })),
  ];

  const zip = createZipWriter(sink);
  const pace = createPacer();
  let done = 0;
  function step() {
    progress(++done / (parts.length + trails.length + paths.length));
    return pace();
  }

  await zip.deflate(
    MANIFEST_NAME,
    JSON.stringify({ version: BUNDLE_VERSION, parts: parts.length }),
  );
  for (const [number, part] of parts.entries()) {
    await zip.deflate(partName(number), JSON.stringify(part()));
    await step();
  }
  for (const [number, trail] of trails.entries()) {
    for (const [chunk, json] of (await packTrack(await library.track(trail), pace)).entries()) {
      await zip.deflate(trackName(number, chunk), json);
      await pace();
    }
    await step();
  }
  for (const path of paths) {
    // A file that has gone bad here arrives as a hole, which the other phone offers to repair.
    const bytes = await services.files.read(path);
    if (bytes && isSoundFile(path, bytes)) await zip.store(path, bytes);
    await step();
  }
  await zip.finish();
}
