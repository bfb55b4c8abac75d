import { boundsOf, centerOf, padded } from '@/lib/geo/bbox';
import { toLatLon } from '@/lib/geo/sphere';
import { SEARCH_TIMEOUT_MS, type Place, type PlaceSearch } from '@/lib/search/placeSearch';
import { readQuery, tidied, type Reading } from '@/lib/search/query';
import { withDeadline } from '@/lib/system/attempts';
import { layerUrls, query, textOf, type Layer, type Row } from './arcgis';
import { findAddresses } from './census';
import { serviceUrl, type Hosts } from './hosts';
import {
  LANDFORMS,
  NAMES_SERVICE,
  POPULATED_PLACES,
  PUBLIC_LANDS,
  STREAMS,
  WATERS,
} from './layers';

const NAME_FIELDS = 'gaz_id,gaz_name,gaz_featureclass,state_alpha,county_name';
const NEARBY_M = 150_000;
const LAYER_LIST_TIMEOUT_MS = 2000;

/** The server runs whatever clause it is sent, so the user's text enters one only through this. */
const quoted = (text: string, wildcard = '') =>
  `'${text
    .replace(/[%_\\]/g, '')
    .toUpperCase()
    .replace(/'/g, "''")}${wildcard}'`;

export const nameClause = (readings: Reading[], match: 'exact' | 'prefix') =>
  readings
    .map(({ name, state }) => {
      const test = match === 'exact' ? `= ${quoted(name)}` : `LIKE ${quoted(name, '%')}`;
      return `UPPER(gaz_name) ${test}${state ? ` AND state_alpha=${quoted(state)}` : ''}`;
    })
    .join(' OR ');

/** By an id that is the same for each county's copy of a place. */
type Found = [id: string, place: Place][];

export const namedPlaces = (rows: Row[]): Found =>
  rows.flatMap((row): Found => {
    const name = textOf(row, 'gaz_name');
    if (!name || row.points.length === 0) return [];
    const kind = textOf(row, 'gaz_featureclass')?.replace('Populated Place', 'Town') ?? 'Place';
    const place = { name, kind, state: textOf(row, 'state_alpha'), ...toLatLon(row.points[0]) };
    return [[textOf(row, 'gaz_id') ?? name, place]];
  });

/** A park comes as several polygons, and is placed at the middle of the one with most corners. */
const publicLands = (rows: Row[], kind: string): Found =>
  rows
    .flatMap((row) => row.paths.map((ring) => ({ name: textOf(row, 'name'), ring })))
    .sort((a, b) => b.ring.length - a.ring.length)
    .flatMap(({ name, ring }): Found =>
      name
        ? [[kind + name, { name, kind, state: null, ...centerOf(boundsOf(ring.map(toLatLon))) }]]
        : [],
    );

export function createLivePlaceSearch(hosts: Hosts, timeoutMs = SEARCH_TIMEOUT_MS): PlaceSearch {
  const finders = new Map<string, ReturnType<typeof layerUrls>>();

  async function rowsOf(
    service: string,
    layer: Layer,
    asked: Parameters<typeof query>[1],
    signal: AbortSignal,
  ) {
    const finder =
      finders.get(service) ??
      layerUrls(
        serviceUrl(hosts.carto, service),
        new AbortController().signal,
        LAYER_LIST_TIMEOUT_MS,
      );
    finders.set(service, finder);
    return (await query((await finder)(layer), { ...asked, resultRecordCount: 50 }, signal)).rows;
  }

  return {
    async search(text, { signal, near, onFound } = {}) {
      const readings = readQuery(text);
      const asks: ((signal: AbortSignal) => Promise<Found>)[] = [];
      const askNames = (layer: Layer, match: 'exact' | 'prefix', within = {}) => {
        const asked = { where: nameClause(readings, match), outFields: NAME_FIELDS, ...within };
        asks.push(async (own) => namedPlaces(await rowsOf(NAMES_SERVICE, layer, asked, own)));
      };

      if (readings.length > 0) {
        askNames(STREAMS, 'exact');
        for (const layer of [POPULATED_PLACES, LANDFORMS, WATERS]) {
          // Rows come unranked and a page can fill up, so exact and near ones are asked for apart.
          askNames(layer, 'exact');
          askNames(layer, 'prefix');
          if (!near) continue;
          const geometry = padded(boundsOf([near]), NEARBY_M)
            .map(Math.round)
            .join(',');
          askNames(layer, 'prefix', { geometry, geometryType: 'esriGeometryEnvelope', inSR: 4326 });
        }
        const park = readings[0].name.replace(/ (national.*|wilderness|np|nf)$/i, '');
        const where = `UPPER(name) LIKE ${quoted(park, '%')}`;
        for (const layer of PUBLIC_LANDS) {
          const asked = { where, outFields: 'name', maxAllowableOffset: 0.01 };
          asks.push(async (own) =>
            publicLands(await rowsOf('govunits', layer, asked, own), layer.name),
          );
        }
      }
      if (/^\d+\w? \S/.test(tidied(text))) {
        asks.unshift(async (own) =>
          (await findAddresses(hosts.census, tidied(text), own)).map((place) => [
            place.name,
            place,
          ]),
        );
      }

      const places = new Map<string, Place>();
      function take(found: Found) {
        for (const [id, place] of found) if (!places.has(id)) places.set(id, place);
        if (found.length > 0) onFound?.([...places.values()]);
      }
      const answers = await Promise.all(
        asks.map((ask) => withDeadline(timeoutMs, signal, ask).then(take, () => null)),
      );
      // "Nothing found" is true only if names and addresses were all searched. Parks are a bonus.
      const needed = answers.slice(0, -PUBLIC_LANDS.length);
      if (places.size === 0 && needed.includes(null)) throw new Error('The search got no answer');
      return [...places.values()];
    },
  };
}
