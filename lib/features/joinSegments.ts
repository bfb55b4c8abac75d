import { bearingDeg, toLatLon, wrap180, type LonLat } from '@/lib/geo/sphere';
import { groupBy, inBatches } from '@/lib/system/groupBy';
import { createPacer } from '@/lib/system/pacer';
import { trackPoint, type Track } from '@/lib/trails/track';
import type { TrailSegment } from './featureService';
import { groupSegments } from './groupSegments';
import type { Survey } from './survey';

/** A trail's record lists its segments, and has to stay small enough to store. */
const SEGMENTS_PER_TRAIL = 600;

interface JoinedTrail {
  name: string | null;
  typeId: string;
  survey: Survey;
  track: Track;
}

/** One path of a segment, to be walked from one of its ends. */
interface Way {
  segment: TrailSegment;
  path: LonLat[];
  backward: boolean;
}

const positionAt = ({ path, backward }: Way, at: number) =>
  path[backward ? path.length - 1 - at : at];
const reversed = (way: Way): Way => ({ ...way, backward: !way.backward });
const placeOf = ([lon, lat]: LonLat) => `${Math.round(lon * 1e5)},${Math.round(lat * 1e5)}`;
const setsOutDeg = (way: Way) =>
  bearingDeg(toLatLon(positionAt(way, 0)), toLatLon(positionAt(way, 1)));

/** Every path once, in as few unbroken chains as going straight on at each fork gives. */
function chainsOf(segments: TrailSegment[]): Way[][] {
  const ways = segments
    .flatMap((segment) => segment.paths.map((path) => ({ segment, path, backward: false })))
    .sort((a, b) => b.path.length - a.path.length);
  const leaving = groupBy([...ways, ...ways.map(reversed)], (way) => placeOf(positionAt(way, 0)));
  const walked = new Set<LonLat[]>();

  function onwardFrom(start: Way): Way[] {
    const onward: Way[] = [];
    for (let way = start; ; onward.push(way)) {
      const back = reversed(way);
      const open = leaving
        .get(placeOf(positionAt(back, 0)))
        ?.filter(({ path }) => !walked.has(path));
      if (!open?.length) return onward;
      const straightness = (next: Way) => Math.abs(wrap180(setsOutDeg(next) - setsOutDeg(back)));
      way = open.reduce((best, next) => (straightness(next) > straightness(best) ? next : best));
      walked.add(way.path);
    }
  }

  const chains: Way[][] = [];
  for (const way of ways) {
    if (walked.has(way.path)) continue;
    walked.add(way.path);
    const ahead = onwardFrom(way);
    chains.push(onwardFrom(reversed(way)).map(reversed).reverse().concat(way, ahead));
  }
  return chains;
}

/** The type that the most of the trail's points have. */
function commonestType(segments: TrailSegment[]): string {
  const weight = (group: TrailSegment[]) =>
    group.reduce((sum, { paths }) => sum + paths.reduce((n, path) => n + path.length, 0), 0);
  return [...groupBy(segments, ({ typeId }) => typeId)].sort(
    (a, b) => weight(b[1]) - weight(a[1]),
  )[0][0];
}

function join(segments: TrailSegment[], ways: Way[]): JoinedTrail {
  const track: Track = { points: [], segmentStarts: [] };
  const { points } = track;
  const survey = ways.map((way) => {
    const [lon, lat] = positionAt(way, 0);
    const last = points[points.length - 1];
    // Only ends that meet exactly are joined, so that joining adds no length.
    const continues = last?.lon === lon && last.lat === lat;
    const first = points.length - Number(continues);
    if (!continues) track.segmentStarts.push(first);
    for (let at = Number(continues); at < way.path.length; at++) {
      const position = positionAt(way, at);
      points.push(trackPoint(position[1], position[0]));
    }
    const { id, typeId, foot, bike } = way.segment;
    return { id, first, last: points.length - 1, typeId, foot, bike };
  });
  return {
    // The fullest spelling, whichever segments came first.
    name: segments
      .map(({ name }) => name)
      .reduce((a, b) => (a && b && b.length > a.length ? b : a)),
    typeId: commonestType(segments),
    survey,
    track,
  };
}

/** Joins surveyed segments into whole trails. Every line is in exactly one of them. */
export async function joinSegments(segments: readonly TrailSegment[]): Promise<JoinedTrail[]> {
  const trails: JoinedTrail[] = [];
  const pace = createPacer();
  for (const group of await groupSegments(segments, pace)) {
    const ways = chainsOf(group).flat();
    const inOrder = [...new Set(ways.map((way) => way.segment))];
    for (const batch of inBatches(inOrder, SEGMENTS_PER_TRAIL)) {
      const part = new Set(batch);
      trails.push(
        join(
          batch,
          ways.filter((way) => part.has(way.segment)),
        ),
      );
    }
    await pace();
  }
  return trails;
}
