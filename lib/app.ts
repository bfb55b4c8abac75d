import { z } from 'zod';
import { createDownloads } from '@/lib/areas/downloads';
import { createGrids } from '@/lib/elevation/grids';
import { openFollower } from '@/lib/follow/follower';
import { toFix } from '@/lib/position/fix';
import type { RawFix } from '@/lib/position/locationService';
import { attendRecorder } from '@/lib/recording/attend';
import { openRecorder } from '@/lib/recording/recorder';
import { openPlannedStops } from '@/lib/routing/plan';
import { openSavedValue } from '@/lib/storage/savedValue';
import { createTransfer } from '@/lib/transfer/transfer';
import { openCore } from './core';
import type { Services } from './services';

/** The whole app without its screens. It runs whether or not any is mounted. */
export async function openApp(services: Services) {
  const core = await openCore(services);
  const grids = createGrids(core);
  const [recorder, recentSearches, target, plannedStops] = await Promise.all([
    openRecorder(core, grids),
    openSavedValue(core, 'recent searches', z.array(z.string()), []),
    openSavedValue(core, 'destination', z.string().nullable(), null),
    openPlannedStops(core),
  ]);
  const follower = await openFollower(core, recorder, grids);
  const context = { ...core, grids, downloads: createDownloads(core, grids) };

  return {
    ...context,
    recorder,
    recordsInBackground: attendRecorder(core, recorder),
    follower,
    recentSearches,
    /** The id of the flag that Navigate leads to. */
    target,
    plannedStops,
    transfer: createTransfer(context),

    /** Resolves once the fixes are in the journal, after which the system may end the app. */
    async takeBackgroundFixes(raw: RawFix[]) {
      const fixes = raw.map(toFix);
      await recorder.take(fixes);
      await follower.take(fixes);
    },
  };
}

export type App = Awaited<ReturnType<typeof openApp>>;
