import type { Core } from '@/lib/core';
import type { Grids } from '@/lib/elevation/grids';
import { sourceFolder } from '@/lib/tiles/tileFile';
import type { MapArea } from './area';
import { settle } from './settle';
import { editIndex } from './tileIndex';

/** Compares an area's files with the records, and corrects the records. */
export async function audit(core: Core, grids: Grids, area: MapArea, readAll = false) {
  const { library } = core;
  const lost = area.elevations.state === 'arrived' && (await grids.storedBytes(area)) === null;
  await library.change((draft) => {
    const now = draft.areas.get(area.id);
    if (!now) return;
    const elevations = lost ? ({ state: 'missing', count: 0 } as const) : now.elevations;
    editIndex(library, draft).putArea({ ...now, elevations });
  });
  await settle(core, area, readAll);
}

/** Finishes whatever was adding or removing files when it was cut short. */
export async function settleAll(core: Core, grids: Grids) {
  const unsettled = core.library.state.getState().unsettled.all();
  if (unsettled.length > 0) await grids.sweep();
  for (const ground of unsettled) await settle(core, ground);
}

/** At start: puts right what a kill, a damaged index or a restored backup has left wrong. */
export async function recover(core: Core, grids: Grids) {
  const { damaged } = await core.library.loaded;
  const suspects: MapArea[] = [];
  for (const area of core.library.state.getState().areas.all()) {
    const wiped = area.bytes > 0 && !(await core.services.files.exists(sourceFolder(area.source)));
    if (damaged || wiped) suspects.push(area);
  }
  if (damaged) {
    // Counts are kept by adding and subtracting, so all must be right before any is changed.
    await core.library.change((draft) => suspects.forEach(editIndex(core.library, draft).putArea));
  }
  for (const area of suspects) await audit(core, grids, area);
  await settleAll(core, grids);
}
