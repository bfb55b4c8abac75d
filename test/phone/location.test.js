import { Platform } from 'react-native';
import { toFix } from '@/lib/position/fix';
import { geoidHeightM } from '@/lib/position/geoid';
import { pass } from './clock';
import { nativeFix } from './native/location';
import { createPhone } from './native/phone';

let phone, gps, location, foreground;

beforeEach(() => {
  phone = createPhone().boot();
  ({ gps } = phone);
  location = require('@/device/location').phoneLocation;
  ({ foreground } = require('@/device/foreground'));
});

test.each([
  [true, 'undetermined', 'undetermined', 'unasked'],
  [true, 'denied', 'denied', 'denied'],
  [true, 'granted', 'undetermined', 'whileUsing'],
  [true, 'granted', 'denied', 'whileUsing'],
  [true, 'granted', 'granted', 'always'],
  [false, 'granted', 'granted', 'denied'],
])('switched on %s, foreground %s and background %s is %s', async (on, whileUsing, always, is) => {
  Object.assign(gps, { switchedOn: on, status: { whileUsing, always } });
  expect(await location.permission()).toBe(is);
});

test.each([
  ['whileUsing', 'granted', ['whileUsing'], 'whileUsing'],
  ['always', 'granted', ['whileUsing', 'always'], 'always'],
  ['always', 'denied', ['whileUsing'], 'denied'],
])('asking for %s, when all is %s, prompts for %j', async (level, answer, prompts, result) => {
  gps.status = { whileUsing: 'undetermined', always: 'undetermined' };
  gps.prompt = jest.fn(async () => answer);
  expect(await location.request(level)).toBe(result);
  expect(gps.prompt.mock.calls.flat()).toEqual(prompts);
});

test('a permission prompt does not take the app off the screen, but leaving does', async () => {
  const seen = [];
  foreground.subscribe((onScreen) => seen.push(onScreen));
  gps.status.always = 'undetermined';
  gps.prompt = async () => {
    phone.setAppState(Platform.select({ ios: 'inactive', android: 'background' }));
    await pass(5000);
    phone.setAppState('active');
    return 'granted';
  };
  await location.request('always');
  expect(seen).toEqual([]);
  phone.setAppState('background');
  phone.setAppState('active');
  expect(seen).toEqual([false, true]);
});

test('the watcher asks for GPS fixes even at rest, and reports them until it is stopped', async () => {
  const listener = jest.fn();
  const stop = location.watchFixes(listener);
  await pass();
  expect([...gps.watches.values()]).toMatchObject([
    { options: { accuracy: 5, distanceInterval: 0, mayShowUserSettingsDialog: false } },
  ]);
  gps.sendFix(nativeFix({ heading: 80, altitudeAccuracy: undefined }, 1234));
  expect(listener).toHaveBeenCalledWith({
    lat: 44.46,
    lon: -110.83,
    t: 1234,
    accuracyM: 5,
    altitudeM: 2240,
    altitudeAccuracyM: null,
    altitudeAbove: Platform.select({ ios: 'seaLevel', android: 'ellipsoid' }),
    speedMps: 1.2,
    courseDeg: 80,
  });
  stop();
  await pass();
  expect(gps.watches.size).toBe(0);
});

test('a watcher that is stopped before it has started leaves nothing running', async () => {
  location.watchFixes(() => {})();
  location.watchCompass(() => {})();
  await pass(10_000);
  expect(gps.watches.size).toBe(0);
});

test('a watcher that could not start tries again', async () => {
  gps.status.whileUsing = 'denied';
  location.watchFixes(() => {});
  await pass();
  gps.status.whileUsing = 'granted';
  await pass(3000);
  expect(gps.watches.size).toBe(1);
});

test('the compass is started again after an error has ended it', async () => {
  const listener = jest.fn();
  location.watchCompass(listener);
  await pass();
  const [first] = gps.watches.keys();
  gps.sendError('heading');
  await pass(3000);
  expect(gps.watches.has(first)).toBe(false);
  gps.sendHeading({ trueHeading: -1, magHeading: 12, accuracy: 3 });
  expect(listener.mock.calls).toEqual([[{ trueDeg: -1, magneticDeg: 12, accuracy: 3 }]]);
});

test('one place has one elevation in the foreground and in the background', async () => {
  const ellipsoidM = 2240 + geoidHeightM({ lat: 44.46, lon: -110.83 });
  const fixes = [];
  location.watchFixes((fix) => fixes.push(fix));
  location.onBackgroundFixes(async (batch) => fixes.push(...batch));
  await location.startBackground();
  gps.sendFix(nativeFix({ altitude: Platform.select({ ios: 2240, android: ellipsoidM }) }));
  await gps.runTask({ locations: [nativeFix({ altitude: ellipsoidM })] });
  expect(Math.abs(ellipsoidM - 2240)).toBeGreaterThan(5);
  expect(fixes.map((fix) => Math.round(toFix(fix).elevationM))).toEqual([2240, 2240]);
});

test('the background task runs in a foreground service and never pauses by itself', async () => {
  await location.startBackground();
  expect(gps.task.options).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Recording your trail', killServiceOnDestroy: false },
  });
  await location.stopBackground();
  await location.stopBackground();
  expect(gps.task).toBeNull();
});

test('the task finishes only when its fixes have been taken, and ignores a lost signal', async () => {
  const handler = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const finished = jest.fn();
  location.onBackgroundFixes(handler);
  await location.startBackground();
  await gps.runTask(null, { code: 0, message: 'kCLErrorLocationUnknown' });
  expect(handler).not.toHaveBeenCalled();
  gps.runTask({ locations: [nativeFix()] }).then(finished);
  await pass(90);
  expect(finished).not.toHaveBeenCalled();
  await pass(10);
  expect(finished).toHaveBeenCalled();
});
