import { boundsOf, overlaps, padded } from '@/lib/geo/bbox';
import { closestOnLine } from '@/lib/geo/closestOnLine';
import type { LatLon } from '@/lib/geo/sphere';
import type { Surroundings } from '@/lib/map/mapControl';
import { metersPerPoint } from '@/lib/map/viewport';
import type { Library } from '@/lib/storage/library';
import { wait } from '@/lib/system/attempts';
import { createPacer } from '@/lib/system/pacer';
import { FINEST_M, sketchStrokes, strokesOf, type Stroke } from './sketch';
import type { Trail } from './trail';

/** Below this, a download's trails are a tangle that hides the map. */
const DOWNLOADED_FROM_ZOOM = 8;
/** A sketch serves while it strays by no more than this many points. */
const TOLERATED_POINTS = 1;
const MOST_DETAILED = 60;

export interface DrawnTrail {
  trail: Trail;
  strokes: Stroke[];
}

/** Chooses the lines to draw for the trails around the view, each no finer than the zoom shows. */
export function createTrailDrawer(library: Library) {
  const detailed = new Map<string, Stroke[]>();
  const thinned = new WeakMap<Trail, { zoom: number; strokes: Stroke[] }>();

  function sketched(trail: Trail, zoom: number, pointM: number) {
    let known = thinned.get(trail);
    if (known?.zoom !== zoom) {
      thinned.set(trail, (known = { zoom, strokes: sketchStrokes(trail.sketch, 2 * pointM) }));
    }
    return known.strokes;
  }

  /** Shows sketches first, and again once the points of those too rough for the zoom are read. */
  return async function draw(
    trails: readonly Trail[],
    { boxes, zoom }: Surroundings,
    signal: AbortSignal,
    show: (drawn: DrawnTrail[]) => void,
  ) {
    // Whatever moved the map gets its frame first.
    await wait(0, signal);
    const pace = createPacer();
    const drawn: DrawnTrail[] = [];
    const rough: DrawnTrail[] = [];
    for (const trail of trails.filter(({ bbox }) => boxes.some((box) => overlaps(box, bbox)))) {
      if (trail.origin === 'download' && zoom < DOWNLOADED_FROM_ZOOM) continue;
      const pointM = metersPerPoint({ lat: trail.bbox[1], zoom });
      const tooRough = trail.sketch.errorM > Math.max(FINEST_M, TOLERATED_POINTS * pointM);
      const fine = tooRough ? detailed.get(trail.trackId) : undefined;
      drawn.push({ trail, strokes: fine ?? sketched(trail, zoom, pointM) });
      if (tooRough && !fine) rough.push(drawn[drawn.length - 1]);
      await pace();
      if (signal.aborted) return;
    }
    show([...drawn]);

    for (const each of rough.slice(0, MOST_DETAILED)) {
      // Points that cannot be read leave the sketch in place; opening the trail names the cause.
      const track = await library.track(each.trail).catch(() => null);
      if (track) each.strokes = await strokesOf(track, FINEST_M, pace);
      if (detailed.size >= MOST_DETAILED) detailed.delete(detailed.keys().next().value as string);
      detailed.set(each.trail.trackId, each.strokes);
      if (signal.aborted) return;
    }
    if (rough.length > 0) show(drawn);
  };
}

/** The trail nearest a tap. The user's own wins over a downloaded one that it lies along. */
export function trailNear(
  drawn: readonly DrawnTrail[],
  at: LatLon,
  reachM: number,
): Trail | undefined {
  const reach = padded(boundsOf([at]), reachM);
  let best: { trail: Trail; cost: number } | undefined;
  for (const { trail, strokes } of drawn) {
    if (!overlaps(trail.bbox, reach)) continue;
    for (const { line } of strokes) {
      const { offM } = closestOnLine(line.flat(), 0, line.length - 1, at);
      const cost = offM + (trail.origin === 'download' ? reachM / 4 : 0);
      if (offM <= reachM && (!best || cost < best.cost)) best = { trail, cost };
    }
  }
  return best?.trail;
}
