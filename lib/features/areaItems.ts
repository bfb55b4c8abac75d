import type { Ground, MapArea } from '@/lib/areas/area';
import { covers, queryBoxes } from '@/lib/areas/ground';
import type { Core } from '@/lib/core';
import type { Heights } from '@/lib/elevation/grids';
import { encloses, overlaps, type Bbox } from '@/lib/geo/bbox';
import { samplesAlong } from '@/lib/geo/samples';
import { toLatLon, type LatLon } from '@/lib/geo/sphere';
import { newItem } from '@/lib/items/item';
import { cutName } from '@/lib/storage/fields';
import type { Draft, Library } from '@/lib/storage/library';
import { stopIfCanceled } from '@/lib/system/attempts';
import { createPacer } from '@/lib/system/pacer';
import { segmentsOf } from '@/lib/trails/track';
import type { Trail } from '@/lib/trails/trail';
import { currentTypeId } from '@/lib/types/itemType';
import { toFeet } from '@/lib/units/format';
import { mergeSegments, segmentOwners } from './mergeSegments';

/** Everything in the area's query boxes, once each. */
async function gather<T extends { id: string }>(area: MapArea, ask: (box: Bbox) => Promise<T[]>) {
  const found = new Map<string, T>();
  for (const box of queryBoxes(area)) {
    for (const each of await ask(box)) if (!found.has(each.id)) found.set(each.id, each);
  }
  return [...found.values()];
}

const crosses = (ground: Ground, lines: LatLon[][]) =>
  lines.some((line) => line.some((point) => covers(ground, point))) ||
  samplesAlong(lines, 100).some((point) => covers(ground, point));

export async function coversTrail(library: Library, ground: Ground, trail: Trail) {
  if (!overlaps(ground.bbox, trail.bbox)) return false;
  if (!ground.strip && encloses(ground.bbox, trail.bbox)) return true;
  return crosses(ground, segmentsOf(await library.track(trail)));
}

/** Resolves to how many flags the area has. Those the phone has, or has deleted, are left alone. */
export async function fetchAreaFlags(
  core: Core,
  grids: Heights,
  area: MapArea,
  signal: AbortSignal,
) {
  const found = await gather(area, (box) => core.services.features.landmarks(box, signal));
  // In rows from north to south, so that each piece of the elevation grid is read once.
  const landmarks = found.filter((place) => covers(area, place)).sort((a, b) => b.lat - a.lat);
  const heights = await grids.heightsAt(landmarks);
  stopIfCanceled(signal);

  return core.library.change(async (draft) => {
    const tables = core.library.state.getState();
    const pace = createPacer();
    for (const [at, { id, name, kind, typeId, lat, lon }] of landmarks.entries()) {
      if (draft.flags.get(id) || draft.deletions.get(id)) continue;
      draft.flags.put({
        ...newItem(cutName(name), currentTypeId(tables, 'flag', typeId)),
        id,
        lat,
        lon,
        elevationFt: toFeet(heights[at]),
        notes: cutName(name) === name ? kind : `${kind}\n${name}`,
        origin: 'download',
        areaId: area.id,
      });
      await pace();
    }
    return landmarks.filter(({ id }) => draft.flags.get(id)).length;
  });
}

/** Resolves to how many trails the area has. */
export async function fetchAreaTrails(
  { library, services }: Core,
  area: MapArea,
  signal: AbortSignal,
) {
  const found = await gather(area, (box) => services.features.trailSegments(box, signal));
  const arrivals = found
    .filter(({ paths }) =>
      crosses(
        area,
        paths.map((path) => path.map(toLatLon)),
      ),
    )
    .map((segment) => ({ ...segment, areaId: area.id }));
  stopIfCanceled(signal);

  await library.change((draft) => mergeSegments(library, draft, arrivals));
  const owners = segmentOwners(library.state.getState().trails.all());
  return new Set(arrivals.flatMap(({ id }) => owners.get(id) ?? [])).size;
}

/** As an area is deleted: its flags and trails go, unless edited or still in another area. */
export async function releaseAreaItems(library: Library, draft: Draft, area: MapArea) {
  const { areas, flags, trails } = library.state.getState();
  const others = areas.all().filter((other) => other.id !== area.id);
  const pace = createPacer();

  for (const flag of flags.all().filter(({ areaId }) => areaId === area.id)) {
    const heir = others.find((other) => covers(other, flag));
    if (heir || flag.editedAt) draft.flags.put({ ...flag, areaId: heir?.id ?? null });
    else draft.flags.remove(flag.id);
    await pace();
  }

  for (const trail of trails.all().filter(({ areaId }) => areaId === area.id)) {
    let heir: MapArea | undefined;
    for (const other of others)
      if (!heir && (await coversTrail(library, other, trail))) heir = other;
    if (heir || trail.editedAt) draft.trails.put({ ...trail, areaId: heir?.id ?? null });
    else draft.trails.remove(trail.id);
    await pace();
  }
}
