import { MAP_SOURCES, type MapSource } from './mapSource';
import type { Tile } from './tileService';

export const FIRST_ZOOM = 1;
export const LAST_ZOOM = 16;

export const sourceFolder = (source: MapSource) => `tiles/${source}`;

/** A `.jpg` file may hold a PNG, as the server's replies do. */
export const tilePath = (source: MapSource, { z, x, y }: Record<keyof Tile, number | string>) =>
  `${sourceFolder(source)}/${z}/${x}/${y}.jpg`;

/** Null unless `path` is exactly what `tilePath` gives for a tile that exists. */
export function parseTilePath(path: string): { source: MapSource; tile: Tile } | null {
  const [, name, ...numbers] = /^tiles\/(\w+)\/(\d+)\/(\d+)\/(\d+)\.jpg$/.exec(path) ?? [];
  const source = MAP_SOURCES.find((known) => known === name);
  const [z, x, y] = numbers.map(Number);
  const tile = { z, x, y };
  const exists = z >= FIRST_ZOOM && z <= LAST_ZOOM && x < 2 ** z && y < 2 ** z;
  return source && exists && tilePath(source, tile) === path ? { source, tile } : null;
}

const JPEG = { start: [0xff, 0xd8, 0xff], end: [0xff, 0xd9] };
const PNG = {
  start: [0x89, 0x50, 0x4e, 0x47],
  end: [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82],
};

/** Whether the bytes both begin and end as a JPEG or a PNG does. Some encoders pad with zeros. */
export function isWholeImage(bytes: Uint8Array): boolean {
  let length = bytes.length;
  while (bytes[length - 1] === 0) length--;
  const has = (mark: number[], from: number) => mark.every((byte, at) => bytes[from + at] === byte);
  return [JPEG, PNG].some(({ start, end }) => has(start, 0) && has(end, length - end.length));
}
