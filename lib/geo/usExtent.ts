import { centerOf, contains, nearestIn, overlaps, type Bbox } from './bbox';
import { distanceM, wrap180, type LatLon } from './sphere';

export const US_BOXES: readonly Bbox[] = [
  [-125.0, 24.3, -66.8, 49.5], // lower 48
  [-180, 51.0, -129.9, 71.6], // Alaska
  [172.3, 51.2, 180, 53.2], // Aleutians past 180°
  [-160.7, 18.8, -154.6, 22.4], // Hawaii
  [-68.1, 17.5, -64.4, 18.7], // Puerto Rico and the Virgin Islands
  [144.5, 13.1, 146.2, 20.7], // Guam and the Northern Marianas
  [-171.2, -14.7, -168.0, -10.9], // American Samoa
];

export const isInUs = (point: LatLon) => US_BOXES.some((box) => contains(box, point));

export const reachesUs = (bbox: Bbox) => US_BOXES.some((box) => overlaps(box, bbox));

export function nearestInUs(point: LatLon): LatLon {
  return US_BOXES.map((box) => {
    const { lon } = centerOf(box);
    return nearestIn(box, { lat: point.lat, lon: lon + wrap180(point.lon - lon) });
  }).reduce((best, next) => (distanceM(point, next) < distanceM(point, best) ? next : best));
}
