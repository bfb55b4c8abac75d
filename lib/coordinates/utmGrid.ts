import type { Feature } from 'geojson';
import { centerOf, contains, ringOf, type Bbox } from '@/lib/geo/bbox';
import { between } from '@/lib/geo/bilinear';
import { toLatLon, toLonLat, type LatLon } from '@/lib/geo/sphere';
import type { Surroundings } from '@/lib/map/mapControl';
import { lineFeature, shapeSource, type ScenePart } from '@/lib/map/scene';
import { LABEL_LAYOUT, LABEL_PAINT } from '@/lib/map/symbols';
import { metersPerPoint } from '@/lib/map/viewport';
import { fromUtm, toUtm, zoneOf } from './utm';

const SPACINGS_M = [10, 50, 100, 500, 1000, 5000, 10_000, 50_000, 100_000];
const LEAST_POINTS_APART = 56;
const STEPS_PER_LINE = 8;
const COLOR = '#1B3A8C';

/** Undefined when the view is so wide that only the zones are drawn. */
export const gridSpacingM = (lat: number, zoom: number) =>
  SPACINGS_M.find((meters) => meters / metersPerPoint({ lat, zoom }) >= LEAST_POINTS_APART);

/** The part of a curve that lies between two meridians, ending exactly on them. */
function clipped(curve: (share: number) => LatLon, west: number, east: number): LatLon[] {
  const line: LatLon[] = [];
  let last: LatLon | undefined;
  for (let step = 0; step <= STEPS_PER_LINE; step++) {
    const point = curve(step / STEPS_PER_LINE);
    // proj4 wraps longitudes at 180°, where the first and last zones end.
    point.lon += 360 * Math.round((west - point.lon) / 360);
    const from = last ?? point;
    for (const lon of from.lon < point.lon ? [west, east] : [east, west]) {
      const share = (lon - from.lon) / (point.lon - from.lon);
      if (share > 0 && share < 1) line.push({ lat: between(from.lat, point.lat, share), lon });
    }
    if (contains([west, -90, east, 90], point)) line.push(point);
    last = point;
  }
  return line;
}

function linesInZone(box: Bbox, zone: number, spacingM: number): Feature[] {
  const southern = centerOf(box).lat < 0;
  const meridian = Math.min(Math.max(zone * 6 - 183, box[0]), box[2]);
  const edge = [
    ...ringOf(box).map(toLatLon),
    ...[box[1], box[3]].map((lat) => ({ lat, lon: meridian })),
  ];
  const corners = edge.map((corner) => toUtm(corner, zone, southern));
  const rangeOf = (axis: 'easting' | 'northing') =>
    [Math.min, Math.max].map((pick) => pick(...corners.map((corner) => corner[axis])));

  const lines: Feature[] = [];
  for (const axis of ['easting', 'northing'] as const) {
    const [low, high] = rangeOf(axis);
    const [start, end] = rangeOf(axis === 'easting' ? 'northing' : 'easting');
    for (let value = Math.ceil(low / spacingM) * spacingM; value <= high; value += spacingM) {
      const curve = (share: number) => {
        const across = between(start, end, share);
        return fromUtm({ zone, southern, easting: across, northing: across, [axis]: value });
      };
      const line = clipped(curve, zone * 6 - 186, zone * 6 - 180).map(toLonLat);
      const label = `${value}${axis === 'easting' ? 'E' : 'N'}`;
      if (line.length > 1) lines.push(lineFeature(line, { label, zone, boundary: false }));
    }
  }
  return lines;
}

export function utmGridLines({ boxes, zoom }: Surroundings): Feature[] {
  const lines: Feature[] = [];
  for (const box of boxes) {
    const [south, north] = [Math.max(box[1], -80), Math.min(box[3], 84)];
    const spacingM = gridSpacingM(centerOf(box).lat, zoom);
    for (let zone = zoneOf(box[0]); zone * 6 - 186 < box[2]; zone++) {
      const west = zone * 6 - 186;
      if (west >= box[0]) {
        const meridian = [south, north].map((lat) => toLonLat({ lat, lon: west }));
        lines.push(
          lineFeature(meridian, { label: `Zones ${zone - 1 || 60} | ${zone}`, boundary: true }),
        );
      }
      const part: Bbox = [Math.max(box[0], west), south, Math.min(box[2], west + 6), north];
      if (spacingM) lines.push(...linesInZone(part, zone, spacingM));
    }
  }
  return lines;
}

const LAYERS: ScenePart['layers'] = [
  {
    id: 'utm-halo',
    type: 'line',
    source: 'utm-lines',
    paint: { 'line-color': '#FFFFFF', 'line-opacity': 0.45, 'line-width': 3 },
  },
  {
    id: 'utm-lines',
    type: 'line',
    source: 'utm-lines',
    paint: { 'line-color': COLOR, 'line-width': ['case', ['get', 'boundary'], 2.5, 1] },
  },
  {
    id: 'utm-labels',
    type: 'symbol',
    source: 'utm-labels',
    layout: {
      ...LABEL_LAYOUT,
      'text-size': 11,
      'text-field': ['get', 'label'],
      'symbol-placement': 'line',
      'symbol-spacing': 220,
    },
    paint: { ...LABEL_PAINT, 'text-color': COLOR },
  },
];

export function utmGridPart(surroundings: Surroundings): ScenePart {
  const lines = shapeSource(utmGridLines(surroundings));
  return { sources: { 'utm-lines': lines, 'utm-labels': lines }, layers: LAYERS };
}
