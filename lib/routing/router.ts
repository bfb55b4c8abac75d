import { overlaps, type Bbox } from '@/lib/geo/bbox';
import { distanceM, type LatLon } from '@/lib/geo/sphere';
import type { Library } from '@/lib/storage/library';
import { stopIfCanceled } from '@/lib/system/attempts';
import { createPacer } from '@/lib/system/pacer';
import { LineIndex } from '@/lib/trails/lineIndex';
import type { Track } from '@/lib/trails/track';
import type { Trail } from '@/lib/trails/trail';
import { buildNetwork } from './network';
import { straightLeg, type Leg, type Stop } from './route';
import { suits, type TravelMode, type Use } from './travel';

interface RouterOptions {
  mode: TravelMode;
  ownTrails: boolean;
  /** Only trails that reach into this box are read. */
  within: Bbox;
}

/** A trail's runs of points with what each is for. A planned trail's straight legs are no trail. */
function piecesOf(
  trail: Trail,
  { points, segmentStarts }: Track,
): (Use & { first: number; last: number })[] {
  if (trail.survey) return trail.survey;
  const starts = new Set(segmentStarts);
  const firsts = points.flatMap((point, at) => (starts.has(at) || point.straight ? [at] : []));
  return firsts.map((first, at) => ({
    ...ownUse(trail),
    first,
    last: (firsts[at + 1] ?? points.length) - 1,
  }));
}

const ownUse = ({ typeId }: Trail): Use => ({
  typeId,
  foot: null,
  bike: typeId === 'trail-biking' || null,
});

/** Reads the trails that suit a way of travel, a slice at a time, and routes along them. */
export async function buildRouter(
  library: Pick<Library, 'track'>,
  trails: readonly Trail[],
  { mode, ownTrails, within }: RouterOptions,
  signal: AbortSignal,
) {
  const lines = new LineIndex();
  const uses: Use[] = [];
  const pace = createPacer();
  for (const trail of trails) {
    if ((!ownTrails && !trail.survey) || !overlaps(trail.bbox, within)) continue;
    if (!(trail.survey ?? [ownUse(trail)]).some((use) => suits(mode, use))) continue;
    const track = await library.track(trail);
    for (const piece of piecesOf(trail, track)) {
      if (piece.last === piece.first || !suits(mode, piece)) continue;
      uses.push(piece);
      await lines.add(track.points.slice(piece.first, piece.last + 1));
    }
    await pace();
    stopIfCanceled(signal);
  }
  const { shortestWay } = await buildNetwork(await lines.finish(), signal);

  function snap(stop: Stop) {
    const pass = lines.nearest(stop);
    return pass && pass.offM <= stop.reachM ? pass : null;
  }

  function route(from: Stop, to: Stop): Leg {
    const [start, end] = [snap(from), snap(to)];
    const way = start && end && !to.straight && shortestWay(start.position, end.position);
    if (!way)
      return straightLeg(start ?? from, end ?? to, to.straight ? 'straight' : 'unconnected');
    // Where two lines meet, both give the point.
    const points = way
      .map((position) => lines.pointAt(position))
      .filter(
        (point, at, all) =>
          at === 0 || Math.abs(way[at] - way[at - 1]) === 1 || distanceM(all[at - 1], point) > 0.01,
      );
    const unmarked =
      mode === 'bike' &&
      way
        .slice(1)
        .some(
          (position, at) =>
            lines.lineAt(position) === lines.lineAt(way[at]) && !uses[lines.lineAt(position)].bike,
        );
    return { kind: 'trail', points, unmarked };
  }

  const legsTo = new WeakMap<Stop, { from: Stop; leg: Leg }>();

  return {
    isEmpty: uses.length === 0,
    /** Where a stop stands: on the nearest trail, if one is within its reach. */
    place: (stop: Stop): LatLon => snap(stop) ?? stop,
    /** Remembered, so that moving one stop routes only its two legs again. */
    leg(from: Stop, to: Stop): Leg {
      const known = legsTo.get(to);
      const leg = known?.from === from ? known.leg : route(from, to);
      legsTo.set(to, { from, leg });
      return leg;
    },
  };
}
