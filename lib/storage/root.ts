import { z } from 'zod';
import type { KeyValueStore } from './keyValueStore';
import { parseStored, storable } from './values';

const ROOT_KEY = 'hachure/root';
export const PAGE_PREFIX = 'hachure/page/';

export const pageKey = (table: string, number: number) => `${PAGE_PREFIX}${table}/${number}`;

const rootSchema = z.object({
  /** The pages of each table. A page that is not listed is not part of the store. */
  pages: z.record(z.string(), z.array(z.int())),
  nextPage: z.int(),
  /** Keys that hold what could not be read. They are never written or removed. */
  setAside: z.array(z.string()),
});

export type Root = z.infer<typeof rootSchema>;

export const writeRoot = (store: KeyValueStore, root: Root) =>
  store.set([[ROOT_KEY, storable(JSON.stringify(root))]]);

/** A root that is lost or unreadable is rebuilt from the pages that exist, newest first. */
export async function readRoot(store: KeyValueStore): Promise<{ root: Root; stored: boolean }> {
  const [text] = await store.get([ROOT_KEY]);
  const stored = parseStored(text, rootSchema);
  if (stored) return { root: stored, stored: true };

  const root: Root = { pages: {}, nextPage: 0, setAside: [] };
  for (const key of await store.keys()) {
    if (!key.startsWith(PAGE_PREFIX)) continue;
    const [table, number] = key.slice(PAGE_PREFIX.length).split('/');
    (root.pages[table] ??= []).push(Number(number));
    root.nextPage = Math.max(root.nextPage, Number(number) + 1);
  }
  for (const numbers of Object.values(root.pages)) numbers.sort((a, b) => b - a);
  return { root, stored: false };
}
