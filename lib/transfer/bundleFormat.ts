import { z } from 'zod';
import { areaSchema, TILE_LIMIT } from '@/lib/areas/area';
import { tileCountOf } from '@/lib/areas/ground';
import { flagSchema } from '@/lib/flags/flag';
import { trailFieldsSchema } from '@/lib/trails/trail';
import { itemTypeSchema } from '@/lib/types/itemType';

export const BUNDLE_VERSION = 1;
export const MANIFEST_NAME = 'hachure.json';

export const partName = (number: number) => `data/${number}.json`;
export const trackName = (trail: number, chunk: number) => `tracks/${trail}-${chunk}.json`;

export const manifestSchema = z.object({
  version: z.int().min(1),
  parts: z.int().min(0).optional(),
});

const bundledAreaSchema = areaSchema
  .extend({
    /** The tiles at which USGS has no map, as zoom, x and y. */
    noMap: z.array(z.tuple([z.int(), z.int(), z.int()])).max(TILE_LIMIT),
  })
  .refine(
    ({ bbox, strip }) => {
      const widths = (strip ?? []).map((run) => run[2] - run[1] + 1);
      const fits =
        widths.every((width) => width > 0) && widths.reduce((a, b) => a + b, 0) <= TILE_LIMIT;
      return fits && bbox[0] <= bbox[2] && bbox[1] <= bbox[3];
    },
    { abort: true },
  )
  .refine(
    (area) =>
      area.tileCount > 0 && area.tileCount <= TILE_LIMIT && area.tileCount === tileCountOf(area),
  );

const bundledTrailSchema = trailFieldsSchema
  .extend({ pointCount: z.int().min(1).max(10_000_000), fingerprint: z.string() })
  .refine(({ survey, pointCount }) =>
    (survey ?? []).every(({ first, last }) => first < last && last < pointCount),
  );

/** The records of a bundle are spread over parts, so that none takes long to read. */
export const partSchema = z.object({
  types: z.array(itemTypeSchema).default([]),
  areas: z.array(bundledAreaSchema).default([]),
  flags: z.array(flagSchema).default([]),
  trails: z.array(bundledTrailSchema).default([]),
});

export type BundleRecords = z.infer<typeof partSchema>;
export type BundledTrail = BundleRecords['trails'][number];
