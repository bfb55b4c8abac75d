import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { toLonLat, unwrapped, type LatLon, type LonLat } from '@/lib/geo/sphere';

export interface RasterSource {
  type: 'raster';
  tiles: [template: string];
  tileSize: 256;
  minzoom: number;
  maxzoom: number;
}

export interface ShapeSource {
  type: 'geojson';
  data: FeatureCollection;
}

/** A layer as the Mapbox style specification writes it. */
export interface SceneLayer {
  id: string;
  type: 'raster' | 'fill' | 'line' | 'circle' | 'symbol';
  source: string;
  filter?: unknown[];
  minzoom?: number;
  maxzoom?: number;
  layout?: Record<string, unknown>;
  paint?: Record<string, unknown>;
}

/**
 * One subject's sources and layers, bottom layer first. A map view updates only the sources and
 * layers whose identity has changed. A raster source never changes under one id, and layers that
 * stay keep their order. The phone draws up to 10 layers of a part.
 */
export interface ScenePart {
  sources: Record<string, RasterSource | ShapeSource>;
  layers: SceneLayer[];
}

/** The parts of the scene from bottom to top. A tap is offered to them from top to bottom. */
export const SLOTS = [
  'tiles',
  'utmGrid',
  'areaOutlines',
  'areaDraft',
  'trailGaps',
  'trails',
  'openTrail',
  'recorded',
  'recording',
  'wayBack',
  'target',
  'flags',
  'pin',
  'probe',
  'position',
  'route',
] as const;
export type Slot = (typeof SLOTS)[number];

/** All that the map draws. */
export type Scene = Partial<Record<Slot, ScenePart | null>>;

export function flatten(scene: Scene): ScenePart {
  const present = SLOTS.flatMap((slot) => scene[slot] ?? []);
  return {
    sources: Object.assign({}, ...present.map((part) => part.sources)),
    layers: present.flatMap((part) => part.layers),
  };
}

export const shapeSource = (features: Feature[]): ShapeSource => ({
  type: 'geojson',
  data: { type: 'FeatureCollection', features },
});

type Properties = Record<string, string | number | boolean>;

export const feature = (geometry: Geometry, properties: Properties = {}): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

export const pointFeature = (at: LatLon, properties?: Properties) =>
  feature({ type: 'Point', coordinates: toLonLat(at) }, properties);

/** The phone's map rejects a whole source over one line with fewer than two positions. */
export const lineFeature = (line: LonLat[], properties?: Properties) =>
  feature(
    { type: 'LineString', coordinates: line.length === 1 ? [line[0], line[0]] : unwrapped(line) },
    properties,
  );
