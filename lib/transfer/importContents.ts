import { groupBy } from '@/lib/system/groupBy';
import { UNNAMED_TRAIL } from '@/lib/features/survey';
import { UNNAMED_FLAG, type Flag } from '@/lib/flags/flag';
import type { Contents, Described, FileTrail, FileWaypoint } from '@/lib/formats/contents';
import { boundsOf, type Bbox } from '@/lib/geo/bbox';
import { distanceM, type LatLon } from '@/lib/geo/sphere';
import { isInUs } from '@/lib/geo/usExtent';
import { newItem } from '@/lib/items/item';
import { cutName, edited, NAME_LIMIT, newId, NOTES_LIMIT, nowIso } from '@/lib/storage/fields';
import type { Draft, Library, Tables } from '@/lib/storage/library';
import { createPacer } from '@/lib/system/pacer';
import { fingerprintOf } from '@/lib/trails/summary';
import type { Trail } from '@/lib/trails/trail';
import { itemsOfKind, typeNamed } from '@/lib/types/editTypes';
import { currentTypeId, type ItemKind } from '@/lib/types/itemType';
import { toFeet } from '@/lib/units/format';
import { remark, type Choices, type Preview } from './preview';

const SAME_PLACE_M = 5;
const YEAR_9999_MS = 253_370_764_800_000;

/** A name too long to store is cut, and kept whole at the end of the notes. */
function fieldsOf({ name, notes }: Described, unnamed: string, typeId: string) {
  const short = cutName(name ?? unnamed);
  const whole = name && name !== short ? cutName(name, NOTES_LIMIT / 2) : '';
  const kept = [cutName(notes, NOTES_LIMIT - whole.length - 1), whole].filter(Boolean).join('\n');
  return { ...newItem(short, typeId), notes: kept, origin: 'import' as const };
}

type Seen = LatLon & Pick<Flag, 'name' | 'notes'>;

/** Those that are not within 5 m of a stored flag, or an earlier waypoint, of the same name. */
async function newWaypoints(waypoints: FileWaypoint[], stored: readonly Flag[]) {
  // Strips of latitude 11 m wide keep a file of ten thousand unnamed points quick.
  const keyOf = (name: string, lat: number, strip = 0) =>
    `${Math.floor(lat * 1e4) + strip} ${name}`;
  const seen = groupBy<Seen, string>(stored, (flag) => keyOf(flag.name, flag.lat));
  const fresh: FileWaypoint[] = [];
  const pace = createPacer();
  for (const waypoint of waypoints) {
    const whole = waypoint.name ?? UNNAMED_FLAG;
    const name = cutName(whole);
    const isSame = (other: Seen) =>
      distanceM(other, waypoint) <= SAME_PLACE_M &&
      (whole.length <= NAME_LIMIT ||
        `${other.notes}\n`.includes(`${cutName(whole, NOTES_LIMIT / 2)}\n`));
    if ([-1, 0, 1].some((strip) => seen.get(keyOf(name, waypoint.lat, strip))?.some(isSame)))
      continue;
    const key = keyOf(name, waypoint.lat);
    seen.set(key, [...(seen.get(key) ?? []), { ...waypoint, name, notes: whole }]);
    fresh.push(waypoint);
    await pace();
  }
  return fresh;
}

const bringsType = (tables: Tables, kind: ItemKind, { typeName, typeColour }: Described) =>
  typeName !== null &&
  (typeColour !== null || typeNamed(tables.types.all(), kind, typeName) !== undefined);

/** Finds the type that an item names, making it if the file gives its color. */
function typeFinder(tables: Tables, draft: Draft, choices: Choices) {
  const found = new Map<string, string>();

  function find(kind: ItemKind, name: string, colour: string | null) {
    const known = typeNamed(tables.types.all(), kind, name);
    if (!colour || known?.colour === colour) return known?.id ?? choices.typeIds[kind];
    // The sender's color is taken only where it changes nothing that this user chose or sees.
    const inUse =
      known &&
      (known.editedAt || itemsOfKind(tables, kind).some((item) => item.typeId === known.id));
    if (inUse) return known.id;
    const type = known
      ? edited(known, { colour })
      : { id: newId(), kind, name, colour, editedAt: null };
    draft.types.put(type);
    return type.id;
  }

  return (kind: ItemKind, { typeName, typeColour }: Described) => {
    const key = `${kind} ${typeName}`;
    const id =
      found.get(key) ??
      (typeName ? find(kind, cutName(typeName), typeColour) : choices.typeIds[kind]);
    found.set(key, id);
    return id;
  };
}

export async function previewContents(library: Library, contents: Contents): Promise<Preview> {
  await library.loaded;
  const stored = library.state.getState();
  const waypoints = await newWaypoints(contents.waypoints, stored.flags.all());
  const byShape = groupBy(stored.trails.all(), (trail) => trail.fingerprint);
  const pace = createPacer();
  const trails: FileTrail[] = [];
  for (const trail of contents.trails) {
    // One that the user has edited may have been renamed since it came from this file.
    const isSame = ({ name, editedAt }: Trail) =>
      editedAt || name === cutName(trail.name ?? UNNAMED_TRAIL);
    if (!byShape.get(fingerprintOf(trail.track))?.some(isSame)) trails.push(trail);
    await pace();
  }
  const outside = [...waypoints, ...trails.map(({ track }) => track.points[0])].filter(
    (at) => !isInUs(at),
  );
  const untyped = {
    flag: waypoints.some((waypoint) => !waypoint.geocache && !bringsType(stored, 'flag', waypoint)),
    trail: trails.some((trail) => !bringsType(stored, 'trail', trail)),
  };

  return {
    counts: { areas: 0, flags: waypoints.length, trails: trails.length },
    remarks: [
      ...remark(contents.waypoints.length - waypoints.length, 'duplicate flag', 'skipped'),
      ...remark(contents.trails.length - trails.length, 'duplicate trail', 'skipped'),
      ...remark(contents.unusablePoints, 'point', 'without a usable position left out'),
      ...remark(contents.unusableValues, 'unreadable elevation or time value', 'left out'),
      ...remark(outside.length, 'item', 'outside the US: kept, but off the map'),
    ],
    needsType: (['flag', 'trail'] as const).filter((kind) => untyped[kind]),
    conflicts: 0,
    changesAnything: waypoints.length + trails.length > 0,

    apply: (choices, progress) =>
      library.change(async (draft) => {
        const tables = library.state.getState();
        const typeIdOf = typeFinder(tables, draft, choices);
        const geocacheId = currentTypeId(tables, 'flag', 'flag-geocache');
        const places: Bbox[] = [];
        const added = (bbox: Bbox) =>
          progress(places.push(bbox) / (waypoints.length + trails.length));
        const dated = (t: number | null) =>
          t && t > 0 && t < YEAR_9999_MS ? new Date(t).toISOString() : nowIso();

        for (const waypoint of waypoints) {
          const { lat, lon, eleM, t, geocache } = waypoint;
          const fields = fieldsOf(
            waypoint,
            UNNAMED_FLAG,
            geocache ? geocacheId : typeIdOf('flag', waypoint),
          );
          draft.flags.put({ ...fields, lat, lon, elevationFt: toFeet(eleM), createdAt: dated(t) });
          added(boundsOf([waypoint]));
          await pace();
        }
        for (const trail of trails) {
          const fields = fieldsOf(trail, UNNAMED_TRAIL, typeIdOf('trail', trail));
          const createdAt = dated(trail.track.points[0].t);
          added(
            (
              await draft.putTrail(
                { ...fields, createdAt, survey: null, timing: null },
                trail.track,
              )
            ).bbox,
          );
        }
        return places;
      }),
  };
}
