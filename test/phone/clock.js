/** Drops every timer. From here on, time moves only by `pass`. */
export const stopClock = (now = Date.now()) =>
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** Runs the clock on in steps, with time between them for promises to settle. */
export async function pass(ms = 0) {
  for (let step = 0; step < 10; step++) await jest.advanceTimersByTimeAsync(ms / 10);
}

/** Loading the testing library puts Jest's own settings back on the clock. */
export function loadTestingLibrary() {
  const now = Date.now();
  const testing = require('@testing-library/react-native/pure');
  stopClock(now);
  return testing;
}
