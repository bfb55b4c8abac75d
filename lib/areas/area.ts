import { z } from 'zod';
import { bboxField, idField, nameField, timeField } from '@/lib/storage/fields';
import { MAP_SOURCES } from '@/lib/tiles/mapSource';

export const TILE_LIMIT = 20_000;
export const ESTIMATED_TILE_BYTES = 25 * 1024;
export const MAX_ZOOMS = [12, 13, 14, 15, 16] as const;
export type MaxZoom = (typeof MAX_ZOOMS)[number];

const count = z.int().min(0);
const tileNumber = count.max(2 ** 16 - 1);

/** A set of tiles. It never changes under one id. */
export const groundSchema = z.object({
  id: idField,
  source: z.enum(MAP_SOURCES),
  bbox: bboxField,
  maxZoom: z.literal(MAX_ZOOMS),
  /** The runs of tiles at `maxZoom` along a trail, or null for all that cover `bbox`. */
  strip: z.array(z.tuple([tileNumber, tileNumber, tileNumber])).nullable(),
});

export const EXTRAS = ['elevations', 'flags', 'trails'] as const;
export type Extra = (typeof EXTRAS)[number];

const extraSchema = z.object({
  state: z.enum(['waiting', 'arrived', 'missing', 'tooLarge']),
  /** How many flags or trails, or how many bytes of elevations. */
  count,
});

export const areaSchema = groundSchema.extend({
  name: nameField,
  minZoom: count,
  createdAt: timeField,
  state: z.enum(['queued', 'downloading', 'paused', 'complete', 'failed']),
  /** Why it is paused (the first three) or has failed. */
  reason: z.enum(['user', 'offline', 'busy', 'storage', 'noMap', 'noAnswer', 'error']).nullable(),
  tileCount: count,
  /** The next four follow from the tile index. The tiles that are in neither count are holes. */
  storedCount: count,
  noMapCount: count,
  /** Tiles and elevations together. */
  bytes: count,
  progress: z.number().min(0).max(1),
  elevations: extraSchema,
  flags: extraSchema,
  trails: extraSchema,
});

export type Ground = z.infer<typeof groundSchema>;
export type MapArea = z.infer<typeof areaSchema>;

/** What the user asks to download. */
export type AreaRequest = Omit<Ground, 'id'> & { name: string };

export const missingTiles = (area: MapArea) => area.tileCount - area.storedCount - area.noMapCount;

export const missingExtras = (area: MapArea) =>
  EXTRAS.filter((extra) => area[extra].state === 'missing');

/** It is downloading, or will be without the user's doing anything. */
export const isUnderWay = ({ state, reason }: MapArea) =>
  state === 'queued' || state === 'downloading' || (state === 'paused' && reason !== 'user');
