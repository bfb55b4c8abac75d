import { contains, unionOf, type Bbox } from '@/lib/geo/bbox';
import { METERS_PER_DEGREE, RADIANS, type LatLon } from '@/lib/geo/sphere';
import { reachesUs } from '@/lib/geo/usExtent';
import {
  countTiles,
  countTilesIn,
  hasTile,
  runBounds,
  runsIn,
  tileAt,
  tileSetOf,
  type TileSet,
} from '@/lib/tiles/tileSet';
import { formatNumber } from '@/lib/units/format';
import { TILE_LIMIT, type Ground } from './area';

export type Shape = Pick<Ground, 'bbox' | 'maxZoom' | 'strip'>;

const tileSets = new Map<string, TileSet>();

export function tilesOf({ id, bbox, maxZoom, strip }: Ground): TileSet {
  const set = tileSets.get(id) ?? tileSetOf(strip ?? runsIn(bbox, maxZoom), maxZoom);
  tileSets.set(id, set);
  return set;
}

export const tileCountOf = ({ bbox, maxZoom, strip }: Shape) =>
  strip ? countTiles(tileSetOf(strip, maxZoom)) : countTilesIn(bbox, maxZoom);

/** Why this cannot be downloaded, in words for the user, or null if it can. */
export function refusalOf(shape: Shape): string | null {
  if (!reachesUs(shape.bbox)) {
    return 'This area is outside the United States, where there are no USGS maps.';
  }
  if (tileCountOf(shape) > TILE_LIMIT) {
    return `This area is over the limit of ${formatNumber(TILE_LIMIT)} tiles. Make it smaller or choose a lower max zoom.`;
  }
  return null;
}

export const covers = (ground: Ground, point: LatLon) =>
  contains(ground.bbox, point) &&
  (!ground.strip || hasTile(tilesOf(ground), tileAt(point, ground.maxZoom)));

/** The ground exactly, as boxes that do not overlap. */
export const exactBoxes = ({ bbox, maxZoom, strip }: Shape): Bbox[] =>
  strip?.map((run) => runBounds(run, maxZoom)) ?? [bbox];

/** A few boxes that together hold the ground, for asking a server about it. */
export function queryBoxes({ bbox, maxZoom, strip }: Shape): Bbox[] {
  if (!strip) return [bbox];
  const side = 2 ** (maxZoom - 10);
  const cells = new Map<string, Bbox>();
  for (const [y, firstX, lastX] of strip) {
    for (let x = firstX - (firstX % side); x <= lastX; x += side) {
      const key = `${x}/${Math.floor(y / side)}`;
      const part = runBounds([y, Math.max(x, firstX), Math.min(x + side - 1, lastX)], maxZoom);
      cells.set(key, unionOf([cells.get(key) ?? part, part]));
    }
  }
  return [...cells.values()];
}

export const squareKmOf = (shape: Shape) =>
  exactBoxes(shape).reduce(
    (sum, [west, south, east, north]) =>
      sum + (east - west) * (north - south) * Math.cos(((south + north) / 2) * RADIANS),
    0,
  ) *
  (METERS_PER_DEGREE / 1000) ** 2;
