import type { Flag } from '@/lib/flags/flag';
import { nearestIn } from '@/lib/geo/bbox';
import { RADIANS, wrap180, type LatLon } from '@/lib/geo/sphere';
import { folded } from '@/lib/search/query';
import { nearestOnSketch } from '@/lib/trails/sketch';
import type { Trail } from '@/lib/trails/trail';

export type Listed = Flag | Trail;
export type Order = 'distance' | 'name' | 'date';
export type Owner = 'all' | 'mine' | 'downloaded';

export interface Filter {
  text: string;
  typeId: string | null;
  owner: Owner;
}

export const isTrail = (item: Listed): item is Trail => 'trackId' in item;
export const kindOf = (item: Listed) => (isTrail(item) ? 'trail' : 'flag');

/** A flag, or about the nearest point of a trail. */
export function placeOf(item: Listed, from: LatLon): LatLon {
  if (!isTrail(item)) return item;
  const corner = nearestIn(item.bbox, from);
  const size = item.bbox[2] - item.bbox[0] + item.bbox[3] - item.bbox[1];
  const far = Math.abs(corner.lat - from.lat) + Math.abs(corner.lon - from.lon) > 10 * size;
  return far ? corner : nearestOnSketch(item.sketch, from);
}

/** The first line of the notes: a geocache's title, or what kind of place a downloaded flag is. */
export function subtitleOf({ notes }: Listed) {
  const end = notes.indexOf('\n');
  return (end < 0 ? notes : notes.slice(0, end)).slice(0, 200);
}

const searchTexts = new WeakMap<Listed, string>();

/** The name and subtitle, folded for comparing. */
export function searchTextOf(item: Listed): string {
  let text = searchTexts.get(item);
  if (text === undefined)
    searchTexts.set(item, (text = folded(`${item.name}  ${subtitleOf(item)}`)));
  return text;
}

/** Ascending by a key from 0 to 2^32. A typed array sorts natively, with no call per comparison. */
function byNumber<T>(items: readonly T[], keyOf: (item: T) => number): T[] {
  const places = 2 ** 21;
  const keys = new Float64Array(items.length);
  for (let at = 0; at < keys.length; at++) keys[at] = (keyOf(items[at]) >>> 0) * places + at;
  keys.sort();
  return items.map((_, at) => items[keys[at] % places]);
}

export function nearestFirst<T extends Listed>(items: readonly T[], from: LatLon): T[] {
  return byNumber(items, (item) => {
    const { lat, lon } = placeOf(item, from);
    const east = wrap180(lon - from.lon) * Math.cos(((lat + from.lat) / 2) * RADIANS);
    return Math.sqrt(east * east + (lat - from.lat) ** 2) * 1e7;
  });
}

export function sorted<T extends Listed>(items: readonly T[], order: Order, from: LatLon): T[] {
  if (order === 'distance') return nearestFirst(items, from);
  if (order === 'date') {
    return byNumber(items, (item) => Math.max(0, Date.parse(item.createdAt) / 1000)).reverse();
  }
  // Padded numbers put "Camp 2" before "Camp 10", and plain strings sort natively.
  return items
    .map((item, at) => `${folded(item.name).replace(/\d+/g, (n) => n.padStart(8, '0'))}\0${at}`)
    .sort()
    .map((key) => items[Number(key.slice(key.lastIndexOf('\0') + 1))]);
}

/** The items that hold every word of `text`. */
export function matching<T extends Listed>(items: readonly T[], text: string): readonly T[] {
  const words = folded(text).split(/\s+/).filter(Boolean);
  return words.reduce(
    (left, word) => left.filter((item) => searchTextOf(item).includes(word)),
    items,
  );
}

/** The items that pass, in order, and how many of each type would pass were it the chosen one. */
export function filtered<T extends Listed>(items: readonly T[], { text, typeId, owner }: Filter) {
  const counts: Record<string, number | undefined> = Object.create(null);
  let total = 0;
  const shown = matching(items, text).filter((item) => {
    if (owner !== 'all' && (item.origin === 'download') !== (owner === 'downloaded')) return false;
    counts[item.typeId] = (counts[item.typeId] ?? 0) + 1;
    total++;
    return typeId === null || item.typeId === typeId;
  });
  return { shown, counts, total };
}
