import { createStore } from 'zustand/vanilla';
import type { Notices } from '@/lib/system/notices';
import { createPacer } from '@/lib/system/pacer';
import { createQueue } from '@/lib/system/queue';
import { summarizeTrack } from '@/lib/trails/summary';
import type { Track } from '@/lib/trails/track';
import type { Trail, TrailFields } from '@/lib/trails/trail';
import { DEFAULT_TYPES } from '@/lib/types/itemType';
import { newId } from './fields';
import type { KeyValueStore } from './keyValueStore';
import { PagedTable, type Edits, type Row, type Table } from './pagedTable';
import { openPageStore } from './pageStore';
import { TABLES, type RowOf, type TableName } from './tables';
import { encodeTrack, readTrack, TRACK_PREFIX, trackKeys, type TrackRef } from './trackChunks';

export type Tables = { [Name in TableName]: Table<RowOf<Name>> };

export interface LibraryState extends Tables {
  /** False while the tile index, flags and trails are being read. The map does not wait. */
  ready: boolean;
}

interface TableDraft<T> {
  /** Sees the edits made so far in this change. */
  get(id: string): T | undefined;
  put(row: T): void;
  remove(id: string): void;
}

export type Draft = { [Name in TableName]: TableDraft<RowOf<Name>> } & {
  /** Stores a trail with new points. `trails.put` keeps the points that a trail has. */
  putTrail(fields: TrailFields, track: Track): Promise<Trail>;
};

const NAMES = Object.keys(TABLES) as TableName[];
const LARGE: TableName[] = ['tileIndex', 'flags', 'trails'];

function forEachTable<T>(make: (name: TableName) => T) {
  const made = {} as Record<TableName, T>;
  for (const name of NAMES) made[name] = make(name);
  return made;
}

/** The user's types, flags, trails and areas, and the tile index. */
export async function openLibrary(keyValue: KeyValueStore, notices: Notices) {
  const tables = forEachTable((name) => new PagedTable<Row>(TABLES[name]));
  const pages = await openPageStore(keyValue, tables);
  await Promise.all(NAMES.filter((name) => !LARGE.includes(name)).map(pages.load));

  const viewOf = (name: TableName) =>
    name === 'types'
      ? withDefaultTypes(tables.types.view(), tables.deletions.view())
      : tables[name].view();
  const state = createStore(() => ({ ready: false, ...forEachTable(viewOf) }) as LibraryState);

  function publish(names: Iterable<string>) {
    const changed: Record<string, unknown> = { ready: true };
    for (const name of names) changed[name] = viewOf(name as TableName);
    state.setState(changed);
  }

  const inTurn = createQueue();
  const loaded = inTurn(async () => {
    for (const name of LARGE) await pages.load(name);
    publish(LARGE);
    const damaged = pages.hasDamage();
    if (damaged) {
      notices.fail(
        "Couldn't read some saved items",
        'They were set aside, and the rest is intact.',
      );
    }
    const tracksInUse = state.getState().trails.all().flatMap(trackKeys);
    // Nothing depends on tidying, and the next start tries it again.
    await pages.tidy(TRACK_PREFIX, tracksInUse).catch(() => undefined);
    return { damaged };
  });
  void notices.attempt("Couldn't read your flags and trails", loaded);

  async function runChange<T>(edit: (draft: Draft) => T | Promise<T>): Promise<T> {
    await loaded;
    const before = state.getState();
    const edits = new Map<string, Edits<Row>>();
    const attachments: [string, string][] = [];
    const pace = createPacer();

    const draft = forEachTable((name): TableDraft<Row> => {
      const set = (id: string, row: Row | null) =>
        void edits.set(name, (edits.get(name) ?? new Map()).set(id, row));
      return {
        get(id) {
          const row = edits.get(name)?.get(id);
          return row === null ? undefined : (row ?? before[name].get(id));
        },
        put: (row) => set(row.id, tables[name].checked(row)),
        remove: (id) => set(id, null),
      };
    }) as Draft;
    draft.putTrail = async (fields, track) => {
      const trail = { ...fields, ...(await summarizeTrack(track, pace)), trackId: newId() };
      draft.trails.put(trail);
      attachments.push(...(await encodeTrack(trail, track, pace)));
      return trail;
    };

    const result = await edit(draft);
    await pages.commit(edits, attachments);
    if (edits.size > 0) publish(edits.keys());
    return result;
  }

  return {
    state,
    /** Resolves once everything has been read. */
    loaded,
    /**
     * Stores all of `edit` or none of it. Changes run one at a time, so `state` holds still while
     * `edit` runs, and shows the result only once it is safely stored.
     */
    change: <T>(edit: (draft: Draft) => T | Promise<T>) => inTurn(() => runChange(edit)),
    /** A removed trail's points stay until the next start, so putting it back undoes the removal. */
    track: (trail: TrackRef) => readTrack(keyValue, trail),
  };
}

export type Library = Awaited<ReturnType<typeof openLibrary>>;

/** A default type is stored only once it is edited, and is absent once it has a deletion marker. */
function withDefaultTypes(stored: Table<Row>, deletions: Table<Row>): Table<Row> {
  const defaults = DEFAULT_TYPES.filter(({ id }) => !deletions.get(id));
  const byId = new Map([...defaults, ...stored.all()].map((row) => [row.id, row]));
  const all = [...byId.values()];
  return { size: all.length, get: (id) => byId.get(id), all: () => all };
}
