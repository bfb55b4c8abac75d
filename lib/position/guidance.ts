import { bearingDeg, distanceM, wrap360, type LatLon } from '@/lib/geo/sphere';
import type { Fix } from './fix';
import { declinationDeg } from './heading';

const ARRIVAL_M = { least: 5, most: 20 };

/** How to get from a fix to a target in a straight line. */
export function guidanceTo(target: LatLon, targetElevationM: number | null, fix: Fix) {
  const meters = distanceM(fix, target);
  const trueDeg = bearingDeg(fix, target);
  const closeEnoughM = Math.min(Math.max(fix.accuracyM ?? 0, ARRIVAL_M.least), ARRIVAL_M.most);
  return {
    distanceM: meters,
    trueDeg,
    magneticDeg: wrap360(trueDeg - declinationDeg(fix)),
    climbM:
      targetElevationM === null || fix.elevationM === null
        ? null
        : targetElevationM - fix.elevationM,
    arrived: meters <= closeEnoughM,
  };
}

/** Clockwise from the top of the phone. */
export const arrowDeg = (bearing: number, heading: number) => wrap360(bearing - heading);
