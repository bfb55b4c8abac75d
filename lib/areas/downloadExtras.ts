import type { Core } from '@/lib/core';
import type { Grids } from '@/lib/elevation/grids';
import { fetchAreaFlags, fetchAreaTrails } from '@/lib/features/areaItems';
import { stopIfCanceled } from '@/lib/system/attempts';
import { StorageFullError } from '@/lib/storage/errors';
import { EXTRAS, type Extra, type MapArea } from './area';
import { squareKmOf, type Shape } from './ground';

/** Beyond this, about 150 miles square, an area's flags and trails would swamp the phone. */
const ITEMS_LIMIT_SQUARE_KM = 60_000;

export const bringsItems = (shape: Shape) => squareKmOf(shape) <= ITEMS_LIMIT_SQUARE_KM;

/** Fetches what an area is waiting for besides tiles. What fails to come is marked missing. */
export async function downloadExtras(
  core: Core,
  grids: Grids,
  area: MapArea,
  signal: AbortSignal,
  onStart: (extra: Extra) => void,
) {
  const fetchers: Record<Extra, () => Promise<number>> = {
    elevations: () => grids.fetch(area, signal),
    flags: () => fetchAreaFlags(core, grids, area, signal),
    trails: () => fetchAreaTrails(core, area, signal),
  };
  for (const extra of EXTRAS.filter((name) => area[name].state === 'waiting')) {
    onStart(extra);
    const count = await fetchers[extra]().catch((error) => {
      if (error instanceof StorageFullError) throw error;
      stopIfCanceled(signal);
      return null;
    });
    await core.library.change((draft) => {
      const before = draft.areas.get(area.id) ?? area;
      const after = { ...before };
      after[extra] = { state: count === null ? 'missing' : 'arrived', count: count ?? 0 };
      after.bytes += after.elevations.count - before.elevations.count;
      draft.areas.put(after);
    });
  }
}
