import { validate } from '@mapbox/mapbox-gl-style-spec';
import { Platform } from 'react-native';
import { MAP_GLYPHS, MAP_IMAGES } from '@/components/map/assets';
import { areaDraftPart, areaOutlinesPart, gapsPart } from '@/lib/areas/areaScene';
import { baseMapPart } from '@/lib/areas/baseMap';
import { utmGridPart } from '@/lib/coordinates/utmGrid';
import { flagsPart, pinPart } from '@/lib/flags/flagScene';
import { flatten } from '@/lib/map/scene';
import { LABEL_FONT } from '@/lib/map/symbols';
import { beeline, positionPart } from '@/lib/position/positionScene';
import { routePart } from '@/lib/routing/routeScene';
import { openTrailPart, probePart, trailsPart } from '@/lib/trails/trailScene';
import { loadTestingLibrary, pass } from './clock';
import { DOCUMENTS } from './native/disk';
import { nativeMap } from './native/mapbox';
import { BUNDLED_ASSET, createPhone } from './native/phone';

const HERE = { lat: 44.46, lon: -110.83 };
const NETWORK = 'https://tiles.test/{z}/{y}/{x}';

const tiles = (need, depths = [12, 13, 14, 15, 16]) =>
  baseMapPart({
    source: 'topo',
    filesUrl: DOCUMENTS,
    depths,
    revision: 0,
    networkTemplate: NETWORK,
    need,
  });

const FULL_SCENE = {
  tiles: tiles({ tileZoom: 14, partlyStored: true }),
  utmGrid: utmGridPart({ boxes: [], zoom: 13 }),
  areaOutlines: areaOutlinesPart([]),
  areaDraft: areaDraftPart([]),
  trailGaps: gapsPart([]),
  trails: trailsPart([]),
  openTrail: openTrailPart([], '#A8522B', 1),
  target: beeline('target')(HERE, { lat: 44.5, lon: -110.8 }),
  flags: flagsPart([]),
  pin: pinPart(HERE, '#A8522B', 'flag'),
  route: routePart([HERE], [], null, 'metric'),
  probe: probePart(HERE),
  position: positionPart({ ...HERE, accuracyM: 5 }, false, 90),
};

let phone, testing, NativeModules;

function boot() {
  phone.boot();
  testing = loadTestingLibrary();
  ({ NativeModules } = require('react-native'));
}

beforeEach(() => {
  jest.clearAllMocks();
  phone = createPhone();
  boot();
});

async function showMap(first = {}) {
  const { createElement } = require('react');
  const { PhoneMap } = require('@/device/map/PhoneMap');
  let props = {
    scene: {},
    images: MAP_IMAGES,
    glyphs: MAP_GLYPHS,
    initialCamera: { ...HERE, zoom: 13, bearing: 20 },
    move: null,
    ...first,
  };
  testing.render(createElement(PhoneMap, props));
  await testing.act(() => pass());
  return {
    ...nativeMap(testing),
    update(change) {
      testing.screen.rerender(createElement(PhoneMap, (props = { ...props, ...change })));
      return nativeMap(testing);
    },
  };
}

test('the token is set, and then telemetry is switched off', async () => {
  await showMap();
  const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
  expect(setAccessToken.mock.calls).toEqual([['pk.test']]);
  expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
  expect(setAccessToken.mock.invocationCallOrder[0]).toBeLessThan(
    setTelemetryEnabled.mock.invocationCallOrder[0],
  );
});

test('with no token there is an error to show, and no native map to crash', async () => {
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  await expect(showMap()).rejects.toThrow('without a Mapbox token');
});

test('the map is flat and bare, on a valid style that needs no network', async () => {
  const { view, style } = await showMap();
  expect(view).toMatchObject({
    projection: 'mercator',
    pitchEnabled: false,
    compassEnabled: false,
    scaleBarEnabled: false,
  });
  expect(validate(style)).toEqual([]);
  expect(view.styleURL.match(/\w+:\/\//g)).toEqual(['file://']);
});

test('stored tiles are read from files, under those of the network', async () => {
  const scene = { tiles: tiles({ tileZoom: 1, partlyStored: false }, [14]) };
  expect(Object.values((await showMap({ scene })).sources)).toMatchObject([
    {
      tileUrlTemplates: [`${DOCUMENTS}tiles/topo/{z}/{x}/{y}.jpg`],
      tileSize: 256,
      minZoomLevel: 1,
      maxZoomLevel: 14,
    },
    { tileUrlTemplates: [NETWORK], tileSize: 256, minZoomLevel: 1, maxZoomLevel: 1 },
  ]);
});

test('layers stack in the order of the scene, whenever their parts come and go', async () => {
  const { update } = await showMap();
  let scene = {};
  const changes = [
    ...Object.entries(FULL_SCENE).reverse(),
    ['tiles', tiles(null, [14])],
    ['flags', null],
    ['tiles', tiles({ tileZoom: 15, partlyStored: true }, [12, 14])],
    ['tiles', tiles({ tileZoom: 15, partlyStored: false }, [12, 14])],
    ['flags', FULL_SCENE.flags],
  ];
  for (const [slot, part] of changes) {
    const { stack, layers } = update({ scene: (scene = { ...scene, [slot]: part }) });
    expect(stack).toEqual(flatten(scene).layers.map(({ id }) => id));
    // Two layers under one anchor would stack by when they mounted.
    expect(new Set(layers.map(({ belowLayerID }) => belowLayerID)).size).toBe(layers.length);
  }
});

test('each layer arrives with its source, its filter and all of its style', async () => {
  const { layers, sources, styleOf, images } = await showMap({ scene: FULL_SCENE });
  for (const { id, source, filter = [], layout, paint } of flatten(FULL_SCENE).layers) {
    expect(layers.find((layer) => layer.id === id)).toMatchObject({ sourceID: source, filter });
    expect(Object.keys(styleOf(id))).toHaveLength(Object.keys({ ...layout, ...paint }).length);
  }
  expect(JSON.parse(sources.position.shape)).toEqual(FULL_SCENE.position.sources.position.data);
  expect(styleOf('heading-cone')).toMatchObject({
    iconImage: 'cone',
    iconSize: 1 / 3,
    iconRotate: ['get', 'heading'],
    iconRotationAlignment: 'map',
  });
  expect(Object.keys(images)).toEqual(Object.keys(MAP_IMAGES));
});

test('a new position sends no other part again', async () => {
  const before = await showMap({ scene: FULL_SCENE });
  const position = positionPart({ lat: 44.5, lon: -110.8 }, false, 10);
  const after = before.update({ scene: { ...FULL_SCENE, position } });
  const sent = Object.keys(after.sources).filter((id) => after.sources[id] !== before.sources[id]);
  expect(sent).toEqual(['position']);
  expect(after.layers.filter((layer) => !before.layers.includes(layer))).toEqual([]);
  expect(after.images).toBe(before.images);
  expect(after.camera).toBe(before.camera);
});

test('each new move is made once, even to the same place', async () => {
  const { camera, update } = await showMap();
  expect(camera.defaultStop).toMatchObject({ zoom: 13, heading: 20 });
  const move = { to: { lat: 40, lon: -105, zoom: 9, bearing: 0 }, durationMs: 450 };
  for (const next of [move, move, { ...move }, { ...move, durationMs: 0 }]) update({ move: next });
  const stops = NativeModules.RNMBXCameraModule.updateCameraStop.mock.calls.map(([, stop]) => stop);
  expect(stops).toMatchObject([
    { mode: 'Ease', duration: 450, zoom: 9, heading: 0 },
    { mode: 'Ease' },
    { mode: 'Move', duration: 0 },
  ]);
  expect(JSON.parse(stops[0].centerCoordinate).geometry.coordinates).toEqual([-105, 40]);
});

test('movements and presses come back as latitude and longitude', async () => {
  const handlers = { onCameraChange: jest.fn(), onPress: jest.fn(), onLongPress: jest.fn() };
  const { view } = await showMap(handlers);
  const event = (payload) => ({
    nativeEvent: { payload: Platform.OS === 'ios' ? JSON.stringify(payload) : payload },
  });
  const properties = { center: [-105, 40], zoom: 9, heading: 30 };
  view.onCameraChanged(event({ properties, gestures: { isGestureActive: true } }));
  view.onPress(event({ geometry: { coordinates: [-106, 41] } }));
  view.onLongPress(event({ geometry: { coordinates: [-107, 42] } }));
  const camera = { lat: 40, lon: -105, zoom: 9, bearing: 30 };
  expect(handlers.onCameraChange).toHaveBeenCalledWith(camera, true);
  expect(handlers.onPress).toHaveBeenCalledWith({ lat: 41, lon: -106 });
  expect(handlers.onLongPress).toHaveBeenCalledWith({ lat: 42, lon: -107 });
});

describe('glyphs', () => {
  test('every character of any name has a file, be it blank', async () => {
    const { style } = await showMap();
    function fileFor(code) {
      const range = `${code & ~255}-${code | 255}`;
      const font = encodeURIComponent(LABEL_FONT);
      return phone.disk.text(style.glyphs.replace('{fontstack}', font).replace('{range}', range));
    }
    expect(fileFor('ʻ'.charCodeAt(0))).toBe(BUNDLED_ASSET);
    expect(fileFor('⛺'.charCodeAt(0))).toBe('\n\x1e\n\x11Noto Sans Regular\x12\t9728-9983');
    for (const code of ['山'.charCodeAt(0), '🐻'.charCodeAt(1), '🐻'.codePointAt(0), 0xfe0f])
      expect(fileFor(code)).toContain(LABEL_FONT);
  });

  test('a full disk costs only the labels, until a start that can write them, once', async () => {
    const writes = phone.disk.failNextWrite('No space left on device');
    expect((await showMap({ scene: FULL_SCENE })).stack).toContain('position-dot');
    const writesAtStart = async () => {
      writes.mockClear();
      boot();
      await showMap();
      return writes.mock.calls.length;
    };
    expect(await writesAtStart()).toBeGreaterThan(256);
    expect(await writesAtStart()).toBe(0);
  });
});
