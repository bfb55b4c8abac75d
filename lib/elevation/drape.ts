import { pointBetween } from '@/lib/geo/samples';
import { distanceM } from '@/lib/geo/sphere';
import { segmentsOf, trackPoint, type Track, type TrackPoint } from '@/lib/trails/track';
import type { Heights } from './grids';

const SPACING_M = 30;
const MOST_ADDED_POINTS = 10_000;

/** With points added along long steps, so that the ground between their ends is not skipped. */
function densified(track: Track): Track {
  const segments = segmentsOf(track).map((points) => ({
    points,
    stepsM: points.map((point, at) => (at > 0 ? distanceM(points[at - 1], point) : 0)),
  }));
  const lengthM = segments.flatMap(({ stepsM }) => stepsM).reduce((sum, step) => sum + step, 0);
  const spacingM = Math.max(SPACING_M, lengthM / MOST_ADDED_POINTS);

  const dense: Track = { points: [], segmentStarts: [] };
  for (const { points, stepsM } of segments) {
    dense.segmentStarts.push(dense.points.length);
    points.forEach((point, at) => {
      const parts = point.eleM === null ? Math.round(stepsM[at] / spacingM) : 0;
      for (let part = 1; part < parts; part++) {
        const { lat, lon } = pointBetween(points[at - 1], point, part / parts);
        dense.points.push({ ...trackPoint(lat, lon), straight: point.straight });
      }
      dense.points.push(point);
    });
  }
  return dense;
}

/** The track with heights from the downloaded grids wherever it has none of its own. */
export async function drape(grids: Heights, track: Track): Promise<Track> {
  const lacksHeight = (point: TrackPoint) => point.eleM === null;
  if (!track.points.some(lacksHeight)) return track;
  const dense = densified(track);
  const heights = await grids.heightsAt(dense.points.filter(lacksHeight));
  if (heights.every((height) => height === null)) return track;
  let next = 0;
  const points = dense.points.map((point) => {
    const eleM = lacksHeight(point) ? heights[next++] : null;
    return eleM === null ? point : { ...point, eleM: Math.round(eleM * 100) / 100, fromGrid: true };
  });
  return { ...dense, points };
}
