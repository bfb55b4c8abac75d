import { mercatorX, mercatorY } from '@/lib/geo/mercator';
import { distanceM, type LatLon } from '@/lib/geo/sphere';
import type { Surroundings } from '@/lib/map/mapControl';
import { worldSize } from '@/lib/map/viewport';
import type { Flag } from './flag';

/** How close two markers may stand, in points. */
const ROOM = 36;

/** One flag, or several that would crowd each other, at the place of the first. */
export interface Marker extends LatLon {
  flags: Flag[];
}

/** The markers for the flags in and around the view. */
export function markersFor(
  flags: readonly Flag[],
  hiddenTypeIds: readonly string[],
  { boxes, zoom }: Surroundings,
): Marker[] {
  const hidden = new Set(hiddenTypeIds);
  const scale = worldSize(zoom) / ROOM;
  const stride = Math.ceil(scale) + 2;
  const markers: (Marker & { x: number; y: number })[] = [];
  const byCell = new Map<number, (typeof markers)[number]>();
  const around = [-stride, 0, stride].flatMap((row) => [row - 1, row, row + 1]);

  for (const [west, south, east, north] of boxes) {
    for (let at = 0; at < flags.length; at++) {
      const flag = flags[at];
      const { lat, lon } = flag;
      if (lat < south || lat > north || lon < west || lon > east || hidden.has(flag.typeId))
        continue;
      const x = mercatorX(lon) * scale;
      const y = mercatorY(lat) * scale;
      const cell = Math.floor(y) * stride + Math.floor(x);
      let marker = byCell.get(cell);
      if (!marker) {
        marker = around
          .map((offset) => byCell.get(cell + offset))
          .find((near) => near && Math.hypot(near.x - x, near.y - y) < 1);
        if (!marker) markers.push((marker = { lat, lon, x, y, flags: [] }));
        byCell.set(cell, marker);
      }
      marker.flags.push(flag);
    }
  }
  return markers;
}

export function nearestWithin<T extends LatLon>(places: readonly T[], to: LatLon, reachM: number) {
  let nearest: T | undefined;
  for (const place of places) {
    // A degree of latitude is over 111 km, which rules most places out without any trigonometry.
    if (Math.abs(place.lat - to.lat) * 111_000 > reachM) continue;
    const meters = distanceM(place, to);
    if (meters <= reachM) [nearest, reachM] = [place, meters];
  }
  return nearest;
}
