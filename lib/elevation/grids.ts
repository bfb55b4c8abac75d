import type { Ground } from '@/lib/areas/area';
import type { Core } from '@/lib/core';
import type { LatLon } from '@/lib/geo/sphere';
import { ensureRoom } from '@/lib/storage/fileStore';
import { stopIfCanceled } from '@/lib/system/attempts';
import { createPacer } from '@/lib/system/pacer';
import { inPool } from '@/lib/system/pool';
import {
  ELEVATION_FOLDER,
  encodePiece,
  heightIn,
  PIECE_BYTES,
  PIECE_NODES,
  pieceAt,
  pieceBounds,
  piecePath,
  piecesOf,
} from './piece';

/** More than a handful at once and the service times out. */
const REQUESTS_IN_FLIGHT = 3;
const PIECES_IN_MEMORY = 24;

/** The elevation grids of the downloaded areas. */
export function createGrids({ library, services }: Core) {
  const { files, elevations } = services;
  const recent = new Map<string, Uint8Array | null>();
  const areas = () => library.state.getState().areas.all();

  async function load(path: string) {
    // A height that cannot be read is an unknown height; Check finds and repairs the file.
    const bytes = await files.read(path).catch(() => null);
    if (recent.size >= PIECES_IN_MEMORY) recent.delete(recent.keys().next().value as string);
    const whole = bytes?.length === PIECE_BYTES ? bytes : null;
    recent.set(path, whole);
    return whole;
  }

  async function lacking(ground: Ground) {
    const stored = await files.list(ELEVATION_FOLDER);
    const whole = new Set(
      stored.filter(({ size }) => size === PIECE_BYTES).map(({ path }) => path),
    );
    return piecesOf(ground).filter((piece) => !whole.has(piecePath(piece)));
  }

  async function store(path: string, bytes: Uint8Array) {
    await files.write(path, bytes);
    recent.delete(path);
  }

  return {
    lacking,
    store,

    /** Meters above sea level, or null where no grid reaches. Never rejects. */
    async heightsAt(points: readonly LatLon[]): Promise<(number | null)[]> {
      const levels = [...new Set(areas().map((area) => piecesOf(area)[0].level))].sort();
      const heights = new Array<number | null>(points.length).fill(null);
      const pace = createPacer();
      for (const level of levels) {
        let open = { column: -1, row: -1, bytes: null as Uint8Array | null };
        for (let at = 0; at < points.length; at++) {
          if (heights[at] !== null) continue;
          const piece = pieceAt(points[at], level);
          if (piece.column !== open.column || piece.row !== open.row) {
            const known = recent.get(piecePath(piece));
            open = { ...piece, bytes: known === undefined ? await load(piecePath(piece)) : known };
          }
          if (open.bytes) heights[at] = heightIn(open.bytes, piece, points[at]);
          if (at % 1024 === 1023) await pace();
        }
      }
      return heights;
    },

    /** The size of the ground's grid, or null when any of it is not on disk. */
    async storedBytes(ground: Ground) {
      return (await lacking(ground)).length > 0 ? null : piecesOf(ground).length * PIECE_BYTES;
    },

    /** Fetches the pieces that are not on disk, and resolves to the size of the whole grid. */
    async fetch(ground: Ground, signal: AbortSignal) {
      await inPool(await lacking(ground), REQUESTS_IN_FLIGHT, async (piece) => {
        await ensureRoom(files);
        const heights = await elevations.grid(pieceBounds(piece), PIECE_NODES, PIECE_NODES, signal);
        stopIfCanceled(signal);
        await store(piecePath(piece), encodePiece(heights));
      });
      return piecesOf(ground).length * PIECE_BYTES;
    },

    /** Removes the pieces that no area needs. */
    async sweep() {
      const needed = new Set(areas().flatMap(piecesOf).map(piecePath));
      for (const { path } of await files.list(ELEVATION_FOLDER)) {
        if (!needed.has(path)) await files.remove(path);
      }
      recent.clear();
    },
  };
}

export type Grids = ReturnType<typeof createGrids>;
export type Heights = Pick<Grids, 'heightsAt'>;
