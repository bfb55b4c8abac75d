import { Platform } from 'react-native';
import { pass } from './clock';
import { createPhone } from './native/phone';

let phone, system;

beforeEach(() => {
  phone = createPhone().boot();
  system = require('@/device/system').phoneSystem;
});

test('the connection is followed without a request to anyone', async () => {
  const { online } = require('@/device/online');
  await pass();
  const after = (...network) => (phone.setNetwork(...network), online.getState());
  expect([online.getState(), after(false), after(true)]).toEqual([true, false, true]);
  // A hotel's login page.
  expect(after(true, false)).toBe(Platform.OS === 'ios');
  await pass(120_000);
  expect(phone.fetch).not.toHaveBeenCalled();
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('an app that starts %s is on the screen: %s', (state, onScreen) => {
  phone.boot(state);
  expect(require('@/device/foreground').foreground.getState()).toBe(onScreen);
});

test('the screen stays on until the last hold is released', () => {
  const [first, second] = [system.holdAwake(), system.holdAwake()];
  first();
  first();
  expect(phone.awakeTags.size).toBe(1);
  second();
  expect(phone.awakeTags.size).toBe(0);
});

test('a hold taken with no window applies once there is one', () => {
  phone.setAppState('background');
  system.holdAwake();
  expect(phone.awakeTags.size).toBe(0);
  phone.setAppState('active');
  expect(phone.awakeTags.size).toBe(1);
});

test('a tick is a light haptic, and an alert is one long vibration', () => {
  system.tick();
  system.vibrate();
  expect(phone.impactAsync.mock.calls).toEqual([['light']]);
  expect(require('react-native').Vibration.vibrate.mock.calls).toEqual([[900]]);
});

test('text reaches the clipboard and the share sheet, and Settings opens', async () => {
  const { Linking, Share } = require('react-native');
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await system.copyText('13S 500000 4400000');
  await system.shareText('I am here');
  await system.openSettings();
  expect(phone.setStringAsync.mock.calls[0][0]).toBe('13S 500000 4400000');
  expect(share).toHaveBeenCalledWith({ message: 'I am here' });
  expect(Linking.openSettings).toHaveBeenCalled();
});
