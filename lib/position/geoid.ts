import { contains, type Bbox } from '@/lib/geo/bbox';
import { bilinear } from '@/lib/geo/bilinear';
import type { LatLon } from '@/lib/geo/sphere';
import grids from './geoid.json';

/**
 * How far sea level lies above the WGS84 ellipsoid, by the EGM96 model: at its full detail in the
 * US and coarsely elsewhere. scripts/geoid.mjs writes the grids, south row first, with two base-36
 * digits for each height in fifths of a meter above -120.
 */
export function geoidHeightM(at: LatLon): number {
  const { bbox, step, rows } =
    grids.find((grid) => contains(grid.bbox as Bbox, at)) ?? grids[grids.length - 1];
  const height = (column: number, row: number) =>
    parseInt(rows[row].slice(2 * column, 2 * column + 2), 36) / 5 - 120;
  return bilinear((at.lon - bbox[0]) / step, (at.lat - bbox[1]) / step, height);
}
