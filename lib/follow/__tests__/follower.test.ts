import { expect, test } from 'vitest';
import { destination } from '@/lib/geo/sphere';
import { removeItems } from '@/lib/items/removeItems';
import { addTrail, near, pathThrough, rows, trackOf } from '@/test/builders';
import { gaussian, seededRandom } from '@/test/random';
import { createDisk } from '@/test/standIns/disk';
import { startPhone } from '@/test/standIns/phone';
import { rawFix } from '@/test/standIns/scriptedLocation';

let clock = Date.UTC(2099, 0);

async function following(places, disk = createDisk()) {
  const app = await startPhone(disk);
  await app.follower.start({ trailId: (await addTrail(app, trackOf(places))).id });
  return app;
}

/** The progress after each place, as the background task delivers it. */
async function walk(app, places, fields) {
  const steps = [];
  for (const place of places) {
    await app.takeBackgroundFixes([rawFix({ ...place, t: (clock += 4000), ...fields })]);
    steps.push(app.follower.state.getState().progress);
  }
  return steps;
}

const SHAPES = {
  'a straight trail': [
    [0, 0],
    [1000, 0],
  ],
  'a loop': [
    [0, 0],
    [400, 0],
    [400, 300],
    [0, 300],
    [0, 0],
  ],
  'an out-and-back trail': [
    [0, 0],
    [600, 0],
    [0, 0],
  ],
  'switchbacks 15 m apart': Array.from({ length: 9 }, (_, turn) => [(turn % 2) * 120, turn * 7.5]),
  'a lollipop': [
    [0, 0],
    [300, 0],
    [500, 200],
    [500, -200],
    [300, 0],
    [0, 0],
  ],
  'a figure eight': [
    [0, 0],
    [400, 400],
    [400, 0],
    [0, 400],
    [0, 0],
  ],
};

test.each(
  Object.keys(SHAPES).flatMap((shape) => [
    [shape, 'forward'],
    [shape, 'backward'],
  ]),
)('it keeps its place on %s walked %s with a noisy GPS', async (shape, way) => {
  for (let seed = 0; seed < 5; seed++) {
    const app = await following(pathThrough(SHAPES[shape], 20));
    const random = seededRandom(seed);
    const places = pathThrough(way === 'forward' ? SHAPES[shape] : [...SHAPES[shape]].reverse(), 5);
    const steps = await walk(
      app,
      places.map((place) => destination(place, random() * 360, 4 * gaussian(random))),
    );
    const { lengthM } = app.follower.state.getState().course.figures;
    const errors = steps.map(({ leftM }, at) =>
      Math.abs(leftM - lengthM * (1 - at / (places.length - 1))),
    );
    expect(Math.max(...errors.slice(12))).toBeLessThan(60);
    expect(errors.at(-1)).toBeLessThan(15);
    expect(app.services.system.vibrations).toBe(0);
  }
});

test('turning back halfway makes the start the goal, and the descent the climb', async () => {
  const hill = pathThrough([
    [0, 0],
    [1000, 0],
  ]).map((place, at) => ({ ...place, eleM: 2000 - at * 4 }));
  const app = await following(hill);
  expect((await walk(app, hill.slice(0, 61))).at(-1)).toMatchObject({
    direction: 1,
    leftM: expect.closeTo(400, 0),
    climbLeftM: 0,
  });
  expect((await walk(app, hill.slice(50, 60).reverse())).at(-1)).toMatchObject({
    direction: -1,
    leftM: expect.closeTo(500, 0),
    climbLeftM: 200,
  });
});

test('more than 50 m off, allowing for accuracy, it vibrates once and points the way back', async () => {
  const app = await following(pathThrough(SHAPES['a straight trail']));
  const beside = (...offsets) => offsets.map((northM) => near(300, northM));
  await walk(app, beside(0, 54));
  await walk(app, beside(75), { accuracyM: 30 });
  expect(app.services.system.vibrations).toBe(0);

  const last = (await walk(app, beside(60, 48, 70, 900))).at(-1);
  expect(app.services.system.vibrations).toBe(1);
  expect(last).toMatchObject({
    offTrail: true,
    offM: expect.closeTo(900, 0),
    nearest: { lon: expect.closeTo(near(300).lon, 4) },
  });
  await walk(app, beside(10, 80));
  expect(app.services.system.vibrations).toBe(2);
});

test('following carries on after a restart with no screen, and does not repeat its alert', async () => {
  const disk = createDisk();
  await following(pathThrough(SHAPES['a straight trail']), disk);
  const app = await startPhone(disk);
  await walk(app, [near(300, 200)]);
  await new Promise(setImmediate);
  expect([app.services.system.vibrations, app.tools.state.getState()]).toEqual([
    1,
    [{ kind: 'follow' }],
  ]);

  const again = await startPhone(disk);
  await walk(again, [near(300, 210)]);
  expect(again.services.system.vibrations).toBe(0);
});

test('deleting the trail ends following it', async () => {
  const app = await following(pathThrough(SHAPES['a loop']));
  await removeItems(app, rows(app, 'trails'));
  expect([app.follower.goal.getState(), app.tools.state.getState()]).toEqual([null, []]);
});

test('Backtrack leads home along the recording, even when the user wanders the wrong way', async () => {
  const app = await startPhone();
  await app.recorder.start();
  const out = pathThrough([
    [0, 0],
    [500, 0],
    [500, 300],
  ]);
  await walk(app, out);
  const { recording, pointCount } = app.recorder.state.getState();
  await app.follower.start({ trailId: recording.id, backtrackFrom: pointCount });
  const steps = await walk(app, [...out.slice(40).reverse(), ...out.slice(40, 51)]);
  expect([steps[0].leftM, steps[40].leftM, steps.at(-1).leftM].map(Math.round)).toEqual([
    800, 400, 500,
  ]);
});
