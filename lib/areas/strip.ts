import { clamp, unionOf } from '@/lib/geo/bbox';
import { mercatorX, mercatorY } from '@/lib/geo/mercator';
import { samplesAlong } from '@/lib/geo/samples';
import { METERS_PER_DEGREE, RADIANS, type LatLon } from '@/lib/geo/sphere';
import { cutName, NAME_LIMIT } from '@/lib/storage/fields';
import type { MapSource } from '@/lib/tiles/mapSource';
import { runBounds, type Run } from '@/lib/tiles/tileSet';
import { TILE_LIMIT, type AreaRequest, type MaxZoom } from './area';
import { tileCountOf, type Shape } from './ground';

/** Samples are this share of the width apart, and each one's circle is half of that wider. */
const SPACING = 0.125;

/** The tiles at zoom `z` that come within `radiusM` of any of the points. */
function runsAround(points: readonly LatLon[], radiusM: number, z: number): Run[] {
  const side = 2 ** z;
  const rows = new Map<number, Run[]>();
  for (const { lat, lon } of points) {
    const x = mercatorX(lon) * side;
    const y = mercatorY(lat) * side;
    // Tiles hold least ground on the side of the circle that is nearer the pole.
    const narrowest = Math.cos(Math.min(85, Math.abs(lat) + radiusM / METERS_PER_DEGREE) * RADIANS);
    const radius = (radiusM * side) / (360 * METERS_PER_DEGREE * narrowest);
    const lastRow = Math.min(Math.floor(y + radius), side - 1);
    for (let row = Math.max(Math.floor(y - radius), 0); row <= lastRow; row++) {
      const reach = Math.sqrt(Math.max(0, radius ** 2 - (clamp(y, row, row + 1) - y) ** 2));
      const firstX = clamp(Math.floor(x - reach), 0, side - 1);
      const lastX = clamp(Math.floor(x + reach), 0, side - 1);
      const runs = rows.get(row) ?? [];
      rows.set(row, runs);
      extend(runs, [row, firstX, lastX]);
    }
  }
  const merged: Run[] = [];
  const inOrder = [...rows.values()].flat().sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  for (const run of inOrder) extend(merged, run);
  return merged;
}

/** Adds a run, or widens the last one if the two touch. */
function extend(runs: Run[], run: Run) {
  const last = runs[runs.length - 1];
  if (last?.[0] === run[0] && run[1] <= last[2] + 1 && run[2] >= last[1] - 1) {
    last[1] = Math.min(last[1], run[1]);
    last[2] = Math.max(last[2], run[2]);
  } else {
    runs.push(run);
  }
}

/**
 * The area that holds everything within `widthM` of the lines, or numbered sections of about
 * equal length when one would pass the tile limit.
 */
export function stripsAlong(
  lines: readonly (readonly LatLon[])[],
  widthM: number,
  maxZoom: MaxZoom,
): Shape[] {
  const samples = samplesAlong(lines, widthM * SPACING);
  const radiusM = widthM * (1 + SPACING / 2);

  function section(index: number, count: number) {
    const [from, to] = [index, index + 1].map((at) => Math.floor((at * samples.length) / count));
    const strip = runsAround(samples.slice(from, to), radiusM, maxZoom);
    return { maxZoom, strip, bbox: unionOf(strip.map((run) => runBounds(run, maxZoom))) };
  }

  for (let count = 1; ;) {
    const sections = Array.from({ length: count }, (_, index) => section(index, count));
    const largest = Math.max(...sections.map(tileCountOf));
    if (largest <= TILE_LIMIT) return sections;
    count = Math.ceil((count * largest) / TILE_LIMIT);
  }
}

/** Requests for the shapes under one name, as "Name (2 of 3)" when there are several. */
export const numbered = (
  shapes: readonly Shape[],
  name: string,
  source: MapSource,
): AreaRequest[] =>
  shapes.map((shape, index) => {
    const number = shapes.length > 1 ? ` (${index + 1} of ${shapes.length})` : '';
    return { ...shape, source, name: cutName(name, NAME_LIMIT - number.length) + number };
  });
