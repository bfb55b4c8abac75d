import { pass } from './clock';
import { fixAfter, launch } from './launch';
import { nativeMap } from './native/mapbox';
import { createPhone } from './native/phone';

const STEP = { meters: 20, ms: 15_000 };
let phone, walkedM;

beforeEach(() => {
  phone = createPhone();
  walkedM = 0;
});

const nextFix = () => fixAfter((walkedM += STEP.meters));
const toWatcher = () => phone.gps.sendFix(nextFix());
const toTask = () => phone.gps.runTask({ locations: [nextFix()] });

async function startRecording() {
  const running = await launch(phone);
  await running.after(() => phone.gps.sendFix(fixAfter(0)));
  await running.press('Record');
  await running.press('Start');
  async function walk(steps, deliver) {
    for (let step = 0; step < steps; step++) await running.after(deliver, STEP.ms);
  }
  return { ...running, walk };
}

async function stopRecording({ app, after, press }) {
  await after(() => app.tools.open({ kind: 'record' }));
  await press('Stop');
  expect(phone.gps.task).toBeNull();
  const [trail] = app.library.state.getState().trails.all();
  const { segmentStarts } = await app.library.track(trail);
  return { meters: Math.round(trail.lengthM), segments: segmentStarts.length };
}

test('a recording goes on in a pocket', async () => {
  phone.gps.status.always = 'undetermined';
  const running = await startRecording();
  await running.walk(3, toWatcher);
  await running.after(() => phone.setAppState('background'));
  expect(phone.gps.watches.size).toBe(0);
  await running.walk(5, toTask);
  await running.after(() => phone.setAppState('active'));
  await running.walk(2, toWatcher);
  const [line] = JSON.parse(nativeMap(running.testing).sources.recording.shape).features;
  expect(line.geometry.coordinates).toHaveLength(11);
  expect(await stopRecording(running)).toEqual({ meters: 200, segments: 1 });
});

test('without "always" it pauses off the screen, and says so', async () => {
  phone.gps.status.always = 'denied';
  const running = await startRecording();
  expect(phone.gps.task).toBeNull();
  await running.walk(2, toWatcher);
  await running.after(() => phone.setAppState('background'), 120_000);
  await running.after(() => phone.setAppState('active'));
  expect(running.screen.getByText(/Recording paused for 2 min/)).toBeTruthy();
  await running.walk(3, toWatcher);
  expect(await stopRecording(running)).toEqual({ meters: 80, segments: 2 });
});

/** Starts the app as the system does to deliver fixes: with no screen. */
function startForTask() {
  phone.boot('background');
  require('@/index');
}

test('after a kill, fixes are recorded with no screen mounted', async () => {
  await (await startRecording()).walk(2, toWatcher);
  jest.setSystemTime(Date.now() + 600_000);
  startForTask();
  for (let step = 0; step < 4; step++) await Promise.all([toTask(), pass(STEP.ms)]);
  expect(await stopRecording(await launch(phone))).toEqual({ meters: 100, segments: 2 });
});

test('the line stays whole when the system starts the app afresh for every batch', async () => {
  await (await startRecording()).walk(2, toWatcher);
  for (let step = 0; step < 3; step++) {
    startForTask();
    await Promise.all([toTask(), pass(STEP.ms)]);
  }
  expect(await stopRecording(await launch(phone))).toEqual({ meters: 100, segments: 1 });
});

test('a screen that throws shows the recovery page, and the recording carries on', async () => {
  const running = await startRecording();
  const { screen, after, press, walk } = running;
  const fault = jest.spyOn(require('@/lib/map/scaleBar'), 'scaleBar').mockImplementation(() => {
    throw new Error('A fault in the scale bar');
  });
  await after(() => running.app.map.setSource('hybrid'));
  expect(screen.getByText('Something went wrong')).toBeTruthy();
  expect(screen.getByText('A fault in the scale bar')).toBeTruthy();
  console.error.mockClear();

  await walk(5, toWatcher);
  fault.mockRestore();
  await press('Try again');
  expect(await stopRecording(running)).toEqual({ meters: 100, segments: 1 });
});
