import { ringOf } from '@/lib/geo/bbox';
import { latAt, lonAt } from '@/lib/geo/mercator';
import { toLonLat, type LonLat } from '@/lib/geo/sphere';
import { feature, lineFeature, shapeSource, type ScenePart } from '@/lib/map/scene';
import { MAP_COLORS } from '@/lib/theme/tokens';
import type { Run } from '@/lib/tiles/tileSet';
import type { Gap } from './coverage';
import { exactBoxes, type Shape } from './ground';

/** The edges of a strip that have its tiles on one side only. */
function stripEdges(runs: readonly Run[], z: number): LonLat[][] {
  const corner = (x: number, y: number): LonLat => [lonAt(x / 2 ** z), latAt(y / 2 ** z)];
  const edges: LonLat[][] = [];
  const endsByGridLine = new Map<number, number[]>();
  for (const [y, firstX, lastX] of runs) {
    const ends = [firstX, lastX + 1];
    for (const x of ends) edges.push([corner(x, y), corner(x, y + 1)]);
    for (const line of [y, y + 1])
      endsByGridLine.set(line, ends.concat(endsByGridLine.get(line) ?? []));
  }
  // Along a grid line, the ends of the runs above and below it switch the edge on and off.
  endsByGridLine.forEach((ends, y) => {
    ends.sort((a, b) => a - b);
    for (let at = 0; at < ends.length; at += 2) {
      if (ends[at] < ends[at + 1]) edges.push([corner(ends[at], y), corner(ends[at + 1], y)]);
    }
  });
  return edges;
}

const outlineOf = ({ bbox, maxZoom, strip }: Shape) =>
  feature({
    type: 'MultiLineString',
    coordinates: strip ? stripEdges(strip, maxZoom) : [ringOf(bbox)],
  });

export const areaOutlinesPart = (areas: readonly Shape[]): ScenePart => ({
  sources: { 'area-outlines': shapeSource(areas.map(outlineOf)) },
  layers: [
    {
      id: 'area-outlines',
      type: 'line',
      source: 'area-outlines',
      paint: { 'line-color': MAP_COLORS.accent, 'line-width': 2, 'line-opacity': 0.75 },
    },
  ],
});

/** The ground that is about to be downloaded. */
export const areaDraftPart = (shapes: readonly Shape[]): ScenePart => ({
  sources: {
    'draft-ground': shapeSource(
      shapes
        .flatMap(exactBoxes)
        .map((box) => feature({ type: 'Polygon', coordinates: [ringOf(box)] })),
    ),
    'draft-outline': shapeSource(shapes.map(outlineOf)),
  },
  layers: [
    {
      id: 'draft-ground',
      type: 'fill',
      source: 'draft-ground',
      paint: { 'fill-color': MAP_COLORS.accent, 'fill-opacity': 0.14, 'fill-antialias': false },
    },
    {
      id: 'draft-outline',
      type: 'line',
      source: 'draft-outline',
      paint: { 'line-color': MAP_COLORS.accent, 'line-width': 2.5 },
    },
  ],
});

/** A caution band under the stretches of a trail that are not downloaded. */
export const gapsPart = (gaps: readonly Gap[]): ScenePart => ({
  sources: { gaps: shapeSource(gaps.map((gap) => lineFeature(gap.line.map(toLonLat)))) },
  layers: [
    {
      id: 'gaps',
      type: 'line',
      source: 'gaps',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': MAP_COLORS.caution, 'line-width': 20, 'line-opacity': 0.6 },
    },
  ],
});
