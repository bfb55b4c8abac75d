import type { LatLon } from '@/lib/geo/sphere';
import type { Stop } from '@/lib/system/systemService';

/** `denied` also stands for location being switched off on the whole phone. */
export type Permission = 'unasked' | 'denied' | 'whileUsing' | 'always';

/** A position as the phone reports it. Unknown values are null or, on iOS, negative. */
export interface RawFix extends LatLon {
  /** Milliseconds since 1970. */
  t: number;
  accuracyM: number | null;
  altitudeM: number | null;
  /** The altitude means nothing when this is negative, or when both are zero. */
  altitudeAccuracyM: number | null;
  altitudeAbove: 'ellipsoid' | 'seaLevel';
  speedMps: number | null;
  courseDeg: number | null;
}

export interface CompassReading {
  /** Exactly -1 when unknown. Other negative values are real. */
  trueDeg: number;
  magneticDeg: number;
  /** From 0, uncalibrated, to 3, the best. */
  accuracy: number;
}

export interface LocationService {
  permission(): Promise<Permission>;
  request(level: 'whileUsing' | 'always'): Promise<Permission>;
  watchFixes(listener: (fix: RawFix) => void): Stop;
  /** Never calls the listener on a phone without a compass. */
  watchCompass(listener: (reading: CompassReading) => void): Stop;
  /** Called once, while the entry loads: the system may start the app only to deliver fixes. */
  onBackgroundFixes(handler: (fixes: RawFix[]) => Promise<void>): void;
  /** Both may be called whether or not background fixes are running. */
  startBackground(): Promise<void>;
  stopBackground(): Promise<void>;
}
