import type { LatLon } from '@/lib/geo/sphere';
import type { CoordFormat } from '@/lib/settings/settings';
import { bandOf, hasUtm, toUtm } from './utm';

export const FORMAT_NAMES: Record<CoordFormat, string> = {
  dd: 'Decimal degrees',
  ddm: 'Degrees and minutes',
  dms: 'Degrees, minutes, seconds',
  utm: 'UTM',
  usng: 'USNG',
};

export type Axis = 'lat' | 'lon';

const SQUARE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** A latitude or a longitude. The grid formats have no such part, and get decimal degrees. */
export function printAngle(degrees: number, axis: Axis, format: CoordFormat, decimals = 5): string {
  const letter = { lat: 'NS', lon: 'EW' }[axis][degrees < 0 ? 1 : 0];
  // Rounded once, in the smallest unit, so that 59.9999′ carries into the degrees.
  if (format === 'ddm') {
    const thousandths = Math.round(Math.abs(degrees) * 60_000);
    const minutes = ((thousandths % 60_000) / 1000).toFixed(3).padStart(6, '0');
    return `${letter} ${Math.floor(thousandths / 60_000)}° ${minutes}′`;
  }
  if (format === 'dms') {
    const tenths = Math.round(Math.abs(degrees) * 36_000);
    const minutes = String(Math.floor(tenths / 600) % 60).padStart(2, '0');
    const seconds = ((tenths % 600) / 10).toFixed(1).padStart(4, '0');
    return `${Math.floor(tenths / 36_000)}°${minutes}′${seconds}″${letter}`;
  }
  return degrees.toFixed(decimals);
}

export function printCoordinates(at: LatLon, format: CoordFormat): string {
  if ((format !== 'utm' && format !== 'usng') || !hasUtm(at)) {
    const between = format === 'ddm' || format === 'dms' ? ' ' : ', ';
    return printAngle(at.lat, 'lat', format) + between + printAngle(at.lon, 'lon', format);
  }
  const { zone, easting, northing } = toUtm(at);
  const gridZone = `${zone}${bandOf(at.lat)}`;
  if (format === 'utm') return `${gridZone} ${Math.round(easting)}E ${Math.round(northing)}N`;

  // USNG names the square meter that holds the point. The nudge keeps a point on a line in it.
  const [east, north] = [easting, northing].map((meters) => Math.floor(meters + 1e-4));
  const column = SQUARE_LETTERS[((zone - 1) % 3) * 8 + Math.floor(east / 100_000) - 1];
  const row = SQUARE_LETTERS[(Math.floor(north / 100_000) + (zone % 2 ? 0 : 5)) % 20];
  const within = (meters: number) => String(meters % 100_000).padStart(5, '0');
  return `${gridZone} ${column}${row} ${within(east)} ${within(north)}`;
}
