import type { MapSource } from '@/lib/tiles/mapSource';
import { groundAt, type Ground, type Xy } from './terrain';

export const TILE_PIXELS = 256;
/** The ground is worked out at every so many pixels, and blended in between. */
const STEP = 4;
const NODES = TILE_PIXELS / STEP + 3;
const FOOT = 0.3048;

type Color = [red: number, green: number, blue: number];

const INKS: Record<
  MapSource,
  Record<'open' | 'woods' | 'water' | 'shore' | 'contour', Color> & { shade: number; grain: number }
> = {
  topo: {
    open: [250, 248, 240],
    woods: [214, 232, 196],
    water: [190, 224, 246],
    shore: [74, 152, 208],
    contour: [164, 118, 74],
    shade: 0.2,
    grain: 0,
  },
  hybrid: {
    open: [134, 126, 102],
    woods: [48, 70, 46],
    water: [24, 48, 66],
    shore: [92, 168, 222],
    contour: [226, 176, 118],
    shade: 0.62,
    grain: 0.22,
  },
};

/** Shaded relief, woods, contours and water, for a tile whose northwest corner is `corner`. */
export function paintGround(
  source: MapSource,
  corner: Xy,
  pixelM: number,
): Uint8ClampedArray<ArrayBuffer> {
  const ink = INKS[source];
  const grounds = Array.from({ length: NODES * NODES }, (_, at) =>
    groundAt(
      corner[0] + ((at % NODES) - 1) * STEP * pixelM,
      corner[1] + (Math.floor(at / NODES) - 1) * STEP * pixelM,
      pixelM,
    ),
  );
  const fieldOf = (name: keyof Ground) => Float64Array.from(grounds, (ground) => ground[name]);
  const [heights, lakes, rivers, creeks, woods] = (
    ['heightM', 'lake', 'river', 'creek', 'woods'] as const
  ).map(fieldOf);
  const light = heights.map(
    (_, at) =>
      (heights[at + 1] - heights[at - 1] + heights[at + NODES] - heights[at - NODES]) /
      (2 * STEP * Math.min(pixelM, 40 + pixelM / 60)),
  );
  const intervalM = (pixelM < 10 ? 40 : pixelM < 20 ? 100 : pixelM < 70 ? 200 : 0) * FOOT;

  const pixels = new Uint8ClampedArray(TILE_PIXELS * TILE_PIXELS * 4);
  const color = new Float64Array(3);
  let [node, across, down] = [0, 0, 0];

  const value = (field: Float64Array) =>
    (field[node] * (1 - across) + field[node + 1] * across) * (1 - down) +
    (field[node + NODES] * (1 - across) + field[node + NODES + 1] * across) * down;

  /** How much a field changes from one pixel to the next. */
  function slope(field: Float64Array) {
    const east =
      (field[node + 1] - field[node]) * (1 - down) +
      (field[node + NODES + 1] - field[node + NODES]) * down;
    const south =
      (field[node + NODES] - field[node]) * (1 - across) +
      (field[node + NODES + 1] - field[node + 1]) * across;
    return Math.sqrt(east * east + south * south) / STEP + 1e-9;
  }

  function lay(paint: Color, cover: number, opacity = 1) {
    if (cover <= 0) return;
    const share = Math.min(1, cover) * opacity;
    for (let part = 0; part < 3; part++) color[part] += (paint[part] - color[part]) * share;
  }

  for (let at = 0; at < TILE_PIXELS * TILE_PIXELS; at++) {
    const x = ((at % TILE_PIXELS) + 0.5) / STEP + 1;
    const y = (Math.floor(at / TILE_PIXELS) + 0.5) / STEP + 1;
    node = Math.floor(y) * NODES + Math.floor(x);
    across = x - Math.floor(x);
    down = y - Math.floor(y);

    lay(ink.open, 1);
    lay(ink.woods, 0.5 + value(woods) / (slope(woods) + ink.grain / 4));
    const speckle =
      (Math.imul(Math.imul(at, 0x9e3779b1) ^ (at >> 7), 0x85ebca6b) >>> 20) / 4096 - 0.5;
    const brightness =
      0.97 + ink.shade * Math.max(-0.9, Math.min(0.5, value(light))) + ink.grain * speckle;
    for (let part = 0; part < 3; part++) color[part] *= brightness;

    if (intervalM) {
      const level = Math.round(value(heights) / intervalM);
      const offPixels = Math.abs(value(heights) - level * intervalM) / slope(heights);
      lay(ink.contour, (level % 5 ? 0.95 : 1.25) - offPixels, level % 5 ? 0.55 : 0.85);
    }
    if (pixelM < 300) {
      const upland = Math.abs(value(rivers));
      if (pixelM < 70) lay(ink.shore, 1.2 - 1.5 * upland - Math.abs(value(creeks)) / slope(creeks));
      lay(ink.shore, (pixelM < 40 ? 1.5 : 0.9) - upland / slope(rivers));
      const offshore = value(lakes) / (slope(lakes) + slope(rivers) / 2);
      if (value(lakes) > -0.02) lay(ink.shore, offshore + 1);
      lay(ink.water, offshore);
    }
    for (let part = 0; part < 3; part++) pixels[at * 4 + part] = color[part];
    pixels[at * 4 + 3] = 255;
  }
  return pixels;
}
