import type { MapSource } from './mapSource';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface TileReply {
  status: number;
  body: Uint8Array;
  retryAfter: string | null;
}

export interface TileService {
  /** Shown on the map. */
  credit: string;
  /** The address that the map view draws from, with `{z}`, `{x}` and `{y}` in it. */
  urlTemplate(source: MapSource): string;
  /** Resolves to whatever the server answered, and rejects when no answer arrived. */
  fetchTile(source: MapSource, tile: Tile, signal: AbortSignal): Promise<TileReply>;
}
