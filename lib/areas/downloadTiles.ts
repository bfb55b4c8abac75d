import type { Core } from '@/lib/core';
import { RETRIES } from '@/lib/system/attempts';
import { fetchTiles } from '@/lib/tiles/fetchTiles';
import { NOT_STORED } from '@/lib/tiles/indexBlock';
import { tilePath } from '@/lib/tiles/tileFile';
import type { Tile } from '@/lib/tiles/tileService';
import type { MapArea } from './area';
import { settle } from './settle';
import { editIndex, tilesWhere } from './tileIndex';

const CHECKPOINT_MS = 500;
const CHECKPOINT_TILES = 256;

interface TilePass {
  area: MapArea;
  signal: AbortSignal;
  /** Failed tries by tile path. It outlives a pause, so that a bad tile is given up in the end. */
  strikes: Map<string, number>;
  /** Called whenever tiles have been entered in the index. */
  onProgress(msLeft: number): void;
}

/** Fetches the tiles that an area lacks, entering them in the index as it goes. */
export async function downloadTiles(core: Core, { area, signal, strikes, onProgress }: TilePass) {
  const { library, services } = core;
  const { source } = area;
  const strikesOf = (tile: Tile) => (strikes.size > 0 && strikes.get(tilePath(source, tile))) || 0;

  if (library.state.getState().unsettled.get(area.id)) await settle(core, area);
  // Refused tiles go last, so that an outage costs many tiles one strike and none its place.
  const wanted = tilesWhere(library.state.getState().tileIndex, area, (size) => size === NOT_STORED)
    .filter((tile) => strikesOf(tile) <= RETRIES)
    .sort((a, b) => strikesOf(a) - strikesOf(b));
  if (wanted.length === 0) return;

  const startedAt = Date.now();
  let pending: { tile: Tile; size: number }[] = [];
  let answered = 0;
  let savedAt = startedAt;
  let saving: Promise<void> | null = null;
  let saveFailure: unknown;

  async function checkpoint(last: boolean) {
    const results = pending;
    pending = [];
    await library.change((draft) => {
      editIndex(library, draft).record(source, results);
      if (last) draft.unsettled.remove(area.id);
    });
    savedAt = Date.now();
    if (results.length > 0)
      onProgress(((savedAt - startedAt) / answered) * (wanted.length - answered));
  }

  function onResult(tile: Tile, size: number) {
    if (saveFailure) throw saveFailure;
    answered++;
    if (size === NOT_STORED) strikes.set(tilePath(source, tile), Infinity);
    else pending.push({ tile, size });
    if (pending.length >= CHECKPOINT_TILES || Date.now() - savedAt >= CHECKPOINT_MS) {
      saving ??= checkpoint(false).then(
        () => void (saving = null),
        (error) => void (saveFailure = error),
      );
    }
  }

  function giveUpOn(tile: Tile) {
    strikes.set(tilePath(source, tile), strikesOf(tile) + 1);
    return strikesOf(tile) > RETRIES;
  }

  await library.change((draft) => draft.unsettled.put(area));
  try {
    await fetchTiles(services, { source, wanted, signal, onResult, giveUpOn });
  } finally {
    await saving;
    // After a failed save the ground stays unsettled, and its files are found again later.
    if (!saveFailure) await checkpoint(true);
  }
  if (saveFailure) throw saveFailure;
}
