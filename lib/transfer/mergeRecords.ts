import { mergeSegments, type Arrival } from '@/lib/features/mergeSegments';
import { segmentsIn } from '@/lib/features/survey';
import { boundsOf, type Bbox } from '@/lib/geo/bbox';
import type { Item } from '@/lib/items/item';
import { cutName, NAME_LIMIT } from '@/lib/storage/fields';
import type { Draft, Library } from '@/lib/storage/library';
import { createPacer } from '@/lib/system/pacer';
import { currentTypeId, type ItemKind } from '@/lib/types/itemType';
import { copyIdOf, planMerge, type Plan } from './mergePlan';
import type { Choices } from './preview';
import type { Bundle } from './readBundle';

const COPY_MARK = ' (imported)';

/** Each record to store, with the id and name that it gets. */
function resolved<T extends Pick<Item, 'id' | 'name' | 'editedAt'>>(
  { take, conflicts }: Plan<T>,
  choices: Choices,
) {
  const asItIs = (record: T) => ({ record, id: record.id, name: record.name });
  const asCopy = (record: T) => ({
    record,
    id: copyIdOf(record),
    name: cutName(record.name, NAME_LIMIT - COPY_MARK.length) + COPY_MARK,
  });
  const chosen = conflicts.flatMap(({ record, isNewer }) =>
    choices.conflicts === 'both' ? asCopy(record) : isNewer ? asItIs(record) : [],
  );
  return [...take.map(asItIs), ...chosen];
}

/** Merges a bundle's types, flags and trails, and resolves to where the new ones are. */
export async function mergeRecords(
  library: Library,
  draft: Draft,
  bundle: Bundle,
  choices: Choices,
  step: () => void,
) {
  const tables = library.state.getState();
  const plan = await planMerge(tables, bundle);
  const places: Bbox[] = [];
  const pace = createPacer();

  /** An item can name a type or an area that this phone does not have. */
  const links = (kind: ItemKind, { typeId, areaId }: Item) => ({
    typeId: draft.types.get(typeId)?.kind === kind ? typeId : currentTypeId(tables, kind, typeId),
    areaId: areaId && (draft.areas.get(areaId) ?? bundle.areas[0] ?? { id: null }).id,
  });

  for (const { record, ...naming } of resolved(plan.types, choices))
    draft.types.put({ ...record, ...naming });

  for (const { record, ...naming } of resolved(plan.flags, choices)) {
    draft.flags.put({ ...record, ...naming, ...links('flag', record) });
    places.push(boundsOf([record]));
    await pace();
  }

  const yielded = new Set<string>();
  const arrivals: Arrival[] = [];
  for (const { record, ...naming } of resolved(plan.trails, choices)) {
    // A downloaded trail that this one replaces may have grown beyond it, and keeps those parts.
    const replaced = draft.trails.get(naming.id);
    if (replaced?.survey) {
      const segments = segmentsIn(replaced.name, replaced.survey, await library.track(replaced));
      arrivals.push(...segments.map((segment) => ({ ...segment, areaId: replaced.areaId })));
    }
    for (const piece of record.survey ?? []) yielded.add(piece.id);
    const fields = { ...record, ...naming, ...links('trail', record) };
    places.push((await draft.putTrail(fields, await bundle.trackOf(record))).bbox);
    step();
  }

  for (const trail of plan.surveyed) {
    const { areaId } = links('trail', trail);
    const segments = segmentsIn(trail.name, trail.survey ?? [], await bundle.trackOf(trail));
    arrivals.push(...segments.map((segment) => ({ ...segment, areaId })));
    step();
  }
  await mergeSegments(library, draft, arrivals, yielded);
  return places;
}
