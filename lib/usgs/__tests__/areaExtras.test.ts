import { fromFile } from 'geotiff';
import { expect, onTestFinished, test } from 'vitest';
import { problemsOf } from '@/lib/areas/words';
import { drape } from '@/lib/elevation/drape';
import { segmentOwners } from '@/lib/features/mergeSegments';
import { toLatLon } from '@/lib/geo/sphere';
import { removeItems } from '@/lib/items/removeItems';
import { lengthOf } from '@/lib/routing/route';
import { edited } from '@/lib/storage/fields';
import { groupBy } from '@/lib/system/groupBy';
import { aSegment, HOME, near, pathThrough, rows, trackOf } from '@/test/builders';
import { areaOf, download, downloadsDone } from '@/test/downloads';
import { sampleFeatures, yosemiteSegments } from '@/test/networks';
import { hasSamples, samplePath } from '@/test/samples';
import { startPhone } from '@/test/standIns/phone';
import { tileBytes } from '@/test/standIns/tiles';
import { startUsgs } from '@/test/standIns/usgsServer';
import { createLiveServices } from '../liveServices';

const box = (fromM, toM) => ({ bbox: [near(fromM).lon, 40.07, near(toM).lon, 40.1] });
const [WEST, EAST] = [box(-100, 1400), box(1100, 3100)];
const slope = ({ lon }) => 3000 + (lon - HOME.lon) * 8500;

const asRow = ({ id, name, paths }, fields) => ({
  attributes: { permanentidentifier: id, name, ...fields },
  geometry: { paths },
});
const trailRow = (id, name, corners, fields) =>
  asRow(aSegment(id, pathThrough(corners, 100), { name }), fields);
const pointAt = (eastM) => ({ x: near(eastM).lon, y: HOME.lat });
const named = (id, name, kind, geometry) => ({
  attributes: { gaz_id: id, gaz_name: name, gaz_featureclass: kind },
  geometry,
});

const TWO_COUNTY_PEAK = named(1, 'Bald Peak', 'Summit', {
  points: [[-106, 41], Object.values(pointAt(200))],
});
const LAYERS = {
  Landforms: [
    TWO_COUNTY_PEAK,
    TWO_COUNTY_PEAK,
    named(2, 'Long Ridge', 'Ridge', { points: [Object.values(pointAt(300))] }),
  ],
  'Other Hydrographic Features': [named(3, 'Shared Lake', 'Lake', pointAt(1200))],
  Campgrounds: [
    {
      attributes: { permanent_identifier: 'a', name: 'PAWNEE CAMPGROUND' },
      geometry: pointAt(400),
    },
  ],
  Shelters: [{ attributes: { permanent_identifier: 'b', name: null }, geometry: pointAt(500) }],
  Trails: [
    trailRow(
      '{A1}',
      'Ridge Trail',
      [
        [0, 0],
        [600, 0],
      ],
      { hikerpedestrian: 'Y' },
    ),
    trailRow(
      'a2',
      'RIDGE',
      [
        [1500, 0],
        [600, 0],
      ],
      { hikerpedestrian: null, bicycle: null },
    ),
    trailRow('a3', 'Ridge Trail', [
      [1500, 0],
      [3000, 0],
    ]),
    trailRow(
      'b1',
      null,
      [
        [0, 300],
        [500, 300],
      ],
      { bicycle: 'Yes' },
    ),
    trailRow(
      'c1',
      'Lake Route',
      [
        [0, 600],
        [400, 600],
      ],
      { trailtype: 'Water Trail' },
    ),
  ],
};
const WEST_FLAGS = [
  'Bald Peak: flag-summit',
  'Pawnee Campground: flag-campsite',
  'Shared Lake: flag-water',
  'Shelter: flag-shelter',
];
const WEST_TRAILS = [
  'Lake Route: trail-paddling 400',
  'Ridge Trail: trail-hiking 1500',
  'Unnamed trail: trail-biking 500',
];

const flagsOf = (app) =>
  rows(app, 'flags')
    .map(({ name, typeId }) => `${name}: ${typeId}`)
    .sort();
const trailsOf = (app) =>
  rows(app, 'trails')
    .map(({ name, typeId, lengthM }) => `${name}: ${typeId} ${Math.round(lengthM)}`)
    .sort();

async function connect(world) {
  const usgs = await startUsgs({ tile: tileBytes, layers: LAYERS, heightAt: slope, ...world });
  onTestFinished(usgs.close);
  return { usgs, app: await startPhone(undefined, createLiveServices(usgs.hosts, 1)) };
}

/** Misbehaves the first time that each query or grid is asked for. */
function atFirst(fault) {
  const seen = new Set();
  return ({ pathname }) =>
    /query|export/.test(pathname) && !seen.has(pathname) && seen.add(pathname) && fault;
}

test.each([
  ['behaves', {}],
  ['pages a row at a time', { pageRows: 1 }],
  ['has renumbered its layers', { renumberedBy: 4 }],
  ['spells its fields in capitals', { upperCase: true }],
  ['sends no mask', { sendsMask: false }],
  ['will not list its layers', { fault: ({ pathname }) => pathname.endsWith('MapServer') && 500 }],
  ['sends errors with HTTP 200', { fault: atFirst('error') }],
  ['breaks off its replies', { fault: atFirst('cut') }],
  ['sends short bodies', { fault: atFirst('short') }],
  [
    'always times out on a whole piece',
    { fault: ({ searchParams }) => searchParams.get('size') === '256,256' && 504 },
  ],
])('an area gets its flags, trails and elevations from a server that %s', async (_, world) => {
  const { app } = await connect(world);
  const area = await download(app, WEST);
  expect([area.state, problemsOf(area), area.flags.count, area.trails.count]).toEqual([
    'complete',
    [],
    4,
    3,
  ]);
  expect([flagsOf(app), trailsOf(app)]).toEqual([WEST_FLAGS, WEST_TRAILS]);
  for (const flag of rows(app, 'flags'))
    expect(flag.elevationFt * 0.3048).toBeCloseTo(slope(flag), 0);
});

test.each([
  [/transportation/, 'Trails missing'],
  [/geonames|3DEP/, 'Elevations and flags missing'],
])(
  'when %s keeps failing the tiles stay usable, and Repair brings what is missing',
  async (failing, problem) => {
    const { app, usgs } = await connect({
      fault: ({ pathname }) => failing.test(pathname) && 'error',
    });
    const area = await download(app, WEST);
    expect([area.state, area.progress, problemsOf(area)]).toEqual(['complete', 1, [problem]]);
    usgs.fault = () => null;
    await app.downloads.resume(area.id);
    await downloadsDone(app);
    expect([problemsOf(areaOf(app, area.id)), flagsOf(app), trailsOf(app)]).toEqual([
      [],
      WEST_FLAGS,
      WEST_TRAILS,
    ]);
  },
);

test.each([true, false])(
  'an area with no trails is whole, and ground with no data has no height (mask: %s)',
  async (sendsMask) => {
    const { app } = await connect({
      layers: {},
      sendsMask,
      heightAt: ({ lon }) => (lon > near(700).lon ? null : -84.6),
    });
    expect(problemsOf(await download(app, WEST))).toEqual([]);
    expect(await app.grids.heightsAt([near(100), near(1000), near(90_000)])).toEqual([
      expect.closeTo(-84.6),
      null,
      null,
    ]);
  },
);

test('a line without elevations gets a profile from the grid, also between its points', async () => {
  const { app } = await connect({
    heightAt: ({ lon }) => 3000 - Math.abs(lon - near(600).lon) * 8500,
  });
  await download(app, WEST);
  const heights = (await drape(app.grids, trackOf([HOME, near(1200)]))).points.map(
    ({ eleM }) => eleM,
  );
  expect([heights.length, Math.max(...heights) - heights[0]]).toEqual([
    41,
    expect.closeTo(60, -0.5),
  ]);
});

test('a neighbor extends a trail and doubles nothing, and deleting keeps what the other covers', async () => {
  const { app } = await connect();
  const west = await download(app, WEST);
  const { id } = rows(app, 'trails').find(({ name }) => name === 'Ridge Trail');
  const east = await download(app, EAST);
  expect([flagsOf(app), rows(app, 'trails').length]).toEqual([WEST_FLAGS, 3]);
  expect(Math.round(app.library.state.getState().trails.get(id).lengthM)).toBe(3000);

  await app.downloads.remove(west.id);
  expect([flagsOf(app), trailsOf(app)]).toEqual([
    ['Shared Lake: flag-water'],
    ['Ridge Trail: trail-hiking 3000'],
  ]);
  await app.downloads.remove(east.id);
  expect([flagsOf(app), trailsOf(app)]).toEqual([[], []]);
});

test('no download undoes an edit or a deletion, and what was edited outlives its area', async () => {
  const { app } = await connect();
  const areas = [await download(app, WEST)];
  const find = (table, name) => rows(app, table).find((item) => item.name === name);
  await app.library.change((draft) => {
    draft.flags.put(edited(find('flags', 'Bald Peak'), { name: 'Lunch' }));
    draft.trails.put(edited(find('trails', 'Ridge Trail'), { notes: 'Washed out' }));
  });
  await removeItems(app, [find('flags', 'Shelter'), find('trails', 'Lake Route')]);

  areas.push(await download(app, box(-200, 3200)));
  expect(flagsOf(app)).toEqual(['Lunch: flag-summit', ...WEST_FLAGS.slice(1, 3)]);
  expect(trailsOf(app)).toEqual([WEST_TRAILS[1], ...WEST_TRAILS.slice(1)]);
  for (const { id } of areas) await app.downloads.remove(id);
  expect([flagsOf(app), trailsOf(app)]).toEqual([['Lunch: flag-summit'], [WEST_TRAILS[1]]]);
});

test.skipIf(!hasSamples)(
  'Yosemite, as two overlapping areas, keeps every line once and joins by name',
  async () => {
    const segments = yosemiteSegments();
    const Trailheads = sampleFeatures('yosemite', 'trailheads.geojson').map(
      ({ properties, geometry }, at) => ({
        attributes: { permanent_identifier: `head-${at}`, name: properties.name },
        geometry: { x: geometry.coordinates[0], y: geometry.coordinates[1] },
      }),
    );
    const { app } = await connect({
      layers: { Trails: segments.map((each) => asRow(each)), Trailheads },
      fault: ({ pathname }) => /3DEP/.test(pathname) && 504,
    });
    await download(app, { bbox: [-120, 37.4, -119.5, 38.4], maxZoom: 12 });
    await download(app, { bbox: [-119.6, 37.4, -119, 38.4], maxZoom: 12 });

    const trails = rows(app, 'trails');
    const sourceM = segments.reduce(
      (sum, { paths }) => sum + lengthOf({ points: paths[0].map(toLatLon) }),
      0,
    );
    expect(trails.reduce((sum, { lengthM }) => sum + lengthM, 0)).toBeCloseTo(sourceM, 2);
    expect(trails.flatMap(({ survey }) => survey)).toHaveLength(1081);
    expect(rows(app, 'flags')).toHaveLength(73);

    const owners = segmentOwners(trails);
    const ends = segments
      .filter(({ name }) => name)
      .flatMap(({ id, name, paths: [path] }) =>
        [path[0], path.at(-1)].map((end) => ({ id, key: name + end })),
      );
    const split = [...groupBy(ends, ({ key }) => key).values()].filter(
      (touching) => new Set(touching.map(({ id }) => owners.get(id))).size > 1,
    );
    expect(split).toEqual([]);
  },
);

test.skipIf(!hasSamples)('Yosemite’s elevations match the source grid within 1 m', async () => {
  const image = await (await fromFile(samplePath('areas', 'yosemite', 'dem.tif'))).getImage();
  const [[heights], [west, north], [step]] = [
    await image.readRasters(),
    image.getOrigin(),
    image.getResolution(),
  ];
  const width = image.getWidth();
  const { app } = await connect({
    heightAt: ({ lat, lon }) =>
      heights[Math.floor((north - lat) / step) * width + Math.floor((lon - west) / step)] ?? null,
  });
  await download(app, { bbox: image.getBoundingBox(), maxZoom: 12 });
  const centers = Array.from(heights, (_, at) => ({
    lat: north - (Math.floor(at / width) + 0.5) * step,
    lon: west + ((at % width) + 0.5) * step,
  }));
  expect(
    (await app.grids.heightsAt(centers)).filter((meters, at) => Math.abs(meters - heights[at]) > 1),
  ).toEqual([]);
});
