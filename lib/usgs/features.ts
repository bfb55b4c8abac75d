import type { FeatureService, Landmark, TrailSegment } from '@/lib/features/featureService';
import { contains, type Bbox } from '@/lib/geo/bbox';
import { toLatLon } from '@/lib/geo/sphere';
import { inPool } from '@/lib/system/pool';
import { layerUrls, rowsIn, textOf, type Layer, type Row } from './arcgis';
import { serviceUrl } from './hosts';
import { FLAG_TYPE_BY_CLASS, LANDFORMS, NAMES_SERVICE, STRUCTURES, TRAILS, WATERS } from './layers';
import { readableName } from './names';

const QUERIES_IN_FLIGHT = 3;

/** Identifiers come with and without braces, in either case. A row with none is known by place. */
const idOf = (row: Row) =>
  (
    textOf(row, 'permanentidentifier') ??
    textOf(row, 'permanent_identifier') ??
    textOf(row, 'globalid')
  )
    ?.replace(/[{}]/g, '')
    .toLowerCase() ?? [row.points[0], row.paths[0]?.slice(0, 2), row.paths[0]?.length].join();

function namedPlace(row: Row, bbox: Bbox): Landmark[] {
  const [id, name, kind] = ['gaz_id', 'gaz_name', 'gaz_featureclass'].map((f) => textOf(row, f));
  const typeId = FLAG_TYPE_BY_CLASS.get(kind ?? '');
  const at = row.points.map(toLatLon).find((point) => contains(bbox, point));
  return id && name && kind && typeId && at
    ? [{ id: `gnis-${id}`, name, kind, typeId, ...at }]
    : [];
}

function structure(row: Row, { kind, typeId }: (typeof STRUCTURES)[number]): Landmark[] {
  const name = readableName(textOf(row, 'name') ?? kind);
  return row.points
    .slice(0, 1)
    .map((at) => ({ id: `usgs-${idOf(row)}`, name, kind, typeId, ...toLatLon(at) }));
}

/** Y, Yes, N and No all occur; anything else says nothing. */
function allows(row: Row, use: string): boolean | null {
  const answer = textOf(row, use) ?? '';
  return /^y/i.test(answer) ? true : /^no?$/i.test(answer) ? false : null;
}

function trailTypeOf(row: Row, name: string | null): string {
  const surface = textOf(row, 'trailtype') ?? '';
  if (/\bportage$/i.test(name ?? '')) return 'trail-portage';
  if (/^water/i.test(surface)) return 'trail-paddling';
  if (/^snow/i.test(surface)) return 'trail-snow';
  const motors = ['motorcycle', 'ohvover50inches', 'ohvisorunder50inches'];
  if (motors.some((use) => allows(row, use))) return 'trail-off-road';
  if (allows(row, 'bicycle')) return 'trail-biking';
  if (allows(row, 'packsaddle') && !allows(row, 'hikerpedestrian')) return 'trail-horse';
  return 'trail-hiking';
}

function trailSegment(row: Row): TrailSegment[] {
  const number = textOf(row, 'trailnumber');
  const given = textOf(row, 'name') ?? textOf(row, 'maplabel') ?? (number && `Trail ${number}`);
  const name = given && readableName(given);
  const uses = { foot: allows(row, 'hikerpedestrian'), bike: allows(row, 'bicycle') };
  const segment = {
    id: idOf(row),
    name,
    typeId: trailTypeOf(row, name),
    ...uses,
    paths: row.paths,
  };
  return row.paths.length > 0 ? [segment] : [];
}

export function createUsgsFeatures(host: string, retryMs?: number): FeatureService {
  async function collect<L extends Layer, T>(
    service: string,
    layers: L[],
    bbox: Bbox,
    signal: AbortSignal,
    read: (row: Row, layer: L) => T[],
  ): Promise<T[]> {
    const urlOf = await layerUrls(serviceUrl(host, service), signal);
    const found: T[][] = [];
    await inPool(layers, QUERIES_IN_FLIGHT, async (layer, index) => {
      const rows = await rowsIn(urlOf(layer), bbox, signal, retryMs);
      found[index] = rows.flatMap((row) => read(row, layer));
    });
    return found.flat();
  }

  return {
    landmarks: async (bbox, signal) => [
      ...(await collect(NAMES_SERVICE, [LANDFORMS, WATERS], bbox, signal, (row) =>
        namedPlace(row, bbox),
      )),
      ...(await collect('structures', STRUCTURES, bbox, signal, structure)),
    ],
    trailSegments: (bbox, signal) =>
      collect('transportation', [TRAILS], bbox, signal, trailSegment),
  };
}
