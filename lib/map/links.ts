import type { LatLon } from '@/lib/geo/sphere';

/** The position in a link's parameters, or null unless they hold a real one. */
export function linkedPlace(lat?: string, lon?: string): LatLon | null {
  const at = { lat: Number(lat || NaN), lon: Number(lon || NaN) };
  return Math.abs(at.lat) <= 90 && Math.abs(at.lon) <= 180 ? at : null;
}

/** Whether the system opened the app with a file, rather than with a link to one of its screens. */
export const isFileLink = (url: string) => /^(file|content):/i.test(url);

/** expo-sharing opens the app with this link when another app has shared something to it. */
export const isShareLink = (url: string) => /^[\w.+-]+:\/\/expo-sharing\b/.test(url);
