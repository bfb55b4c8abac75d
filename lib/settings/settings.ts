import { z } from 'zod';
import { MAP_SOURCES } from '@/lib/tiles/mapSource';

export const settingsSchema = z.object({
  units: z.enum(['imperial', 'metric']).default('imperial'),
  coordFormat: z.enum(['dd', 'ddm', 'dms', 'utm', 'usng']).default('dd'),
  backgroundGps: z.boolean().default(true),
  defaultSource: z.enum(MAP_SOURCES).default('topo'),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  downloadedOnly: z.boolean().default(false),
  hiddenTypeIds: z.array(z.string()).default([]),
  showAreaOutlines: z.boolean().default(true),
  showUtmGrid: z.boolean().default(false),
  answeredHints: z.array(z.string()).default([]),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];
export type CoordFormat = Settings['coordFormat'];
