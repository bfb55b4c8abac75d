import type { Stop } from './systemService';

/** Gives a function that has `start`'s work running or stopped, however often it is told either. */
export function createSwitch(start: () => Stop) {
  let stop: Stop | null = null;
  return (on: boolean) => {
    if (!on) stop?.();
    stop = on ? (stop ?? start()) : null;
  };
}
