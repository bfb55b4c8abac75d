import { ensureRoom, type FileStore } from '@/lib/storage/fileStore';
import { stopIfCanceled, withDeadline, withRetries } from '@/lib/system/attempts';
import { inPool } from '@/lib/system/pool';
import { NO_MAP, NOT_STORED } from './indexBlock';
import type { MapSource } from './mapSource';
import { isWholeImage, tilePath } from './tileFile';
import type { Tile, TileReply, TileService } from './tileService';

export const REQUESTS_IN_FLIGHT = 6;
const TIMEOUT_MS = 20_000;
const TILES_PER_SPACE_CHECK = 48;

/** The server answered 429 or 5xx. */
export class ServerBusyError extends Error {
  constructor(readonly retryAfterMs: number | null) {
    super('The map server is busy');
  }
}

interface TileJob {
  source: MapSource;
  wanted: readonly Tile[];
  signal: AbortSignal;
  /** The size of the file just stored, NO_MAP for a 404, or NOT_STORED for a tile given up on. */
  onResult(tile: Tile, size: number): void;
  /** Asked at each 5xx. True gives the tile up instead of stopping the job. */
  giveUpOn(tile: Tile): boolean;
}

const isRefusal = ({ status }: TileReply) => status === 429 || status >= 500;

/** The header holds seconds or a date. */
function retryAfterMs({ retryAfter }: TileReply): number | null {
  if (!retryAfter) return null;
  const ms = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.now();
  return ms > 0 ? ms : null;
}

/** Fetches tiles into their files. Rejects when canceled, refused or out of room. */
export function fetchTiles(
  { tiles, files }: { tiles: TileService; files: FileStore },
  { source, wanted, signal, onResult, giveUpOn }: TileJob,
): Promise<void> {
  async function ask(tile: Tile) {
    const reply = await withDeadline(TIMEOUT_MS, signal, (own) =>
      tiles.fetchTile(source, tile, own),
    );
    const isTile = reply.status === 200 && isWholeImage(reply.body);
    if (isTile || reply.status === 404 || isRefusal(reply)) return reply;
    throw new Error('The reply is not a map tile');
  }

  let roomChecked: Promise<void>;

  return inPool(wanted, REQUESTS_IN_FLIGHT, async (tile, index) => {
    if (index % TILES_PER_SPACE_CHECK === 0) roomChecked = ensureRoom(files);
    await roomChecked;
    const reply = await withRetries(signal, () => ask(tile)).catch(() => null);
    stopIfCanceled(signal);
    if (reply?.status === 200) {
      await files.write(tilePath(source, tile), reply.body);
      onResult(tile, reply.body.length);
    } else if (reply?.status === 404) {
      onResult(tile, NO_MAP);
    } else if (!reply || (reply.status >= 500 && giveUpOn(tile))) {
      onResult(tile, NOT_STORED);
    } else {
      throw new ServerBusyError(retryAfterMs(reply));
    }
  });
}
