import type { MapSource } from '@/lib/tiles/mapSource';
import type { Tile, TileService } from '@/lib/tiles/tileService';
import { serviceUrl } from './hosts';

const SERVICES: Record<MapSource, string> = { topo: 'USGSTopo', hybrid: 'USGSImageryTopo' };

export function createUsgsTiles(host: string): TileService {
  const urlOf = (source: MapSource, { z, x, y }: Record<keyof Tile, number | string>) =>
    `${serviceUrl(host, SERVICES[source])}/tile/${z}/${y}/${x}`;

  return {
    credit: 'USGS The National Map',
    urlTemplate: (source) => urlOf(source, { z: '{z}', x: '{x}', y: '{y}' }),
    async fetchTile(source, tile, signal) {
      const response = await fetch(urlOf(source, tile), { signal });
      return {
        status: response.status,
        body: new Uint8Array(await response.arrayBuffer()),
        retryAfter: response.headers.get('Retry-After'),
      };
    },
  };
}
