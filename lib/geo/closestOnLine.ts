import { METERS_PER_DEGREE, RADIANS, wrap180, type LatLon } from './sphere';

/** Where a line comes closest to a point. */
export interface Pass extends LatLon {
  /** A point's index, plus the share of the step from it to the next. */
  position: number;
  offM: number;
}

/** Over the points `first` to `last` of `xy`, which holds longitude and latitude in turn. */
export function closestOnLine(
  xy: ArrayLike<number>,
  first: number,
  last: number,
  to: LatLon,
): Pass {
  const squeeze = Math.cos(to.lat * RADIANS);
  let x = wrap180(xy[2 * first] - to.lon) * squeeze;
  let y = xy[2 * first + 1] - to.lat;
  let [bestX, bestY, position] = [x, y, first];
  let least = x * x + y * y;
  for (let at = first; at < last; at++) {
    const dx = wrap180(xy[2 * at + 2] - xy[2 * at]) * squeeze;
    const dy = xy[2 * at + 3] - to.lat - y;
    const ideal = -(x * dx + y * dy) / (dx * dx + dy * dy);
    if (ideal > 0) {
      const share = ideal < 1 ? ideal : 1;
      const nearX = x + dx * share;
      const nearY = y + dy * share;
      if (nearX * nearX + nearY * nearY < least) {
        least = nearX * nearX + nearY * nearY;
        bestX = nearX;
        bestY = nearY;
        position = at + share;
      }
    }
    x += dx;
    y += dy;
  }
  const offM = Math.sqrt(least) * METERS_PER_DEGREE;
  return { lat: to.lat + bestY, lon: wrap180(to.lon + bestX / squeeze), position, offM };
}
