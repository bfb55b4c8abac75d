import type { LatLon } from '@/lib/geo/sphere';
import { geoidHeightM } from './geoid';
import type { RawFix } from './locationService';

export const STALE_AFTER_MS = 30_000;

export interface Fix extends LatLon {
  t: number;
  accuracyM: number | null;
  /** Above sea level. */
  elevationM: number | null;
  speedMps: number | null;
  courseDeg: number | null;
}

export const isStale = (fix: Fix, now: number) => now - fix.t > STALE_AFTER_MS;

const known = (value: number | null) => (value !== null && value >= 0 ? value : null);

function elevationOf(raw: RawFix): number | null {
  const { altitudeM, altitudeAccuracyM } = raw;
  // With no altitude, iOS reports a negative accuracy and Android reports zeros.
  if (altitudeM === null || (altitudeAccuracyM ?? 0) < 0) return null;
  if (altitudeM === 0 && !altitudeAccuracyM) return null;
  return raw.altitudeAbove === 'seaLevel' ? altitudeM : altitudeM - geoidHeightM(raw);
}

/** What a fix means, whichever platform and watcher it came from. */
export const toFix = (raw: RawFix): Fix => ({
  lat: raw.lat,
  lon: raw.lon,
  t: Math.round(raw.t),
  accuracyM: known(raw.accuracyM),
  elevationM: elevationOf(raw),
  speedMps: known(raw.speedMps),
  courseDeg: known(raw.courseDeg),
});
