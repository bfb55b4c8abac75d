import { destination, distanceM, bearingDeg, toLonLat, type LatLon } from '@/lib/geo/sphere';
import {
  feature,
  lineFeature,
  pointFeature,
  shapeSource,
  type SceneLayer,
  type ScenePart,
} from '@/lib/map/scene';
import { IMAGE_SCALE } from '@/lib/map/symbols';
import { MAP_COLORS } from '@/lib/theme/tokens';
import type { Fix } from './fix';

const CIRCLE_SIDES = 40;

const LAYERS: SceneLayer[] = [
  {
    id: 'accuracy',
    type: 'fill',
    source: 'position',
    filter: ['has', 'accuracy'],
    paint: { 'fill-color': ['get', 'colour'], 'fill-opacity': 0.16 },
  },
  {
    id: 'heading-cone',
    type: 'symbol',
    source: 'position',
    filter: ['has', 'heading'],
    layout: {
      'icon-image': 'cone',
      'icon-size': IMAGE_SCALE,
      'icon-rotate': ['get', 'heading'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
  {
    id: 'position-dot',
    type: 'circle',
    source: 'position',
    filter: ['!', ['has', 'accuracy']],
    paint: {
      'circle-color': ['get', 'colour'],
      'circle-radius': 7.5,
      'circle-stroke-color': MAP_COLORS.halo,
      'circle-stroke-width': 3,
    },
  },
];

export function positionPart(fix: Fix, stale: boolean, headingDeg: number | null): ScenePart {
  const colour = stale ? MAP_COLORS.stale : MAP_COLORS.position;
  const features = [
    pointFeature(fix, headingDeg === null ? { colour } : { colour, heading: headingDeg }),
  ];
  const { accuracyM } = fix;
  if (accuracyM) {
    const ring = Array.from({ length: CIRCLE_SIDES + 1 }, (_, side) =>
      toLonLat(destination(fix, (360 * (side % CIRCLE_SIDES)) / CIRCLE_SIDES, accuracyM)),
    );
    features.push(
      feature({ type: 'Polygon', coordinates: [ring] }, { colour, accuracy: accuracyM }),
    );
  }
  return { sources: { position: shapeSource(features) }, layers: LAYERS };
}

const BEELINE_STEPS = 16;

/** Gives the scene part for a dashed line straight from the user to a goal. */
export function beeline(
  id: string,
  colour = MAP_COLORS.position,
): (from: LatLon, to: LatLon) => ScenePart {
  const layers: SceneLayer[] = [
    {
      id: `${id}-halo`,
      type: 'line',
      source: id,
      paint: { 'line-color': MAP_COLORS.halo, 'line-width': 6 },
    },
    {
      id,
      type: 'line',
      source: id,
      paint: { 'line-color': colour, 'line-width': 3, 'line-dasharray': [2, 1.5] },
    },
  ];
  return (from, to) => {
    const line = Array.from({ length: BEELINE_STEPS + 1 }, (_, step) =>
      toLonLat(
        destination(from, bearingDeg(from, to), (distanceM(from, to) * step) / BEELINE_STEPS),
      ),
    );
    return { sources: { [id]: shapeSource([lineFeature(line)]) }, layers };
  };
}
