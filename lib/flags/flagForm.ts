import { printAngle } from '@/lib/coordinates/print';
import { missingMinus } from '@/lib/coordinates/read';
import { readAngle } from '@/lib/coordinates/readAngle';
import { fitsBand, fromUtm, hasUtm, toUtm, utmProblems } from '@/lib/coordinates/utm';
import type { Heights } from '@/lib/elevation/grids';
import { distanceM, type LatLon } from '@/lib/geo/sphere';
import type { CoordFormat, Units } from '@/lib/settings/settings';
import { formatHeight, SHORT_UNIT, toFeet } from '@/lib/units/format';
import type { Flag } from './flag';

export type PositionMode = 'degrees' | 'utm';

export interface PositionText {
  lat: string;
  lon: string;
  zone: string;
  easting: string;
  northing: string;
  southern: boolean;
}

export type PositionErrors = Partial<Record<keyof PositionText, string>>;

export function positionText(at: LatLon, format: CoordFormat): PositionText {
  const utm = hasUtm(at) ? toUtm(at) : null;
  const whole = (value?: number) => value?.toFixed(0) ?? '';
  return {
    lat: printAngle(at.lat, 'lat', format, 6),
    lon: printAngle(at.lon, 'lon', format, 6),
    zone: whole(utm?.zone),
    easting: whole(utm?.easting),
    northing: whole(utm?.northing),
    southern: at.lat < 0,
  };
}

/** A number as people type one, perhaps with commas between its thousands. Otherwise NaN. */
function readNumber(text: string): number {
  const clean = text.trim().replace(/^[−–]/, '-');
  return /^-?(\d+|\d{1,3}(,\d{3})+)(\.\d*)?$/.test(clean) ? Number(clean.replace(/,/g, '')) : NaN;
}

function readDegrees(text: PositionText): { at?: LatLon; errors: PositionErrors } {
  const lat = readAngle(text.lat, 'lat');
  const lon = readAngle(text.lon, 'lon');
  const errors: PositionErrors = {};
  if (typeof lat === 'string') errors.lat = lat;
  if (typeof lon === 'string') errors.lon = lon;
  if (typeof lat === 'string' || typeof lon === 'string') return { errors };
  const slip = missingMinus({ lat, lon }, text.lon);
  return slip ? { errors: { lon: slip.problem } } : { at: { lat, lon }, errors };
}

function readGrid(text: PositionText): { at?: LatLon; errors: PositionErrors } {
  const [, zone, band] = /^(\d+) ?([C-HJ-NP-X])?$/.exec(text.zone.trim().toUpperCase()) ?? [];
  const utm = {
    zone: Number(zone),
    southern: band ? band < 'N' : text.southern,
    easting: readNumber(text.easting.replace(/\s*m?E\s*$/i, '')),
    northing: readNumber(text.northing.replace(/\s*m?N\s*$/i, '')),
  };
  const errors = utmProblems(utm);
  if (Object.keys(errors).length > 0) return { errors };
  const at = fromUtm(utm);
  return !band || fitsBand(band, at)
    ? { at, errors }
    : { errors: { zone: `Band ${band} doesn't fit` } };
}

export const readPosition = (mode: PositionMode, text: PositionText) =>
  mode === 'utm' ? readGrid(text) : readDegrees(text);

const SAME_GROUND_M = 30;

/**
 * A flag's elevation in feet at its new place: the downloaded grid's. Without one, an elevation
 * that the app filled in is dropped, and one that may be the user's own is kept.
 */
export async function elevationAfterMove(grids: Heights, flag: Flag, to: LatLon, isNew: boolean) {
  if (distanceM(flag, to) <= SAME_GROUND_M) return flag.elevationFt;
  const [groundM] = await grids.heightsAt([to]);
  return toFeet(groundM) ?? (isNew || flag.origin === 'download' ? null : flag.elevationFt);
}

const LOWEST_M = -500;
const HIGHEST_M = 9000;

export const elevationText = (meters: number | null, units: Units) =>
  meters === null ? '' : String(Math.round(meters / SHORT_UNIT[units].meters));

/** Meters, null for a blank field, or what is wrong in words for the user. */
export function readElevation(text: string, units: Units): number | null | string {
  if (!text.trim()) return null;
  const meters = readNumber(text) * SHORT_UNIT[units].meters;
  if (meters >= LOWEST_M && meters <= HIGHEST_M) return meters;
  return `Enter a number from ${formatHeight(LOWEST_M, units)} to ${formatHeight(HIGHEST_M, units)}`;
}
