import type { LonLat } from '@/lib/geo/sphere';
import { groupBy } from '@/lib/system/groupBy';
import type { Pace } from '@/lib/system/pacer';
import type { TrailSegment } from './featureService';

/** Ends within a cell of each other, 2 to 5 m, touch. */
const CELLS_PER_DEGREE = 40_000;
const ROW = 2 ** 25;
const AROUND = [-ROW, 0, ROW].flatMap((row) => [row - 1, row, row + 1]);

const cellOf = (position: LonLat) =>
  Math.round(position[1] * CELLS_PER_DEGREE) * ROW + Math.round(position[0] * CELLS_PER_DEGREE);

const endsOf = ({ paths }: TrailSegment) =>
  paths.flatMap((path) => [path[0], path[path.length - 1]]);

/** "JOHN MUIR TRAIL" and "John Muir" are one name. */
export const nameKey = (name: string | null) =>
  (name ?? '')
    .toLowerCase()
    .replace(/['’.]/g, '')
    .replace(/[\s-]+/g, ' ')
    .replace(/ (trail|trl|tr)$/, '');

/** Only segments with the same key are joined. A footpath never continues onto water or snow. */
function joinKey({ name, typeId }: TrailSegment) {
  const apart = !name || typeId === 'trail-paddling' || typeId === 'trail-snow';
  return `${apart ? typeId : ''}/${nameKey(name)}`;
}

/**
 * The segments of each trail. Those of one name belong together where one ends on another.
 * Unnamed ones belong together only where two of them, and no more, meet end to end.
 */
export async function groupSegments(segments: readonly TrailSegment[], pace: Pace) {
  const trails: TrailSegment[][] = [];
  for (const alike of groupBy(segments, joinKey).values()) {
    for (const trail of alike.length > 1 ? await connected(alike, pace) : [alike])
      trails.push(trail);
  }
  return trails;
}

async function connected(segments: TrailSegment[], pace: Pace) {
  const endingAt = new Map<number, number[]>();
  for (const [index, segment] of segments.entries()) {
    for (const cell of endsOf(segment).map(cellOf)) {
      for (const offset of segment.name ? AROUND : [0]) {
        if (!endingAt.get(cell + offset)?.push(index)) endingAt.set(cell + offset, [index]);
      }
    }
    if (index % 64 === 63) await pace();
  }

  const parents = segments.map((_, index) => index);
  function rootOf(index: number) {
    while (parents[index] !== index) index = parents[index] = parents[parents[index]];
    return index;
  }

  for (const [index, segment] of segments.entries()) {
    for (const position of segment.name ? segment.paths.flat() : endsOf(segment)) {
      const others = endingAt.get(cellOf(position));
      if (!others || (!segment.name && others.length !== 2)) continue;
      for (const other of others) parents[rootOf(other)] = rootOf(index);
    }
    if (index % 64 === 0) await pace();
  }
  const members = groupBy(segments.keys(), rootOf).values();
  return [...members].map((indexes) => indexes.map((index) => segments[index]));
}
