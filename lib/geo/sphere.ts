export interface LatLon {
  lat: number;
  lon: number;
}

/** A position in GeoJSON order. */
export type LonLat = [lon: number, lat: number];

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

const { asin, atan2, cos, min, sin, sqrt } = Math;

export const toLonLat = ({ lat, lon }: LatLon): LonLat => [lon, lat];
export const toLatLon = ([lon, lat]: LonLat): LatLon => ({ lat, lon });

/** An angle from 0 up to 360. */
export const wrap360 = (degrees: number) => ((degrees % 360) + 360) % 360;

/** An angle from -180 to 180: a longitude, or the short way round a turn. */
export const wrap180 = (degrees: number) =>
  degrees >= -180 && degrees <= 180 ? degrees : wrap360(degrees + 180) - 180;

/** A line that crosses 180° with its longitudes running on past it, and not round the globe. */
export function unwrapped(line: LonLat[]): LonLat[] {
  const [start] = line[0];
  return Math.abs(start) < 160
    ? line
    : line.map(([lon, lat]) => [start + wrap180(lon - start), lat]);
}

/** By the haversine formula. */
export function distanceM(a: LatLon, b: LatLon): number {
  const north = sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = sin(((b.lon - a.lon) * RADIANS) / 2);
  const h = north * north + cos(a.lat * RADIANS) * cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(h)));
}

/** The direction in which to set out, clockwise from true north. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const turn = (to.lon - from.lon) * RADIANS;
  const north = cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(turn);
  return wrap360(atan2(sin(turn) * cos(toLat), north) / RADIANS);
}

export function destination(from: LatLon, bearing: number, meters: number): LatLon {
  const arc = meters / EARTH_RADIUS_M;
  const fromLat = from.lat * RADIANS;
  const sinLat = sin(fromLat) * cos(arc) + cos(fromLat) * sin(arc) * cos(bearing * RADIANS);
  const turn = atan2(
    sin(bearing * RADIANS) * sin(arc) * cos(fromLat),
    cos(arc) - sin(fromLat) * sinLat,
  );
  return { lat: asin(sinLat) / RADIANS, lon: wrap180(from.lon + turn / RADIANS) };
}
