import type { LatLon } from '@/lib/geo/sphere';
import type { Track } from '@/lib/trails/track';
import type { XmlNode } from './xml';

export interface Described {
  /** Whole, however long. */
  name: string | null;
  notes: string;
  typeName: string | null;
  /** Only a file written by Hachure gives its types' colors. */
  typeColour: string | null;
}

export interface FileWaypoint extends Described, LatLon {
  eleM: number | null;
  t: number | null;
  geocache: boolean;
}

export interface FileTrail extends Described {
  track: Track;
}

/** What GPX and LOC files hold, before any of it is a flag or a trail. */
export interface Contents {
  waypoints: FileWaypoint[];
  trails: FileTrail[];
  /** Points left out for want of a usable position. */
  unusablePoints: number;
  /** Elevations and times left out because they are not a number or a date. */
  unusableValues: number;
}

export const noContents = (): Contents => ({
  waypoints: [],
  trails: [],
  unusablePoints: 0,
  unusableValues: 0,
});

/** NaN unless the whole text is a decimal number. */
export function decimal(text = ''): number {
  const value = Number(text);
  return value === parseFloat(text) ? value : NaN;
}

/** Null, and counted, when the element's `lat` and `lon` are not a place on Earth. */
export function positionOf(node: XmlNode | undefined, contents: Contents): LatLon | null {
  const lat = decimal(node?.[':@']?.lat);
  const lon = decimal(node?.[':@']?.lon);
  if (lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180) return { lat, lon };
  contents.unusablePoints++;
  return null;
}
