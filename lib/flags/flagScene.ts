import type { LatLon } from '@/lib/geo/sphere';
import { pointFeature, shapeSource, type SceneLayer, type ScenePart } from '@/lib/map/scene';
import { IMAGE_SCALE, LABEL_LAYOUT, LABEL_PAINT } from '@/lib/map/symbols';
import type { Table } from '@/lib/storage/pagedTable';
import { MAP_COLORS } from '@/lib/theme/tokens';
import { glyphOf, typeOf, type ItemType } from '@/lib/types/itemType';
import type { Marker } from './markers';

const LABEL_CHARS = 32;

/** A colored disc with a white rim, and a white glyph on it. */
const discLayers = (source: string, scale: number): SceneLayer[] => [
  {
    id: `${source}-discs`,
    type: 'circle',
    source,
    paint: {
      'circle-color': ['get', 'colour'],
      'circle-radius': ['case', ['has', 'glyph'], 11 * scale, 14],
      'circle-stroke-color': ['case', ['has', 'glyph'], MAP_COLORS.halo, MAP_COLORS.accent],
      'circle-stroke-width': 2 * scale,
    },
  },
  {
    id: `${source}-glyphs`,
    type: 'symbol',
    source,
    filter: ['has', 'glyph'],
    layout: {
      'icon-image': ['get', 'glyph'],
      'icon-size': IMAGE_SCALE * scale,
      'icon-allow-overlap': true,
      'icon-padding': 5,
    },
  },
];

// Upper layers are placed first, so names go beneath the discs and give way to them.
const FLAG_LAYERS: SceneLayer[] = [
  {
    id: 'flag-names',
    type: 'symbol',
    source: 'flag-labels',
    filter: ['has', 'name'],
    layout: {
      ...LABEL_LAYOUT,
      'text-field': ['get', 'name'],
      'text-anchor': 'top',
      'text-offset': [0, 1.45],
      'text-max-width': 9,
    },
    paint: LABEL_PAINT,
  },
  ...discLayers('flags', 1),
  {
    id: 'flag-counts',
    type: 'symbol',
    source: 'flag-labels',
    filter: ['has', 'count'],
    layout: {
      ...LABEL_LAYOUT,
      'text-size': 12,
      'text-field': ['get', 'count'],
      'text-allow-overlap': true,
      'text-padding': 8,
    },
    paint: { 'text-color': MAP_COLORS.control },
  },
];

export function flagsPart(markers: readonly Marker[], types: Table<ItemType>): ScenePart {
  const source = shapeSource(
    markers.map((marker) => {
      const { length } = marker.flags;
      if (length > 1) {
        const count = length < 1000 ? String(length) : `${Math.round(length / 1000)}k`;
        return pointFeature(marker, { colour: MAP_COLORS.halo, count });
      }
      const [{ name, typeId }] = marker.flags;
      return pointFeature(marker, {
        colour: typeOf(types, 'flag', typeId).colour,
        glyph: glyphOf('flag', typeId),
        name: name.length > LABEL_CHARS ? `${[...name].slice(0, LABEL_CHARS).join('')}…` : name,
      });
    }),
  );
  return { sources: { flags: source, 'flag-labels': source }, layers: FLAG_LAYERS };
}

const PIN_LAYERS = discLayers('pin', 1.3);

/** The flag or place whose sheet is open. */
export const pinPart = (at: LatLon, colour: string, glyph: string): ScenePart => ({
  sources: { pin: shapeSource([pointFeature(at, { colour, glyph })]) },
  layers: PIN_LAYERS,
});
