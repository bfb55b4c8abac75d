import { z } from 'zod';
import { idField, nameField, newId, notesField, nowIso, timeField } from '@/lib/storage/fields';

/** What flags and trails have in common. */
export const itemSchema = z.object({
  id: idField,
  name: nameField,
  typeId: idField,
  notes: notesField,
  areaId: idField.nullable(),
  createdAt: timeField,
  /** Null until the user edits it. */
  editedAt: timeField.nullable(),
});

export type Item = z.infer<typeof itemSchema> & { origin: string };

export const newItem = (name: string, typeId: string): z.infer<typeof itemSchema> => ({
  id: newId(),
  name,
  typeId,
  notes: '',
  areaId: null,
  createdAt: nowIso(),
  editedAt: null,
});
