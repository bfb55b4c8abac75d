import { pointBetween } from '@/lib/geo/samples';
import { toLonLat } from '@/lib/geo/sphere';
import { pointFeature, shapeSource, type SceneLayer, type ScenePart } from '@/lib/map/scene';
import { LABEL_LAYOUT, LABEL_PAINT } from '@/lib/map/symbols';
import type { Units } from '@/lib/settings/settings';
import { MAP_COLORS } from '@/lib/theme/tokens';
import { strokeFeatures, strokeLayers } from '@/lib/trails/trailScene';
import { formatDistance } from '@/lib/units/format';
import type { LatLon } from '@/lib/geo/sphere';
import { lengthOf, type Leg } from './route';

const LAYERS: SceneLayer[] = [
  ...strokeLayers('route', 4.5),
  {
    id: 'leg-lengths',
    type: 'symbol',
    source: 'route-labels',
    filter: ['has', 'length'],
    layout: {
      ...LABEL_LAYOUT,
      'text-size': 14,
      'text-field': ['get', 'length'],
      'text-offset': [0, -1.1],
    },
    paint: { ...LABEL_PAINT, 'text-halo-width': 2.5 },
  },
  {
    id: 'stops',
    type: 'circle',
    source: 'stops',
    paint: {
      'circle-color': ['case', ['get', 'chosen'], MAP_COLORS.accent, MAP_COLORS.control],
      'circle-radius': ['case', ['get', 'chosen'], 14, 11],
      'circle-stroke-color': MAP_COLORS.halo,
      'circle-stroke-width': 2.5,
    },
  },
  {
    id: 'stop-numbers',
    type: 'symbol',
    source: 'route-labels',
    filter: ['has', 'number'],
    layout: { ...LABEL_LAYOUT, 'text-field': ['get', 'number'], 'text-allow-overlap': true },
    paint: { 'text-color': MAP_COLORS.onControl },
  },
];

/** Numbered stops and the legs between them. Straight legs carry their lengths. */
export function routePart(
  stops: readonly LatLon[],
  legs: readonly Leg[],
  chosen: number | null,
  units: Units,
): ScenePart {
  // Where a loop or a return puts two stops on one spot, the later number shows.
  const discs = new Map(
    stops.map((stop, index) => [
      toLonLat(stop).join(),
      pointFeature(stop, { number: String(index + 1), chosen: index === chosen }),
    ]),
  );
  const lengths = legs
    .filter(({ kind }) => kind !== 'trail')
    .map((leg) =>
      pointFeature(pointBetween(leg.points[0], leg.points[1], 0.5), {
        length: formatDistance(lengthOf(leg), units),
      }),
    );
  const strokes = legs.map(({ kind, points }) => ({
    straight: kind !== 'trail',
    line: points.map(toLonLat),
  }));
  return {
    sources: {
      route: shapeSource(strokeFeatures(strokes, MAP_COLORS.control)),
      stops: shapeSource([...discs.values()]),
      'route-labels': shapeSource([...lengths, ...discs.values()]),
    },
    layers: LAYERS,
  };
}
