import { clamp, type Bbox } from '@/lib/geo/bbox';
import { latAt, lonAt, mercatorX, mercatorY } from '@/lib/geo/mercator';
import type { LatLon } from '@/lib/geo/sphere';
import { blockKey } from './indexBlock';
import { FIRST_ZOOM } from './tileFile';
import type { Tile } from './tileService';

/** Tiles side by side in one row. */
export type Run = [y: number, firstX: number, lastX: number];

/** A square of 16 × 16 tiles, named by its northwest one, with a bit for each that is in a set. */
export interface Block extends Tile {
  key: string;
  rows: Uint16Array;
}

/** By key, coarsest zoom first. */
export type TileSet = Map<string, Block>;

const tileNumber = (share: number, z: number) => clamp(Math.floor(share * 2 ** z), 0, 2 ** z - 1);

export const tileAt = ({ lat, lon }: LatLon, z: number): Tile => ({
  z,
  x: tileNumber(mercatorX(lon), z),
  y: tileNumber(mercatorY(lat), z),
});

/** The northwest and southeast tiles of those that cover a box. */
export const cornerTiles = ([west, south, east, north]: Bbox, z: number): [Tile, Tile] => [
  tileAt({ lat: north, lon: west }, z),
  tileAt({ lat: south, lon: east }, z),
];

export const runBounds = ([y, firstX, lastX]: Run, z: number): Bbox => [
  lonAt(firstX / 2 ** z),
  latAt((y + 1) / 2 ** z),
  lonAt((lastX + 1) / 2 ** z),
  latAt(y / 2 ** z),
];

/** From zoom 1 to `maxZoom`, without listing them. */
export function countTilesIn(bbox: Bbox, maxZoom: number): number {
  const [first, last] = cornerTiles(bbox, maxZoom);
  let count = 0;
  for (let up = 0; up <= maxZoom - FIRST_ZOOM; up++) {
    count += ((last.x >> up) - (first.x >> up) + 1) * ((last.y >> up) - (first.y >> up) + 1);
  }
  return count;
}

export function runsIn(bbox: Bbox, z: number): Run[] {
  const [first, last] = cornerTiles(bbox, z);
  return Array.from({ length: last.y - first.y + 1 }, (_, row) => [first.y + row, first.x, last.x]);
}

/** The tiles of `runs`, which are at `maxZoom`, and all those above them up to zoom 1. */
export function tileSetOf(runs: readonly Run[], maxZoom: number): TileSet {
  const set: TileSet = new Map();
  for (let z = FIRST_ZOOM; z <= maxZoom; z++) {
    const up = maxZoom - z;
    let block: Block | undefined;
    for (const run of runs) {
      const y = run[0] >> up;
      const firstX = run[1] >> up;
      const lastX = run[2] >> up;
      for (let x = firstX & ~15; x <= lastX; x += 16) {
        if (block?.x !== x || block.y !== (y & ~15)) {
          const key = blockKey({ z, x, y });
          block = set.get(key) ?? { key, z, x, y: y & ~15, rows: new Uint16Array(16) };
          set.set(key, block);
        }
        block.rows[y & 15] |= (2 << Math.min(lastX - x, 15)) - (1 << Math.max(firstX - x, 0));
      }
    }
  }
  return set;
}

export const hasSlot = (block: Block, slot: number) =>
  ((block.rows[slot >> 4] >> (slot & 15)) & 1) === 1;

export const hasTile = (set: TileSet, tile: Tile) =>
  (((set.get(blockKey(tile))?.rows[tile.y & 15] ?? 0) >> (tile.x & 15)) & 1) === 1;

export function slotsIn({ rows }: Block): number[] {
  const slots: number[] = [];
  for (let row = 0; row < 16; row++) {
    for (let bits = rows[row], slot = row << 4; bits !== 0; bits >>= 1, slot++) {
      if (bits & 1) slots.push(slot);
    }
  }
  return slots;
}

export const tileInSlot = ({ z, x, y }: Block, slot: number): Tile => ({
  z,
  x: x + (slot & 15),
  y: y + (slot >> 4),
});

export const tilesIn = (set: TileSet): Tile[] =>
  [...set.values()].flatMap((block) => slotsIn(block).map((slot) => tileInSlot(block, slot)));

export const countTiles = (set: TileSet) =>
  [...set.values()].reduce((count, block) => count + slotsIn(block).length, 0);
