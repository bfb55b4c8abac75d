import type { Core } from '@/lib/core';
import { createPacer } from '@/lib/system/pacer';
import { NOT_STORED } from '@/lib/tiles/indexBlock';
import { isWholeImage, sourceFolder, tilePath } from '@/lib/tiles/tileFile';
import type { Tile } from '@/lib/tiles/tileService';
import { hasTile, tilesIn } from '@/lib/tiles/tileSet';
import type { Ground } from './area';
import { tilesOf } from './ground';
import { editIndex, sizeOf } from './tileIndex';

/**
 * Makes the files and the index agree over `ground`. A file that no area holds or that is damaged
 * is removed, one that the index lacks is entered, and an entry without a file is dropped.
 * With `readAll`, every file is opened; otherwise a file of the size on record is trusted.
 */
export async function settle({ library, services }: Core, ground: Ground, readAll = false) {
  const { files } = services;
  const { source } = ground;
  const { areas, tileIndex } = library.state.getState();
  const holders = areas
    .all()
    .filter((area) => area.source === source)
    .map(tilesOf);
  const listed = new Set<string>();
  const onDisk = new Map<string, number>();
  const corrections: { tile: Tile; size: number }[] = [];
  const pace = createPacer();

  async function isWorthKeeping(tile: Tile, path: string, trusted: boolean) {
    if (!holders.some((set) => hasTile(set, tile))) return false;
    return trusted || isWholeImage((await files.read(path)) ?? new Uint8Array(0));
  }

  for (const tile of tilesIn(tilesOf(ground))) {
    const column = `${sourceFolder(source)}/${tile.z}/${tile.x}`;
    if (!listed.has(column)) {
      for (const { path, size } of await files.list(column)) onDisk.set(path, size);
      listed.add(column);
    }
    const path = tilePath(source, tile);
    const recorded = sizeOf(tileIndex, source, tile);
    let size = onDisk.get(path);
    if (size !== undefined && !(await isWorthKeeping(tile, path, !readAll && size === recorded))) {
      await files.remove(path);
      size = undefined;
    }
    size ??= Math.min(recorded, NOT_STORED);
    if (size !== recorded) corrections.push({ tile, size });
    await pace();
  }

  await library.change((draft) => {
    editIndex(library, draft).record(source, corrections);
    if (draft.unsettled.get(ground.id)) draft.unsettled.remove(ground.id);
  });
}
