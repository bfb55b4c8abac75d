import { z } from 'zod';

export const NAME_LIMIT = 80;
export const NOTES_LIMIT = 50_000;

export const idField = z.string().min(1).max(200);
export const nameField = z
  .string()
  .min(1, 'Enter a name')
  .max(NAME_LIMIT, `Use ${NAME_LIMIT} characters or fewer`);
export const notesField = z.string().max(NOTES_LIMIT, 'Use 50,000 characters or fewer');
export const latField = z.number().min(-90).max(90);
export const lonField = z.number().min(-180).max(180);
export const bboxField = z.tuple([lonField, latField, lonField, latField]);
export const timeField = z.iso.datetime();

export const nameProblem = (name: string) =>
  nameField.safeParse(name.trim()).error?.issues[0].message;

const randomPart = () => Math.random().toString(36).slice(2, 9);

/** Unique across phones, since bundles merge by id. It is not a secret. */
export const newId = () => Date.now().toString(36) + randomPart() + randomPart();

export const nowIso = () => new Date().toISOString();

/** A record as it is after an edit by the user. */
export const edited = <T extends { editedAt: string | null }>(
  record: T,
  changes: Partial<NoInfer<T>> = {},
): T => ({ ...record, ...changes, editedAt: nowIso() });

/** Cuts text to the length of a name, never through the middle of an emoji. */
export const cutName = (text: string, limit = NAME_LIMIT) =>
  text.length <= limit ? text : text.slice(0, limit).replace(/[\uD800-\uDBFF]$/, '');
