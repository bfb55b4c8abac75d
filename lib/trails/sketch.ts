import simplify from 'simplify-js';
import { z } from 'zod';
import { boundsOf } from '@/lib/geo/bbox';
import { closestOnLine } from '@/lib/geo/closestOnLine';
import { METERS_PER_DEGREE, toLatLon, unwrapped, type LatLon, type LonLat } from '@/lib/geo/sphere';
import { createPacer, type Pace } from '@/lib/system/pacer';
import { segmentsOf, type Track } from './track';

export const FINEST_M = 1.5;
const MAX_POINTS = 200;
const MAX_LINES = 1000;
const SCALE = 1e6;
/** Simplifying can cost the square of a line's length, so long lines are done in pieces. */
const PIECE_POINTS = 500;

/** A trail's rough shape, small enough to keep with its name. */
export const sketchSchema = z.object({
  /** About how far the sketch may stray from the trail. */
  errorM: z.number(),
  /** Longitude and latitude in turn, in millionths of a degree, as steps from the pair before. */
  lines: z.array(z.object({ straight: z.boolean(), steps: z.custom<number[]>(Array.isArray) })),
});
type Sketch = z.infer<typeof sketchSchema>;

/** An unbroken stretch of a trail, drawn dashed when `straight`. */
export interface Stroke {
  straight: boolean;
  line: LonLat[];
}

export function thin(line: LonLat[], errorM: number): LonLat[] {
  if (line.length < 3) return line;
  const points = line.map(([x, y]) => ({ x, y }));
  return simplify(points, errorM / METERS_PER_DEGREE).map(({ x, y }) => [x, y]);
}

async function thinAll(strokes: Stroke[], errorM: number, pace: Pace) {
  for (const stroke of strokes) {
    const thinned = [stroke.line[0]];
    for (let start = 0; start < stroke.line.length - 1; start += PIECE_POINTS) {
      thinned.push(...thin(stroke.line.slice(start, start + PIECE_POINTS + 1), errorM).slice(1));
      await pace();
    }
    stroke.line = thinned;
  }
}

/** A track as lines to draw, within about `errorM` of its points. */
export async function strokesOf(track: Track, errorM = FINEST_M, pace = createPacer()) {
  const strokes: Stroke[] = [];
  for (const points of segmentsOf(track)) {
    let stroke: Stroke = { straight: points[1]?.straight ?? false, line: [] };
    strokes.push(stroke);
    points.forEach(({ lat, lon, straight }, at) => {
      if (at > 0 && straight !== stroke.straight) {
        stroke = { straight, line: stroke.line.slice(-1) };
        strokes.push(stroke);
      }
      stroke.line.push([lon, lat]);
    });
  }
  await thinAll(strokes, errorM, pace);
  return strokes;
}

export async function sketchTrack(track: Track, pace = createPacer()): Promise<Sketch> {
  // A long track never fits at the finest level, so it starts coarser.
  let errorM = Math.max(FINEST_M, track.points.length / 2000);
  const all = await strokesOf(track, errorM, pace);
  const every = Math.ceil(all.length / MAX_LINES);
  const strokes = all.filter((_, index) => index % every === 0);
  while (strokes.reduce((sum, { line }) => sum + Math.max(0, line.length - 2), 0) > MAX_POINTS) {
    errorM *= 2;
    await thinAll(strokes, errorM, pace);
  }
  const lines = strokes.map(({ straight, line }) => {
    const whole = line.flat().map((degrees) => Math.round(degrees * SCALE));
    return { straight, steps: whole.map((value, at) => value - (whole[at - 2] ?? 0) || 0) };
  });
  // With lines left out, the sketch is only good from far away.
  return { errorM: every > 1 ? Math.max(errorM, 1000) : errorM, lines };
}

/** Longitude and latitude in turn. */
function positionsOf(steps: number[]): number[] {
  const xy: number[] = [];
  for (let at = 0, lon = 0, lat = 0; at < steps.length; at += 2) {
    xy.push((lon += steps[at]) / SCALE, (lat += steps[at + 1]) / SCALE);
  }
  return xy;
}

/** The sketch as lines to draw, without the points that are within `apartM` of the one before. */
export function sketchStrokes({ lines }: Sketch, apartM = 0): Stroke[] {
  const apart = apartM / METERS_PER_DEGREE;
  return lines.map(({ straight, steps }) => {
    const xy = positionsOf(steps);
    const line: LonLat[] = [[xy[0], xy[1]]];
    for (let at = 2, kept = 0; at < xy.length; at += 2) {
      const moved = Math.abs(xy[at] - xy[kept]) + Math.abs(xy[at + 1] - xy[kept + 1]);
      if (moved >= apart || at === xy.length - 2) line.push([xy[(kept = at)], xy[at + 1]]);
    }
    return { straight, line };
  });
}

/** The box to show a trail in. Unlike its stored one, it may run past 180°. */
export const sketchBounds = (sketch: Sketch) =>
  boundsOf(unwrapped(sketchStrokes(sketch).flatMap(({ line }) => line)).map(toLatLon));

export const nearestOnSketch = ({ lines }: Sketch, to: LatLon): LatLon =>
  lines
    .map(({ steps }) => closestOnLine(positionsOf(steps), 0, steps.length / 2 - 1, to))
    .reduce((best, pass) => (pass.offM < best.offM ? pass : best));
