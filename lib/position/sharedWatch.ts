import type { Stop } from '@/lib/system/systemService';

/** One watcher for any number of users. It runs only while it has a user and is `allowed`. */
export function createSharedWatch(start: () => Stop, allowed: () => boolean) {
  const users = new Set<object>();
  let stop: Stop | null = null;

  function update() {
    const wanted = users.size > 0 && allowed();
    if (wanted && !stop) {
      stop = start();
    } else if (!wanted && stop) {
      stop();
      stop = null;
    }
  }

  return {
    update,
    join(): Stop {
      const user = {};
      users.add(user);
      update();
      return () => {
        users.delete(user);
        // One screen lets go just before the next takes hold, and a restarted GPS is slow.
        queueMicrotask(update);
      };
    },
  };
}
