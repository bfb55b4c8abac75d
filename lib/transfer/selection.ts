import type { MapArea } from '@/lib/areas/area';
import { covers } from '@/lib/areas/ground';
import { sizeOf, tilesWhere } from '@/lib/areas/tileIndex';
import { PIECE_BYTES, piecePath, piecesOf } from '@/lib/elevation/piece';
import { coversTrail } from '@/lib/features/areaItems';
import type { Flag } from '@/lib/flags/flag';
import type { Listed } from '@/lib/items/listing';
import type { Library } from '@/lib/storage/library';
import { inBatches } from '@/lib/system/groupBy';
import { createPacer } from '@/lib/system/pacer';
import { tilePath } from '@/lib/tiles/tileFile';
import type { Trail } from '@/lib/trails/trail';
import type { ItemType } from '@/lib/types/itemType';

const ZIP_BYTES_PER_FILE = 150;
const ZIPPED_BYTES = { flag: 70, trail: 400, point: 9 };

/** What goes into a bundle. */
export interface Selection {
  areas: readonly MapArea[];
  flags: readonly Flag[];
  trails: readonly Trail[];
  types: readonly ItemType[];
  /** The tiles and elevation pieces, each once. */
  paths: string[];
  fileBytes: number;
}

/** Everything on the phone, or one area with the flags and trails in it. */
export async function select(library: Library, areaId: string | null): Promise<Selection> {
  await library.loaded;
  const tables = library.state.getState();
  const only = areaId === null ? undefined : tables.areas.get(areaId);
  if (areaId !== null && !only) throw new Error('The area has been deleted');
  const areas = only ? [only] : tables.areas.all();
  const sizes = new Map<string, number>();
  const pace = createPacer();
  for (const area of areas) {
    for (const tiles of inBatches(
      tilesWhere(tables.tileIndex, area, (size) => size > 0),
      1000,
    )) {
      for (const tile of tiles)
        sizes.set(tilePath(area.source, tile), sizeOf(tables.tileIndex, area.source, tile));
      await pace();
    }
    if (area.elevations.state !== 'arrived') continue;
    for (const piece of piecesOf(area)) sizes.set(piecePath(piece), PIECE_BYTES);
  }

  const trails: Trail[] = [];
  for (const trail of tables.trails.all()) {
    if (!only || (await coversTrail(library, only, trail))) trails.push(trail);
  }
  const selection = {
    areas,
    flags: tables.flags.all().filter((flag) => !only || covers(only, flag)),
    trails,
    types: tables.types.all(),
    paths: [...sizes.keys()],
    fileBytes: [...sizes.values()].reduce((sum, size) => sum + size + ZIP_BYTES_PER_FILE, 0),
  };
  return only ? keeping(selection, () => true) : selection;
}

/** A downloaded flag or trail that the user has edited may hold their notes, so it is their own. */
export const isOwn = (item: Listed) => item.origin !== 'download' || item.editedAt !== null;

/** With only the flags and trails that pass `test`, and only the types that those have. */
export function keeping(selection: Selection, test: (item: Listed) => boolean): Selection {
  const flags = selection.flags.filter(test);
  const trails = selection.trails.filter(test);
  const used = new Set([...flags, ...trails].map((item) => item.typeId));
  return {
    ...selection,
    flags,
    trails,
    types: selection.types.filter((type) => used.has(type.id)),
  };
}

export const countsOf = ({
  areas,
  flags,
  trails,
}: Record<'areas' | 'flags' | 'trails', readonly unknown[]>) => ({
  areas: areas.length,
  flags: flags.length,
  trails: trails.length,
});

export const estimatedBytes = ({ fileBytes, flags, trails }: Selection) =>
  trails.reduce(
    (sum, trail) => sum + ZIPPED_BYTES.trail + trail.pointCount * ZIPPED_BYTES.point,
    1000 + fileBytes + flags.length * ZIPPED_BYTES.flag,
  );
