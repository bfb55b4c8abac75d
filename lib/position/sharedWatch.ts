import { createSwitch } from '@/lib/system/switch';
import type { Stop } from '@/lib/system/systemService';

/** One watcher for any number of users. It runs only while it has a user and is `allowed`. */
export function createSharedWatch(start: () => Stop, allowed: () => boolean) {
  const users = new Set<object>();
  const setRunning = createSwitch(start);
  const update = () => setRunning(users.size > 0 && allowed());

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
