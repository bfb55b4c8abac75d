import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pointBetween } from '@/lib/geo/samples';
import { destination } from '@/lib/geo/sphere';
import { countTiles, countTilesIn, hasTile, runsIn, tileAt, tileSetOf } from '@/lib/tiles/tileSet';
import { HOME, near, pathThrough, trackOf } from '@/test/builders';
import { download } from '@/test/downloads';
import { startPhone } from '@/test/standIns/phone';
import { gapsAlong, isOnlyInOtherSource } from '../coverage';
import { tileCountOf } from '../ground';
import { numbered, stripsAlong } from '../strip';
import { describeGaps } from '../words';

const between = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map((part) => min + ((max - min) * part) / 1e6);
const places = fc.record({ lat: between(-15, 71), lon: between(-170, -65) });

test('Brainard Lake is in tile 14/3386/6197', () => {
  expect(tileAt(HOME, 14)).toEqual({ z: 14, x: 3386, y: 6197 });
});

test('the tile count is the sum over zooms of the tiles that cover the box', () => {
  fc.assert(
    fc.property(
      places,
      between(0, 0.4),
      between(0, 0.4),
      fc.integer({ min: 12, max: 16 }),
      ({ lat, lon }, wide, tall, maxZoom) => {
        const bbox = [lon, lat, lon + wide, lat + tall];
        let sum = 0;
        for (let z = 1; z <= maxZoom; z++) {
          const [a, b] = [tileAt({ lat, lon }, z), tileAt({ lat: lat + tall, lon: lon + wide }, z)];
          sum += (b.x - a.x + 1) * (a.y - b.y + 1);
        }
        expect([
          countTilesIn(bbox, maxZoom),
          countTiles(tileSetOf(runsIn(bbox, maxZoom), maxZoom)),
        ]).toEqual([sum, sum]);
      },
    ),
    { seed: 1 },
  );
});

test('a strip covers every point within its width of the trail', () => {
  const legs = fc.array(fc.tuple(between(0, 360), between(1, 9000)), {
    minLength: 1,
    maxLength: 6,
  });
  fc.assert(
    fc.property(
      places,
      legs,
      fc.constantFrom(805, 1609, 3219),
      between(0, 1),
      (start, steps, widthM, share) => {
        const line = steps.reduce(
          (points, step) => [...points, destination(points.at(-1), ...step)],
          [start],
        );
        const tiles = tileSetOf(
          stripsAlong([line], widthM, 16).flatMap(({ strip }) => strip),
          16,
        );
        const onTrail = [
          ...line,
          ...steps.map((_, leg) => pointBetween(line[leg], line[leg + 1], share)),
        ];
        const atTheEdge = onTrail.flatMap((point) =>
          Array.from({ length: 36 }, (_, turn) => destination(point, turn * 10, widthM)),
        );
        expect(atTheEdge.filter((point) => !hasTile(tiles, tileAt(point, 16)))).toEqual([]);
      },
    ),
    { seed: 2, numRuns: 300 },
  );
});

test('a strip past the limit comes as numbered sections, each within it', () => {
  const sections = numbered(
    stripsAlong([[HOME, destination(HOME, 100, 1_500_000)]], 3219, 16),
    'x'.repeat(80),
    'topo',
  );
  expect(sections.map(({ name }) => name)).toEqual(
    [1, 2, 3, 4].map((number) => `${'x'.repeat(71)} (${number} of 4)`),
  );
  expect(Math.max(...sections.map(tileCountOf))).toBeLessThanOrEqual(20_000);
});

test('the gap in a trail’s map is named, and downloading just that closes it', async () => {
  const app = await startPhone();
  const track = trackOf(
    pathThrough(
      [
        [0, 0],
        [16_000, 0],
      ],
      500,
    ),
  );
  const box = (fromM, toM) => ({ bbox: [near(fromM).lon, 40.07, near(toM).lon, 40.1] });
  await download(app, box(-100, 11_650));
  await download(app, box(13_000, 16_100));
  const gaps = await gapsAlong(app.library.state.getState(), track);
  expect(describeGaps(gaps, 'imperial')).toBe("Miles 7.2–8.1 aren't downloaded");
  expect(describeGaps(gaps, 'metric')).toBe("Kilometers 11.6–13.0 aren't downloaded");

  const { tileCount } = await download(app, stripsAlong([gaps[0].line], 805, 16)[0]);
  expect(tileCount).toBeLessThan(80);
  expect(await gapsAlong(app.library.state.getState(), track)).toEqual([]);
});

test('ground that is downloaded only in the other source is recognized', async () => {
  const app = await startPhone();
  await download(app, { source: 'hybrid' });
  const asked = [
    ['topo', HOME],
    ['hybrid', HOME],
    ['topo', near(50_000)],
  ];
  expect(asked.map((each) => isOnlyInOtherSource(app.library.state.getState(), ...each))).toEqual([
    true,
    false,
    false,
  ]);
});
