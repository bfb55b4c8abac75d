import { METERS_PER_DEGREE, RADIANS, type LatLon, type LonLat } from './sphere';

/** It never crosses 180°: west is at most east. */
export type Bbox = [west: number, south: number, east: number, north: number];

export const clamp = (value: number, low: number, high: number) =>
  value < low ? low : value > high ? high : value;

export function boundsOf(points: readonly LatLon[]): Bbox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let at = 0; at < points.length; at++) {
    const { lat, lon } = points[at];
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
}

export const unionOf = (boxes: readonly Bbox[]): Bbox =>
  boundsOf(
    boxes.flatMap((box) => [
      { lon: box[0], lat: box[1] },
      { lon: box[2], lat: box[3] },
    ]),
  );

export function padded([west, south, east, north]: Bbox, meters: number): Bbox {
  const up = meters / METERS_PER_DEGREE;
  const across = up / Math.cos(Math.min(89, Math.max(-south, north) + up) * RADIANS);
  return [Math.max(west - across, -180), south - up, Math.min(east + across, 180), north + up];
}

export const contains = (box: Bbox, { lat, lon }: LatLon) =>
  lon >= box[0] && lon <= box[2] && lat >= box[1] && lat <= box[3];

export const encloses = (outer: Bbox, inner: Bbox) =>
  inner[0] >= outer[0] && inner[1] >= outer[1] && inner[2] <= outer[2] && inner[3] <= outer[3];

export const overlaps = (a: Bbox, b: Bbox) =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export const centerOf = (box: Bbox): LatLon => ({
  lat: (box[1] + box[3]) / 2,
  lon: (box[0] + box[2]) / 2,
});

export const nearestIn = (box: Bbox, { lat, lon }: LatLon): LatLon => ({
  lat: clamp(lat, box[1], box[3]),
  lon: clamp(lon, box[0], box[2]),
});

export const ringOf = ([west, south, east, north]: Bbox): LonLat[] => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
