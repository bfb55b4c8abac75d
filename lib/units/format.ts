import { wrap360 } from '@/lib/geo/sphere';
import type { Units } from '@/lib/settings/settings';

const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;

export const toFeet = (meters: number | null) =>
  meters === null ? null : meters / METERS_PER_FOOT;
export const toMeters = (feet: number | null) => (feet === null ? null : feet * METERS_PER_FOOT);

/** Stands for a figure that is not known. */
export const UNKNOWN = '—';

/** With commas between thousands. `toLocaleString` is many times slower on a phone. */
export function formatNumber(value: number, decimals = 0): string {
  const [whole, fraction] = Math.abs(value).toFixed(decimals).split('.');
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
  return value < 0 && /[1-9]/.test(digits) ? `-${digits}` : digits;
}

/** "1 flag", "1,200 flags". */
export const counted = (count: number, noun: string) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

/** "a", "a and b", "a, b and c". */
export const listed = (words: string[]) =>
  [words.slice(0, -1).join(', '), ...words.slice(-1)].filter(Boolean).join(' and ');

export const SHORT_UNIT = {
  imperial: { name: 'ft', meters: METERS_PER_FOOT },
  metric: { name: 'm', meters: 1 },
};

export const LONG_UNIT = {
  imperial: { name: 'mi', meters: METERS_PER_MILE },
  metric: { name: 'km', meters: 1000 },
};

/** Whole feet or meters: an elevation, a climb or an accuracy. */
export function formatHeight(meters: number | null, units: Units): string {
  const unit = SHORT_UNIT[units];
  return meters === null ? UNKNOWN : `${formatNumber(meters / unit.meters)} ${unit.name}`;
}

/** Feet or meters below 1,000 of them, then miles or kilometers to three figures. */
export function formatDistance(meters: number | null, units: Units, mostDecimals = 2): string {
  if (meters === null || meters / SHORT_UNIT[units].meters < 999.5) {
    return formatHeight(meters, units);
  }
  const value = meters / LONG_UNIT[units].meters;
  const decimals = value < 9.995 ? mostDecimals : value < 99.95 ? 1 : 0;
  return `${formatNumber(value, decimals)} ${LONG_UNIT[units].name}`;
}

export function formatSpeed(metersPerSecond: number | null, units: Units): string {
  if (metersPerSecond === null) return UNKNOWN;
  const perHour = (metersPerSecond * 3600) / LONG_UNIT[units].meters;
  return `${formatNumber(perHour, 1)} ${units === 'metric' ? 'km/h' : 'mph'}`;
}

/** "45 s", "12 min", "3 h 5 min", "4 days". */
export function formatDuration(ms: number | null): string {
  if (ms === null) return UNKNOWN;
  if (ms < 59_500) return `${Math.round(ms / 1000)} s`;
  const minutes = Math.round(ms / 60_000);
  if (minutes < 60) return `${minutes} min`;
  if (minutes >= 72 * 60) return counted(Math.round(minutes / 1440), 'day');
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

/** As a stopwatch shows it: "4:05", "1:04:05". */
export function formatClock(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts
    .slice(parts[0] > 0 ? 0 : 1)
    .map((part, at) => String(part).padStart(at > 0 ? 2 : 1, '0'))
    .join(':');
}

export function formatBytes(bytes: number): string {
  const mb = bytes / 2 ** 20;
  if (mb >= 999.5) return `${formatNumber(mb / 1024, 1)} GB`;
  if (mb >= 0.1 || mb === 0) return `${formatNumber(mb, mb > 0 && mb < 9.95 ? 1 : 0)} MB`;
  return `${Math.ceil(bytes / 1024)} KB`;
}

export const formatDate = (time: string | number) =>
  new Date(time).toLocaleDateString('en-US', { month: 'short', day: 'numeric', year: 'numeric' });

export const formatTimeOfDay = (time: string | number) =>
  new Date(time).toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' });

export const formatBearing = (degrees: number) => `${wrap360(Math.round(degrees))}°`;

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export const compassPoint = (degrees: number) =>
  COMPASS_POINTS[Math.round(wrap360(degrees) / 45) % 8];
