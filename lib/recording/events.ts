import { z } from 'zod';
import { idField, latField, lonField } from '@/lib/storage/fields';

export const JOURNAL_VERSION = 1;

const time = z.number();
const measure = z.number().nullable();

/** What happens to a recording. Each is its kind, its time, and then its own values. */
export const eventSchema = z.union([
  z.tuple([z.literal('point'), time, latField, lonField, measure, measure, measure, z.boolean()]),
  z.tuple([z.literal('start'), time, z.int(), idField]),
  z.tuple([z.literal('pause'), time, z.enum(['user', 'offScreen'])]),
  // `gap`: the app has been away since the event before. `alive`: it is here, but nothing moved.
  z.tuple([z.enum(['resume', 'gap', 'alive']), time]),
]);

export type PauseCause = 'user' | 'offScreen';

export type RecordingEvent =
  | [
      kind: 'point',
      t: number,
      lat: number,
      lon: number,
      eleM: number | null,
      accM: number | null,
      gpsEleM: number | null,
      fromGrid: boolean,
    ]
  | [kind: 'start', t: number, version: number, id: string]
  | [kind: 'pause', t: number, cause: PauseCause]
  | [kind: 'resume' | 'gap' | 'alive', t: number];
