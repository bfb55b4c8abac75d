import { distanceM, type LatLon } from '@/lib/geo/sphere';
import { trackPoint, type Track } from '@/lib/trails/track';

/** A point that the user tapped, in Measure or in the planner. */
export interface Stop extends LatLon {
  /** How far from a trail the tap could be and still have meant it. */
  reachM: number;
  /** The user chose to come here in a straight line. */
  straight: boolean;
}

export interface Leg {
  /** `unconnected` is straight because no trail joins its ends. */
  kind: 'trail' | 'straight' | 'unconnected';
  points: LatLon[];
  /** It uses a trail whose survey does not say that this way of travel is allowed. */
  unmarked: boolean;
}

export const straightLeg = (from: LatLon, to: LatLon, kind: Leg['kind'] = 'straight'): Leg => ({
  kind,
  points: [from, to],
  unmarked: false,
});

export const lengthOf = ({ points }: { points: readonly LatLon[] }) =>
  points.reduce((sum, point, at) => sum + (at > 0 ? distanceM(points[at - 1], point) : 0), 0);

/** One or more legs, each starting where the last ended. */
export const trackOfLegs = (legs: readonly Leg[]): Track => ({
  segmentStarts: [0],
  points: legs.flatMap(({ kind, points }, leg) =>
    points
      .map(({ lat, lon }, at) => ({
        ...trackPoint(lat, lon),
        straight: at > 0 && kind !== 'trail',
      }))
      .slice(leg > 0 ? 1 : 0),
  ),
});

/** How much of a track is straight legs that follow no trail. */
export const straightMeters = ({ points }: Track) =>
  points.reduce(
    (sum, point, at) => sum + (point.straight && at > 0 ? distanceM(points[at - 1], point) : 0),
    0,
  );
