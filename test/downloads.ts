import assert from 'node:assert/strict';
import { isUnderWay } from '@/lib/areas/area';
import { tilesOf } from '@/lib/areas/ground';
import { tilePath } from '@/lib/tiles/tileFile';
import { tilesIn } from '@/lib/tiles/tileSet';
import { rows } from './builders';

export const aRequest = (fields = {}) => ({
  name: 'Area',
  source: 'topo',
  bbox: [-105.62, 40.06, -105.56, 40.11],
  maxZoom: 13,
  strip: null,
  ...fields,
});

/** Resolves once the store's state passes `test`. */
export const until = (store, test) =>
  new Promise((resolve) => {
    const stop = store.subscribe(check);
    function check() {
      if (!test(store.getState())) return;
      stop();
      resolve(store.getState());
    }
    check();
  });

export const downloadsDone = ({ downloads }) =>
  until(downloads.state, ({ areas, active }) => !active && !areas.some(isUnderWay));

export const areaOf = ({ downloads }, id) =>
  downloads.state.getState().areas.find((area) => area.id === id);

/** Downloads an area, and resolves to it as it is in the end. */
export async function download(app, fields) {
  const [{ id }] = await app.downloads.add([aRequest(fields)]);
  await downloadsDone(app);
  return areaOf(app, id);
}

export const pathsOf = (area) => tilesIn(tilesOf(area)).map((tile) => tilePath(area.source, tile));

export const filesUnder = (disk, folder) =>
  [...disk.files.keys()].filter((path) => path.startsWith(folder)).sort();

/** Throws unless the files, the index with its reference counts, and the areas' counts all agree. */
export function assertTilesAgree(app, disk) {
  const expected = {};
  for (const area of rows(app, 'areas')) {
    const stored = pathsOf(area).filter((path) => disk.files.has(path));
    for (const path of stored)
      expected[path] = { size: disk.files.get(path).length, refs: (expected[path]?.refs ?? 0) + 1 };
    assert.equal(area.storedCount, stored.length);
    assert.equal(
      area.bytes,
      stored.reduce((sum, path) => sum + expected[path].size, area.elevations.count),
    );
  }
  assert.deepEqual(filesUnder(disk, 'tiles/'), Object.keys(expected).sort());

  const indexed = {};
  for (const { id, sizes, refCounts } of rows(app, 'tileIndex')) {
    const [source, z, x, y] = id.split('/');
    sizes.forEach((size, slot) => {
      if (size <= 0 && refCounts[slot] === 0) return;
      indexed[tilePath(source, { z, x: x * 16 + (slot % 16), y: y * 16 + (slot >> 4) })] = {
        size,
        refs: refCounts[slot],
      };
    });
  }
  assert.deepEqual(indexed, expected);
}
