import { z } from 'zod';
import { toLonLat } from '@/lib/geo/sphere';
import { idField } from '@/lib/storage/fields';
import type { Track } from '@/lib/trails/track';
import type { TrailSegment } from './featureService';

export const UNNAMED_TRAIL = 'Unnamed trail';

/** For each line that a downloaded trail was joined from: its USGS segment, and its points. */
export const surveySchema = z.array(
  z.object({
    id: idField,
    first: z.int().min(0),
    last: z.int().min(0),
    typeId: idField,
    foot: z.boolean().nullable(),
    bike: z.boolean().nullable(),
  }),
);

export type Survey = z.infer<typeof surveySchema>;

/** The segments that a trail was joined from, taken apart again. */
export function segmentsIn(name: string, survey: Survey, { points }: Track): TrailSegment[] {
  const segments = new Map<string, TrailSegment>();
  for (const { id, first, last, ...use } of survey) {
    const segment = segments.get(id) ?? {
      id,
      name: name === UNNAMED_TRAIL ? null : name,
      ...use,
      paths: [],
    };
    segments.set(id, segment);
    segment.paths.push(points.slice(first, last + 1).map(toLonLat));
  }
  return [...segments.values()];
}
