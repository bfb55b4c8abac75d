import { boundsOf, overlaps, padded, unionOf } from '@/lib/geo/bbox';
import { toLatLon } from '@/lib/geo/sphere';
import { newItem } from '@/lib/items/item';
import { cutName } from '@/lib/storage/fields';
import type { Draft, Library } from '@/lib/storage/library';
import type { Trail } from '@/lib/trails/trail';
import { currentTypeId } from '@/lib/types/itemType';
import type { TrailSegment } from './featureService';
import { nameKey } from './groupSegments';
import { joinSegments } from './joinSegments';
import { segmentsIn, UNNAMED_TRAIL } from './survey';

/** A segment, with the area that brings it. */
export type Arrival = TrailSegment & { areaId: string | null };

const idsOf = (trail: Pick<Trail, 'survey'>) => (trail.survey ?? []).map((piece) => piece.id);

/** The trail that holds each downloaded segment. */
export function segmentOwners(trails: readonly Trail[]) {
  const owners = new Map<string, Trail>();
  for (const trail of trails) for (const id of idsOf(trail)) owners.set(id, trail);
  return owners;
}

/**
 * Adds the segments that the phone neither has nor has deleted, extending the unedited trails
 * that they touch. Segments in `yielded` are taken out of the unedited trails that hold them,
 * because an edited trail that holds them is arriving in the same change.
 */
export async function mergeSegments(
  library: Library,
  draft: Draft,
  arrivals: readonly Arrival[],
  yielded: ReadonlySet<string> = new Set(),
) {
  const tables = library.state.getState();
  const standing = tables.trails
    .all()
    .filter((trail) => trail.survey && draft.trails.get(trail.id) === trail);
  const owners = segmentOwners(standing);
  const fresh = new Map<string, Arrival>();
  for (const arrival of arrivals) {
    if (!owners.has(arrival.id) && !draft.deletions.get(arrival.id)) fresh.set(arrival.id, arrival);
  }

  const segments: TrailSegment[] = [...fresh.values()];
  const names = new Set(segments.map(({ name }) => nameKey(name ?? UNNAMED_TRAIL)));
  const reach = padded(
    unionOf(segments.map(({ paths }) => boundsOf(paths.flat().map(toLatLon)))),
    10,
  );
  const reopened = standing
    .filter((trail) => !trail.editedAt)
    .filter(
      (trail) =>
        (overlaps(trail.bbox, reach) && names.has(nameKey(trail.name))) ||
        (yielded.size > 0 && idsOf(trail).some((id) => yielded.has(id))),
    );
  for (const trail of reopened) {
    segments.push(...segmentsIn(trail.name, trail.survey ?? [], await library.track(trail)));
  }

  const replaced = new Set(reopened);
  for (const { name, typeId, survey, track } of await joinSegments(
    segments.filter(({ id }) => !yielded.has(id)),
  )) {
    const ids = idsOf({ survey });
    // A trail is named after one of its segments, and keeps its id as it grows.
    const earlier = ids
      .map((id) => tables.trails.get(trailIdFor(id)))
      .find((t) => t && replaced.has(t));
    if (earlier) replaced.delete(earlier);
    const unchanged =
      earlier?.survey?.length === ids.length && ids.every((id) => owners.get(id) === earlier);
    if (unchanged) continue;

    const fields = newItem(cutName(name ?? UNNAMED_TRAIL), currentTypeId(tables, 'trail', typeId));
    const { areaId } = earlier ?? fresh.get(ids[0]) ?? owners.get(ids[0]) ?? fields;
    const id = earlier?.id ?? trailIdFor([...ids].sort()[0]);
    const { createdAt } = earlier ?? fields;
    await draft.putTrail(
      { ...fields, id, areaId, createdAt, origin: 'download', survey, timing: null },
      track,
    );
  }
  for (const trail of replaced) draft.trails.remove(trail.id);
}

const trailIdFor = (segmentId: string) => `trail-${segmentId}`;
