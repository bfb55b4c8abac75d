import type { LatLon } from '@/lib/geo/sphere';
import {
  lineFeature,
  pointFeature,
  shapeSource,
  type SceneLayer,
  type ScenePart,
} from '@/lib/map/scene';
import { IMAGE_SCALE } from '@/lib/map/symbols';
import type { Table } from '@/lib/storage/pagedTable';
import { MAP_COLORS } from '@/lib/theme/tokens';
import { typeOf, type ItemType } from '@/lib/types/itemType';
import type { Direction } from './course';
import type { DrawnTrail } from './drawnTrails';
import type { Stroke } from './sketch';

/** A colored line on a casing, which keeps it legible over both topo and imagery. */
export function strokeLayers(
  source: string,
  width: number,
  casing = MAP_COLORS.halo,
): SceneLayer[] {
  const widthOf = (points: number) => [
    'interpolate',
    ['linear'],
    ['zoom'],
    8,
    points * 0.55,
    13,
    points,
  ];
  const layout = { 'line-join': 'round', 'line-cap': 'round' };
  const paint = { 'line-color': ['get', 'colour'], 'line-width': widthOf(width) };
  return [
    {
      id: `${source}-casing`,
      type: 'line',
      source,
      layout: { 'line-join': 'round' },
      paint: { 'line-color': casing, 'line-width': widthOf(width + 3) },
    },
    {
      id: `${source}-solid`,
      type: 'line',
      source,
      filter: ['!', ['get', 'straight']],
      layout,
      paint,
    },
    {
      id: `${source}-dashed`,
      type: 'line',
      source,
      filter: ['==', ['get', 'straight'], true],
      paint: { ...paint, 'line-dasharray': [1.5, 1.2] },
    },
  ];
}

export const strokeFeatures = (strokes: readonly Stroke[], colour: string) =>
  strokes.map(({ line, straight }) => lineFeature(line, { colour, straight }));

const TRAIL_LAYERS = strokeLayers('trails', 3);

export function trailsPart(drawn: readonly DrawnTrail[], types: Table<ItemType>): ScenePart {
  const ownOnTop = [true, false].flatMap((downloaded) =>
    drawn.filter(({ trail }) => (trail.origin === 'download') === downloaded),
  );
  const features = ownOnTop.flatMap(({ trail, strokes }) =>
    strokeFeatures(strokes, typeOf(types, 'trail', trail.typeId).colour),
  );
  return { sources: { trails: shapeSource(features) }, layers: TRAIL_LAYERS };
}

const OPEN_LAYERS = strokeLayers('open-trail', 7);

/** The trail being looked at or followed: bolder, with marks that show which way it runs. */
export const openTrailPart = (
  strokes: readonly Stroke[],
  colour: string,
  direction: Direction,
): ScenePart => ({
  sources: { 'open-trail': shapeSource(strokeFeatures(strokes, colour)) },
  layers: [
    ...OPEN_LAYERS,
    {
      id: 'direction-marks',
      type: 'symbol',
      source: 'open-trail',
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 56,
        'icon-image': 'chevron',
        'icon-size': IMAGE_SCALE,
        'icon-rotate': direction > 0 ? 0 : 180,
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
  ],
});

const PROBE_LAYERS: SceneLayer[] = [
  {
    id: 'probe',
    type: 'circle',
    source: 'probe',
    paint: {
      'circle-color': MAP_COLORS.control,
      'circle-radius': 8,
      'circle-stroke-color': MAP_COLORS.halo,
      'circle-stroke-width': 3.5,
    },
  },
];

/** The chosen point along a trail. */
export const probePart = (at: LatLon): ScenePart => ({
  sources: { probe: shapeSource([pointFeature(at)]) },
  layers: PROBE_LAYERS,
});
