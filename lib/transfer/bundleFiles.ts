import type { MapArea } from '@/lib/areas/area';
import { tilesOf } from '@/lib/areas/ground';
import { sizeOf } from '@/lib/areas/tileIndex';
import type { Grids } from '@/lib/elevation/grids';
import { ELEVATION_FOLDER, PIECE_BYTES, piecePath } from '@/lib/elevation/piece';
import { UnreadableFileError } from '@/lib/formats/errors';
import type { ZipEntry } from '@/lib/formats/readZip';
import type { Library } from '@/lib/storage/library';
import { createPacer } from '@/lib/system/pacer';
import { isWholeImage, parseTilePath } from '@/lib/tiles/tileFile';
import { hasTile } from '@/lib/tiles/tileSet';

const OTHER_NAMES =
  /^(hachure\.json|data\/\d+\.json|tracks\/\d+-\d+\.json|elevation\/\d+\/\d+-\d+\.bin|[\w/]+\/)$/;

export const isSoundFile = (path: string, bytes: Uint8Array) =>
  path.startsWith(ELEVATION_FOLDER) ? bytes.length === PIECE_BYTES : isWholeImage(bytes);

/**
 * The tiles and elevation pieces of a bundle that its areas hold and the phone lacks. Each one's
 * name is a path that the app itself would give such a file, so nothing is written elsewhere.
 */
export async function wantedFiles(
  library: Library,
  grids: Grids,
  areas: readonly MapArea[],
  entries: ZipEntry[],
) {
  const { tileIndex } = library.state.getState();
  const pieces = new Set<string>();
  for (const area of areas)
    for (const piece of await grids.lacking(area)) pieces.add(piecePath(piece));

  const wanted: ZipEntry[] = [];
  const pace = createPacer();
  for (const [count, entry] of entries.entries()) {
    const { source, tile } = parseTilePath(entry.name) ?? {};
    if (source && tile) {
      const held = areas.some((area) => area.source === source && hasTile(tilesOf(area), tile));
      if (held && sizeOf(tileIndex, source, tile) <= 0) wanted.push(entry);
    } else if (pieces.has(entry.name)) {
      wanted.push(entry);
    } else if (!OTHER_NAMES.test(entry.name)) {
      throw new UnreadableFileError(
        `It holds “${entry.name.slice(0, 80)}”, which has no place in a bundle.`,
      );
    }
    if (count % 512 === 0) await pace();
  }
  return wanted;
}
