import { expect, test } from 'vitest';
import { geoidHeightM } from '@/lib/position/geoid';
import { near, pathThrough } from '@/test/builders';
import { download } from '@/test/downloads';
import { flatHike, noisyHour, record, steadyClimb } from '@/test/noisyHikes';
import { startPhone } from '@/test/standIns/phone';

const recorded = async (fixes) => record(await startPhone(), fixes);

async function overSeeds(count, measure) {
  const values = await Promise.all(Array.from({ length: count }, (_, seed) => measure(seed)));
  return values.sort((a, b) => a - b);
}

const withLevelGround = (meters) =>
  startPhone(undefined, {
    elevations: { grid: async (_, width, height) => new Float32Array(width * height).fill(meters) },
  });

test.each([0.05, 0.1, 0.25])(
  'a steady 1,000 m climb at a grade of %f reads within 2%%',
  async (grade) => {
    const { gainM, lossM } = await recorded(steadyClimb(grade));
    expect(Math.abs(gainM - 1000)).toBeLessThan(20);
    expect(lossM).toBe(0);
  },
);

test('a flat 10 km with noisy altitude reads under 80 m of gain', async () => {
  const gains = await overSeeds(30, async (seed) => (await recorded(flatHike(seed))).gainM);
  expect(gains[15]).toBeLessThan(80);
});

test('inside a downloaded area it reads under 10 m, and keeps the GPS heights too', async () => {
  const app = await withLevelGround(1000);
  await download(app, { bbox: [-105.6, 40.08, near(10_100).lon, 40.09] });
  const fixes = flatHike(1);
  const trail = await record(app, fixes);
  expect(trail.gainM).toBeLessThan(10);
  expect((await app.library.track(trail)).points[0]).toMatchObject({
    eleM: 1000,
    fromGrid: true,
    gpsEleM: expect.closeTo(fixes[0].altitudeM, 1),
  });
});

test('walking onto and off a downloaded grid is no climb, however much it and the GPS disagree', async () => {
  const app = await withLevelGround(1040);
  await download(app, { bbox: [near(15_000).lon, 40.07, near(15_100).lon, 40.09] });
  const trail = await record(
    app,
    flatHike(1).map((fix, at) => ({ ...fix, ...near(at * 15), altitudeM: 1000 })),
  );
  expect(trail).toMatchObject({ minEleM: 1000, maxEleM: 1040, gainM: 0, lossM: 0 });
});

test('switching between iOS’s foreground and background altitudes adds no climb', async () => {
  const fixes = flatHike(1).map((fix, at) =>
    at % 200 < 100
      ? { ...fix, altitudeM: 1000 }
      : { ...fix, altitudeM: 1000 + geoidHeightM(fix), altitudeAbove: 'ellipsoid' },
  );
  expect(await recorded(fixes)).toMatchObject({ gainM: 0, lossM: 0 });
});

test('one wild altitude adds no climb', async () => {
  const fixes = flatHike(1).map((fix, at) => ({ ...fix, altitudeM: at === 500 ? 1400 : 1000 }));
  expect((await recorded(fixes)).gainM).toBe(0);
});

test('standing still for an hour adds under 50 m', async () => {
  const lengths = await overSeeds(30, async (seed) => (await recorded(noisyHour(seed, 0))).lengthM);
  expect(lengths.at(-1)).toBeLessThan(50);
});

test.each([0.3, 0.6, 1.3])(
  'moving at %f m/s with the same noise reads within 10%%',
  async (speedMps) => {
    const errors = await overSeeds(10, async (seed) =>
      Math.abs((await recorded(noisyHour(seed, speedMps))).lengthM / (3600 * speedMps) - 1),
    );
    expect(errors.at(-1)).toBeLessThan(0.1);
  },
);

test('tight switchbacks keep their length', async () => {
  const corners = Array.from({ length: 21 }, (_, turn) => [(turn % 2) * 48, turn * 6]);
  const [{ t, ...fix }] = flatHike(1);
  const { lengthM } = await recorded(
    pathThrough(corners, 1.1).map((place, at) => ({ ...fix, ...place, t: t + at * 1000 })),
  );
  expect(lengthM / (20 * Math.hypot(48, 6))).toBeGreaterThan(0.88);
});
