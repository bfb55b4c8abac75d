import { createPacer } from '@/lib/system/pacer';
import type { KeyValueStore } from './keyValueStore';
import type { Edits, PagedTable, Rewrite, Row } from './pagedTable';
import { PAGE_PREFIX, pageKey, readRoot, writeRoot } from './root';

type Entry = [key: string, value: string];

interface Change extends Rewrite<Row> {
  name: string;
  edits: Edits<Row>;
}

/** How many values go to or from the phone's store in one call. */
const BATCH = 24;

/** Keeps tables in the key-value store so that a kill leaves the old state or the new. */
export async function openPageStore(store: KeyValueStore, tables: Record<string, PagedTable<Row>>) {
  let { root, stored: rootStored } = await readRoot(store);

  async function writeAll(entries: Entry[]) {
    for (let start = 0; start < entries.length; start += BATCH) {
      await store.set(entries.slice(start, start + BATCH));
    }
  }

  /** Writes new pages beside the old ones, then the root that switches to them. */
  async function replacePages(changes: Change[], alsoSetAside: string[] = []) {
    // Pages found without a root count as part of the store, so a root has to come first.
    if (!rootStored) await writeRoot(store, root);
    rootStored = true;

    const next = {
      ...root,
      pages: { ...root.pages },
      setAside: root.setAside.concat(alsoSetAside),
    };
    const entries: Entry[] = [];
    const replaced: string[] = [];
    const numbered = changes.map(({ name, old, fresh }) => {
      const numbers = fresh.map(() => next.nextPage++);
      fresh.forEach(({ value }, index) => entries.push([pageKey(name, numbers[index]), value]));
      for (const page of old) {
        (page.damaged ? next.setAside : replaced).push(pageKey(name, page.number));
      }
      const gone = new Set(old.map((page) => page.number));
      next.pages[name] = (root.pages[name] ?? []).filter((n) => !gone.has(n)).concat(numbers);
      return numbers;
    });

    try {
      await writeAll(entries);
      await writeRoot(store, next);
    } catch (error) {
      await discard(entries.map(([key]) => key));
      throw error;
    }
    root = next;
    await discard(replaced);
    changes.forEach((change, at) => tables[change.name].apply(change.edits, change, numbered[at]));
  }

  /** What fails to go now is swept at the next start. */
  async function discard(keys: string[]) {
    if (keys.length > 0) await store.remove(keys).catch(() => undefined);
  }

  return {
    async load(name: string) {
      const numbers = root.pages[name] ?? [];
      const pace = createPacer();
      for (let start = 0; start < numbers.length; start += BATCH) {
        const batch = numbers.slice(start, start + BATCH);
        const values = await store.get(batch.map((number) => pageKey(name, number)));
        for (const [index, number] of batch.entries()) {
          tables[name].load(number, values[index]);
          await pace();
        }
      }
    },

    /** Stores edits as one change. `attachments` are values that only the edited rows name. */
    async commit(editsByTable: Map<string, Edits<Row>>, attachments: Entry[]) {
      const pace = createPacer();
      const changes: Change[] = [];
      for (const [name, edits] of editsByTable) {
        const { old, fresh } = await tables[name].rewrite(edits, pace);
        if (old.length + fresh.length > 0) changes.push({ name, edits, old, fresh });
      }
      if (changes.length === 0) return;

      const [{ name, edits, old, fresh }] = changes;
      const onePage = changes.length === 1 && old.length === 1 && fresh.length === 1;
      try {
        if (attachments.length > 0) await writeAll(attachments);
        if (!onePage || old[0].damaged) return await replacePages(changes);
        await store.set([[pageKey(name, old[0].number), fresh[0].value]]);
        tables[name].applyInPlace(edits, old[0], fresh[0].rows);
      } catch (error) {
        await discard(attachments.map(([key]) => key));
        throw error;
      }
    },

    hasDamage: () => Object.values(tables).some((table) => table.salvage().old.length > 0),

    /**
     * Once every table is loaded: removes the pages and attachments that nothing names. Where a
     * page is damaged they are set aside with it instead, since its lost rows may name them.
     */
    async tidy(attachmentPrefix: string, attachmentsInUse: string[]) {
      const pages = Object.entries(root.pages).flatMap(([name, numbers]) =>
        numbers.map((number) => pageKey(name, number)),
      );
      const kept = new Set(pages.concat(attachmentsInUse, root.setAside));
      const unnamed = (await store.keys()).filter((key) => !kept.has(key));
      const attachments = unnamed.filter((key) => key.startsWith(attachmentPrefix));
      await discard(unnamed.filter((key) => key.startsWith(PAGE_PREFIX)));

      const repairs = Object.entries(tables)
        .map(([name, table]): Change => ({ name, edits: new Map(), ...table.salvage() }))
        .filter(({ old }) => old.length > 0);
      await (repairs.length > 0 ? replacePages(repairs, attachments) : discard(attachments));
    },
  };
}
