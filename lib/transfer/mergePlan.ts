import crc32 from 'crc-32';
import { segmentOwners } from '@/lib/features/mergeSegments';
import type { Tables } from '@/lib/storage/library';
import { createPacer } from '@/lib/system/pacer';
import type { BundledTrail, BundleRecords } from './bundleFormat';

interface Mergeable {
  id: string;
  editedAt: string | null;
}

/** What a user can change of a type, a flag or a trail. Two records that agree on it are the same. */
const CONTENT = ['name', 'colour', 'typeId', 'notes', 'lat', 'lon', 'elevationFt', 'fingerprint'];
const contentOf = (record: Mergeable) => JSON.stringify(record, CONTENT);

/** The same for the same edit, so that importing a bundle again finds the copy that it made. */
export const copyIdOf = (record: Mergeable) =>
  `${record.id.slice(0, 180)}~${(crc32.str(contentOf(record)) >>> 0).toString(36)}`;

export interface Plan<T> {
  /** New to this phone, or edited only on the other. */
  take: T[];
  /** Edited differently on both. */
  conflicts: { record: T; isNewer: boolean }[];
}

async function planFor<T extends Mergeable>(
  incoming: readonly T[],
  stored: { get(id: string): Mergeable | undefined },
  staysAway: (record: T) => boolean,
): Promise<Plan<T>> {
  const plan: Plan<T> = { take: [], conflicts: [] };
  const pace = createPacer();
  for (const record of incoming) {
    const here = stored.get(record.id);
    if (!here) {
      if (record.editedAt || !staysAway(record)) plan.take.push(record);
    } else if (record.editedAt && contentOf(record) !== contentOf(here)) {
      if (!here.editedAt) plan.take.push(record);
      else if (!stored.get(copyIdOf(record))) {
        plan.conflicts.push({
          record,
          isNewer: Date.parse(record.editedAt) > Date.parse(here.editedAt),
        });
      }
    }
    if (record.editedAt) await pace();
  }
  return plan;
}

/** An unedited downloaded trail is known by its segments, however each phone has joined them. */
const isSurveyed = (trail: BundledTrail) => trail.survey !== null && !trail.editedAt;

/** What merging a bundle by id would change. An unedited record never replaces any other. */
export async function planMerge(tables: Tables, bundle: BundleRecords) {
  const deleted = ({ id }: { id: string }) => tables.deletions.get(id) !== undefined;
  const owners = segmentOwners(tables.trails.all());
  const flags = await planFor(bundle.flags, tables.flags, deleted);
  const trails = await planFor(
    bundle.trails.filter((trail) => !isSurveyed(trail)),
    tables.trails,
    deleted,
  );
  const surveyed = bundle.trails
    .filter(isSurveyed)
    .filter(({ survey }) => survey?.some((piece) => !owners.has(piece.id) && !deleted(piece)));
  const sameKind = bundle.types.filter(
    ({ id, kind }) => (tables.types.get(id)?.kind ?? kind) === kind,
  );
  return { types: await planFor(sameKind, tables.types, deleted), flags, trails, surveyed };
}
