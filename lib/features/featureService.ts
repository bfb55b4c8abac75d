import type { Bbox } from '@/lib/geo/bbox';
import type { LatLon, LonLat } from '@/lib/geo/sphere';

/** A named place as USGS publishes it. */
export interface Landmark extends LatLon {
  /** The same in every reply that holds this place. */
  id: string;
  name: string;
  /** In words: Summit, Spring, Campground. */
  kind: string;
  /** One of the default flag types. */
  typeId: string;
}

/** A surveyed piece of a trail. */
export interface TrailSegment {
  /** The same in every reply that holds this piece. */
  id: string;
  name: string | null;
  /** One of the default trail types. */
  typeId: string;
  /** Whether walking and cycling are allowed; null where the survey does not say. */
  foot: boolean | null;
  bike: boolean | null;
  paths: LonLat[][];
}

export interface FeatureService {
  landmarks(bbox: Bbox, signal: AbortSignal): Promise<Landmark[]>;
  trailSegments(bbox: Bbox, signal: AbortSignal): Promise<TrailSegment[]>;
}
