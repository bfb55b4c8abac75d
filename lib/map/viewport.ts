import { clamp, type Bbox } from '@/lib/geo/bbox';
import { latAt, lonAt, mercatorX, mercatorY } from '@/lib/geo/mercator';
import { METERS_PER_DEGREE, RADIANS, wrap180, type LatLon } from '@/lib/geo/sphere';

export interface Camera extends LatLon {
  /** The world is 512 × 2^zoom points wide, so the view at zoom z draws tiles of zoom z + 1. */
  zoom: number;
  /** The direction that points up the screen. */
  bearing: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Viewport = Camera & Size;

/** In points from the map's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export const worldSize = (zoom: number) => 512 * 2 ** zoom;

export const metersPerPoint = ({ lat, zoom }: Pick<Camera, 'lat' | 'zoom'>) =>
  (360 * METERS_PER_DEGREE * Math.cos(lat * RADIANS)) / worldSize(zoom);

function turned(x: number, y: number, degrees: number): ScreenPoint {
  const cos = Math.cos(degrees * RADIANS);
  const sin = Math.sin(degrees * RADIANS);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function toScreen(view: Viewport, at: LatLon): ScreenPoint {
  const size = worldSize(view.zoom);
  const east = (wrap180(at.lon - view.lon) / 360) * size;
  const south = (mercatorY(at.lat) - mercatorY(view.lat)) * size;
  const { x, y } = turned(east, south, -view.bearing);
  return { x: x + view.width / 2, y: y + view.height / 2 };
}

/** Its longitude runs on past 180° where the view does. */
function unwrapped(view: Viewport, point: ScreenPoint): LatLon {
  const size = worldSize(view.zoom);
  const { x, y } = turned(point.x - view.width / 2, point.y - view.height / 2, view.bearing);
  return { lat: latAt(mercatorY(view.lat) + y / size), lon: lonAt(mercatorX(view.lon) + x / size) };
}

export function fromScreen(view: Viewport, point: ScreenPoint): LatLon {
  const { lat, lon } = unwrapped(view, point);
  return { lat, lon: wrap180(lon) };
}

/** The ground in view and `margin` points around it: one box, or two across 180°. */
export function visibleBoxes(view: Viewport, margin = 0): Bbox[] {
  const corners = [-margin, view.width + margin].flatMap((x) =>
    [-margin, view.height + margin].map((y) => unwrapped(view, { x, y })),
  );
  const lons = corners.map((corner) => corner.lon);
  const lats = corners.map((corner) => corner.lat);
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  return [0, -360, 360]
    .filter((shift) => west + shift < 180 && east + shift > -180)
    .map((shift) => [
      clamp(west + shift, -180, 180),
      Math.min(...lats),
      clamp(east + shift, -180, 180),
      Math.max(...lats),
    ]);
}
