import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { near, rows, trackOf } from '@/test/builders';
import { createDisk } from '@/test/standIns/disk';
import { startPhone } from '@/test/standIns/phone';
import { createScriptedLocation, rawFix } from '@/test/standIns/scriptedLocation';
import { JOURNAL_PATH } from '../journal';
import { createLiveLine } from '../liveLine';

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: Date.UTC(2026, 6, 4, 15) }));
afterEach(() => void vi.useRealTimers());

const settled = () => new Promise(setImmediate);
const stateOf = (app) => app.recorder.state.getState();
const pointsOf = (app) => stateOf(app).recording?.track.points ?? [];

/** The fix after five more seconds of climbing east. */
function fixAt(eastM, fields) {
  vi.setSystemTime(Date.now() + 5000);
  return rawFix({ ...near(eastM), altitudeM: 2000 + eastM / 4, ...fields });
}

async function walk(app, fromM, toM) {
  for (let eastM = fromM; eastM <= toM; eastM += 8) await app.takeBackgroundFixes([fixAt(eastM)]);
}

async function recordingPhone(disk = createDisk(), overrides = {}) {
  const app = await startPhone(disk, overrides);
  await app.recorder.start();
  await settled();
  return app;
}

test('a pause starts a new segment, its gap counts for nothing, and saved figures equal live ones', async () => {
  const app = await recordingPhone();
  await walk(app, 0, 200);
  await app.recorder.pause();
  await walk(app, 208, 1000);
  await app.recorder.resume();
  await walk(app, 1000, 1096);

  const { tally, track, movingMs } = stateOf(app).recording;
  const elapsedMs = stateOf(app).recording.elapsedMs(Date.now());
  const trail = await app.recorder.stop();
  expect(trail).toMatchObject({
    lengthM: tally.lengthM,
    gainM: tally.gainM,
    timing: { elapsedMs, movingMs },
  });
  expect([Math.round(trail.lengthM), elapsedMs]).toEqual([296, 39 * 5000]);
  expect(trail.gainM).toBeLessThan(75);
  expect(await app.library.track(trail)).toEqual({ points: track.points, segmentStarts: [0, 26] });
  expect(await app.services.files.exists(JOURNAL_PATH)).toBe(false);
});

test('fixes worse than 50 m, or within 5 m of the last point, are dropped', async () => {
  const app = await recordingPhone();
  await app.takeBackgroundFixes([
    fixAt(0),
    fixAt(30),
    fixAt(34),
    fixAt(500, { accuracyM: 51 }),
    fixAt(36),
    fixAt(200, { accuracyM: 50 }),
  ]);
  expect(pointsOf(app).map(({ lon }) => lon)).toEqual(
    [0, 30, 36, 200].map((eastM) => expect.closeTo(near(eastM).lon, 6)),
  );
});

test('a hike killed after each event in turn loses no accepted point', async () => {
  const steps = (fromM, count) =>
    Array.from({ length: count }, (_, at) => (app) => walk(app, fromM + 8 * at, fromM + 8 * at));
  const events = [
    ...steps(0, 8),
    (app) => app.recorder.pause(),
    ...steps(100, 2),
    (app) => app.recorder.resume(),
    ...steps(200, 6),
    (app) => app.recorder.stop(),
  ];
  for (let count = 1; count <= events.length; count++) {
    const disk = createDisk();
    const app = await recordingPhone(disk);
    const accepted = pointsOf(app);
    for (const event of events.slice(0, count)) await event(app);

    const again = await startPhone(disk);
    expect(stateOf(again).status).toBe(stateOf(app).status);
    await again.recorder.stop();
    expect(rows(again, 'trails')).toHaveLength(1);
    expect((await again.library.track(rows(again, 'trails')[0])).points).toEqual(accepted);
  }
});

test('a kill at any write during Stop leaves the trail exactly once', async () => {
  for (let write = 0, killed = true; killed; write++) {
    const disk = createDisk();
    const app = await recordingPhone(disk);
    await walk(app, 0, 80);
    disk.killAt = disk.writes + write;
    await app.recorder.stop().catch(() => {});
    ({ killed } = disk);
    const again = await startPhone(disk);
    expect(
      [...rows(again, 'trails').map((trail) => trail.pointCount), pointsOf(again).length].filter(
        Boolean,
      ),
    ).toEqual([11]);
  }
});

test('a journal cut at any byte keeps every whole record, and recording carries on after it', async () => {
  const first = createDisk();
  const app = await recordingPhone(first);
  await walk(app, 0, 56);
  const journal = first.files.get(JOURNAL_PATH);
  for (let length = 0; length <= journal.length; length++) {
    const disk = createDisk();
    disk.files.set(JOURNAL_PATH, journal.slice(0, length));
    const whole =
      Buffer.from(journal.slice(0, length))
        .toString()
        .match(/"point".*]]/g)?.length ?? 0;
    const again = await startPhone(disk);
    expect(pointsOf(again)).toEqual(pointsOf(app).slice(0, whole));
    await again.recorder.start();
    await walk(again, 900, 900);
    expect(pointsOf(await startPhone(disk))).toHaveLength(whole + 1);
  }
});

test('after a kill the app says how long it was away, and does not draw or time the gap', async () => {
  const disk = createDisk();
  await walk(await recordingPhone(disk), 0, 80);
  vi.setSystemTime(Date.now() + 600_000);
  const app = await startPhone(disk);
  await walk(app, 900, 980);
  expect(stateOf(app).missed).toEqual({ cause: 'closed', ms: 600_000 });
  expect(app.tools.state.getState()).toEqual([{ kind: 'record' }]);
  expect(await app.recorder.stop()).toMatchObject({
    lengthM: expect.closeTo(160, 0),
    timing: { elapsedMs: 110_000 },
  });
});

test('a full disk keeps what was recorded and says so, and catches up when there is room', async () => {
  const disk = createDisk();
  const app = await recordingPhone(disk);
  await walk(app, 0, 80);
  disk.fullAt = disk.writes;
  await walk(app, 88, 160);
  expect(app.notices.state.getState()).toMatchObject([
    { text: "Couldn't save the recording. Not enough storage", failure: true },
  ]);
  await expect(app.recorder.stop()).rejects.toThrow('Not enough storage');
  expect(stateOf(app)).toMatchObject({ status: 'paused', pointCount: 21 });

  disk.fullAt = Infinity;
  await app.recorder.resume();
  expect(stateOf(app).unsaved).toBeNull();
  expect(pointsOf(await startPhone(disk))).toEqual(pointsOf(app));
});

test('repeated and out-of-order batches change nothing', async () => {
  const [plain, jumbled] = [await recordingPhone(), await recordingPhone()];
  const fixes = Array.from({ length: 30 }, (_, at) => fixAt(at * 8));
  await plain.takeBackgroundFixes(fixes);
  for (const batch of [
    fixes.slice(0, 10).reverse(),
    fixes.slice(5, 20),
    fixes.slice(0, 8),
    [...fixes, ...fixes].reverse(),
  ]) {
    await jumbled.takeBackgroundFixes(batch);
    batch.forEach(jumbled.services.location.sendFix);
  }
  await settled();
  expect(pointsOf(jumbled)).toEqual(pointsOf(plain));
  expect(pointsOf(plain)).toHaveLength(30);
});

test('with “always” it records off the screen, and the task runs only while recording', async () => {
  const app = await recordingPhone();
  app.services.foreground.setState(false, true);
  await settled();
  await walk(app, 0, 80);
  expect([app.services.location.backgroundRunning, pointsOf(app).length]).toEqual([true, 11]);
  await app.recorder.stop();
  await settled();
  expect(app.services.location.backgroundRunning).toBe(false);
});

test('started afresh with no screen for each batch, it records one unbroken line', async () => {
  const disk = createDisk();
  let app = await recordingPhone(disk);
  for (let eastM = 0; eastM < 240; eastM += 24) {
    const batch = [0, 8, 16].map((more) => fixAt(eastM + more));
    app = await startPhone(disk, { foreground: createStore(() => false) });
    await app.takeBackgroundFixes(batch);
  }
  expect(stateOf(app)).toMatchObject({ status: 'recording', missed: null });
  expect((await app.recorder.stop()).lengthM).toBeCloseTo(232, 0);
});

test.each([
  ['without “always”', 'whileUsing', true],
  ['with the setting off', 'always', false],
])(
  '%s it pauses off the screen, resumes on return, and says what it missed',
  async (_, permission, backgroundGps) => {
    const app = await recordingPhone(createDisk(), {
      location: createScriptedLocation(permission),
    });
    app.settings.setState({ backgroundGps });
    app.services.foreground.setState(false, true);
    await settled();
    expect(stateOf(app).status).toBe('paused');
    vi.setSystemTime(Date.now() + 90_000);
    app.services.foreground.setState(true, true);
    await settled();
    expect(stateOf(app)).toMatchObject({
      status: 'recording',
      missed: { cause: 'offScreen', ms: 90_000 },
    });
    expect(app.services.system.awakeHolds).toBe(1);

    await app.recorder.pause();
    [false, true].forEach((shown) => app.services.foreground.setState(shown, true));
    await settled();
    expect(stateOf(app).status).toBe('paused');
  },
);

test('the live line never joins two segments, and a new point redraws only its tail', () => {
  const along = (fromM, count) => Array.from({ length: count }, (_, at) => near(fromM + at * 8));
  const draw = createLiveLine(trackOf(along(0, 300), along(9000, 20)));
  const [before, after] = [draw(319), draw(320)];
  expect(after.recorded).toBe(before.recorded);
  const ends = [after.recorded.sources.recorded, after.recording.sources.recording]
    .flatMap(({ data }) => data.features)
    .map(({ geometry: { coordinates } }) => [coordinates[0][0], coordinates.at(-1)[0]]);
  expect(ends).toEqual(
    [
      [0, 1992],
      [1992, 2392],
      [9000, 9152],
    ].map((pair) => pair.map((eastM) => near(eastM).lon)),
  );
});
