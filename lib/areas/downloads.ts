import type { Core } from '@/lib/core';
import type { Grids } from '@/lib/elevation/grids';
import { releaseAreaItems } from '@/lib/features/areaItems';
import { newId, nowIso } from '@/lib/storage/fields';
import { NO_MAP, NOT_STORED } from '@/lib/tiles/indexBlock';
import { FIRST_ZOOM } from '@/lib/tiles/tileFile';
import { missingExtras, missingTiles, type AreaRequest, type MapArea } from './area';
import { bringsItems } from './downloadExtras';
import { refusalOf, tileCountOf } from './ground';
import { createScheduler } from './scheduler';
import { editIndex, tilesWhere } from './tileIndex';
import { audit, recover, settleAll } from './upkeep';

function newArea(request: AreaRequest, createdAt: string): MapArea {
  const items = { state: bringsItems(request) ? 'waiting' : 'tooLarge', count: 0 } as const;
  return {
    ...request,
    id: newId(),
    minZoom: FIRST_ZOOM,
    createdAt,
    state: 'queued',
    reason: null,
    tileCount: tileCountOf(request),
    storedCount: 0,
    noMapCount: 0,
    bytes: 0,
    progress: 0,
    elevations: { state: 'waiting', count: 0 },
    flags: items,
    trails: items,
  };
}

function requeued(area: MapArea): MapArea {
  const queued: MapArea = { ...area, state: 'queued', reason: null };
  for (const extra of missingExtras(area)) queued[extra] = { state: 'waiting', count: 0 };
  return queued;
}

/** Everything that the user can do to downloaded areas. */
export function createDownloads(core: Core, grids: Grids) {
  const { library, notices } = core;
  const { state, edit, exclusively } = createScheduler(core, grids);
  const stored = (id: string) => library.state.getState().areas.get(id);
  const recovered = exclusively(() => recover(core, grids));
  void notices.attempt("Couldn't check your downloaded maps", recovered);

  /** A 404 is final within a download, but USGS has lost whole zoom levels for a time. */
  const forgetNoMap = (area: MapArea) =>
    library.change((draft) => {
      const tiles = tilesWhere(draft.tileIndex, area, (size) => size === NO_MAP);
      const forgotten = tiles.map((tile) => ({ tile, size: NOT_STORED }));
      editIndex(library, draft).record(area.source, forgotten);
    });

  return {
    state,
    exclusively,
    /** Resolves once the checks made at start are done. */
    recovered,

    add: (requests: readonly AreaRequest[]) =>
      library.change((draft) => {
        const refusal = requests.map(refusalOf).find(Boolean);
        if (refusal) throw new Error(refusal);
        const now = nowIso();
        const areas = requests.map((request) => newArea(request, now));
        areas.forEach(editIndex(library, draft).putArea);
        return areas;
      }),

    rename: (id: string, name: string) => edit(id, (area) => ({ ...area, name })),

    pause: (id: string) =>
      edit(id, (area) =>
        area.state === 'queued' ? { ...area, state: 'paused', reason: 'user' } : area,
      ),

    /** Resume, Retry and Repair: fetches whatever the area lacks. */
    async resume(id: string) {
      const area = stored(id);
      if (area?.reason === 'noMap') await forgetNoMap(area);
      await edit(id, requeued);
    },

    /** Opens every file of the area and repairs what is wrong. Resolves to whether all was well. */
    check: (id: string) =>
      exclusively(async () => {
        const before = stored(id);
        if (before) await audit(core, grids, before, true);
        const area = stored(id);
        const whole = !area || (missingTiles(area) === 0 && missingExtras(area).length === 0);
        if (!whole) await edit(id, requeued);
        return whole;
      }),

    remove: (id: string) =>
      exclusively(async () => {
        await library.change(async (draft) => {
          const area = draft.areas.get(id);
          if (!area) return;
          await releaseAreaItems(library, draft, area);
          editIndex(library, draft).removeArea(area);
          draft.unsettled.put(area);
        });
        await settleAll(core, grids);
      }),
  };
}

export type Downloads = ReturnType<typeof createDownloads>;
