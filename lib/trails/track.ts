import type { LatLon } from '@/lib/geo/sphere';

export interface TrackPoint extends LatLon {
  /** The height that figures and profiles use, above sea level. */
  eleM: number | null;
  /** Milliseconds since 1970. Files carry it as an ISO string. */
  t: number | null;
  accM: number | null;
  /** What the GPS itself reported for a recorded point. */
  gpsEleM: number | null;
  /** `eleM` came from a downloaded elevation grid. */
  fromGrid: boolean;
  /** The step that ends here belongs to a planned leg that follows no trail. */
  straight: boolean;
}

export interface Track {
  /** At least one. */
  points: TrackPoint[];
  /** The first point of each segment, ascending from 0. No line joins two segments. */
  segmentStarts: number[];
}

export const trackPoint = (
  lat: number,
  lon: number,
  eleM: number | null = null,
  t: number | null = null,
): TrackPoint => ({
  lat,
  lon,
  eleM,
  t,
  accM: null,
  gpsEleM: null,
  fromGrid: false,
  straight: false,
});

export const segmentsOf = ({ points, segmentStarts }: Track) =>
  segmentStarts.map((start, index) => points.slice(start, segmentStarts[index + 1]));
