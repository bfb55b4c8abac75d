import { once } from 'node:events';
import { createServer } from 'node:http';

const USUAL_IDS = {
  geonames: {
    'Populated Places': 3,
    Landforms: 5,
    'Streams (Mouth)': 6,
    'Other Hydrographic Features': 7,
  },
  structures: {
    Campgrounds: 60,
    Trailheads: 61,
    Cabins: 62,
    Shelters: 63,
    'Picnic Areas': 64,
    'Visitor/Information Centers': 66,
    'Ranger Stations': 67,
  },
  transportation: { Trails: 37 },
  govunits: { 'National Park': 29, 'National Forest': 31, 'National Wilderness': 32 },
};

const QUERY_FAILED = { error: { code: 400, message: 'Failed to execute query.', details: [] } };

const positionsOf = ({ x, y, points, paths, rings } = {}) =>
  points ?? (paths ?? rings)?.flat() ?? [[x, y]];

/** Understands the clauses that the app sends, and nothing else. */
function matcher(where) {
  const clause = /UPPER\((\w+)\) (=|LIKE) '((?:[^']|'')*)'(?: AND state_alpha='(\w\w)')?( OR |$)/gy;
  const tests = [...where.matchAll(clause)];
  if (where === '1=1') return () => true;
  if (tests.map(([text]) => text).join('') !== where) return null;
  return ({ attributes }) =>
    tests.some(([, field, operator, quoted, state]) => {
      const [name, text] = [attributes[field].toUpperCase(), quoted.replaceAll("''", "'")];
      const matches = operator === '=' ? name === text : name.startsWith(text.slice(0, -1));
      return matches && (!state || state === attributes.state_alpha);
    });
}

function answerQuery(usgs, features, query) {
  const matches = matcher(query.get('where'));
  if (!features || !matches || query.get('outSR') !== '4326') return QUERY_FAILED;
  const [west, south, east, north] = query.get('geometry')?.split(',').map(Number) ?? [
    -180, -90, 180, 90,
  ];
  const inBox = ([x, y]) => x === undefined || (x >= west && x <= east && y >= south && y <= north);
  const all = features.filter(
    (feature) => matches(feature) && positionsOf(feature.geometry).some(inBox),
  );
  const start = Number(query.get('resultOffset'));
  const end = start + Math.min(usgs.pageRows, Number(query.get('resultRecordCount')));
  const recased = ({ attributes, geometry }) => ({
    attributes: Object.fromEntries(
      Object.entries(attributes).map(([name, value]) => [
        usgs.upperCase ? name.toUpperCase() : name,
        value,
      ]),
    ),
    geometry,
  });
  return {
    features: all.slice(start, end).map(recased),
    ...(end < all.length && { exceededTransferLimit: true }),
  };
}

function answerGrid({ heightAt, sendsMask }, query) {
  if (query.get('bboxSR') !== '4326' || query.get('adjustAspectRatio') !== 'false')
    return QUERY_FAILED;
  const [west, south, east, north] = query.get('bbox').split(',').map(Number);
  const [width, height] = query.get('size').split(',').map(Number);
  const count = width * height;
  const body = Buffer.alloc(4 * count + (sendsMask ? Math.ceil(count / 8) : 0));
  for (let at = 0; at < count; at++) {
    const lon = west + (((at % width) + 0.5) * (east - west)) / width;
    const meters = heightAt({
      lon,
      lat: north - ((Math.floor(at / width) + 0.5) * (north - south)) / height,
    });
    body.writeFloatLE(meters ?? (sendsMask ? 0 : -3.4e38), 4 * at);
    if (sendsMask && meters !== null) body[4 * count + (at >> 3)] |= 0x80 >> (at & 7);
  }
  return body;
}

async function answer(usgs, { pathname, searchParams }) {
  if (pathname === '/geocoder/locations/onelineaddress') return usgs.census;
  const [, service, rest] =
    /^\/arcgis\/rest\/services\/(\w+)\/(?:Map|Image)Server(.*)$/.exec(pathname) ?? [];
  const [, z, y, x] = /^\/tile\/(\d+)\/(\d+)\/(\d+)$/.exec(rest) ?? [];
  const source = { USGSTopo: 'topo', USGSImageryTopo: 'hybrid' }[service];
  if (source && z) return usgs.tile(source, { z: +z, x: +x, y: +y });
  if (service === '3DEPElevation' && rest === '/exportImage') return answerGrid(usgs, searchParams);
  if (!USUAL_IDS[service]) return null;

  const layers = Object.entries(USUAL_IDS[service]).map(([name, id]) => ({
    name,
    id: id + usgs.renumberedBy,
  }));
  // Every structures layer is there twice, once for labels.
  if (service === 'structures')
    layers.unshift(...layers.map(({ name, id }) => ({ name, id: id - 35 })));
  if (rest === '') return { layers };
  const layer = layers.find(({ id }) => rest === `/${id}/query`);
  return answerQuery(usgs, layer && (usgs.layers[layer.name] ?? []), searchParams);
}

/**
 * A synthetic National Map and Census geocoder on this machine, at the services' own paths.
 * `fault` is asked about each request, and may name a way in which to misbehave.
 */
export async function startUsgs(world = {}) {
  const usgs = {
    tile: () => null,
    /** ArcGIS features by the name of their layer. */
    layers: {},
    heightAt: () => 1000,
    census: { result: { addressMatches: [] } },
    pageRows: 2000,
    renumberedBy: 0,
    upperCase: false,
    sendsMask: true,
    fault: () => null,
    requests: [],
    ...world,
  };

  const server = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    usgs.requests.push(url);
    const fault = request.url.includes('+') ? 403 : usgs.fault(url);
    if (fault === 'silence') return;
    const reply = fault === 'error' ? QUERY_FAILED : await answer(usgs, url);
    const isJson = reply && !(reply instanceof Uint8Array);
    const status = typeof fault === 'number' ? fault : reply ? 200 : 404;
    const whole = Buffer.from(
      status !== 200 ? '<html>Error</html>' : isJson ? JSON.stringify(reply) : reply,
    );
    const body =
      fault === 'short' || fault === 'cut' ? whole.subarray(0, whole.length >> 1) : whole;
    response.writeHead(status, {
      'Content-Type':
        status !== 200 ? 'text/html' : isJson ? 'application/json' : 'application/octet-stream',
      'Content-Length': fault === 'cut' ? whole.length : body.length,
      'Access-Control-Allow-Origin': '*',
      'Cache-Control': 'no-store',
    });
    if (fault === 'cut') response.write(body, () => response.destroy());
    else response.end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const { port } = server.address();
  const host = `http://127.0.0.1:${port}`;
  return Object.assign(usgs, {
    port,
    hosts: { basemap: host, carto: host, elevation: host, census: host },
    close: () => server.close().closeAllConnections(),
  });
}
