import { PIECE_BYTES, piecePath, piecesOf } from '@/lib/elevation/piece';
import type { Tables } from '@/lib/storage/library';
import type { IndexBlock } from '@/lib/tiles/indexBlock';

const blockBytes = new WeakMap<IndexBlock, number>();

/** What all areas take up together, counting once what they share. */
export function usedBytes({ areas, tileIndex }: Pick<Tables, 'areas' | 'tileIndex'>): number {
  const withGrids = areas.all().filter((area) => area.elevations.state === 'arrived');
  let total = new Set(withGrids.flatMap(piecesOf).map(piecePath)).size * PIECE_BYTES;
  for (const block of tileIndex.all()) {
    const bytes =
      blockBytes.get(block) ?? block.sizes.reduce((sum, size) => (size > 0 ? sum + size : sum), 0);
    blockBytes.set(block, bytes);
    total += bytes;
  }
  return total;
}
