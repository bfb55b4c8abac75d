import { z } from 'zod';
import { itemSchema } from '@/lib/items/item';
import { bboxField, idField } from '@/lib/storage/fields';
import { surveySchema } from '@/lib/features/survey';
import { sketchSchema } from './sketch';

/** What a trail is, apart from its points. */
export const trailFieldsSchema = itemSchema.extend({
  origin: z.enum(['recorded', 'download', 'import', 'planned']),
  /** Null unless the trail came with a download. */
  survey: surveySchema.nullable(),
  /** Null unless the trail was recorded. Neither counts pauses. */
  timing: z.object({ elapsedMs: z.number(), movingMs: z.number() }).nullable(),
});

/** What follows from its points. */
const trackSummarySchema = z.object({
  lengthM: z.number(),
  gainM: z.number(),
  lossM: z.number(),
  minEleM: z.number().nullable(),
  maxEleM: z.number().nullable(),
  durationMs: z.number().nullable(),
  pointCount: z.int().min(1),
  bbox: bboxField,
  fingerprint: z.string(),
  sketch: sketchSchema,
});

export const trailSchema = trailFieldsSchema.extend({
  ...trackSummarySchema.shape,
  /** Names the stored points, and changes whenever they do. */
  trackId: idField,
});

export type TrailFields = z.infer<typeof trailFieldsSchema>;
export type TrackSummary = z.infer<typeof trackSummarySchema>;
export type Trail = z.infer<typeof trailSchema>;
