import { getPosition, getTimes } from 'suncalc';
import type { LatLon } from '@/lib/geo/sphere';
import { formatTimeOfDay } from '@/lib/units/format';

const HOUR_MS = 3_600_000;

export interface Daylight {
  /** Today's, which in an Alaskan summer can fall after midnight. */
  sunset: number | 'never sets' | 'never rises';
  /** The sun is down at the arrival, or goes down before it. */
  afterDark: boolean;
}

function sunOn({ lat, lon }: LatLon, time: number) {
  const { sunrise, sunset, solarNoon } = getTimes(new Date(time), lat, lon);
  const rises =
    sunset !== null || sunrise !== null || getPosition(solarNoon, lat, lon).altitude > 0;
  const up =
    rises && time >= (sunrise?.getTime() ?? -Infinity) && time <= (sunset?.getTime() ?? Infinity);
  return {
    up,
    sunset: sunset?.getTime() ?? (rises ? ('never sets' as const) : ('never rises' as const)),
  };
}

export function daylightAt(place: LatLon, now: number, arrival: number): Daylight {
  const { sunset } = sunOn(place, now);
  const setsOnTheWay = typeof sunset === 'number' && sunset >= now && sunset < arrival;
  const overnight = sunset !== 'never sets' && arrival - now > 24 * HOUR_MS;
  return { sunset, afterDark: setsOnTheWay || overnight || !sunOn(place, arrival).up };
}

/** "Arrive about 4:10 PM · Sunset 4:52 PM". */
export function describeDaylight({ sunset }: Daylight, now: number, arrival: number): string {
  const when =
    arrival - now > 20 * HOUR_MS
      ? 'More than a day’s travel'
      : `Arrive about ${formatTimeOfDay(arrival)}`;
  if (typeof sunset === 'number') return `${when} · Sunset ${formatTimeOfDay(sunset)}`;
  return `${when} · No ${sunset === 'never sets' ? 'sunset' : 'sunrise'} today`;
}
