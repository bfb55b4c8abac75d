import { near } from './builders';
import { gaussian, seededRandom } from './random';
import { rawFix } from './standIns/scriptedLocation';

/** Noise of 3 m that is correlated over 60 s, drawn every `stepS`. */
function noise(random, stepS) {
  const kept = Math.exp(-stepS / 60);
  let value = 3 * gaussian(random);
  return () => (value = kept * value + 3 * Math.sqrt(1 - kept ** 2) * gaussian(random));
}

const timed = (count, stepS, make) =>
  Array.from({ length: count }, (_, at) =>
    rawFix({ ...make(at), t: Date.UTC(2099, 0) + at * stepS * 1000 }),
  );

/** 10 km on the level at a walking pace, a fix every 5 m, with noise in its altitude. */
export function flatHike(seed) {
  const error = noise(seededRandom(seed), 3.85);
  return timed(2000, 3.85, (at) => ({ ...near(at * 5.01), altitudeM: 1000 + error() }));
}

export const steadyClimb = (grade) =>
  timed(200 / grade + 1, 3.85, (at) => ({ ...near(at * 5.01), altitudeM: 1000 + at * 5 * grade }));

/** An hour at this speed, a fix every second, with noise in its position. */
export function noisyHour(seed, speedMps) {
  const random = seededRandom(seed);
  const [east, north] = [noise(random, 1), noise(random, 1)];
  return timed(3600, 1, (at) => near(at * speedMps + east(), north()));
}

export async function record(app, fixes) {
  await app.recorder.start();
  await app.takeBackgroundFixes(fixes);
  return app.recorder.stop();
}
