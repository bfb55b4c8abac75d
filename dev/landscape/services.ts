import type { Bbox } from '@/lib/geo/bbox';
import { between } from '@/lib/geo/bilinear';
import { toLonLat } from '@/lib/geo/sphere';
import { reachesUs } from '@/lib/geo/usExtent';
import type { Place } from '@/lib/search/placeSearch';
import { folded, readQuery } from '@/lib/search/query';
import type { NetworkServices } from '@/lib/services';
import { stopIfCanceled } from '@/lib/system/attempts';
import { createPacer } from '@/lib/system/pacer';
import { createQueue } from '@/lib/system/queue';
import { parseTilePath, tilePath } from '@/lib/tiles/tileFile';
import type { TileService } from '@/lib/tiles/tileService';
import { runBounds } from '@/lib/tiles/tileSet';
import { online } from '../controls';
import knownPlaces from '../places.json';
import { cellsAround, type Cell } from './cells';
import { heightAt, toPlace, toXy } from './terrain';

export const SAMPLE_PROTOCOL = 'sample';
const PREFIX = `${SAMPLE_PROTOCOL}://`;

/** How many tiles have been asked for, by the map or by downloads. */
export const sampleTraffic = { tiles: 0 };

function reach(signal?: AbortSignal) {
  if (signal) stopIfCanceled(signal);
  if (!online.getState()) throw new Error('There is no connection');
}

const painters = [0, 1].map(() => ({
  worker: new Worker(new URL('./tileWorker', window.location.href)),
  inTurn: createQueue(),
}));

const fetchTile: TileService['fetchTile'] = (source, tile, signal) => {
  const { worker, inTurn } = painters[sampleTraffic.tiles++ % painters.length];
  return inTurn(async () => {
    reach(signal);
    // As at USGS, the rest of the world stops at zoom 8.
    const bounds = runBounds([tile.y, tile.x, tile.x], tile.z);
    if (tile.z > 8 && !reachesUs(bounds))
      return { status: 404, body: new Uint8Array(0), retryAfter: null };
    const { port1, port2 } = new MessageChannel();
    worker.postMessage({ source, tile }, [port2]);
    const { data } = await new Promise<MessageEvent<ArrayBuffer>>(
      (resolve) => (port1.onmessage = resolve),
    );
    port1.close();
    return { status: 200, body: new Uint8Array(data), retryAfter: null };
  });
};

export async function sampleTileAt(url: string, signal: AbortSignal) {
  const asked = parseTilePath(url.slice(PREFIX.length));
  return asked && fetchTile(asked.source, asked.tile, signal);
}

async function cellsIn([west, south, east, north]: Bbox, signal: AbortSignal) {
  const cells: Cell[] = [];
  const pace = createPacer();
  for (const cell of cellsAround(
    toXy({ lat: north, lon: west }),
    toXy({ lat: south, lon: east }),
  )) {
    reach(signal);
    cells.push(cell);
    await pace();
  }
  return cells;
}

/** The made-up landscape in place of USGS. Nothing leaves the machine. */
export const sampleServices: NetworkServices = {
  tiles: {
    credit: 'Sample map',
    urlTemplate: (source) => PREFIX + tilePath(source, { z: '{z}', x: '{x}', y: '{y}' }),
    fetchTile,
  },

  features: {
    landmarks: async (bbox, signal) =>
      (await cellsIn(bbox, signal)).flatMap((cell) => cell.landmarks),
    trailSegments: async (bbox, signal) =>
      (await cellsIn(bbox, signal))
        .flatMap((cell) => cell.trails)
        .map(({ line, ...trail }) => ({
          ...trail,
          typeId: trail.bike ? 'trail-biking' : 'trail-hiking',
          foot: true,
          paths: [line.map(toPlace).map(toLonLat)],
        })),
  },

  elevations: {
    async grid([west, south, east, north], width, height, signal) {
      const heights = new Float32Array(width * height);
      const pace = createPacer();
      for (let row = 0; row < height; row++) {
        reach(signal);
        const lat = between(north, south, (row + 0.5) / height);
        for (let column = 0; column < width; column++) {
          heights[row * width + column] = heightAt({
            lat,
            lon: between(west, east, (column + 0.5) / width),
          });
        }
        await pace();
      }
      return heights;
    },
  },

  places: {
    async search(text) {
      reach();
      const nearHome = [...cellsAround([-2000, -2000], [5000, 5000])].flatMap(
        (cell) => cell.landmarks,
      );
      const places: Place[] = [
        ...knownPlaces,
        ...nearHome.map((landmark) => ({ ...landmark, state: 'CO' })),
      ];
      const readings = readQuery(text);
      return places.filter((place) =>
        readings.some(
          ({ name, state }) =>
            folded(place.name).startsWith(folded(name)) && (!state || state === place.state),
        ),
      );
    },
  },
};
