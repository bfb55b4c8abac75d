import { expect, test } from 'vitest';
import { closestOnLine } from '@/lib/geo/closestOnLine';
import { distanceM } from '@/lib/geo/sphere';
import { lineFeature } from '@/lib/map/scene';
import { addTrail, near, pathThrough, trackOf, wander } from '@/test/builders';
import { seededRandom } from '@/test/random';
import { startPhone } from '@/test/standIns/phone';
import { buildCourse } from '../course';
import { createTrailDrawer, trailNear } from '../drawnTrails';
import { formatClimb, profileOf } from '../profile';
import { reversedTrack } from '../reverse';
import { sketchBounds, sketchStrokes } from '../sketch';
import { summarizeTrack } from '../summary';

const withHeights = (heights, fromM = 0) =>
  heights.map((eleM, at) => ({ ...near(fromM + at * 100), eleM }));

test('distance is by the haversine formula with R = 6,371,000 m', () => {
  expect(distanceM({ lat: 0, lon: 0 }, { lat: 0, lon: 1 })).toBeCloseTo(111_194.93, 2);
  expect(distanceM({ lat: 52, lon: 179.5 }, { lat: 52, lon: -179.5 })).toBeCloseTo(68_458, -1);
});

test('a change counts once it is 3 m from the last counted height', async () => {
  expect(await summarizeTrack(trackOf(withHeights([0, 2, 0, 2, 0])))).toMatchObject({
    gainM: 0,
    lossM: 0,
  });
  expect(await summarizeTrack(trackOf(withHeights([0, 1, 2, 3, 4, 5, 6, null, 2])))).toMatchObject({
    gainM: 6,
    lossM: 4,
    minEleM: 0,
    maxEleM: 6,
  });
});

test('a point along a trail has its distance, elevation and grade, and gaps count for nothing', async () => {
  const course = await buildCourse(
    trackOf(withHeights([100, 110, 120]), withHeights([900, 880], 5000)),
  );
  expect(course.figures).toMatchObject({ lengthM: expect.closeTo(300), gainM: 20, lossM: 20 });
  expect(course.spotAt(190)).toMatchObject({
    eleM: expect.closeTo(119),
    grade: expect.closeTo(0.1),
    lon: expect.closeTo(near(190).lon, 7),
  });
  expect(course.spotAt(250)).toMatchObject({
    eleM: expect.closeTo(890),
    grade: expect.closeTo(-0.2),
  });
  expect(course.spotAt(course.figures.lengthM).eleM).toBeCloseTo(880);
  expect(course.alongAt(near(5020, 30), 5)).toBeCloseTo(220, 0);
});

test('the index finds the same nearest point as a scan, near the trail and far from it', async () => {
  const random = seededRandom(5);
  const { line } = await buildCourse(trackOf(wander(70_000, random)));
  for (let trial = 0; trial < 100; trial++) {
    const place = near((random() - 0.5) * 10 ** (2 + (trial % 5)), (random() - 0.5) * 20_000);
    expect(line.nearest(place).offM).toBeCloseTo(closestOnLine(line.xy, 0, 69_999, place).offM, 3);
  }
});

test('a profile has round labels in the user’s units, and a trail without elevations has none', async () => {
  const course = await buildCourse(
    trackOf(withHeights(Array.from({ length: 41 }, (_, at) => 2010 + at * 7))),
  );
  const labelsIn = (units) =>
    ['distanceTicks', 'elevationTicks'].map((axis) =>
      profileOf(course, units)
        [axis].map(({ label }) => label)
        .join(' '),
    );
  expect(labelsIn('metric')).toEqual(['0 1 2 3 4 km', '2,000 2,200 2,400 m']);
  expect(labelsIn('imperial')).toEqual(['0 1 2 mi', '6,500 7,000 7,500 8,000 ft']);
  expect(profileOf(await buildCourse(trackOf(withHeights([null, null]))), 'metric')).toBeNull();
});

test('the climb of a trail that is partly without elevations is given as a least value', async () => {
  const climbOf = async (heights) =>
    formatClimb(await buildCourse(trackOf(withHeights(heights))), 30, 'metric');
  expect(
    await Promise.all(
      [
        [0, 30],
        [0, 30, null],
        [null, null],
      ].map(climbOf),
    ),
  ).toEqual(['30 m', '≥ 30 m', '—']);
});

test('a trail across 180° is drawn, framed and measured the short way', async () => {
  const track = trackOf([
    { lat: 52, lon: 179.75 },
    { lat: 52, lon: -179.75 },
  ]);
  const { sketch } = await summarizeTrack(track);
  expect(lineFeature(sketchStrokes(sketch)[0].line).geometry.coordinates).toEqual([
    [179.75, 52],
    [180.25, 52],
  ]);
  expect(sketchBounds(sketch)).toEqual([179.75, 52, 180.25, 52]);
  const { line } = await buildCourse(track);
  expect(line.nearest({ lat: 52.001, lon: -179.9 })).toMatchObject({
    lon: expect.closeTo(-179.9),
    offM: expect.closeTo(111.19, 1),
  });
});

test('reversing keeps segments and straight legs where they are on the ground', () => {
  const track = trackOf(withHeights([1, 2, 3]), withHeights([4, 5], 900));
  track.points[1].straight = true;
  const reversed = reversedTrack(track);
  expect(reversed.segmentStarts).toEqual([0, 2]);
  expect(reversed.points.map(({ eleM, straight }) => `${eleM}${straight ? '-' : ''}`)).toEqual([
    '5',
    '4',
    '3',
    '2',
    '1-',
  ]);
  expect(reversedTrack(reversed)).toEqual(track);
});

test('a long trail is drawn from its sketch when far, and from its points when near', async () => {
  const app = await startPhone();
  const places = wander(20_000, seededRandom(6));
  const long = await addTrail(app, trackOf(places));
  await addTrail(
    app,
    trackOf(
      pathThrough([
        [900_000, 0],
        [900_100, 0],
      ]),
    ),
  );
  async function drawnAt(zoom) {
    let last;
    await createTrailDrawer(app.library)(
      app.library.state.getState().trails.all(),
      { boxes: [long.bbox], zoom },
      new AbortController().signal,
      (drawn) => (last = drawn),
    );
    return last;
  }
  expect((await drawnAt(7)).map(({ strokes }) => strokes[0].line.length < 203)).toEqual([true]);
  const close = await drawnAt(16);
  expect(
    places.filter((place, at) => at % 100 === 0 && trailNear(close, place, 4) !== close[0].trail),
  ).toEqual([]);
});
