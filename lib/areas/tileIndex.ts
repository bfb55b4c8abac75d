import type { Draft, Library } from '@/lib/storage/library';
import {
  BLOCK_TILES,
  blockId,
  blockKey,
  NO_MAP,
  NOT_STORED,
  slotOf,
  type IndexBlock,
} from '@/lib/tiles/indexBlock';
import type { MapSource } from '@/lib/tiles/mapSource';
import type { Tile } from '@/lib/tiles/tileService';
import { hasSlot, slotsIn, tileInSlot, type Block } from '@/lib/tiles/tileSet';
import type { Ground, MapArea } from './area';
import { tilesOf } from './ground';

type Index = { get(id: string): IndexBlock | undefined };

/** The tile's size in bytes, NO_MAP or NOT_STORED. */
export const sizeOf = (index: Index, source: MapSource, tile: Tile) =>
  index.get(blockId(source, blockKey(tile)))?.sizes[slotOf(tile)] ?? NOT_STORED;

/** The tiles of `ground` whose entry in the index passes `test`, coarsest first. */
export function tilesWhere(index: Index, ground: Ground, test: (size: number) => boolean): Tile[] {
  const tiles: Tile[] = [];
  for (const block of tilesOf(ground).values()) {
    const sizes = index.get(blockId(ground.source, block.key))?.sizes;
    for (const slot of slotsIn(block)) {
      if (test(sizes?.[slot] ?? NOT_STORED)) tiles.push(tileInSlot(block, slot));
    }
  }
  return tiles;
}

function count(area: MapArea, size: number, sign: 1 | -1) {
  if (size === NO_MAP) area.noMapCount += sign;
  if (size > 0) {
    area.storedCount += sign;
    area.bytes += sign * size;
  }
}

/**
 * The only way to change the index or which areas exist. It keeps three things in step within one
 * change: each tile's size, its reference count, and the counts of every area that holds it.
 */
export function editIndex(library: Library, draft: Draft) {
  const areaIds = new Set(
    library.state
      .getState()
      .areas.all()
      .map((area) => area.id),
  );

  const putArea = (area: MapArea) =>
    draft.areas.put({ ...area, progress: (area.storedCount + area.noMapCount) / area.tileCount });

  /** Copies of the areas that have tiles in a block, each with its part of the block. */
  function holdersOf(source: MapSource, key: string) {
    const holders: { area: MapArea; block: Block }[] = [];
    for (const id of areaIds) {
      const area = draft.areas.get(id);
      const block = area?.source === source && tilesOf(area).get(key);
      if (block) holders.push({ area: { ...area }, block });
    }
    return holders;
  }

  function editBlock(source: MapSource, key: string, slots: number[], newSizes?: number[]) {
    const id = blockId(source, key);
    const old = draft.tileIndex.get(id);
    if (!old && !newSizes) return;
    const sizes = old?.sizes.slice() ?? new Array<number>(BLOCK_TILES).fill(NOT_STORED);
    const refCounts = old?.refCounts.slice() ?? new Array<number>(BLOCK_TILES).fill(0);
    const holders = holdersOf(source, key);
    const recounted = new Set<MapArea>();

    slots.forEach((slot, at) => {
      const size = newSizes?.[at] ?? sizes[slot];
      let refs = 0;
      for (const { area, block } of holders) {
        if (!hasSlot(block, slot)) continue;
        refs++;
        if (size === sizes[slot]) continue;
        count(area, sizes[slot], -1);
        count(area, size, 1);
        recounted.add(area);
      }
      sizes[slot] = refs > 0 ? size : NOT_STORED;
      refCounts[slot] = size > 0 ? refs : 0;
    });

    recounted.forEach(putArea);
    if (sizes.some((size) => size !== NOT_STORED)) draft.tileIndex.put({ id, sizes, refCounts });
    else draft.tileIndex.remove(id);
  }

  function recountRefs(ground: Ground) {
    for (const block of tilesOf(ground).values())
      editBlock(ground.source, block.key, slotsIn(block));
  }

  return {
    /** Stores an area with its counts taken afresh from the index, so it shares what is there. */
    putArea(fields: MapArea) {
      const area = { ...fields, storedCount: 0, noMapCount: 0, bytes: fields.elevations.count };
      for (const block of tilesOf(area).values()) {
        const sizes = draft.tileIndex.get(blockId(area.source, block.key))?.sizes;
        if (sizes) for (const slot of slotsIn(block)) count(area, sizes[slot], 1);
      }
      areaIds.add(area.id);
      putArea(area);
      recountRefs(area);
    },

    /** Tiles whose count drops to 0 leave the index. Settling the ground removes their files. */
    removeArea(area: MapArea) {
      draft.areas.remove(area.id);
      recountRefs(area);
    },

    record(source: MapSource, results: readonly { tile: Tile; size: number }[]) {
      const blocks = new Map<string, { slots: number[]; sizes: number[] }>();
      for (const { tile, size } of results) {
        const key = blockKey(tile);
        const block = blocks.get(key) ?? { slots: [], sizes: [] };
        blocks.set(key, block);
        block.slots.push(slotOf(tile));
        block.sizes.push(size);
      }
      blocks.forEach(({ slots, sizes }, key) => editBlock(source, key, slots, sizes));
    },
  };
}
