import type { LocationSubscription } from 'expo-location';
import type { Stop } from '@/lib/system/systemService';

const RESTART_MS = 3000;

/** iOS ends a position or compass watch at its first error, be that only a magnet nearby. */
export function keepWatching(start: (onError: () => void) => Promise<LocationSubscription>): Stop {
  let watch: Promise<LocationSubscription | void>;
  let restart: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  const begin = () => void (watch = start(onError).catch(onError));
  const end = () => void watch.then((subscription) => subscription?.remove());

  function onError() {
    clearTimeout(restart);
    if (stopped) return;
    restart = setTimeout(() => {
      end();
      begin();
    }, RESTART_MS);
  }

  begin();
  return () => {
    stopped = true;
    clearTimeout(restart);
    end();
  };
}
