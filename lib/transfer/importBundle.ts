import type { MapArea } from '@/lib/areas/area';
import type { Downloads } from '@/lib/areas/downloads';
import { editIndex, sizeOf } from '@/lib/areas/tileIndex';
import { settleAll } from '@/lib/areas/upkeep';
import type { Core } from '@/lib/core';
import type { Grids } from '@/lib/elevation/grids';
import { UnreadableFileError } from '@/lib/formats/errors';
import { entryBytes, type ZipEntry } from '@/lib/formats/readZip';
import { RESERVE_BYTES } from '@/lib/storage/fileStore';
import type { Draft } from '@/lib/storage/library';
import { inBatches } from '@/lib/system/groupBy';
import { createPacer } from '@/lib/system/pacer';
import { NO_MAP, NOT_STORED } from '@/lib/tiles/indexBlock';
import { MAP_SOURCES } from '@/lib/tiles/mapSource';
import { parseTilePath } from '@/lib/tiles/tileFile';
import { formatBytes } from '@/lib/units/format';
import { isSoundFile, wantedFiles } from './bundleFiles';
import { planMerge } from './mergePlan';
import { mergeRecords } from './mergeRecords';
import { remark, type Choices, type Preview, type Progress } from './preview';
import type { Bundle } from './readBundle';
import { countsOf } from './selection';

const FILE_LIMIT_BYTES = 2 ** 20;

export type BundleContext = Core & { grids: Grids; downloads: Downloads };

/** An arriving area never starts a download by itself; what it lacks is offered as Repair. */
async function arrived({ grids }: BundleContext, sent: MapArea, here?: MapArea): Promise<MapArea> {
  const failed = sent.reason === 'noMap' || sent.reason === 'noAnswer';
  const area: MapArea = { ...(here ?? sent) };
  if (!failed && (!here || sent.state === 'complete'))
    Object.assign(area, { state: 'complete', reason: null });
  const lacking = { state: area.state === 'complete' ? 'missing' : 'waiting', count: 0 } as const;
  for (const extra of ['flags', 'trails'] as const) {
    if (area[extra].state !== 'arrived')
      area[extra] = sent[extra].state === 'waiting' ? lacking : sent[extra];
  }
  const bytes = await grids.storedBytes(area);
  return { ...area, elevations: bytes === null ? lacking : { state: 'arrived', count: bytes } };
}

async function enterAreas(
  context: BundleContext,
  draft: Draft,
  bundle: Bundle,
  written: ZipEntry[],
) {
  const index = editIndex(context.library, draft);
  const pace = createPacer();
  for (const sent of bundle.areas) {
    index.putArea(await arrived(context, sent, draft.areas.get(sent.id)));
    const unknown = sent.noMap
      .map(([z, x, y]) => ({ tile: { z, x, y }, size: NO_MAP }))
      .filter(({ tile }) => sizeOf(draft.tileIndex, sent.source, tile) === NOT_STORED);
    index.record(sent.source, unknown);
    draft.unsettled.remove(sent.id);
    await pace();
  }
  for (const batch of inBatches(written, 1024)) {
    const tiles = batch.flatMap(({ name, size }) => {
      const found = parseTilePath(name);
      return found ? { ...found, size } : [];
    });
    for (const source of MAP_SOURCES)
      index.record(
        source,
        tiles.filter((tile) => tile.source === source),
      );
    await pace();
  }
}

/** Files first, on ground marked unsettled; then one change makes all of it part of the store. */
async function importBundle(
  context: BundleContext,
  bundle: Bundle,
  areas: MapArea[],
  choices: Choices,
  progress: Progress,
) {
  const { library, grids, services } = context;
  await settleAll(context, grids);
  const files = await wantedFiles(library, grids, areas, bundle.entries);
  const pace = createPacer();
  let done = 0;
  const step = () => progress(++done / (files.length + bundle.trails.length));
  try {
    await library.change((draft) => areas.forEach(draft.unsettled.put));
    for (const entry of files) {
      const bytes = await entryBytes(bundle.source, entry, FILE_LIMIT_BYTES);
      if (!isSoundFile(entry.name, bytes))
        throw new UnreadableFileError(`Its part “${entry.name}” is damaged.`);
      await (entry.name.endsWith('.jpg')
        ? services.files.write(entry.name, bytes)
        : grids.store(entry.name, bytes));
      step();
      await pace();
    }
    return await library.change(async (draft) => {
      await enterAreas(context, draft, bundle, files);
      const places = await mergeRecords(library, draft, bundle, choices, step);
      return areas.length > 0 ? areas.map((area) => area.bbox) : places;
    });
  } catch (error) {
    // If this fails too, the ground stays unsettled and the next start removes the files.
    await settleAll(context, grids).catch(() => undefined);
    throw error;
  }
}

export async function previewBundle(context: BundleContext, bundle: Bundle): Promise<Preview> {
  const { library, grids, services, downloads } = context;
  await downloads.recovered.catch(() => library.loaded);
  const tables = library.state.getState();
  const areas = bundle.areas.map((area) => tables.areas.get(area.id) ?? area);
  const files = await wantedFiles(library, grids, areas, bundle.entries);

  const stored = [...files, ...bundle.entries.filter(({ name }) => name.endsWith('.json'))];
  const neededBytes = stored.reduce((sum, { size }) => sum + size, RESERVE_BYTES);
  const freeBytes = await services.files.freeBytes();
  if (neededBytes > freeBytes) {
    const sizes = `it needs ${formatBytes(neededBytes)} and the free space is ${formatBytes(freeBytes)}`;
    throw new UnreadableFileError(`Not enough storage: ${sizes}.`);
  }

  const { types, flags, trails, surveyed } = await planMerge(tables, bundle);
  const newAreas = bundle.areas.filter(({ id }) => !tables.areas.get(id)).length;
  const taken = newAreas + flags.take.length + trails.take.length + surveyed.length;
  const conflicts = flags.conflicts.length + trails.conflicts.length;
  const counts = countsOf(bundle);
  return {
    counts,
    remarks: [
      ...(files.length > 0
        ? [`Adds ${formatBytes(neededBytes - RESERVE_BYTES)} to this phone`]
        : []),
      ...remark(
        counts.areas + counts.flags + counts.trails - taken - conflicts,
        'item',
        'already on this phone',
      ),
    ],
    needsType: [],
    conflicts: conflicts + types.conflicts.length,
    changesAnything:
      taken + conflicts + types.take.length + types.conflicts.length + files.length > 0,
    apply: (choices, progress) =>
      downloads.exclusively(() => importBundle(context, bundle, areas, choices, progress)),
  };
}
