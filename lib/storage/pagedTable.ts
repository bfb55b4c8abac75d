import { z } from 'zod';
import type { Pace } from '@/lib/system/pacer';
import { parseStored, storable } from './values';

export interface Row {
  id: string;
}

interface TableSpec<T extends Row> {
  schema: z.ZodType<T>;
  rowsPerPage: number;
}

/** A collection to read. Each change makes a new one, so identity tells whether it changed. */
export interface Table<T> {
  size: number;
  get(id: string): T | undefined;
  all(): readonly T[];
}

/** The new row for each id, or null to remove it. */
export type Edits<T> = Map<string, T | null>;

export interface Page<T> {
  number: number;
  rows: T[];
  /** Part of the stored value could not be read, so it is never overwritten or removed. */
  damaged: boolean;
}

interface PageDraft<T> {
  rows: T[];
  value: string;
}

export interface Rewrite<T> {
  old: Page<T>[];
  fresh: PageDraft<T>[];
}

const PAGE_CHARS = 64_000;
const anyRows = z.array(z.unknown());

/** The rows of one collection in memory, and which page holds each. It does no I/O. */
export class PagedTable<T extends Row> {
  readonly pages = new Set<Page<T>>();
  private readonly rows = new Map<string, T>();
  private readonly pageOf = new Map<string, Page<T>>();
  /** Where new rows go. */
  private roomy: Page<T> | undefined;

  constructor(private readonly spec: TableSpec<T>) {}

  /** Takes in a stored page, with as many of its rows as can be read. */
  load(number: number, text: string | null): Page<T> {
    const stored = parseStored(text, anyRows);
    const page: Page<T> = { number, rows: [], damaged: !stored };
    for (const candidate of stored ?? []) {
      const { data: row } = this.spec.schema.safeParse(candidate);
      if (row && !this.rows.has(row.id)) page.rows.push(row);
      else page.damaged = true;
    }
    this.add(page);
    return page;
  }

  /** A row as it will read back. Storing one that would not is refused. */
  checked(row: T): T {
    const { data, error } = this.spec.schema.safeParse(row);
    if (!error) return data;
    throw new Error(`Its ${error.issues[0].path.join(' ')} is not valid`, { cause: error });
  }

  /** The pages that `edits` touch, and those that take their place. */
  async rewrite(edits: Edits<T>, pace: Pace): Promise<Rewrite<T>> {
    const old = new Set<Page<T>>();
    const added: T[] = [];
    edits.forEach((row, id) => {
      const page = this.pageOf.get(id);
      if (page) old.add(page);
      else if (row) added.push(row);
    });
    if (added.length > 0 && this.roomy) old.add(this.roomy);

    const kept: T[] = [];
    for (const page of old) {
      for (const row of page.rows) {
        const next = edits.get(row.id);
        if (next !== null) kept.push(next ?? row);
      }
    }
    const rows = kept.concat(added);
    const fresh: PageDraft<T>[] = [];
    for (let start = 0; start < rows.length; start += this.spec.rowsPerPage) {
      if (start > 0) await pace();
      fresh.push(...paginate(rows.slice(start, start + this.spec.rowsPerPage)));
    }
    return { old: [...old], fresh };
  }

  /** Moves the readable rows of damaged pages to sound ones. */
  salvage(): Rewrite<T> {
    const old = [...this.pages].filter((page) => page.damaged);
    return { old, fresh: old.flatMap((page) => paginate(page.rows)) };
  }

  /** Makes memory agree with a rewrite that has been stored under these page numbers. */
  apply(edits: Edits<T>, { old, fresh }: Rewrite<T>, numbers: number[]) {
    for (const page of old) {
      this.pages.delete(page);
      if (page === this.roomy) this.roomy = undefined;
    }
    fresh.forEach(({ rows }, index) => this.add({ number: numbers[index], rows, damaged: false }));
    edits.forEach((row, id) => row ?? this.forget(id));
  }

  /** The same for one page that was overwritten where it stood. */
  applyInPlace(edits: Edits<T>, page: Page<T>, rows: T[]) {
    page.rows = rows;
    edits.forEach((row, id) => (row ? this.place(row, page) : this.forget(id)));
    this.noteRoom(page);
  }

  view(): Table<T> {
    const { rows } = this;
    let all: T[] | undefined;
    return { size: rows.size, get: (id) => rows.get(id), all: () => (all ??= [...rows.values()]) };
  }

  private add(page: Page<T>) {
    this.pages.add(page);
    for (const row of page.rows) this.place(row, page);
    this.noteRoom(page);
  }

  private noteRoom(page: Page<T>) {
    if (page.rows.length < this.spec.rowsPerPage) this.roomy = page;
    else if (page === this.roomy) this.roomy = undefined;
  }

  private place(row: T, page: Page<T>) {
    this.rows.set(row.id, row);
    this.pageOf.set(row.id, page);
  }

  private forget(id: string) {
    this.rows.delete(id);
    this.pageOf.delete(id);
  }
}

function paginate<T>(rows: T[]): PageDraft<T>[] {
  if (rows.length === 0) return [];
  const json = JSON.stringify(rows);
  if (json.length <= PAGE_CHARS || rows.length === 1) return [{ rows, value: storable(json) }];
  const half = rows.length >> 1;
  return [...paginate(rows.slice(0, half)), ...paginate(rows.slice(half))];
}
