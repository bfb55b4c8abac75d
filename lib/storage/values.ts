import type { z } from 'zod';

/** At three bytes a character, 512 KB: well inside what Android can read back. */
const MAX_CHARS = 174_000;

/** iOS keeps shorter values together in one file, which it rewrites whole at each write. */
const MIN_CHARS = 1025;

/** JSON as it goes into the key-value store. */
export function storable(json: string): string {
  if (json.length > MAX_CHARS) throw new Error('It is too large to store');
  return json.padEnd(MIN_CHARS);
}

/** Undefined when the text is absent, is not JSON, or has another shape. */
export function parseStored<T>(text: string | null, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
