import type { RasterSource, ScenePart } from '@/lib/map/scene';
import { clamp, overlaps } from '@/lib/geo/bbox';
import { visibleBoxes, type Viewport } from '@/lib/map/viewport';
import type { LibraryState } from '@/lib/storage/library';
import { NOT_STORED } from '@/lib/tiles/indexBlock';
import type { MapSource } from '@/lib/tiles/mapSource';
import { FIRST_ZOOM, LAST_ZOOM, tilePath } from '@/lib/tiles/tileFile';
import { cornerTiles } from '@/lib/tiles/tileSet';
import { MAX_ZOOMS, type MapArea } from './area';
import { sizeOf } from './tileIndex';

/** What the view needs from the network. */
export interface NetworkNeed {
  tileZoom: number;
  /** Some of the tiles in view are on disk at that zoom. */
  partlyStored: boolean;
}

/** Null when the index knows every tile in view, so that nothing need be asked for. */
export function networkNeed(
  { ready, areas, tileIndex, unsettled }: LibraryState,
  source: MapSource,
  view: Viewport,
): NetworkNeed | null {
  const tileZoom = clamp(Math.round(view.zoom + 1), FIRST_ZOOM, LAST_ZOOM);
  const boxes = visibleBoxes(view);
  const inView = (ground: Pick<MapArea, 'source' | 'bbox'>) =>
    ground.source === source && boxes.some((box) => overlaps(box, ground.bbox));
  if (!ready && areas.all().some(inView)) return null;

  // The map does not look again for a file that it found absent until the download has ended.
  let unknown = unsettled.all().some(inView);
  let partlyStored = false;
  for (const box of boxes) {
    const [first, last] = cornerTiles(box, tileZoom);
    for (let y = first.y; y <= last.y; y++) {
      for (let x = first.x; x <= last.x; x++) {
        const size = sizeOf(tileIndex, source, { z: tileZoom, x, y });
        unknown ||= size === NOT_STORED;
        partlyStored ||= size > 0;
      }
    }
  }
  return unknown ? { tileZoom, partlyStored } : null;
}

/**
 * The zooms at which stored maps end, ascending. Each gets a source of its own, which enlarges its
 * last level. An area that lacks tiles may end at any zoom below its own.
 */
export function storedDepths(areas: readonly MapArea[], source: MapSource): number[] {
  return MAX_ZOOMS.filter((zoom) =>
    areas.some(
      (area) =>
        area.source === source &&
        (zoom === area.maxZoom || (zoom < area.maxZoom && area.storedCount < area.tileCount)),
    ),
  );
}

export interface BaseMap {
  source: MapSource;
  filesUrl: string;
  depths: readonly number[];
  revision: number;
  networkTemplate: string;
  need: NetworkNeed | null;
}

/**
 * Stored tiles, coarse under fine, and over them the network's at exactly the zoom in view: a
 * source that reached lower would cover sharp stored tiles with a blurry parent. The level above
 * comes too, so that zooming never blanks the screen, but lies under anything stored and sharp.
 */
export function baseMapPart({
  source,
  filesUrl,
  depths,
  revision,
  networkTemplate,
  need,
}: BaseMap) {
  const part: ScenePart = { sources: {}, layers: [] };

  function add(name: string, template: string, minzoom: number, maxzoom: number, place = 'over') {
    const id = `${name}-${source}-${minzoom}-${maxzoom}`;
    const raster: RasterSource = {
      type: 'raster',
      tiles: [template],
      tileSize: 256,
      minzoom,
      maxzoom,
    };
    part.sources[id] = raster;
    const paint = { 'raster-fade-duration': 0 };
    part.layers.push({ id: `${id}-${place}`, type: 'raster', source: id, paint });
  }

  const addNetwork = (zoom: number, place?: string) =>
    zoom >= FIRST_ZOOM && add('network', networkTemplate, zoom, zoom, place);

  if (need?.partlyStored) addNetwork(need.tileZoom - 1, 'under');
  const files = filesUrl + tilePath(source, { z: '{z}', x: '{x}', y: '{y}' });
  depths.forEach((depth, at) => add(`stored${revision}`, files, (depths[at - 1] ?? 0) + 1, depth));
  if (need && !need.partlyStored) addNetwork(need.tileZoom - 1);
  if (need) addNetwork(need.tileZoom);
  return part;
}
