import geomagnetism from 'geomagnetism';
import { wrap180, wrap360, type LatLon } from '@/lib/geo/sphere';
import { isStale, type Fix } from './fix';
import type { CompassReading } from './locationService';

export interface Heading {
  /** Clockwise from true north. */
  degrees: number;
  from: 'compass' | 'travel';
  /** The compass needs calibrating. */
  poor: boolean;
}

const WALKING_MPS = 0.5;

/** A change of this size or more is a turn, and is followed at once. */
const TURN_DEG = 45;
const LEAST_SHARE = 0.12;

let lastDeclination = { place: '', degrees: 0 };

/** How far east of true north the needle points, by the World Magnetic Model. */
export function declinationDeg({ lat, lon }: LatLon): number {
  const place = `${lat.toFixed(1)},${lon.toFixed(1)}`;
  if (place !== lastDeclination.place) {
    const model = geomagnetism.model(new Date(), { allowOutOfBoundsModel: true });
    lastDeclination = { place, degrees: model.point([lat, lon]).decl };
  }
  return lastDeclination.degrees;
}

/** Null when the phone knows only magnetic north and there is no position to correct it by. */
export function trueHeadingDeg(reading: CompassReading, at: LatLon | null): number | null {
  if (reading.trueDeg !== -1) return wrap360(reading.trueDeg);
  return at && wrap360(reading.magneticDeg + declinationDeg(at));
}

/** One step toward a reading, the short way round: small for jitter, whole for a real turn. */
export function steadied(shownDeg: number, readDeg: number): number {
  const turn = wrap180(readDeg - shownDeg);
  return wrap360(shownDeg + turn * Math.min(1, LEAST_SHARE + (turn / TURN_DEG) ** 2));
}

export function travelHeading(fix: Fix, now: number): Heading | null {
  if (fix.courseDeg === null || (fix.speedMps ?? 0) < WALKING_MPS || isStale(fix, now)) return null;
  return { degrees: fix.courseDeg, from: 'travel', poor: false };
}
