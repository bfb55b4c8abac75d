import { z } from 'zod';
import { areaSchema, groundSchema } from '@/lib/areas/area';
import { flagSchema } from '@/lib/flags/flag';
import { indexBlockSchema } from '@/lib/tiles/indexBlock';
import { trailSchema } from '@/lib/trails/trail';
import { itemTypeSchema } from '@/lib/types/itemType';
import { idField, timeField } from './fields';

/** Left when the user deletes a downloaded flag, a downloaded segment or a default type. */
const deletionSchema = z.object({
  id: idField,
  deletedAt: timeField,
  /** The type that took in a deleted type's members. */
  movedTo: idField.optional(),
});

export const TABLES = {
  types: { schema: itemTypeSchema, rowsPerPage: 64 },
  areas: { schema: areaSchema, rowsPerPage: 4 },
  tileIndex: { schema: indexBlockSchema, rowsPerPage: 8 },
  /** Ground whose tile files are being added or removed, and so may disagree with the index. */
  unsettled: { schema: groundSchema, rowsPerPage: 4 },
  deletions: { schema: deletionSchema, rowsPerPage: 256 },
  flags: { schema: flagSchema, rowsPerPage: 24 },
  trails: { schema: trailSchema, rowsPerPage: 16 },
};

export type TableName = keyof typeof TABLES;
export type RowOf<Name extends TableName> = z.infer<(typeof TABLES)[Name]['schema']>;
