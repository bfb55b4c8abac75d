import { createNoise2D } from 'simplex-noise';
import { latAt, lonAt, mercatorX, mercatorY } from '@/lib/geo/mercator';
import type { LatLon } from '@/lib/geo/sphere';
import { seededRandom } from '@/test/random';

// One made-up mountain country that covers the whole map. Its tiles, elevations, peaks and trails
// all come from the functions here, so they agree.

/** East and south of home, in what are meters at home's latitude. */
export type Xy = [x: number, y: number];

const HOME = { lat: 40.085, lon: -105.59 };
export const WORLD_M = 30_630_000;
export const ORIGIN: Xy = [mercatorX(HOME.lon) * WORLD_M, mercatorY(HOME.lat) * WORLD_M];

export const toXy = ({ lat, lon }: LatLon): Xy => [
  mercatorX(lon) * WORLD_M - ORIGIN[0],
  mercatorY(lat) * WORLD_M - ORIGIN[1],
];

export const toPlace = ([x, y]: Xy): LatLon => ({
  lat: Number(latAt((y + ORIGIN[1]) / WORLD_M).toFixed(6)),
  lon: Number(lonAt((x + ORIGIN[0]) / WORLD_M).toFixed(6)),
});

const noise = createNoise2D(seededRandom(1879));

/** From -1 to 1, changing over about `sizeM`. It fades out where a pixel is too coarse to show it. */
export function wave(x: number, y: number, sizeM: number, pixelM = 0): number {
  const strength = pixelM * 12 < sizeM ? 1 : Math.max(0, 2 - (pixelM * 12) / sizeM);
  return strength && strength * noise(x / sizeM + sizeM * 0.0137, y / sizeM - sizeM * 0.0071);
}

export interface Ground {
  heightM: number;
  /** Positive under a lake. */
  lake: number;
  /** A river runs where this crosses zero, and a creek where the next does. */
  river: number;
  creek: number;
  /** Positive under trees. */
  woods: number;
}

export function groundAt(x: number, y: number, pixelM = 0): Ground {
  const at = (sizeM: number) => wave(x, y, sizeM, pixelM);
  const bentX = x + 330 * at(2900) + 45 * at(610);
  const bentY = y + 330 * at(3100) + 45 * at(670);
  const river = wave(bentX, bentY, 15_000, pixelM);
  const creek = wave(bentX, bentY, 4700, pixelM);
  const lake = 0.13 * (at(3700) - 0.38) - Math.abs(river);
  const upland = Math.min(Math.abs(river), Math.max(0, -lake));
  const spurs =
    0.5 + 0.52 * Math.abs(creek) - 0.075 * Math.abs(at(1900)) + 0.022 * at(730) + 0.005 * at(230);
  const heightM = 2560 + 900 * at(900_000) + 330 * at(110_000) + 1050 * upland * spurs;
  return {
    heightM,
    lake,
    river,
    creek,
    woods: 0.42 - upland * spurs + 0.2 * at(1500) + 0.07 * at(370) + 0.03 * at(110),
  };
}

export const heightAt = (place: LatLon) => groundAt(...toXy(place)).heightM;

/** A number from 0 up to 1 that is always the same for the same whole numbers. */
export const chance = (...seeds: number[]) =>
  seededRandom(seeds.reduce((mixed, seed) => Math.imul(mixed ^ seed, 0x01000193) + 0x9e37, 17))();
