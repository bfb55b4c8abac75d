import { clamp } from './bbox';
import { RADIANS } from './sphere';

const MAX_LAT = 85.0511287798;

// Web Mercator on a square from 0 to 1, with 0, 0 in the northwest.

export const mercatorX = (lon: number) => lon / 360 + 0.5;

export const mercatorY = (lat: number) =>
  0.5 - Math.asinh(Math.tan(clamp(lat, -MAX_LAT, MAX_LAT) * RADIANS)) / (2 * Math.PI);

export const lonAt = (x: number) => (x - 0.5) * 360;

export const latAt = (y: number) => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;
