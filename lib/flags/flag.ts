import { z } from 'zod';
import { itemSchema } from '@/lib/items/item';
import { latField, lonField } from '@/lib/storage/fields';

export const UNNAMED_FLAG = 'Unnamed flag';

export const flagSchema = itemSchema.extend({
  lat: latField,
  lon: lonField,
  elevationFt: z.number().nullable(),
  origin: z.enum(['user', 'download', 'import']),
});

export type Flag = z.infer<typeof flagSchema>;

/** The number in a name that the app gave, such as "Flag 12"; 0 for any other name. */
export const givenNumber = ({ name }: Flag) =>
  name.startsWith('Flag ') ? Number(/^Flag (\d{1,9})$/.exec(name)?.[1] ?? 0) : 0;

export const nextFlagName = (flags: readonly Flag[]) =>
  `Flag ${flags.reduce((most, flag) => Math.max(most, givenNumber(flag)), 0) + 1}`;
