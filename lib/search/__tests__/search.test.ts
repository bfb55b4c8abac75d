import { readFileSync } from 'node:fs';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { readRows } from '@/lib/usgs/arcgis';
import { createLivePlaceSearch, nameClause, namedPlaces } from '@/lib/usgs/places';
import { addFlags, aFlag, HOME, near } from '@/test/builders';
import { hasSamples, samplePath } from '@/test/samples';
import { startPhone } from '@/test/standIns/phone';
import { startUsgs } from '@/test/standIns/usgsServer';
import { createPlaceLookup } from '../placeLookup';
import { readQuery } from '../query';
import { rankPlaces, searchOwn } from '../results';

afterEach(() => void vi.useRealTimers());

const row = (id, name, state, point = [-105, 40]) => ({
  attributes: { gaz_id: id, gaz_name: name, gaz_featureclass: 'Summit', state_alpha: state },
  geometry: { points: [point] },
});
const LAYERS = {
  Landforms: [
    row(1, "O'Neal Hill", 'OK'),
    row(1, "O'Neal Hill", 'OK'),
    ...Array.from({ length: 60 }, (_, at) => row(100 + at, 'Bald Mountain', 'ME', [-69, 45])),
    row(2, 'Bald Mountain', 'CO'),
  ],
  'National Park': [
    {
      attributes: { name: 'Zion National Park' },
      geometry: {
        rings: [
          [
            [-113.2, 37.1],
            [-112.8, 37.5],
            [-113.2, 37.5],
          ],
        ],
      },
    },
  ],
};

async function connect(world, timeoutMs) {
  const usgs = await startUsgs({ layers: LAYERS, ...world });
  onTestFinished(usgs.close);
  return { usgs, search: createLivePlaceSearch(usgs.hosts, timeoutMs).search };
}

test.each([
  ['Mt Whitney', "UPPER(gaz_name) LIKE 'MOUNT WHITNEY%'"],
  ['  boulder,  co', "UPPER(gaz_name) LIKE 'BOULDER%' AND state_alpha='CO'"],
  ['Pike’s Peak', "UPPER(gaz_name) LIKE 'PIKES PEAK%'"],
  ["O'Neal Hill", "UPPER(gaz_name) LIKE 'O''NEAL HILL%'"],
  ['St. Mary Lake, New Mexico', "UPPER(gaz_name) LIKE 'SAINT MARY LAKE%' AND state_alpha='NM'"],
  [
    'Mount Washington',
    "UPPER(gaz_name) LIKE 'MOUNT WASHINGTON%' OR UPPER(gaz_name) LIKE 'MOUNT%' AND state_alpha='WA'",
  ],
  [`100% "a'b_`, `UPPER(gaz_name) LIKE '100 "A''B%'`],
])('%s asks for %s', (text, clause) => {
  expect(nameClause(readQuery(text), 'prefix')).toBe(clause);
});

test('a place is listed once, parks are found, and only addresses go to the Census Bureau', async () => {
  const { usgs, search } = await connect({ renumberedBy: 2 });
  expect(await search("o'neal h")).toEqual([
    { name: "O'Neal Hill", kind: 'Summit', state: 'OK', lat: 40, lon: -105 },
  ]);
  expect(await search('zion national park')).toMatchObject([
    { kind: 'National Park', lat: 37.3, lon: -113 },
  ]);
  expect(await search("x'or'1'='1")).toEqual([]);
  const censusCalls = () =>
    usgs.requests.filter(({ pathname }) => pathname.includes('geocoder')).length;
  expect(censusCalls()).toBe(0);
  await search('12 Main St & Elm #4');
  expect(
    usgs.requests.map(({ searchParams }) => searchParams.get('address')).filter(Boolean),
  ).toEqual(['12 Main St & Elm #4']);
});

test('a nearby place is found even when its name fills a page', async () => {
  const { search } = await connect();
  expect(rankPlaces(await search('bald mtn', { near: HOME }), 'bald mtn', HOME)[0].state).toBe(
    'CO',
  );
});

test.each(['error', 'silence', 500])(
  'whatever answers is shown when the rest give %s, and nothing at all is a failure',
  async (fault) => {
    const { search } = await connect(
      { fault: ({ pathname }) => /query$/.test(pathname) && !pathname.includes('/5/') && fault },
      1500,
    );
    expect(await search("O'Neal Hill")).toHaveLength(1);
    await expect(search('Nowhere')).rejects.toThrow('no answer');
  },
);

test('a failure of the parks alone does not matter', async () => {
  const { search } = await connect({
    fault: ({ pathname }) => pathname.includes('govunits') && 'error',
  });
  expect(await search('Nowhere')).toEqual([]);
});

test('exact names come first, then the nearest, and places outside the US are dropped', () => {
  const places = [
    ['Bear Lake Dam', near(10)],
    ['Bear Lake', near(90_000)],
    ['Bear Lake', { lat: 55, lon: -100 }],
    ['Bear Lake', near(5000)],
  ].map(([name, at]) => ({ name, kind: 'Lake', ...at }));
  expect(rankPlaces(places, 'bear lake', HOME)).toEqual([places[3], places[1], places[0]]);
});

test('a late reply never replaces a newer one, and silence or no connection is said', async () => {
  vi.useFakeTimers();
  const delays = { slow: 5000, quick: 10, never: 1e6 };
  const online = createStore(() => true);
  const search = (name) =>
    new Promise((resolve) => setTimeout(resolve, delays[name], [{ name, ...HOME }]));
  const { state, lookUp } = createPlaceLookup({ online, places: { search } });
  const after = async (text, ms) => (
    lookUp(text, HOME),
    await vi.advanceTimersByTimeAsync(ms),
    state.getState()
  );

  await after('slow', 1000);
  expect(await after('quick', 7000)).toMatchObject({
    status: 'answered',
    places: [{ name: 'quick' }],
  });
  expect(await after('never', 9000)).toEqual({ status: 'unreachable', places: [] });
  online.setState(false, true);
  expect((await after('quick', 0)).status).toBe('unreachable');
});

test('the user’s own flags are found as typed and as spelled out, exact ones first', async () => {
  const app = await startPhone();
  await addFlags(app, [
    aFlag({ name: 'Mount Audubon Trailhead' }),
    aFlag({ name: 'Mount Audubon', ...near(5000) }),
    aFlag({ name: 'Car' }),
  ]);
  expect(
    searchOwn(app.library.state.getState(), 'mt audubon', HOME).items.map(({ name }) => name),
  ).toEqual(['Mount Audubon', 'Mount Audubon Trailhead']);
});

const recorded = (name) => JSON.parse(readFileSync(samplePath('replies', `${name}.json`), 'utf8'));

test.skipIf(!hasSamples)('the recorded replies are read', async () => {
  const read = (name) => readRows(recorded(name));
  const coldMountains = new Map(namedPlaces(read('gnis-query-landforms-cold-mountain').rows));
  expect(coldMountains.size).toBeLessThan(read('gnis-query-landforms-cold-mountain').rows.length);
  expect(coldMountains.get('1010379')).toMatchObject({
    name: 'Cold Mountain Gap',
    kind: 'Gap',
    state: 'NC',
    lon: -82.9965323,
  });
  expect(read('gnis-query-landforms-page').more).toBe(true);
  for (const name of ['apostrophe', 'diacritic'])
    expect(namedPlaces(read(`gnis-query-${name}-no-geometry`).rows)).toEqual([]);
  expect(read('structures-query-cemeteries').rows.every(({ points }) => points.length === 1)).toBe(
    true,
  );
  expect(read('transportation-query-empty')).toEqual({ rows: [], more: false });
  expect(
    read('transportation-query-roads.trimmed').rows.map(({ paths }) => paths[0].length),
  ).toEqual([6, 4]);

  const address = '4600 Silver Hill Rd, Washington, DC';
  const match = await (await connect({ census: recorded('census-match') })).search(address);
  expect(match).toMatchObject([
    {
      name: '4600 Silver Hill Rd, Washington',
      state: 'DC',
      lat: expect.closeTo(38.845),
      lon: expect.closeTo(-76.928),
    },
  ]);
  expect(await (await connect({ census: recorded('census-no-match') })).search(address)).toEqual(
    [],
  );
});
