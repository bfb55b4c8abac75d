import { createStore } from 'zustand/vanilla';
import type { Core } from '@/lib/core';
import type { Grids } from '@/lib/elevation/grids';
import { StorageFullError } from '@/lib/storage/errors';
import { createQueue } from '@/lib/system/queue';
import { createSwitch } from '@/lib/system/switch';
import { ServerBusyError } from '@/lib/tiles/fetchTiles';
import { isUnderWay, MAX_ZOOMS, missingTiles, type Extra, type MapArea } from './area';
import { downloadExtras } from './downloadExtras';
import { downloadTiles } from './downloadTiles';
import { tilesWhere } from './tileIndex';

const FIRST_BUSY_WAIT_MS = 1000;
const LONGEST_BUSY_WAIT_MS = 5 * 60_000;
const LONGEST_RETRY_AFTER_MS = 60 * 60_000;

type Status = Pick<MapArea, 'state' | 'reason'>;

export interface DownloadsState {
  /** Oldest first, each with the state that it is in at this moment. */
  areas: readonly MapArea[];
  active: { id: string; step: 'tiles' | Extra; msLeft: number | null } | null;
  /** Goes up when tile files have come or gone, so that the map reads them afresh. */
  revision: number;
}

/**
 * Downloads one area at a time. The store knows only that an area is under way; whether it is
 * queued, downloading, or waiting for the connection or the server follows from the moment.
 */
export function createScheduler(core: Core, grids: Grids) {
  const { library, notices, services } = core;
  const state = createStore<DownloadsState>(() => ({ areas: [], active: null, revision: 0 }));
  const inTurn = createQueue();
  const strikes = new Map<string, number>();
  /** Outcomes that a full disk kept from being saved. */
  const unsaved = new Map<string, Status>();
  let running: AbortController | null = null;
  let chores = 0;
  let refusals = 0;
  let busy: ReturnType<typeof setTimeout> | undefined;
  const setAwake = createSwitch(services.system.holdAwake);

  function present(stored: MapArea, activeId?: string): MapArea {
    const area = { ...stored, ...unsaved.get(stored.id) };
    if (!isUnderWay(area)) return unsaved.has(area.id) ? area : stored;
    if (!services.online.getState()) return { ...area, state: 'paused', reason: 'offline' };
    if (busy) return { ...area, state: 'paused', reason: 'busy' };
    return { ...area, state: area.id === activeId ? 'downloading' : 'queued' };
  }

  /** Shows the present state, and starts or stops work to match it. */
  function update(change: Partial<DownloadsState> = {}) {
    const { active } = { ...state.getState(), ...change };
    const areas = library.state
      .getState()
      .areas.all()
      .map((area) => present(area, active?.id))
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
    state.setState({ ...change, areas });

    setAwake(services.online.getState() && areas.some(isUnderWay));

    const next = areas.find((area) => area.state === 'queued');
    if (chores > 0 || !areas.some((area) => area.state === 'downloading')) running?.abort();
    if (!running && chores === 0 && next) start(next);
  }

  const filesChanged = () => update({ revision: state.getState().revision + 1 });

  function start(area: MapArea) {
    const { signal } = (running = new AbortController());
    update({ active: { id: area.id, step: 'tiles', msLeft: null } });
    void inTurn(async () => {
      const outcome = await download(area, signal).catch((error) => interpret(error, signal));
      if (outcome) await setStatus(area.id, outcome).catch(() => unsaved.set(area.id, outcome));
      if (outcome) strikes.clear();
      running = null;
      update({ active: null });
    });
  }

  async function download(area: MapArea, signal: AbortSignal): Promise<Status> {
    const { id } = area;
    let progressed = false;
    const onProgress = (msLeft: number) => {
      progressed = true;
      refusals = 0;
      update({ active: { id, step: 'tiles', msLeft } });
    };
    await downloadTiles(core, { area, signal, strikes, onProgress }).finally(() => {
      if (progressed) filesChanged();
    });

    const { areas, tileIndex } = library.state.getState();
    const now = areas.get(id) ?? area;
    if (!tilesWhere(tileIndex, now, (size) => size > 0).some((tile) => tile.z >= MAX_ZOOMS[0])) {
      return { state: 'failed', reason: missingTiles(now) > 0 ? 'noAnswer' : 'noMap' };
    }
    await downloadExtras(core, grids, now, signal, (step) =>
      update({ active: { id, step, msLeft: null } }),
    );
    return { state: 'complete', reason: null };
  }

  /** Null leaves the area under way. */
  function interpret(error: unknown, signal: AbortSignal): Status | null {
    if (error instanceof StorageFullError) return { state: 'failed', reason: 'storage' };
    if (error instanceof ServerBusyError) {
      const growing = Math.min(FIRST_BUSY_WAIT_MS * 2 ** refusals++, LONGEST_BUSY_WAIT_MS);
      busy = setTimeout(
        stopWaiting,
        Math.min(error.retryAfterMs ?? growing, LONGEST_RETRY_AFTER_MS),
      );
      return null;
    }
    if (signal.aborted) return null;
    notices.fail("Couldn't save the map", error);
    return { state: 'failed', reason: 'error' };
  }

  function stopWaiting() {
    busy = undefined;
    update();
  }

  const setStatus = (id: string, status: Status) => edit(id, (area) => ({ ...area, ...status }));

  async function edit(id: string, change: (area: MapArea) => MapArea) {
    await library.change((draft) => {
      const area = draft.areas.get(id);
      if (area) draft.areas.put(change({ ...area, ...unsaved.get(id) }));
    });
    if (unsaved.delete(id)) update();
  }

  library.state.subscribe((now, before) => now.areas !== before.areas && update());
  services.online.subscribe(() => {
    // Tiles that failed as the connection was going deserve another try.
    strikes.clear();
    update();
  });

  return {
    state,
    edit,
    /** Runs work on tile files with no download under way; any download then carries on. */
    exclusively<T>(work: () => Promise<T>): Promise<T> {
      chores++;
      update();
      return inTurn(async () => {
        await library.loaded;
        const before = library.state.getState().tileIndex;
        return work().finally(
          () => library.state.getState().tileIndex !== before && filesChanged(),
        );
      }).finally(() => {
        chores--;
        update();
      });
    },
  };
}
