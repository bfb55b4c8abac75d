import { z } from 'zod';
import { idField } from '@/lib/storage/fields';
import type { MapSource } from './mapSource';
import type { Tile } from './tileService';

export const BLOCK_TILES = 256;

/** In place of a size: the tile is not on disk, or the server has no map there. */
export const NOT_STORED = 0;
export const NO_MAP = -1;

const perTile = z.custom<number[]>((list) => Array.isArray(list) && list.length === BLOCK_TILES);

/** The index's entries for a square of 16 × 16 tiles, row by row. */
export const indexBlockSchema = z.object({
  id: idField,
  sizes: perTile,
  /** How many areas hold each tile that has a size. */
  refCounts: perTile,
});

export type IndexBlock = z.infer<typeof indexBlockSchema>;

export const blockKey = ({ z, x, y }: Tile) => `${z}/${x >> 4}/${y >> 4}`;
export const blockId = (source: MapSource, key: string) => `${source}/${key}`;
export const slotOf = ({ x, y }: Tile) => ((y & 15) << 4) | (x & 15);
