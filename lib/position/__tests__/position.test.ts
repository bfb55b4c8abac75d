import { afterEach, expect, test, vi } from 'vitest';
import { wrap180 } from '@/lib/geo/sphere';
import { addFlags, addTrail, aFlag, HOME, near, pathThrough, trackOf } from '@/test/builders';
import { gaussian, seededRandom } from '@/test/random';
import { startPhone } from '@/test/standIns/phone';
import { rawFix } from '@/test/standIns/scriptedLocation';
import { daylightAt, describeDaylight } from '../daylight';
import { toFix } from '../fix';
import { arrowDeg, guidanceTo } from '../guidance';
import { steadied, trueHeadingDeg } from '../heading';
import { describeFrom, positionMessage, referencesNear } from '../whereAmI';

afterEach(() => void vi.useRealTimers());

test('elevation is above sea level whichever way the phone measures, and unknown is never 0', () => {
  const elevationOf = (fields) => toFix(rawFix({ lat: 39.7499, lon: -105, ...fields })).elevationM;
  expect(elevationOf({ altitudeM: 1600 })).toBe(1600);
  expect(elevationOf({ altitudeM: 1583, altitudeAbove: 'ellipsoid' })).toBeCloseTo(1600, 0);
  expect(elevationOf({ altitudeM: 0, altitudeAccuracyM: -1 })).toBeNull();
  expect(
    elevationOf({ altitudeM: 0, altitudeAccuracyM: 0, altitudeAbove: 'ellipsoid' }),
  ).toBeNull();
});

test('the GPS runs only while something shows the position and the app is on the screen', async () => {
  const { position, services } = await startPhone();
  const running = async () => (await Promise.resolve(), services.location.fixWatchers.size);
  expect(await running()).toBe(0);
  const [first, second] = [position.watchFix(), position.watchFix()];
  first();
  expect(await running()).toBe(1);
  services.foreground.setState(false, true);
  expect(await running()).toBe(0);
  services.foreground.setState(true, true);
  expect(await running()).toBe(1);
  second();
  expect(await running()).toBe(0);
});

test('a fix goes stale after 30 s, and the direction of travel goes with it', async () => {
  const { position, services } = await startPhone();
  vi.useFakeTimers();
  position.watchFix();
  services.location.sendFix(rawFix({ ...HOME, speedMps: 1.2, courseDeg: 75 }));
  vi.advanceTimersByTime(29_000);
  expect(position.state.getState()).toMatchObject({
    stale: false,
    heading: { degrees: 75, from: 'travel' },
  });
  vi.advanceTimersByTime(2000);
  expect(position.state.getState()).toMatchObject({ stale: true, heading: null });
});

test('a noisy compass is steadied around north, and a real turn is followed at once', () => {
  const random = seededRandom(4);
  let shown = 0;
  const errors = Array.from({ length: 500 }, () =>
    wrap180((shown = steadied(shown, (360 + 5 * gaussian(random)) % 360))),
  );
  expect(Math.hypot(...errors) / Math.sqrt(500)).toBeLessThan(2);
  expect(steadied(350, 80)).toBe(80);
});

test('a heading is made true: -1 means unknown, but other negative values are real', () => {
  expect(trueHeadingDeg({ trueDeg: -4, magneticDeg: 6 }, null)).toBe(356);
  expect(trueHeadingDeg({ trueDeg: -1, magneticDeg: 100 }, null)).toBeNull();
  expect(trueHeadingDeg({ trueDeg: -1, magneticDeg: 100 }, HOME)).toBeCloseTo(107.5, -0.5);
});

test('guidance gives distance, both bearings, the climb and arrival', () => {
  const fix = toFix(rawFix({ ...HOME, altitudeM: 3000 }));
  const way = guidanceTo(near(1000), 3250, fix);
  expect(way).toMatchObject({
    distanceM: expect.closeTo(1000),
    trueDeg: expect.closeTo(90),
    climbM: 250,
    arrived: false,
  });
  expect(way.magneticDeg).toBeCloseTo(82.5, -0.5);
  expect(guidanceTo(near(4), null, fix)).toMatchObject({ arrived: true, climbM: null });
  expect(arrowDeg(10, 350)).toBe(20);
});

test('Where am I names the nearest flag and trail that have real names', async () => {
  const app = await startPhone();
  await addFlags(app, [
    aFlag({ name: 'Flag 3', ...near(5) }),
    aFlag({ name: 'Bear Lake', ...near(-455, -455) }),
  ]);
  await addTrail(
    app,
    trackOf(
      pathThrough(
        [
          [-900, 60],
          [900, 60],
        ],
        600,
      ),
    ),
    { name: 'Fern Trail' },
  );
  const references = await referencesNear(app.library, HOME);
  expect(references.map((each) => describeFrom(each, HOME, 'imperial'))).toEqual([
    '0.4 mi NE of Bear Lake',
    '197 ft S of Fern Trail',
  ]);
  expect(positionMessage(toFix(rawFix(HOME)), references, 'metric')).toMatch(
    /WGS84[^]+40\.08500, -105\.59000[^]+USNG: 13T DE[^]+±5 m\n643 m NE of Bear Lake/,
  );
});

// Pittsburgh's and Denver's are the U.S. Naval Observatory's times.
test.each([
  ['Pittsburgh', { lat: 40.4406, lon: -79.9959 }, '2026-09-18T19:24-04:00'],
  ['Denver', { lat: 39.7392, lon: -104.9903 }, '2026-06-21T20:31-06:00'],
  ['Anchorage', { lat: 61.2181, lon: -149.9003 }, '2019-06-21T23:42-08:00'],
  ['Fairbanks, after midnight', { lat: 64.8378, lon: -147.7164 }, '2024-06-21T00:47-08:00'],
])(
  'sunset in %s is within 2 minutes of the almanac, and a later arrival is after dark',
  (_, place, published) => {
    const sunset = Date.parse(published);
    const now = sunset - 3 * 3_600_000;
    expect(Math.abs(daylightAt(place, now, now).sunset - sunset)).toBeLessThan(120_000);
    expect([-600_000, 600_000].map((ms) => daylightAt(place, now, sunset + ms).afterDark)).toEqual([
      false,
      true,
    ]);
  },
);

test.each([
  ['2026-06-21T23:00-08:00', 'No sunset today', false],
  ['2026-12-21T12:00-09:00', 'No sunrise today', true],
])('at Utqiaġvik on %s: %s', (time, words, afterDark) => {
  const now = Date.parse(time);
  const daylight = daylightAt({ lat: 71.29, lon: -156.79 }, now, now + 4 * 3_600_000);
  expect([describeDaylight(daylight, now, now), daylight.afterDark]).toEqual([
    expect.stringContaining(words),
    afterDark,
  ]);
});
