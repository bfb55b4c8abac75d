import axios from 'axios';
import { z } from 'zod';
import type { Bbox } from '@/lib/geo/bbox';
import type { LonLat } from '@/lib/geo/sphere';
import { withDeadline, withRetries } from '@/lib/system/attempts';
import { withQuery } from './hosts';

const TIMEOUT_MS = 60_000;
const PAGE_ROWS = 500;
const MOST_PAGES = 200;

/** One feature. Field names are in lower case, whichever case the server used. */
export interface Row {
  fields: Record<string, unknown>;
  points: LonLat[];
  /** The paths of a line, or the rings of a polygon. */
  paths: LonLat[][];
}

/** A layer's name, and the id that it had when last seen. */
export interface Layer {
  name: string;
  id: number;
}

const list = z.custom<unknown[]>(Array.isArray);

// A failed query is answered with HTTP 200 and an `error` in place of `features`.
const replySchema = z.object({
  exceededTransferLimit: z.boolean().optional(),
  features: z.array(
    z.object({
      attributes: z.record(z.string(), z.unknown()),
      geometry: z
        .object({
          x: z.unknown(),
          y: z.unknown(),
          points: list,
          paths: z.array(list),
          rings: z.array(list),
        })
        .partial()
        .nullish(),
    }),
  ),
});

const serviceSchema = z.object({
  layers: z.array(z.object({ id: z.number(), name: z.string(), subLayerIds: list.nullish() })),
});

function positionsIn(candidates: unknown[]): LonLat[] {
  const positions: LonLat[] = [];
  for (const pair of candidates) {
    if (!Array.isArray(pair) || typeof pair[0] !== 'number' || typeof pair[1] !== 'number')
      continue;
    if (Math.abs(pair[0]) > 180 || Math.abs(pair[1]) > 90) continue;
    // As finely as a trail is stored, so that a stored end still meets a newly arrived one.
    positions.push([Math.round(pair[0] * 1e7) / 1e7, Math.round(pair[1] * 1e7) / 1e7]);
  }
  return positions;
}

export function readRows(reply: unknown): { rows: Row[]; more: boolean } {
  const { data } = replySchema.safeParse(reply);
  if (!data) throw new Error("USGS couldn't answer the query");
  const rows = data.features.map(({ attributes, geometry }) => ({
    fields: Object.fromEntries(
      Object.entries(attributes).map(([name, value]) => [name.toLowerCase(), value]),
    ),
    points: positionsIn(geometry?.points ?? [[geometry?.x, geometry?.y]]),
    paths: (geometry?.paths ?? geometry?.rings ?? [])
      .map(positionsIn)
      .filter((path) => path.length > 1),
  }));
  return { rows, more: data.exceededTransferLimit ?? false };
}

/** A field as trimmed text; null when it is absent or blank. */
export function textOf({ fields }: Row, name: string): string | null {
  const value = fields[name];
  return typeof value === 'string' || typeof value === 'number'
    ? String(value).trim() || null
    : null;
}

export const getJson = async (url: string, signal: AbortSignal): Promise<unknown> =>
  (await axios.get(url, { signal })).data;

export async function query(
  layerUrl: string,
  parameters: Parameters<typeof withQuery>[1],
  signal: AbortSignal,
) {
  const all = { ...parameters, returnGeometry: true, outSR: 4326, geometryPrecision: 6, f: 'json' };
  return readRows(await getJson(withQuery(`${layerUrl}/query`, all), signal));
}

/**
 * Gives each layer's address. Layers have been renumbered before, so they are found by name, with
 * the known id when the service's own list cannot be had.
 */
export async function layerUrls(service: string, signal: AbortSignal, timeoutMs = TIMEOUT_MS) {
  const reply = await withDeadline(timeoutMs, signal, (own) =>
    getJson(withQuery(service, { f: 'json' }), own),
  ).catch(() => null);
  const layers = serviceSchema.safeParse(reply).data?.layers ?? [];
  return ({ name, id }: Layer) => {
    const named = layers.filter((layer) => layer.name === name && !layer.subLayerIds?.length);
    return `${service}/${(named.find((layer) => layer.id === id) ?? named.pop())?.id ?? id}`;
  };
}

/** Every row of a layer that touches a box. */
export async function rowsIn(layerUrl: string, bbox: Bbox, signal: AbortSignal, retryMs?: number) {
  const found: Row[] = [];
  for (let page = 0; page < MOST_PAGES; page++) {
    // Full pages sometimes break off midway, so each retry asks for half as much.
    const ask = (failures: number) =>
      withDeadline(TIMEOUT_MS, signal, (own) =>
        query(
          layerUrl,
          {
            where: '1=1',
            geometry: bbox.join(','),
            geometryType: 'esriGeometryEnvelope',
            spatialRel: 'esriSpatialRelIntersects',
            inSR: 4326,
            // Naming one field that has since been dropped would fail the whole query.
            outFields: '*',
            orderByFields: 'objectid',
            resultOffset: found.length,
            resultRecordCount: PAGE_ROWS >> failures,
          },
          own,
        ),
      );
    const { rows, more } = await withRetries(signal, ask, retryMs);
    found.push(...rows);
    if (!more) return found;
    if (rows.length === 0) break;
  }
  throw new Error('USGS never came to the end of its answer');
}
