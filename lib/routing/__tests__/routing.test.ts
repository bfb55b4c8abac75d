import { expect, test } from 'vitest';
import { mergeSegments } from '@/lib/features/mergeSegments';
import { distanceM, toLatLon } from '@/lib/geo/sphere';
import { METERS_PER_MILE } from '@/lib/units/format';
import { addTrail, aSegment, near, pathThrough, rows, trackOf } from '@/test/builders';
import { latticeSegments, yosemiteSegments } from '@/test/networks';
import { seededRandom } from '@/test/random';
import { hasSamples } from '@/test/samples';
import { startPhone } from '@/test/standIns/phone';
import { cautionsFor, savePlan } from '../plan';
import { lengthOf, straightMeters, trackOfLegs } from '../route';
import { buildRouter } from '../router';
import { editStops, NO_STOPS } from '../stopHistory';
import { travelMs } from '../travel';

const stopAt = (place, straight = false) => ({ ...place, reachM: 100, straight });
const line = (name, corners, fields) =>
  aSegment(name, pathThrough(corners, 37), { name, ...fields });

async function phoneWith(segments) {
  const app = await startPhone();
  await app.library.change((draft) =>
    mergeSegments(
      app.library,
      draft,
      segments.map((segment) => ({ ...segment, areaId: null })),
    ),
  );
  return app;
}

const routerOf = (app, options) =>
  buildRouter(
    app.library,
    rows(app, 'trails'),
    { mode: 'foot', ownTrails: false, within: [-180, -90, 180, 90], ...options },
    new AbortController().signal,
  );

async function metersBetween(app, from, to, options) {
  const leg = (await routerOf(app, options)).leg(stopAt(near(...from)), stopAt(near(...to)));
  return leg.kind === 'trail' ? Math.round(lengthOf(leg)) : leg.kind;
}

test('trails join where they cross with no point in common, and where one ends just short of another', async () => {
  const app = await phoneWith([
    line('Main', [
      [0, 0],
      [3000, 0],
    ]),
    line('Across', [
      [500, -400],
      [500, 400],
    ]),
    line('Spur', [
      [1500, 6],
      [1500, 500],
    ]),
    line('Apart', [
      [2500, 60],
      [2500, 500],
    ]),
  ]);
  expect(await metersBetween(app, [100, 0], [500, 300])).toBe(700);
  expect(await metersBetween(app, [1500, 400], [100, 0])).toBe(1800);
  expect(await metersBetween(app, [900, 20], [700, -20])).toBe(200);
  expect(await metersBetween(app, [100, 0], [2500, 400])).toBe('unconnected');
});

test('a loop whose ends nearly meet is closed', async () => {
  const app = await phoneWith([
    line('Loop', [
      [0, 0],
      [900, 0],
      [900, 900],
      [0, 900],
      [0, 5],
    ]),
  ]);
  expect(await metersBetween(app, [200, 0], [0, 200])).toBe(400);
});

test('each way of travel keeps to the trails that suit it', async () => {
  const app = await phoneWith([
    line(
      'Lake',
      [
        [0, 0],
        [600, 0],
      ],
      { typeId: 'trail-paddling' },
    ),
    line(
      'Carry',
      [
        [600, 0],
        [1000, 0],
      ],
      { typeId: 'trail-portage' },
    ),
    line(
      'Path',
      [
        [0, 0],
        [0, 300],
        [1000, 300],
        [1000, 0],
      ],
      { bike: false },
    ),
    line(
      'Track',
      [
        [0, 0],
        [0, -500],
        [1000, -500],
        [1000, 0],
      ],
      { bike: true },
    ),
  ]);
  const lengths = ['boat', 'foot', 'bike'].map((mode) =>
    metersBetween(app, [0, 0], [1000, 0], { mode }),
  );
  expect(await Promise.all(lengths)).toEqual([1000, 1600, 2000]);
});

test('the user’s own trails are used only when switched on', async () => {
  const app = await phoneWith([
    line('Around', [
      [0, 0],
      [0, 300],
      [1000, 300],
      [1000, 0],
    ]),
  ]);
  await addTrail(
    app,
    trackOf(
      pathThrough([
        [0, 0],
        [1000, 0],
      ]),
    ),
  );
  expect(await metersBetween(app, [0, 0], [1000, 0])).toBe(1600);
  expect(await metersBetween(app, [0, 0], [1000, 0], { ownTrails: true })).toBe(1000);
});

test('a leg with no connection is straight and says so, also once saved, and is never routed along', async () => {
  const app = await phoneWith([
    line('Main', [
      [0, 0],
      [1000, 0],
    ]),
  ]);
  const router = await routerOf(app);
  const stops = [near(0), near(1000), near(1000, 800)].map((place) => stopAt(place));
  const legs = [router.leg(stops[0], stops[1]), router.leg(stops[1], stops[2])];
  expect(cautionsFor(legs)).toEqual([expect.stringContaining('No trail connects points 2–3')]);
  expect(router.leg(stops[0], stopAt(near(1000), true)).kind).toBe('straight');

  const trail = await savePlan(app.library, trackOfLegs(legs), 'foot');
  expect(straightMeters(await app.library.track(trail))).toBeCloseTo(800, 0);
  expect(trail.sketch.lines.map(({ straight }) => straight)).toEqual([false, true]);
  expect(await metersBetween(app, [0, 0], [1000, 800], { ownTrails: true })).toBe('unconnected');
});

/** Dijkstra over every point of every line. */
function plainDistances(segments, start) {
  const steps = segments.flatMap(({ paths: [path] }) =>
    path.slice(1).flatMap((to, at) => [
      [path[at], to],
      [to, path[at]],
    ]),
  );
  const distances = new Map([[String(start), 0]]);
  for (const open = new Set(distances.keys()); open.size > 0;) {
    const here = [...open].reduce((a, b) => (distances.get(b) < distances.get(a) ? b : a));
    open.delete(here);
    for (const [from, to] of steps.filter((step) => (step.key ??= String(step[0])) === here)) {
      const meters = distances.get(here) + distanceM(toLatLon(from), toLatLon(to));
      if (meters >= (distances.get(String(to)) ?? Infinity)) continue;
      distances.set(String(to), meters);
      open.add(String(to));
    }
  }
  return distances;
}

test.each([1, 2, 3, 4, 5])(
  'on seeded network %i, routes are as long as a plain Dijkstra search says',
  async (seed) => {
    const random = seededRandom(seed);
    const segments = latticeSegments(90, 8, random);
    const router = await routerOf(await phoneWith(segments));
    const points = segments.flatMap(({ paths }) => paths[0]);
    const [start, ...goals] = Array.from(
      { length: 40 },
      () => points[Math.floor(random() * points.length)],
    );
    const expected = plainDistances(segments, start);
    for (const goal of goals) {
      const leg = router.leg(stopAt(toLatLon(start)), stopAt(toLatLon(goal)));
      expect(leg.kind === 'trail' ? lengthOf(leg) : -1).toBeCloseTo(
        expected.get(String(goal)) ?? -1,
        1,
      );
    }
  },
);

test.skipIf(!hasSamples)(
  'Happy Isles to Half Dome is about 7.1 miles, wholly on trails',
  async () => {
    const router = await routerOf(await phoneWith(yosemiteSegments()));
    const leg = router.leg(
      stopAt({ lat: 37.7326, lon: -119.5579 }),
      stopAt({ lat: 37.746, lon: -119.5332 }),
    );
    expect(leg.kind).toBe('trail');
    expect(Math.abs(lengthOf(leg) / METERS_PER_MILE - 7.1)).toBeLessThan(0.1);
  },
);

test('points can be added, moved and removed, doubled back or looped, and each edit undone', () => {
  const edits = [
    ...['a', 'b', 'c'].map((name) => ({ kind: 'add', stop: { name, straight: name === 'b' } })),
    { kind: 'move', index: 2, stop: { name: 'd', straight: false } },
    { kind: 'outAndBack' },
    { kind: 'undo' },
    { kind: 'remove', index: 1 },
    { kind: 'closeLoop' },
    { kind: 'clear' },
    { kind: 'undo' },
  ];
  let history = NO_STOPS;
  const seen = edits.map((edit) =>
    (history = editStops(history, edit)).stops
      .map(({ name, straight }) => (straight ? `-${name}` : name))
      .join(''),
  );
  expect(seen).toEqual(['a', 'a-b', 'a-bc', 'a-bd', 'a-bdb-a', 'a-bd', 'ad', 'ada', '', 'ada']);
});

test('by Naismith’s rule, 10 km and 600 m of climb take three hours', () => {
  expect(travelMs('foot', 10_000, 600)).toBe(3 * 3_600_000);
});
