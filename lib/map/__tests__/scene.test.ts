import { validate } from '@mapbox/mapbox-gl-style-spec';
import { expect, test } from 'vitest';
import { areaDraftPart, areaOutlinesPart, gapsPart } from '@/lib/areas/areaScene';
import { baseMapPart, networkNeed, storedDepths } from '@/lib/areas/baseMap';
import { stripsAlong } from '@/lib/areas/strip';
import { utmGridPart } from '@/lib/coordinates/utmGrid';
import { flagsPart, pinPart } from '@/lib/flags/flagScene';
import { markersFor } from '@/lib/flags/markers';
import { toLonLat } from '@/lib/geo/sphere';
import { beeline, positionPart } from '@/lib/position/positionScene';
import { createLiveLine } from '@/lib/recording/liveLine';
import { straightLeg } from '@/lib/routing/route';
import { routePart } from '@/lib/routing/routeScene';
import { openTrailPart, probePart, trailsPart } from '@/lib/trails/trailScene';
import { aFlag, HOME, near, rows, trackOf, trailFields } from '@/test/builders';
import { aRequest, download } from '@/test/downloads';
import { startPhone } from '@/test/standIns/phone';
import { flatten, SLOTS } from '../scene';

const surroundings = { boxes: [aRequest().bbox], zoom: 13 };
const base = {
  source: 'topo',
  filesUrl: 'file:///documents/',
  revision: 0,
  networkTemplate: 'http://127.0.0.1/{z}/{y}/{x}',
};
const stackOf = ({ layers, sources }) =>
  layers.map(
    ({ source }) =>
      `${sources[source].tiles[0].slice(0, 4)} ${sources[source].minzoom}-${sources[source].maxzoom}`,
  );

test('a scene with every part in it passes Mapbox’s style validator', async () => {
  const { types } = (await startPhone()).library.state.getState();
  const line = [HOME, near(900)];
  const strokes = [{ straight: false, line: line.map(toLonLat) }];
  const scene = {
    tiles: baseMapPart({ ...base, depths: [12, 16], need: { tileZoom: 14, partlyStored: true } }),
    utmGrid: utmGridPart(surroundings),
    areaOutlines: areaOutlinesPart([aRequest()]),
    areaDraft: areaDraftPart(stripsAlong([line], 805, 16)),
    trailGaps: gapsPart([{ line }]),
    trails: trailsPart([{ trail: trailFields(), strokes }], types),
    openTrail: openTrailPart(strokes, '#D61F2C', -1),
    ...createLiveLine(trackOf(line, line))(4),
    wayBack: beeline('way-back')(...line),
    target: beeline('target')(...line),
    flags: flagsPart(markersFor([aFlag(), aFlag(), aFlag(near(900))], [], surroundings), types),
    pin: pinPart(HOME, '#D61F2C', 'flag'),
    route: routePart(line, [straightLeg(...line)], 0, 'metric'),
    probe: probePart(HOME),
    position: positionPart({ ...HOME, accuracyM: 12 }, false, 90),
  };
  expect(new Set(Object.keys(scene))).toEqual(new Set(SLOTS));
  expect(
    validate({ version: 8, glyphs: 'file:///glyphs/{fontstack}/{range}.pbf', ...flatten(scene) }),
  ).toEqual([]);
});

test('the network is needed only where a tile in view is unknown to the index', async () => {
  const app = await startPhone();
  await download(app, { maxZoom: 14 });
  const needAt = (view, source = 'topo') =>
    networkNeed(app.library.state.getState(), source, {
      ...HOME,
      zoom: 13,
      bearing: 0,
      width: 390,
      height: 700,
      ...view,
    });
  expect(needAt({})).toBeNull();
  expect(needAt({ zoom: 14 })).toEqual({ tileZoom: 15, partlyStored: false });
  expect(needAt(near(3500))).toEqual({ tileZoom: 14, partlyStored: true });
  expect(needAt({}, 'hybrid')).toEqual({ tileZoom: 14, partlyStored: false });
  expect(storedDepths(rows(app, 'areas'), 'topo')).toEqual([14]);
});

test('no coarser network tile ever lies over a sharp stored one', () => {
  const stack = (need) => stackOf(baseMapPart({ ...base, depths: [12, 16], need }));
  expect(stack(null)).toEqual(['file 1-12', 'file 13-16']);
  expect(stack({ tileZoom: 14, partlyStored: true })).toEqual([
    'http 13-13',
    'file 1-12',
    'file 13-16',
    'http 14-14',
  ]);
  expect(stack({ tileZoom: 14, partlyStored: false })).toEqual([
    'file 1-12',
    'file 13-16',
    'http 13-13',
    'http 14-14',
  ]);
});

test('flags cluster when crowded, part when zoomed in, and hide by type', () => {
  const flags = [
    aFlag(),
    aFlag(near(60)),
    aFlag({ ...near(1500), typeId: 'flag-water' }),
    aFlag(near(90_000)),
  ];
  const sizes = (zoom, hidden = []) =>
    markersFor(flags, hidden, { ...surroundings, zoom }).map((marker) => marker.flags.length);
  expect([sizes(13), sizes(17), sizes(17, ['flag-water'])]).toEqual([
    [2, 1],
    [1, 1, 1],
    [1, 1],
  ]);
});
